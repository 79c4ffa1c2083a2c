from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.locations.models import Site
from foyer.meetings.models import ActionItem, Meeting, MeetingResponseStatus
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    RecipientRule,
    join_details,
)
from foyer.notifications.plan_changes import notify_plan_change
from foyer.notifications.recipients import map_recipients
from foyer.notifications.services import notify_members, notify_recipients
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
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
    body = join_details(formatter.format_period(meeting.starts_at), meeting.site_name)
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


def list_invited_members(meeting: Meeting) -> QuerySet[Membership]:
    return meeting.list_audience_memberships().filter(is_guardian_only=False)


def list_respondent_ids(meeting: Meeting, status: MeetingResponseStatus) -> set[UUID]:
    return set(meeting.responses.filter(status=status).values_list("membership_id", flat=True))


def list_expected_members(meeting: Meeting) -> QuerySet[Membership]:
    declined_ids = list_respondent_ids(meeting, MeetingResponseStatus.DECLINED)
    return list_invited_members(meeting).exclude(id__in=declined_ids)


def notify_change(
    kind: NotificationKind[MeetingParameters], meeting: Meeting, members: QuerySet[Membership]
) -> None:
    notify_plan_change(
        map_recipients(members, kind.recipient_rule),
        kind,
        meeting.id,
        build_parameters(meeting),
        attendee_ids=list_respondent_ids(meeting, MeetingResponseStatus.CONFIRMED),
        starts_at=meeting.starts_at,
    )


def notify_meeting_published(meeting: Meeting) -> None:
    """An invited guardian's record names no dependant, because its reply is only their own."""
    recipients = map_recipients(list_invited_members(meeting), MEETING_PUBLISHED.recipient_rule)
    recipients = {
        recipient_id: [] if recipient_id in concerned_ids else concerned_ids
        for recipient_id, concerned_ids in recipients.items()
    }
    notify_recipients(recipients, MEETING_PUBLISHED, meeting.id, build_parameters(meeting))


def notify_meeting_moved(meeting: Meeting, previous_start: datetime) -> None:
    """A move to another day also concerns the members who declined."""
    zone = meeting.tenant.zone_info
    if timezone.localdate(meeting.starts_at, zone) == timezone.localdate(previous_start, zone):
        notify_change(MEETING_MOVED, meeting, list_expected_members(meeting))
    else:
        notify_change(MEETING_MOVED, meeting, list_invited_members(meeting))


def notify_meeting_cancelled(meeting: Meeting) -> None:
    notify_change(MEETING_CANCELLED, meeting, list_expected_members(meeting))


def notify_site_moved(site: Site, meetings: Iterable[Meeting]) -> None:
    """Notify each confirmed member once, about the first of `meetings` that they attend."""
    notified_ids: set[UUID] = set()
    for meeting in meetings:
        confirmed_ids = list_respondent_ids(meeting, MeetingResponseStatus.CONFIRMED)
        members = Membership.objects.filter(id__in=confirmed_ids - notified_ids)
        parameters = build_parameters(meeting, site_address=site.address, moved_site_name=site.name)
        notify_members(members, MEETING_MOVED, meeting.id, parameters)
        notified_ids |= confirmed_ids


def notify_attendees_removed(meeting: Meeting, membership_ids: Iterable[UUID]) -> None:
    members = Membership.objects.filter(id__in=membership_ids, status=Membership.Status.ACTIVE)
    parameters = build_parameters(meeting, is_removal=True)
    notify_members(members, MEETING_CANCELLED, meeting.id, parameters)


def notify_action_item(
    kind: NotificationKind[ActionItemParameters],
    item: ActionItem,
    membership_ids: Iterable[UUID | None],
    *,
    is_withdrawal: bool = False,
) -> None:
    """Notify those of `membership_ids` who are in the meeting's audience."""
    meeting = item.meeting
    members = meeting.list_audience_memberships().filter(id__in=list(filter(None, membership_ids)))
    parameters = ActionItemParameters(item.text, meeting.title, is_withdrawal, item.id)
    notify_members(members, kind, meeting.id, parameters)
