"""Creates items that belong on a member's agenda."""

from datetime import timedelta

from django.utils import timezone

from foyer.bookings.tests.factories import BookingFactory
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.meetings.tests.factories import ActionItemFactory, MeetingFactory, MeetingResponseFactory
from foyer.tasks.tests.factories import TaskFactory


def get_time(**offset):
    return timezone.now() + timedelta(**offset)


def create_event(membership, starts_at, status="going", **values):
    event = EventFactory(starts_at=starts_at, **values)
    position = 1 if status == "waitlisted" else None
    RsvpFactory(event=event, membership=membership, status=status, waitlist_position=position)
    return event


def create_meeting(membership, starts_at, status="confirmed", **values):
    meeting = MeetingFactory(starts_at=starts_at, **values)
    MeetingResponseFactory(meeting=meeting, membership=membership, status=status)
    ActionItemFactory.create_batch(2, meeting=meeting, assignee=membership)
    return meeting


def create_booking(membership, starts_at, **values):
    return BookingFactory(membership=membership, starts_at=starts_at, **values)


def create_task(membership, starts_at, **values):
    return TaskFactory(membership=membership, due_at=starts_at, **values)


SCHEDULED_ITEM_CREATORS = {
    "events": create_event,
    "meetings": create_meeting,
    "bookings": create_booking,
}
ITEM_CREATORS = {**SCHEDULED_ITEM_CREATORS, "tasks": create_task}
