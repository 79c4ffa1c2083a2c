from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.shortcuts import get_object_or_404
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.events.models import Event, Rsvp, RsvpStatus
from foyer.events.queries import list_visible_events
from foyer.events.rules import get_remaining_capacity, is_rsvp_open
from foyer.notifications.kinds import NotificationKind, TargetType
from foyer.notifications.live import publish_update
from foyer.notifications.services import notify_members
from foyer.tenants.models import Membership


def resolve_rsvp_status(event: Event, current_status: str, requested_status: str) -> str:
    """Return the status that results from the request, given the event's free capacity."""
    if requested_status not in (RsvpStatus.GOING, RsvpStatus.WAITLISTED):
        is_leaving_waitlist = current_status == RsvpStatus.WAITLISTED
        return RsvpStatus.CANCELLED if is_leaving_waitlist else requested_status
    is_full = get_remaining_capacity(event.capacity, event.accepted_count) == 0
    if current_status == RsvpStatus.GOING or not is_full:
        return RsvpStatus.GOING
    if requested_status == RsvpStatus.GOING:
        raise ConflictError("event_full", "This event is full.")
    return RsvpStatus.WAITLISTED


def shift_waitlist_positions(event: Event, after_position: int, offset: int) -> None:
    event.rsvps.filter(waitlist_position__gt=after_position).update(
        waitlist_position=F("waitlist_position") - offset
    )
    event.waitlist_count -= offset


def promote_waitlisted_rsvps(event: Event) -> None:
    """Fill free capacity in waitlist order. The caller holds the event's lock and saves it."""
    remaining_capacity = get_remaining_capacity(event.capacity, event.accepted_count)
    promoted_count = event.waitlist_count
    if remaining_capacity is not None:
        promoted_count = min(promoted_count, remaining_capacity)
    if promoted_count == 0:
        return
    promoted_rsvps = event.rsvps.filter(waitlist_position__lte=promoted_count)
    notify_members(
        promoted_rsvps.values_list("membership_id", flat=True),
        kind=NotificationKind.EVENT_PROMOTED,
        target_id=event.id,
        title=f"You’re in: {event.title}",
        body="A place came free and it’s yours.",
    )
    promoted_rsvps.update(
        status=RsvpStatus.GOING, waitlist_position=None, updated_at=timezone.now()
    )
    event.accepted_count += promoted_count
    shift_waitlist_positions(event, after_position=promoted_count, offset=promoted_count)


def change_rsvp_status(event: Event, rsvp: Rsvp, status: str) -> None:
    """Move `rsvp` to a different `status`. The caller holds the event's lock."""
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
    rsvp.save()

    promote_waitlisted_rsvps(event)
    event.save(update_fields=["accepted_count", "waitlist_count"])
    publish_update(TargetType.EVENT, event.id)


@transaction.atomic
def set_rsvp(membership: Membership, event_id: UUID, status: str) -> None:
    # Lock the event row so concurrent requests cannot exceed capacity.
    events = list_visible_events(membership).select_for_update(no_key=True)
    event = get_object_or_404(events, id=event_id)
    if not is_rsvp_open(event.starts_at, event.cancelled_at, timezone.now()):
        raise ConflictError("rsvp_closed", "Replies to this event have closed.")
    rsvp = event.rsvps.filter(membership=membership).first() or Rsvp(event=event)
    rsvp.membership = membership
    resolved_status = resolve_rsvp_status(event, rsvp.status, status)
    if resolved_status != rsvp.status:
        change_rsvp_status(event, rsvp, resolved_status)


@transaction.atomic
def release_member_rsvps(membership: Membership) -> None:
    """Free the member's places and waitlist positions in events whose RSVP is still open."""
    active_rsvps = Rsvp.objects.filter(
        membership=membership, status__in=(RsvpStatus.GOING, RsvpStatus.WAITLISTED)
    )
    events = Event.objects.filter(
        id__in=active_rsvps.values("event_id"), starts_at__gt=timezone.now(), cancelled_at=None
    )
    for event in events.order_by("id").select_for_update(no_key=True):
        for rsvp in active_rsvps.filter(event=event):
            change_rsvp_status(event, rsvp, RsvpStatus.CANCELLED)
