import pytest

from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import create_member_client


@pytest.fixture
def invitation(tenant):
    return MembershipFactory(status="invited")


def post_decline(membership):
    return create_member_client(membership).post(f"/me/memberships/{membership.id}/decline")


def test_declined_invitation_leaves_the_account(invitation):
    assert post_decline(invitation).json()["memberships"] == []


def test_repeated_decline_mails_administrator_once(
    invitation, administrator, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        post_decline(invitation)
        post_decline(invitation)

    assert [message.to for message in mailoutbox] == [[administrator.email]]


def test_active_membership_cannot_be_declined(membership):
    assert post_decline(membership).json()["code"] == "already_joined"
