"""How the values of one date of a series reach its other dates. Nothing here saves a row."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from copy import copy
from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from django.core.exceptions import ValidationError
from django.db.models import TextChoices
from django.template.defaultfilters import date as format_date
from django.utils import timezone

from foyer.events.local_times import add_local_time, get_local_difference, move_period
from foyer.events.models import Event
from foyer.events.recurrence import (
    Repetition,
    build_recurrence,
    describe_recurrence,
    list_series_days,
    move_recurrence,
    move_series_day,
)
from foyer.tenants.models.scoped import INVALID_CHOICE_MESSAGE


class Scope(TextChoices):
    SINGLE = "single", "Only this date"
    FOLLOWING = "following", "This and the following dates"


class Aspect(StrEnum):
    """A part of an event that a date keeps once it was changed singly. The values are stored."""

    TITLE = auto()
    DESCRIPTION = auto()
    COVER = auto()
    TIME = auto()
    LOCATION = auto()
    CAPACITY = auto()
    AUDIENCE = auto()
    REPLY_BY = auto()
    DUTIES = auto()


# The aspects whose values are the same on every date.
FIELDS_BY_ASPECT = {
    Aspect.TITLE: ["title"],
    Aspect.DESCRIPTION: ["description"],
    Aspect.COVER: ["cover_image_id"],
    Aspect.LOCATION: ["site_id", "address"],
    Aspect.CAPACITY: ["capacity"],
    Aspect.AUDIENCE: ["audience_group_ids"],
}


def validate_scope(scope: str) -> None:
    if scope not in Scope.values:
        raise ValidationError({"scope": INVALID_CHOICE_MESSAGE})


def describe_series(event: Event) -> str:
    """Return the console's text, such as "Every Tuesday, until 3 April 2040"."""
    last_day = format_date(event.series_ends_on, "j F Y")
    return f"{describe_recurrence(event.recurrence)}, until {last_day}"


def group_by_series(events: Iterable[Event]) -> list[list[Event]]:
    """A single event is a group of its own."""
    groups = defaultdict(list)
    for event in events:
        groups[event.series_id or event.id].append(event)
    return list(groups.values())


def move_reply_by(event: Event, starts_at: datetime, zone: ZoneInfo) -> datetime | None:
    """Return the time that is as long before `starts_at` as `event.reply_by` is before `event`."""
    if event.reply_by is None:
        return None
    delta = get_local_difference(event.starts_at, starts_at, zone)
    return add_local_time(event.reply_by, delta, zone)


def read_aspects(event: Event, zone: ZoneInfo) -> dict[Aspect, Any]:
    reply_lead = event.reply_by and get_local_difference(event.reply_by, event.starts_at, zone)
    shared_values = {
        aspect: [getattr(event, name) for name in names]
        for aspect, names in FIELDS_BY_ASPECT.items()
    }
    return {
        **shared_values,
        Aspect.TIME: [event.starts_at, event.ends_at, event.is_all_day],
        Aspect.REPLY_BY: reply_lead,
    }


def find_changed_aspects(previous: Event, event: Event, zone: ZoneInfo) -> set[Aspect]:
    """Compare every aspect but DUTIES."""
    previous_values, values = read_aspects(previous, zone), read_aspects(event, zone)
    return {aspect for aspect in values if values[aspect] != previous_values[aspect]}


def build_repeats(first: Event, repetition: Repetition, zone: ZoneInfo) -> list[Event]:
    """Make the unsaved `first` the start of a series, and return the other dates."""
    first_day = timezone.localdate(first.starts_at, zone)
    first.recurrence = build_recurrence(repetition, first_day)
    days = list_series_days(repetition, first.recurrence, first_day)
    first.series_id, first.series_day, first.series_ends_on = uuid4(), first_day, days[-1]
    repeats = []
    for day in days[1:]:
        repeat = copy(first)
        repeat.id, repeat.series_day = uuid4(), day
        repeat.starts_at, repeat.ends_at = move_period(first.starts_at, first.ends_at, day, zone)
        repeat.reply_by = move_reply_by(first, repeat.starts_at, zone)
        repeats.append(repeat)
    return repeats


def get_series_day(event: Event) -> date:
    if event.series_day is None:
        raise ValueError(f"event_id={event.id} belongs to no series.")
    return event.series_day


def find_aspect_source(dates: Sequence[Event], aspect: Aspect) -> Event:
    """Return the last of `dates` that has the series' value of `aspect`, not one of its own."""
    attached_dates = [event for event in dates if aspect not in event.detached_aspects]
    return (attached_dates or dates)[-1]


def build_continuation(dates: Sequence[Event], day: date, zone: ZoneInfo) -> Event:
    """Return a new date on `day` for the series of `dates`, which are ordered by `series_day`."""
    event = Event(series_id=dates[-1].series_id, recurrence=dates[-1].recurrence, series_day=day)
    for aspect, names in FIELDS_BY_ASPECT.items():
        for name in names:
            setattr(event, name, getattr(find_aspect_source(dates, aspect), name))
    source = find_aspect_source(dates, Aspect.TIME)
    event.starts_at, event.ends_at = move_period(source.starts_at, source.ends_at, day, zone)
    event.is_all_day = source.is_all_day
    reply_source = find_aspect_source(dates, Aspect.REPLY_BY)
    event.reply_by = move_reply_by(reply_source, event.starts_at, zone)
    return event


def adopt_new_day(previous: Event, edited: Event, zone: ZoneInfo) -> None:
    """If `edited` moved to another day, change its rule so that the following dates move too."""
    day = timezone.localdate(edited.starts_at, zone)
    if day != timezone.localdate(previous.starts_at, zone):
        edited.recurrence = move_recurrence(previous.recurrence, get_series_day(previous), day)
        edited.series_day = day


def copy_aspects(
    previous: Event, edited: Event, later: Event, aspects: set[Aspect], zone: ZoneInfo
) -> None:
    """Apply to the `later` date the `aspects` in which `edited` differs from `previous`."""
    reply_source = edited if Aspect.REPLY_BY in aspects else copy(later)
    # A date with another rule was moved by an earlier edit, and stays on its day.
    if edited.series_day != previous.series_day and later.recurrence == previous.recurrence:
        later.recurrence = edited.recurrence
        later.series_day = move_series_day(
            get_series_day(later),
            get_series_day(previous),
            get_series_day(edited),
            edited.recurrence,
        )
    if Aspect.TIME in aspects:
        day = get_series_day(later)
        later.starts_at, later.ends_at = move_period(edited.starts_at, edited.ends_at, day, zone)
        later.is_all_day = edited.is_all_day
    later.reply_by = move_reply_by(reply_source, later.starts_at, zone)
    for aspect in aspects:
        for name in FIELDS_BY_ASPECT.get(aspect, []):
            setattr(later, name, getattr(edited, name))
