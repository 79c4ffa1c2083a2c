from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from foyer.events.models import Event
from foyer.events.recurrence import Repetition
from foyer.events.services import create_event, set_rsvp, set_series_rsvps, update_event
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import MembershipFactory

LONDON = ZoneInfo("Europe/London")
# The clocks in London go forward on 25 March 2040, between the second and the third Tuesday.
SERIES_VALUES = {
    "title": "Circuits",
    "starts_at": datetime(2040, 3, 13, 18, tzinfo=LONDON),
    "ends_at": datetime(2040, 3, 13, 19, tzinfo=LONDON),
}
FOURTH_TUESDAY = date(2040, 4, 3)


def put_rsvp(client, event, status, **fields):
    return client.put(f"/events/{event.id}/rsvp", {"status": status, **fields})


def add_attendees(event, member_count):
    """Return new members who are going, or waitlisted in order once `event` is full."""
    memberships = MembershipFactory.create_batch(member_count)
    for membership in memberships:
        set_rsvp(membership, membership, event.id, "waitlisted")
    return memberships


def get_going_members(event):
    return {rsvp.membership for rsvp in event.rsvps.filter(status="going")}


def get_waitlist(event):
    """Return the waitlisted members by position."""
    rsvps = event.rsvps.filter(status="waitlisted")
    return {rsvp.waitlist_position: rsvp.membership for rsvp in rsvps}


def list_recipients(kind):
    return [
        record.membership for record in NotificationRecord.objects.filter(notification__kind=kind)
    ]


def create_series(
    pattern="weekly", last_day=FOURTH_TUESDAY, weekdays=(), should_notify=False, **values
):
    repetition = Repetition(pattern, last_day, weekdays)
    first = create_event(SERIES_VALUES | values, repetition=repetition, should_notify=should_notify)
    return list(Event.objects.filter(series_id=first.series_id).order_by("starts_at"))


def move_event(event, scope, **delta):
    changes = {name: getattr(event, name) + timedelta(**delta) for name in ("starts_at", "ends_at")}
    update_event(event.id, changes, scope=scope)


def attend_series(membership, dates):
    set_series_rsvps(membership, membership, dates[0].id, [event.id for event in dates], "going")


def put_series_rsvp(client, dates, status):
    body = {"status": status, "eventIds": [str(event.id) for event in dates]}
    return client.put(f"/events/{dates[0].id}/series/rsvp", body)


def list_values(field_name):
    """Return a value of every event, earliest event first."""
    return list(Event.objects.order_by("starts_at").values_list(field_name, flat=True))


def list_local_times(field_name="starts_at"):
    return [f"{value.astimezone(LONDON):%d %b %H:%M}" for value in list_values(field_name)]
