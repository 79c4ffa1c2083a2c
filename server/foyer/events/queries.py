from datetime import datetime
from typing import Any

from django.db.models import FilteredRelation, Q, QuerySet

from foyer.events.models import Event, Rsvp
from foyer.locations.responses import RELATED_SITE_COLUMNS
from foyer.tenants.models import Membership, build_audience_filter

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


def list_visible_events(membership: Membership) -> QuerySet[Event]:
    return Event.objects.filter(build_audience_filter(membership))


def list_event_rows(membership: Membership) -> QuerySet[Any, dict[str, Any]]:
    """Return visible events joined to their site and the member's RSVP, as EVENT_COLUMNS."""
    own_rsvp = FilteredRelation("rsvps", condition=Q(rsvps__membership_id=membership.id))
    return list_visible_events(membership).annotate(own_rsvp=own_rsvp).values(*EVENT_COLUMNS)


def list_unanswered_events(membership: Membership, now: datetime) -> QuerySet[Event]:
    answered_event_ids = Rsvp.objects.filter(membership=membership).values("event_id")
    return (
        list_visible_events(membership)
        .filter(starts_at__gt=now, cancelled_at=None)
        .exclude(id__in=answered_event_ids)
    )
