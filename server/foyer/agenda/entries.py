"""Each module's agenda entries. `until` is the latest start that a list includes."""

from collections.abc import Iterable
from datetime import datetime

from foyer.agenda.responses import AgendaEntry, BookingEntry, EventEntry, MeetingEntry, TaskEntry
from foyer.bookings.queries import list_upcoming_bookings
from foyer.bookings.responses import build_booking_response
from foyer.events.responses import EventDetailResponse
from foyer.meetings.queries import list_confirmed_meetings, load_action_items
from foyer.meetings.responses import build_meeting_detail
from foyer.meetings.rules import get_effective_end
from foyer.tasks.models import Task
from foyer.tasks.responses import build_task_response
from foyer.tenants.models import Membership


def build_event_entry(event: EventDetailResponse) -> EventEntry:
    return EventEntry(event.id, event.title, event.starts_at, event.ends_at, event)


def build_task_entry(task: Task) -> TaskEntry:
    return TaskEntry(task.id, task.title, task.due_at, None, build_task_response(task))


def list_meeting_entries(
    membership: Membership, now: datetime, until: datetime
) -> list[MeetingEntry]:
    meetings = list_confirmed_meetings(membership, now).filter(starts_at__lte=until)
    action_items = load_action_items(membership, [meeting.id for meeting in meetings])
    return [
        MeetingEntry(
            meeting.id,
            meeting.title,
            meeting.starts_at,
            get_effective_end(meeting.starts_at, meeting.ends_at),
            build_meeting_detail(meeting, action_items[meeting.id], now),
        )
        for meeting in meetings
    ]


def list_booking_entries(
    membership: Membership, now: datetime, until: datetime
) -> list[BookingEntry]:
    return [
        BookingEntry(
            booking.id,
            booking.resource.name,
            booking.starts_at,
            booking.ends_at,
            build_booking_response(booking, now),
        )
        for booking in list_upcoming_bookings(membership, now).filter(starts_at__lte=until)
    ]


def sort_entries(entries: Iterable[AgendaEntry]) -> list[AgendaEntry]:
    """Order by start, with undated tasks last. Ties keep their order."""
    return sorted(entries, key=lambda entry: (entry.starts_at is None, entry.starts_at))
