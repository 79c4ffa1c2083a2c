"""Every change to an event, its RSVPs or its duties holds the lock of the event's row.

Locks are taken in one order, which prevents deadlocks: the tenant, memberships, then events by id.
"""

from foyer.events.services.access import release_inaccessible_rsvps, set_name_hidden
from foyer.events.services.cancellation import cancel_events, delete_events, list_scoped_events
from foyer.events.services.duties import claim_duty, release_duty
from foyer.events.services.editing import (
    announce_site_move,
    create_event,
    duplicate_event,
    realign_all_day_events,
    update_event,
)
from foyer.events.services.extension import extend_series
from foyer.events.services.replies import (
    delete_rsvp,
    remove_attendee,
    set_rsvp,
    set_rsvp_as_organiser,
    set_series_rsvps,
    update_rsvp,
)

__all__ = [
    "announce_site_move",
    "cancel_events",
    "claim_duty",
    "create_event",
    "delete_events",
    "delete_rsvp",
    "duplicate_event",
    "extend_series",
    "list_scoped_events",
    "realign_all_day_events",
    "release_duty",
    "release_inaccessible_rsvps",
    "remove_attendee",
    "set_name_hidden",
    "set_rsvp",
    "set_rsvp_as_organiser",
    "set_series_rsvps",
    "update_event",
    "update_rsvp",
]
