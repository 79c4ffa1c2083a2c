from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, lock_row, replace_child_rows, save_values
from foyer.meetings import notifications
from foyer.meetings.models import ActionItem, Meeting, MeetingResponse
from foyer.meetings.queries import list_visible_meetings
from foyer.meetings.rules import is_reply_open
from foyer.notifications.live import publish_update
from foyer.tasks.models import Task
from foyer.tasks.services import get_or_create_action_item_task
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import build_access_filter, require_participant


def set_meeting_response(membership: Membership, meeting_id: UUID, status: str) -> None:
    require_participant(membership)
    meetings = list_visible_meetings(membership).only("starts_at", "cancelled_at")
    meeting = get_object_or_404(meetings, id=meeting_id)
    if not is_reply_open(meeting.starts_at, meeting.cancelled_at, timezone.now()):
        raise ConflictError("meeting_closed", "Replies to this meeting have closed.")
    # One upsert, so that simultaneous replies need no lock.
    MeetingResponse.objects.bulk_create(
        [MeetingResponse(meeting=meeting, membership=membership, status=status)],
        update_conflicts=True,
        unique_fields=["membership", "meeting"],
        update_fields=["status", "updated_at"],
    )
    publish_update(TargetType.MEETING, meeting.id, [membership.id])


def add_action_item_to_tasks(membership: Membership, action_item_id: UUID) -> Task:
    visible_items = ActionItem.objects.filter(meeting__in=list_visible_meetings(membership))
    item = get_object_or_404(visible_items.select_related("meeting"), id=action_item_id)
    return get_or_create_action_item_task(membership, item.id, item.text, item.meeting.title)


def delete_inaccessible_responses(responses: QuerySet[MeetingResponse]) -> None:
    """Delete those of `responses` to open meetings that their member can no longer attend."""
    open_responses = responses.filter(
        meeting__starts_at__gt=timezone.now(), meeting__cancelled_at=None
    )
    open_responses.exclude(build_access_filter("meeting")).delete()


def release_inaccessible_responses(membership_ids: Collection[UUID]) -> None:
    delete_inaccessible_responses(MeetingResponse.objects.filter(membership_id__in=membership_ids))


def write_meeting(meeting: Meeting, values: Values) -> None:
    """Save `values`. Its `action_items`, if present, replace those of the meeting."""
    field_values = dict(values)
    action_items = field_values.pop("action_items", None)
    save_values(meeting, field_values)
    if action_items is not None:
        replace_child_rows(meeting, "action_items", action_items)
    publish_update(TargetType.MEETING, meeting.id)


@transaction.atomic
def create_meeting(values: Values, *, should_notify: bool = False) -> Meeting:
    meeting = Meeting()
    write_meeting(meeting, values)
    if should_notify:
        notifications.notify_meeting_published(meeting)
    return meeting


@transaction.atomic
def update_meeting(meeting_id: UUID, changes: Values, *, should_notify: bool = False) -> None:
    """A new time or site always notifies; `should_notify` announces the meeting again."""
    meeting = lock_row(Meeting.objects.all(), meeting_id)
    previous_time_and_site = (meeting.starts_at, meeting.ends_at, meeting.site_id)
    write_meeting(meeting, changes)
    delete_inaccessible_responses(meeting.responses.all())
    if meeting.cancelled_at is not None:
        return
    if (meeting.starts_at, meeting.ends_at, meeting.site_id) != previous_time_and_site:
        notifications.notify_meeting_moved(meeting)
    elif should_notify:
        notifications.notify_meeting_published(meeting)


@transaction.atomic
def cancel_meeting(meeting_id: UUID) -> None:
    meeting = lock_row(Meeting.objects.all(), meeting_id)
    if meeting.cancelled_at is None:
        meeting.cancelled_at = timezone.now()
        meeting.save(update_fields=["cancelled_at"])
        notifications.notify_meeting_cancelled(meeting)
    publish_update(TargetType.MEETING, meeting.id)


@transaction.atomic
def delete_meeting(meeting_id: UUID) -> None:
    """Cancel first, so that an upcoming meeting never disappears without a notification."""
    cancel_meeting(meeting_id)
    Meeting.objects.filter(id=meeting_id).delete()
