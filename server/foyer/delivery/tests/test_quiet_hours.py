from datetime import time, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from foyer.delivery.quiet_hours import is_in_daily_period
from foyer.delivery.tests.entries import list_bell_entries
from foyer.delivery.tests.examples import send_example
from foyer.events.notifications import EVENT_REPLY_DUE
from foyer.events.services.cancellation import cancel_events
from foyer.events.services.replies import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.news.services import create_post
from foyer.notifications.services import set_quiet_hours

PATH = "/me/quiet-hours"
PHONE_ZONE = "Australia/Sydney"


def publish_post(**values):
    create_post({"title": "Closed", "body_html": "<p>Flood</p>", **values}, should_notify=True)


def set_current_quiet_hours(user, time_zone, is_enabled=True):
    now = timezone.localtime(timezone=ZoneInfo(time_zone))
    margin = timedelta(hours=1)
    set_quiet_hours(user, is_enabled, (now - margin).time(), (now + margin).time())


def list_pushed_kinds(relay):
    pushes = [push for push in relay.accepted_notifications if "title" in push]
    return [push["data"]["body"]["kind"] for push in pushes]


@pytest.fixture
def quiet_device(membership, push_token, relay):
    membership.user.device_sessions.update(time_zone=PHONE_ZONE)
    set_current_quiet_hours(membership.user, PHONE_ZONE)


@pytest.mark.parametrize(
    ("hour", "start_hour", "end_hour", "expected"),
    [
        (21, 22, 7, False),
        (22, 22, 7, True),
        (3, 22, 7, True),
        (7, 22, 7, False),
        (9, 8, 16, True),
        (17, 8, 16, False),
    ],
)
def test_daily_period(hour, start_hour, end_hour, expected):
    assert is_in_daily_period(time(hour), time(start_hour), time(end_hour)) is expected


def test_post_in_quiet_hours_only_fills_bell(quiet_device, relay, run_delivery, mailoutbox):
    publish_post()

    run_delivery(run_count=2)

    assert [entry.title for entry in list_bell_entries()] == ["Closed"]
    assert relay.accepted_notifications == mailoutbox == []


def test_cancellation_in_quiet_hours_is_pushed(membership, quiet_device, relay, run_delivery):
    event = EventFactory()
    set_rsvp(membership, membership, event.id, "going")
    cancel_events([event.id])

    run_delivery()

    assert list_pushed_kinds(relay) == ["event_cancelled"]


def test_urgent_post_in_quiet_hours_is_pushed(quiet_device, relay, run_delivery):
    publish_post(is_urgent=True)

    run_delivery()

    assert list_pushed_kinds(relay) == ["post_urgent"]


def test_skipped_push_causes_no_email(membership, quiet_device, run_delivery, mailoutbox):
    send_example(EVENT_REPLY_DUE, membership)

    run_delivery()

    assert mailoutbox == []


def test_quiet_hours_ignore_tenant_zone(tenant, membership, quiet_device, relay, run_delivery):
    set_current_quiet_hours(membership.user, tenant.time_zone)
    publish_post()

    run_delivery()

    assert list_pushed_kinds(relay) == ["post_published"]


def test_disabled_quiet_hours_skip_nothing(membership, quiet_device, relay, run_delivery):
    set_current_quiet_hours(membership.user, PHONE_ZONE, is_enabled=False)
    publish_post()

    run_delivery()

    assert list_pushed_kinds(relay) == ["post_published"]


def test_preferences_return_saved_quiet_hours(member_client):
    quiet_hours = {"isEnabled": True, "startTime": "21:30", "endTime": "06:00"}

    member_client.put(PATH, quiet_hours)

    assert member_client.get("/notifications/preferences").json()["quietHours"] == quiet_hours


def test_put_rejects_equal_times(member_client):
    response = member_client.put(PATH, {"isEnabled": True, "startTime": "7:00", "endTime": "7:00"})

    assert list(response.json()["fieldErrors"]) == ["endTime"]
