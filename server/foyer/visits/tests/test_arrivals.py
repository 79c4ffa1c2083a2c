from datetime import timedelta
from uuid import uuid4

import pytest

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.notifications.models import NotificationRecord
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from foyer.visits.models import Visit
from foyer.visits.services import record_departure
from foyer.visits.tests.factories import VisitFactory
from tests.concurrency import map_concurrently


@pytest.fixture
def confirm_arrival(kiosk_client, membership):
    def send_request(**overrides):
        body = {"visitorName": "Sam Reed", "hostId": membership.id, **overrides}
        return kiosk_client.post("/kiosk/arrivals", body)

    return send_request


def test_unregistered_visitor_becomes_walk_in(confirm_arrival, now):
    confirm_arrival(company="Reed Marine")

    row = Visit.objects.values_list("visitor_name", "company", "status", "arrived_at").get()
    assert row == ("Sam Reed", "Reed Marine", "arrived", now)


def test_host_without_device_gets_notification_record(confirm_arrival, membership):
    confirm_arrival()

    record = get_bell_entry(membership=membership)
    assert (record.title, record.target_id) == ("Sam Reed has arrived", Visit.objects.get().id)


@pytest.mark.parametrize(
    ("registered_name", "typed_name"),
    [
        ("Sam Reed", "  sam   REED "),
        ("José Müller", "Jose Muller"),
        ("Zoë", "Zoe\u0308"),
        ("Łukasz Sørensen", "lukasz sorensen"),
        ("Mary Ann O’Neil", "Maryann O'Neil"),
        ("Иван Петров", "иван петров"),
        ("山田 太郎", "山田太郎"),
    ],
)
def test_arrival_matches_preregistration(confirm_arrival, membership, registered_name, typed_name):
    VisitFactory(host=membership, visitor_name=registered_name)

    confirm_arrival(visitorName=typed_name)

    assert Visit.objects.values_list("visitor_name", "status").get() == (registered_name, "arrived")


@pytest.mark.parametrize(
    "overrides", [{"visitor_name": "Sam Reid"}, {"expected_at": "2030-07-11T00:30+01:00"}]
)
def test_arrival_ignores_other_name_or_day(confirm_arrival, membership, overrides):
    visit = VisitFactory(**{"host": membership, "visitor_name": "Sam Reed", **overrides})

    confirm_arrival()

    assert Visit.objects.get(status="arrived") != visit


def test_arrival_ignores_preregistration_of_other_host(confirm_arrival):
    visit = VisitFactory(visitor_name="Sam Reed")

    confirm_arrival()

    assert Visit.objects.get(status="arrived") != visit


def test_second_confirmation_keeps_first_arrival(confirm_arrival, now, time_machine):
    confirm_arrival()
    time_machine.shift(timedelta(minutes=5))

    confirm_arrival()

    assert Visit.objects.get().arrived_at == now


def test_second_confirmation_does_not_notify_again(confirm_arrival, now, time_machine):
    confirm_arrival()
    time_machine.shift(timedelta(minutes=5))

    confirm_arrival()

    assert NotificationRecord.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_store_one_visit(confirm_arrival):
    map_concurrently(lambda _: confirm_arrival(), range(6))

    assert Visit.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_notify_once(confirm_arrival):
    map_concurrently(lambda _: confirm_arrival(), range(6))

    assert NotificationRecord.objects.count() == 1


def test_second_visit_of_day_arrives_while_first_is_open(confirm_arrival, membership, now):
    visitor = {"host": membership, "visitor_name": "Sam Reed"}
    VisitFactory(**visitor, expected_at=now - timedelta(hours=3), has_arrived=True)
    second_visit = VisitFactory(**visitor, expected_at=now + timedelta(minutes=10))

    confirm_arrival()

    assert get_bell_entry().target_id == second_visit.id


def test_return_after_departure_creates_new_visit(confirm_arrival, membership):
    confirm_arrival()
    record_departure(membership, Visit.objects.get().id)

    confirm_arrival()

    assert sorted(Visit.objects.values_list("status", flat=True)) == ["arrived", "left"]


def test_replayed_walk_in_after_departure_creates_nothing(confirm_arrival, membership):
    client_id = uuid4()
    confirm_arrival(id=client_id)
    record_departure(membership, client_id)

    confirm_arrival(id=client_id)

    assert Visit.objects.get().status == "left"


def test_response_does_not_reveal_preregistration(confirm_arrival, membership):
    VisitFactory(host=membership, visitor_name="Sam Reed")

    assert confirm_arrival().json() == confirm_arrival(visitorName="Walk In").json()


def test_removed_host_returns_409(confirm_arrival):
    response = confirm_arrival(hostId=MembershipFactory(status="removed").id)

    assert (response.status_code, response.json()["code"]) == (409, "host_unavailable")


def test_host_of_other_tenant_returns_409(confirm_arrival):
    with activate_tenant(TenantFactory().id):
        foreign_host = MembershipFactory()

    assert confirm_arrival(hostId=foreign_host.id).status_code == 409


def test_visitors_of_one_name_from_two_companies_are_both_announced(confirm_arrival):
    confirm_arrival(company="Reed Marine")
    confirm_arrival(company="Kirkgate Print")

    assert len({entry.target_id for entry in list_bell_entries()}) == 2


def test_second_arrival_later_in_the_day_is_announced(confirm_arrival, time_machine):
    confirm_arrival()
    time_machine.shift(timedelta(minutes=6))

    confirm_arrival()

    assert len({entry.target_id for entry in list_bell_entries()}) == 2


@pytest.mark.parametrize("typed_company", ["reed marine", "Reed Marine Ltd", "Reed"])
def test_arrival_matches_preregistration_by_company(
    confirm_arrival, membership, now, typed_company
):
    visitor = {"host": membership, "visitor_name": "Sam Reed"}
    VisitFactory(**visitor, company="Kirkgate Print")
    visit = VisitFactory(**visitor, company="Reed Marine", expected_at=now + timedelta(hours=3))

    confirm_arrival(company=typed_company)

    assert Visit.objects.get(status="arrived") == visit


def test_arrival_ignores_preregistration_of_another_company(confirm_arrival, membership):
    visit = VisitFactory(host=membership, visitor_name="Sam Reed", company="Kirkgate Print")

    confirm_arrival(company="Reed Marine")

    assert Visit.objects.get(status="arrived") != visit


def test_two_expected_visitors_of_one_name_both_arrive(confirm_arrival, membership):
    VisitFactory.create_batch(2, host=membership, visitor_name="Sam Reed")

    confirm_arrival()
    confirm_arrival()

    assert Visit.objects.filter(status="arrived").count() == 2


def test_repeat_leaves_a_much_later_visit_expected(confirm_arrival, membership, now):
    visitor = {"host": membership, "visitor_name": "Sam Reed"}
    VisitFactory(**visitor)
    later_visit = VisitFactory(**visitor, expected_at=now + timedelta(hours=4))

    confirm_arrival()
    confirm_arrival()

    assert Visit.objects.get(status="expected") == later_visit


def test_id_of_another_visitor_returns_409(confirm_arrival):
    client_id = uuid4()
    confirm_arrival(id=client_id)

    assert confirm_arrival(id=client_id, visitorName="Nora Quinn").status_code == 409
