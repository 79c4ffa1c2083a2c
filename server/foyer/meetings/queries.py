from collections.abc import Sequence
from datetime import datetime
from typing import TYPE_CHECKING, NamedTuple, TypeAlias, TypedDict
from uuid import UUID

from django.db.models import F, FilteredRelation, OuterRef, Q, QuerySet

from foyer.meetings.models import LAST_TIME, ActionItem, Meeting, MeetingResponseStatus
from foyer.meetings.rules import DEFAULT_MEETING_DURATION
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.models import Membership, build_audience_filter, build_participant_filter

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

MEETING_FIELDS = (
    "title",
    "starts_at",
    "ends_at",
    "site",
    "agenda_items",
    "cancelled_at",
    "audience_group_ids",
)


class OwnResponseAnnotations(TypedDict):
    # None when the member has no MeetingResponse row.
    response_status: MeetingResponseStatus | None


class ActionItemRow(NamedTuple):
    id: UUID
    meeting_id: UUID
    text: str
    assignee_id: UUID | None
    assignee__name: str | None
    # None when the member has no task for the action item.
    is_task_done: bool | None


MeetingWithResponse: TypeAlias = "WithAnnotations[Meeting, OwnResponseAnnotations]"


def list_visible_meetings(membership: Membership) -> QuerySet[Meeting]:
    return Meeting.objects.filter(build_audience_filter(membership))


def list_invited_meetings(membership: Membership) -> QuerySet[Meeting]:
    return Meeting.objects.filter(build_participant_filter(membership))


def annotate_response(
    meetings: QuerySet[Meeting], membership: Membership
) -> QuerySet[MeetingWithResponse]:
    is_own = Q(responses__membership_id=membership.id)
    meetings = meetings.alias(own_response=FilteredRelation("responses", condition=is_own))
    return meetings.annotate(response_status=F("own_response__status"))


def select_detail_fields(meetings: QuerySet[Meeting]) -> QuerySet[Meeting]:
    return meetings.only(*MEETING_FIELDS).select_related("site")


def list_meetings_with_response(membership: Membership) -> QuerySet[MeetingWithResponse]:
    return annotate_response(select_detail_fields(list_visible_meetings(membership)), membership)


def build_upcoming_filter(now: datetime) -> Q:
    """Match the meetings that have not ended."""
    return Q(ends_at__gt=now) | Q(ends_at=None, starts_at__gt=now - DEFAULT_MEETING_DURATION)


def list_upcoming_meetings(membership: Membership, now: datetime) -> QuerySet[MeetingWithResponse]:
    meetings = list_meetings_with_response(membership).alias(last_time=LAST_TIME)
    # The bound on last_time is redundant, and lets the index scan skip past meetings.
    return meetings.filter(build_upcoming_filter(now), last_time__gt=now - DEFAULT_MEETING_DURATION)


def list_past_meetings(membership: Membership, now: datetime) -> QuerySet[MeetingWithResponse]:
    meetings = list_meetings_with_response(membership)
    # The bound on starts_at is redundant, and lets the index scan skip future meetings.
    return meetings.filter(~build_upcoming_filter(now), starts_at__lt=now)


def list_confirmed_meetings(membership: Membership, now: datetime) -> QuerySet[Meeting]:
    """Return those that have not ended, cancelled ones included."""
    return list_visible_meetings(membership).filter(
        build_upcoming_filter(now),
        responses__membership_id=membership.id,
        responses__status=MeetingResponseStatus.CONFIRMED,
    )


def load_action_items(
    membership: Membership, meeting_ids: Sequence[UUID]
) -> dict[UUID, list[ActionItemRow]]:
    """Return the action items by meeting id. The caller checks that the meetings are visible."""
    if not meeting_ids:
        return {}
    own_tasks = list_visible_tasks(membership).filter(source_id=OuterRef("id"))
    action_items = ActionItem.objects.filter(meeting_id__any=meeting_ids).annotate(
        is_task_done=own_tasks.values("done")
    )
    items_by_meeting_id: dict[UUID, list[ActionItemRow]] = {id: [] for id in meeting_ids}
    for item in map(ActionItemRow._make, action_items.values_list(*ActionItemRow._fields)):
        items_by_meeting_id[item.meeting_id].append(item)
    return items_by_meeting_id
