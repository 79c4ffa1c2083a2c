"""The plans in a member's feed. Cancelled ones stay, so that calendars learn of it."""

from collections.abc import Callable, Collection, Sequence
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.aggregates import ArrayAgg

from foyer.accounts.names import get_first_name
from foyer.bookings.models import Booking, BookingStatus
from foyer.bookings.queries import list_visible_bookings
from foyer.events.local_times import get_all_day_range
from foyer.events.models import Duty, Event, RsvpStatus
from foyer.events.queries import list_visible_events
from foyer.locations.models import Site
from foyer.meetings.queries import list_confirmed_meetings
from foyer.meetings.rules import get_effective_end
from foyer.notifications.kinds import join_details
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

# A subscribed calendar drops whatever leaves the feed, so recent plans stay in it.
HISTORY_DURATION = timedelta(days=90)
MEETING_FIELDS = ("title", "starts_at", "ends_at", "site", "sequence", "cancelled_at")
EVENT_FIELDS = (*MEETING_FIELDS, "is_all_day", "address")


class FeedEntry(NamedTuple):
    id: UUID
    title: str
    # Two datetimes, or two dates of which the second is exclusive.
    period: tuple[date, date]
    location: str
    sequence: int
    is_cancelled: bool
    names: Sequence[str] = ()


def format_site(site: Site | None) -> str:
    return f"{site.name}, {site.address}" if site else ""


def build_period(row: Event | Booking, is_all_day: bool, zone: ZoneInfo) -> tuple[date, date]:
    if not is_all_day:
        return row.starts_at, row.ends_at
    first_day, last_day = get_all_day_range(row.starts_at, row.ends_at, zone)
    return first_day, last_day + timedelta(days=1)


def build_event_entry(event: Event, zone: ZoneInfo) -> FeedEntry:
    return FeedEntry(
        id=event.id,
        title=event.title,
        period=build_period(event, event.is_all_day, zone),
        location=format_site(event.site) or event.address,
        sequence=event.sequence,
        is_cancelled=event.cancelled_at is not None,
    )


def build_booking_entry(booking: Booking, zone: ZoneInfo) -> FeedEntry:
    local_times = {
        booking.starts_at.astimezone(zone).time(),
        booking.ends_at.astimezone(zone).time(),
    }
    return FeedEntry(
        id=booking.id,
        title=booking.resource.name,
        period=build_period(booking, is_all_day=local_times == {time.min}, zone=zone),
        location=format_site(booking.resource.site),
        sequence=booking.sequence,
        is_cancelled=booking.status == BookingStatus.CANCELLED,
    )


def list_names(member_ids: Collection[UUID], membership: Membership) -> list[str]:
    """Return the first names of `member_ids`, or none if the plan is the reader's alone."""
    if set(member_ids) == {membership.id}:
        return []
    return [get_first_name(member.name) for member in membership.family if member.id in member_ids]


def list_event_entries(membership: Membership, since: datetime) -> list[FeedEntry]:
    events = list_visible_events(membership).filter(
        rsvps__membership__in=membership.family, rsvps__status=RsvpStatus.GOING, ends_at__gt=since
    )
    rows = events.select_related("site").only(*EVENT_FIELDS)
    return [
        build_event_entry(event, membership.tenant.zone_info)._replace(
            names=list_names(event.member_ids, membership)
        )
        for event in rows.annotate(member_ids=ArrayAgg("rsvps__membership_id"))
    ]


def list_duty_entries(membership: Membership, since: datetime) -> list[FeedEntry]:
    events = list_visible_events(membership).filter(ends_at__gt=since)
    duties = Duty.objects.filter(claims__membership__in=membership.family, event__in=events)
    event_fields = [f"event__{name}" for name in EVENT_FIELDS]
    rows = duties.select_related("event__site").only("title", *event_fields)
    return [
        build_event_entry(duty.event, membership.tenant.zone_info)._replace(
            id=duty.id,
            title=join_details(duty.title, duty.event.title),
            names=list_names(duty.member_ids, membership),
        )
        for duty in rows.annotate(member_ids=ArrayAgg("claims__membership_id"))
    ]


def list_meeting_entries(membership: Membership, since: datetime) -> list[FeedEntry]:
    meetings = list_confirmed_meetings(membership, since)
    return [
        FeedEntry(
            id=meeting.id,
            title=meeting.title,
            period=(meeting.starts_at, get_effective_end(meeting.starts_at, meeting.ends_at)),
            location=format_site(meeting.site),
            sequence=meeting.sequence,
            is_cancelled=meeting.cancelled_at is not None,
        )
        for meeting in meetings.select_related("site").only(*MEETING_FIELDS)
    ]


def list_booking_entries(membership: Membership, since: datetime) -> list[FeedEntry]:
    bookings = (
        list_visible_bookings(membership)
        .filter(ends_at__gt=since)
        .select_related("resource__site")
        .only("starts_at", "ends_at", "status", "sequence", "resource__name", "resource__site")
    )
    return [build_booking_entry(booking, membership.tenant.zone_info) for booking in bookings]


ENTRY_QUERIES: list[tuple[Module, Callable[[Membership, datetime], list[FeedEntry]]]] = [
    (Module.EVENTS, list_event_entries),
    (Module.EVENTS, list_duty_entries),
    (Module.MEETINGS, list_meeting_entries),
    (Module.BOOKINGS, list_booking_entries),
]


def list_feed_entries(membership: Membership, now: datetime) -> list[FeedEntry]:
    return [
        entry
        for module, list_entries in ENTRY_QUERIES
        if membership.tenant.has_module(module)
        for entry in list_entries(membership, now - HISTORY_DURATION)
    ]
