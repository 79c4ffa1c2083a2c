from typing import Any, NamedTuple

from django.db.models import Q, QuerySet

from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.bookings.slots import Slot
from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.tenants.models import (
    ACTIVE_MEMBERSHIP,
    Membership,
    Viewer,
)

RESOURCE_COLUMNS = (
    "id",
    "type",
    "name",
    "description",
    "slot_minutes",
    "open_from",
    "open_to",
    "capacity",
)
BOOKING_COLUMNS: tuple[str, ...] = (
    "id",
    "starts_at",
    "ends_at",
    "status",
    "resource_id",
    "resource__name",
    "resource__type",
    "resource__description",
    "resource__site_id",
    "resource__site__name",
    "resource__site__address",
    "resource__site__lat",
    "resource__site__lng",
)
IS_UPCOMING = Q(status=BookingStatus.CONFIRMED, ends_at__gt=NOW)


class SlotOccupancy(NamedTuple):
    slot: Slot
    remaining_capacity: int
    has_own_booking: bool


def list_visible_resources(membership: Viewer) -> QuerySet[Resource]:
    """Resources have no audience, so every member of the tenant sees all of them."""
    return Resource.objects.all()


def list_resource_summaries(membership: Membership) -> QuerySet[Resource]:
    return list_visible_resources(membership).only(*RESOURCE_COLUMNS)


def list_visible_bookings(membership: Viewer) -> QuerySet[Booking]:
    return Booking.objects.filter(membership_id=membership.id)


@build_queryset_once
def list_booking_rows() -> QuerySet[Any, dict[str, Any]]:
    """Return the member's bookings of every status, as BOOKING_COLUMNS."""
    return list_visible_bookings(ACTIVE_MEMBERSHIP).values(*BOOKING_COLUMNS)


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
