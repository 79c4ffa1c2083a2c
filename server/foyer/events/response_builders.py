from collections.abc import Sequence
from datetime import datetime

from msgspec.structs import asdict

from foyer.events import rules
from foyer.events.attendees import build_faces
from foyer.events.local_times import get_all_day_range
from foyer.events.models import ACTIVE_RSVP_STATUSES
from foyer.events.responses import (
    AllDayResponse,
    DutyResponse,
    EventDetailResponse,
    EventResponse,
    FamilyClaimResponse,
    FamilyRsvpResponse,
    RsvpResponse,
    SeriesResponse,
)
from foyer.events.rows import DutyRow, EventRow, RsvpRow, load_duties, load_rsvps
from foyer.locations.responses import SiteResponse
from foyer.reminders.offsets import resolve_offset
from foyer.reminders.queries import get_default_offset
from foyer.storage.responses import build_cover_response
from foyer.tenants.models import Membership, Tenant


def build_all_day_response(event: EventRow, tenant: Tenant) -> AllDayResponse | None:
    if not event.is_all_day:
        return None
    return AllDayResponse(*get_all_day_range(event.starts_at, event.ends_at, tenant.zone_info))


def build_event_site(event: EventRow) -> SiteResponse | None:
    if event.site_id is None:
        return None
    return SiteResponse(
        event.site_id, event.site__name, event.site__address, event.site__lat, event.site__lng
    )


def build_series_response(event: EventRow) -> SeriesResponse | None:
    if event.series_id is None or event.series_ends_on is None:
        return None
    return SeriesResponse(event.series_id, event.series_ends_on, **event.recurrence)


def build_rsvp_response(rsvp: RsvpRow, event: EventRow, reader: Membership) -> RsvpResponse:
    offset_min = None
    if rsvp.status in ACTIVE_RSVP_STATUSES:
        lead_time = event.starts_at - rsvp.updated_at
        offset_min = resolve_offset(rsvp.stored_offset_min, get_default_offset(reader), lead_time)
    return RsvpResponse(rsvp.status, rsvp.waitlist_position, offset_min, rsvp.note)


def build_family_rsvp(
    event: EventRow, rsvps: Sequence[RsvpRow], member: Membership, reader: Membership, now: datetime
) -> FamilyRsvpResponse:
    rows = [rsvp for rsvp in rsvps if rsvp.membership_id == member.id]
    rsvp = build_rsvp_response(rows[0], event, reader) if rows else None
    actions: list[rules.EventAction] = []
    is_open = rules.is_rsvp_open(event.starts_at, event.cancelled_at, now)
    if is_open and member.is_in_audience(event.audience_group_ids):
        is_full = rules.get_remaining_capacity(event.capacity, event.accepted_count) == 0
        actions = rules.list_permitted_actions(rsvp.status if rsvp else None, is_full)
    return FamilyRsvpResponse(member.id, member.name, rsvp, actions)


def build_event_response(
    event: EventRow, rsvps: Sequence[RsvpRow], membership: Membership, now: datetime
) -> EventResponse:
    own_rsvp = build_family_rsvp(event, rsvps, membership, membership, now)
    face_names = {rsvp.membership_id: rsvp.membership__name for rsvp in rsvps if rsvp.is_face}
    return EventResponse(
        id=event.id,
        title=event.title,
        description=event.description,
        cover_image=build_cover_response(event.cover_image_id),
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        all_day=build_all_day_response(event, membership.tenant),
        series=build_series_response(event),
        site=build_event_site(event),
        address=event.address,
        capacity=event.capacity,
        accepted_count=event.accepted_count,
        remaining_capacity=rules.get_remaining_capacity(event.capacity, event.accepted_count),
        waitlist_count=event.waitlist_count,
        faces=build_faces(face_names) if membership.tenant.shows_attendees else None,
        reply_by=event.reply_by,
        is_cancelled=event.cancelled_at is not None,
        cancellation_reason=event.cancellation_reason,
        rsvp=own_rsvp.rsvp,
        rsvp_version=event.rsvp_version,
        permitted_actions=own_rsvp.permitted_actions,
        family=[
            build_family_rsvp(event, rsvps, member, membership, now)
            for member in membership.list_family_in_audience(event.audience_group_ids)
        ],
    )


def load_event_responses(
    events: Sequence[EventRow], membership: Membership, now: datetime
) -> list[EventResponse]:
    """Build the responses of `events`, with one more query."""
    if not events:
        return []
    rsvps_by_event_id = load_rsvps(membership, [event.id for event in events])
    return [
        build_event_response(event, rsvps_by_event_id[event.id], membership, now)
        for event in events
    ]


def build_family_claim(duty: DutyRow, member: Membership, is_open: bool) -> FamilyClaimResponse:
    is_claimed = member.id in duty.helper_ids
    actions = rules.list_duty_actions(is_claimed, is_full=len(duty.helper_ids) >= duty.capacity)
    return FamilyClaimResponse(member.id, member.name, is_claimed, actions if is_open else [])


def build_duty_response(
    duty: DutyRow, event: EventRow, membership: Membership, now: datetime
) -> DutyResponse:
    is_open = rules.is_rsvp_open(event.starts_at, event.cancelled_at, now)
    participants = membership.list_family_in_audience(event.audience_group_ids)
    helpers = [membership, *(member for member in participants if member != membership)]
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
    events: Sequence[EventRow], membership: Membership, now: datetime
) -> list[EventDetailResponse]:
    """Like `load_event_responses`, with another query for the duties."""
    if not events:
        return []
    summaries = load_event_responses(events, membership, now)
    duties_by_event_id = load_duties([event.id for event in events])
    details = []
    for event, summary in zip(events, summaries, strict=True):
        duties = [
            build_duty_response(duty, event, membership, now)
            for duty in duties_by_event_id[event.id]
        ]
        details.append(EventDetailResponse(**asdict(summary), duties=duties))
    return details
