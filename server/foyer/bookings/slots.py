"""The slot grid: opening hours in wall-clock time, converted to intervals in UTC.

A day's slots run from its opening to the next closing, which can be after midnight.
"""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

MINUTES_PER_DAY = 24 * 60


class Slot(NamedTuple):
    starts_at: datetime
    ends_at: datetime


@dataclass(frozen=True)
class OpeningHours:
    open_from: time
    open_to: time
    slot_minutes: int

    @property
    def open_minutes(self) -> int:
        """Wall-clock minutes from opening to closing. Equal times mean 24 hours."""
        hours = self.open_to.hour - self.open_from.hour
        minutes = self.open_to.minute - self.open_from.minute
        return (hours * 60 + minutes) % MINUTES_PER_DAY or MINUTES_PER_DAY


def list_boundary_instants(wall_time: datetime, slot_length: timedelta) -> list[datetime]:
    """Return the UTC instants of the slot boundary at `wall_time`.

    A time that a clock change skips has none. A repeated time has two, provided that
    `slot_length` fits between them.
    """
    first, second = (wall_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
    if second < first:
        return []
    return [first, second] if second - first >= slot_length else [first]


def list_day_slots(hours: OpeningHours, day: date, zone: ZoneInfo) -> list[Slot]:
    """Return the slots of `day` in order. A remainder shorter than one slot is not offered."""
    slot_length = timedelta(minutes=hours.slot_minutes)
    slot_count = hours.open_minutes // hours.slot_minutes
    # Adding to a datetime with a ZoneInfo is wall-clock arithmetic.
    opening_time = datetime.combine(day, hours.open_from, zone)
    wall_times = [opening_time + index * slot_length for index in range(slot_count + 1)]
    opens_at, closes_at = wall_times[0].astimezone(UTC), wall_times[-1].astimezone(UTC)
    inner_boundaries = [
        instant
        for wall_time in wall_times
        for instant in list_boundary_instants(wall_time, slot_length)
        if opens_at < instant < closes_at
    ]
    return [Slot(*pair) for pair in pairwise(sorted({opens_at, *inner_boundaries, closes_at}))]


def list_days_around(starts_at: datetime, ends_at: datetime, zone: ZoneInfo) -> list[date]:
    """Return the local days of the interval, with one more before and after."""
    first_day = starts_at.astimezone(zone).date()
    day_span = (ends_at.astimezone(zone).date() - first_day).days
    return [first_day + timedelta(days=offset) for offset in range(-1, day_span + 2)]


def find_consecutive_slots(
    hours: OpeningHours, starts_at: datetime, ends_at: datetime, zone: ZoneInfo
) -> list[Slot]:
    """Return the slots that cover the interval exactly, or [] if there are no such slots."""
    # Python compares and subtracts datetimes of one zone as wall-clock times.
    starts_at, ends_at = starts_at.astimezone(UTC), ends_at.astimezone(UTC)
    slots = [
        slot
        for day in list_days_around(starts_at, ends_at, zone)
        for slot in list_day_slots(hours, day, zone)
        if starts_at <= slot.starts_at and slot.ends_at <= ends_at
    ]
    covered_duration = sum((slot.ends_at - slot.starts_at for slot in slots), timedelta())
    return slots if covered_duration == ends_at - starts_at else []


def find_first_bookable_day(hours: OpeningHours, now: datetime, zone: ZoneInfo) -> date:
    """Return yesterday, today or tomorrow: the first with a slot that has not started."""
    yesterday, today, tomorrow = list_days_around(now, now, zone)
    for day in (yesterday, today):
        if any(slot.starts_at > now for slot in list_day_slots(hours, day, zone)):
            return day
    return tomorrow
