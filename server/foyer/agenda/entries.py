"""Turns each module's rows into agenda entries."""

from collections.abc import Iterable
from datetime import datetime
from typing import TypeVar

from foyer.agenda.responses import BaseEntry, BookingEntry, EventEntry, MeetingEntry, TaskEntry
from foyer.bookings.models import Booking
from foyer.bookings.responses import build_booking_response
from foyer.events.responses import EventDetailResponse
from foyer.meetings.responses import MeetingDetailResponse
from foyer.meetings.rules import get_effective_end
from foyer.tasks.models import Task
from foyer.tasks.responses import build_task_response

EntryT = TypeVar("EntryT", bound=BaseEntry)


def build_event_entry(event: EventDetailResponse) -> EventEntry:
    return EventEntry(event.id, event.title, event.starts_at, event.ends_at, event)


def build_meeting_entry(meeting: MeetingDetailResponse) -> MeetingEntry:
    ends_at = get_effective_end(meeting.starts_at, meeting.ends_at)
    return MeetingEntry(meeting.id, meeting.title, meeting.starts_at, ends_at, meeting)


def build_booking_entry(booking: Booking, now: datetime) -> BookingEntry:
    detail = build_booking_response(booking, now)
    return BookingEntry(detail.id, detail.resource_name, detail.starts_at, detail.ends_at, detail)


def build_task_entry(task: Task) -> TaskEntry:
    return TaskEntry(task.id, task.title, task.due_at, None, build_task_response(task))


def sort_entries(entries: Iterable[EntryT]) -> list[EntryT]:
    """Order by start, with undated tasks last. Ties keep their order."""
    return sorted(entries, key=lambda entry: (entry.starts_at is None, entry.starts_at))
