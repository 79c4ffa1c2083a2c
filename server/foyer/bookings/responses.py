from collections.abc import Iterable
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from msgspec.structs import asdict

from foyer.bookings.models import Booking, BookingStatus, Resource, ResourceType
from foyer.bookings.occupancy import SlotOccupancy
from foyer.bookings.schedules import Schedule
from foyer.bookings.slots import Slot
from foyer.core.responses import ApiStruct, Page
from foyer.locations.responses import SiteResponse, build_site_response

SlotState = Literal["free", "own", "unavailable"]


class ResourceResponse(ApiStruct):
    """`openFrom` and `openTo` are the usual hours (HH:MM) in the tenant's zone."""

    id: UUID
    type: ResourceType
    name: str
    description: str
    slot_minutes: int
    open_from: str
    open_to: str
    capacity: int


class ResourceDayResponse(ResourceResponse):
    """A resource on one day, with a state per slot. Times have the tenant's UTC offset.

    `closureReason` is null on a weekday without hours. `lastDate` is the last bookable day.
    """

    is_closed: bool
    closure_reason: str | None
    last_date: date
    slot_states: list[SlotState]
    free_from: datetime | None
    own_from: datetime | None


class ResourcePage(Page):
    date: date
    results: list[ResourceDayResponse]


class SlotResponse(ApiStruct):
    starts_at: datetime
    ends_at: datetime
    is_available: bool
    remaining_capacity: int
    has_own_booking: bool


class SlotPage(Page):
    """All slots of `date`, with the tenant's UTC offset.

    `firstDate` and `lastDate` are the first and the last bookable day. For a resource that is
    booked by the day, `followingSlots` has the slots of the next days.
    """

    resource: ResourceResponse
    first_date: date
    last_date: date
    date: date
    is_closed: bool
    closure_reason: str | None
    results: list[SlotResponse]
    following_slots: list[SlotResponse]


class BookingResponse(ApiStruct):
    id: UUID
    resource_id: UUID
    resource_name: str
    resource_type: ResourceType
    resource_description: str
    site: SiteResponse | None
    starts_at: datetime
    ends_at: datetime
    status: BookingStatus
    can_cancel: bool
    is_resource_archived: bool


class BookingPage(Page):
    results: list[BookingResponse]


def build_resource_response(resource: Resource) -> ResourceResponse:
    return ResourceResponse(
        id=resource.id,
        type=ResourceType(resource.type),
        name=resource.name,
        description=resource.description,
        slot_minutes=resource.slot_minutes,
        open_from=resource.open_from.isoformat("minutes"),
        open_to=resource.open_to.isoformat("minutes"),
        capacity=resource.capacity,
    )


def build_slot_response(occupancy: SlotOccupancy, local_now: datetime) -> SlotResponse:
    """Times take the zone of `local_now`, so the app can read the wall clock from them."""
    slot = occupancy.slot
    return SlotResponse(
        starts_at=slot.starts_at.astimezone(local_now.tzinfo),
        ends_at=slot.ends_at.astimezone(local_now.tzinfo),
        is_available=occupancy.is_available(local_now),
        remaining_capacity=occupancy.remaining_capacity,
        has_own_booking=occupancy.has_own_booking,
    )


def get_slot_state(occupancy: SlotOccupancy, now: datetime) -> SlotState:
    if occupancy.has_own_booking:
        return "own"
    return "free" if occupancy.is_available(now) else "unavailable"


def find_first_start(slots: Iterable[Slot], local_now: datetime) -> datetime | None:
    """Return the start of the first of `slots` that has not ended, in the zone of `local_now`."""
    for slot in slots:
        if slot.ends_at > local_now:
            return slot.starts_at.astimezone(local_now.tzinfo)
    return None


def build_resource_day_response(
    schedule: Schedule, day: date, occupancies: list[SlotOccupancy], local_now: datetime
) -> ResourceDayResponse:
    free_slots = (item.slot for item in occupancies if item.is_available(local_now))
    own_slots = (item.slot for item in occupancies if item.has_own_booking)
    return ResourceDayResponse(
        **asdict(build_resource_response(schedule.resource)),
        is_closed=schedule.get_hours(day) is None,
        closure_reason=schedule.get_closure_reason(day),
        last_date=schedule.last_day,
        slot_states=[get_slot_state(occupancy, local_now) for occupancy in occupancies],
        free_from=find_first_start(free_slots, local_now),
        own_from=find_first_start(own_slots, local_now),
    )


def build_booking_response(booking: Booking, now: datetime) -> BookingResponse:
    resource = booking.resource
    return BookingResponse(
        id=booking.id,
        resource_id=resource.id,
        resource_name=resource.name,
        resource_type=ResourceType(resource.type),
        resource_description=resource.description,
        site=build_site_response(resource.site) if resource.site else None,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        status=BookingStatus(booking.status),
        can_cancel=booking.status == BookingStatus.CONFIRMED and now < booking.starts_at,
        is_resource_archived=resource.archived_at is not None,
    )
