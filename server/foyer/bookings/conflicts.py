"""The bookings that a change to a resource, or a closure, would cancel."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, time
from hashlib import sha256
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.template.defaultfilters import pluralize

from foyer.bookings.models import Booking, Closure, Resource
from foyer.bookings.queries import build_upcoming_filter
from foyer.bookings.schedules import is_covered
from foyer.bookings.slots import ONE_DAY, Slot, list_days_around
from foyer.core.errors import ConflictError
from foyer.tenants.participation import build_access_filter

HOURS_FIELDS = {"open_from", "open_to", "weekday_hours"}


class BookingConflictError(ConflictError):
    """A change would cancel `bookings`. Repeating it with `digest` confirms exactly those."""

    def __init__(self, bookings: Sequence[Booking], digest: str) -> None:
        count_text = f"{len(bookings):,} booking{pluralize(bookings)}"
        super().__init__("bookings_in_conflict", f"Not saved yet: this would cancel {count_text}.")
        self.bookings = sorted(bookings, key=lambda booking: booking.starts_at)
        self.digest = digest


def require_confirmation(bookings: Sequence[Booking], confirmed_digest: str) -> None:
    digest = sha256(b"".join(sorted(booking.id.bytes for booking in bookings))).hexdigest()
    if bookings and digest != confirmed_digest:
        raise BookingConflictError(bookings, digest)


def list_unfinished_bookings(now: datetime) -> QuerySet[Booking]:
    bookings = Booking.objects.filter(build_upcoming_filter(now))
    return bookings.select_related("resource", "membership")


def is_within_hours(booking: Booking, zone: ZoneInfo) -> bool:
    weekly_hours = booking.resource.weekly_hours
    open_periods = [
        hours.get_open_period(day, zone)
        for day in list_days_around(booking.starts_at, booking.ends_at, zone)
        if (hours := weekly_hours[day.weekday()])
    ]
    return is_covered(Slot(booking.starts_at, booking.ends_at), open_periods)


def is_within_capacity(booking: Booking, kept_bookings: Sequence[Booking]) -> bool:
    overlaps = [
        other
        for other in kept_bookings
        if other.starts_at < booking.ends_at and other.ends_at > booking.starts_at
    ]
    # Occupancy can peak only where a booking starts.
    start_times = {max(other.starts_at, booking.starts_at) for other in overlaps}
    return all(
        sum(other.starts_at <= start_time < other.ends_at for other in overlaps)
        < booking.resource.capacity
        for start_time in start_times
    )


def list_resource_conflicts(
    resource: Resource, changed_names: Collection[str], now: datetime
) -> list[Booking]:
    """Return the bookings that the saved values of `changed_names` no longer allow.

    A booking that has started stays. Capacity goes to the bookings that were made first.
    """
    bookings = list_unfinished_bookings(now).filter(resource=resource).order_by("created_at", "id")
    accessible_ids = set(
        bookings.filter(build_access_filter("resource")).values_list("id", flat=True)
    )
    zone = resource.tenant.zone_info
    kept_bookings = [booking for booking in bookings if booking.starts_at <= now]
    conflicts = []
    for booking in (booking for booking in bookings if booking.starts_at > now):
        if (
            ("audience_group_ids" in changed_names and booking.id not in accessible_ids)
            or (HOURS_FIELDS.intersection(changed_names) and not is_within_hours(booking, zone))
            or ("capacity" in changed_names and not is_within_capacity(booking, kept_bookings))
        ):
            conflicts.append(booking)
        else:
            kept_bookings.append(booking)
    return conflicts


def get_day_end(resource: Resource, day: date, zone: ZoneInfo) -> datetime:
    """Return the midnight after `day`, or the closing time of `day` if that is later."""
    midnight = datetime.combine(day + ONE_DAY, time(), zone)
    hours = resource.weekly_hours[day.weekday()]
    return max(midnight, hours.get_open_period(day, zone).ends_at) if hours else midnight


def list_closure_conflicts(closure: Closure, now: datetime) -> list[Booking]:
    """Return the bookings, also running ones, with time still to come on a day of `closure`."""
    zone = closure.tenant.zone_info
    bookings = list_unfinished_bookings(now).filter(
        starts_at__lt=datetime.combine(closure.ends_on + ONE_DAY, time.max, zone),
        ends_at__gt=datetime.combine(closure.starts_on, time(), zone),
    )
    if closure.resource_id:
        bookings = bookings.filter(resource_id=closure.resource_id)
    return [
        booking
        for booking in bookings
        if max(booking.starts_at, now) < get_day_end(booking.resource, closure.ends_on, zone)
        and booking.ends_at > get_day_end(booking.resource, closure.starts_on - ONE_DAY, zone)
    ]
