"""A tenant learns an account's name only while the membership is active."""

import pytest

from foyer.authentication.tests.requests import obtain_tokens
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client


@pytest.mark.parametrize(
    ("account_name", "expected_name"), [("Hana Müller", "Hana Müller"), ("", "Invited Name")]
)
def test_joining_copies_account_name_unless_empty(tenant, account_name, expected_name):
    membership = MembershipFactory(
        status="invited", name="Invited Name", user__display_name=account_name
    )

    obtain_tokens(email=membership.email)

    membership.refresh_from_db()
    assert membership.name == expected_name


@pytest.mark.parametrize(
    ("status", "expected_name"),
    [("active", "New Name"), ("invited", "Old Name"), ("removed", "Old Name")],
)
def test_rename_reaches_only_active_memberships(member_client, membership, status, expected_name):
    with activate_tenant(TenantFactory().id):
        other_membership = MembershipFactory(user=membership.user, status=status, name="Old Name")

    member_client.put("/me", {"displayName": "New Name"})

    other_membership.refresh_from_db()
    assert other_membership.name == expected_name


def test_accept_response_has_name_of_invitation(tenant):
    invitation = MembershipFactory(status="invited", name="Hana Müller", user__display_name="")

    response = create_member_client(invitation).post(f"/me/memberships/{invitation.id}/accept")

    assert response.json()["user"]["displayName"] == "Hana Müller"


@pytest.mark.parametrize("name", ["\u200b", "\u2060 \u200d", "\u3164", "\u2800", "\ufe0f"])
def test_invisible_name_is_rejected(member_client, name):
    response = member_client.put("/me", {"displayName": name})

    assert response.json()["fieldErrors"] == {"displayName": ["Enter your name."]}
