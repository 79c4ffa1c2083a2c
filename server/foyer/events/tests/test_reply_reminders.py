from datetime import UTC, datetime, timedelta

import pytest

from foyer.events.jobs import send_due_reply_reminders
from foyer.events.services import cancel_events, set_rsvp, update_event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.events.tests.helpers import get_going_members, list_recipients

REPLY_BY = datetime(2040, 7, 3, 17, tzinfo=UTC)


@pytest.fixture
def event(membership):
    return EventFactory(starts_at=REPLY_BY + timedelta(days=5), reply_by=REPLY_BY)


@pytest.fixture
def run_scan(time_machine):
    def run_scan_before_deadline(hour_count):
        time_machine.move_to(REPLY_BY - timedelta(hours=hour_count))
        send_due_reply_reminders()
        return list_recipients("event_reply_due")

    return run_scan_before_deadline


def test_no_reminder_earlier_than_a_day_before(event, run_scan):
    assert run_scan(25) == []


def test_reminder_reaches_only_member_without_reply(event, membership, run_scan):
    RsvpFactory(event=event, status="not_going")

    assert run_scan(23) == [membership]


def test_reminder_is_sent_once(event, membership, run_scan):
    run_scan(23)
    update_event(event.id, {"title": "Renamed"})

    assert run_scan(22) == [membership]


def test_full_event_sends_no_reminder(event, run_scan):
    update_event(event.id, {"capacity": 0})

    assert run_scan(23) == []


def test_cancelled_event_sends_no_reminder(event, run_scan):
    cancel_events([event.id])

    assert run_scan(23) == []


def test_reply_after_deadline_is_accepted(event, membership, time_machine):
    time_machine.move_to(REPLY_BY + timedelta(days=1))

    set_rsvp(membership, membership, event.id, "going")

    assert get_going_members(event) == {membership}
