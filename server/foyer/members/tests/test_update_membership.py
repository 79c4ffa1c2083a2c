import pytest
from django.core.exceptions import ValidationError
from django.http import Http404

from foyer.members.services import update_membership
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("tenant")


def test_invited_member_can_be_renamed():
    update_membership(MembershipFactory(status="invited").id, {"name": "Hana"})

    assert Membership.objects.get().name == "Hana"


def test_member_who_has_joined_cannot_be_renamed(membership):
    with pytest.raises(ValidationError, match="name"):
        update_membership(membership.id, {"name": "Hana"})


def test_status_cannot_be_changed():
    with pytest.raises(ValidationError, match="status"):
        update_membership(MembershipFactory(status="invited").id, {"status": "active"})


def test_member_without_user_cannot_become_administrator():
    membership = MembershipFactory(user=None, name="Mia")

    with pytest.raises(ValidationError, match="needs an e-mail address"):
        update_membership(membership.id, {"role": "admin"})


def test_removed_member_cannot_be_changed():
    with pytest.raises(Http404):
        update_membership(MembershipFactory(status="removed").id, {"role": "admin"})
