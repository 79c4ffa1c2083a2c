"""The replies that the bell offers and shows. They are built from the values of its targets."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct
from foyer.delivery.domains import (
    EVENT_REPLY_FIELDS,
    MEETING_REPLY_FIELDS,
    TargetValues,
    is_answerable,
)
from foyer.delivery.rendering import BellEntry
from foyer.events import rules
from foyer.events.models import Event, Rsvp, RsvpStatus
from foyer.meetings.models import Meeting, MeetingResponse, MeetingResponseStatus
from foyer.meetings.rules import is_reply_open
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.responses import FamilyMemberResponse


class BellRsvpResponse(ApiStruct):
    status: RsvpStatus
    waitlist_position: int | None


class BellFamilyRsvpResponse(FamilyMemberResponse):
    rsvp: BellRsvpResponse | None
    permitted_actions: list[rules.EventAction]


class BellEventResponse(ApiStruct):
    """The fields of EventResponse that replying needs."""

    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime
    capacity: int | None
    accepted_count: int
    remaining_capacity: int | None
    waitlist_count: int
    rsvp: BellRsvpResponse | None
    rsvp_version: int
    permitted_actions: list[rules.EventAction]
    family: list[BellFamilyRsvpResponse]


class BellMeetingResponse(ApiStruct):
    """The fields of MeetingDetailResponse that replying needs."""

    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime | None
    response_status: MeetingResponseStatus


# By event id and membership id.
Rsvps = dict[tuple[UUID, UUID], BellRsvpResponse]


def list_answerable_targets(
    entries: Sequence[BellEntry], target_type: TargetType, field_names: Sequence[str]
) -> list[TargetValues]:
    targets = {
        record.target_id: values
        for record, _, values in entries
        if values and record.target_type == target_type and is_answerable(record.kind)
    }
    return [{name: values[name] for name in ["id", *field_names]} for values in targets.values()]


def build_member_rsvp(event: Event, member: Membership, rsvps: Rsvps) -> BellFamilyRsvpResponse:
    rsvp = rsvps.get((event.id, member.id))
    is_full = rules.is_event_full(event)
    actions = rules.list_permitted_actions(rsvp.status if rsvp else None, is_full)
    return BellFamilyRsvpResponse(
        member.id, member.name, rsvp, actions if event.is_participant(member) else []
    )


def build_bell_event(event: Event, reader: Membership, rsvps: Rsvps) -> BellEventResponse:
    own_rsvp = build_member_rsvp(event, reader, rsvps)
    family = event.list_family_participants(reader)
    return BellEventResponse(
        id=event.id,
        title=event.title,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        capacity=event.capacity,
        accepted_count=event.accepted_count,
        remaining_capacity=rules.get_remaining_capacity(event.capacity, event.accepted_count),
        waitlist_count=event.waitlist_count,
        rsvp=own_rsvp.rsvp,
        rsvp_version=event.rsvp_version,
        permitted_actions=own_rsvp.permitted_actions,
        family=[build_member_rsvp(event, member, rsvps) for member in family],
    )


def load_bell_events(
    reader: Membership, entries: Sequence[BellEntry], now: datetime
) -> dict[UUID, BellEventResponse]:
    """Return by id the open events that `entries` ask about, in at most one query."""
    events = [
        Event(**values)
        for values in list_answerable_targets(entries, TargetType.EVENT, EVENT_REPLY_FIELDS)
        if rules.is_rsvp_open(values["starts_at"], values["cancelled_at"], now)
    ]
    if not events:
        return {}
    rows = Rsvp.objects.filter(
        event_id__any=[event.id for event in events],
        membership_id__any=[member.id for member in reader.family],
    ).values_list("event_id", "membership_id", "status", "waitlist_position")
    rsvps = {
        (event_id, membership_id): BellRsvpResponse(RsvpStatus(status), position)
        for event_id, membership_id, status, position in rows
    }
    return {event.id: build_bell_event(event, reader, rsvps) for event in events}


def load_bell_meetings(
    reader: Membership, entries: Sequence[BellEntry], now: datetime
) -> dict[UUID, BellMeetingResponse]:
    """Like `load_bell_events`. A guardian does not reply to a dependant's meeting."""
    open_meetings = (
        Meeting(**values)
        for values in list_answerable_targets(entries, TargetType.MEETING, MEETING_REPLY_FIELDS)
        if is_reply_open(values["starts_at"], values["cancelled_at"], now)
    )
    meetings = [meeting for meeting in open_meetings if meeting.is_participant(reader)]
    if not meetings:
        return {}
    rows = MeetingResponse.objects.filter(
        meeting_id__any=[meeting.id for meeting in meetings], membership_id=reader.id
    ).values_list("meeting_id", "status")
    statuses = {meeting_id: MeetingResponseStatus(status) for meeting_id, status in rows}
    return {
        meeting.id: BellMeetingResponse(
            meeting.id,
            meeting.title,
            meeting.starts_at,
            meeting.ends_at,
            statuses.get(meeting.id, MeetingResponseStatus.PENDING),
        )
        for meeting in meetings
    }
