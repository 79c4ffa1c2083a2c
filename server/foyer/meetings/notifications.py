from django.utils import dateformat, timezone

from foyer.meetings.models import Meeting
from foyer.meetings.rules import get_effective_end
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members

NOTIFICATION_TITLE_PREFIXES = {
    NotificationKind.MEETING_PUBLISHED: "New meeting",
    NotificationKind.MEETING_MOVED: "Moved",
    NotificationKind.MEETING_CANCELLED: "Cancelled",
}


def notify_audience(meeting: Meeting, kind: NotificationKind) -> None:
    """Send `kind` to the meeting's audience, unless the meeting has ended."""
    if get_effective_end(meeting.starts_at, meeting.ends_at) <= timezone.now():
        return
    start = dateformat.format(meeting.starts_at.astimezone(meeting.tenant.zone_info), "D j M, H:i")
    notify_members(
        meeting.list_audience_memberships().values_list("id", flat=True),
        kind=kind,
        target_id=meeting.id,
        title=f"{NOTIFICATION_TITLE_PREFIXES[kind]}: {meeting.title}",
        body=f"{start} · {meeting.site.name}" if meeting.site else start,
    )


def notify_meeting_published(meeting: Meeting) -> None:
    notify_audience(meeting, NotificationKind.MEETING_PUBLISHED)


def notify_meeting_moved(meeting: Meeting) -> None:
    notify_audience(meeting, NotificationKind.MEETING_MOVED)


def notify_meeting_cancelled(meeting: Meeting) -> None:
    notify_audience(meeting, NotificationKind.MEETING_CANCELLED)
