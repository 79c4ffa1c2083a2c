"""How many confirmed bookings overlap each slot."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from itertools import chain
from typing import NamedTuple

from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.bookings.slots import Slot
from foyer.tenants.models import Membership


class SlotOccupancy(NamedTuple):
    slot: Slot
    remaining_capacity: int
    has_own_booking: bool


def measure_occupancy(
    membership: Membership, resource: Resource, slot: Slot, bookings: Sequence[Booking]
) -> SlotOccupancy:
    membership_ids = [
        booking.membership_id
        for booking in bookings
        if booking.starts_at < slot.ends_at and booking.ends_at > slot.starts_at
    ]
    remaining_capacity = max(resource.capacity - len(membership_ids), 0)
    return SlotOccupancy(slot, remaining_capacity, membership.id in membership_ids)


def load_occupancies(
    membership: Membership, slots_by_resource: Mapping[Resource, Sequence[Slot]]
) -> dict[Resource, list[SlotOccupancy]]:
    """Return the occupancy of every slot, in one query."""
    bookings_by_resource_id = defaultdict(list)
    if all_slots := list(chain.from_iterable(slots_by_resource.values())):
        for booking in Booking.objects.filter(
            resource__in=list(slots_by_resource),
            status=BookingStatus.CONFIRMED,
            starts_at__lt=max(slot.ends_at for slot in all_slots),
            ends_at__gt=min(slot.starts_at for slot in all_slots),
        ).only("resource_id", "membership_id", "starts_at", "ends_at"):
            bookings_by_resource_id[booking.resource_id].append(booking)
    return {
        resource: [
            measure_occupancy(membership, resource, slot, bookings_by_resource_id[resource.id])
            for slot in slots
        ]
        for resource, slots in slots_by_resource.items()
    }
