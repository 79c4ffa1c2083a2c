from datetime import datetime, timedelta

from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client

PATH = "/me/deletion-requests"


def test_request_completes_seven_days_later(member_client):
    body = member_client.post(PATH, {"tenantId": None}).json()

    requested_at, completes_at = map(
        datetime.fromisoformat, (body["requestedAt"], body["completesAt"])
    )
    assert completes_at - requested_at == timedelta(days=7)


def test_repeated_request_keeps_the_first(member_client):
    first_request = member_client.post(PATH, {"tenantId": None}).json()

    member_client.post(PATH, {"tenantId": None})

    assert member_client.get(PATH).json()["results"] == [first_request]


def test_request_without_tenant_id_is_rejected(member_client):
    assert member_client.post(PATH, {}).status_code == 400


def test_request_for_other_tenant_returns_404(member_client):
    assert member_client.post(PATH, {"tenantId": TenantFactory().id}).status_code == 404


def test_last_administrator_of_other_members_is_rejected(membership):
    client = create_member_client(MembershipFactory(role="admin"))

    assert client.post(PATH, {"tenantId": None}).json()["code"] == "last_administrator"


def test_administrator_without_other_members_may_request(tenant):
    client = create_member_client(MembershipFactory(role="admin"))

    assert client.post(PATH, {"tenantId": None}).status_code == 201


def test_cancel_removes_pending_request(tenant, member_client):
    request_id = member_client.post(PATH, {"tenantId": tenant.id}).json()["id"]

    member_client.delete(f"{PATH}/{request_id}")

    assert member_client.get(PATH).json()["results"] == []
