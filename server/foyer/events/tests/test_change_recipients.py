from datetime import UTC, datetime, timedelta

import pytest

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.services import cancel_events, update_event
from foyer.events.tests.factories import EventFactory, RsvpFactory
from foyer.events.tests.helpers import add_attendees, get_going_members, list_recipients
from foyer.members.services import update_membership
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import GroupFactory

DAY = timedelta(days=1)


@pytest.fixture
def event(tenant):
    return EventFactory(capacity=1, starts_at=datetime(2040, 7, 5, 17, tzinfo=UTC))


def is_record_urgent():
    return NotificationRecord.objects.get().notification.is_urgent


def test_cancellation_reaches_member_without_reply(event, membership):
    cancel_events([event.id])

    assert list_recipients("event_cancelled") == [membership]


@pytest.mark.parametrize(("hours_to_start", "expected_urgency"), [(47, True), (49, False)])
def test_cancellation_without_reply_is_urgent_within_48_hours(
    event, membership, time_machine, hours_to_start, expected_urgency
):
    time_machine.move_to(event.starts_at - timedelta(hours=hours_to_start))

    cancel_events([event.id])

    assert is_record_urgent() is expected_urgency


def test_distant_cancellation_is_urgent_for_attendee(event):
    add_attendees(event, 1)

    cancel_events([event.id])

    assert is_record_urgent()


def test_move_to_another_day_reaches_member_who_declined(event):
    rsvp = RsvpFactory(event=event, status="not_going")

    update_event(event.id, {"starts_at": event.starts_at + DAY, "ends_at": event.ends_at + DAY})

    assert list_recipients("event_moved") == [rsvp.membership]


def test_promotion_names_date(event):
    add_attendees(event, 2)

    update_event(event.id, {"capacity": 2})

    assert get_bell_entry().body == "A place came free for Thu 5 Jul, 18:00–19:00"


def limit_audience(event, attendee, group_ids):
    update_event(event.id, {"audience_group_ids": group_ids})


def leave_group(event, attendee, group_ids):
    update_membership(attendee.id, {"group_ids": group_ids})
    update_event(event.id, {"audience_group_ids": group_ids})
    update_membership(attendee.id, {"group_ids": []})


@pytest.fixture(params=[limit_audience, leave_group])
def members_after_lost_access(request, event):
    """A member who was going and has lost access, and one who was waitlisted."""
    group_ids = [GroupFactory().id]
    attendee, waitlisted_member = add_attendees(event, 2)
    update_membership(waitlisted_member.id, {"group_ids": group_ids})
    request.param(event, attendee, group_ids)
    return attendee, waitlisted_member


def test_lost_access_advances_waitlist(event, members_after_lost_access):
    _, waitlisted_member = members_after_lost_access

    assert get_going_members(event) == {waitlisted_member}


def test_lost_access_notifies_member(members_after_lost_access):
    attendee, _ = members_after_lost_access

    assert list_recipients("event_cancelled") == [attendee]
