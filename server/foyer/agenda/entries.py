"""Turns each module's rows into agenda entries."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import TypeVar

from foyer.agenda.responses import BaseEntry, BookingEntry, EventEntry, MeetingEntry, TaskEntry
from foyer.bookings.models import Booking
from foyer.bookings.responses import build_booking_response
from foyer.events.models import Event
from foyer.events.responses import load_event_details
from foyer.meetings.queries import MeetingWithResponse, load_action_items
from foyer.meetings.responses import build_meeting_detail
from foyer.meetings.rules import get_effective_end
from foyer.tasks.models import Task
from foyer.tasks.responses import build_task_response
from foyer.tenants.models import Membership

EntryT = TypeVar("EntryT", bound=BaseEntry)


def load_event_entries(
    events: Iterable[Event], membership: Membership, now: datetime
) -> list[EventEntry]:
    return [
        EventEntry(event.id, event.title, event.starts_at, event.ends_at, event)
        for event in load_event_details(events, membership, now)
    ]


def load_meeting_entries(
    meetings: Sequence[MeetingWithResponse], membership: Membership, now: datetime
) -> list[MeetingEntry]:
    action_items = load_action_items(membership, [meeting.id for meeting in meetings])
    return [
        MeetingEntry(
            meeting.id,
            meeting.title,
            meeting.starts_at,
            get_effective_end(meeting.starts_at, meeting.ends_at),
            build_meeting_detail(meeting, action_items[meeting.id], membership, now),
        )
        for meeting in meetings
    ]


def build_booking_entry(booking: Booking, now: datetime) -> BookingEntry:
    detail = build_booking_response(booking, now)
    return BookingEntry(detail.id, detail.resource_name, detail.starts_at, detail.ends_at, detail)


def build_task_entry(task: Task) -> TaskEntry:
    return TaskEntry(task.id, task.title, task.due_at, None, build_task_response(task))


def sort_entries(entries: Iterable[EntryT]) -> list[EntryT]:
    """Order by start, with undated tasks last. Ties keep their order."""
    return sorted(entries, key=lambda entry: (entry.starts_at is None, entry.starts_at))
