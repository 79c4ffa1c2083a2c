from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.models import Event
from foyer.events.services import cancel_event, create_event, delete_event, set_rsvp, update_event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.events.tests.helpers import add_attendees, list_recipients
from foyer.locations.tests.factories import SiteFactory
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import MembershipFactory

LONDON = ZoneInfo("Europe/London")

pytestmark = pytest.mark.usefixtures("tenant")


@pytest.fixture
def event():
    return EventFactory(capacity=1, starts_at=datetime(2040, 7, 5, 18, tzinfo=LONDON))


@pytest.fixture
def active_members(event):
    """One member going and one waitlisted. A third has declined."""
    declining_member = MembershipFactory()
    set_rsvp(declining_member, declining_member, event.id, "not_going")
    return set(add_attendees(event, 2))


@pytest.mark.parametrize("field_name", ["starts_at", "ends_at"])
def test_time_change_notifies_going_and_waitlisted(event, active_members, field_name):
    update_event(event.id, {field_name: event.starts_at + timedelta(minutes=30)})

    assert set(list_recipients("event_moved")) == active_members


def test_site_change_names_site_and_tenant_local_time(event):
    add_attendees(event, 1)

    update_event(event.id, {"site": SiteFactory(name="Clubhouse")})

    assert get_bell_entry().body == "Now Thu 5 Jul, 18:00–19:00 · Clubhouse"


def test_other_edits_have_no_recipients(event, active_members):
    update_event(event.id, {"title": "Renamed", "description": "New", "starts_at": event.starts_at})

    assert not NotificationRecord.objects.exists()


def test_correcting_past_event_has_no_recipients():
    event = RsvpFactory(event__starts_at=timezone.now() - timedelta(days=2)).event

    update_event(event.id, {"site": SiteFactory()})

    assert not NotificationRecord.objects.exists()


@pytest.mark.parametrize("remove_event", [cancel_event, delete_event])
def test_removal_notifies_going_and_waitlisted(event, active_members, remove_event):
    remove_event(event.id)

    assert set(list_recipients("event_cancelled")) == active_members


@pytest.mark.parametrize("remove_event", [cancel_event, delete_event])
def test_removal_of_cancelled_event_does_not_notify_again(event, remove_event):
    attendees = add_attendees(event, 1)
    cancel_event(event.id)

    remove_event(event.id)

    assert list_recipients("event_cancelled") == attendees


def create_series(starts_at, repeat_until, duration=timedelta(hours=1)):
    values = {"title": "Circuits", "starts_at": starts_at, "ends_at": starts_at + duration}
    create_event(values, should_notify=True, repeat_until=repeat_until)
    return Event.objects.order_by("starts_at")


def test_weekly_series_notifies_once(membership):
    create_series(datetime(2040, 3, 15, 18, tzinfo=LONDON), date(2040, 3, 29))

    assert list_recipients("event_published") == [membership]


def test_weekly_repeat_in_skipped_hour_keeps_duration():
    starts_at = datetime(2040, 3, 18, 1, 30, tzinfo=LONDON)
    duration = timedelta(minutes=30)

    _, repeat = create_series(starts_at, date(2040, 3, 25), duration)

    assert repeat.ends_at - repeat.starts_at == duration
