import pytest

from foyer.accounts.tokens import issue_tokens
from foyer.notifications.models import PUSH_TOKEN_MAX_LENGTH, PushToken
from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import ApiClient, create_member_client
from tests.concurrency import map_concurrently


def register_token(client, token):
    return client.put("/me/push-token", {"token": token, "platform": "android"})


def list_tokens(membership):
    return sorted(membership.user.push_tokens.values_list("token", flat=True))


def test_each_device_session_keeps_its_token(membership):
    register_token(create_member_client(membership), "phone")
    register_token(create_member_client(membership), "tablet")

    assert list_tokens(membership) == ["phone", "tablet"]


def test_rotated_token_replaces_previous_token(membership, member_client):
    register_token(member_client, "previous")

    register_token(member_client, "rotated")

    assert list_tokens(membership) == ["rotated"]


def test_pushes_stop_when_other_account_registers_token(
    membership, push_token, relay, create_notification, run_delivery
):
    next_membership = MembershipFactory()
    register_token(create_member_client(next_membership), push_token.token)

    create_notification(membership, next_membership)
    run_delivery()

    [notification] = relay.accepted_notifications
    assert notification["data"]["body"]["membershipId"] == str(next_membership.id)


def test_sign_out_deletes_token(membership, push_token):
    refresh_token = issue_tokens(push_token.device_session_id).refresh_token

    ApiClient().post("/auth/sign-out", {"refreshToken": refresh_token})

    assert list_tokens(membership) == []


def test_delete_removes_only_own_sessions_token(membership, member_client, push_token):
    register_token(member_client, "phone")

    member_client.delete("/me/push-token")

    assert list_tokens(membership) == [push_token.token]


@pytest.mark.parametrize("token", ["", "a b", "a\x00", "é", "a" * (PUSH_TOKEN_MAX_LENGTH + 1)])
def test_register_rejects_malformed_token(token, member_client):
    assert list(register_token(member_client, token).json()["fieldErrors"]) == ["token"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_registrations_of_one_token_leave_one_row(tenant):
    clients = [create_member_client(MembershipFactory()) for _ in range(4)]

    responses = map_concurrently(lambda client: register_token(client, "shared"), clients)

    assert {response.status_code for response in responses} == {204}
    assert PushToken.objects.count() == 1
