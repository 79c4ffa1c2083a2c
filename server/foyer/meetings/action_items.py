"""Writes to action items, and to the tasks that members made from them."""

from collections.abc import Sequence
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, lock_row, replace_child_rows
from foyer.meetings.announcements import notify_action_item
from foyer.meetings.models import ActionItem, Meeting
from foyer.meetings.notifications import (
    ACTION_ITEM_ASSIGNED,
    ACTION_ITEM_CHANGED,
)
from foyer.meetings.queries import list_invited_meetings
from foyer.notifications.corrections import (
    correct_parameters,
    filter_by_parameters,
    withdraw_notifications,
)
from foyer.notifications.models import Notification
from foyer.tasks.models import Task
from foyer.tasks.services import get_or_create_action_item_task, overwrite_tasks
from foyer.tenants.models import Membership


@transaction.atomic
def add_action_item_to_tasks(membership: Membership, action_item_id: UUID) -> Task:
    visible_items = ActionItem.objects.filter(meeting__in=list_invited_meetings(membership))
    # The lock makes a concurrent correction either precede the new task or update it.
    item = lock_row(visible_items.select_related("meeting"), action_item_id)
    if item.meeting.cancelled_at is not None:
        raise ConflictError("meeting_cancelled", _("This meeting is cancelled."))
    return get_or_create_action_item_task(membership, item.id, item.text, item.meeting.title)


def list_audience_tasks(meeting: Meeting) -> QuerySet[Task]:
    """Return the tasks that follow the meeting. A former audience member's task keeps its text."""
    return Task.objects.filter(
        source_id__in=meeting.action_items.values("id"),
        membership__in=meeting.list_audience_memberships(),
    )


def rename_task_sources(meeting: Meeting) -> None:
    overwrite_tasks(list_audience_tasks(meeting), source_title=meeting.title)


def require_assignee_in_audience(item: ActionItem, index: int) -> None:
    audience = item.meeting.list_audience_memberships()
    if item.assignee_id and not audience.filter(id=item.assignee_id).exists():
        message = f"{item.assignee} can’t see this meeting. Choose someone in its audience."
        raise ValidationError({f"action_items.{index}.assignee": message})


def list_item_notifications(item: ActionItem, **filters: str) -> list[Notification]:
    notifications = Notification.objects.filter(target_id=item.meeting_id, **filters)
    return filter_by_parameters(notifications, item_id=item.id)


def apply_correction(item: ActionItem, is_reassigned: bool) -> None:
    """Copy the text to tasks and bell entries. A new assignee gets no correction."""
    correct_parameters(list_item_notifications(item), text=item.text)
    tasks = list_audience_tasks(item.meeting).filter(source_id=item.id)
    overwrite_tasks(tasks, title=item.text)
    open_tasks = tasks.filter(done=False, deleted_at=None)
    owner_ids: set[UUID | None] = set(open_tasks.values_list("membership_id", flat=True))
    member_ids = owner_ids - {item.assignee_id} if is_reassigned else owner_ids | {item.assignee_id}
    notify_action_item(ACTION_ITEM_CHANGED, item, member_ids)


def replace_action_items(meeting: Meeting, rows: Sequence[Values]) -> None:
    """Make `rows` the action items of the locked `meeting`, and notify the members affected."""
    previous_items = meeting.action_items.in_bulk()
    items = replace_child_rows(meeting, "action_items", rows)
    assignee_ids = {item.id: item.assignee_id for item in items}
    for item in previous_items.values():
        if item.id not in assignee_ids:
            withdraw_notifications(list_item_notifications(item))
        if assignee_ids.get(item.id) != item.assignee_id:
            withdraw_notifications(list_item_notifications(item, kind=ACTION_ITEM_ASSIGNED.name))
            notify_action_item(ACTION_ITEM_CHANGED, item, [item.assignee_id], is_withdrawal=True)

    for index, item in enumerate(items):
        previous_item = previous_items.get(item.id)
        is_reassigned = previous_item is None or item.assignee_id != previous_item.assignee_id
        if is_reassigned:
            require_assignee_in_audience(item, index)
            notify_action_item(ACTION_ITEM_ASSIGNED, item, [item.assignee_id])
        if previous_item and item.text != previous_item.text:
            apply_correction(item, is_reassigned)
