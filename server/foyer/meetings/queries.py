from datetime import datetime
from typing import Any

from django.db.models import FilteredRelation, OuterRef, Q, QuerySet

from foyer.locations.responses import RELATED_SITE_COLUMNS
from foyer.meetings.models import Meeting, MeetingResponseStatus
from foyer.meetings.rules import DEFAULT_MEETING_DURATION
from foyer.tasks.queries import UNDELETED_TASKS
from foyer.tenants.models import Membership, build_audience_filter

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
    "action_items__assignee__user__display_name",
)
ACTION_ITEM_TASK_STATES = UNDELETED_TASKS.filter(source_id=OuterRef("action_items")).values("done")


def list_visible_meetings(membership: Membership) -> QuerySet[Meeting]:
    return Meeting.objects.filter(build_audience_filter(membership))


def build_upcoming_filter(now: datetime) -> Q:
    """Match meetings that have not ended at `now`."""
    earliest_start = now - DEFAULT_MEETING_DURATION
    return Q(ends_at__gt=now) | Q(ends_at__isnull=True, starts_at__gt=earliest_start)


def list_meetings_with_own_response(membership: Membership) -> QuerySet[Any]:
    is_own = Q(responses__membership_id=membership.id)
    own_response = FilteredRelation("responses", condition=is_own)
    return list_visible_meetings(membership).annotate(own_response=own_response)


def list_meeting_rows(membership: Membership) -> QuerySet[Any, dict[str, Any]]:
    """Return visible meetings joined to their site and the member's reply, as MEETING_COLUMNS."""
    return list_meetings_with_own_response(membership).values(*MEETING_COLUMNS)


def select_detail_columns(
    meetings: QuerySet[Any], membership_id: Any
) -> QuerySet[Any, dict[str, Any]]:
    """Return one row per action item, or one for a meeting that has none.

    `meetings` provides `own_response__status`, and `membership_id` is a UUID or an OuterRef.
    `own_task_done` is None when the member has no task for the action item.
    """
    own_task_done = ACTION_ITEM_TASK_STATES.filter(membership_id=membership_id)
    return meetings.order_by("action_items__created_at").values(
        *MEETING_COLUMNS, *ACTION_ITEM_COLUMNS, own_task_done=own_task_done
    )


def list_meeting_detail_rows(membership: Membership) -> QuerySet[Any, dict[str, Any]]:
    return select_detail_columns(list_meetings_with_own_response(membership), membership.id)


def list_unanswered_meetings(membership: Membership, now: datetime) -> QuerySet[Meeting]:
    is_pending = Q(own_response__status__isnull=True) | Q(
        own_response__status=MeetingResponseStatus.PENDING
    )
    return list_meetings_with_own_response(membership).filter(
        is_pending, starts_at__gt=now, cancelled_at__isnull=True
    )
