"""Keeps an event's counts and positions consistent and published. Callers hold its lock."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from foyer.events import announcements, live
from foyer.events.attendees import fill_faces
from foyer.events.models import ACTIVE_RSVP_STATUSES, Event, Rsvp, RsvpStatus
from foyer.events.rules import get_remaining_capacity, is_event_full
from foyer.tenants.models import Membership
from foyer.tenants.participation import build_access_filter, include_guardians

COUNT_FIELDS = ("accepted_count", "waitlist_count", "rsvp_version")
UPDATE_BATCH_SIZE = 1000


def record_rsvp_change(event: Event, recipient_ids: Iterable[UUID]) -> None:
    """Raise the version and tell `recipient_ids`. The caller saves the event's COUNT_FIELDS."""
    event.rsvp_version += 1
    live.publish_own_rsvp_change(event, recipient_ids)


def save_member_change(event: Event, membership: Membership) -> None:
    """Save the event's COUNT_FIELDS with a new version, and tell the member and their guardians."""
    record_rsvp_change(event, [membership.id, *membership.guardian_ids])
    event.save(update_fields=COUNT_FIELDS)


def shift_waitlist_positions(event: Event, after_position: int, offset: int) -> None:
    shifted_rsvps = event.rsvps.filter(waitlist_position__gt=after_position)
    live.publish_position_change(event, shifted_rsvps.values_list("membership_id", flat=True))
    shifted_rsvps.update(waitlist_position=F("waitlist_position") - offset)
    event.waitlist_count -= offset


def save_rsvp_status(event: Event, rsvp: Rsvp, status: str) -> None:
    """Save `rsvp` with a different `status`, and the event's COUNT_FIELDS."""
    if rsvp.status == RsvpStatus.GOING:
        event.accepted_count -= 1
    elif rsvp.waitlist_position is not None:
        shift_waitlist_positions(event, after_position=rsvp.waitlist_position, offset=1)

    rsvp.status = status
    rsvp.waitlist_position = None
    rsvp.is_face = False
    if status == RsvpStatus.GOING:
        event.accepted_count += 1
    elif status == RsvpStatus.WAITLISTED:
        event.waitlist_count += 1
        rsvp.waitlist_position = event.waitlist_count
    rsvp.save()
    save_member_change(event, rsvp.membership)


def save_rsvp_details(event: Event, rsvp: Rsvp) -> None:
    """Save a change to `rsvp` that leaves its status as it is."""
    rsvp.save()
    save_member_change(event, rsvp.membership)


def list_inaccessible_rsvps() -> QuerySet[Rsvp]:
    """Return the going and waitlisted RSVPs whose member can no longer attend their event."""
    active_rsvps = Rsvp.objects.filter(status__in=ACTIVE_RSVP_STATUSES)
    return active_rsvps.exclude(build_access_filter("event"))


def renumber_waitlist(event: Event) -> None:
    waitlisted_rsvps = event.rsvps.filter(status=RsvpStatus.WAITLISTED)
    rsvps = list(waitlisted_rsvps.order_by("waitlist_position"))
    for position, rsvp in enumerate(rsvps, start=1):
        rsvp.waitlist_position = position
    Rsvp.objects.bulk_update(rsvps, ["waitlist_position"], batch_size=UPDATE_BATCH_SIZE)
    event.waitlist_count = len(rsvps)
    live.publish_position_change(event, [rsvp.membership_id for rsvp in rsvps])


def cancel_inaccessible_rsvps(event: Event) -> list[UUID]:
    """Apply the stored audience, and return who is removed. The caller saves COUNT_FIELDS."""
    rsvps = list_inaccessible_rsvps().filter(event=event)
    membership_ids = list(rsvps.values_list("membership_id", flat=True))
    if not membership_ids:
        return []
    event.rsvps.filter(membership_id__in=membership_ids).update(
        status=RsvpStatus.CANCELLED,
        waitlist_position=None,
        is_face=False,
        updated_at=timezone.now(),
    )
    event.accepted_count = event.rsvps.filter(status=RsvpStatus.GOING).count()
    renumber_waitlist(event)
    record_rsvp_change(event, include_guardians(membership_ids))
    return membership_ids


def can_promote(event: Event) -> bool:
    return event.waitlist_count > 0 and not is_event_full(event)


def promote_waitlisted_rsvps(event: Event) -> list[UUID]:
    """Fill free capacity in order, and return who is promoted. The caller saves COUNT_FIELDS."""
    if not can_promote(event):
        return []
    remaining_capacity = get_remaining_capacity(event.capacity, event.accepted_count)
    last_position = event.waitlist_count if remaining_capacity is None else remaining_capacity
    promoted_rsvps = event.rsvps.filter(waitlist_position__lte=last_position)
    membership_ids = list(promoted_rsvps.values_list("membership_id", flat=True))
    record_rsvp_change(event, include_guardians(membership_ids))
    promoted_count = promoted_rsvps.update(
        status=RsvpStatus.GOING, waitlist_position=None, updated_at=timezone.now()
    )
    event.accepted_count += promoted_count
    shift_waitlist_positions(event, after_position=promoted_count, offset=promoted_count)
    return membership_ids


def reconcile_rsvps(dates: Sequence[Event]) -> None:
    """Cancel the RSVPs of members without access, then give free capacity to the waitlist.

    `dates` are one event or belong to one series, so a member is notified once for all of them.
    """
    removed_ids, promoted_ids = {}, {}
    for event in dates:
        removed_ids[event] = cancel_inaccessible_rsvps(event)
        promoted_ids[event] = promote_waitlisted_rsvps(event)
        if removed_ids[event] or promoted_ids[event]:
            fill_faces(event)
            event.save(update_fields=COUNT_FIELDS)
    announcements.notify_attendees_removed(removed_ids)
    announcements.notify_attendees_promoted(promoted_ids)


def change_rsvp_status(event: Event, rsvp: Rsvp, status: str) -> None:
    """Move `rsvp` to a different `status`, and give any freed capacity to the waitlist."""
    should_fill_faces = rsvp.is_face or status == RsvpStatus.GOING
    save_rsvp_status(event, rsvp, status)
    if can_promote(event):
        reconcile_rsvps([event])
    live.publish_rsvp_summary(event, fill_faces(event) if should_fill_faces else None)
