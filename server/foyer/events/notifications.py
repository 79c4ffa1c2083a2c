from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.events.models import ACTIVE_RSVP_STATUSES, Event, RsvpStatus
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    join_details,
)
from foyer.notifications.plan_changes import notify_plan_change
from foyer.notifications.services import notify_members
from foyer.tenants.formatting import Formatter
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class EventParameters(Parameters, frozen=True):
    title: str
    starts_at: datetime
    ends_at: datetime
    site_name: str = ""
    is_weekly: bool = False
    # The member's reply was cancelled, and the event was not.
    is_removal: bool = False
    # The site moved to this address, and the event is the member's next one there.
    site_address: str = ""


def build_parameters(event: Event, **details: Any) -> EventParameters:
    site_name = event.site.name if event.site else ""
    return EventParameters(event.title, event.starts_at, event.ends_at, site_name, **details)


def build_message(title: str, body: str, event: EventParameters, formatter: Formatter) -> Message:
    """Fill in the templates `title` and `body`, and add the site."""
    period = formatter.format_period(event.starts_at, event.ends_at)
    return Message(
        title % {"event": event.title}, join_details(body % {"period": period}, event.site_name)
    )


def render_published(event: EventParameters, formatter: Formatter) -> Message:
    body = _("Weekly from %(period)s") if event.is_weekly else "%(period)s"
    return build_message(_("New event: %(event)s"), body, event, formatter)


def render_promoted(event: EventParameters, formatter: Formatter) -> Message:
    body = _("A place came free for %(period)s")
    return build_message(_("You’re in: %(event)s"), body, event, formatter)


def render_moved(event: EventParameters, formatter: Formatter) -> Message:
    if event.site_address:
        title = _("%(site)s has a new address") % {"site": event.site_name}
        period = formatter.format_period(event.starts_at)
        return Message(title, join_details(event.site_address, event.title, period))
    return build_message(_("%(event)s has moved"), _("Now %(period)s"), event, formatter)


def render_cancelled(event: EventParameters, formatter: Formatter) -> Message:
    if event.is_removal:
        body = _("An administrator cancelled your reply for %(period)s")
        return build_message(_("You’re off the list: %(event)s"), body, event, formatter)
    body = _("It was planned for %(period)s")
    return build_message(_("Cancelled: %(event)s"), body, event, formatter)


def render_reminder(event: EventParameters, formatter: Formatter) -> Message:
    return build_message(_("Reminder: %(event)s"), "%(period)s", event, formatter)


EVENT_PUBLISHED = NotificationKind(
    name="event_published",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.REQUESTS,
    parameters_type=EventParameters,
    render=render_published,
)
EVENT_PROMOTED = NotificationKind(
    name="event_promoted",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.PLANS,
    parameters_type=EventParameters,
    render=render_promoted,
    is_urgent=True,
)
EVENT_MOVED = NotificationKind(
    name="event_moved",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.PLANS,
    parameters_type=EventParameters,
    render=render_moved,
    is_urgent=True,
    invalidates_reminders=True,
)
EVENT_CANCELLED = NotificationKind(
    name="event_cancelled",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.PLANS,
    parameters_type=EventParameters,
    render=render_cancelled,
    is_urgent=True,
    is_cancellation=True,
    invalidates_reminders=True,
)
EVENT_REMINDER = NotificationKind(
    name="event_reminder",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.PLANS,
    parameters_type=EventParameters,
    render=render_reminder,
    is_urgent=True,
    expiry=timedelta(days=1),
    ios_category="eventReminder",
)


def list_invited_members(event: Event) -> QuerySet[Membership]:
    return event.list_audience_memberships().filter(is_guardian_only=False)


def list_attendee_ids(event: Event) -> set[UUID]:
    rsvps = event.rsvps.filter(status__in=ACTIVE_RSVP_STATUSES)
    return set(rsvps.values_list("membership_id", flat=True))


def notify_change(
    kind: NotificationKind[EventParameters], event: Event, members: QuerySet[Membership]
) -> None:
    notify_plan_change(
        members,
        kind,
        event.id,
        build_parameters(event),
        attendee_ids=list_attendee_ids(event),
        starts_at=event.starts_at,
    )


def notify_event_published(event: Event, is_weekly: bool) -> None:
    members = list_invited_members(event)
    notify_members(members, EVENT_PUBLISHED, event.id, build_parameters(event, is_weekly=is_weekly))


def notify_event_promoted(event: Event, membership_ids: Iterable[UUID]) -> None:
    members = Membership.objects.filter(id__in=membership_ids)
    notify_members(members, EVENT_PROMOTED, event.id, build_parameters(event))


def notify_event_moved(event: Event, previous_start: datetime) -> None:
    """Another day concerns the whole audience; any other move only the attendees."""
    members, zone = list_invited_members(event), event.tenant.zone_info
    if timezone.localdate(event.starts_at, zone) == timezone.localdate(previous_start, zone):
        members = members.filter(id__in=list_attendee_ids(event))
    notify_change(EVENT_MOVED, event, members)


def notify_site_moved(events: Sequence[Event]) -> None:
    notified_ids: set[UUID] = set()
    for event in events:
        membership_ids = list_attendee_ids(event) - notified_ids
        notified_ids |= membership_ids
        parameters = build_parameters(event, site_address=event.site and event.site.address)
        members = Membership.objects.filter(id__in=membership_ids)
        notify_members(members, EVENT_MOVED, event.id, parameters)


def notify_event_cancelled(event: Event) -> None:
    declined_rsvps = event.rsvps.filter(status=RsvpStatus.NOT_GOING)
    members = list_invited_members(event).exclude(id__in=declined_rsvps.values("membership_id"))
    notify_change(EVENT_CANCELLED, event, members)


def notify_attendees_removed(event: Event, membership_ids: Iterable[UUID]) -> None:
    members = Membership.objects.filter(id__in=membership_ids, status=Membership.Status.ACTIVE)
    notify_members(members, EVENT_CANCELLED, event.id, build_parameters(event, is_removal=True))


def notify_reminder_due(event: Event, membership_ids: Iterable[UUID], should_deliver: bool) -> None:
    members = Membership.objects.filter(id__in=membership_ids)
    parameters = build_parameters(event)
    notify_members(members, EVENT_REMINDER, event.id, parameters, should_deliver=should_deliver)
