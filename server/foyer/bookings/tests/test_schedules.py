"""Weekday hours and closures. The frozen clock is on Monday 14 January."""

from datetime import date, time

import pytest
from django.core.exceptions import ValidationError

from foyer.bookings.resources import create_closure, create_resource
from foyer.bookings.tests.factories import ClosureFactory, ResourceFactory
from foyer.bookings.tests.requests import get_slots_by_time, post_booking, post_day_booking


@pytest.fixture(params=["weekday", "own closure", "tenant closure"])
def closed_resource(request, tenant):
    if request.param == "weekday":
        return ResourceFactory(weekday_hours={"monday": None})
    resource = ResourceFactory()
    ClosureFactory(resource=resource if request.param == "own closure" else None)
    return resource


def test_closed_day_has_no_slots(member_client, closed_resource):
    assert get_slots_by_time(member_client, closed_resource) == {}


def test_booking_on_closed_day_is_refused(member_client, closed_resource):
    assert post_booking(member_client, closed_resource).json()["code"] == "slot_invalid"


def test_closed_day_is_marked_in_the_list(member_client, closed_resource):
    assert member_client.get("/resources").json()["results"][0]["isClosed"]


def test_first_bookable_day_skips_closed_day(member_client, closed_resource):
    page = member_client.get(f"/resources/{closed_resource.id}/slots").json()

    assert page["date"] == "2030-01-15"


def test_list_gives_the_reason_only_for_the_closed_resource(member_client):
    ClosureFactory(resource=ResourceFactory(name="Attic"), reason="Painting")
    ResourceFactory(name="Boardroom")

    results = member_client.get("/resources").json()["results"]

    assert [resource["closureReason"] for resource in results] == ["Painting", None]


def test_weekday_hours_replace_the_usual_hours(member_client):
    resource = ResourceFactory(weekday_hours={"monday": ["19:00", "22:00"]})

    assert list(get_slots_by_time(member_client, resource)) == ["19:00", "20:00", "21:00"]


@pytest.mark.parametrize(
    ("weekday_hours", "expected_message"),
    [
        ({"someday": None}, "listed by weekday"),
        ({"friday": ["08:00"]}, "both times for Friday"),
        ({"friday": ["08:00", "08:30"]}, "shorter than one slot"),
        ({"sunday": ["22:00", "09:00"]}, "Sunday’s hours end after"),
    ],
)
def test_invalid_weekday_hours_are_refused(tenant, weekday_hours, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        create_resource({"name": "Hall", "open_from": time(8), "weekday_hours": weekday_hours})


def test_closure_that_ends_before_its_start_is_refused(tenant):
    days = {"starts_on": date(2030, 1, 16), "ends_on": date(2030, 1, 15)}

    with pytest.raises(ValidationError, match="ends_on"):
        create_closure({"reason": "Holiday", **days})


def test_resource_by_the_day_lists_the_following_open_days(member_client):
    resource = ResourceFactory(is_by_the_day=True, weekday_hours={"thursday": None})

    slots = member_client.get(f"/resources/{resource.id}/slots").json()["followingSlots"]

    assert [slot["startsAt"][:10] for slot in slots[:2]] == ["2030-01-16", "2030-01-18"]


def test_resource_by_the_day_can_be_booked_for_several_days(member_client):
    resource = ResourceFactory(is_by_the_day=True)

    assert post_day_booking(member_client, resource, "2030-01-15", "2030-01-18").status_code == 201


def test_several_days_cannot_span_a_closed_day(member_client):
    resource = ResourceFactory(is_by_the_day=True, weekday_hours={"wednesday": None})

    assert post_day_booking(member_client, resource, "2030-01-15", "2030-01-18").status_code == 400


def test_resource_by_the_day_refuses_horizon_of_0(tenant):
    resource = ResourceFactory.build(is_by_the_day=True, horizon_days=0)

    with pytest.raises(ValidationError, match="horizon_days"):
        resource.clean()
