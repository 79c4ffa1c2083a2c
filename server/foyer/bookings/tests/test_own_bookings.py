from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.bookings.tests.factories import BookingFactory, ResourceFactory
from foyer.bookings.tests.requests import post_booking
from foyer.locations.tests.factories import SiteFactory
from foyer.members.services import remove_membership


def create_booking_in(minutes, membership, **values):
    starts_at = timezone.now() + timedelta(minutes=minutes)
    return BookingFactory(membership=membership, starts_at=starts_at, **values)


def list_booking_ids(client, period):
    return [item["id"] for item in client.get(f"/bookings?period={period}").json()["results"]]


def test_upcoming_lists_unfinished_bookings_by_start(member_client, membership):
    later, in_progress, _ = (create_booking_in(minutes, membership) for minutes in (60, -30, -90))

    assert list_booking_ids(member_client, "upcoming") == [str(in_progress.id), str(later.id)]


def test_past_lists_finished_and_cancelled_bookings(member_client, membership):
    finished = create_booking_in(-90, membership)
    cancelled = create_booking_in(60, membership, status="cancelled")
    create_booking_in(120, membership)

    assert list_booking_ids(member_client, "past") == [str(cancelled.id), str(finished.id)]


def test_list_excludes_other_members(member_client):
    BookingFactory()

    assert list_booking_ids(member_client, "upcoming") == []


def test_list_runs_two_queries(member_client, membership, django_assert_num_queries):
    BookingFactory.create_batch(3, membership=membership, resource__site=SiteFactory())

    with django_assert_num_queries(2):
        member_client.get("/bookings")


def test_detail_includes_the_resource_address(member_client, membership):
    site = SiteFactory(address="1 Towpath Lane")
    booking = BookingFactory(membership=membership, resource__site=site)

    assert member_client.get(f"/bookings/{booking.id}").json()["site"]["address"] == site.address


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("post", "/cancel")])
def test_booking_of_another_member_returns_404(member_client, method, suffix):
    response = getattr(member_client, method)(f"/bookings/{BookingFactory().id}{suffix}")

    assert response.status_code == 404


def test_cancellation_is_idempotent(member_client, membership):
    path = f"/bookings/{create_booking_in(1, membership).id}/cancel"

    statuses = [member_client.post(path).json()["status"] for _ in range(2)]

    assert statuses == ["cancelled", "cancelled"]


def test_cancellation_at_the_start_returns_409(member_client, membership):
    response = member_client.post(f"/bookings/{create_booking_in(0, membership).id}/cancel")

    assert (response.status_code, response.json()["code"]) == (409, "booking_started")


def test_cancelled_slot_can_be_booked_again(member_client):
    resource = ResourceFactory()
    booking_id = post_booking(member_client, resource).json()["id"]
    member_client.post(f"/bookings/{booking_id}/cancel")

    assert post_booking(member_client, resource).status_code == 201


def test_membership_removal_keeps_past_bookings(membership):
    create_booking_in(-90, membership)
    create_booking_in(60, membership)

    remove_membership(membership)

    statuses = membership.bookings.order_by("starts_at").values_list("status", flat=True)
    assert list(statuses) == ["confirmed", "cancelled"]
