"""Recording who came to an event, and the register of a group over a period."""

from collections.abc import Sequence
from datetime import date
from functools import partial
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404

from foyer.console.exports import ExportColumns
from foyer.console.scope import list_managed_rows
from foyer.core.errors import ConflictError
from foyer.core.writes import lock_row
from foyer.events.models import Attendance, Event
from foyer.organising.audiences.base import NAME_ORDERING
from foyer.organising.audiences.events import EventAudience
from foyer.organising.formatting import format_local_time
from foyer.tenants.models import Group, Membership
from foyer.tenants.models.audience import build_group_filter

MAX_REGISTER_EVENT_COUNT = 500


@transaction.atomic
def set_attendance(
    actor: Membership, event_id: UUID, membership_id: UUID, is_present: bool
) -> None:
    event = lock_row(list_managed_rows(actor, Event), event_id)
    if event.cancelled_at:
        raise ConflictError("event_cancelled", "This event is cancelled.")
    membership = get_object_or_404(EventAudience(actor, event).list_members(), id=membership_id)
    if is_present:
        Attendance.objects.get_or_create(event=event, membership=membership)
    else:
        event.attendances.filter(membership=membership).delete()


def list_register_events(
    actor: Membership, group: Group | None, first_day: date, last_day: date
) -> list[Event]:
    """Return the period's events for `group` at which attendance was taken, earliest first."""
    events = list_managed_rows(actor, Event).filter(
        build_group_filter([group.id]) if group else Q(),
        Exists(Attendance.objects.filter(event_id=OuterRef("id"))),
        starts_at__date__range=(first_day, last_day),
        cancelled_at=None,
    )
    events = events.only("title", "starts_at").order_by("starts_at", "id")
    rows = list(events[: MAX_REGISTER_EVENT_COUNT + 1])
    if not rows:
        raise ValidationError("No attendance was taken in this period.")
    if len(rows) > MAX_REGISTER_EVENT_COUNT:
        raise ValidationError(
            f"An export holds up to {MAX_REGISTER_EVENT_COUNT} events. "
            "Choose a group or a shorter period."
        )
    return rows


def list_register_members(
    actor: Membership, group: Group | None, events: Sequence[Event]
) -> QuerySet[Any]:
    """Return the members of `group` and its former attendees, with their `attended_event_ids`."""
    attendances = Attendance.objects.filter(event__in=events)
    is_current = ~Q(status=Membership.Status.REMOVED) & Q(is_guardian_only=False)
    group_attendances = attendances
    if group:
        is_current &= Q(group_ids__contains=[group.id])
        # Only attending an event for this group alone shows that someone was in it.
        group_attendances = attendances.filter(event__audience_group_ids=[group.id])
    attended_event_ids = attendances.filter(membership_id=OuterRef("id")).values("event_id")
    return (
        list_managed_rows(actor, Membership)
        .filter(is_current | Q(id__in=group_attendances.values("membership_id")))
        .only("name", "email")
        .annotate(attended_event_ids=ArraySubquery(attended_event_ids))
        .order_by(*NAME_ORDERING)
    )


def get_attendance_mark(event_id: UUID, member: Any) -> int | None:
    """Return a number, so that a spreadsheet can sum the event's column."""
    return 1 if event_id in member.attended_event_ids else None


def list_register_columns(events: Sequence[Event]) -> ExportColumns:
    columns: ExportColumns = [
        ("Member", str),
        ("Attended", lambda member: len(member.attended_event_ids)),
    ]
    for event in events:
        header = f"{format_local_time(event.starts_at, 'Y-m-d H:i')} {event.title}"
        columns.append((header, partial(get_attendance_mark, event.id)))
    return columns
