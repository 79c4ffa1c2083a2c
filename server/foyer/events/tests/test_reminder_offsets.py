from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.events.services import update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import put_rsvp


def get_offset(response):
    return response.json()["rsvp"]["reminderOffsetMin"]


def test_default_offset_is_one_hour(member_client):
    assert get_offset(put_rsvp(member_client, EventFactory(), "going")) == 60


@pytest.mark.parametrize("offset_min", [15, 1440, None])
def test_attend_applies_changed_default(member_client, offset_min):
    member_client.put("/me/reminder-preference", {"defaultOffsetMin": offset_min})

    assert get_offset(put_rsvp(member_client, EventFactory(), "going")) == offset_min


@pytest.mark.parametrize(("minutes_to_start", "expected_offset"), [(30, 15), (10, None)])
def test_passed_default_falls_back_to_shorter(member_client, minutes_to_start, expected_offset):
    event = EventFactory(starts_at=timezone.now() + timedelta(minutes=minutes_to_start))

    assert get_offset(put_rsvp(member_client, event, "going")) == expected_offset


@pytest.mark.parametrize("offset_min", [15, None])
def test_repeated_attend_keeps_chosen_offset(member_client, offset_min):
    event = EventFactory()
    put_rsvp(member_client, event, "going")
    put_rsvp(member_client, event, "going", reminderOffsetMin=offset_min)

    assert get_offset(put_rsvp(member_client, event, "going")) == offset_min


def test_promotion_keeps_offset(member_client):
    event = EventFactory(capacity=0)
    put_rsvp(member_client, event, "waitlisted", reminderOffsetMin=1440)

    update_event(event.id, {"capacity": 1})

    assert get_offset(member_client.get(f"/events/{event.id}")) == 1440


def test_decline_clears_offset(member_client):
    event = EventFactory()
    put_rsvp(member_client, event, "going")

    assert get_offset(put_rsvp(member_client, event, "not_going")) is None


@pytest.mark.parametrize("offset_min", [0, 30, -15, 10**12, "unset", [60]])
def test_invalid_offset_returns_field_error(member_client, offset_min):
    response = put_rsvp(member_client, EventFactory(), "going", reminderOffsetMin=offset_min)

    assert list(response.json()["fieldErrors"]) == ["reminderOffsetMin"]


def patch_offset(client, event, offset_min):
    return client.patch(f"/events/{event.id}/rsvp", {"reminderOffsetMin": offset_min})


def test_patch_changes_offset(member_client):
    event = EventFactory()
    put_rsvp(member_client, event, "going")

    assert get_offset(patch_offset(member_client, event, 15)) == 15


def test_patch_after_decline_on_another_device_keeps_status(member_client):
    event = EventFactory()
    put_rsvp(member_client, event, "not_going")

    assert patch_offset(member_client, event, 15).json()["rsvp"]["status"] == "not_going"


def postpone_event(event):
    delay = timedelta(days=1)
    update_event(event.id, {"starts_at": event.starts_at + delay, "ends_at": event.ends_at + delay})


@pytest.mark.parametrize("minutes_to_start", [10, 30])
def test_postponement_applies_default_that_had_passed(member_client, minutes_to_start):
    event = EventFactory(starts_at=timezone.now() + timedelta(minutes=minutes_to_start))
    put_rsvp(member_client, event, "going")

    postpone_event(event)

    assert get_offset(member_client.get(f"/events/{event.id}")) == 60


def test_postponement_keeps_reminder_that_member_turned_off(member_client):
    event = EventFactory(starts_at=timezone.now() + timedelta(minutes=30))
    put_rsvp(member_client, event, "going")
    patch_offset(member_client, event, None)

    postpone_event(event)

    assert get_offset(member_client.get(f"/events/{event.id}")) is None
