"""`Resource.weekday_hours`: the weekdays that differ from the usual hours.

`{"friday": ["08:00", "13:00"], "sunday": None}` closes early on Fridays and all day on Sundays.
"""

from collections.abc import Mapping, Sequence
from datetime import UTC, date, time
from typing import Any

from django.core.exceptions import ValidationError

from foyer.bookings.slots import ONE_DAY, OpeningHours

# In the order of `date.weekday()`.
WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]

WeekdayHours = Mapping[str, Sequence[str] | None]


def parse_times(times: Sequence[str]) -> tuple[time, time]:
    open_from, open_to = map(time.fromisoformat, times)
    return open_from, open_to


def validate_weekday_hours(weekday_hours: Any) -> None:
    if not isinstance(weekday_hours, dict) or not weekday_hours.keys() <= set(WEEKDAYS):
        raise ValidationError("Hours must be listed by weekday.")
    for weekday, times in weekday_hours.items():
        try:
            if times is not None:
                parse_times(times)
        except (TypeError, ValueError) as error:
            message = f"Enter both times for {weekday.title()}, or leave both empty."
            raise ValidationError(message) from error


def build_weekly_hours(
    usual_hours: OpeningHours, weekday_hours: WeekdayHours
) -> list[OpeningHours | None]:
    """Return the hours of each of WEEKDAYS, with None for a closed one."""
    weekly_hours: dict[str, OpeningHours | None] = dict.fromkeys(WEEKDAYS, usual_hours)
    for weekday, times in weekday_hours.items():
        hours = OpeningHours(*parse_times(times), usual_hours.slot_minutes) if times else None
        weekly_hours[weekday] = hours
    return list(weekly_hours.values())


def closes_after_next_opening(hours: OpeningHours, next_hours: OpeningHours) -> bool:
    period = hours.get_open_period(date.min, UTC)
    return period.ends_at > next_hours.get_open_period(date.min + ONE_DAY, UTC).starts_at


def validate_weekly_hours(weekly_hours: Sequence[OpeningHours | None]) -> None:
    for index, hours in enumerate(weekly_hours):
        weekday, next_hours = WEEKDAYS[index].title(), weekly_hours[(index + 1) % len(WEEKDAYS)]
        if hours and hours.slot_minutes > hours.open_minutes:
            raise ValidationError(f"{weekday}’s hours are shorter than one slot.")
        if hours and next_hours and closes_after_next_opening(hours, next_hours):
            raise ValidationError(f"{weekday}’s hours end after the next day’s begin.")
