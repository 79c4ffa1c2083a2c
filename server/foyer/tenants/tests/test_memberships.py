import pytest
from django.db import IntegrityError

from foyer.tenants.scope import TenantScopeError, activate_tenant
from foyer.tenants.tests.factories import GuardianshipFactory, MembershipFactory, TenantFactory


def test_guardian_can_have_several_dependants_without_users(membership):
    GuardianshipFactory.create_batch(2, guardian=membership)

    assert membership.dependant_links.filter(dependant__user=None).count() == 2


def test_administrator_without_user_is_rejected(tenant):
    with pytest.raises(IntegrityError):
        MembershipFactory(user=None, role="admin")


def test_member_cannot_be_own_guardian(membership):
    with pytest.raises(IntegrityError):
        GuardianshipFactory(guardian=membership, dependant=membership)


def test_repeated_guardianship_is_rejected(tenant):
    guardianship = GuardianshipFactory()

    with pytest.raises(IntegrityError):
        GuardianshipFactory(guardian=guardianship.guardian, dependant=guardianship.dependant)


def test_guardian_of_other_tenant_is_rejected(membership):
    with activate_tenant(TenantFactory().id), pytest.raises(TenantScopeError):
        GuardianshipFactory(guardian=membership)
