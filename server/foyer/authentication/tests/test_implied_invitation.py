"""Which invitation a sign-in accepts, in the app and in the console."""

import pytest

from foyer.authentication.invitations import issue_invite_code
from foyer.authentication.tests.requests import obtain_tokens, post_verify, request_code
from foyer.console.tests.clients import ConsoleClient, create_console_client
from foyer.console.tests.test_sign_in import sign_in
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.tests.factories import MembershipFactory, create_membership_elsewhere


@pytest.fixture
def invitation(tenant):
    return MembershipFactory(status="invited")


def list_statuses(user):
    return list(list_user_memberships(user).values_list("status", flat=True))


def test_first_and_only_invitation_is_accepted(invitation):
    obtain_tokens(email=invitation.email)

    assert list_statuses(invitation.user) == ["active"]


def test_invite_code_accepts_only_its_invitation(invitation):
    create_membership_elsewhere(invitation.user, status="invited")

    obtain_tokens(inviteCode=issue_invite_code(invitation))

    assert list_statuses(invitation.user) == ["active", "invited"]


@pytest.mark.parametrize("other_status", ["invited", "active", "removed"])
def test_invitation_stays_pending_beside_other_membership(invitation, other_status):
    create_membership_elsewhere(invitation.user, status=other_status)

    obtain_tokens(email=invitation.email)

    assert list_statuses(invitation.user) == ["invited", other_status]


def test_invitation_of_former_member_stays_pending(tenant):
    invitation = MembershipFactory(status="invited", has_left=True)

    obtain_tokens(email=invitation.email)

    assert list_statuses(invitation.user) == ["invited"]


def test_should_accept_invitation_false_accepts_nothing(invitation):
    post_verify({**request_code(email=invitation.email), "shouldAcceptInvitation": False})

    assert list_statuses(invitation.user) == ["invited"]


def test_refused_console_sign_in_accepts_nothing(invitation, mailoutbox):
    sign_in(ConsoleClient(), invitation.email, mailoutbox)

    assert list_statuses(invitation.user) == ["invited"]


def test_console_sign_in_accepts_only_invitation_of_administrator(tenant, mailoutbox):
    invitation = MembershipFactory(status="invited", role="admin")

    sign_in(ConsoleClient(), invitation.email, mailoutbox)

    assert list_statuses(invitation.user) == ["active"]


def test_console_sign_in_lists_pending_administrator_invitation(membership, mailoutbox):
    invitation = create_membership_elsewhere(membership.user, status="invited", role="admin")
    client = ConsoleClient()

    response = sign_in(client, membership.email, mailoutbox)

    assert invitation.tenant.name in client.get(response.url).text


def test_console_accepts_chosen_invitation(tenant):
    invitation = MembershipFactory(status="invited", role="admin")
    create_membership_elsewhere(invitation.user, status="invited", role="admin")
    client = create_console_client(invitation.user)

    client.post("/admin/invitations/", {"membership_id": invitation.id})

    assert list_statuses(invitation.user) == ["active", "invited"]


def test_console_ignores_invitation_of_other_user(console_client):
    invitation = MembershipFactory(status="invited", role="admin")

    console_client.post("/admin/invitations/", {"membership_id": invitation.id})

    assert list_statuses(invitation.user) == ["invited"]
