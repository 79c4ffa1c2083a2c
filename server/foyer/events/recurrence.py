"""The days of a series. Errors are keyed by the console form's field names."""

import calendar
import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, timedelta
from typing import TypedDict

from dateutil import relativedelta, rrule
from django import forms
from django.core.exceptions import ValidationError
from django.db.models import TextChoices
from django.utils.text import get_text_list

from foyer.core.validators import validate_text, validate_year
from foyer.core.writes import attribute_errors_to
from foyer.tenants.models.scoped import INVALID_CHOICE_MESSAGE

MAX_REPEAT_WEEKS = 104
MAX_SERIES_LENGTH = 366
SKIPPED_DAYS_MAX_LENGTH = 2000
LAST_WEEK = -1
ISO_WEEKDAYS = range(1, 8)
WEEK_NAMES = {1: "first", 2: "second", 3: "third", 4: "fourth", LAST_WEEK: "last"}


class Pattern(TextChoices):
    NONE = "none", "Doesn’t repeat"
    WEEKLY = "weekly", "Every week"
    EVERY_2_WEEKS = "every_2_weeks", "Every 2 weeks"
    EVERY_3_WEEKS = "every_3_weeks", "Every 3 weeks"
    EVERY_4_WEEKS = "every_4_weeks", "Every 4 weeks"
    EVERY_6_WEEKS = "every_6_weeks", "Every 6 weeks"
    MONTHLY = "monthly", "Every month, as in “first Tuesday”"
    MONTHLY_LAST = "monthly_last", "Every month, as in “last Tuesday”"


INTERVAL_WEEKS_BY_PATTERN: dict[str, int] = {
    Pattern.WEEKLY: 1,
    Pattern.EVERY_2_WEEKS: 2,
    Pattern.EVERY_3_WEEKS: 3,
    Pattern.EVERY_4_WEEKS: 4,
    Pattern.EVERY_6_WEEKS: 6,
}


class Recurrence(TypedDict):
    """Stored in `Event.recurrence`. One of `interval_weeks` and `week_of_month` is None."""

    weekdays: list[int]
    interval_weeks: int | None
    # 1 to 4, or LAST_WEEK.
    week_of_month: int | None


@dataclass(frozen=True)
class Repetition:
    """How an administrator asks a new event to repeat."""

    pattern: str = Pattern.NONE
    last_day: date | None = None
    # ISO weekdays. Empty means the weekday of the first date.
    weekdays: Collection[int] = ()
    # One "24/12/2040" or "24/12/2040 to 06/01/2041" per line.
    skipped_days: str = ""


def describe_recurrence(recurrence: Recurrence) -> str:
    """Return the console's text, such as "Every Tuesday and Thursday"."""
    days = get_text_list([calendar.day_name[day - 1] for day in recurrence["weekdays"]], "and")
    if week_of_month := recurrence["week_of_month"]:
        return f"The {WEEK_NAMES[week_of_month]} {days} of every month"
    interval_weeks = recurrence["interval_weeks"]
    return f"Every {days}" if interval_weeks == 1 else f"Every {interval_weeks} weeks on {days}"


def get_week_of_month(day: date) -> int:
    """A fifth week counts as the last, because most months have none."""
    week_number = (day.day - 1) // 7 + 1
    return LAST_WEEK if week_number == 5 else week_number


def is_in_last_week(day: date) -> bool:
    return (day + timedelta(weeks=1)).month != day.month


def validate_last_day(first_day: date, last_day: date | None) -> None:
    if last_day is None or last_day < first_day:
        raise ValidationError("Choose a day after the first event.")
    if last_day - first_day > timedelta(weeks=MAX_REPEAT_WEEKS):
        raise ValidationError(f"An event can repeat for up to {MAX_REPEAT_WEEKS} weeks.")
    validate_year(last_day)


def validate_repetition(repetition: Repetition) -> None:
    if repetition.pattern not in Pattern.values:
        raise ValidationError({"repeat_pattern": INVALID_CHOICE_MESSAGE})
    if any(weekday not in ISO_WEEKDAYS for weekday in repetition.weekdays):
        raise ValidationError({"repeat_weekdays": INVALID_CHOICE_MESSAGE})
    with attribute_errors_to("skipped_days"):
        validate_text(repetition.skipped_days, SKIPPED_DAYS_MAX_LENGTH)


def build_recurrence(repetition: Repetition, first_day: date) -> Recurrence:
    weekdays = [first_day.isoweekday()]
    if interval_weeks := INTERVAL_WEEKS_BY_PATTERN.get(repetition.pattern):
        weekdays = sorted(set(repetition.weekdays)) or weekdays
        if first_day.isoweekday() not in weekdays:
            message = f"The first date is a {first_day:%A}. Tick it, or start on another day."
            raise ValidationError({"repeat_weekdays": message})
        return Recurrence(weekdays=weekdays, interval_weeks=interval_weeks, week_of_month=None)

    is_last = repetition.pattern == Pattern.MONTHLY_LAST
    if is_last and not is_in_last_week(first_day):
        message = f"The first date isn’t the last {first_day:%A} of its month."
        raise ValidationError({"repeat_pattern": message})
    week_of_month = LAST_WEEK if is_last else get_week_of_month(first_day)
    return Recurrence(weekdays=weekdays, interval_weeks=None, week_of_month=week_of_month)


def parse_day_range(entry: str) -> tuple[date, date]:
    # A hyphen without spaces is part of an ISO date.
    texts = re.split(r" to | - |[–—]", entry, maxsplit=1)
    parse_day = forms.DateField().clean
    try:
        return parse_day(texts[0]), parse_day(texts[-1])
    except ValidationError:
        raise ValidationError(f"“{entry}” isn’t a date such as 24/12/2040.") from None


def remove_skipped_days(days: list[date], text: str) -> list[date]:
    skipped_days: set[date] = set()
    for entry in filter(None, map(str.strip, re.split(r"[\n,;]", text))):
        range_start, range_end = parse_day_range(entry)
        matching_days = {day for day in days if range_start <= day <= range_end}
        if not matching_days:
            raise ValidationError(f"The event doesn’t take place on “{entry}”.")
        skipped_days |= matching_days
    return [day for day in days if day not in skipped_days]


def list_rule_days(recurrence: Recurrence, first_day: date, last_day: date | None) -> list[date]:
    """`interval_weeks` counts from the week of `first_day`."""
    week_of_month = recurrence["week_of_month"]
    rule = rrule.rrule(
        rrule.MONTHLY if week_of_month else rrule.WEEKLY,
        dtstart=first_day,
        until=last_day,
        interval=recurrence["interval_weeks"] or 1,
        byweekday=[rrule.weekday(day - 1, week_of_month) for day in recurrence["weekdays"]],
    )
    return [midnight.date() for midnight in rule]


def validate_series_length(date_count: int) -> None:
    if date_count > MAX_SERIES_LENGTH:
        message = f"That makes {date_count} dates. A series can have up to {MAX_SERIES_LENGTH}."
        raise ValidationError({"repeat_until": message})


def list_series_days(repetition: Repetition, recurrence: Recurrence, first_day: date) -> list[date]:
    """Return every day of a new series, starting with `first_day`."""
    with attribute_errors_to("repeat_until"):
        validate_last_day(first_day, repetition.last_day)
    rule_days = list_rule_days(recurrence, first_day, repetition.last_day)
    with attribute_errors_to("skipped_days"):
        days = remove_skipped_days(rule_days, repetition.skipped_days)
        if first_day not in days:
            raise ValidationError("The first date can’t be left out. Start on a later one.")
    validate_series_length(len(days))
    return days


def list_continued_days(recurrence: Recurrence, days: list[date], last_day: date) -> list[date]:
    """Return the days of `recurrence` that follow its stored `days`, up to `last_day`.

    Each weekday continues from its own last date, because a move can put it in other weeks.
    """
    continued_days = []
    for weekday in recurrence["weekdays"]:
        anchor_day = max((day for day in days if day.isoweekday() == weekday), default=max(days))
        weekday_recurrence: Recurrence = {**recurrence, "weekdays": [weekday]}
        continued_days += list_rule_days(weekday_recurrence, anchor_day, last_day)
    return sorted(day for day in continued_days if day > max(days))


def move_recurrence(recurrence: Recurrence, old_day: date, new_day: date) -> Recurrence:
    """Return the rule of a series whose date on `old_day` moves, with its like, to `new_day`."""
    other_weekdays = set(recurrence["weekdays"]) - {old_day.isoweekday()}
    if new_day.isoweekday() in other_weekdays:
        raise ValidationError({"starts_at": f"This series is on {new_day:%A}s already."})
    week_of_month = recurrence["week_of_month"]
    if week_of_month and not (week_of_month == LAST_WEEK and is_in_last_week(new_day)):
        week_of_month = get_week_of_month(new_day)
    return Recurrence(
        weekdays=sorted({*other_weekdays, new_day.isoweekday()}),
        interval_weeks=recurrence["interval_weeks"],
        week_of_month=week_of_month,
    )


def move_series_day(day: date, old_day: date, new_day: date, recurrence: Recurrence) -> date:
    """Return where `day` goes when `old_day` moves to `new_day`. `recurrence` is the new rule.

    In a series on several weekdays, only the dates on the weekday of `old_day` move.
    """
    if week_of_month := recurrence["week_of_month"]:
        return day + relativedelta.relativedelta(
            months=(new_day.year - old_day.year) * 12 + new_day.month - old_day.month,
            day=31 if week_of_month == LAST_WEEK else 1,
            weekday=rrule.weekday(new_day.weekday(), week_of_month),
        )
    return day + (new_day - old_day) if day.weekday() == old_day.weekday() else day
