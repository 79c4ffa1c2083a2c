from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.meetings import notifications
from foyer.meetings.models import ActionItem, Meeting, MeetingResponse
from foyer.meetings.queries import list_visible_meetings
from foyer.meetings.rules import is_reply_open
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tasks.models import Task
from foyer.tasks.services import get_or_create_action_item_task
from foyer.tenants.models import Membership


def set_meeting_response(membership: Membership, meeting_id: UUID, status: str) -> None:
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


def lock_meeting(meeting_id: UUID) -> Meeting:
    return get_object_or_404(Meeting.objects.select_for_update(no_key=True), id=meeting_id)


@transaction.atomic
def create_meeting(meeting: Meeting, should_notify: bool) -> None:
    meeting.save()
    if should_notify:
        notifications.notify_meeting_published(meeting)
    publish_update(TargetType.MEETING, meeting.id)


@transaction.atomic
def update_meeting(meeting: Meeting, should_notify: bool) -> None:
    """Save `meeting`. A new time or site always notifies; `should_notify` announces it again."""
    stored = lock_meeting(meeting.id)
    meeting.cancelled_at = stored.cancelled_at
    meeting.save()
    publish_update(TargetType.MEETING, meeting.id)
    if meeting.cancelled_at is not None:
        return
    schedule_fields = ("starts_at", "ends_at", "site_id")
    if any(getattr(meeting, name) != getattr(stored, name) for name in schedule_fields):
        notifications.notify_meeting_moved(meeting)
    elif should_notify:
        notifications.notify_meeting_published(meeting)


@transaction.atomic
def cancel_meeting(meeting_id: UUID) -> None:
    meeting = lock_meeting(meeting_id)
    if meeting.cancelled_at is None:
        meeting.cancelled_at = timezone.now()
        meeting.save(update_fields=["cancelled_at"])
        notifications.notify_meeting_cancelled(meeting)
    publish_update(TargetType.MEETING, meeting.id)


@transaction.atomic
def delete_meeting(meeting: Meeting) -> None:
    """Cancel first, so that an upcoming meeting never disappears without a notification."""
    cancel_meeting(meeting.id)
    meeting.delete()
