from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.events import rules
from foyer.events.models import RsvpStatus
from foyer.events.queries import EventWithReminder, EventWithRsvp
from foyer.locations.responses import SiteResponse, build_site_response
from foyer.tenants.models import Membership


class RsvpResponse(ApiStruct):
    status: RsvpStatus
    waitlist_position: int | None
    reminder_offset_min: int | None


class EventResponse(ApiStruct):
    id: UUID
    title: str
    description: str
    starts_at: datetime
    ends_at: datetime
    site: SiteResponse | None
    capacity: int | None
    accepted_count: int
    remaining_capacity: int | None
    waitlist_count: int
    is_cancelled: bool
    rsvp: RsvpResponse | None
    rsvp_version: int
    permitted_actions: list[rules.EventAction]


class EventPage(Page):
    results: list[EventResponse]


class ReminderResponse(ApiStruct):
    tenant_id: UUID
    event_id: UUID
    title: str
    starts_at: datetime
    site_name: str | None
    reminder_offset_min: int


class ReminderListResponse(ApiStruct):
    results: list[ReminderResponse]


class ReminderPreferenceResponse(ApiStruct):
    default_offset_min: int | None


def build_rsvp_response(event: EventWithRsvp) -> RsvpResponse | None:
    if event.rsvp_status is None:
        return None
    return RsvpResponse(
        status=event.rsvp_status,
        waitlist_position=event.waitlist_position,
        reminder_offset_min=event.reminder_offset_min,
    )


def build_event_response(
    event: EventWithRsvp, membership: Membership, now: datetime
) -> EventResponse:
    remaining_capacity = rules.get_remaining_capacity(event.capacity, event.accepted_count)
    is_rsvp_open = rules.is_rsvp_open(event.starts_at, event.cancelled_at, now)
    permitted_actions = []
    if is_rsvp_open and not membership.is_guardian_only:
        permitted_actions = rules.list_permitted_actions(
            event.rsvp_status, is_full=remaining_capacity == 0
        )
    return EventResponse(
        id=event.id,
        title=event.title,
        description=event.description,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        site=build_site_response(event.site) if event.site else None,
        capacity=event.capacity,
        accepted_count=event.accepted_count,
        remaining_capacity=remaining_capacity,
        waitlist_count=event.waitlist_count,
        is_cancelled=event.cancelled_at is not None,
        rsvp=build_rsvp_response(event),
        rsvp_version=event.rsvp_version,
        permitted_actions=permitted_actions,
    )


def build_reminder_response(event: EventWithReminder) -> ReminderResponse:
    return ReminderResponse(
        tenant_id=event.tenant_id,
        event_id=event.id,
        title=event.title,
        starts_at=event.starts_at,
        site_name=event.site.name if event.site else None,
        reminder_offset_min=event.reminder_offset_min,
    )
