"""What a deletion or cancellation does to related rows, as counts and dates."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime

from django.db.models import Max, Min, QuerySet
from django.utils import timezone
from django.utils.dateformat import format as format_date

from foyer.console.formats.en_GB.formats import DATE_FORMAT, DATETIME_FORMAT


@dataclass(frozen=True)
class Effect:
    """One line of a confirmation, such as "Bookings that are cancelled: 3 (4 Jul 2040)".

    The rows are counted and never named, because they can be private to a member.
    """

    label: str
    rows: QuerySet
    date_field: str | None = None


def format_day(value: date) -> str:
    return format_date(timezone.localdate(value) if isinstance(value, datetime) else value, "j M Y")


def format_day_and_time(value: date) -> str:
    if isinstance(value, datetime):
        return format_date(timezone.localtime(value), DATETIME_FORMAT)
    return format_date(value, DATE_FORMAT)


def format_day_range(first_day: date, last_day: date) -> str:
    days = [first_day] if first_day == last_day else [first_day, last_day]
    return " – ".join(map(format_day_and_time, days))


def describe_period(rows: QuerySet, date_field: str) -> str:
    period = rows.aggregate(first=Min(date_field), last=Max(date_field))
    if period["first"] is None:
        return ""
    first_day, last_day = format_day(period["first"]), format_day(period["last"])
    return f" ({first_day})" if first_day == last_day else f" ({first_day} to {last_day})"


def describe_effects(effects: Iterable[Effect]) -> list[str]:
    """Return a line for each of `effects` that has rows."""
    lines = []
    for effect in effects:
        if row_count := effect.rows.count():
            period = describe_period(effect.rows, effect.date_field) if effect.date_field else ""
            lines.append(f"{effect.label}: {row_count:,}{period}")
    return lines
