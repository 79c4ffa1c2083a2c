from dataclasses import asdict
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings, strategies

from foyer.bookings.models import Resource
from foyer.bookings.schedules import Schedule
from foyer.bookings.slots import OpeningHours, list_day_slots

LONDON = ZoneInfo("Europe/London")
WINTER_DAY = date(2030, 1, 14)
SHORT_DAY = date(2030, 3, 31)
LONG_DAY = date(2030, 10, 27)
CLOCK_CHANGES = [
    (LONDON, SHORT_DAY),
    (LONDON, LONG_DAY),
    (ZoneInfo("America/Havana"), date(2030, 3, 10)),
    (ZoneInfo("America/Havana"), date(2030, 11, 3)),
    (ZoneInfo("Australia/Lord_Howe"), date(2030, 4, 7)),
]


def build_hours(open_from, open_to, slot_minutes=60):
    return OpeningHours(time.fromisoformat(open_from), time.fromisoformat(open_to), slot_minutes)


def build_schedule(hours):
    return Schedule(Resource(**asdict(hours)), closures=[], zone=LONDON, today=WINTER_DAY)


def list_start_times(hours, day=WINTER_DAY):
    slots = list_day_slots(hours, day, LONDON)
    return [f"{slot.starts_at.astimezone(LONDON):%H:%M}" for slot in slots]


@pytest.mark.parametrize("day", [WINTER_DAY, SHORT_DAY, date(2030, 7, 1), LONG_DAY])
def test_slots_follow_wall_clock_time(day):
    assert list_start_times(build_hours("09:00", "12:00"), day) == ["09:00", "10:00", "11:00"]


def test_remainder_shorter_than_a_slot_is_not_offered():
    assert list_start_times(build_hours("09:00", "11:00", 45)) == ["09:00", "09:45"]


def test_hours_can_end_at_midnight():
    assert list_start_times(build_hours("22:00", "00:00")) == ["22:00", "23:00"]


def test_slots_after_midnight_belong_to_the_opening_day():
    assert list_start_times(build_hours("22:00", "02:00")) == ["22:00", "23:00", "00:00", "01:00"]


@pytest.mark.parametrize(
    ("day", "expected_count"), [(WINTER_DAY, 24), (SHORT_DAY, 23), (LONG_DAY, 25)]
)
def test_equal_times_offer_every_hour_of_the_day(day, expected_count):
    slots = list_day_slots(build_hours("00:00", "00:00"), day, LONDON)

    durations = [slot.ends_at - slot.starts_at for slot in slots]
    assert durations == [timedelta(hours=1)] * expected_count


@pytest.mark.parametrize("day", [SHORT_DAY, LONG_DAY])
def test_whole_day_slot_exists_on_clock_change_day(day):
    assert list_start_times(build_hours("00:00", "00:00", 1440), day) == ["00:00"]


@pytest.mark.parametrize("day", [SHORT_DAY, LONG_DAY])
def test_clock_change_does_not_shift_later_slots(day):
    assert list_start_times(build_hours("00:00", "06:00", 90), day)[-2:] == ["03:00", "04:30"]


def test_closing_time_that_clocks_skip_becomes_the_clock_change():
    [slot] = list_day_slots(build_hours("00:00", "01:30", 90), SHORT_DAY, LONDON)

    assert slot.ends_at.astimezone(LONDON).time() == time(2)


@settings(deadline=None, database=None)
@given(
    hours=strategies.builds(
        OpeningHours,
        strategies.builds(time, strategies.integers(0, 23), strategies.sampled_from([0, 20, 30])),
        strategies.builds(time, strategies.integers(0, 23), strategies.sampled_from([0, 20, 30])),
        strategies.sampled_from([15, 45, 60, 90, 720, 1440]),
    ),
    clock_change=strategies.sampled_from(CLOCK_CHANGES),
)
def test_slots_never_overlap_around_a_clock_change(hours, clock_change):
    zone, day = clock_change
    days = [day + timedelta(days=offset) for offset in (-1, 0, 1)]

    slots = [slot for day in days for slot in list_day_slots(hours, day, zone)]

    assert all(earlier.ends_at <= later.starts_at for earlier, later in pairwise(slots))


@pytest.mark.parametrize(
    ("hours", "expected_count"),
    [(build_hours("00:00", "00:00"), 14), (build_hours("08:00", "20:00"), 0)],
)
def test_overnight_interval_is_consecutive_only_without_closing(hours, expected_count):
    starts_at = datetime(2030, 1, 14, 19, tzinfo=LONDON)

    slots = build_schedule(hours).find_consecutive_slots(starts_at, starts_at + timedelta(hours=14))

    assert len(slots) == expected_count


@pytest.mark.parametrize(
    ("hours", "current_time", "expected_offset"),
    [
        (build_hours("22:00", "02:00"), time(0, 30), -1),
        (build_hours("08:00", "20:00"), time(18, 59), 0),
        (build_hours("08:00", "20:00"), time(19, 0), 1),
    ],
)
def test_first_bookable_day_has_a_future_slot(hours, current_time, expected_offset):
    now = datetime.combine(WINTER_DAY, current_time, LONDON)

    assert (build_schedule(hours).find_first_bookable_day(now) - WINTER_DAY).days == expected_offset
