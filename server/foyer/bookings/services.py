from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.bookings import notifications, queries
from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.bookings.slots import find_consecutive_slots
from foyer.core.errors import ApiError, ConflictError
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership


def publish_booking_update(booking: Booking) -> None:
    publish_update(TargetType.BOOKING, booking.id, [booking.membership_id])
    publish_update(TargetType.RESOURCE, booking.resource_id)


def check_availability(
    membership: Membership, resource: Resource, starts_at: datetime, ends_at: datetime
) -> None:
    """Raise unless the member can book the whole interval. The caller holds the resource's lock."""
    if starts_at <= timezone.now():
        raise ApiError("slot_in_past", "This slot has already started.")
    zone = membership.tenant.zone_info
    slots = find_consecutive_slots(resource.opening_hours, starts_at, ends_at, zone)
    if not slots:
        raise ApiError("slot_invalid", "These times do not match the slots on offer.")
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
    # Lock the resource row so concurrent requests cannot exceed capacity.
    resources = queries.list_visible_resources(membership).select_for_update(no_key=True)
    resource = get_object_or_404(resources, id=resource_id)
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
    for booking in upcoming_bookings:
        booking.status = BookingStatus.CANCELLED
        booking.save(update_fields=["status"])
        publish_booking_update(booking)
    return upcoming_bookings


def cancel_own_booking(membership: Membership, booking_id: UUID) -> None:
    bookings = queries.list_visible_bookings(membership).filter(id=booking_id)
    if cancel_upcoming_bookings(bookings):
        return
    if get_object_or_404(bookings).status == BookingStatus.CONFIRMED:
        raise ConflictError("booking_started", "This booking has started and cannot be cancelled.")


def cancel_member_bookings(membership: Membership) -> None:
    """Free the slots of a member who leaves the tenant."""
    cancel_upcoming_bookings(queries.list_visible_bookings(membership))


@transaction.atomic
def cancel_bookings_as_admin(bookings: QuerySet[Booking]) -> int:
    """Cancel the upcoming ones of `bookings`, notify their members and return the count."""
    cancelled_bookings = cancel_upcoming_bookings(bookings)
    for booking in cancelled_bookings:
        notifications.notify_booking_cancelled(booking)
    return len(cancelled_bookings)


@transaction.atomic
def save_resource(resource: Resource) -> None:
    """Existing bookings stay confirmed when the hours, slot length or capacity change."""
    resource.save()
    publish_update(TargetType.RESOURCE, resource.id)


@transaction.atomic
def delete_resource(resource: Resource) -> None:
    # Lock the resource row so that no booking is created between the notifications and deletion.
    locked_resource = Resource.objects.select_for_update().get(id=resource.id)
    cancel_bookings_as_admin(locked_resource.bookings.all())
    publish_update(TargetType.RESOURCE, resource.id)
    locked_resource.delete()
