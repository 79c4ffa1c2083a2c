"""Replies, which `actor` gives for `membership`."""

from collections.abc import Collection
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from foyer.core.validators import validate_text
from foyer.core.writes import attribute_errors_to, lock_row
from foyer.events import announcements, rules, waitlist
from foyer.events.models import ACTIVE_RSVP_STATUSES, NOTE_MAX_LENGTH, Event, Rsvp, RsvpStatus
from foyer.events.queries import list_invited_events, list_open_series_events
from foyer.events.services.locks import lock_events, lock_member, lock_open_event, require_open_rsvp
from foyer.reminders.services import store_offset
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType


class RsvpDetails(TypedDict, total=False):
    """An omitted value stays as it is."""

    reminder_offset_min: int | None
    note: str


def load_rsvp(event: Event, membership: Membership) -> Rsvp:
    """Return the member's RSVP, or a new one with no status.

    Call after the lock: a join in the locking query would see the RSVP from before the wait.
    """
    try:
        rsvp = Rsvp.objects.get(event_id=event.id, membership_id=membership.id)
    except Rsvp.DoesNotExist:
        rsvp = Rsvp()
    rsvp.event, rsvp.membership = event, membership
    return rsvp


def apply_details(actor: Membership, rsvp: Rsvp, details: RsvpDetails) -> None:
    """The reminder is the actor's own. The caller saves `rsvp`."""
    if "reminder_offset_min" in details:
        store_offset(actor, TargetType.EVENT, rsvp.event_id, details["reminder_offset_min"])
    if "note" in details:
        with attribute_errors_to("note"):
            validate_text(details["note"], NOTE_MAX_LENGTH)
        rsvp.note = details["note"]


def write_rsvp(
    actor: Membership, membership: Membership, event: Event, status: str, details: RsvpDetails
) -> None:
    rsvp = load_rsvp(event, membership)
    is_full = rules.is_event_full(event)
    status = rules.resolve_rsvp_status(rsvp.status, status, is_full)
    apply_details(actor, rsvp, details)
    if status != rsvp.status:
        waitlist.change_rsvp_status(event, rsvp, status)
    elif details:
        waitlist.save_rsvp_details(event, rsvp)


@transaction.atomic
def set_rsvp(
    actor: Membership,
    membership: Membership,
    event_id: UUID,
    status: str,
    **details: Unpack[RsvpDetails],
) -> None:
    write_rsvp(actor, membership, lock_open_event(actor, membership, event_id), status, details)


@transaction.atomic
def set_rsvp_as_organiser(membership: Membership, event_id: UUID, status: str) -> None:
    """Reply under the rules of the member's own reply, and tell them if that changes it."""
    event = lock_open_event(membership, membership, event_id)
    previous_status = load_rsvp(event, membership).status
    write_rsvp(membership, membership, event, status, details={})
    rsvp = load_rsvp(event, membership)
    if rsvp.status != previous_status:
        announcements.notify_reply_recorded(rsvp)


@transaction.atomic
def set_series_rsvps(
    actor: Membership,
    membership: Membership,
    event_id: UUID,
    event_ids: Collection[UUID],
    status: str,
) -> None:
    """Reply to those of `event_ids` that are still open dates of the series of `event_id`.

    A member who asks to go joins the waitlist of each date that is full.
    """
    lock_member(actor, membership)
    events = list_open_series_events(list_invited_events(membership), event_id, timezone.now())
    requested_status = RsvpStatus.WAITLISTED if status == RsvpStatus.GOING else status
    for event in lock_events(events.filter(id__in=event_ids)):
        write_rsvp(actor, membership, event, requested_status, details={})


@transaction.atomic
def update_rsvp(
    actor: Membership, membership: Membership, event_id: UUID, **details: Unpack[RsvpDetails]
) -> None:
    """Change the details of the member's RSVP, if there is one, and never its status."""
    event = lock_open_event(actor, membership, event_id)
    rsvp = load_rsvp(event, membership)
    if rsvp.status:
        apply_details(actor, rsvp, details)
        waitlist.save_rsvp_details(event, rsvp)


@transaction.atomic
def delete_rsvp(actor: Membership, membership: Membership, event_id: UUID) -> None:
    """Make the event unanswered again, and give any freed capacity to the waitlist."""
    event = lock_open_event(actor, membership, event_id)
    rsvp = load_rsvp(event, membership)
    if rsvp.status:
        waitlist.change_rsvp_status(event, rsvp, RsvpStatus.CANCELLED)
        rsvp.delete()


@transaction.atomic
def remove_attendee(event_id: UUID, membership_id: UUID) -> bool:
    """Cancel a member's RSVP for an administrator. Return whether it was going or waitlisted."""
    event = lock_row(Event.objects.all(), event_id)
    require_open_rsvp(event)
    rsvp = event.rsvps.filter(membership_id=membership_id, status__in=ACTIVE_RSVP_STATUSES).first()
    if rsvp is None:
        return False
    waitlist.change_rsvp_status(event, rsvp, RsvpStatus.CANCELLED)
    announcements.notify_attendees_removed({event: [membership_id]})
    return True
