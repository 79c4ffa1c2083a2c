"""An all-day plan starts at midnight, and is reminded in the daytime before it."""

from datetime import datetime, time, timedelta

import pytest
from django.utils import timezone

from foyer.bookings.tests.factories import BookingFactory
from foyer.events.tests.factories import DutyClaimFactory, EventFactory, RsvpFactory
from foyer.reminders.tests.helpers import HOUR, SECOND, list_plan_values, put_offset

DAY = timedelta(days=1)


@pytest.fixture
def midnight(membership):
    day = timezone.now().date() + 3 * DAY
    return datetime.combine(day, time.min, membership.tenant.zone_info)


@pytest.fixture
def event(midnight):
    return EventFactory(starts_at=midnight, ends_at=midnight + DAY, is_all_day=True)


@pytest.fixture
def rsvp(membership, event):
    return RsvpFactory(membership=membership, event=event)


@pytest.fixture
def duty_claim(membership, event):
    return DutyClaimFactory(membership=membership, duty__event=event)


@pytest.fixture
def booking(membership, midnight):
    period = {"starts_at": midnight, "ends_at": midnight + DAY}
    return BookingFactory(membership=membership, resource__is_by_the_day=True, **period)


@pytest.fixture(params=["rsvp", "duty_claim", "booking"])
def commitment(request, membership):
    return request.getfixturevalue(request.param)


def put_default(client, offset_min):
    return client.put("/me/reminder-preference", {"defaultOffsetMin": offset_min})


def test_plan_is_listed_as_all_day(commitment, member_client):
    assert list_plan_values(member_client, "isAllDay") == [True]


def test_default_reminder_is_sent_once_at_18_00(commitment, midnight, scan_at):
    timestamps = [midnight - 6 * HOUR - SECOND, midnight - 6 * HOUR, midnight - HOUR]

    assert list(map(scan_at, timestamps)) == [[], [True], []]


def test_default_of_a_day_is_sent_at_09_00(membership, member_client, event, midnight, scan_at):
    put_default(member_client, 1440)
    RsvpFactory(membership=membership, event=event)

    assert list(map(scan_at, [midnight - DAY, midnight - 15 * HOUR])) == [[], [True]]


def test_rsvp_after_18_00_has_no_reminder(membership, event, midnight, time_machine, scan_at):
    time_machine.move_to(midnight - 5 * HOUR)
    RsvpFactory(membership=membership, event=event)

    assert scan_at(midnight - SECOND) == []


@pytest.mark.parametrize(
    ("default_offset_min", "expected_offset_min"), [(None, None), (15, 360), (60, 360), (1440, 900)]
)
def test_rsvp_response_has_offset_for_default(
    member_client, event, default_offset_min, expected_offset_min
):
    put_default(member_client, default_offset_min)

    response = member_client.put(f"/events/{event.id}/rsvp", {"status": "going"})

    assert response.json()["rsvp"]["reminderOffsetMin"] == expected_offset_min


@pytest.mark.parametrize("offset_min", [60, 900])
def test_chosen_offset_replaces_default(rsvp, member_client, offset_min):
    put_offset(member_client, "event", rsvp.event_id, offset_min)

    assert list_plan_values(member_client, "reminderOffsetMin") == [offset_min]


def test_all_day_offset_is_refused_as_default(member_client):
    assert put_default(member_client, 360).status_code == 400
