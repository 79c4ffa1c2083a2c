from collections.abc import Callable
from datetime import datetime
from typing import Any

from django.db.models import QuerySet

from foyer.agenda.queries import get_agenda
from foyer.agenda.responses import AgendaEntry, TaskEntry
from foyer.events.queries import list_unanswered_events
from foyer.home.counting import count_querysets
from foyer.home.responses import BadgeCounts, HomeResponse
from foyer.meetings.queries import list_unanswered_meetings
from foyer.news.queries import list_unread_posts
from foyer.notifications.queries import list_unread_notifications
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.visits.queries import list_visits_expected_today

# More than one, so that a cached Home moves on to the following entry while offline.
FUTURE_ENTRY_COUNT = 3
# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100

BADGE_SOURCES: dict[Module, Callable[[Membership, datetime], QuerySet[Any]]] = {
    Module.NEWS: lambda membership, now: list_unread_posts(membership),
    Module.EVENTS: list_unanswered_events,
    Module.MEETINGS: list_unanswered_meetings,
    Module.VISITS: list_visits_expected_today,
}


def list_leading_entries(membership: Membership, now: datetime) -> list[AgendaEntry]:
    due_entries: list[AgendaEntry] = []
    future_entries: list[AgendaEntry] = []
    for entry in get_agenda(membership, now).results:
        is_done = isinstance(entry, TaskEntry) and entry.detail.done
        if entry.starts_at is not None and not is_done:
            (future_entries if entry.starts_at > now else due_entries).append(entry)
    return due_entries + future_entries[:FUTURE_ENTRY_COUNT]


def get_home(membership: Membership, now: datetime) -> HomeResponse:
    querysets = {
        module.value: list_rows(membership, now)[:MAX_BADGE_COUNT]
        for module, list_rows in BADGE_SOURCES.items()
        if membership.tenant.has_module(module)
    }
    counts = count_querysets({**querysets, "notifications": list_unread_notifications(membership)})
    badge_counts = {module.value: counts.get(module, 0) for module in BADGE_SOURCES}
    return HomeResponse(
        entries=list_leading_entries(membership, now),
        unread_notification_count=counts["notifications"],
        badge_counts=BadgeCounts(**badge_counts),
    )
