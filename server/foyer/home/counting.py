"""The counts behind Home's badges and summary line, read in one query."""

from collections.abc import Callable
from datetime import datetime
from typing import Any

from django.db.models import DateTimeField, Field, QuerySet

from foyer.events.queries import list_unanswered_events
from foyer.home.responses import BadgeCounts
from foyer.meetings.queries import list_unanswered_meetings
from foyer.news.queries import list_unread_posts
from foyer.notifications.queries import list_unread_notifications
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.prepared_queries import PreparedQuery, Statement, count_rows
from foyer.visits.queries import get_day_range, list_expected_visits

# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100


def prepare_badge_query(list_rows: Callable[..., QuerySet[Any]], *fields: Field) -> PreparedQuery:
    return PreparedQuery(lambda *args: list_rows(*args).values("id")[:MAX_BADGE_COUNT], *fields)


POST_QUERY = prepare_badge_query(list_unread_posts, DateTimeField())
EVENT_QUERY = prepare_badge_query(list_unanswered_events, DateTimeField())
MEETING_QUERY = prepare_badge_query(list_unanswered_meetings, DateTimeField())
VISIT_QUERY = prepare_badge_query(list_expected_visits, DateTimeField(), DateTimeField())


def load_counts(membership: Membership, now: datetime) -> tuple[BadgeCounts, int]:
    """Return the badge counts, zero for a disabled module, and the unread notification count."""
    tenant = membership.tenant
    badge_statements = {
        Module.NEWS: POST_QUERY.bind_arguments(membership, now),
        Module.EVENTS: EVENT_QUERY.bind_arguments(membership, now),
        Module.MEETINGS: MEETING_QUERY.bind_arguments(membership, now),
        Module.VISITS: VISIT_QUERY.bind_arguments(membership, *get_day_range(tenant, now)),
    }
    statements = {
        module.value: statement
        for module, statement in badge_statements.items()
        if tenant.has_module(module)
    }
    # This queryset varies with the tenant's modules, so it is built for each request.
    notification_ids = list_unread_notifications(membership).values("id")
    statements["notifications"] = Statement(*notification_ids.query.sql_with_params())
    counts = count_rows(statements)
    badge_counts = {module.value: counts.get(module, 0) for module in badge_statements}
    return BadgeCounts(**badge_counts), counts["notifications"]
