"""Who can book, how far ahead and how much."""

from datetime import UTC, datetime, timedelta

import pytest
from django.core.exceptions import ValidationError

from foyer.bookings.services import MAX_HELD_DURATION, create_booking_as_admin
from foyer.bookings.tests.factories import BookingFactory, ResourceFactory
from foyer.bookings.tests.requests import post_booking, post_day_booking
from foyer.core.errors import ConflictError
from foyer.delivery.tests.entries import get_bell_entry
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory
from tests.clients import create_member_client
from tests.concurrency import map_concurrently

START = datetime(2030, 1, 15, 10, tzinfo=UTC)


def book_as_admin(resource, membership):
    times = {"starts_at": START, "ends_at": START + timedelta(hours=1)}
    values = {"resource": resource, "membership": membership, **times}
    return create_booking_as_admin(MembershipFactory(role="admin"), values)


@pytest.fixture
def group_resource(tenant):
    return ResourceFactory(audience_group_ids=[GroupFactory().id])


def test_resource_is_not_listed_outside_its_audience(member_client, group_resource):
    assert member_client.get("/resources").json()["results"] == []


def test_booking_outside_the_audience_returns_404(member_client, group_resource):
    assert post_booking(member_client, group_resource).status_code == 404


def test_member_of_the_audience_can_book(group_resource):
    client = create_member_client(MembershipFactory(group_ids=group_resource.audience_group_ids))

    assert post_booking(client, group_resource).status_code == 201


def test_last_day_of_the_horizon_can_be_booked(member_client):
    resource = ResourceFactory(is_by_the_day=True, horizon_days=2)

    assert post_day_booking(member_client, resource, "2030-01-16", "2030-01-17").status_code == 201


def test_booking_that_ends_beyond_the_horizon_is_refused(member_client):
    resource = ResourceFactory(is_by_the_day=True, horizon_days=2)

    response = post_day_booking(member_client, resource, "2030-01-16", "2030-01-18")

    assert response.json()["code"] == "slot_beyond_horizon"


def test_horizon_includes_the_slots_after_midnight(member_client):
    resource = ResourceFactory(open_from="22:00", open_to="02:00", horizon_days=0)
    times = {"startsAt": "2030-01-15T01:00:00Z", "endsAt": "2030-01-15T02:00:00Z"}

    assert post_booking(member_client, resource, **times).status_code == 201


def test_day_beyond_the_horizon_has_no_slots(member_client):
    path = f"/resources/{ResourceFactory(horizon_days=2).id}/slots?date=2030-01-17"

    assert member_client.get(path).json()["results"] == []


def test_booking_past_the_member_limit_names_the_limit(member_client):
    resource = ResourceFactory(member_booking_limit=1)
    post_booking(member_client, resource, "10:00", "11:00")

    assert post_booking(member_client, resource, "12:00", "13:00").json() == {
        "code": "booking_limit_reached",
        "detail": "You can hold 1 upcoming booking of this.",
    }


@pytest.mark.parametrize("values", [{"status": "cancelled"}, {"starts_at": START - timedelta(7)}])
def test_member_limit_ignores_cancelled_and_past_bookings(member_client, membership, values):
    booking = BookingFactory(resource__member_booking_limit=1, membership=membership, **values)

    assert post_booking(member_client, booking.resource).status_code == 201


def test_total_duration_of_upcoming_bookings_is_limited(member_client, membership):
    booking = BookingFactory(
        membership=membership, starts_at=START, ends_at=START + MAX_HELD_DURATION
    )

    assert post_booking(member_client, booking.resource).json()["code"] == "booking_limit_reached"


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_cannot_exceed_the_member_limit(member_client):
    resource = ResourceFactory(member_booking_limit=2)

    map_concurrently(
        lambda hour: post_booking(member_client, resource, f"{hour}:00", f"{hour + 1}:00"),
        range(10, 16),
    )

    assert resource.bookings.count() == 2


def test_booking_by_administrator_notifies_the_member(membership):
    book_as_admin(ResourceFactory(name="Boardroom"), membership)

    assert get_bell_entry(membership=membership).title == "Booked for you: Boardroom"


def test_administrator_can_book_beyond_the_horizon(membership):
    assert book_as_admin(ResourceFactory(horizon_days=0), membership).status == "confirmed"


def test_administrator_cannot_exceed_capacity(membership):
    with pytest.raises(ConflictError, match="slot_taken"):
        book_as_admin(BookingFactory(starts_at=START).resource, membership)


def test_administrator_cannot_book_for_member_outside_the_audience(membership, group_resource):
    with pytest.raises(ValidationError, match="audience"):
        book_as_admin(group_resource, membership)
