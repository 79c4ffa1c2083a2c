from collections.abc import Collection
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.writes import lock_row
from foyer.events import rules
from foyer.events.models import Event
from foyer.events.queries import list_invited_events
from foyer.events.waitlist import COUNT_FIELDS
from foyer.tenants.models import Membership
from foyer.tenants.participation import lock_participant, require_acting_for

# What a reply, its frames and the notifications that it causes read from the event.
REPLY_FIELDS = (
    "title",
    "starts_at",
    "ends_at",
    "is_all_day",
    "site",
    "address",
    "audience_group_ids",
    "cancelled_at",
    "capacity",
    *COUNT_FIELDS,
)


def is_open(event: Event) -> bool:
    return rules.is_rsvp_open(event.starts_at, event.cancelled_at, timezone.now())


def is_upcoming_or_running(event: Event) -> bool:
    return event.cancelled_at is None and timezone.now() < event.ends_at


def require_open_rsvp(event: Event) -> None:
    if not is_open(event):
        raise ConflictError("rsvp_closed", _("Replies to this event have closed."))


def lock_events(events: QuerySet[Event]) -> list[Event]:
    """Lock `events` in the order of their ids, and return them earliest first."""
    rows = (
        events.select_related("tenant").order_by("id").select_for_update(of=["self"], no_key=True)
    )
    return sorted(rows, key=lambda event: event.starts_at)


def lock_series(event_ids: Collection[UUID]) -> list[Event]:
    """Lock and return the events of `event_ids` and every other date of their series."""
    dates = Event.objects.filter(id__in=event_ids).exclude(series_id=None)
    series_ids = set(dates.values_list("series_id", flat=True))
    return lock_events(Event.objects.filter(Q(id__in=event_ids) | Q(series_id__in=series_ids)))


def lock_member(actor: Membership, membership: Membership) -> None:
    """Lock `membership`, which must be `actor` or a dependant of `actor`."""
    lock_participant(membership)
    require_acting_for(actor, membership)


def lock_open_event(actor: Membership, membership: Membership, event_id: UUID) -> Event:
    """Take the locks, and make the checks, with which every reply starts."""
    lock_member(actor, membership)
    event = lock_row(list_invited_events(membership).only(*REPLY_FIELDS), event_id)
    require_open_rsvp(event)
    # Saves the query that would load it.
    event.tenant = actor.tenant
    return event
