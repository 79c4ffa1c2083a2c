from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from msgspec.structs import asdict

from foyer.core.responses import ApiStruct, Page
from foyer.events import queries, rules
from foyer.events.attendees import AttendeeResponse, build_attendee, sort_faces
from foyer.events.models import Event, RsvpStatus
from foyer.events.queries import DutyWithHelpers, RsvpRow
from foyer.locations.responses import SiteResponse, build_site_response
from foyer.storage.responses import CoverImageResponse, build_cover_response
from foyer.tenants.models import Membership


class RsvpResponse(ApiStruct):
    status: RsvpStatus
    waitlist_position: int | None
    reminder_offset_min: int | None
    note: str


class AllDayResponse(ApiStruct):
    """These days are the same in every time zone."""

    first_day: date
    last_day: date


class SeriesResponse(ApiStruct):
    """Every `intervalWeeks` weeks, or else in week `weekOfMonth` (1 to 4; -1 is the last).

    `weekdays` are 1 (Monday) to 7, in the tenant's time zone.
    """

    id: UUID
    ends_on: date
    weekdays: list[int]
    interval_weeks: int | None
    week_of_month: int | None


class EventResponse(ApiStruct):
    """`faces` are up to three members who are going, or null if the tenant shows no attendees."""

    id: UUID
    title: str
    description: str
    cover_image: CoverImageResponse | None
    starts_at: datetime
    ends_at: datetime
    all_day: AllDayResponse | None
    series: SeriesResponse | None
    site: SiteResponse | None
    address: str
    capacity: int | None
    accepted_count: int
    remaining_capacity: int | None
    waitlist_count: int
    faces: list[AttendeeResponse] | None
    reply_by: datetime | None
    is_cancelled: bool
    cancellation_reason: str
    rsvp: RsvpResponse | None
    rsvp_version: int
    permitted_actions: list[rules.EventAction]


class DutyResponse(ApiStruct):
    id: UUID
    title: str
    capacity: int
    claimed_count: int
    is_claimed: bool
    permitted_actions: list[rules.DutyAction]


class EventDetailResponse(EventResponse):
    duties: list[DutyResponse]


class EventPage(Page):
    results: list[EventResponse]


class AttendeePage(Page):
    """`unnamedCount` more members are going, whose names are not shown."""

    results: list[AttendeeResponse]
    unnamed_count: int


class AttendeePreferenceResponse(ApiStruct):
    """`isNameHidden` is the member's choice, and `showsAttendees` the tenant's."""

    is_name_hidden: bool
    shows_attendees: bool


def find_rsvp_response(rows: list[RsvpRow], membership: Membership) -> RsvpResponse | None:
    for row in rows:
        if row.membership_id == membership.id:
            return RsvpResponse(
                row.status, row.waitlist_position, row.reminder_offset_min, row.note
            )
    return None


def list_faces(rows: list[RsvpRow]) -> list[AttendeeResponse]:
    return sort_faces(
        build_attendee(row.membership_id, row.membership__name) for row in rows if row.is_face
    )


def build_series_response(event: Event) -> SeriesResponse | None:
    if event.series_id is None or event.series_ends_on is None:
        return None
    return SeriesResponse(event.series_id, event.series_ends_on, **event.recurrence)


def can_reply(event: Event, membership: Membership, now: datetime) -> bool:
    is_open = rules.is_rsvp_open(event.starts_at, event.cancelled_at, now)
    return is_open and not membership.is_guardian_only


def build_event_response(
    event: Event, rsvp_rows: list[RsvpRow], membership: Membership, now: datetime
) -> EventResponse:
    tenant = membership.tenant
    rsvp = find_rsvp_response(rsvp_rows, membership)
    remaining_capacity = rules.get_remaining_capacity(event.capacity, event.accepted_count)
    actions = rules.list_permitted_actions(rsvp.status if rsvp else None, remaining_capacity == 0)
    return EventResponse(
        id=event.id,
        title=event.title,
        description=event.description,
        cover_image=build_cover_response(event.cover_image_id),
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        all_day=AllDayResponse(*event.get_day_range(tenant.zone_info))
        if event.is_all_day
        else None,
        series=build_series_response(event),
        site=build_site_response(event.site) if event.site else None,
        address=event.address,
        capacity=event.capacity,
        accepted_count=event.accepted_count,
        remaining_capacity=remaining_capacity,
        waitlist_count=event.waitlist_count,
        faces=list_faces(rsvp_rows) if tenant.shows_attendees else None,
        reply_by=event.reply_by,
        is_cancelled=event.cancelled_at is not None,
        cancellation_reason=event.cancellation_reason,
        rsvp=rsvp,
        rsvp_version=event.rsvp_version,
        permitted_actions=actions if can_reply(event, membership, now) else [],
    )


def load_event_responses(
    events: Iterable[Event], membership: Membership, now: datetime
) -> list[EventResponse]:
    """Build the responses of `events` from `select_response_fields`, with one more query."""
    events = list(events)
    if not events:
        return []
    rows_by_event_id = queries.load_rsvp_rows(membership, events)
    return [
        build_event_response(event, rows_by_event_id[event.id], membership, now) for event in events
    ]


def build_duty_response(
    duty: DutyWithHelpers, membership: Membership, can_act: bool
) -> DutyResponse:
    claimed_count, is_claimed = len(duty.helper_ids), membership.id in duty.helper_ids
    actions = rules.list_duty_actions(is_claimed, is_full=claimed_count >= duty.capacity)
    return DutyResponse(
        duty.id, duty.title, duty.capacity, claimed_count, is_claimed, actions if can_act else []
    )


def load_event_details(
    events: Iterable[Event], membership: Membership, now: datetime
) -> list[EventDetailResponse]:
    """Like `load_event_responses`, with another query for the duties."""
    summaries = load_event_responses(events, membership, now)
    if not summaries:
        return []
    duties_by_event_id = queries.load_duties([summary.id for summary in summaries])
    details = []
    for summary in summaries:
        can_act = bool(summary.permitted_actions)
        duties = [
            build_duty_response(duty, membership, can_act)
            for duty in duties_by_event_id[summary.id]
        ]
        details.append(EventDetailResponse(**asdict(summary), duties=duties))
    return details
