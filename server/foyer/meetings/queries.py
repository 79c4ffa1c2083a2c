from typing import Any

from django.db.models import FilteredRelation, OuterRef, Q, QuerySet

from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.locations.responses import RELATED_SITE_COLUMNS
from foyer.meetings.models import LAST_TIME, Meeting, MeetingResponseStatus
from foyer.meetings.rules import DEFAULT_MEETING_DURATION
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.models import (
    ACTIVE_MEMBERSHIP,
    Viewer,
    build_audience_filter,
)

MEETING_COLUMNS: tuple[str, ...] = (
    "id",
    "title",
    "starts_at",
    "ends_at",
    "agenda_items",
    "cancelled_at",
    "own_response__status",
    *RELATED_SITE_COLUMNS,
)
ACTION_ITEM_COLUMNS: tuple[str, ...] = (
    "action_items__id",
    "action_items__text",
    "action_items__assignee_id",
    "action_items__assignee__name",
)
IS_UPCOMING = Q(ends_at__gt=NOW) | Q(ends_at=None, starts_at__gt=NOW - DEFAULT_MEETING_DURATION)


def list_visible_meetings(membership: Viewer) -> QuerySet[Meeting]:
    return Meeting.objects.filter(build_audience_filter(membership))


def list_meetings_with_own_response() -> QuerySet[Any]:
    is_own = Q(responses__membership_id=ACTIVE_MEMBERSHIP.id)
    own_response = FilteredRelation("responses", condition=is_own)
    return list_visible_meetings(ACTIVE_MEMBERSHIP).annotate(own_response=own_response)


@build_queryset_once
def list_meeting_rows(is_upcoming: bool) -> QuerySet[Any, dict[str, Any]]:
    """Return visible meetings joined to their site and the member's reply, as MEETING_COLUMNS."""
    rows = list_meetings_with_own_response().alias(last_time=LAST_TIME).values(*MEETING_COLUMNS)
    # Each second condition is redundant, and lets the index scan skip the other period.
    if is_upcoming:
        return rows.filter(IS_UPCOMING, last_time__gt=NOW - DEFAULT_MEETING_DURATION)
    return rows.filter(~IS_UPCOMING, starts_at__lt=NOW)


def select_meeting_detail_rows(*conditions: Q) -> QuerySet[Any, dict[str, Any]]:
    """Return one row per action item, or one for a meeting that has none.

    `own_task_done` is None when the member has no task for the action item. Pass conditions on
    `own_response` here, because a later `filter()` would join it a second time.
    """
    own_tasks = list_visible_tasks(ACTIVE_MEMBERSHIP).filter(source_id=OuterRef("action_items"))
    return (
        list_meetings_with_own_response()
        .filter(*conditions)
        .order_by("action_items__created_at")
        .values(*MEETING_COLUMNS, *ACTION_ITEM_COLUMNS, own_task_done=own_tasks.values("done"))
    )


@build_queryset_once
def list_meeting_detail_rows() -> QuerySet[Any, dict[str, Any]]:
    return select_meeting_detail_rows()


def list_unanswered_meetings() -> QuerySet[Any]:
    is_pending = Q(own_response__status=MeetingResponseStatus.PENDING)
    return list_meetings_with_own_response().filter(
        Q(own_response__status=None) | is_pending, starts_at__gt=NOW, cancelled_at=None
    )
