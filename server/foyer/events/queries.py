from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import TYPE_CHECKING, NamedTuple, TypeAlias, TypedDict
from uuid import UUID

from django.db.models import FilteredRelation, Q, QuerySet, TextChoices
from django.shortcuts import get_object_or_404

from foyer.events.attendees import IS_NAMED_ATTENDEE, AttendeeResponse, build_attendee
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
    status: RsvpStatus
    waitlist_position: int | None
    # The reader's own offset, also in the row of a dependant.
    reminder_offset_min: int | None
    note: str


class EventRsvps(NamedTuple):
    by_family_member_id: dict[UUID, RsvpRow]
    faces: list[AttendeeResponse]


class PlanAnnotations(TypedDict):
    """Each is true if it holds for any family member. SQL's three-valued logic allows None."""

    is_planned: bool | None
    is_waitlisted: bool | None


EventWithPlan: TypeAlias = "WithAnnotations[Event, PlanAnnotations]"


class DutyRow(NamedTuple):
    id: UUID
    title: str
    capacity: int
    helper_ids: list[UUID]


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


def build_planned_filter(members: Sequence[Membership]) -> Q:
    """Match, on `join_rsvps`, the events that any of `members` is going to or has a duty at."""
    claims = DutyClaim.objects.filter(membership_id__in=[member.id for member in members])
    has_duty = Q(id__in=claims.values("duty__event_id"))
    return build_status_filter(members, RsvpStatus.GOING) | has_duty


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


def load_rsvps(membership: Membership, events: Sequence[Event]) -> dict[UUID, EventRsvps]:
    """Return by event id the family's RSVPs and the faces, in one query."""
    family_ids = {member.id for member in membership.family}
    is_shown = Q(membership_id__in=family_ids)
    if membership.tenant.shows_attendees:
        is_shown |= Q(IS_NAMED_ATTENDEE, is_face=True)
    events_by_id = {event.id: event for event in events}
    rows = Rsvp.objects.filter(is_shown, event_id__in=events_by_id).values(
        "event_id",
        "membership_id",
        "membership__name",
        "is_face",
        "status",
        "waitlist_position",
        "note",
        "updated_at",
        stored_offset_min=select_stored_offset(membership, "event_id"),
    )
    default_offset_min = get_default_offset(membership)
    rsvps_by_event_id = {event.id: EventRsvps({}, []) for event in events}
    for row in rows:
        rsvps = rsvps_by_event_id[row["event_id"]]
        if row["is_face"]:
            rsvps.faces.append(build_attendee(row["membership_id"], row["membership__name"]))
        if row["membership_id"] in family_ids:
            event = events_by_id[row["event_id"]]
            lead_time = event.starts_at - row["updated_at"]
            offset_min = None
            if row["status"] in ACTIVE_RSVP_STATUSES:
                offset_min = resolve_offset(
                    row["stored_offset_min"], default_offset_min, lead_time, event.is_all_day
                )
            rsvps.by_family_member_id[row["membership_id"]] = RsvpRow(
                RsvpStatus(row["status"]), row["waitlist_position"], offset_min, row["note"]
            )
    return rsvps_by_event_id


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


def list_current_events(membership: Membership, now: datetime) -> QuerySet[Event]:
    """Return the events that are neither over nor cancelled, with `join_rsvps` of the family."""
    events = list_visible_events(membership).filter(ends_at__gt=now, cancelled_at=None)
    return join_rsvps(events, membership.family)


def list_events_with_plan(membership: Membership, now: datetime) -> QuerySet[EventWithPlan]:
    """Return the current events that the family has planned or is waitlisted for, by start."""
    return (
        select_response_fields(list_current_events(membership, now))
        .annotate(
            is_planned=build_planned_filter(membership.family),
            is_waitlisted=build_status_filter(membership.family, RsvpStatus.WAITLISTED),
        )
        .filter(Q(is_planned=True) | Q(is_waitlisted=True))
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


def load_duties(event_ids: Sequence[UUID]) -> dict[UUID, list[DutyRow]]:
    """Return the duties by event id. Most events have none, and then the claims cost no query."""
    duties = Duty.objects.filter(event_id__in=event_ids)
    rows = list(duties.values_list("id", "event_id", "title", "capacity"))
    helper_ids: dict[UUID, list[UUID]] = {duty_id: [] for duty_id, *_ in rows}
    if rows:
        claims = DutyClaim.objects.filter(duty_id__in=helper_ids)
        for duty_id, membership_id in claims.values_list("duty_id", "membership_id"):
            helper_ids[duty_id].append(membership_id)
    duties_by_event_id = defaultdict(list)
    for duty_id, event_id, title, capacity in rows:
        duties_by_event_id[event_id].append(DutyRow(duty_id, title, capacity, helper_ids[duty_id]))
    return duties_by_event_id
