from datetime import datetime

from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.meetings.models import Meeting
from foyer.meetings.rules import get_effective_end
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    join_details,
)
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class MeetingParameters(Parameters, frozen=True):
    title: str
    starts_at: datetime
    site_name: str = ""


def build_parameters(meeting: Meeting) -> MeetingParameters:
    site_name = meeting.site.name if meeting.site else ""
    return MeetingParameters(meeting.title, meeting.starts_at, site_name)


def build_message(title: str, meeting: MeetingParameters, formatter: Formatter) -> Message:
    """Fill in the template `title`. The body is the start and the site."""
    body = join_details(formatter.format_period(meeting.starts_at), meeting.site_name)
    return Message(title % {"meeting": meeting.title}, body)


def render_published(meeting: MeetingParameters, formatter: Formatter) -> Message:
    return build_message(_("New meeting: %(meeting)s"), meeting, formatter)


def render_moved(meeting: MeetingParameters, formatter: Formatter) -> Message:
    return build_message(_("Moved: %(meeting)s"), meeting, formatter)


def render_cancelled(meeting: MeetingParameters, formatter: Formatter) -> Message:
    return build_message(_("Cancelled: %(meeting)s"), meeting, formatter)


MEETING_PUBLISHED = NotificationKind(
    name="meeting_published",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.REQUESTS,
    parameters_type=MeetingParameters,
    render=render_published,
)
MEETING_MOVED = NotificationKind(
    name="meeting_moved",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.PLANS,
    parameters_type=MeetingParameters,
    render=render_moved,
)
MEETING_CANCELLED = NotificationKind(
    name="meeting_cancelled",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.PLANS,
    parameters_type=MeetingParameters,
    render=render_cancelled,
    is_cancellation=True,
)


def notify_audience(meeting: Meeting, kind: NotificationKind[MeetingParameters]) -> None:
    """Send `kind` to the meeting's audience, unless the meeting has ended."""
    if timezone.now() < get_effective_end(meeting.starts_at, meeting.ends_at):
        members = meeting.list_audience_memberships()
        notify_members(members, kind, meeting.id, build_parameters(meeting))


def notify_meeting_published(meeting: Meeting) -> None:
    notify_audience(meeting, MEETING_PUBLISHED)


def notify_meeting_moved(meeting: Meeting) -> None:
    notify_audience(meeting, MEETING_MOVED)


def notify_meeting_cancelled(meeting: Meeting) -> None:
    notify_audience(meeting, MEETING_CANCELLED)
