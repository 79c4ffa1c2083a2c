"""Writes iCalendar (RFC 5545), with times in UTC."""

from collections.abc import Iterable
from datetime import datetime, timedelta

import icalendar

from foyer.calendar_feed.queries import FeedEntry
from foyer.notifications.kinds import join_details
from foyer.tenants.formatting import Formatter

REFRESH_INTERVAL = timedelta(hours=1)


def build_component(entry: FeedEntry, formatter: Formatter, now: datetime) -> icalendar.Event:
    component = icalendar.Event()
    component.add("uid", str(entry.id))
    component.add("dtstamp", now)
    component.add("sequence", entry.sequence)
    component.add("summary", join_details(entry.title, formatter.format_list(entry.names)))
    component.add("dtstart", entry.period[0])
    component.add("dtend", entry.period[1])
    component.add("status", "CANCELLED" if entry.is_cancelled else "CONFIRMED")
    if entry.location:
        component.add("location", entry.location)
    return component


def render_calendar(
    name: str, entries: Iterable[FeedEntry], formatter: Formatter, now: datetime
) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("prodid", "-//Foyer//Calendar feed//EN")
    calendar.add("version", "2.0")
    calendar.add("method", "PUBLISH")
    calendar.add("name", name)
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"VALUE": "DURATION"})
    # The name, for calendars that predate RFC 7986.
    calendar.add("x-wr-calname", icalendar.vText(name))
    for entry in entries:
        calendar.add_component(build_component(entry, formatter, now))
    return calendar.to_ical()
