"""A member's events, meetings, bookings and tasks as one list, and what else they owe."""

from datetime import date, datetime, timedelta

from foyer.agenda.entries import (
    build_booking_entry,
    build_task_entry,
    load_event_entries,
    load_meeting_entries,
    sort_entries,
)
from foyer.agenda.responses import AgendaResponse, DueItem
from foyer.bookings.queries import list_upcoming_bookings
from foyer.events.queries import list_events_with_plan
from foyer.forms.queries import load_due_forms
from foyer.knowledge.queries import list_unconfirmed_articles
from foyer.meetings.queries import list_confirmed_meetings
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
        events = list_events_with_plan(membership, now)
        planned_events = [
            event for event in events if event.is_planned and event.starts_at <= until
        ]
        agenda.results += load_event_entries(planned_events, membership, now)
        agenda.waitlisted_event_count = sum(
            1 for event in events if event.is_waitlisted and event.starts_at > now
        )
    if tenant.has_module(Module.MEETINGS):
        meetings = list_confirmed_meetings(membership, now).filter(starts_at__lte=until)
        agenda.results += load_meeting_entries(list(meetings), membership, now)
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
