"""Pure RSVP rules, shared by the write path and the permitted actions in responses."""

from datetime import datetime
from typing import Literal

from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.events.models import Event, RsvpStatus

EventAction = Literal["attend", "decline", "join_waitlist", "leave_waitlist"]
DutyAction = Literal["claim", "release"]


def get_remaining_capacity(capacity: int | None, accepted_count: int) -> int | None:
    """Return None for unlimited capacity. A lowered capacity gives 0, never a negative."""
    return None if capacity is None else max(capacity - accepted_count, 0)


def is_event_full(event: Event) -> bool:
    return get_remaining_capacity(event.capacity, event.accepted_count) == 0


def is_rsvp_open(starts_at: datetime, cancelled_at: datetime | None, now: datetime) -> bool:
    return cancelled_at is None and now < starts_at


def list_permitted_actions(rsvp_status: str | None, is_full: bool) -> list[EventAction]:
    """Return the actions on an event whose RSVP is open."""
    if rsvp_status == RsvpStatus.GOING:
        return ["decline"]
    if rsvp_status == RsvpStatus.WAITLISTED:
        return ["leave_waitlist"]
    if is_full:
        return ["join_waitlist"]
    if rsvp_status == RsvpStatus.NOT_GOING:
        return ["attend"]
    return ["attend", "decline"]


def list_duty_actions(is_claimed: bool, is_full: bool) -> list[DutyAction]:
    """Return the actions on a duty of an event whose RSVP is open."""
    if is_claimed:
        return ["release"]
    return [] if is_full else ["claim"]


def resolve_rsvp_status(current_status: str, requested_status: str, is_full: bool) -> str:
    """Return the status that results from the request, or raise `event_full`."""
    if requested_status in (RsvpStatus.NOT_GOING, RsvpStatus.CANCELLED):
        is_leaving_waitlist = current_status == RsvpStatus.WAITLISTED
        return RsvpStatus.CANCELLED if is_leaving_waitlist else requested_status
    if current_status == RsvpStatus.GOING or not is_full:
        return RsvpStatus.GOING
    if requested_status == RsvpStatus.GOING:
        raise ConflictError("event_full", _("This event is full."))
    return RsvpStatus.WAITLISTED
