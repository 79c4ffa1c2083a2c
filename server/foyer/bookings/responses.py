from datetime import date, datetime
from uuid import UUID

from foyer.bookings.models import Booking, BookingStatus, Resource, ResourceType
from foyer.bookings.queries import SlotOccupancy
from foyer.core.responses import ApiStruct, Page
from foyer.locations.responses import SiteResponse, build_site_response


class ResourceResponse(ApiStruct):
    """`openFrom` and `openTo` are wall-clock times (HH:MM) in the tenant's zone."""

    id: UUID
    type: ResourceType
    name: str
    description: str
    slot_minutes: int
    open_from: str
    open_to: str
    capacity: int


class ResourcePage(Page):
    results: list[ResourceResponse]


class SlotResponse(ApiStruct):
    starts_at: datetime
    ends_at: datetime
    is_available: bool
    remaining_capacity: int
    has_own_booking: bool


class SlotPage(Page):
    """All slots of `date`, with the tenant's UTC offset. `firstDate` is the first bookable day."""

    resource: ResourceResponse
    first_date: date
    date: date
    results: list[SlotResponse]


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
    has_capacity = occupancy.remaining_capacity > 0
    return SlotResponse(
        starts_at=slot.starts_at.astimezone(local_now.tzinfo),
        ends_at=slot.ends_at.astimezone(local_now.tzinfo),
        is_available=has_capacity and not occupancy.has_own_booking and slot.starts_at > local_now,
        remaining_capacity=occupancy.remaining_capacity,
        has_own_booking=occupancy.has_own_booking,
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
    )
