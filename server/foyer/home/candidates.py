"""One narrow query per module gives Home's counts, and the few rows that it loads whole."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from foyer.agenda.entries import build_event_entry, build_meeting_entry
from foyer.agenda.responses import EventEntry, MeetingEntry
from foyer.events import queries as event_queries
from foyer.events.models import Event
from foyer.events.response_builders import load_event_details
from foyer.events.rows import select_event_rows
from foyer.events.rules import get_remaining_capacity
from foyer.home.responses import ReplyEntry
from foyer.meetings import queries as meeting_queries
from foyer.meetings.models import Meeting, MeetingResponseStatus
from foyer.meetings.responses import load_meeting_details
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


class Candidate(NamedTuple):
    """An event or a meeting that is neither over nor cancelled."""

    module: Module
    id: UUID
    starts_at: datetime
    is_planned: bool
    is_unanswered: bool
    is_full: bool = False
    series_id: UUID | None = None


def list_event_candidates(membership: Membership, now: datetime) -> list[Candidate]:
    events = event_queries.list_current_events(membership, now).annotate(
        is_planned=event_queries.build_planned_filter(membership.family),
        is_unanswered=event_queries.build_unanswered_filter(membership.family),
    )
    rows = events.values_list(
        "id", "starts_at", "is_planned", "is_unanswered", "capacity", "accepted_count", "series_id"
    )
    return [
        Candidate(
            Module.EVENTS,
            id,
            starts_at,
            is_planned=bool(is_planned),
            is_unanswered=bool(is_unanswered),
            is_full=get_remaining_capacity(capacity, accepted_count) == 0,
            series_id=series_id,
        )
        for id, starts_at, is_planned, is_unanswered, capacity, accepted_count, series_id in rows
    ]


def list_meeting_candidates(membership: Membership, now: datetime) -> list[Candidate]:
    meetings = meeting_queries.list_invited_meetings(membership).filter(
        meeting_queries.build_upcoming_filter(now), cancelled_at=None
    )
    rows = meeting_queries.annotate_response(meetings, membership).values_list(
        "id", "starts_at", "response_status"
    )
    return [
        Candidate(
            Module.MEETINGS,
            id,
            starts_at,
            is_planned=status == MeetingResponseStatus.CONFIRMED,
            is_unanswered=status in (None, MeetingResponseStatus.PENDING),
        )
        for id, starts_at, status in rows
    ]


def list_candidates(membership: Membership, now: datetime) -> list[Candidate]:
    """Return the family's events and the member's meetings, earliest first."""
    candidates = []
    if membership.tenant.has_module(Module.EVENTS):
        candidates += list_event_candidates(membership, now)
    if membership.tenant.has_module(Module.MEETINGS):
        candidates += list_meeting_candidates(membership, now)
    return sorted(candidates, key=lambda candidate: (candidate.starts_at, candidate.id))


def load_event_entries(
    membership: Membership, candidates: list[Candidate], now: datetime
) -> list[EventEntry]:
    event_ids = [item.id for item in candidates if item.module == Module.EVENTS]
    if not event_ids:
        return []
    events = list(select_event_rows(Event.objects.filter(id__any=event_ids)))
    return list(map(build_event_entry, load_event_details(events, membership, now)))


def load_meeting_entries(
    membership: Membership, candidates: list[Candidate], now: datetime
) -> list[MeetingEntry]:
    """Each of `candidates` must be planned or unanswered."""
    status_by_id = {
        item.id: MeetingResponseStatus.CONFIRMED if item.is_planned else None
        for item in candidates
        if item.module == Module.MEETINGS
    }
    if not status_by_id:
        return []
    meetings = meeting_queries.select_detail_fields(Meeting.objects.filter(id__any=status_by_id))
    details = load_meeting_details(meetings, status_by_id, membership, now)
    return list(map(build_meeting_entry, details))


def load_entries(
    membership: Membership, candidates: list[Candidate], now: datetime
) -> dict[UUID, ReplyEntry]:
    """Return the whole entry of each of `candidates` that still exists, by id."""
    entries: list[ReplyEntry] = [
        *load_event_entries(membership, candidates, now),
        *load_meeting_entries(membership, candidates, now),
    ]
    return {entry.id: entry for entry in entries}
