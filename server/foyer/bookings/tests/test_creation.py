from collections import Counter
from functools import partial
from operator import call
from uuid import uuid4

import pytest

from foyer.bookings.models import Booking
from foyer.bookings.tests.factories import ResourceFactory
from foyer.bookings.tests.requests import post_booking
from foyer.members.services import remove_membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client
from tests.concurrency import map_concurrently


@pytest.fixture
def booked_resource(tenant):
    """A resource of capacity 1 that another member has booked from 10:00 to 11:00."""
    resource = ResourceFactory()
    post_booking(create_member_client(MembershipFactory()), resource)
    return resource


@pytest.mark.parametrize("times", [("09:00", "10:00"), ("11:00", "12:00")])
def test_adjacent_slot_can_be_booked(membership, time_machine, times):
    time_machine.shift(-3600)
    resource = ResourceFactory()
    post_booking(create_member_client(MembershipFactory()), resource, "10:00", "11:00")

    assert post_booking(create_member_client(membership), resource, *times).status_code == 201


def test_full_slot_returns_slot_taken(member_client, booked_resource):
    response = post_booking(member_client, booked_resource)

    assert response.status_code == 409
    assert response.json() == {"code": "slot_taken", "detail": "Slot just taken"}


def test_consecutive_slots_create_one_booking(member_client):
    post_booking(member_client, ResourceFactory(), "10:00", "13:00")

    booking = Booking.objects.get()
    assert (booking.starts_at.hour, booking.ends_at.hour) == (10, 13)


def test_one_full_slot_rejects_the_whole_interval(member_client, membership, booked_resource):
    response = post_booking(member_client, booked_resource, "10:00", "13:00")

    assert response.status_code == 409
    assert not membership.bookings.exists()


def test_capacity_is_counted_per_slot(member_client):
    resource = ResourceFactory(capacity=2)
    other_client = create_member_client(MembershipFactory())
    post_booking(other_client, resource, "10:00", "11:00")
    post_booking(other_client, resource, "11:00", "12:00")

    assert post_booking(member_client, resource, "10:00", "12:00").status_code == 201


def test_slot_after_midnight_can_be_booked(member_client):
    resource = ResourceFactory(open_from="22:00", open_to="02:00")
    times = {"startsAt": "2030-01-15T01:00:00Z", "endsAt": "2030-01-15T02:00:00Z"}

    assert post_booking(member_client, resource, **times).status_code == 201


@pytest.mark.parametrize(
    ("start_time", "end_time", "expected_code"),
    [
        ("09:00", "10:00", "slot_in_past"),
        ("10:30", "11:30", "slot_invalid"),
        ("10:00", "10:30", "slot_invalid"),
        ("19:00", "21:00", "slot_invalid"),
        ("21:00", "22:00", "slot_invalid"),
        ("11:00", "11:00", "validation_failed"),
        ("12:00", "11:00", "validation_failed"),
    ],
)
def test_unbookable_interval_returns_400(member_client, start_time, end_time, expected_code):
    response = post_booking(member_client, ResourceFactory(), start_time, end_time)

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_excessive_duration_names_the_limit(member_client):
    response = post_booking(member_client, ResourceFactory(), endsAt="2199-01-01T00:00:00Z")

    assert response.json()["fieldErrors"] == {"endsAt": ["A booking can last up to 7 days."]}


def test_second_booking_of_the_same_slot_is_rejected(member_client):
    resource = ResourceFactory(capacity=3)
    post_booking(member_client, resource, "10:00", "12:00")

    response = post_booking(member_client, resource, "11:00", "12:00")

    assert (response.status_code, response.json()["code"]) == (409, "slot_already_booked")


def test_repeated_request_returns_the_same_booking(member_client):
    resource, client_id = ResourceFactory(), str(uuid4())
    post_booking(member_client, resource, id=client_id)

    response = post_booking(member_client, resource, id=client_id)

    assert (response.status_code, response.json()["id"]) == (201, client_id)
    assert Booking.objects.count() == 1


def test_resource_of_another_tenant_returns_404(member_client):
    with activate_tenant(TenantFactory().id):
        foreign_resource = ResourceFactory()

    assert post_booking(member_client, foreign_resource).status_code == 404


@pytest.mark.django_db(transaction=True)
def test_twenty_concurrent_requests_for_capacity_3_confirm_three(tenant):
    resource = ResourceFactory(capacity=3)
    clients = [create_member_client(MembershipFactory()) for _ in range(20)]

    responses = map_concurrently(lambda client: post_booking(client, resource), clients)

    assert Counter(response.status_code for response in responses) == {201: 3, 409: 17}
    assert resource.bookings.count() == 3


@pytest.mark.django_db(transaction=True)
def test_removal_during_request_leaves_no_confirmed_booking(tenant):
    resource = ResourceFactory()

    for membership in MembershipFactory.create_batch(15):
        send_booking = partial(post_booking, create_member_client(membership), resource)
        remove_member = partial(activate_tenant(tenant.id)(remove_membership), membership)
        response, _ = map_concurrently(call, [send_booking, remove_member])
        assert response.status_code in (201, 403)

    assert not resource.bookings.filter(status="confirmed").exists()
