"""What an administrator's change does to existing bookings."""

from datetime import UTC, date, datetime, time, timedelta

import pytest
from django.utils import timezone

from foyer.bookings import resources
from foyer.bookings.conflicts import BookingConflictError
from foyer.bookings.models import Booking, Resource
from foyer.bookings.services import announce_site_move
from foyer.bookings.tests.factories import BookingFactory, ResourceFactory
from foyer.bookings.tests.requests import post_booking
from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.locations.tests.factories import SiteFactory
from foyer.members.services import update_membership
from foyer.notifications.models import Notification
from foyer.tenants.tests.factories import GroupFactory

pytestmark = pytest.mark.usefixtures("tenant")

HOLIDAY = {"reason": "Holiday", "starts_on": date(2030, 1, 15), "ends_on": date(2030, 1, 15)}
LATE_OPENING = {"open_from": time(14)}


def build_time(day, hour):
    return datetime(2030, 1, day, hour, tzinfo=UTC)


def capture_conflict(service, *arguments):
    with pytest.raises(BookingConflictError) as error:
        service(*arguments)
    return error.value


def call_confirmed(service, *arguments):
    service(*arguments, capture_conflict(service, *arguments).digest)


def list_cancelled_bookings():
    return list(Booking.objects.filter(status="cancelled"))


@pytest.fixture
def booking(membership):
    return BookingFactory(
        resource__name="Boardroom", membership=membership, starts_at=build_time(15, 10)
    )


def test_unconfirmed_change_of_hours_is_not_saved(booking):
    capture_conflict(resources.update_resource, booking.resource_id, LATE_OPENING)

    assert Resource.objects.get().open_from == time(8)


@pytest.mark.parametrize("changes", [LATE_OPENING, {"weekday_hours": {"tuesday": None}}])
def test_new_hours_cancel_only_the_bookings_outside_them(booking, changes):
    BookingFactory(resource=booking.resource, starts_at=build_time(16, 14))

    call_confirmed(resources.update_resource, booking.resource_id, changes)

    assert list_cancelled_bookings() == [booking]


def test_cancellation_is_urgent(booking):
    call_confirmed(resources.update_resource, booking.resource_id, LATE_OPENING)

    assert Notification.objects.get(kind="booking_cancelled").is_urgent


def test_confirmation_does_not_cover_a_booking_made_since(booking):
    arguments = (resources.update_resource, booking.resource_id, LATE_OPENING)
    digest = capture_conflict(*arguments).digest
    new_booking = BookingFactory(resource=booking.resource, starts_at=build_time(16, 10))

    assert capture_conflict(*arguments, digest).bookings == [booking, new_booking]


def test_new_hours_keep_a_running_booking():
    resources.update_resource(BookingFactory(starts_at=build_time(14, 9)).resource_id, LATE_OPENING)

    assert list_cancelled_bookings() == []


@pytest.mark.parametrize("changes", [{"name": "Hall"}, {"slot_minutes": 45}, {"horizon_days": 0}])
def test_other_change_keeps_a_booking_that_was_already_outside_the_hours(changes):
    resources.update_resource(BookingFactory(starts_at=build_time(15, 5)).resource_id, changes)

    assert list_cancelled_bookings() == []


def test_lower_capacity_cancels_the_booking_that_was_made_last():
    resource = ResourceFactory(capacity=3)
    *_, last_booking = (
        BookingFactory(resource=resource, created_at=build_time(day, 9)) for day in (1, 2, 3)
    )

    call_confirmed(resources.update_resource, resource.id, {"capacity": 2})

    assert list_cancelled_bookings() == [last_booking]


def test_lower_capacity_counts_consecutive_bookings_as_one():
    resource = ResourceFactory(capacity=3)
    for hour in (10, 11):
        BookingFactory(
            resource=resource, starts_at=build_time(15, hour), created_at=build_time(1, 9)
        )
    BookingFactory(resource=resource, starts_at=build_time(15, 10), ends_at=build_time(15, 12))

    resources.update_resource(resource.id, {"capacity": 2})

    assert list_cancelled_bookings() == []


def test_narrower_audience_cancels_the_bookings_of_other_members(booking):
    group_ids = [GroupFactory().id]
    BookingFactory(resource=booking.resource, membership__group_ids=group_ids)

    call_confirmed(
        resources.update_resource, booking.resource_id, {"audience_group_ids": group_ids}
    )

    assert list_cancelled_bookings() == [booking]


def test_leaving_the_audience_cancels_the_booking():
    group_ids = [GroupFactory().id]
    booking = BookingFactory(
        resource__audience_group_ids=group_ids, membership__group_ids=group_ids
    )
    BookingFactory(membership=booking.membership)

    update_membership(booking.membership_id, {"group_ids": []})

    assert list_cancelled_bookings() == [booking]


def test_new_site_notifies_each_owner_once(booking):
    BookingFactory(
        resource=booking.resource, membership=booking.membership, starts_at=build_time(16, 10)
    )

    resources.update_resource(
        booking.resource_id, {"site": SiteFactory(name="Annexe", address="2 Mill Lane")}
    )

    expected_body = "Now at Annexe, 2 Mill Lane · Your booking is for Tue 15 Jan, 10:00."
    assert get_bell_entry(membership=booking.membership).body == expected_body


def test_site_move_notifies_only_owners_of_unfinished_bookings_there():
    site = SiteFactory()
    booking = BookingFactory(resource__site=site)
    BookingFactory(resource=booking.resource, starts_at=build_time(10, 10))
    BookingFactory()

    announce_site_move(site)

    assert get_bell_entry().target_id == booking.id


@pytest.mark.parametrize("offset_minutes", [-30, 60], ids=["running", "upcoming"])
def test_deletion_notifies_the_owner(offset_minutes):
    booking = BookingFactory(starts_at=timezone.now() + timedelta(minutes=offset_minutes))

    resources.delete_resource(booking.resource_id)

    assert get_bell_entry(membership=booking.membership).kind == "booking_cancelled"


def test_deletion_keeps_past_bookings(member_client, membership):
    booking = BookingFactory(membership=membership, starts_at=build_time(10, 10))

    resources.delete_resource(booking.resource_id)

    assert member_client.get(f"/bookings/{booking.id}").json()["status"] == "confirmed"


def test_archived_resource_cannot_be_booked(member_client, booking):
    resources.delete_resource(booking.resource_id)

    assert post_booking(member_client, booking.resource).status_code == 404


def test_restored_resource_can_be_booked(member_client):
    resource = ResourceFactory(archived_at=timezone.now())

    resources.restore_resource(resource.id)

    assert post_booking(member_client, resource).status_code == 201


def test_deletion_removes_a_resource_that_was_never_booked():
    resources.delete_resource(ResourceFactory().id)

    assert not Resource.objects.exists()


def test_closure_notifies_the_owner_of_its_reason(booking):
    call_confirmed(resources.create_closure, HOLIDAY)

    expected_body = "Your booking for Tue 15 Jan, 10:00 is cancelled. Closed: Holiday"
    assert get_bell_entry(membership=booking.membership).body == expected_body


def test_closure_notifies_about_each_booking_of_one_member(booking):
    other_booking = BookingFactory(membership=booking.membership, starts_at=build_time(15, 14))

    call_confirmed(resources.create_closure, HOLIDAY)

    assert {entry.target_id for entry in list_bell_entries()} == {booking.id, other_booking.id}


def test_closure_of_one_resource_keeps_bookings_of_another(booking):
    BookingFactory(starts_at=booking.starts_at)

    call_confirmed(resources.create_closure, HOLIDAY | {"resource": booking.resource})

    assert list_cancelled_bookings() == [booking]


def test_closure_counts_a_slot_after_midnight_with_its_opening_day():
    resource = ResourceFactory(open_from="22:00", open_to="02:00")
    _, closed_booking = (
        BookingFactory(resource=resource, starts_at=build_time(day, 1)) for day in (15, 16)
    )

    assert capture_conflict(resources.create_closure, HOLIDAY).bookings == [closed_booking]


def test_extended_closure_names_the_new_conflict():
    closure = resources.create_closure(HOLIDAY)
    booking = BookingFactory(starts_at=build_time(16, 10))

    conflict = capture_conflict(
        resources.update_closure, closure.id, {"ends_on": date(2030, 1, 16)}
    )

    assert conflict.bookings == [booking]


def test_cancellation_of_a_whole_day_names_no_time():
    booking = BookingFactory(starts_at=build_time(15, 0), ends_at=build_time(16, 0))

    resources.delete_resource(booking.resource_id)

    assert get_bell_entry().body.endswith("for Tuesday 15 January.")
