"""The kinds and their text. announcements.py chooses their recipients."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.utils.text import capfirst
from django.utils.translation import gettext as _

from foyer.meetings.models import Meeting
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
    join_details,
)
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class MeetingParameters(Parameters, frozen=True):
    title: str
    starts_at: datetime
    site_name: str = ""
    # The member left the audience, and the meeting was not cancelled.
    is_removal: bool = False
    # The site moved to this address, and the meeting is the member's next one there.
    site_address: str = ""
    moved_site_name: str = ""


class ActionItemParameters(Parameters, frozen=True):
    text: str
    meeting_title: str
    # The item was deleted, or is no longer assigned to the member.
    is_withdrawal: bool = False
    item_id: UUID | None = None


def build_parameters(meeting: Meeting, **details: Any) -> MeetingParameters:
    site_name = meeting.site.name if meeting.site else ""
    return MeetingParameters(meeting.title, meeting.starts_at, site_name, **details)


def build_message(title: str, meeting: MeetingParameters, formatter: Formatter) -> Message:
    """Fill in the template `title`. The body is the start and the site."""
    body = join_details(capfirst(formatter.format_period(meeting.starts_at)), meeting.site_name)
    return Message(title % {"meeting": meeting.title}, body)


def render_published(meeting: MeetingParameters, formatter: Formatter) -> Message:
    return build_message(_("New meeting: %(meeting)s"), meeting, formatter)


def render_reply_due(meeting: MeetingParameters, formatter: Formatter) -> Message:
    return build_message(_("Are you coming? %(meeting)s"), meeting, formatter)


def render_moved(meeting: MeetingParameters, formatter: Formatter) -> Message:
    if meeting.site_address:
        title = _("%(site)s has a new address") % {"site": meeting.moved_site_name}
        period = formatter.format_period(meeting.starts_at)
        return Message(title, join_details(meeting.site_address, meeting.title, period))
    return build_message(_("Moved: %(meeting)s"), meeting, formatter)


def render_cancelled(meeting: MeetingParameters, formatter: Formatter) -> Message:
    if meeting.is_removal:
        return build_message(_("You’re off the list: %(meeting)s"), meeting, formatter)
    return build_message(_("Cancelled: %(meeting)s"), meeting, formatter)


def render_reminder(meeting: MeetingParameters, formatter: Formatter) -> Message:
    return build_message(_("Reminder: %(meeting)s"), meeting, formatter)


def render_item_assigned(item: ActionItemParameters, formatter: Formatter) -> Message:
    return Message(_("New action item for you"), join_details(item.text, item.meeting_title))


def render_item_changed(item: ActionItemParameters, formatter: Formatter) -> Message:
    title = _("Action item withdrawn") if item.is_withdrawal else _("Action item changed")
    return Message(title, join_details(item.text, item.meeting_title))


MEETING_PUBLISHED = NotificationKind(
    name="meeting_published",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.REQUESTS,
    parameters_type=MeetingParameters,
    render=render_published,
    is_answerable=True,
)
MEETING_REPLY_DUE = NotificationKind(
    name="meeting_reply_due",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.REQUESTS,
    parameters_type=MeetingParameters,
    render=render_reply_due,
    has_email_fallback=True,
    is_answerable=True,
    expiry=timedelta(days=1),
    recipient_rule=RecipientRule.MEMBER,
)
MEETING_MOVED = NotificationKind(
    name="meeting_moved",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.PLANS,
    parameters_type=MeetingParameters,
    render=render_moved,
    is_urgent=True,
    invalidates_reminders=True,
)
MEETING_CANCELLED = NotificationKind(
    name="meeting_cancelled",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.PLANS,
    parameters_type=MeetingParameters,
    render=render_cancelled,
    is_urgent=True,
    is_cancellation=True,
    invalidates_reminders=True,
)
MEETING_REMINDER = NotificationKind(
    name="meeting_reminder",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.PLANS,
    parameters_type=MeetingParameters,
    render=render_reminder,
    is_urgent=True,
    expiry=timedelta(days=1),
    recipient_rule=RecipientRule.MEMBER,
)
ACTION_ITEM_ASSIGNED = NotificationKind(
    name="action_item_assigned",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.REQUESTS,
    parameters_type=ActionItemParameters,
    render=render_item_assigned,
    recipient_rule=RecipientRule.MEMBER,
)
ACTION_ITEM_CHANGED = NotificationKind(
    name="action_item_changed",
    target_type=TargetType.MEETING,
    group=PreferenceGroup.REQUESTS,
    parameters_type=ActionItemParameters,
    render=render_item_changed,
    recipient_rule=RecipientRule.MEMBER,
)
