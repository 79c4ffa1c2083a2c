from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from foyer.events.models import ACTIVE_RSVP_STATUSES, Event
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    join_details,
)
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


def build_parameters(event: Event, **flags: bool) -> EventParameters:
    site_name = event.site.name if event.site else ""
    return EventParameters(event.title, event.starts_at, event.ends_at, site_name, **flags)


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
    title = _("You’re in: %(event)s") % {"event": event.title}
    return Message(title, _("A place came free and it’s yours."))


def render_moved(event: EventParameters, formatter: Formatter) -> Message:
    return build_message(_("%(event)s has moved"), _("Now %(period)s"), event, formatter)


def render_cancelled(event: EventParameters, formatter: Formatter) -> Message:
    if event.is_removal:
        title = _("You’re off the list: %(event)s") % {"event": event.title}
        return Message(title, _("An administrator cancelled your reply."))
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


def list_attending_members(event: Event) -> QuerySet[Membership]:
    active_rsvps = event.rsvps.filter(status__in=ACTIVE_RSVP_STATUSES)
    return event.list_audience_memberships().filter(id__in=active_rsvps.values("membership_id"))


def notify_event_published(event: Event, is_weekly: bool) -> None:
    members = event.list_audience_memberships().filter(is_guardian_only=False)
    notify_members(members, EVENT_PUBLISHED, event.id, build_parameters(event, is_weekly=is_weekly))


def notify_event_promoted(event: Event, membership_ids: Iterable[UUID]) -> None:
    members = Membership.objects.filter(id__in=membership_ids)
    notify_members(members, EVENT_PROMOTED, event.id, build_parameters(event))


def notify_event_moved(event: Event) -> None:
    notify_members(list_attending_members(event), EVENT_MOVED, event.id, build_parameters(event))


def notify_event_cancelled(event: Event) -> None:
    members = list_attending_members(event)
    notify_members(members, EVENT_CANCELLED, event.id, build_parameters(event))


def notify_attendees_removed(event: Event, membership_ids: Iterable[UUID]) -> None:
    members = Membership.objects.filter(id__in=membership_ids, status=Membership.Status.ACTIVE)
    notify_members(members, EVENT_CANCELLED, event.id, build_parameters(event, is_removal=True))


def notify_reminder_due(event: Event, membership_ids: Iterable[UUID], should_deliver: bool) -> None:
    members = Membership.objects.filter(id__in=membership_ids)
    parameters = build_parameters(event)
    notify_members(members, EVENT_REMINDER, event.id, parameters, should_deliver=should_deliver)
