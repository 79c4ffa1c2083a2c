"""The counts behind Home's badges and summary line, read in one query."""

from datetime import datetime
from typing import Any

from django.db.models import IntegerField, QuerySet, Subquery

from foyer.events.queries import list_unanswered_events
from foyer.home.responses import BadgeCounts
from foyer.meetings.queries import list_unanswered_meetings
from foyer.news.queries import list_unread_posts
from foyer.notifications.queries import list_unread_notifications
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import Module
from foyer.visits.queries import get_day_range, list_expected_visits

# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100


class RowCount(Subquery):
    template = "(SELECT COUNT(*) FROM (%(subquery)s) AS counted)"

    def __init__(self, rows: QuerySet[Any]) -> None:
        super().__init__(rows.values("id"), output_field=IntegerField())


def load_counts(membership: Membership, now: datetime) -> tuple[BadgeCounts, int]:
    """Return the badge counts, zero for a disabled module, and the unread notification count."""
    tenant = membership.tenant
    rows_by_module: dict[Module, QuerySet[Any]] = {
        Module.NEWS: list_unread_posts(membership, now),
        Module.EVENTS: list_unanswered_events(membership, now),
        Module.MEETINGS: list_unanswered_meetings(membership, now),
        Module.VISITS: list_expected_visits(membership, *get_day_range(tenant, now)),
    }
    subqueries = {
        module.value: RowCount(rows[:MAX_BADGE_COUNT])
        for module, rows in rows_by_module.items()
        if tenant.has_module(module)
    }
    subqueries["notifications"] = RowCount(list_unread_notifications(membership))
    counts: Any = Tenant.objects.values(**subqueries).get(id=tenant.id)
    badge_counts = {module.value: counts.get(module, 0) for module in rows_by_module}
    return BadgeCounts(**badge_counts), counts["notifications"]
