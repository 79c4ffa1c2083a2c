from collections.abc import Iterable, Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.locations.responses import SiteResponse, build_related_site_response
from foyer.meetings.models import MeetingResponseStatus
from foyer.meetings.rules import is_reply_open


class MeetingSummaryResponse(ApiStruct):
    id: UUID
    title: str
    starts_at: datetime
    ends_at: datetime | None
    site: SiteResponse | None
    agenda_items: list[str]
    is_cancelled: bool
    is_reply_open: bool
    response_status: MeetingResponseStatus


class ActionItemResponse(ApiStruct):
    """`isInTasks` and `isDone` describe the requesting member's task for this item."""

    id: UUID
    text: str
    assignee_id: UUID | None
    assignee_name: str | None
    is_in_tasks: bool
    is_done: bool


class MeetingDetailResponse(MeetingSummaryResponse):
    action_items: list[ActionItemResponse]


class MeetingPage(Page):
    results: list[MeetingSummaryResponse]


def build_summary_values(row: Mapping[str, Any], now: datetime) -> dict[str, Any]:
    return {
        "id": row["id"],
        "title": row["title"],
        "starts_at": row["starts_at"],
        "ends_at": row["ends_at"],
        "site": build_related_site_response(row),
        "agenda_items": row["agenda_items"],
        "is_cancelled": row["cancelled_at"] is not None,
        "is_reply_open": is_reply_open(row["starts_at"], row["cancelled_at"], now),
        "response_status": row["own_response__status"] or MeetingResponseStatus.PENDING,
    }


def build_meeting_summary(row: Mapping[str, Any], now: datetime) -> MeetingSummaryResponse:
    """Build the response from a row of `queries.list_meeting_rows`."""
    return MeetingSummaryResponse(**build_summary_values(row, now))


def build_action_item_response(row: Mapping[str, Any]) -> ActionItemResponse:
    return ActionItemResponse(
        id=row["action_items__id"],
        text=row["action_items__text"],
        assignee_id=row["action_items__assignee_id"],
        assignee_name=row["action_items__assignee__name"],
        is_in_tasks=row["own_task_done"] is not None,
        is_done=row["own_task_done"] is True,
    )


def build_meeting_details(
    rows: Iterable[Mapping[str, Any]], now: datetime
) -> list[MeetingDetailResponse]:
    """Build one response per meeting from rows of `queries.list_meeting_detail_rows`."""
    meetings: dict[UUID, MeetingDetailResponse] = {}
    for row in rows:
        if row["id"] not in meetings:
            values = build_summary_values(row, now)
            meetings[row["id"]] = MeetingDetailResponse(**values, action_items=[])
        if row["action_items__id"] is not None:
            meetings[row["id"]].action_items.append(build_action_item_response(row))
    return list(meetings.values())
