from datetime import datetime
from typing import TYPE_CHECKING, TypeAlias, TypedDict

from django.db.models import F, FilteredRelation, Q, QuerySet, TextChoices

from foyer.accounts.models import User
from foyer.events.models import Event, RsvpStatus
from foyer.tenants.models import Membership, build_audience_filter
from foyer.tenants.modules import Module
from foyer.tenants.queries import list_user_memberships

if TYPE_CHECKING:
    from django_stubs_ext import WithAnnotations

# A phone schedules 60; the surplus covers reminders that have fired before their event.
MAX_REMINDER_COUNT = 100

EVENT_FIELDS = (
    "title",
    "description",
    "starts_at",
    "ends_at",
    "site",
    "capacity",
    "accepted_count",
    "waitlist_count",
    "rsvp_version",
    "cancelled_at",
)


class OwnRsvpAnnotations(TypedDict):
    """All values are None when the member has not replied."""

    rsvp_status: RsvpStatus | None
    waitlist_position: int | None
    reminder_offset_min: int | None


class ReminderAnnotations(TypedDict):
    reminder_offset_min: int


EventWithReminder: TypeAlias = "WithAnnotations[Event, ReminderAnnotations]"
EventWithRsvp: TypeAlias = "WithAnnotations[Event, OwnRsvpAnnotations]"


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


def select_response_fields(events: QuerySet[Event]) -> QuerySet[EventWithRsvp]:
    """Select what an EventResponse shows from a queryset of `join_own_rsvp`."""
    return (
        events.select_related("site")
        .only(*EVENT_FIELDS)
        .annotate(
            rsvp_status=F("own_rsvp__status"),
            waitlist_position=F("own_rsvp__waitlist_position"),
            reminder_offset_min=F("own_rsvp__reminder_offset_min"),
        )
    )


def list_events_with_rsvp(membership: Membership) -> QuerySet[EventWithRsvp]:
    return select_response_fields(join_own_rsvp(membership))


def build_event_filter(event_filter: str, now: datetime) -> Q:
    """Return the condition on `join_own_rsvp` for an EventFilter value."""
    is_rsvp_open = Q(starts_at__gt=now, cancelled_at=None)
    match event_filter:
        case EventFilter.GOING:
            return Q(ends_at__gt=now, cancelled_at=None, own_rsvp__status=RsvpStatus.GOING)
        case EventFilter.WAITLISTED:
            return is_rsvp_open & Q(own_rsvp__status=RsvpStatus.WAITLISTED)
        case EventFilter.UNANSWERED:
            # Testing the join column lets PostgreSQL plan an anti-join.
            return is_rsvp_open & Q(own_rsvp__event_id=None)
        case EventFilter.PAST:
            return Q(starts_at__lt=now, ends_at__lte=now)
        case _:
            return Q(ends_at__gt=now)


def list_filtered_events(
    membership: Membership, event_filter: str, now: datetime
) -> QuerySet[Event]:
    events = join_own_rsvp(membership)
    if event_filter == EventFilter.UNANSWERED and membership.is_guardian_only:
        return events.none()
    return events.filter(build_event_filter(event_filter, now))


def list_unanswered_events(membership: Membership, now: datetime) -> QuerySet[Event]:
    return list_filtered_events(membership, EventFilter.UNANSWERED, now)


def list_going_events(membership: Membership, now: datetime) -> QuerySet[EventWithRsvp]:
    return select_response_fields(list_filtered_events(membership, EventFilter.GOING, now))


def list_joined_events(membership: Membership, now: datetime) -> QuerySet[EventWithRsvp]:
    """Return the events of the filters GOING and WAITLISTED."""
    is_going = build_event_filter(EventFilter.GOING, now)
    is_waitlisted = build_event_filter(EventFilter.WAITLISTED, now)
    # Both conditions imply the bound on ends_at, which lets the index skip past events.
    events = join_own_rsvp(membership).filter(is_going | is_waitlisted, ends_at__gt=now)
    return select_response_fields(events)


def list_event_memberships(user: User) -> QuerySet[Membership]:
    """Return the user's active memberships of tenants with the events module. Needs no scope."""
    return list_user_memberships(user).filter(
        status=Membership.Status.ACTIVE, tenant__enabled_modules__contains=[Module.EVENTS]
    )


def list_reminder_events(membership: Membership, now: datetime) -> QuerySet[EventWithReminder]:
    """Return the earliest future events that the member attends with a reminder."""
    return (
        list_filtered_events(membership, EventFilter.GOING, now)
        .select_related("site")
        .only("tenant", "title", "starts_at", "site__name")
        .annotate(reminder_offset_min=F("own_rsvp__reminder_offset_min"))
        .filter(starts_at__gt=now, reminder_offset_min__isnull=False)
        .order_by("starts_at", "id")[:MAX_REMINDER_COUNT]
    )
