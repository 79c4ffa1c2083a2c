"""The kinds and their text. announcements.py chooses their recipients."""

from datetime import datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.utils.text import capfirst
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from foyer.events.local_times import get_all_day_range
from foyer.events.models import Event, RsvpStatus
from foyer.notifications.kinds import (
    Message,
    NotificationKind,
    Parameters,
    PreferenceGroup,
    join_details,
)
from foyer.tenants.formatting import Formatter
from foyer.tenants.modules import TargetType


class EventParameters(Parameters, frozen=True):
    title: str
    starts_at: datetime
    ends_at: datetime
    # The site's name, or the typed address.
    site_name: str = ""
    is_all_day: bool = False
    # The tenant's zone, in which an all-day event has its days.
    time_zone: str = "UTC"
    # How many later events the notification also concerns.
    other_date_count: int = 0
    reply_by: datetime | None = None
    # Why the event was cancelled.
    reason: str = ""
    # The member's reply was cancelled, and the event was not.
    is_removal: bool = False
    # The member's duty. In a cancellation, only their claim on it was revoked.
    duty_title: str = ""
    # This site moved to this address, and the event is the member's next one there.
    moved_site_name: str = ""
    site_address: str = ""
    # The reply that an organiser gave for the member.
    rsvp_status: str = ""


def build_parameters(event: Event, **details: Any) -> EventParameters:
    return EventParameters(
        event.title,
        event.starts_at,
        event.ends_at,
        event.location_name,
        event.is_all_day,
        event.tenant.time_zone,
        **details,
    )


def format_period(event: EventParameters, formatter: Formatter) -> str:
    if not event.is_all_day:
        return formatter.format_period(event.starts_at, event.ends_at)
    days = get_all_day_range(event.starts_at, event.ends_at, ZoneInfo(event.time_zone))
    return " – ".join(map(formatter.format_day, sorted(set(days))))


def format_other_dates(event: EventParameters) -> str:
    count = event.other_date_count
    if count == 0:
        return ""
    return ngettext("%(count)d more date", "%(count)d more dates", count) % {"count": count}


def build_message(title: str, body: str, event: EventParameters, formatter: Formatter) -> Message:
    """Fill in the templates `title` and `body`, and add the reason, location and other dates."""
    values = {
        "event": event.title,
        "duty": event.duty_title,
        "period": format_period(event, formatter),
    }
    # French and Spanish weekdays are lower-case. A leading `duty` keeps its author's case.
    body_text = capfirst(body % values) if body.startswith("%(period)s") else body % values
    details = [event.reason, body_text, event.site_name, format_other_dates(event)]
    return Message(title % values, join_details(*details))


def render_published(event: EventParameters, formatter: Formatter) -> Message:
    return build_message(_("New event: %(event)s"), "%(period)s", event, formatter)


def render_reply_due(event: EventParameters, formatter: Formatter) -> Message:
    message = build_message(_("Are you coming? %(event)s"), "%(period)s", event, formatter)
    if event.reply_by is None:
        return message
    deadline = _("Reply by %(time)s") % {"time": formatter.format_period(event.reply_by)}
    return Message(message.title, join_details(message.body, deadline))


def render_reply_recorded(event: EventParameters, formatter: Formatter) -> Message:
    title_by_status: dict[str, str] = {
        RsvpStatus.GOING: _("Going: %(event)s"),
        RsvpStatus.WAITLISTED: _("On the waitlist: %(event)s"),
    }
    title = title_by_status.get(event.rsvp_status, _("Not going: %(event)s"))
    body = _("An organiser entered this reply for %(period)s")
    return build_message(title, body, event, formatter)


def render_promoted(event: EventParameters, formatter: Formatter) -> Message:
    body = _("A place came free for %(period)s")
    return build_message(_("You’re in: %(event)s"), body, event, formatter)


def render_moved(event: EventParameters, formatter: Formatter) -> Message:
    if event.site_address:
        title = _("%(site)s has a new address") % {"site": event.moved_site_name}
        next_event = join_details(event.title, format_period(event, formatter))
        return Message(title, join_details(event.site_address, next_event))
    return build_message(_("%(event)s has moved"), _("Now %(period)s"), event, formatter)


def render_cancelled(event: EventParameters, formatter: Formatter) -> Message:
    if event.duty_title:
        body = _("You no longer need to help at %(event)s on %(period)s")
        return build_message(_("Cancelled: %(duty)s"), body, event, formatter)
    if event.is_removal:
        body = _("An administrator cancelled your reply for %(period)s")
        return build_message(_("You’re off the list: %(event)s"), body, event, formatter)
    body = _("It was planned for %(period)s")
    return build_message(_("Cancelled: %(event)s"), body, event, formatter)


def render_reminder(event: EventParameters, formatter: Formatter) -> Message:
    body = "%(duty)s · %(period)s" if event.duty_title else "%(period)s"
    return build_message(_("Reminder: %(event)s"), body, event, formatter)


EVENT_PUBLISHED = NotificationKind(
    name="event_published",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.REQUESTS,
    parameters_type=EventParameters,
    render=render_published,
    is_answerable=True,
)
EVENT_REPLY_DUE = NotificationKind(
    name="event_reply_due",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.REQUESTS,
    parameters_type=EventParameters,
    render=render_reply_due,
    has_email_fallback=True,
    is_answerable=True,
    expiry=timedelta(days=1),
)
EVENT_REPLY_RECORDED = NotificationKind(
    name="event_reply_recorded",
    target_type=TargetType.EVENT,
    group=PreferenceGroup.PLANS,
    parameters_type=EventParameters,
    render=render_reply_recorded,
    is_urgent=True,
    invalidates_reminders=True,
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
