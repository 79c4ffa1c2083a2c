"""Selects the recipients of a change to a meeting or its action items."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import QuerySet

from foyer.locations.models import Site
from foyer.meetings.models import ActionItem, Meeting, MeetingResponseStatus
from foyer.meetings.notifications import (
    MEETING_CANCELLED,
    MEETING_MOVED,
    MEETING_PUBLISHED,
    ActionItemParameters,
    MeetingParameters,
    build_parameters,
)
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.plan_changes import is_on_another_day, notify_plan_change
from foyer.notifications.recipients import map_recipients
from foyer.notifications.services import notify_members, notify_recipients
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_active_members


def list_respondent_ids(meeting: Meeting, status: MeetingResponseStatus) -> set[UUID]:
    return set(meeting.responses.filter(status=status).values_list("membership_id", flat=True))


def list_expected_members(meeting: Meeting) -> QuerySet[Membership]:
    declined_ids = list_respondent_ids(meeting, MeetingResponseStatus.DECLINED)
    return meeting.list_invited_memberships().exclude(id__in=declined_ids)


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
    recipients = map_recipients(
        meeting.list_invited_memberships(), MEETING_PUBLISHED.recipient_rule
    )
    recipients = {
        recipient_id: [] if recipient_id in concerned_ids else concerned_ids
        for recipient_id, concerned_ids in recipients.items()
    }
    notify_recipients(recipients, MEETING_PUBLISHED, meeting.id, build_parameters(meeting))


def notify_meeting_moved(meeting: Meeting, previous_start: datetime) -> None:
    """A move to another day also concerns the members who declined."""
    if is_on_another_day(meeting.starts_at, previous_start, meeting.tenant.zone_info):
        notify_change(MEETING_MOVED, meeting, meeting.list_invited_memberships())
    else:
        notify_change(MEETING_MOVED, meeting, list_expected_members(meeting))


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
    members = list_active_members(membership_ids)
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
