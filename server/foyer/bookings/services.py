"""Making and cancelling bookings. Resources and closures are changed in resources.py."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Count, F, QuerySet, Sum
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from foyer.bookings import notifications, queries
from foyer.bookings.models import Booking, BookingStatus
from foyer.bookings.occupancy import load_occupancies
from foyer.bookings.schedules import Schedule, load_schedules
from foyer.bookings.slots import Slot
from foyer.core.errors import ConflictError
from foyer.core.writes import Values, assign_values, lock_row
from foyer.locations.models import Site
from foyer.notifications.live import publish_update
from foyer.tenants.idempotency import get_or_create_by_client_id
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import build_access_filter, lock_participant

# Of one resource. `member_booking_limit` alone would let week-long bookings fill a year.
MAX_HELD_DURATION = timedelta(days=60)


def publish_booking_updates(bookings: Sequence[Booking]) -> None:
    for booking in bookings:
        publish_update(TargetType.BOOKING, booking.id, [booking.membership_id])
    for resource_id in {booking.resource_id for booking in bookings}:
        publish_update(TargetType.RESOURCE, resource_id)


def check_member_limits(
    membership: Membership, schedule: Schedule, slots: list[Slot], now: datetime
) -> None:
    resource = schedule.resource
    if not schedule.is_within_horizon(slots[-1]):
        message = _("This day can’t be booked yet.")
        raise ValidationError(message, code="slot_beyond_horizon")
    held = resource.bookings.filter(
        queries.build_upcoming_filter(now), membership=membership
    ).aggregate(count=Count("id"), duration=Sum(F("ends_at") - F("starts_at"), default=timedelta()))
    if held["count"] >= (limit := resource.member_booking_limit):
        message = ngettext(
            "You can hold %(limit)s upcoming booking of this.",
            "You can hold up to %(limit)s upcoming bookings of this.",
            limit,
        )
        raise ConflictError("booking_limit_reached", message % {"limit": limit})
    if held["duration"] + (slots[-1].ends_at - slots[0].starts_at) > MAX_HELD_DURATION:
        message = ngettext(
            "Your upcoming bookings of this can add up to %(day_count)s day.",
            "Your upcoming bookings of this can add up to %(day_count)s days.",
            MAX_HELD_DURATION.days,
        )
        raise ConflictError(
            "booking_limit_reached", message % {"day_count": MAX_HELD_DURATION.days}
        )


def check_availability(booking: Booking, has_member_limits: bool) -> None:
    """Raise unless all of the unsaved `booking` is free. The caller holds the resource's lock."""
    membership, resource, now = booking.membership, booking.resource, timezone.now()
    if booking.starts_at <= now:
        raise ValidationError(_("This slot has already started."), code="slot_in_past")
    [schedule] = load_schedules(membership.tenant, [resource], now)
    slots = schedule.find_consecutive_slots(booking.starts_at, booking.ends_at)
    if not slots:
        raise ValidationError(
            _("These times do not match the slots on offer."), code="slot_invalid"
        )
    occupancies = load_occupancies(membership, {resource: slots})[resource]
    if any(occupancy.has_own_booking for occupancy in occupancies):
        raise ConflictError("slot_already_booked", _("A member can book a slot only once."))
    if any(occupancy.remaining_capacity == 0 for occupancy in occupancies):
        raise ConflictError("slot_taken", _("Slot just taken"))
    if has_member_limits:
        check_member_limits(membership, schedule, slots, now)


@transaction.atomic
def create_booking(
    membership: Membership,
    resource_id: UUID,
    starts_at: datetime,
    ends_at: datetime,
    client_id: UUID | None = None,
    *,
    has_member_limits: bool = True,
) -> Booking:
    lock_participant(membership)
    # Lock the resource row so concurrent requests cannot exceed capacity.
    resource = lock_row(queries.list_visible_resources(membership), resource_id)
    values = {
        "membership": membership,
        "resource": resource,
        "starts_at": starts_at,
        "ends_at": ends_at,
    }
    own_bookings = queries.list_visible_bookings(membership)
    if client_id is None or not own_bookings.filter(id=client_id).exists():
        check_availability(Booking(**values), has_member_limits)
    booking, is_created = get_or_create_by_client_id(own_bookings, client_id, **values)
    if is_created:
        publish_booking_updates([booking])
    return booking


@transaction.atomic
def create_booking_as_admin(actor: Membership, values: Values) -> Booking:
    """Book for a member and notify them. The horizon and the limits per member do not apply."""
    draft = Booking()
    assign_values(draft, values)
    draft.clean()
    membership = draft.membership
    if not queries.list_visible_resources(membership).filter(id=draft.resource_id).exists():
        raise ValidationError({"membership": "This member isn’t in the resource’s audience."})
    booking = create_booking(
        membership, draft.resource_id, draft.starts_at, draft.ends_at, has_member_limits=False
    )
    if actor != membership:
        notifications.notify_owners([booking], notifications.BOOKING_CREATED)
    return booking


@transaction.atomic
def cancel_bookings(bookings: QuerySet[Booking]) -> list[Booking]:
    """Cancel and return those of `bookings` that are confirmed and have not ended."""
    cancelled_bookings = list(
        bookings.filter(queries.build_upcoming_filter(timezone.now()))
        .select_related("resource__site", "membership")
        .select_for_update(of=["self"])
        .order_by("id")
    )
    booking_ids = [booking.id for booking in cancelled_bookings]
    Booking.objects.filter(id__in=booking_ids).update(
        status=BookingStatus.CANCELLED, sequence=F("sequence") + 1
    )
    publish_booking_updates(cancelled_bookings)
    return cancelled_bookings


def cancel_own_booking(membership: Membership, booking_id: UUID) -> None:
    bookings = queries.list_visible_bookings(membership).filter(id=booking_id)
    if cancel_bookings(bookings.filter(starts_at__gt=timezone.now())):
        return
    if get_object_or_404(bookings).status == BookingStatus.CONFIRMED:
        raise ConflictError(
            "booking_started", _("This booking has started and cannot be cancelled.")
        )


@transaction.atomic
def cancel_bookings_as_admin(bookings: QuerySet[Booking], closure_reason: str = "") -> int:
    """Cancel `bookings`, notify their owners who are still members, and return the count."""
    cancelled_bookings = cancel_bookings(bookings)
    notifications.notify_owners(
        [item for item in cancelled_bookings if item.membership.status == Membership.Status.ACTIVE],
        notifications.BOOKING_CANCELLED,
        closure_reason,
    )
    return len(cancelled_bookings)


def release_inaccessible_bookings(membership_ids: Collection[UUID]) -> None:
    """Cancel the bookings that these members can no longer use. What has started stays."""
    bookings = Booking.objects.filter(
        membership_id__in=membership_ids, starts_at__gt=timezone.now()
    )
    cancel_bookings_as_admin(bookings.exclude(build_access_filter("resource")))


def announce_move(bookings: QuerySet[Booking]) -> None:
    """Notify each owner of `bookings` once, naming their next booking that has not ended."""
    upcoming_bookings = bookings.filter(queries.build_upcoming_filter(timezone.now()))
    upcoming_bookings.update(sequence=F("sequence") + 1)
    next_bookings = (
        upcoming_bookings.filter(membership__status=Membership.Status.ACTIVE)
        .select_related("resource__site")
        .order_by("membership_id", "starts_at")
        .distinct("membership_id")
    )
    notifications.notify_owners(list(next_bookings), notifications.BOOKING_MOVED)


def announce_site_move(site: Site) -> None:
    announce_move(Booking.objects.filter(resource__site=site))
