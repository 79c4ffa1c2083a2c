import pytest
from django.utils import timezone

from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import add_attendees, get_waitlist, put_rsvp
from foyer.tenants.tests.factories import GroupFactory


def get_error(response):
    return response.status_code, response.json()["code"]


def test_attend_decrements_remaining_capacity(member_client):
    response = put_rsvp(member_client, EventFactory(capacity=3), "going")

    assert response.json()["remainingCapacity"] == 2


def test_attend_query_count(member_client, django_assert_num_queries):
    event = EventFactory(capacity=3)

    # Authentication, savepoint, 2 locks, RSVP, insert, counts, 2 for faces, release, 3 to respond.
    with django_assert_num_queries(13):
        put_rsvp(member_client, event, "going")


def test_attend_on_full_event_returns_event_full(member_client):
    event = EventFactory(capacity=1)
    add_attendees(event, 1)

    assert get_error(put_rsvp(member_client, event, "going")) == (409, "event_full")


def test_join_waitlist_on_event_with_remaining_capacity_sets_going(member_client):
    response = put_rsvp(member_client, EventFactory(capacity=1), "waitlisted")

    assert response.json()["rsvp"]["status"] == "going"


def test_join_waitlist_takes_next_position(member_client):
    event = EventFactory(capacity=1)
    add_attendees(event, 2)

    assert put_rsvp(member_client, event, "waitlisted").json()["rsvp"]["waitlistPosition"] == 2


@pytest.mark.parametrize(("status", "earlier_count"), [("going", 0), ("waitlisted", 1)])
def test_repeated_request_changes_nothing(member_client, status, earlier_count):
    event = EventFactory(capacity=1)
    add_attendees(event, earlier_count)
    put_rsvp(member_client, event, status)
    add_attendees(event, 1)
    expected_rows = set(event.rsvps.values_list())
    expected_body = member_client.get(f"/events/{event.id}").json()

    response = put_rsvp(member_client, event, status)

    assert response.json() == expected_body
    assert set(event.rsvps.values_list()) == expected_rows


@pytest.mark.parametrize("status", ["cancelled", "not_going"])
def test_leaving_waitlist_sets_cancelled(member_client, status):
    event = EventFactory(capacity=0)
    put_rsvp(member_client, event, "waitlisted")

    assert put_rsvp(member_client, event, status).json()["rsvp"]["status"] == "cancelled"


def test_leaving_waitlist_forfeits_position(membership, member_client):
    event = EventFactory(capacity=0)
    put_rsvp(member_client, event, "waitlisted")
    [later_member] = add_attendees(event, 1)

    put_rsvp(member_client, event, "cancelled")
    put_rsvp(member_client, event, "waitlisted")

    assert get_waitlist(event) == {1: later_member, 2: membership}


@pytest.mark.parametrize("status", ["going", "not_going", "waitlisted", "cancelled"])
def test_rsvp_after_start_returns_rsvp_closed(member_client, status):
    event = EventFactory(starts_at=timezone.now())

    assert get_error(put_rsvp(member_client, event, status)) == (409, "rsvp_closed")


def test_rsvp_to_cancelled_event_returns_rsvp_closed(member_client):
    event = EventFactory(cancelled_at=timezone.now())

    assert get_error(put_rsvp(member_client, event, "going")) == (409, "rsvp_closed")


def test_rsvp_outside_audience_returns_404(member_client):
    event = EventFactory(audience_group_ids=[GroupFactory().id])

    assert put_rsvp(member_client, event, "going").status_code == 404


def test_unknown_status_returns_field_error(member_client):
    response = put_rsvp(member_client, EventFactory(), "maybe")

    assert response.json()["fieldErrors"] == {"status": ['"maybe" is not a valid choice.']}
