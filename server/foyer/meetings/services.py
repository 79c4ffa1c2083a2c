from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, lock_row, save_values
from foyer.locations.models import Site
from foyer.meetings import announcements
from foyer.meetings.action_items import rename_task_sources, replace_action_items
from foyer.meetings.models import Meeting, MeetingResponse, MeetingResponseStatus
from foyer.meetings.queries import build_upcoming_filter, list_invited_meetings
from foyer.meetings.rules import get_effective_end, is_reply_open
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import build_access_filter, lock_participant


def is_upcoming_or_running(meeting: Meeting) -> bool:
    effective_end = get_effective_end(meeting.starts_at, meeting.ends_at)
    return meeting.cancelled_at is None and timezone.now() < effective_end


@transaction.atomic
def set_meeting_response(membership: Membership, meeting_id: UUID, status: str) -> None:
    lock_participant(membership)
    meetings = list_invited_meetings(membership).only("starts_at", "cancelled_at")
    meeting = lock_row(meetings, meeting_id)
    if not is_reply_open(meeting.starts_at, meeting.cancelled_at, timezone.now()):
        raise ConflictError("meeting_closed", _("Replies to this meeting have closed."))
    MeetingResponse.objects.bulk_create(
        [MeetingResponse(meeting=meeting, membership=membership, status=status)],
        update_conflicts=True,
        unique_fields=["membership", "meeting"],
        update_fields=["status", "updated_at"],
    )
    publish_update(TargetType.MEETING, meeting.id, [membership.id])


def delete_inaccessible_responses(responses: QuerySet[MeetingResponse]) -> None:
    """Delete those of `responses` to open meetings that their member can no longer attend.

    Members who had confirmed are notified.
    """
    inaccessible_responses = responses.filter(
        meeting__starts_at__gt=timezone.now(), meeting__cancelled_at=None
    ).exclude(build_access_filter("meeting"))
    confirmations = inaccessible_responses.filter(status=MeetingResponseStatus.CONFIRMED)
    member_ids_by_meeting_id = defaultdict(list)
    for meeting_id, membership_id in confirmations.values_list("meeting_id", "membership_id"):
        member_ids_by_meeting_id[meeting_id].append(membership_id)
    inaccessible_responses.delete()
    for meeting in Meeting.objects.filter(id__in=member_ids_by_meeting_id).select_related("site"):
        announcements.notify_attendees_removed(meeting, member_ids_by_meeting_id[meeting.id])
        publish_update(TargetType.MEETING, meeting.id, member_ids_by_meeting_id[meeting.id])


def release_inaccessible_responses(membership_ids: Collection[UUID]) -> None:
    delete_inaccessible_responses(MeetingResponse.objects.filter(membership_id__in=membership_ids))


def write_meeting(meeting: Meeting, values: Values) -> None:
    """Save `values`. Its `action_items`, if present, replace those of the meeting."""
    field_values = dict(values)
    action_items = field_values.pop("action_items", None)
    save_values(meeting, field_values)
    if action_items is not None:
        replace_action_items(meeting, action_items)
    publish_update(TargetType.MEETING, meeting.id)


@transaction.atomic
def create_meeting(values: Values, *, should_notify: bool = False) -> Meeting:
    meeting = Meeting()
    write_meeting(meeting, values)
    if should_notify and is_upcoming_or_running(meeting):
        announcements.notify_meeting_published(meeting)
    return meeting


@transaction.atomic
def update_meeting(meeting_id: UUID, changes: Values, *, should_notify: bool = False) -> None:
    """A new time or site always notifies; `should_notify` announces the meeting again."""
    meeting = lock_row(Meeting.objects.all(), meeting_id)
    previous_time_and_site = (meeting.starts_at, meeting.ends_at, meeting.site_id)
    previous_start, was_upcoming_or_running = meeting.starts_at, is_upcoming_or_running(meeting)
    write_meeting(meeting, changes)
    delete_inaccessible_responses(meeting.responses.all())
    if "title" in changes:
        rename_task_sources(meeting)
    if "audience_group_ids" in changes:
        publish_withdrawal(meeting_id)

    has_moved = (meeting.starts_at, meeting.ends_at, meeting.site_id) != previous_time_and_site
    if has_moved:
        Meeting.objects.filter(id=meeting_id).update(sequence=F("sequence") + 1)
    if has_moved and (was_upcoming_or_running or is_upcoming_or_running(meeting)):
        announcements.notify_meeting_moved(meeting, previous_start)
    elif should_notify and is_upcoming_or_running(meeting):
        announcements.notify_meeting_published(meeting)


@transaction.atomic
def cancel_meeting(meeting_id: UUID) -> bool:
    """Return False, and change nothing, when the meeting is over or already cancelled."""
    meeting = lock_row(Meeting.objects.all(), meeting_id)
    publish_update(TargetType.MEETING, meeting.id)
    if not is_upcoming_or_running(meeting):
        return False
    meeting.cancelled_at = timezone.now()
    meeting.sequence += 1
    meeting.save(update_fields=["cancelled_at", "sequence"])
    announcements.notify_meeting_cancelled(meeting)
    return True


@transaction.atomic
def delete_meeting(meeting_id: UUID) -> None:
    """Cancel first, so that an upcoming meeting never disappears without a notification."""
    cancel_meeting(meeting_id)
    Meeting.objects.filter(id=meeting_id).delete()
    publish_withdrawal(meeting_id)


def announce_site_move(site: Site) -> None:
    meetings = site.meetings.filter(build_upcoming_filter(timezone.now()), cancelled_at=None)
    meetings.update(sequence=F("sequence") + 1)
    announcements.notify_site_moved(site, meetings.order_by("starts_at"))
