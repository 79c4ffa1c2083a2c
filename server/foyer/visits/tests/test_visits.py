from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from django.db import connection

from foyer.core.pagination import PAGE_SIZE
from foyer.tenants.scope import activate_tenant
from foyer.visits import jobs
from foyer.visits.models import Visit
from foyer.visits.queries import list_visits_expected_today
from foyer.visits.tests.factories import VisitFactory

VISIT_BODY = {
    "visitorName": "Sam Reed",
    "company": "Reed Marine",
    "expectedAt": "2030-07-11T09:00:00Z",
}


def list_names(response):
    return [visit["visitorName"] for visit in response.json()["results"]]


@pytest.fixture
def visits_by_day(membership, now):
    for name, day_offset in [("Tomorrow", 1), ("Last week", -7), ("Today", 0), ("Yesterday", -1)]:
        VisitFactory(host=membership, visitor_name=name, expected_at=now + timedelta(day_offset))


def test_create_returns_expected_visit(member_client):
    visit = member_client.post("/visits", VISIT_BODY).json()

    assert visit.items() >= {**VISIT_BODY, "status": "expected"}.items()


def test_repeated_create_stores_one_visit(member_client):
    body = {**VISIT_BODY, "id": uuid4()}

    member_client.post("/visits", body)
    member_client.post("/visits", body)

    assert Visit.objects.count() == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("visitorName", "   "),
        ("visitorName", "x" * 101),
        ("company", "a\x00b"),
        ("expectedAt", "2030-07-09T22:59:00Z"),
        ("expectedAt", "9999-12-31T23:59:59Z"),
    ],
)
def test_create_rejects_invalid_field(member_client, field, value):
    response = member_client.post("/visits", {**VISIT_BODY, field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_name_and_company_are_encrypted_in_table(member_client):
    member_client.post("/visits", VISIT_BODY)

    with connection.cursor() as cursor:
        cursor.execute("SELECT visitor_name || company FROM visits_visit")
        assert b"Reed" not in cursor.fetchone()[0]


@pytest.mark.usefixtures("visits_by_day")
def test_list_starts_with_today(member_client):
    assert list_names(member_client.get("/visits")) == ["Today", "Tomorrow"]


@pytest.mark.usefixtures("visits_by_day")
def test_past_list_is_newest_first(member_client):
    assert list_names(member_client.get("/visits?period=past")) == ["Yesterday", "Last week"]


@pytest.mark.usefixtures("visits_by_day")
def test_list_runs_two_queries(member_client, django_assert_num_queries):
    with django_assert_num_queries(2):
        member_client.get("/visits")


@pytest.mark.usefixtures("visits_by_day")
def test_expected_today_excludes_other_days_and_arrivals(membership, now):
    VisitFactory(host=membership, has_arrived=True)

    assert list_visits_expected_today(membership, now).get().visitor_name == "Today"


def test_next_url_returns_remaining_visits(member_client, membership, now):
    for index in range(PAGE_SIZE + 1):
        last_visit = VisitFactory(host=membership, expected_at=now + timedelta(hours=index))

    second_page = member_client.get(member_client.get("/visits").json()["next"])

    assert list_names(second_page) == [last_visit.visitor_name]


def test_list_excludes_visits_of_other_hosts(member_client):
    VisitFactory()

    assert list_names(member_client.get("/visits")) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("patch", ""), ("delete", ""), ("post", "/departure")]
)
def test_visit_of_other_host_returns_404(member_client, method, suffix):
    response = getattr(member_client, method)(f"/visits/{VisitFactory().id}{suffix}")

    assert response.status_code == 404


@pytest.mark.parametrize("changes", [{}, {"visitorName": "Sam Reid"}, {"company": None}])
def test_update_changes_only_sent_fields(member_client, changes):
    visit = member_client.post("/visits", VISIT_BODY).json()

    assert member_client.patch(f"/visits/{visit['id']}", changes).json() == {**visit, **changes}


def test_cancel_deletes_expected_visit(member_client, membership):
    member_client.delete(f"/visits/{VisitFactory(host=membership).id}")

    assert not Visit.objects.exists()


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_change_after_arrival_returns_409(member_client, membership, method):
    visit = VisitFactory(host=membership, has_arrived=True)

    response = getattr(member_client, method)(f"/visits/{visit.id}")

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_expected")


def test_host_marks_expected_guest_as_arrived(member_client, membership):
    visit = VisitFactory(host=membership)

    assert member_client.post(f"/visits/{visit.id}/arrival").json()["status"] == "arrived"


def test_repeated_arrival_keeps_first_arrived_at(member_client, membership, time_machine):
    path = f"/visits/{VisitFactory(host=membership).id}/arrival"
    member_client.post(path)
    time_machine.shift(timedelta(minutes=5))

    assert member_client.post(path).json()["arrivedAt"] == "2030-07-10T11:00:00Z"


def test_arrival_of_closed_visit_returns_409(member_client, membership):
    visit = VisitFactory(host=membership, status="left")

    assert member_client.post(f"/visits/{visit.id}/arrival").status_code == 409


def test_departure_sets_status_left(member_client, membership):
    visit = VisitFactory(host=membership, has_arrived=True)

    assert member_client.post(f"/visits/{visit.id}/departure").json()["status"] == "left"


def test_repeated_departure_keeps_first_left_at(member_client, membership, time_machine):
    path = f"/visits/{VisitFactory(host=membership, has_arrived=True).id}/departure"
    member_client.post(path)
    time_machine.shift(timedelta(minutes=5))

    visit = member_client.post(path).json()

    assert visit["leftAt"] == "2030-07-10T11:00:00Z"


def test_departure_before_arrival_returns_409(member_client, membership):
    response = member_client.post(f"/visits/{VisitFactory(host=membership).id}/departure")

    assert (response.status_code, response.json()["code"]) == (409, "visit_not_arrived")


@pytest.mark.parametrize(
    ("expected_at", "has_arrived", "expected_status"),
    [
        ("2030-07-09T23:30+01:00", True, "left"),
        ("2030-07-09T23:30+01:00", False, "left"),
        ("2030-07-10T00:30+01:00", True, "arrived"),
        ("2030-07-10T00:30+01:00", False, "expected"),
    ],
)
def test_job_closes_visits_before_local_midnight(tenant, expected_at, has_arrived, expected_status):
    VisitFactory(expected_at=datetime.fromisoformat(expected_at), has_arrived=has_arrived)

    with activate_tenant(None):
        jobs.close_past_visits()

    assert Visit.objects.get().status == expected_status


@pytest.mark.parametrize(
    ("arrival_time", "expected_status"), [("09:00", "left"), ("19:00", "arrived")]
)
def test_job_keeps_evening_visitor_on_site_after_midnight(
    tenant, time_machine, arrival_time, expected_status
):
    arrived_at = datetime.fromisoformat(f"2030-07-10T{arrival_time}+01:00")
    VisitFactory(expected_at=arrived_at, has_arrived=True)
    time_machine.move_to(datetime.fromisoformat("2030-07-11T01:00+01:00"))

    with activate_tenant(None):
        jobs.close_past_visits()

    assert Visit.objects.get().status == expected_status
