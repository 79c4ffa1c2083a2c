"""The rows that events, meetings and bookings contribute to the active member's agenda."""

from typing import Any

from django.db.models import Q, QuerySet

from foyer.bookings import queries as booking_queries
from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.events.queries import EventFilter, build_event_filter, select_event_rows
from foyer.meetings import queries as meeting_queries
from foyer.meetings.models import MeetingResponseStatus


@build_queryset_once
def list_joined_event_rows() -> QuerySet[Any, Any]:
    is_going = build_event_filter(EventFilter.GOING)
    is_waitlisted = build_event_filter(EventFilter.WAITLISTED)
    # Both conditions imply the bound on ends_at, which lets the index skip past events.
    return select_event_rows(is_going | is_waitlisted, Q(ends_at__gt=NOW))


@build_queryset_once
def list_confirmed_meeting_rows() -> QuerySet[Any, Any]:
    is_confirmed = Q(own_response__status=MeetingResponseStatus.CONFIRMED, cancelled_at=None)
    return meeting_queries.select_meeting_detail_rows(meeting_queries.IS_UPCOMING, is_confirmed)


@build_queryset_once
def list_upcoming_booking_rows() -> QuerySet[Any, Any]:
    return booking_queries.list_booking_rows().filter(booking_queries.IS_UPCOMING)
