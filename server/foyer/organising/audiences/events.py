from collections.abc import Sequence
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, F, OuterRef, Q, QuerySet
from django.db.models.functions import Greatest

from foyer.console.exports import ExportColumns
from foyer.console.scope import list_visible_members
from foyer.core.expressions import RowCount
from foyer.events.announcements import list_affected_members
from foyer.events.models import DutyClaim, Event, Rsvp, RsvpStatus
from foyer.events.notifications import EVENT_REPLY_DUE, build_parameters
from foyer.events.rules import get_remaining_capacity
from foyer.events.services.locks import is_open, is_upcoming_or_running
from foyer.notifications.services import notify_members
from foyer.organising.audiences.base import PENDING, Audience
from foyer.organising.formatting import format_start
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

GOING = RsvpStatus.GOING.value
NOT_GOING = RsvpStatus.NOT_GOING.value
WAITLISTED = RsvpStatus.WAITLISTED.value


def select_missing_helper_count() -> Greatest:
    """Return the remaining capacity of the outer duty."""
    return Greatest(F("capacity") - RowCount(DutyClaim.objects.filter(duty_id=OuterRef("id"))), 0)


class EventAudience(Audience[Event]):
    model = Event
    module = Module.EVENTS
    template_name = "organising/event.html"
    labels = {GOING: "Going", PENDING: "No reply", NOT_GOING: "Not going", WAITLISTED: "Waiting"}
    record_filters = {
        GOING: Q(status=GOING),
        NOT_GOING: Q(status__in=[NOT_GOING, RsvpStatus.CANCELLED]),
        WAITLISTED: Q(status=WAITLISTED),
    }
    record_time_field = "updated_at"
    pending_verb = "replied"
    default_status = GOING

    @classmethod
    def list_records_of(cls, items: Sequence[Event]) -> QuerySet[Rsvp]:
        return Rsvp.objects.filter(event__in=items)

    def notify_pending(self, members: QuerySet[Membership]) -> None:
        parameters = build_parameters(self.item, reply_by=self.item.reply_by)
        notify_members(members, EVENT_REPLY_DUE, self.item.id, parameters)

    def format_date(self) -> str:
        return format_start(self.item.starts_at, self.item.is_all_day)

    @property
    def is_open(self) -> bool:
        return is_open(self.item)

    @property
    def is_cancellable(self) -> bool:
        return is_upcoming_or_running(self.item)

    @property
    def remaining_capacity(self) -> int | None:
        return get_remaining_capacity(self.item.capacity, self.item.accepted_count)

    @property
    def is_full(self) -> bool:
        return self.remaining_capacity == 0

    def build_present_filter(self) -> Q:
        return Q(id__in=self.item.attendances.values("membership_id"))

    def build_attendee_filter(self) -> Q:
        is_going = self.build_answered_filter(self.list_records().filter(status=GOING))
        return is_going | self.build_present_filter()

    def build_member_filter(self) -> Q:
        """A past event keeps the attendees who have since left its audience."""
        return super().build_member_filter() | self.build_attendee_filter()

    def list_member_details(self) -> QuerySet[Any]:
        return (
            super()
            .list_member_details()
            .annotate(
                note=self.select_record_field("note"),
                waitlist_position=self.select_record_field("waitlist_position"),
                is_present=self.build_present_filter(),
            )
        )

    def list_page_members(self, status: str) -> QuerySet[Any]:
        members = super().list_page_members(status)
        return members.order_by("waitlist_position") if status == WAITLISTED else members

    def list_export_columns(self) -> ExportColumns:
        return [
            *super().list_export_columns(),
            ("Waitlist position", lambda member: member.waitlist_position),
            ("Note", lambda member: member.note),
            ("Attended", lambda member: "Yes" if member.is_present else ""),
        ]

    def format_attendance(self) -> str:
        attendees = self.list_members().filter(self.build_attendee_filter())
        counts = attendees.aggregate(
            present=Count("id", filter=self.build_present_filter()), total=Count("id")
        )
        return f"{counts['present']:,} of {counts['total']:,} here"

    def count_affected_members(self) -> int:
        """Return how many members a cancellation would reach, if only through a guardian."""
        return list_affected_members(self.item).filter(self.build_reachable_filter()).count()

    def list_duties(self) -> QuerySet[Any]:
        helpers = list_visible_members(self.actor).filter(duty_claims__duty_id=OuterRef("id"))
        return self.item.duties.annotate(
            helper_names=ArraySubquery(helpers.order_by("name").values("name")),
            missing_count=select_missing_helper_count(),
        )
