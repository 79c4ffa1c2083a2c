from collections.abc import Callable, Sequence
from datetime import datetime

from django.db.models import QuerySet

from foyer.agenda.entries import (
    build_event_entry,
    build_task_entry,
    list_booking_entries,
    list_meeting_entries,
    sort_entries,
)
from foyer.agenda.queries import AGENDA_HORIZON
from foyer.agenda.responses import AgendaEntry, EventEntry, TaskEntry
from foyer.events.queries import list_going_events, list_unanswered_events
from foyer.events.responses import load_event_details
from foyer.home.responses import BadgeCounts, HomeResponse
from foyer.meetings.queries import list_unanswered_meetings
from foyer.news.queries import list_unread_posts
from foyer.notifications.queries import count_unread_notifications
from foyer.tasks.queries import list_open_tasks
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.visits.queries import list_visits_expected_today

# More than one, so that a cached Home moves on to the following entry while offline.
FUTURE_ENTRY_COUNT = 3
# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100


def list_event_entries(membership: Membership, now: datetime, until: datetime) -> list[EventEntry]:
    events = list_going_events(membership, now).filter(starts_at__lte=until)
    return [build_event_entry(event) for event in load_event_details(events, membership, now)]


def list_task_entries(membership: Membership, now: datetime, until: datetime) -> list[TaskEntry]:
    return [build_task_entry(task) for task in list_open_tasks(membership, until)]


ENTRY_QUERIES: dict[Module, Callable[[Membership, datetime, datetime], Sequence[AgendaEntry]]] = {
    Module.EVENTS: list_event_entries,
    Module.MEETINGS: list_meeting_entries,
    Module.BOOKINGS: list_booking_entries,
    Module.TASKS: list_task_entries,
}
BADGE_QUERIES: dict[Module, Callable[[Membership, datetime], QuerySet]] = {
    Module.NEWS: list_unread_posts,
    Module.EVENTS: list_unanswered_events,
    Module.MEETINGS: list_unanswered_meetings,
    Module.VISITS: list_visits_expected_today,
}


def list_leading_entries(membership: Membership, now: datetime) -> list[AgendaEntry]:
    """Return the open entries that have started or are overdue, then the next few."""
    entries: list[AgendaEntry] = []
    until = now + AGENDA_HORIZON
    for module, list_entries in ENTRY_QUERIES.items():
        if not membership.tenant.has_module(module):
            continue
        entries = sort_entries([*entries, *list_entries(membership, now, until)])
        future_starts = [
            entry.starts_at for entry in entries if entry.starts_at and entry.starts_at > now
        ]
        if len(future_starts) >= FUTURE_ENTRY_COUNT:
            due_count = len(entries) - len(future_starts)
            entries = entries[: due_count + FUTURE_ENTRY_COUNT]
            # The remaining modules need not load rows that start later.
            until = future_starts[FUTURE_ENTRY_COUNT - 1]
    return entries


def count_badge_rows(membership: Membership, module: Module, now: datetime) -> int:
    if not membership.tenant.has_module(module):
        return 0
    rows = BADGE_QUERIES[module](membership, now)
    return rows[:MAX_BADGE_COUNT].count()


def get_home(membership: Membership, now: datetime) -> HomeResponse:
    counts = {module.value: count_badge_rows(membership, module, now) for module in BADGE_QUERIES}
    return HomeResponse(
        entries=list_leading_entries(membership, now),
        unread_notification_count=count_unread_notifications(membership),
        badge_counts=BadgeCounts(**counts),
    )
