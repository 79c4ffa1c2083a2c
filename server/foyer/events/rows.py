"""Loads what event responses show, as tuples, because a page of instances is slow to build."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple, cast
from uuid import UUID

from django.db.models import Q, QuerySet

from foyer.events.attendees import IS_NAMED_ATTENDEE
from foyer.events.models import Duty, Event, Rsvp, RsvpStatus
from foyer.events.recurrence import Recurrence
from foyer.reminders.queries import select_stored_offset
from foyer.tenants.models import Membership


class EventRow(NamedTuple):
    """Each field is the path of its column. The site's are None without a `site_id`."""

    id: UUID
    title: str
    description: str
    cover_image_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    is_all_day: bool
    site_id: UUID | None
    site__name: str
    site__address: str
    site__lat: float
    site__lng: float
    address: str
    capacity: int | None
    reply_by: datetime | None
    accepted_count: int
    waitlist_count: int
    rsvp_version: int
    cancelled_at: datetime | None
    cancellation_reason: str
    series_id: UUID | None
    series_ends_on: date | None
    recurrence: Recurrence
    audience_group_ids: list[UUID]


class RsvpRow(NamedTuple):
    event_id: UUID
    membership_id: UUID
    status: RsvpStatus
    waitlist_position: int | None
    note: str
    updated_at: datetime
    is_face: bool
    membership__name: str
    # The reader's own offset, also in the row of a dependant.
    stored_offset_min: int | None


class DutyRow(NamedTuple):
    id: UUID
    title: str
    capacity: int
    helper_ids: list[UUID]


def select_event_rows(events: QuerySet[Event]) -> QuerySet[Event, EventRow]:
    return cast("QuerySet[Event, EventRow]", events.values_list(*EventRow._fields, named=True))


def load_rsvps(membership: Membership, event_ids: Sequence[UUID]) -> dict[UUID, list[RsvpRow]]:
    """Return by event id the RSVPs of the family and of the faces, in one query."""
    is_shown = Q(membership_id__any=[member.id for member in membership.family])
    if membership.tenant.shows_attendees:
        is_shown |= Q(IS_NAMED_ATTENDEE, is_face=True)
    rsvps = Rsvp.objects.filter(is_shown, event_id__any=event_ids).annotate(
        stored_offset_min=select_stored_offset(membership, "event_id")
    )
    rsvps_by_event_id = defaultdict(list)
    for rsvp in map(RsvpRow._make, rsvps.values_list(*RsvpRow._fields)):
        rsvps_by_event_id[rsvp.event_id].append(rsvp)
    return rsvps_by_event_id


def load_duties(event_ids: Sequence[UUID]) -> dict[UUID, list[DutyRow]]:
    """Return the duties by event id. The join gives a row per claim, or one for none."""
    rows = Duty.objects.filter(event_id__any=event_ids).values_list(
        "id", "event_id", "title", "capacity", "claims__membership_id"
    )
    duties_by_id: dict[UUID, DutyRow] = {}
    duties_by_event_id = defaultdict(list)
    for duty_id, event_id, title, capacity, helper_id in rows:
        if duty_id not in duties_by_id:
            duties_by_id[duty_id] = DutyRow(duty_id, title, capacity, helper_ids=[])
            duties_by_event_id[event_id].append(duties_by_id[duty_id])
        if helper_id:
            duties_by_id[duty_id].helper_ids.append(helper_id)
    return duties_by_event_id
