from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.authentication.invitations import issue_invite_code
from foyer.authentication.tests.requests import obtain_tokens, post_start
from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import create_member_client


@pytest.fixture
def invitation(tenant):
    return MembershipFactory(status="invited", user__email="invited@example.org")


def test_verification_activates_invited_membership(invitation):
    obtain_tokens(inviteCode=issue_invite_code(invitation))

    invitation.refresh_from_db()
    assert invitation.status == "active"


def test_invite_code_ignores_case_and_separators(invitation, mailoutbox):
    post_start(inviteCode=issue_invite_code(invitation).lower().replace("-", " "))

    assert mailoutbox[0].to == ["invited@example.org"]


def test_invite_code_response_masks_address(invitation):
    response = post_start(inviteCode=issue_invite_code(invitation))

    assert response.json()["emailHint"] == "i•••@example.org"


def test_invite_code_expires_after_30_days(invitation, time_machine):
    invite_code = issue_invite_code(invitation)

    time_machine.move_to(timezone.now() + timedelta(days=30))

    assert post_start(inviteCode=invite_code).json()["code"] == "invite_code_invalid"


def test_signed_in_user_accepts_invitation(invitation):
    response = create_member_client(invitation).post(f"/me/memberships/{invitation.id}/accept")

    assert response.json()["memberships"][0]["status"] == "active"


def test_accept_invitation_of_other_user_returns_404(invitation, member_client):
    assert member_client.post(f"/me/memberships/{invitation.id}/accept").status_code == 404


def test_accept_removed_membership_returns_404(tenant):
    membership = MembershipFactory(status="removed")

    response = create_member_client(membership).post(f"/me/memberships/{membership.id}/accept")

    assert response.status_code == 404


def test_lookup_reports_code_of_other_address(invitation, member_client):
    body = {"inviteCode": issue_invite_code(invitation)}

    response = member_client.post("/me/invite-code-lookup", body)

    assert response.json() == {"isOwn": False, "emailHint": "i•••@example.org"}


def test_lookup_recognises_own_code(invitation):
    body = {"inviteCode": issue_invite_code(invitation)}

    assert create_member_client(invitation).post("/me/invite-code-lookup", body).json()["isOwn"]
