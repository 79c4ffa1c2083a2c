from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.bookings import notifications, queries
from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.bookings.slots import find_consecutive_slots
from foyer.core.errors import ConflictError
from foyer.core.writes import Values, lock_row, save_values
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import list_participants, require_participant


def publish_booking_update(booking: Booking) -> None:
    publish_update(TargetType.BOOKING, booking.id, [booking.membership_id])
    publish_update(TargetType.RESOURCE, booking.resource_id)


def check_availability(
    membership: Membership, resource: Resource, starts_at: datetime, ends_at: datetime
) -> None:
    """Raise unless the member can book the whole interval. The caller holds the resource's lock."""
    if starts_at <= timezone.now():
        raise ValidationError(_("This slot has already started."), code="slot_in_past")
    zone = membership.tenant.zone_info
    slots = find_consecutive_slots(resource.opening_hours, starts_at, ends_at, zone)
    if not slots:
        raise ValidationError(
            _("These times do not match the slots on offer."), code="slot_invalid"
        )
    occupancies = queries.list_slot_occupancies(membership, resource, slots)
    if any(occupancy.has_own_booking for occupancy in occupancies):
        raise ConflictError("slot_already_booked", "You have already booked this slot.")
    if any(occupancy.remaining_capacity == 0 for occupancy in occupancies):
        raise ConflictError("slot_taken", "Slot just taken")


@transaction.atomic
def create_booking(
    membership: Membership,
    resource_id: UUID,
    starts_at: datetime,
    ends_at: datetime,
    client_id: UUID | None = None,
) -> Booking:
    require_participant(membership)
    # Lock the resource row so concurrent requests cannot exceed capacity.
    resource = lock_row(queries.list_visible_resources(membership), resource_id)
    own_bookings = queries.list_visible_bookings(membership)
    if client_id is None or not own_bookings.filter(id=client_id).exists():
        check_availability(membership, resource, starts_at, ends_at)
    booking, is_created = get_or_create_by_client_id(
        own_bookings,
        client_id,
        membership=membership,
        resource=resource,
        starts_at=starts_at,
        ends_at=ends_at,
    )
    if is_created:
        publish_booking_update(booking)
    return booking


@transaction.atomic
def cancel_upcoming_bookings(bookings: QuerySet[Booking]) -> list[Booking]:
    """Cancel and return those of `bookings` that are confirmed and have not started."""
    upcoming_bookings = list(
        bookings.filter(status=BookingStatus.CONFIRMED, starts_at__gt=timezone.now())
        .select_related("resource")
        .select_for_update(of=["self"])
        .order_by("id")
    )
    booking_ids = [booking.id for booking in upcoming_bookings]
    Booking.objects.filter(id__in=booking_ids).update(status=BookingStatus.CANCELLED)
    for booking in upcoming_bookings:
        publish_booking_update(booking)
    return upcoming_bookings


def cancel_own_booking(membership: Membership, booking_id: UUID) -> None:
    bookings = queries.list_visible_bookings(membership).filter(id=booking_id)
    if cancel_upcoming_bookings(bookings):
        return
    if get_object_or_404(bookings).status == BookingStatus.CONFIRMED:
        raise ConflictError("booking_started", "This booking has started and cannot be cancelled.")


@transaction.atomic
def cancel_bookings_as_admin(bookings: QuerySet[Booking]) -> int:
    """Cancel the upcoming ones of `bookings`, notify their members and return the count."""
    cancelled_bookings = cancel_upcoming_bookings(bookings)
    for booking in cancelled_bookings:
        notifications.notify_booking_cancelled(booking)
    return len(cancelled_bookings)


@transaction.atomic
def release_inaccessible_bookings(membership_ids: Collection[UUID]) -> None:
    """Cancel the upcoming bookings of those who can no longer book, and tell the active ones."""
    bookings = Booking.objects.filter(membership_id__in=membership_ids).exclude(
        membership__in=list_participants().filter(id__in=membership_ids)
    )
    for booking in cancel_upcoming_bookings(bookings.select_related("membership")):
        if booking.membership.status == Membership.Status.ACTIVE:
            notifications.notify_booking_cancelled(booking)


@transaction.atomic
def create_resource(values: Values) -> Resource:
    resource = save_values(Resource(), values)
    publish_update(TargetType.RESOURCE, resource.id)
    return resource


@transaction.atomic
def update_resource(resource_id: UUID, changes: Values) -> None:
    """Existing bookings stay confirmed when the hours, slot length or capacity change."""
    save_values(lock_row(Resource.objects.all(), resource_id), changes)
    publish_update(TargetType.RESOURCE, resource_id)


@transaction.atomic
def delete_resource(resource_id: UUID) -> None:
    # Lock the resource row so that no booking is created between the notifications and deletion.
    resource = lock_row(Resource.objects.all(), resource_id)
    cancel_bookings_as_admin(resource.bookings.all())
    publish_update(TargetType.RESOURCE, resource_id)
    resource.delete()
