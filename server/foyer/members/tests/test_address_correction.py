import pytest
from django.core.exceptions import ValidationError

from foyer.accounts.models import User
from foyer.authentication.invitations import issue_invite_code
from foyer.authentication.tests.requests import post_start
from foyer.members.invitations import Invitee, invite_member
from foyer.members.services import remove_membership, update_membership
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory

MISTYPED_EMAIL = "hnaa@example.org"
CORRECTION = {"email": "hana@example.org"}


@pytest.fixture
def invitation(tenant):
    return MembershipFactory(status="invited", user__email=MISTYPED_EMAIL)


def test_form_points_membership_at_other_account(invitation, console_client):
    url = f"/admin/tenants/membership/{invitation.id}/change/"

    console_client.post(url, {"email": "Hana@Example.org", "role": "member"})

    assert Membership.objects.get(id=invitation.id).user.email == "hana@example.org"


def test_correction_leaves_previous_user_unchanged(invitation):
    update_membership(invitation.id, CORRECTION)

    assert User.objects.get(id=invitation.user_id).email == MISTYPED_EMAIL


def test_correction_voids_invite_code(invitation):
    invite_code = issue_invite_code(invitation)

    update_membership(invitation.id, CORRECTION)

    assert post_start(inviteCode=invite_code).json()["code"] == "invite_code_invalid"


def test_correction_invites_new_address(invitation, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        update_membership(invitation.id, CORRECTION)

    assert [message.to for message in mailoutbox] == [["hana@example.org"]]


@pytest.mark.parametrize("status", Membership.Status.values)
def test_address_of_other_membership_is_rejected(invitation, status):
    with pytest.raises(ValidationError, match="email"):
        update_membership(invitation.id, {"email": MembershipFactory(status=status).email})


def test_address_of_active_member_cannot_be_corrected(membership):
    with pytest.raises(ValidationError, match="email"):
        update_membership(membership.id, CORRECTION)


def test_address_of_reinvited_member_cannot_be_corrected(membership):
    remove_membership(membership)
    invite_member(Invitee(membership.email))

    with pytest.raises(ValidationError, match="email"):
        update_membership(membership.id, CORRECTION)
