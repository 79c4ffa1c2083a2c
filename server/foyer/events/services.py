from collections.abc import Mapping
from datetime import date
from typing import Any, Literal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.events import notifications, rules, waitlist
from foyer.events.models import ACTIVE_RSVP_STATUSES, Event, Rsvp, RsvpStatus
from foyer.events.queries import list_visible_events
from foyer.events.recurrence import list_weekly_repeats
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership

REPEATED_FIELDS = ("title", "description", "site", "capacity", "audience_group_ids")
EDITABLE_FIELDS = (*REPEATED_FIELDS, "starts_at", "ends_at")


def lock_event(events: QuerySet[Event], event_id: UUID) -> Event:
    """Every change to an event or its RSVPs takes this lock, so capacity cannot be exceeded."""
    return get_object_or_404(events.select_for_update(no_key=True), id=event_id)


def require_open_rsvp(event: Event) -> None:
    if not rules.is_rsvp_open(event.starts_at, event.cancelled_at, timezone.now()):
        raise ConflictError("rsvp_closed", "Replies to this event have closed.")


def is_upcoming_or_running(event: Event) -> bool:
    return event.cancelled_at is None and timezone.now() < event.ends_at


@transaction.atomic
def set_rsvp(
    membership: Membership,
    event_id: UUID,
    status: str,
    reminder_offset_min: int | Literal["unset"] | None = "unset",
) -> None:
    """An unset `reminder_offset_min` keeps an active RSVP's offset, or applies the default."""
    rsvps = Rsvp.objects.filter(event_id=event_id, membership_id=membership.id)
    event = lock_event(list_visible_events(membership), event_id)
    require_open_rsvp(event)
    # Read after the lock: a join in the locking query would see the RSVP from before the wait.
    rsvp = next(iter(rsvps), None) or Rsvp()
    rsvp.event, rsvp.membership = event, membership
    is_full = rules.get_remaining_capacity(event.capacity, event.accepted_count) == 0
    status = rules.resolve_rsvp_status(rsvp.status, status, is_full)

    previous_offset_min = rsvp.reminder_offset_min
    if reminder_offset_min != "unset":
        rsvp.reminder_offset_min = reminder_offset_min
    elif rsvp.status not in ACTIVE_RSVP_STATUSES:
        rsvp.reminder_offset_min = rules.choose_default_offset(
            membership.user.default_reminder_offset_min, event.starts_at - timezone.now()
        )

    if status != rsvp.status:
        waitlist.change_rsvp_status(event, rsvp, status)
        publish_update(TargetType.EVENT, event.id)
    elif status in ACTIVE_RSVP_STATUSES and rsvp.reminder_offset_min != previous_offset_min:
        rsvp.save(update_fields=["reminder_offset_min", "updated_at"])
        publish_update(TargetType.EVENT, event.id, [membership.id])


def cancel_active_rsvp(event: Event, membership_id: UUID) -> bool:
    """Return whether the member was going or waitlisted. The caller holds the event's lock."""
    rsvp = event.rsvps.filter(membership_id=membership_id, status__in=ACTIVE_RSVP_STATUSES).first()
    if rsvp is None:
        return False
    waitlist.change_rsvp_status(event, rsvp, RsvpStatus.CANCELLED)
    publish_update(TargetType.EVENT, event.id)
    return True


@transaction.atomic
def remove_attendee(event_id: UUID, membership_id: UUID) -> bool:
    """Cancel a member's RSVP for an administrator. Return whether it was going or waitlisted."""
    event = lock_event(Event.objects.all(), event_id)
    require_open_rsvp(event)
    was_active = cancel_active_rsvp(event, membership_id)
    if was_active:
        notifications.notify_attendee_removed(event, membership_id)
    return was_active


@transaction.atomic
def release_member_rsvps(membership: Membership) -> None:
    """Free the member's places and waitlist positions in events whose RSVP is still open."""
    active_rsvps = Rsvp.objects.filter(membership=membership, status__in=ACTIVE_RSVP_STATUSES)
    events = Event.objects.filter(
        id__in=active_rsvps.values("event_id"), starts_at__gt=timezone.now(), cancelled_at=None
    )
    # A fixed lock order prevents a deadlock between two concurrent removals.
    for event in events.order_by("id").select_for_update(no_key=True):
        cancel_active_rsvp(event, membership.id)


def create_weekly_repeats(event: Event, last_day: date) -> list[Event]:
    values = {name: getattr(event, name) for name in REPEATED_FIELDS}
    periods = list_weekly_repeats(event.starts_at, event.ends_at, last_day, event.tenant.zone_info)
    return Event.objects.bulk_create(
        Event(starts_at=starts_at, ends_at=ends_at, **values) for starts_at, ends_at in periods
    )


@transaction.atomic
def create_event(
    event: Event, *, should_notify: bool, repeat_until: date | None = None
) -> list[Event]:
    """Save `event` and its weekly repeats, and return them. A series notifies once."""
    event.save()
    repeats = create_weekly_repeats(event, repeat_until) if repeat_until else []
    if should_notify and is_upcoming_or_running(repeats[-1] if repeats else event):
        notifications.notify_event_published(event, is_weekly=bool(repeats))
    publish_update(TargetType.EVENT, event.id)
    return [event, *repeats]


@transaction.atomic
def update_event(event_id: UUID, changes: Mapping[str, Any]) -> None:
    """Apply `changes`, keyed by field name, to the stored row, so that its counts stay current."""
    event = lock_event(Event.objects.all(), event_id)
    was_upcoming_or_running = is_upcoming_or_running(event)
    previous_time_and_site = (event.starts_at, event.ends_at, event.site_id)
    for field_name, value in changes.items():
        setattr(event, field_name, value)

    if rules.is_rsvp_open(event.starts_at, event.cancelled_at, timezone.now()):
        waitlist.promote_waitlisted_rsvps(event)
    event.save(update_fields=[*changes, *waitlist.COUNT_FIELDS])

    has_moved = (event.starts_at, event.ends_at, event.site_id) != previous_time_and_site
    if has_moved and (was_upcoming_or_running or is_upcoming_or_running(event)):
        notifications.notify_event_moved(event)
    publish_update(TargetType.EVENT, event.id)


@transaction.atomic
def cancel_event(event_id: UUID) -> bool:
    """Return False, and change nothing, when the event is over or already cancelled."""
    event = lock_event(Event.objects.all(), event_id)
    if not is_upcoming_or_running(event):
        return False
    event.cancelled_at = timezone.now()
    event.save(update_fields=["cancelled_at"])
    notifications.notify_event_cancelled(event)
    publish_update(TargetType.EVENT, event.id)
    return True


@transaction.atomic
def delete_event(event_id: UUID) -> None:
    """Cancel first, so that attendees are notified and their phones drop the reminder."""
    if not cancel_event(event_id):
        publish_update(TargetType.EVENT, event_id)
    Event.objects.filter(id=event_id).delete()
