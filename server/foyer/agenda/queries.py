"""The active member's merged list. Each enabled module costs one query."""

from collections.abc import Callable, Sequence
from datetime import datetime, timedelta

from foyer.agenda import sources
from foyer.agenda.responses import (
    AgendaEntry,
    AgendaResponse,
    BookingEntry,
    EventEntry,
    MeetingEntry,
    TaskEntry,
)
from foyer.bookings.responses import build_booking_response
from foyer.events.models import RsvpStatus
from foyer.events.responses import build_event_response
from foyer.meetings.responses import build_meeting_details
from foyer.meetings.rules import get_effective_end
from foyer.tasks.queries import list_task_rows
from foyer.tasks.responses import TaskResponse
from foyer.tenants.models import Tenant
from foyer.tenants.modules import Module

AGENDA_HORIZON = timedelta(days=60)


def load_event_entries(now: datetime) -> tuple[list[EventEntry], int]:
    """Return the events that the member is going to, and the number of waitlisted ones."""
    entries = []
    waitlisted_count = 0
    for row in sources.list_joined_event_rows():
        if row["own_rsvp__status"] == RsvpStatus.GOING:
            event = build_event_response(row, now)
            entries.append(EventEntry(event.id, event.title, event.starts_at, event.ends_at, event))
        else:
            waitlisted_count += 1
    return entries, waitlisted_count


def list_meeting_entries(now: datetime) -> list[MeetingEntry]:
    rows = sources.list_confirmed_meeting_rows()
    return [
        MeetingEntry(
            meeting.id,
            meeting.title,
            meeting.starts_at,
            get_effective_end(meeting.starts_at, meeting.ends_at),
            meeting,
        )
        for meeting in build_meeting_details(rows, now)
    ]


def list_booking_entries(now: datetime) -> list[BookingEntry]:
    rows = sources.list_upcoming_booking_rows()
    bookings = [build_booking_response(row, now) for row in rows]
    return [
        BookingEntry(booking.id, booking.resource_name, booking.starts_at, booking.ends_at, booking)
        for booking in bookings
    ]


def list_task_entries(now: datetime) -> list[TaskEntry]:
    tasks = [TaskResponse(**row) for row in list_task_rows()]
    return [TaskEntry(task.id, task.title, task.due_at, None, task) for task in tasks]


ENTRY_SOURCES: dict[Module, Callable[[datetime], Sequence[AgendaEntry]]] = {
    Module.MEETINGS: list_meeting_entries,
    Module.BOOKINGS: list_booking_entries,
    Module.TASKS: list_task_entries,
}


def get_agenda(tenant: Tenant, now: datetime) -> AgendaResponse:
    """Merge the enabled modules by start, with undated tasks last."""
    entries: list[AgendaEntry] = []
    waitlisted_event_count = 0
    if tenant.has_module(Module.EVENTS):
        event_entries, waitlisted_event_count = load_event_entries(now)
        entries += event_entries
    for module, list_entries in ENTRY_SOURCES.items():
        if tenant.has_module(module):
            entries += list_entries(now)
    entries.sort(key=lambda entry: (entry.starts_at is None, entry.starts_at or now))

    agenda = AgendaResponse(
        next=None, results=[], distant_tasks=[], waitlisted_event_count=waitlisted_event_count
    )
    horizon = now + AGENDA_HORIZON
    for entry in entries:
        if entry.starts_at is None or entry.starts_at <= horizon:
            agenda.results.append(entry)
        elif isinstance(entry, TaskEntry):
            agenda.distant_tasks.append(entry)
    return agenda
