from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import TYPE_CHECKING, NamedTuple, TypeAlias, TypedDict, TypeVar
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import F, FilteredRelation, Q, QuerySet, TextChoices
from django.shortcuts import get_object_or_404

from foyer.events.attendees import IS_NAMED_ATTENDEE
from foyer.events.models import ACTIVE_RSVP_STATUSES, Duty, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.reminders.offsets import resolve_offset
from foyer.reminders.queries import get_default_offset, select_stored_offset
from foyer.tenants.models import Membership, build_audience_filter

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

EVENT_FIELDS = (
    "title",
    "description",
    "cover_image",
    "starts_at",
    "ends_at",
    "is_all_day",
    "site",
    "address",
    "capacity",
    "reply_by",
    "accepted_count",
    "waitlist_count",
    "rsvp_version",
    "cancelled_at",
    "cancellation_reason",
    "series_id",
    "series_ends_on",
    "recurrence",
)


class RsvpRow(NamedTuple):
    """The fields are named as lookups on Rsvp."""

    event_id: UUID
    membership_id: UUID
    membership__name: str
    status: RsvpStatus
    waitlist_position: int | None
    # The reader's own offset, also in the row of a dependant.
    reminder_offset_min: int | None
    note: str
    is_face: bool


class PlanAnnotations(TypedDict):
    rsvp_status: RsvpStatus | None
    # None, in SQL's three-valued logic, without an RSVP or a duty.
    is_planned: bool | None


class HelperAnnotations(TypedDict):
    helper_ids: list[UUID]


EventT = TypeVar("EventT", bound=Event)
EventWithPlan: TypeAlias = "WithAnnotations[Event, PlanAnnotations]"
DutyWithHelpers: TypeAlias = "WithAnnotations[Duty, HelperAnnotations]"


class EventFilter(TextChoices):
    ALL = "all"
    GOING = "going"
    WAITLISTED = "waitlisted"
    UNANSWERED = "unanswered"
    PAST = "past"


def list_visible_events(membership: Membership) -> QuerySet[Event]:
    return Event.objects.filter(build_audience_filter(membership))


def join_own_rsvp(membership: Membership) -> QuerySet[Event]:
    """Return the visible events, with the member's RSVP as the relation `own_rsvp`."""
    own_rsvp = FilteredRelation("rsvps", condition=Q(rsvps__membership_id=membership.id))
    return list_visible_events(membership).alias(own_rsvp=own_rsvp)


def select_response_fields(events: QuerySet[EventT]) -> QuerySet[EventT]:
    """Select what an EventResponse shows."""
    return events.select_related("site").only(*EVENT_FIELDS)


def load_rsvp_rows(membership: Membership, events: Sequence[Event]) -> dict[UUID, list[RsvpRow]]:
    """Return by event id the member's own RSVP and those of the faces, in one query."""
    is_shown = Q(membership_id=membership.id)
    if membership.tenant.shows_attendees:
        is_shown |= Q(is_face=True) & IS_NAMED_ATTENDEE
    starts_at_by_event_id = {event.id: event.starts_at for event in events}
    rsvps = Rsvp.objects.filter(is_shown, event_id__in=starts_at_by_event_id).annotate(
        reminder_offset_min=select_stored_offset(membership, "event_id")
    )
    default_offset_min = get_default_offset(membership)
    rows_by_event_id = defaultdict(list)
    for updated_at, *values in rsvps.values_list("updated_at", *RsvpRow._fields):
        row = RsvpRow._make(values)
        lead_time = starts_at_by_event_id[row.event_id] - updated_at
        offset_min = None
        if row.status in ACTIVE_RSVP_STATUSES:
            offset_min = resolve_offset(row.reminder_offset_min, default_offset_min, lead_time)
        rows_by_event_id[row.event_id].append(row._replace(reminder_offset_min=offset_min))
    return rows_by_event_id


def build_open_filter(now: datetime) -> Q:
    return Q(starts_at__gt=now, cancelled_at=None)


def build_event_filter(event_filter: str, now: datetime) -> Q:
    """Return the condition on `join_own_rsvp` for an EventFilter value."""
    match event_filter:
        case EventFilter.GOING:
            return Q(ends_at__gt=now, cancelled_at=None, own_rsvp__status=RsvpStatus.GOING)
        case EventFilter.WAITLISTED:
            return build_open_filter(now) & Q(own_rsvp__status=RsvpStatus.WAITLISTED)
        case EventFilter.UNANSWERED:
            # Testing the join column lets PostgreSQL plan an anti-join.
            return build_open_filter(now) & Q(own_rsvp__event_id=None)
        case EventFilter.PAST:
            return Q(starts_at__lt=now, ends_at__lte=now)
        case _:
            return Q(ends_at__gt=now)


def list_filtered_events(
    membership: Membership, event_filter: str, now: datetime
) -> QuerySet[Event]:
    is_period = event_filter in (EventFilter.ALL, EventFilter.PAST)
    events = list_visible_events(membership) if is_period else join_own_rsvp(membership)
    if event_filter == EventFilter.UNANSWERED and membership.is_guardian_only:
        return events.none()
    return events.filter(build_event_filter(event_filter, now))


def list_unanswered_events(membership: Membership, now: datetime) -> QuerySet[Event]:
    return list_filtered_events(membership, EventFilter.UNANSWERED, now)


def build_planned_filter(membership: Membership) -> Q:
    """Match the events that the member attends or has a duty at. Needs `rsvp_status`."""
    claims = DutyClaim.objects.filter(membership_id=membership.id)
    return Q(rsvp_status=RsvpStatus.GOING) | Q(id__in=claims.values("duty__event_id"))


def list_events_with_plan(membership: Membership, now: datetime) -> QuerySet[EventWithPlan]:
    """Return the events that are neither over nor cancelled, earliest first."""
    return (
        join_own_rsvp(membership)
        .filter(ends_at__gt=now, cancelled_at=None)
        .annotate(rsvp_status=F("own_rsvp__status"), is_planned=build_planned_filter(membership))
        .order_by("starts_at", "id")
    )


def list_open_series_events(
    membership: Membership, event_id: UUID, now: datetime
) -> QuerySet[Event]:
    """Return the open dates of the series of `event_id`. A single event is its only date."""
    events = list_visible_events(membership)
    series_id = get_object_or_404(events.only("series_id"), id=event_id).series_id
    is_in_series = Q(series_id=series_id) if series_id else Q(id=event_id)
    return events.filter(is_in_series, build_open_filter(now))


def list_named_attendees(event_id: UUID) -> QuerySet[Membership]:
    rsvps = Rsvp.objects.filter(IS_NAMED_ATTENDEE, event_id=event_id)
    return Membership.objects.filter(id__in=rsvps.values("membership_id")).only("name")


def load_duties(event_ids: Sequence[UUID]) -> dict[UUID, list[DutyWithHelpers]]:
    helper_ids = ArrayAgg("claims__membership_id", filter=Q(claims__isnull=False), default=[])
    duties = Duty.objects.filter(event_id__in=event_ids).only("event", "title", "capacity")
    duties_by_event_id = defaultdict(list)
    for duty in duties.annotate(helper_ids=helper_ids).order_by("created_at"):
        duties_by_event_id[duty.event_id].append(duty)
    return duties_by_event_id
