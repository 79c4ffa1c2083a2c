from datetime import datetime

from foyer.agenda.queries import get_agenda
from foyer.agenda.responses import AgendaEntry, TaskEntry
from foyer.home.counting import load_counts
from foyer.home.responses import HomeResponse
from foyer.tenants.models import Tenant

# More than one, so that a cached Home moves on to the following entry while offline.
FUTURE_ENTRY_COUNT = 3


def list_leading_entries(tenant: Tenant, now: datetime) -> list[AgendaEntry]:
    due_entries: list[AgendaEntry] = []
    future_entries: list[AgendaEntry] = []
    for entry in get_agenda(tenant, now).results:
        is_done = isinstance(entry, TaskEntry) and entry.detail.done
        if entry.starts_at is not None and not is_done:
            (future_entries if entry.starts_at > now else due_entries).append(entry)
    return due_entries + future_entries[:FUTURE_ENTRY_COUNT]


def get_home(tenant: Tenant, now: datetime) -> HomeResponse:
    badge_counts, unread_notification_count = load_counts(tenant)
    return HomeResponse(
        entries=list_leading_entries(tenant, now),
        unread_notification_count=unread_notification_count,
        badge_counts=badge_counts,
    )
