"""The recipients and text of each notification about an event."""

from collections.abc import Iterable
from uuid import UUID

from django.utils import dateformat

from foyer.events.models import ACTIVE_RSVP_STATUSES, Event
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.services import notify_members
from foyer.tenants.models import Membership

DAY_AND_TIME_FORMAT = "D j M, H:i"


def format_time_and_site(event: Event) -> str:
    """Return the day, the times in the tenant's zone and the site, with no relative words."""
    starts_at = event.starts_at.astimezone(event.tenant.zone_info)
    ends_at = event.ends_at.astimezone(event.tenant.zone_info)
    start_text = dateformat.format(starts_at, DAY_AND_TIME_FORMAT)
    is_same_day = ends_at.date() == starts_at.date()
    end_text = dateformat.format(ends_at, "H:i" if is_same_day else DAY_AND_TIME_FORMAT)
    site_text = f" · {event.site.name}" if event.site else ""
    return f"{start_text}–{end_text}{site_text}"


def list_active_membership_ids(event: Event) -> list[UUID]:
    rsvps = event.rsvps.filter(
        status__in=ACTIVE_RSVP_STATUSES, membership__in=event.list_audience_memberships()
    )
    return list(rsvps.values_list("membership_id", flat=True))


def notify_event_published(event: Event, is_weekly: bool) -> None:
    notify_members(
        event.list_audience_memberships().values_list("id", flat=True),
        kind=NotificationKind.EVENT_PUBLISHED,
        target_id=event.id,
        title=f"New event: {event.title}",
        body=("Weekly from " if is_weekly else "") + format_time_and_site(event),
    )


def notify_event_promoted(event: Event, membership_ids: Iterable[UUID]) -> None:
    notify_members(
        membership_ids,
        kind=NotificationKind.EVENT_PROMOTED,
        target_id=event.id,
        title=f"You’re in: {event.title}",
        body="A place came free and it’s yours.",
    )


def notify_event_moved(event: Event) -> None:
    notify_members(
        list_active_membership_ids(event),
        kind=NotificationKind.EVENT_MOVED,
        target_id=event.id,
        title=f"{event.title} has moved",
        body=f"Now {format_time_and_site(event)}",
    )


def notify_event_cancelled(event: Event) -> None:
    notify_members(
        list_active_membership_ids(event),
        kind=NotificationKind.EVENT_CANCELLED,
        target_id=event.id,
        title=f"Cancelled: {event.title}",
        body=f"It was planned for {format_time_and_site(event)}",
    )


def notify_attendees_removed(event: Event, membership_ids: Iterable[UUID]) -> None:
    members = Membership.objects.filter(id__in=membership_ids, status=Membership.Status.ACTIVE)
    notify_members(
        members.values_list("id", flat=True),
        kind=NotificationKind.EVENT_CANCELLED,
        target_id=event.id,
        title=f"You’re off the list: {event.title}",
        body="An administrator cancelled your reply.",
    )


def notify_reminder_due(event: Event, membership_ids: Iterable[UUID], should_deliver: bool) -> None:
    notify_members(
        membership_ids,
        kind=NotificationKind.EVENT_REMINDER,
        target_id=event.id,
        title=f"Reminder: {event.title}",
        body=format_time_and_site(event),
        should_deliver=should_deliver,
    )
