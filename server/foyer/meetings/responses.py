from collections.abc import Iterable, Mapping
from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.locations.responses import SiteResponse, build_site_response
from foyer.meetings.models import Meeting, MeetingResponseStatus
from foyer.meetings.queries import ActionItemRow, load_action_items
from foyer.meetings.rules import is_reply_open
from foyer.tenants.models import Membership


class ActionItemResponse(ApiStruct):
    """`isInTasks` and `isDone` describe the requesting member's task for this item."""

    id: UUID
    text: str
    assignee_id: UUID | None
    assignee_name: str | None
    is_in_tasks: bool
    is_done: bool


class MeetingDetailResponse(ApiStruct):
    """`isInvited` is false for a guardian who can read the meeting but not take part."""

    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime | None
    site: SiteResponse | None
    agenda_items: list[str]
    is_cancelled: bool
    is_reply_open: bool
    response_status: MeetingResponseStatus
    action_items: list[ActionItemResponse]
    is_invited: bool = True


class MeetingPage(Page):
    """Each meeting is whole, so that it opens offline from a cached list."""

    results: list[MeetingDetailResponse]


def build_action_item_response(action_item: ActionItemRow) -> ActionItemResponse:
    return ActionItemResponse(
        id=action_item.id,
        text=action_item.text,
        assignee_id=action_item.assignee_id,
        assignee_name=action_item.assignee__name,
        is_in_tasks=action_item.is_task_done is not None,
        is_done=action_item.is_task_done is True,
    )


def build_meeting_detail(
    meeting: Meeting,
    response_status: MeetingResponseStatus | None,
    action_items: Iterable[ActionItemRow],
    membership: Membership,
    now: datetime,
) -> MeetingDetailResponse:
    return MeetingDetailResponse(
        id=meeting.id,
        title=meeting.title,
        starts_at=meeting.starts_at,
        ends_at=meeting.ends_at,
        site=build_site_response(meeting.site) if meeting.site else None,
        agenda_items=meeting.agenda_items,
        is_cancelled=meeting.cancelled_at is not None,
        is_reply_open=is_reply_open(meeting.starts_at, meeting.cancelled_at, now),
        response_status=response_status or MeetingResponseStatus.PENDING,
        action_items=list(map(build_action_item_response, action_items)),
        is_invited=meeting.is_participant(membership),
    )


def load_meeting_details(
    meetings: Iterable[Meeting],
    status_by_id: Mapping[UUID, MeetingResponseStatus | None],
    membership: Membership,
    now: datetime,
) -> list[MeetingDetailResponse]:
    """`status_by_id` has the member's reply to each of `meetings`, or None for no reply."""
    action_items = load_action_items(membership, list(status_by_id))
    return [
        build_meeting_detail(
            meeting, status_by_id[meeting.id], action_items[meeting.id], membership, now
        )
        for meeting in meetings
    ]
