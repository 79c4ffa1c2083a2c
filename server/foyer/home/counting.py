"""The counts behind Home's badges and summary line, read in one query."""

from typing import Any

from django.db.models import QuerySet

from foyer.core.expressions import RowCount
from foyer.core.queries import build_queryset_once
from foyer.events.queries import list_unanswered_events
from foyer.home.responses import BadgeCounts
from foyer.meetings.queries import list_unanswered_meetings
from foyer.news.queries import list_unread_posts
from foyer.notifications.queries import build_unread_filter, list_module_notifications
from foyer.tenants.models import ACTIVE_MEMBERSHIP, Tenant
from foyer.tenants.modules import Module
from foyer.tenants.scope import ACTIVE_TENANT_ID
from foyer.visits.queries import list_visits_expected_today

# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100
BADGE_QUERIES = {
    Module.NEWS: list_unread_posts,
    Module.EVENTS: list_unanswered_events,
    Module.MEETINGS: list_unanswered_meetings,
    Module.VISITS: list_visits_expected_today,
}


@build_queryset_once
def list_count_rows(enabled_modules: frozenset[str]) -> QuerySet[Any, Any]:
    """Return one row: `notifications`, and the count of each badge in `enabled_modules`."""
    counts = {
        module.value: RowCount(list_rows()[:MAX_BADGE_COUNT])
        for module, list_rows in BADGE_QUERIES.items()
        if module in enabled_modules
    }
    records = list_module_notifications(enabled_modules)
    counts["notifications"] = RowCount(records.filter(build_unread_filter(ACTIVE_MEMBERSHIP)))
    return Tenant.objects.filter(id=ACTIVE_TENANT_ID).values(**counts)


def load_counts(tenant: Tenant) -> tuple[BadgeCounts, int]:
    """Return the badge counts, zero for a disabled module, and the unread notification count."""
    [counts] = list_count_rows(frozenset(tenant.enabled_modules))
    badge_counts = {module.value: counts.get(module, 0) for module in BADGE_QUERIES}
    return BadgeCounts(**badge_counts), counts["notifications"]
