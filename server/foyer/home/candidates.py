"""One narrow query per module gives Home's counts, and the few rows that it loads whole."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from foyer.agenda.entries import load_event_entries, load_meeting_entries
from foyer.events import queries as event_queries
from foyer.events.models import Event
from foyer.events.rules import get_remaining_capacity
from foyer.home.responses import ReplyEntry
from foyer.meetings import queries as meeting_queries
from foyer.meetings.models import MeetingResponseStatus
from foyer.tenants.models import Membership, build_participant_filter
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
    meetings = meeting_queries.join_own_response(membership).filter(
        build_participant_filter(membership),
        meeting_queries.build_upcoming_filter(now),
        cancelled_at=None,
    )
    return [
        Candidate(
            Module.MEETINGS,
            id,
            starts_at,
            is_planned=status == MeetingResponseStatus.CONFIRMED,
            is_unanswered=status in (None, MeetingResponseStatus.PENDING),
        )
        for id, starts_at, status in meetings.values_list("id", "starts_at", "response_status")
    ]


def load_events(membership: Membership, ids: list[UUID], now: datetime) -> Sequence[ReplyEntry]:
    events = event_queries.select_response_fields(Event.objects.filter(id__in=ids))
    return load_event_entries(events, membership, now)


def load_meetings(membership: Membership, ids: list[UUID], now: datetime) -> Sequence[ReplyEntry]:
    meetings = meeting_queries.list_meetings_with_response(membership).filter(id__in=ids)
    return load_meeting_entries(list(meetings), membership, now)


def list_candidates(membership: Membership, now: datetime) -> list[Candidate]:
    """Return the family's events and the member's meetings, earliest first."""
    candidates = []
    if membership.tenant.has_module(Module.EVENTS):
        candidates += list_event_candidates(membership, now)
    if membership.tenant.has_module(Module.MEETINGS):
        candidates += list_meeting_candidates(membership, now)
    return sorted(candidates, key=lambda candidate: (candidate.starts_at, candidate.id))


def load_entries(
    membership: Membership, candidates: list[Candidate], now: datetime
) -> dict[UUID, ReplyEntry]:
    """Return the whole entry of each of `candidates` that still exists, by id."""
    entries: list[ReplyEntry] = []
    for module, load_rows in [(Module.EVENTS, load_events), (Module.MEETINGS, load_meetings)]:
        if ids := [candidate.id for candidate in candidates if candidate.module == module]:
            entries += load_rows(membership, ids, now)
    return {entry.id: entry for entry in entries}
