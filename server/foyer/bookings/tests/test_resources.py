import pytest

from foyer.bookings.tests.factories import BookingFactory, ResourceFactory
from foyer.bookings.tests.requests import get_slots_by_time, post_booking

TEN_TO_ELEVEN = {"starts_at": "2030-01-14T10:00Z", "ends_at": "2030-01-14T11:00Z"}


def test_resources_are_ordered_by_name(member_client):
    ResourceFactory(name="Projector")
    ResourceFactory(name="Boardroom")

    results = member_client.get("/resources").json()["results"]

    assert [resource["name"] for resource in results] == ["Boardroom", "Projector"]


def test_booked_slot_is_unavailable_to_another_member(member_client):
    resource = BookingFactory(**TEN_TO_ELEVEN).resource

    assert not get_slots_by_time(member_client, resource)["10:00"]["isAvailable"]


def test_cancelled_booking_leaves_slot_available(member_client):
    resource = BookingFactory(status="cancelled", **TEN_TO_ELEVEN).resource

    assert get_slots_by_time(member_client, resource)["10:00"]["isAvailable"]


def test_started_slot_is_unavailable(member_client):
    assert not get_slots_by_time(member_client, ResourceFactory())["09:00"]["isAvailable"]


def test_slot_reports_remaining_capacity(member_client):
    resource = BookingFactory(resource__capacity=3, **TEN_TO_ELEVEN).resource

    assert get_slots_by_time(member_client, resource)["10:00"]["remainingCapacity"] == 2


def test_own_booking_makes_slot_unavailable_despite_capacity(member_client):
    resource = ResourceFactory(capacity=3)
    post_booking(member_client, resource)

    slot = get_slots_by_time(member_client, resource)["10:00"]

    assert (slot["hasOwnBooking"], slot["isAvailable"]) == (True, False)


def test_booking_from_an_earlier_grid_blocks_every_overlapped_slot(member_client):
    resource = BookingFactory(starts_at="2030-01-14T10:30Z", ends_at="2030-01-14T11:30Z").resource

    slots = get_slots_by_time(member_client, resource)

    full_times = [time for time, slot in slots.items() if slot["remainingCapacity"] == 0]
    assert full_times == ["10:00", "11:00"]


def test_slot_times_carry_the_tenant_offset(member_client):
    response = member_client.get(f"/resources/{ResourceFactory().id}/slots?date=2030-07-01")

    assert response.json()["results"][0]["startsAt"] == "2030-07-01T08:00:00+01:00"


def test_date_defaults_to_first_bookable_day(member_client):
    resource = ResourceFactory(open_from="06:00", open_to="09:00")

    assert member_client.get(f"/resources/{resource.id}/slots").json()["date"] == "2030-01-15"


@pytest.mark.parametrize("day", ["tomorrow", "2030-02-30", "9999-12-31"])
def test_invalid_date_returns_400(member_client, day):
    response = member_client.get(f"/resources/{ResourceFactory().id}/slots?date={day}")

    assert response.status_code == 400


def test_resource_list_runs_two_queries(member_client, django_assert_num_queries):
    ResourceFactory.create_batch(3)

    with django_assert_num_queries(2):
        member_client.get("/resources")


def test_slot_list_runs_three_queries(member_client, django_assert_num_queries):
    resource = BookingFactory(**TEN_TO_ELEVEN).resource

    with django_assert_num_queries(3):
        get_slots_by_time(member_client, resource)
