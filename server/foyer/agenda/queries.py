"""A member's events, meetings, bookings and tasks as one list, and what else they owe."""

from datetime import date, datetime, timedelta

from django.db.models import Q

from foyer.agenda.entries import (
    build_booking_entry,
    build_event_entry,
    build_meeting_entry,
    build_task_entry,
    sort_entries,
)
from foyer.agenda.responses import AgendaResponse, DueItem, EventEntry, MeetingEntry
from foyer.bookings.queries import list_upcoming_bookings
from foyer.events.models import RsvpStatus
from foyer.events.queries import build_planned_filter, build_status_filter, list_current_events
from foyer.events.response_builders import load_event_details
from foyer.events.rows import EventRow
from foyer.forms.queries import load_due_forms
from foyer.knowledge.queries import list_unconfirmed_articles
from foyer.meetings.models import MeetingResponseStatus
from foyer.meetings.queries import list_confirmed_meetings, select_detail_fields
from foyer.meetings.responses import load_meeting_details
from foyer.tasks.queries import list_current_tasks
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.responses import FamilyMemberResponse

AGENDA_HORIZON = timedelta(days=60)


def list_form_items(membership: Membership) -> list[DueItem]:
    items = []
    for form, pending_members in load_due_forms(membership).items():
        named_members = pending_members if membership.dependants else []
        family = [FamilyMemberResponse(member.id, member.name) for member in named_members]
        items.append(DueItem("form", form.id, form.title, form.due_on, family))
    return items


def list_due_items(membership: Membership) -> list[DueItem]:
    """Order by due day, with undated items last."""
    items = []
    if membership.tenant.has_module(Module.FORMS):
        items += list_form_items(membership)
    if membership.tenant.has_module(Module.KNOWLEDGE):
        articles = list_unconfirmed_articles(membership).values_list("id", "title", "due_on")
        items += [DueItem("article", *values) for values in articles]
    return sorted(items, key=lambda item: (item.due_on or date.max, item.title))


def load_event_entries(
    membership: Membership, now: datetime, until: datetime
) -> tuple[list[EventEntry], int]:
    """Return the planned events that start by `until`, and the number of waitlisted ones."""
    events = list_current_events(membership, now).annotate(
        is_planned=build_planned_filter(membership.family),
        is_waitlisted=build_status_filter(membership.family, RsvpStatus.WAITLISTED),
    )
    rows = events.filter(Q(is_planned=True) | Q(is_waitlisted=True)).values_list(
        "is_planned", "is_waitlisted", *EventRow._fields
    )
    planned_events = []
    waitlisted_count = 0
    for is_planned, is_waitlisted, *values in rows:
        event = EventRow(*values)
        if is_planned and event.starts_at <= until:
            planned_events.append(event)
        if is_waitlisted and event.starts_at > now:
            waitlisted_count += 1
    planned_events.sort(key=lambda event: (event.starts_at, event.id))
    details = load_event_details(planned_events, membership, now)
    return list(map(build_event_entry, details)), waitlisted_count


def load_meeting_entries(
    membership: Membership, now: datetime, until: datetime
) -> list[MeetingEntry]:
    meetings = select_detail_fields(
        list_confirmed_meetings(membership, now).filter(cancelled_at=None, starts_at__lte=until)
    )
    status_by_id = {meeting.id: MeetingResponseStatus.CONFIRMED for meeting in meetings}
    details = load_meeting_details(meetings, status_by_id, membership, now)
    return list(map(build_meeting_entry, details))


def get_agenda(membership: Membership, now: datetime) -> AgendaResponse:
    tenant = membership.tenant
    until = now + AGENDA_HORIZON
    agenda = AgendaResponse(
        next=None,
        results=[],
        distant_tasks=[],
        due_items=list_due_items(membership),
        waitlisted_event_count=0,
    )
    if tenant.has_module(Module.EVENTS):
        entries, agenda.waitlisted_event_count = load_event_entries(membership, now, until)
        agenda.results += entries
    if tenant.has_module(Module.MEETINGS):
        agenda.results += load_meeting_entries(membership, now, until)
    if tenant.has_module(Module.BOOKINGS):
        bookings = list_upcoming_bookings(membership, now).filter(starts_at__lte=until)
        agenda.results += [build_booking_entry(booking, now) for booking in bookings]
    if tenant.has_module(Module.TASKS):
        for task in list_current_tasks(membership, now):
            if task.due_at is None or task.due_at <= until:
                agenda.results.append(build_task_entry(task))
            else:
                agenda.distant_tasks.append(build_task_entry(task))
    agenda.results = sort_entries(agenda.results)
    return agenda
