import pytest

from foyer.bookings.tests.factories import BookingFactory, ResourceFactory
from foyer.bookings.tests.requests import get_slots_by_time, post_booking
from foyer.bookings.views import RESOURCE_PAGE_SIZE

TEN_TO_ELEVEN = {"starts_at": "2030-01-14T10:00Z", "ends_at": "2030-01-14T11:00Z"}


def get_listed_resource(client, day="2030-01-14"):
    [resource] = client.get("/resources", {"date": day}).json()["results"]
    return resource


def test_resources_are_in_natural_order(member_client):
    for name in ["Desk 10", "desk 3", "Desk 2", "Boardroom"]:
        ResourceFactory(name=name)

    results = member_client.get("/resources").json()["results"]

    assert [resource["name"] for resource in results] == [
        "Boardroom",
        "Desk 2",
        "desk 3",
        "Desk 10",
    ]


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


def test_second_page_continues_the_natural_order(member_client):
    for number in range(RESOURCE_PAGE_SIZE + 1):
        ResourceFactory(name=f"Desk {number}")

    [resource] = member_client.get(member_client.get("/resources").json()["next"]).json()["results"]

    assert resource["name"] == f"Desk {RESOURCE_PAGE_SIZE}"


def test_list_has_a_state_per_slot(member_client):
    hours = {"resource__open_from": "09:00", "resource__open_to": "13:00"}
    post_booking(member_client, BookingFactory(**hours, **TEN_TO_ELEVEN).resource, "12:00", "13:00")

    slot_states = get_listed_resource(member_client)["slotStates"]

    assert slot_states == ["unavailable", "unavailable", "free", "own"]


def test_list_names_the_first_free_time(member_client):
    BookingFactory(**TEN_TO_ELEVEN)

    assert get_listed_resource(member_client)["freeFrom"] == "2030-01-14T11:00:00Z"


def test_list_names_the_start_of_own_booking(member_client):
    post_booking(member_client, ResourceFactory(), "14:00", "16:00")

    assert get_listed_resource(member_client)["ownFrom"] == "2030-01-14T14:00:00Z"


def test_list_shows_the_requested_date(member_client):
    ResourceFactory()

    resource = get_listed_resource(member_client, "2030-07-01")

    assert resource["freeFrom"] == "2030-07-01T08:00:00+01:00"


@pytest.mark.parametrize("resource_count", [1, 10])
def test_resource_list_runs_four_queries(member_client, django_assert_num_queries, resource_count):
    BookingFactory.create_batch(resource_count, **TEN_TO_ELEVEN)

    with django_assert_num_queries(4):
        member_client.get("/resources")


def test_slot_list_runs_four_queries(member_client, django_assert_num_queries):
    resource = BookingFactory(**TEN_TO_ELEVEN).resource

    with django_assert_num_queries(4):
        get_slots_by_time(member_client, resource)
