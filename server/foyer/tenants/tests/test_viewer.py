"""A queryset that is built once runs for the member and at the time of each call."""

from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.core.expressions import NOW
from foyer.core.queries import build_queryset_once
from foyer.tenants.models import ACTIVE_MEMBERSHIP, Membership, activate_membership
from foyer.tenants.scope import TenantScopeError, activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory


@build_queryset_once
def list_own_memberships():
    return Membership.objects.filter(id=ACTIVE_MEMBERSHIP.id, created_at__lte=NOW)


def load_rows(membership):
    with activate_membership(membership):
        return list(list_own_memberships())


def test_rows_of_one_member_are_not_returned_to_the_next(membership):
    other_membership = MembershipFactory()
    load_rows(membership)

    assert load_rows(other_membership) == [other_membership]


def test_now_is_read_on_each_call(membership, time_machine):
    load_rows(membership)

    time_machine.move_to(timezone.now() - timedelta(days=1))

    assert load_rows(membership) == []


def test_query_without_active_membership_raises(membership):
    load_rows(membership)

    with pytest.raises(TenantScopeError):
        list(list_own_memberships())


def test_active_membership_does_not_apply_in_another_tenant(membership):
    other_scope = activate_tenant(TenantFactory().id)

    with activate_membership(membership), other_scope, pytest.raises(TenantScopeError):
        list(list_own_memberships())
