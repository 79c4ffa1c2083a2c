"""The slot grid: opening hours in wall-clock time, converted to intervals in UTC.

A day's slots run from its opening to the next closing, which can be after midnight.
"""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

MINUTES_PER_DAY = 24 * 60
ONE_DAY = timedelta(days=1)


class Slot(NamedTuple):
    starts_at: datetime
    ends_at: datetime


def resolve_wall_time(wall_time: datetime) -> datetime:
    """Return the UTC instant of `wall_time`, or of the clock change that skips it."""
    while wall_time.replace(fold=1).astimezone(UTC) < wall_time.astimezone(UTC):
        wall_time += timedelta(minutes=1)
    return wall_time.astimezone(UTC)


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

    def get_open_period(self, day: date, zone: tzinfo) -> Slot:
        opening_time = datetime.combine(day, self.open_from, zone)
        closing_time = opening_time + timedelta(minutes=self.open_minutes)
        return Slot(resolve_wall_time(opening_time), resolve_wall_time(closing_time))


def list_boundary_instants(wall_time: datetime, slot_length: timedelta) -> list[datetime]:
    """Return the UTC instants of the slot boundary at `wall_time`.

    A time that a clock change skips has none. A repeated time has two, provided that
    `slot_length` fits between them.
    """
    first, second = (wall_time.replace(fold=fold).astimezone(UTC) for fold in (0, 1))
    if second < first:
        return []
    return [first, second] if second - first >= slot_length else [first]


# Most resources of a list have the same hours.
@lru_cache
def list_day_slots(hours: OpeningHours, day: date, zone: ZoneInfo) -> tuple[Slot, ...]:
    """Return the slots of `day` in order. A remainder shorter than one slot is not offered."""
    slot_length = timedelta(minutes=hours.slot_minutes)
    slot_count = hours.open_minutes // hours.slot_minutes
    # Adding to a datetime with a ZoneInfo is wall-clock arithmetic.
    opening_time = datetime.combine(day, hours.open_from, zone)
    wall_times = [opening_time + index * slot_length for index in range(slot_count + 1)]
    opens_at, closes_at = resolve_wall_time(wall_times[0]), resolve_wall_time(wall_times[-1])
    inner_boundaries = [
        instant
        for wall_time in wall_times
        for instant in list_boundary_instants(wall_time, slot_length)
        if opens_at < instant < closes_at
    ]
    return tuple(Slot(*pair) for pair in pairwise(sorted({opens_at, *inner_boundaries, closes_at})))


def list_days(first_day: date, last_day: date) -> list[date]:
    return [first_day + timedelta(days=offset) for offset in range((last_day - first_day).days + 1)]


def list_days_around(starts_at: datetime, ends_at: datetime, zone: ZoneInfo) -> list[date]:
    """Return the local days of the interval, with one more before and after."""
    first_day, last_day = starts_at.astimezone(zone).date(), ends_at.astimezone(zone).date()
    return list_days(first_day - ONE_DAY, last_day + ONE_DAY)
