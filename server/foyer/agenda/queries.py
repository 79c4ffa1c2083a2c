"""A member's events, meetings, bookings and tasks as one list."""

from datetime import datetime, timedelta

from foyer.agenda.entries import (
    build_event_entry,
    build_task_entry,
    list_booking_entries,
    list_meeting_entries,
    sort_entries,
)
from foyer.agenda.responses import AgendaResponse
from foyer.events.models import RsvpStatus
from foyer.events.queries import list_joined_events
from foyer.events.responses import load_event_details
from foyer.tasks.queries import list_current_tasks
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

AGENDA_HORIZON = timedelta(days=60)


def get_agenda(membership: Membership, now: datetime) -> AgendaResponse:
    tenant = membership.tenant
    until = now + AGENDA_HORIZON
    agenda = AgendaResponse(next=None, results=[], distant_tasks=[], waitlisted_event_count=0)
    if tenant.has_module(Module.EVENTS):
        for event in load_event_details(list_joined_events(membership, now), membership, now):
            if event.rsvp and event.rsvp.status == RsvpStatus.WAITLISTED:
                agenda.waitlisted_event_count += 1
            elif event.starts_at <= until:
                agenda.results.append(build_event_entry(event))
    if tenant.has_module(Module.MEETINGS):
        agenda.results += list_meeting_entries(membership, now, until)
    if tenant.has_module(Module.BOOKINGS):
        agenda.results += list_booking_entries(membership, now, until)
    if tenant.has_module(Module.TASKS):
        for task in list_current_tasks(membership, now):
            if task.due_at is None or task.due_at <= until:
                agenda.results.append(build_task_entry(task))
            else:
                agenda.distant_tasks.append(build_task_entry(task))
    agenda.results = sort_entries(agenda.results)
    return agenda
