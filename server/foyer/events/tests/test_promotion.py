import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from foyer.core.errors import ConflictError
from foyer.delivery.tests.relay import MockRelay
from foyer.events.services import remove_attendee, set_rsvp, update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import (
    add_attendees,
    get_going_members,
    get_waitlist,
    list_recipients,
)
from foyer.members.services import remove_membership
from foyer.notifications.tests.factories import PushTokenFactory
from foyer.tenants.tests.factories import GroupFactory

pytestmark = pytest.mark.usefixtures("tenant")

EXITS = {
    "not_going": lambda event, member: set_rsvp(member, member, event.id, "not_going"),
    "cancelled": lambda event, member: set_rsvp(member, member, event.id, "cancelled"),
    "administrator": lambda event, member: remove_attendee(event.id, member.id),
    "removed_membership": lambda event, member: remove_membership(member),
}


@pytest.mark.parametrize("exit_event", EXITS.values(), ids=EXITS)
def test_exit_from_going_promotes_position_1_with_one_notification(exit_event):
    event = EventFactory(capacity=2)
    member_a, member_b, member_c, member_d = add_attendees(event, 4)

    exit_event(event, member_a)

    assert get_going_members(event) == {member_b, member_c}
    assert get_waitlist(event) == {1: member_d}
    assert list_recipients("event_promoted") == [member_c]


@pytest.mark.parametrize("exit_event", EXITS.values(), ids=EXITS)
def test_exit_from_waitlist_closes_gap(exit_event):
    event = EventFactory(capacity=0)
    first, second, third = add_attendees(event, 3)

    exit_event(event, second)

    assert get_waitlist(event) == {1: first, 2: third}


def test_promotion_sends_one_push(settings, django_capture_on_commit_callbacks):
    event = EventFactory(capacity=2)
    members = add_attendees(event, 4)
    tokens = [PushTokenFactory(user=member.user).token for member in members]

    with MockRelay() as relay, django_capture_on_commit_callbacks(execute=True):
        settings.PUSH_RELAY_URL = relay.url
        set_rsvp(members[0], members[0], event.id, "not_going")

    assert relay.list_accepted_tokens() == [tokens[2]]


def test_raising_capacity_promotes_in_order():
    event = EventFactory(capacity=2)
    members = add_attendees(event, 5)

    update_event(event.id, {"capacity": 4})

    assert get_going_members(event) == set(members[:4])
    assert get_waitlist(event) == {1: members[4]}
    assert set(list_recipients("event_promoted")) == set(members[2:4])


def test_removing_capacity_promotes_whole_waitlist():
    event = EventFactory(capacity=1)
    members = add_attendees(event, 3)

    update_event(event.id, {"capacity": None})

    assert get_going_members(event) == set(members)


def count_promotion_queries(waitlist_count):
    event = EventFactory(capacity=0)
    add_attendees(event, waitlist_count)
    with CaptureQueriesContext(connection) as queries:
        update_event(event.id, {"capacity": waitlist_count - 1})
    return len(queries)


def test_promotion_query_count_does_not_grow_with_waitlist():
    assert count_promotion_queries(16) == count_promotion_queries(6)


def create_overbooked_event():
    """Return an event of capacity 2 with four members going and one waitlisted, and the members."""
    event = EventFactory(capacity=2)
    members = add_attendees(event, 5)
    update_event(event.id, {"capacity": 4})
    update_event(event.id, {"capacity": 2})
    return event, members


def test_lowering_capacity_cancels_no_rsvp(member_client):
    event, _ = create_overbooked_event()

    body = member_client.get(f"/events/{event.id}").json()

    assert (body["acceptedCount"], body["remainingCapacity"]) == (4, 0)


def test_cancellation_above_capacity_promotes_no_rsvp():
    event, members = create_overbooked_event()

    set_rsvp(members[0], members[0], event.id, "not_going")

    assert get_waitlist(event) == {1: members[4]}


def test_member_outside_audience_is_not_promoted():
    event = EventFactory(capacity=0)
    _, group_member, _ = add_attendees(event, 3)
    group_member.group_ids = [GroupFactory().id]
    group_member.save()

    update_event(event.id, {"capacity": 1, "audience_group_ids": group_member.group_ids})

    assert get_going_members(event) == {group_member}


def test_raising_capacity_after_start_promotes_no_rsvp(time_machine):
    event = EventFactory(capacity=0)
    [member] = add_attendees(event, 1)
    time_machine.move_to(event.starts_at)

    update_event(event.id, {"capacity": 1})

    assert get_waitlist(event) == {1: member}


def test_release_after_start_changes_nothing(time_machine):
    event = EventFactory(capacity=1)
    attendee, _ = add_attendees(event, 2)
    time_machine.move_to(event.starts_at)

    remove_membership(attendee)

    assert get_going_members(event) == {attendee}


def test_remove_attendee_after_start_raises_rsvp_closed(time_machine):
    event = EventFactory()
    [attendee] = add_attendees(event, 1)
    time_machine.move_to(event.starts_at)

    with pytest.raises(ConflictError, match="rsvp_closed"):
        remove_attendee(event.id, attendee.id)
