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
from foyer.visits.queries import list_visits_expected_today

# The app shows "99+" from here on, so counting stops.
MAX_BADGE_COUNT = 100


def prepare_badge_query(list_rows: Callable[..., QuerySet[Any]], *fields: Field) -> PreparedQuery:
    return PreparedQuery(lambda *args: list_rows(*args).values("id")[:MAX_BADGE_COUNT], *fields)


EVENT_QUERY = prepare_badge_query(list_unanswered_events, DateTimeField())
MEETING_QUERY = prepare_badge_query(list_unanswered_meetings, DateTimeField())


def compile_statement(rows: QuerySet[Any]) -> Statement:
    return Statement(*rows.values("id").query.sql_with_params())


def load_counts(membership: Membership, now: datetime) -> tuple[BadgeCounts, int]:
    """Return the badge counts, zero for a disabled module, and the unread notification count."""
    tenant = membership.tenant
    badge_statements = {
        Module.NEWS: compile_statement(list_unread_posts(membership)[:MAX_BADGE_COUNT]),
        Module.EVENTS: EVENT_QUERY.bind_arguments(membership, now),
        Module.MEETINGS: MEETING_QUERY.bind_arguments(membership, now),
        Module.VISITS: compile_statement(list_visits_expected_today(membership, now)),
    }
    statements = {
        module.value: statement
        for module, statement in badge_statements.items()
        if tenant.has_module(module)
    }
    # This queryset varies with the tenant's modules, so it is built for each request.
    statements["notifications"] = compile_statement(list_unread_notifications(membership))
    counts = count_rows(statements)
    badge_counts = {module.value: counts.get(module, 0) for module in badge_statements}
    return BadgeCounts(**badge_counts), counts["notifications"]
