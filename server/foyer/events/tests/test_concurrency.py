from datetime import timedelta
from functools import partial
from operator import call

import pytest

from foyer.delivery.jobs import send_due_reminders
from foyer.events.tests.factories import DutyFactory, EventFactory
from foyer.events.tests.helpers import (
    add_attendees,
    create_series,
    get_going_members,
    get_waitlist,
    list_recipients,
    list_values,
    put_rsvp,
    put_series_rsvp,
)
from foyer.members.services import remove_membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import create_member_client
from tests.concurrency import map_concurrently

pytestmark = [pytest.mark.django_db(transaction=True), pytest.mark.usefixtures("tenant")]


def put_rsvps_concurrently(event, memberships, status):
    clients = [create_member_client(membership) for membership in memberships]
    responses = map_concurrently(partial(put_rsvp, event=event, status=status), clients)
    event.refresh_from_db()
    return sorted(response.status_code for response in responses)


def test_ten_attend_requests_for_capacity_1_accept_one():
    event = EventFactory(capacity=1)

    status_codes = put_rsvps_concurrently(event, MembershipFactory.create_batch(10), "going")

    assert status_codes == [200] + [409] * 9
    assert event.accepted_count == len(get_going_members(event)) == 1


def test_join_waitlist_requests_get_consecutive_positions():
    event = EventFactory(capacity=2)

    put_rsvps_concurrently(event, MembershipFactory.create_batch(6), "waitlisted")

    assert sorted(get_waitlist(event)) == [1, 2, 3, 4]


def test_duplicate_attend_requests_count_once():
    event = EventFactory(capacity=3)

    status_codes = put_rsvps_concurrently(event, [MembershipFactory()] * 5, "going")

    assert status_codes == [200] * 5
    assert event.accepted_count == 1


def test_cancellations_promote_one_member_each():
    event = EventFactory(capacity=3)
    members = add_attendees(event, 7)

    put_rsvps_concurrently(event, members[:3], "not_going")

    assert get_going_members(event) == set(members[3:6])
    assert get_waitlist(event) == {1: members[6]}


def test_overlapping_scans_send_one_reminder(time_machine):
    event = EventFactory()
    attendees = add_attendees(event, 1)
    time_machine.move_to(event.starts_at - timedelta(minutes=59))

    map_concurrently(call, [send_due_reminders] * 4)

    assert list_recipients("event_reminder") == attendees


def test_removal_during_reply_leaves_no_attendee(tenant):
    event = EventFactory()

    for membership in MembershipFactory.create_batch(15):
        send_reply = partial(put_rsvp, create_member_client(membership), event, "going")
        remove_member = partial(activate_tenant(tenant.id)(remove_membership), membership)
        map_concurrently(call, [send_reply, remove_member])

    assert get_going_members(event) == set()


def test_series_replies_in_opposite_orders_do_not_deadlock():
    dates = create_series(weekdays=[2, 3, 4, 5])
    requests = [
        partial(put_series_rsvp, create_member_client(MembershipFactory()), ordered_dates, "going")
        for ordered_dates in (dates, dates[::-1])
    ]

    map_concurrently(call, requests)

    assert set(list_values("accepted_count")) == {2}


def test_twenty_claims_for_capacity_2_accept_two():
    duty = DutyFactory(capacity=2)
    clients = [create_member_client(member) for member in MembershipFactory.create_batch(20)]

    responses = map_concurrently(lambda client: client.put(f"/duties/{duty.id}/claim"), clients)

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 18
    assert duty.claims.count() == 2
