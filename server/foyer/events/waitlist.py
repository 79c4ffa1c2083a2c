"""Keeps an event's counts and waitlist positions consistent. Callers hold the event's lock."""

from django.db.models import F
from django.utils import timezone

from foyer.events import notifications
from foyer.events.models import Event, Rsvp, RsvpStatus
from foyer.events.rules import get_remaining_capacity

COUNT_FIELDS = ("accepted_count", "waitlist_count")


def shift_waitlist_positions(event: Event, after_position: int, offset: int) -> None:
    event.rsvps.filter(waitlist_position__gt=after_position).update(
        waitlist_position=F("waitlist_position") - offset
    )
    event.waitlist_count -= offset


def save_rsvp_status(event: Event, rsvp: Rsvp, status: str) -> None:
    """Save `rsvp` with a different `status`. The caller saves the event's COUNT_FIELDS."""
    if rsvp.status == RsvpStatus.GOING:
        event.accepted_count -= 1
    elif rsvp.waitlist_position is not None:
        shift_waitlist_positions(event, after_position=rsvp.waitlist_position, offset=1)

    rsvp.status = status
    rsvp.waitlist_position = None
    if status == RsvpStatus.GOING:
        event.accepted_count += 1
    elif status == RsvpStatus.WAITLISTED:
        event.waitlist_count += 1
        rsvp.waitlist_position = event.waitlist_count
    else:
        rsvp.reminder_offset_min = None
    rsvp.save()


def cancel_ineligible_waitlisted_rsvps(event: Event) -> None:
    """A member who has left the audience cannot see the event, so must not be given a place."""
    ineligible_rsvps = event.rsvps.filter(waitlist_position__isnull=False).exclude(
        membership__in=event.list_audience_memberships()
    )
    # Last position first, so that a shift leaves the other loaded positions valid.
    for rsvp in ineligible_rsvps.order_by("-waitlist_position"):
        save_rsvp_status(event, rsvp, RsvpStatus.CANCELLED)


def promote_waitlisted_rsvps(event: Event) -> None:
    """Fill free capacity in waitlist order. The caller saves the event's COUNT_FIELDS."""
    remaining_capacity = get_remaining_capacity(event.capacity, event.accepted_count)
    if remaining_capacity == 0 or event.waitlist_count == 0:
        return
    cancel_ineligible_waitlisted_rsvps(event)
    last_position = event.waitlist_count if remaining_capacity is None else remaining_capacity
    promoted_rsvps = event.rsvps.filter(waitlist_position__lte=last_position)
    notifications.notify_event_promoted(
        event, list(promoted_rsvps.values_list("membership_id", flat=True))
    )
    promoted_count = promoted_rsvps.update(
        status=RsvpStatus.GOING, waitlist_position=None, updated_at=timezone.now()
    )
    event.accepted_count += promoted_count
    shift_waitlist_positions(event, after_position=promoted_count, offset=promoted_count)


def change_rsvp_status(event: Event, rsvp: Rsvp, status: str) -> None:
    """Move `rsvp` to a different `status`, and give any freed place to the waitlist."""
    save_rsvp_status(event, rsvp, status)
    promote_waitlisted_rsvps(event)
    event.save(update_fields=COUNT_FIELDS)
