from typing import Any

from django.db.models import FilteredRelation, Q, QuerySet, TextChoices

from foyer.accounts.models import User
from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.events.models import Event, RsvpStatus
from foyer.locations.responses import RELATED_SITE_COLUMNS
from foyer.tenants.models import ACTIVE_MEMBERSHIP, Membership, Viewer, build_audience_filter
from foyer.tenants.modules import Module
from foyer.tenants.queries import list_user_memberships

# A phone schedules 60; the rest leaves room for reminders that have fired before their event.
MAX_REMINDER_COUNT = 100

EVENT_COLUMNS: tuple[str, ...] = (
    "id",
    "title",
    "description",
    "starts_at",
    "ends_at",
    "capacity",
    "accepted_count",
    "waitlist_count",
    "cancelled_at",
    "own_rsvp__status",
    "own_rsvp__waitlist_position",
    "own_rsvp__reminder_offset_min",
    *RELATED_SITE_COLUMNS,
)


class EventFilter(TextChoices):
    ALL = "all"
    GOING = "going"
    WAITLISTED = "waitlisted"
    UNANSWERED = "unanswered"
    PAST = "past"


def list_visible_events(membership: Viewer) -> QuerySet[Event]:
    return Event.objects.filter(build_audience_filter(membership))


def list_events_with_own_rsvp() -> QuerySet[Any]:
    own_rsvp = FilteredRelation("rsvps", condition=Q(rsvps__membership_id=ACTIVE_MEMBERSHIP.id))
    return list_visible_events(ACTIVE_MEMBERSHIP).annotate(own_rsvp=own_rsvp)


def build_event_filter(event_filter: str) -> Q:
    """Return the condition on `list_events_with_own_rsvp` for an EventFilter value."""
    is_rsvp_open = Q(starts_at__gt=NOW, cancelled_at=None)
    match event_filter:
        case EventFilter.GOING:
            return Q(ends_at__gt=NOW, cancelled_at=None, own_rsvp__status=RsvpStatus.GOING)
        case EventFilter.WAITLISTED:
            return is_rsvp_open & Q(own_rsvp__status=RsvpStatus.WAITLISTED)
        case EventFilter.UNANSWERED:
            # Testing the join column lets PostgreSQL plan an anti-join.
            return is_rsvp_open & Q(own_rsvp__event_id=None)
        case EventFilter.PAST:
            return Q(starts_at__lt=NOW, ends_at__lte=NOW)
        case _:
            return Q(ends_at__gt=NOW)


def select_event_rows(*conditions: Q) -> QuerySet[Any, dict[str, Any]]:
    """Return visible events joined to their site and the member's RSVP, as EVENT_COLUMNS.

    Pass conditions on `own_rsvp` here, because a later `filter()` would join it a second time.
    """
    return list_events_with_own_rsvp().filter(*conditions).values(*EVENT_COLUMNS)


@build_queryset_once
def list_event_rows() -> QuerySet[Any, dict[str, Any]]:
    return select_event_rows()


@build_queryset_once
def list_filtered_event_rows(event_filter: str) -> QuerySet[Any, dict[str, Any]]:
    return select_event_rows(build_event_filter(event_filter))


def list_unanswered_events() -> QuerySet[Any]:
    return list_events_with_own_rsvp().filter(build_event_filter(EventFilter.UNANSWERED))


def list_event_memberships(user: User) -> QuerySet[Membership]:
    """Return the user's active memberships of tenants with the events module. Needs no scope."""
    return list_user_memberships(user).filter(
        status=Membership.Status.ACTIVE, tenant__enabled_modules__contains=[Module.EVENTS]
    )


@build_queryset_once
def list_reminder_rows() -> QuerySet[Any, dict[str, Any]]:
    has_reminder = Q(
        starts_at__gt=NOW,
        cancelled_at=None,
        own_rsvp__status=RsvpStatus.GOING,
        own_rsvp__reminder_offset_min__isnull=False,
    )
    return select_event_rows(has_reminder).order_by("starts_at", "id")[:MAX_REMINDER_COUNT]
