"""The rows that each module contributes to a member's agenda."""

from datetime import datetime
from typing import Any

from django.db.models import DateTimeField, QuerySet

from foyer.bookings.models import BookingStatus
from foyer.bookings.queries import list_booking_rows
from foyer.events.queries import EventFilter, build_event_filter, list_event_rows
from foyer.meetings.models import MeetingResponseStatus
from foyer.meetings.queries import build_upcoming_filter, list_meeting_detail_rows
from foyer.tasks.queries import list_task_rows
from foyer.tenants.models import Membership
from foyer.tenants.prepared_queries import PreparedQuery


def list_joined_event_rows(membership: Membership, now: datetime) -> QuerySet[Any, Any]:
    is_going = build_event_filter(EventFilter.GOING, now)
    is_waitlisted = build_event_filter(EventFilter.WAITLISTED, now)
    # Both conditions imply the bound on ends_at, which lets the index skip past events.
    return list_event_rows(membership).filter(is_going | is_waitlisted, ends_at__gt=now)


def list_confirmed_meeting_rows(membership: Membership, now: datetime) -> QuerySet[Any, Any]:
    return list_meeting_detail_rows(membership).filter(
        build_upcoming_filter(now),
        own_response__status=MeetingResponseStatus.CONFIRMED,
        cancelled_at__isnull=True,
    )


def list_active_booking_rows(membership: Membership, now: datetime) -> QuerySet[Any, Any]:
    return list_booking_rows(membership).filter(status=BookingStatus.CONFIRMED, ends_at__gt=now)


EVENT_QUERY = PreparedQuery(list_joined_event_rows, DateTimeField())
MEETING_QUERY = PreparedQuery(list_confirmed_meeting_rows, DateTimeField())
BOOKING_QUERY = PreparedQuery(list_active_booking_rows, DateTimeField())
TASK_QUERY = PreparedQuery(list_task_rows, DateTimeField())
