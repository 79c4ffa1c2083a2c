"""Every change to an event or its RSVPs locks the event's row, so capacity cannot be exceeded."""

from collections.abc import Collection
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.core.writes import Values, attribute_errors_to, lock_row, save_values
from foyer.events import notifications, rules, waitlist
from foyer.events.models import ACTIVE_RSVP_STATUSES, Event, Rsvp, RsvpStatus
from foyer.events.queries import list_visible_events
from foyer.events.recurrence import list_weekly_repeats
from foyer.locations.models import Site
from foyer.notifications.live import publish_update
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.participation import lock_participant, require_acting_for

REPEATED_FIELDS = ("title", "description", "site", "capacity", "audience_group_ids")


def require_open_rsvp(event: Event) -> None:
    if not rules.is_rsvp_open(event.starts_at, event.cancelled_at, timezone.now()):
        raise ConflictError("rsvp_closed", "Replies to this event have closed.")


def is_upcoming_or_running(event: Event) -> bool:
    return event.cancelled_at is None and timezone.now() < event.ends_at


@transaction.atomic
def set_rsvp(
    actor: Membership,
    membership: Membership,
    event_id: UUID,
    status: str,
    reminder_offset_min: int | Literal["unset"] | None = "unset",
) -> None:
    """Reply for `membership`, which is `actor` or a dependant of `actor`.

    An unset `reminder_offset_min` keeps an active RSVP's offset, or applies the actor's default.
    """
    lock_participant(membership)
    require_acting_for(actor, membership)
    event = lock_row(list_visible_events(membership), event_id)
    require_open_rsvp(event)
    # Read after the lock: a join in the locking query would see the RSVP from before the wait.
    rsvp = event.rsvps.filter(membership=membership).first() or Rsvp()
    rsvp.event, rsvp.membership = event, membership
    is_full = rules.get_remaining_capacity(event.capacity, event.accepted_count) == 0
    status = rules.resolve_rsvp_status(rsvp.status, status, is_full)

    previous_offset_min = rsvp.reminder_offset_min
    if reminder_offset_min != "unset":
        rsvp.reminder_offset_min, rsvp.missed_reminder_offset_min = reminder_offset_min, None
    elif rsvp.status not in ACTIVE_RSVP_STATUSES:
        default_offset_min = actor.get_user().default_reminder_offset_min
        rules.apply_default_offset(rsvp, default_offset_min, event.starts_at - timezone.now())

    if status != rsvp.status:
        waitlist.change_rsvp_status(event, rsvp, status)
    elif status in ACTIVE_RSVP_STATUSES and rsvp.reminder_offset_min != previous_offset_min:
        waitlist.save_rsvp_details(event, rsvp)


@transaction.atomic
def update_rsvp(
    actor: Membership,
    membership: Membership,
    event_id: UUID,
    reminder_offset_min: int | Literal["unset"] | None = "unset",
) -> None:
    """Change the reminder of a going or waitlisted RSVP, and never its status."""
    require_acting_for(actor, membership)
    event = lock_row(list_visible_events(membership), event_id)
    require_open_rsvp(event)
    rsvp = event.rsvps.filter(membership=membership, status__in=ACTIVE_RSVP_STATUSES).first()
    if rsvp and reminder_offset_min != "unset":
        rsvp.reminder_offset_min, rsvp.missed_reminder_offset_min = reminder_offset_min, None
        waitlist.save_rsvp_details(event, rsvp)


@transaction.atomic
def remove_attendee(event_id: UUID, membership_id: UUID) -> bool:
    """Cancel a member's RSVP for an administrator. Return whether it was going or waitlisted."""
    event = lock_row(Event.objects.all(), event_id)
    require_open_rsvp(event)
    rsvp = event.rsvps.filter(membership_id=membership_id, status__in=ACTIVE_RSVP_STATUSES).first()
    if rsvp is None:
        return False
    waitlist.change_rsvp_status(event, rsvp, RsvpStatus.CANCELLED)
    notifications.notify_attendees_removed(event, [membership_id])
    return True


@transaction.atomic
def release_inaccessible_rsvps(membership_ids: Collection[UUID]) -> None:
    """Cancel the members' RSVPs to the open events that they can no longer attend."""
    rsvps = waitlist.list_inaccessible_rsvps().filter(membership_id__in=membership_ids)
    events = Event.objects.filter(
        id__in=rsvps.values("event_id"), starts_at__gt=timezone.now(), cancelled_at=None
    )
    # A fixed lock order prevents a deadlock between two concurrent releases.
    for event in events.order_by("id").select_for_update(no_key=True):
        waitlist.reconcile_rsvps(event)
        publish_update(TargetType.EVENT, event.id)


def list_repeat_periods(event: Event, last_day: date) -> list[tuple[datetime, datetime]]:
    return list_weekly_repeats(event.starts_at, event.ends_at, last_day, event.tenant.zone_info)


def create_weekly_repeats(event: Event, last_day: date) -> list[Event]:
    with attribute_errors_to("repeat_until"):
        periods = list_repeat_periods(event, last_day)
    values = {name: getattr(event, name) for name in REPEATED_FIELDS}
    return Event.objects.bulk_create(
        Event(starts_at=starts_at, ends_at=ends_at, **values) for starts_at, ends_at in periods
    )


@transaction.atomic
def create_event(
    values: Values, *, should_notify: bool = False, repeat_until: date | None = None
) -> Event:
    """Create an event and its weekly repeats, and return the first. A series notifies once."""
    event = save_values(Event(), values)
    repeats = create_weekly_repeats(event, repeat_until) if repeat_until else []
    if should_notify and is_upcoming_or_running(repeats[-1] if repeats else event):
        notifications.notify_event_published(event, is_weekly=bool(repeats))
    publish_update(TargetType.EVENT, event.id)
    return event


@transaction.atomic
def update_event(event_id: UUID, changes: Values) -> None:
    event = lock_row(Event.objects.all(), event_id)
    was_upcoming_or_running = is_upcoming_or_running(event)
    previous_time_and_site = (event.starts_at, event.ends_at, event.site_id)
    previous_start = event.starts_at
    save_values(event, changes)
    if rules.is_rsvp_open(event.starts_at, event.cancelled_at, timezone.now()):
        waitlist.reconcile_rsvps(event)
        if event.starts_at > previous_start:
            waitlist.restore_missed_reminders(event)

    has_moved = (event.starts_at, event.ends_at, event.site_id) != previous_time_and_site
    if has_moved and (was_upcoming_or_running or is_upcoming_or_running(event)):
        notifications.notify_event_moved(event, previous_start)
    publish_update(TargetType.EVENT, event.id)


@transaction.atomic
def cancel_event(event_id: UUID) -> bool:
    """Return False, and change nothing, when the event is over or already cancelled."""
    event = lock_row(Event.objects.all(), event_id)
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


def announce_site_move(site: Site) -> None:
    """Tell each attendee of the site's events that are not over, once."""
    events = site.events.filter(ends_at__gt=timezone.now(), cancelled_at=None)
    notifications.notify_site_moved(list(events.order_by("starts_at")))
