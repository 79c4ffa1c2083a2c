from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import FilteredRelation, Q, QuerySet, TextChoices
from django.shortcuts import get_object_or_404

from foyer.events.attendees import IS_NAMED_ATTENDEE
from foyer.events.models import DutyClaim, Event, Rsvp, RsvpStatus
from foyer.tenants.models import Membership, build_audience_filter, build_participant_filter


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
    claims = DutyClaim.objects.filter(membership_id__any=[member.id for member in members])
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
