import pytest

from foyer.members.services import remove_memberships, update_membership
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_removal_is_mailed_only_to_members_who_had_joined(membership, mailoutbox):
    MembershipFactory(status="invited")

    remove_memberships(Membership.objects.all())

    assert [message.to for message in mailoutbox] == [[membership.email]]


def test_new_administrator_is_mailed_console_link(membership, mailoutbox):
    update_membership(membership.id, {"role": "admin"})

    assert "http://testserver/admin/" in mailoutbox[0].body


def test_unchanged_role_is_not_mailed(administrator, mailoutbox):
    update_membership(administrator.id, {"role": "admin"})

    assert mailoutbox == []
