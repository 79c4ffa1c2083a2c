"""Dates and counts as the organiser's pages word them, in the active time zone."""

from datetime import date, datetime

from django.template.defaultfilters import pluralize
from django.utils import timezone
from django.utils.dateformat import format as format_date

DAY_NAME_BY_OFFSET = {-1: "yesterday", 0: "today", 1: "tomorrow"}


def format_local_time(timestamp: datetime, format_string: str) -> str:
    return format_date(timezone.localtime(timestamp), format_string)


def format_short_day(day: date) -> str:
    return format_date(day, "D j M" if day.year == timezone.localdate().year else "D j M Y")


def format_start(starts_at: datetime, is_all_day: bool = False) -> str:
    time = "All day" if is_all_day else format_local_time(starts_at, "H:i")
    return f"{format_short_day(timezone.localdate(starts_at))} · {time}"


def format_relative_day(day: date, preposition: str = "") -> str:
    """Return "today", "Friday" or "Fri 12 Mar". `preposition` precedes the last two."""
    day_offset = (day - timezone.localdate()).days
    if day_offset in DAY_NAME_BY_OFFSET:
        return DAY_NAME_BY_OFFSET[day_offset]
    name = format_date(day, "l") if abs(day_offset) < 7 else format_short_day(day)
    return f"{preposition} {name}".strip()


def format_relative_time(timestamp: datetime) -> str:
    day = format_relative_day(timezone.localdate(timestamp), "on")
    return f"{day} at {format_local_time(timestamp, 'H:i')}"


def format_due_day(day: date | None) -> str:
    if day is None:
        return ""
    return f"{'Was due' if day < timezone.localdate() else 'Due'} {format_relative_day(day)}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{pluralize(count)}"
