from datetime import datetime
from typing import NamedTuple

from django.db.models import Q, QuerySet

from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.bookings.slots import Slot
from foyer.tenants.models import Membership

RESOURCE_FIELDS = (
    "type",
    "name",
    "description",
    "slot_minutes",
    "open_from",
    "open_to",
    "capacity",
)
BOOKING_FIELDS = (
    "starts_at",
    "ends_at",
    "status",
    "resource__name",
    "resource__type",
    "resource__description",
    "resource__site",
)


class SlotOccupancy(NamedTuple):
    slot: Slot
    remaining_capacity: int
    has_own_booking: bool


def list_visible_resources(membership: Membership) -> QuerySet[Resource]:
    """Resources have no audience, so every member of the tenant sees all of them."""
    return Resource.objects.all()


def list_resource_summaries(membership: Membership) -> QuerySet[Resource]:
    return list_visible_resources(membership).only(*RESOURCE_FIELDS)


def list_visible_bookings(membership: Membership) -> QuerySet[Booking]:
    return Booking.objects.filter(membership_id=membership.id)


def list_bookings_with_resource(membership: Membership) -> QuerySet[Booking]:
    return list_visible_bookings(membership).select_related("resource__site").only(*BOOKING_FIELDS)


def build_upcoming_filter(now: datetime) -> Q:
    return Q(status=BookingStatus.CONFIRMED, ends_at__gt=now)


def list_upcoming_bookings(membership: Membership, now: datetime) -> QuerySet[Booking]:
    return list_bookings_with_resource(membership).filter(build_upcoming_filter(now))


def list_past_bookings(membership: Membership, now: datetime) -> QuerySet[Booking]:
    """Return the bookings that have ended or are cancelled."""
    return list_bookings_with_resource(membership).exclude(build_upcoming_filter(now))


def list_slot_occupancies(
    membership: Membership, resource: Resource, slots: list[Slot]
) -> list[SlotOccupancy]:
    """Count the confirmed bookings that overlap each of `slots`, which are in order."""
    if not slots:
        return []
    bookings = Booking.objects.filter(
        resource_id=resource.id,
        status=BookingStatus.CONFIRMED,
        starts_at__lt=slots[-1].ends_at,
        ends_at__gt=slots[0].starts_at,
    ).values_list("membership_id", "starts_at", "ends_at")
    occupancies = []
    for slot in slots:
        membership_ids = [
            membership_id
            for membership_id, starts_at, ends_at in bookings
            if starts_at < slot.ends_at and ends_at > slot.starts_at
        ]
        remaining_capacity = max(resource.capacity - len(membership_ids), 0)
        occupancies.append(SlotOccupancy(slot, remaining_capacity, membership.id in membership_ids))
    return occupancies
