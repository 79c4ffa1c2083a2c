from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from django.core.exceptions import ValidationError

from foyer.core.validators import validate_year

MAX_REPEAT_WEEKS = 104


def validate_last_day(first_day: date, last_day: date) -> None:
    if last_day < first_day:
        raise ValidationError("Choose a day after the first event.")
    if last_day - first_day > timedelta(weeks=MAX_REPEAT_WEEKS):
        raise ValidationError(f"An event can repeat for up to {MAX_REPEAT_WEEKS} weeks.")
    validate_year(last_day)


def add_local_weeks(timestamp: datetime, week_count: int, zone: ZoneInfo) -> datetime:
    # Arithmetic on a datetime with a ZoneInfo keeps the wall-clock time across a clock change.
    return (timestamp.astimezone(zone) + timedelta(weeks=week_count)).astimezone(UTC)


def list_weekly_repeats(
    starts_at: datetime, ends_at: datetime, last_day: date, zone: ZoneInfo
) -> list[tuple[datetime, datetime]]:
    """Return the start and end of each later week's occurrence, up to and including `last_day`."""
    first_day = starts_at.astimezone(zone).date()
    validate_last_day(first_day, last_day)
    repeat_count = (last_day - first_day).days // 7
    repeats = []
    for week_count in range(1, repeat_count + 1):
        repeat_start = add_local_weeks(starts_at, week_count, zone)
        repeat_end = add_local_weeks(ends_at, week_count, zone)
        if repeat_end <= repeat_start:
            # The start is in the hour that a clock change skips.
            repeat_end = repeat_start + (ends_at - starts_at)
        repeats.append((repeat_start, repeat_end))
    return repeats
