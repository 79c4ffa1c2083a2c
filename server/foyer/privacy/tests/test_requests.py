from datetime import datetime, timedelta

import pytest

from foyer.tenants.tests.factories import (
    MembershipFactory,
    TenantFactory,
    create_membership_elsewhere,
)
from tests.clients import create_member_client
from tests.concurrency import map_concurrently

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


@pytest.mark.django_db(transaction=True)
def test_second_of_two_administrators_is_rejected(membership):
    clients = map(create_member_client, MembershipFactory.create_batch(2, role="admin"))

    responses = map_concurrently(lambda client: client.post(PATH, {"tenantId": None}), [*clients])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_repeated_request_is_confirmed_by_one_email(
    member_client, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        member_client.post(PATH, {"tenantId": None})
        member_client.post(PATH, {"tenantId": None})

    assert [message.subject for message in mailoutbox] == ["You asked us to delete your data"]


def test_account_reports_due_time_of_request(member_client):
    request = member_client.post(PATH, {"tenantId": None}).json()

    assert member_client.get("/me").json()["deletionDueAt"] == request["completesAt"]


@pytest.mark.parametrize("is_whole_account", [False, True])
def test_accepting_invitation_cancels_request(tenant, is_whole_account):
    invitation = MembershipFactory(status="invited", has_left=True)
    client = create_member_client(invitation)
    client.post(PATH, {"tenantId": None if is_whole_account else tenant.id})

    client.post(f"/me/memberships/{invitation.id}/accept")

    assert client.get(PATH).json()["results"] == []


def test_accepting_invitation_keeps_request_for_other_tenant(tenant, membership, member_client):
    invitation = create_membership_elsewhere(membership.user, status="invited")
    request = member_client.post(PATH, {"tenantId": tenant.id}).json()

    member_client.post(f"/me/memberships/{invitation.id}/accept")

    assert member_client.get(PATH).json()["results"] == [request]


def test_list_offers_former_tenants(membership, member_client):
    former_membership = create_membership_elsewhere(membership.user, status="removed")

    former_tenants = member_client.get(PATH).json()["formerTenants"]

    assert [tenant["id"] for tenant in former_tenants] == [str(former_membership.tenant_id)]
