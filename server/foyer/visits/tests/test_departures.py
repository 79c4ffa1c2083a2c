from datetime import timedelta

import pytest

from foyer.visits.models import Visit
from foyer.visits.tests.factories import VisitFactory


@pytest.fixture
def confirm_departure(kiosk_client):
    def send_request(**overrides):
        return kiosk_client.post("/kiosk/departures", {"visitorName": "sam  reed", **overrides})

    return send_request


def create_arrived_visit(**values):
    return VisitFactory(**{"visitor_name": "Sam Reed", "has_arrived": True, **values})


def list_closed_visits():
    return list(Visit.objects.filter(status="left"))


def test_departure_signs_out_only_that_visitor(confirm_departure):
    visit = create_arrived_visit(company="Reed Marine")
    create_arrived_visit(visitor_name="Sam Reid")

    confirm_departure()

    assert list_closed_visits() == [visit]


@pytest.mark.parametrize("values", [{"has_arrived": False}, {"visitor_name": "Sam Reed-Smith"}])
def test_name_that_is_not_on_site_is_refused(confirm_departure, values):
    create_arrived_visit(**values)

    assert confirm_departure().json()["code"] == "visitor_not_on_site"


@pytest.mark.parametrize(("delay_minutes", "expected_status"), [(1, 204), (6, 409)])
def test_repeat_succeeds_only_within_minutes(
    confirm_departure, time_machine, delay_minutes, expected_status
):
    create_arrived_visit()
    confirm_departure()
    time_machine.shift(timedelta(minutes=delay_minutes))

    assert confirm_departure().status_code == expected_status


def test_shared_name_is_refused_without_revealing_details(confirm_departure):
    create_arrived_visit(company="Reed Marine")
    create_arrived_visit(company="Kirkgate Print")

    assert confirm_departure().json() == {
        "code": "visitor_ambiguous",
        "detail": "More than one visitor has that name.",
    }


@pytest.mark.parametrize("company", ["Reed Marine", None])
def test_company_distinguishes_visitors_of_one_name_and_host(
    confirm_departure, membership, company
):
    visit = create_arrived_visit(host=membership, company=company)
    create_arrived_visit(host=membership, company="Kirkgate Print")

    confirm_departure(company=company, hostId=membership.id)

    assert list_closed_visits() == [visit]


def test_host_distinguishes_visitors_of_one_name(confirm_departure):
    visit = create_arrived_visit()
    create_arrived_visit()

    confirm_departure(hostId=visit.host_id)

    assert list_closed_visits() == [visit]


def test_visitor_who_arrived_twice_is_signed_out_of_both_visits(confirm_departure, membership):
    create_arrived_visit(host=membership)
    create_arrived_visit(host=membership)

    confirm_departure()

    assert len(list_closed_visits()) == 2
