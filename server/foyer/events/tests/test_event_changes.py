from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.services import cancel_events, delete_events, set_rsvp, update_event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.events.tests.helpers import add_attendees, list_recipients
from foyer.locations.tests.factories import SiteFactory
from foyer.members.organisations import update_active_tenant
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


@pytest.mark.parametrize("remove_events", [cancel_events, delete_events])
def test_removal_notifies_going_and_waitlisted(event, active_members, remove_events):
    remove_events([event.id])

    assert set(list_recipients("event_cancelled")) == active_members


@pytest.mark.parametrize("remove_events", [cancel_events, delete_events])
def test_removal_of_cancelled_event_does_not_notify_again(event, remove_events):
    attendees = add_attendees(event, 1)
    cancel_events([event.id])

    remove_events([event.id])

    assert list_recipients("event_cancelled") == attendees


def test_all_day_event_keeps_its_day_when_tenant_zone_changes(member_client):
    starts_at = datetime(2040, 1, 14, tzinfo=LONDON)
    ends_at = datetime(2040, 1, 15, tzinfo=LONDON)
    event = EventFactory(is_all_day=True, starts_at=starts_at, ends_at=ends_at)

    update_active_tenant({"time_zone": "Pacific/Auckland"})

    days = member_client.get(f"/events/{event.id}").json()["allDay"]
    assert days == {"firstDay": "2040-01-14", "lastDay": "2040-01-14"}
