"""The rows that events, meetings and bookings contribute to a member's agenda.

Building a queryset costs more than running it, so the part that is the same for every member is
built once. The tenant filter resolves when the query runs.
"""

from datetime import datetime
from typing import Any

from django.db.models import F, OuterRef, QuerySet

from foyer.bookings.models import Booking, BookingStatus
from foyer.bookings.queries import BOOKING_COLUMNS
from foyer.events.models import Event, RsvpStatus
from foyer.events.queries import EVENT_COLUMNS
from foyer.meetings.models import Meeting, MeetingResponseStatus
from foyer.meetings.queries import build_upcoming_filter, select_detail_columns
from foyer.tenants.models import Membership, build_audience_filter

EVENT_ROWS: QuerySet[Any, Any] = (
    Event.objects.filter(
        rsvps__status__in=[RsvpStatus.GOING, RsvpStatus.WAITLISTED], cancelled_at=None
    )
    .alias(membership_id=F("rsvps__membership_id"))
    .annotate(
        own_rsvp__status=F("rsvps__status"),
        own_rsvp__waitlist_position=F("rsvps__waitlist_position"),
        own_rsvp__reminder_offset_min=F("rsvps__reminder_offset_min"),
    )
    .values(*EVENT_COLUMNS)
)
MEETING_ROWS = select_detail_columns(
    Meeting.objects.filter(responses__status=MeetingResponseStatus.CONFIRMED, cancelled_at=None)
    .alias(membership_id=F("responses__membership_id"))
    .annotate(own_response__status=F("responses__status")),
    OuterRef("responses__membership_id"),
)
BOOKING_ROWS = Booking.objects.filter(status=BookingStatus.CONFIRMED).values(*BOOKING_COLUMNS)


def list_joined_event_rows(membership: Membership, now: datetime) -> QuerySet[Any, Any]:
    """Return events that have not ended and that the member is going to or waitlisted for."""
    return EVENT_ROWS.filter(
        build_audience_filter(membership), membership_id=membership.id, ends_at__gt=now
    )


def list_confirmed_meeting_rows(membership: Membership, now: datetime) -> QuerySet[Any, Any]:
    return MEETING_ROWS.filter(
        build_audience_filter(membership), build_upcoming_filter(now), membership_id=membership.id
    )


def list_active_booking_rows(membership: Membership, now: datetime) -> QuerySet[Any, Any]:
    return BOOKING_ROWS.filter(membership_id=membership.id, ends_at__gt=now)
