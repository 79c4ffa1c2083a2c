"""Wall-clock arithmetic. Results are in UTC, where a repeated hour compares correctly."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

HALF_DAY = timedelta(hours=12)


def add_local_time(timestamp: datetime, delta: timedelta, zone: ZoneInfo) -> datetime:
    # Arithmetic on a datetime with a ZoneInfo keeps the wall-clock time across a clock change.
    return (timestamp.astimezone(zone) + delta).astimezone(UTC)


def get_local_difference(start: datetime, end: datetime, zone: ZoneInfo) -> timedelta:
    return end.astimezone(zone) - start.astimezone(zone)


def move_period(
    starts_at: datetime, ends_at: datetime, day: date, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    """Return the period that starts on `day` and has the same local times."""
    delta = day - starts_at.astimezone(zone).date()
    new_start = add_local_time(starts_at, delta, zone)
    new_end = add_local_time(ends_at, delta, zone)
    # The end is not later if the start is in the hour that a clock change skips.
    return new_start, new_end if new_end > new_start else new_start + (ends_at - starts_at)


def get_all_day_range(starts_at: datetime, ends_at: datetime, zone: ZoneInfo) -> tuple[date, date]:
    """Return the first and last day between the midnights nearest to `starts_at` and `ends_at`.

    Rounding accepts an end of 23:59, which the console's form sends.
    """
    first_day = (starts_at.astimezone(zone) + HALF_DAY).date()
    last_day = (ends_at.astimezone(zone) - HALF_DAY).date()
    return first_day, last_day


def build_all_day_period(
    first_day: date, last_day: date, zone: ZoneInfo
) -> tuple[datetime, datetime]:
    starts_at = datetime.combine(first_day, time.min, zone)
    ends_at = datetime.combine(last_day + timedelta(days=1), time.min, zone)
    return starts_at.astimezone(UTC), ends_at.astimezone(UTC)
