"""How many confirmed bookings overlap each slot."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import datetime
from itertools import chain, product

from msgspec import Struct

from foyer.bookings.models import Booking, BookingStatus, Resource
from foyer.bookings.slots import Slot
from foyer.tenants.models import Membership


class SlotOccupancy(Struct):
    slot: Slot
    remaining_capacity: int
    has_own_booking: bool = False

    def is_available(self, now: datetime) -> bool:
        has_capacity = self.remaining_capacity > 0
        return has_capacity and not self.has_own_booking and self.slot.starts_at > now


def measure_occupancies(
    membership: Membership, resource: Resource, slots: Sequence[Slot], bookings: Sequence[Booking]
) -> list[SlotOccupancy]:
    occupancies = [SlotOccupancy(slot, resource.capacity) for slot in slots]
    for booking, item in product(bookings, occupancies):
        if booking.starts_at < item.slot.ends_at and booking.ends_at > item.slot.starts_at:
            item.remaining_capacity = max(item.remaining_capacity - 1, 0)
            item.has_own_booking |= booking.membership_id == membership.id
    return occupancies


def load_occupancies(
    membership: Membership, slots_by_resource: Mapping[Resource, Sequence[Slot]]
) -> dict[Resource, list[SlotOccupancy]]:
    """Return the occupancy of every slot, in one query."""
    bookings_by_resource_id = defaultdict(list)
    if all_slots := list(chain.from_iterable(slots_by_resource.values())):
        for booking in Booking.objects.filter(
            resource__any=[resource.id for resource in slots_by_resource],
            status=BookingStatus.CONFIRMED,
            starts_at__lt=max(slot.ends_at for slot in all_slots),
            ends_at__gt=min(slot.starts_at for slot in all_slots),
        ).only("resource_id", "membership_id", "starts_at", "ends_at"):
            bookings_by_resource_id[booking.resource_id].append(booking)
    return {
        resource: measure_occupancies(
            membership, resource, slots, bookings_by_resource_id[resource.id]
        )
        for resource, slots in slots_by_resource.items()
    }
