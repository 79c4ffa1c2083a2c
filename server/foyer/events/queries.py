from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import TYPE_CHECKING, NamedTuple, TypeAlias, TypedDict
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import FilteredRelation, Q, QuerySet, TextChoices
from django.shortcuts import get_object_or_404

from foyer.events.attendees import IS_NAMED_ATTENDEE
from foyer.events.models import ACTIVE_RSVP_STATUSES, Duty, DutyClaim, Event, Rsvp, RsvpStatus
from foyer.reminders.offsets import resolve_offset
from foyer.reminders.queries import get_default_offset, select_stored_offset
from foyer.tenants.models import Membership, build_audience_filter, build_participant_filter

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
    "audience_group_ids",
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
    """Each is true if it holds for any family member. SQL's three-valued logic allows None."""

    is_planned: bool | None
    is_waitlisted: bool | None
    is_unanswered: bool | None


class HelperAnnotations(TypedDict):
    helper_ids: list[UUID]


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


def list_invited_events(membership: Membership) -> QuerySet[Event]:
    """Return the events that `membership` can attend in their own right."""
    return Event.objects.filter(build_participant_filter(membership))


def join_rsvps(events: QuerySet[Event], members: Sequence[Membership]) -> QuerySet[Event]:
    """Join the RSVP of `members[index]` as the relation `rsvp_<index>`."""
    relations = {
        f"rsvp_{index}": FilteredRelation("rsvps", condition=Q(rsvps__membership_id=member.id))
        for index, member in enumerate(members)
    }
    return events.alias(**relations)


def build_status_filter(members: Sequence[Membership], status: RsvpStatus) -> Q:
    """Match, on `join_rsvps`, the events to which any of `members` has replied with `status`."""
    conditions = [(f"rsvp_{index}__status", status) for index in range(len(members))]
    return Q(*conditions, _connector=Q.OR)


def build_unanswered_filter(members: Sequence[Membership]) -> Q:
    """Match, on `join_rsvps`, the events to which any of `members` has yet to reply."""
    # Testing the join column lets PostgreSQL plan an anti-join.
    conditions = [
        build_participant_filter(member) & Q((f"rsvp_{index}__event_id", None))
        for index, member in enumerate(members)
    ]
    return Q(*conditions, _connector=Q.OR)


def select_response_fields(events: QuerySet[Event]) -> QuerySet[Event]:
    """Select what an EventResponse shows."""
    return events.select_related("site").only(*EVENT_FIELDS)


def load_rsvp_rows(membership: Membership, events: Sequence[Event]) -> dict[UUID, list[RsvpRow]]:
    """Return by event id the family's RSVPs and those of the faces, in one query."""
    is_shown = Q(membership_id__in=[member.id for member in membership.family])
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


def build_event_filter(event_filter: str, now: datetime, members: Sequence[Membership] = ()) -> Q:
    """Return the condition for an EventFilter value. All but the periods need `join_rsvps`."""
    match event_filter:
        case EventFilter.GOING:
            is_going = build_status_filter(members, RsvpStatus.GOING)
            return Q(is_going, ends_at__gt=now, cancelled_at=None)
        case EventFilter.WAITLISTED:
            return build_open_filter(now) & build_status_filter(members, RsvpStatus.WAITLISTED)
        case EventFilter.UNANSWERED:
            return build_open_filter(now) & build_unanswered_filter(members)
        case EventFilter.PAST:
            return Q(starts_at__lt=now, ends_at__lte=now)
        case _:
            return Q(ends_at__gt=now)


def list_family_events(membership: Membership, member_id: UUID | None) -> QuerySet[Event]:
    """Return the events of the family member `member_id`, or all visible ones for None."""
    if member_id is None:
        return list_visible_events(membership)
    return list_invited_events(membership.get_family_member(member_id))


def list_filtered_events(
    membership: Membership, event_filter: str, now: datetime, member_id: UUID | None = None
) -> QuerySet[Event]:
    """Apply `event_filter` to the family member `member_id`, or to any of them for None."""
    members = [membership.get_family_member(member_id)] if member_id else membership.family
    events = list_family_events(membership, member_id)
    if event_filter not in (EventFilter.ALL, EventFilter.PAST):
        events = join_rsvps(events, members)
    return events.filter(build_event_filter(event_filter, now, members))


def list_events_with_plan(membership: Membership, now: datetime) -> QuerySet[EventWithPlan]:
    """Return the events that are neither over nor cancelled, earliest first."""
    family = membership.family
    claims = DutyClaim.objects.filter(membership_id__in=[member.id for member in family])
    has_duty = Q(id__in=claims.values("duty__event_id"))
    return (
        select_response_fields(join_rsvps(list_visible_events(membership), family))
        .filter(ends_at__gt=now, cancelled_at=None)
        .annotate(
            is_planned=build_status_filter(family, RsvpStatus.GOING) | has_duty,
            is_waitlisted=build_status_filter(family, RsvpStatus.WAITLISTED),
            is_unanswered=build_unanswered_filter(family),
        )
        .order_by("starts_at", "id")
    )


def list_open_series_events(
    events: QuerySet[Event], event_id: UUID, now: datetime
) -> QuerySet[Event]:
    """Return the open dates of the series of `event_id`. A single event is its only date."""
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
