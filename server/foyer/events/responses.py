from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from msgspec.structs import asdict

from foyer.core.responses import ApiStruct, Page
from foyer.events import queries, rules
from foyer.events.attendees import AttendeeResponse, sort_faces
from foyer.events.models import Event, RsvpStatus
from foyer.events.queries import DutyRow, EventRsvps
from foyer.locations.responses import SiteResponse, build_site_response
from foyer.storage.responses import CoverImageResponse, build_cover_response
from foyer.tenants.models import Membership
from foyer.tenants.responses import FamilyMemberResponse


class RsvpResponse(ApiStruct):
    status: RsvpStatus
    waitlist_position: int | None
    reminder_offset_min: int | None
    note: str


class FamilyRsvpResponse(FamilyMemberResponse):
    rsvp: RsvpResponse | None
    permitted_actions: list[rules.EventAction]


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
    """`faces` are up to three members who are going, or null if the tenant shows no attendees.

    `rsvp` and `permittedActions` are the reader's own. `family` has an item for each family member
    in the audience, the reader first, and is empty for a reader with no dependants.
    """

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
    family: list[FamilyRsvpResponse] = []


class FamilyClaimResponse(FamilyMemberResponse):
    is_claimed: bool
    permitted_actions: list[rules.DutyAction]


class DutyResponse(ApiStruct):
    """For a reader with dependants, `family` has the reader and the dependants in the audience."""

    id: UUID
    title: str
    capacity: int
    claimed_count: int
    is_claimed: bool
    permitted_actions: list[rules.DutyAction]
    family: list[FamilyClaimResponse] = []


class EventDetailResponse(EventResponse, kw_only=True):
    duties: list[DutyResponse]


class EventPage(Page):
    results: list[EventResponse]


class AttendeePage(Page):
    """`unnamedCount` more members are going, whose names are not shown."""

    results: list[AttendeeResponse]
    unnamed_count: int


class DependantPreferenceResponse(FamilyMemberResponse):
    is_name_hidden: bool


class AttendeePreferenceResponse(ApiStruct):
    """`isNameHidden` is the member's choice, and `showsAttendees` the tenant's.

    `dependants` are those without a sign-in, for whom the member chooses.
    """

    is_name_hidden: bool
    shows_attendees: bool
    dependants: list[DependantPreferenceResponse] = []


def build_series_response(event: Event) -> SeriesResponse | None:
    if event.series_id is None or event.series_ends_on is None:
        return None
    return SeriesResponse(event.series_id, event.series_ends_on, **event.recurrence)


def build_family_rsvp(
    event: Event, rsvps: EventRsvps, member: Membership, now: datetime
) -> FamilyRsvpResponse:
    row = rsvps.by_family_member_id.get(member.id)
    rsvp = RsvpResponse(*row) if row else None
    actions: list[rules.EventAction] = []
    if rules.is_rsvp_open(event.starts_at, event.cancelled_at, now) and event.is_participant(
        member
    ):
        is_full = rules.is_event_full(event)
        actions = rules.list_permitted_actions(rsvp.status if rsvp else None, is_full)
    return FamilyRsvpResponse(member.id, member.name, rsvp, actions)


def build_event_response(
    event: Event, rsvps: EventRsvps, membership: Membership, now: datetime
) -> EventResponse:
    tenant = membership.tenant
    own_rsvp = build_family_rsvp(event, rsvps, membership, now)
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
        remaining_capacity=rules.get_remaining_capacity(event.capacity, event.accepted_count),
        waitlist_count=event.waitlist_count,
        faces=sort_faces(rsvps.faces) if tenant.shows_attendees else None,
        reply_by=event.reply_by,
        is_cancelled=event.cancelled_at is not None,
        cancellation_reason=event.cancellation_reason,
        rsvp=own_rsvp.rsvp,
        rsvp_version=event.rsvp_version,
        permitted_actions=own_rsvp.permitted_actions,
        family=[
            build_family_rsvp(event, rsvps, member, now)
            for member in event.list_family_participants(membership)
        ],
    )


def load_event_responses(
    events: Iterable[Event], membership: Membership, now: datetime
) -> list[EventResponse]:
    """Build the responses of `events` from `select_response_fields`, with one more query."""
    events = list(events)
    if not events:
        return []
    rsvps_by_event_id = queries.load_rsvps(membership, events)
    return [
        build_event_response(event, rsvps_by_event_id[event.id], membership, now)
        for event in events
    ]


def build_family_claim(duty: DutyRow, member: Membership, is_open: bool) -> FamilyClaimResponse:
    is_claimed = member.id in duty.helper_ids
    actions = rules.list_duty_actions(is_claimed, is_full=len(duty.helper_ids) >= duty.capacity)
    return FamilyClaimResponse(member.id, member.name, is_claimed, actions if is_open else [])


def build_duty_response(
    duty: DutyRow, event: Event, membership: Membership, now: datetime
) -> DutyResponse:
    is_open = rules.is_rsvp_open(event.starts_at, event.cancelled_at, now)
    helpers = [membership, *filter(event.is_participant, membership.dependants)]
    claims = [build_family_claim(duty, member, is_open) for member in helpers]
    return DutyResponse(
        id=duty.id,
        title=duty.title,
        capacity=duty.capacity,
        claimed_count=len(duty.helper_ids),
        is_claimed=claims[0].is_claimed,
        permitted_actions=claims[0].permitted_actions,
        family=claims if membership.dependants else [],
    )


def load_event_details(
    events: Iterable[Event], membership: Membership, now: datetime
) -> list[EventDetailResponse]:
    """Like `load_event_responses`, with another query for the duties."""
    events = list(events)
    if not events:
        return []
    duties_by_event_id = queries.load_duties([event.id for event in events])
    details = []
    for event, summary in zip(events, load_event_responses(events, membership, now), strict=True):
        duties = [
            build_duty_response(duty, event, membership, now)
            for duty in duties_by_event_id[event.id]
        ]
        details.append(EventDetailResponse(**asdict(summary), duties=duties))
    return details
