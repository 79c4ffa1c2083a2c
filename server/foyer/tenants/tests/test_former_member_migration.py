from importlib import import_module

from django.apps import apps

from foyer.tasks.tests.factories import TaskFactory
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import MembershipFactory

migration = import_module("foyer.tenants.migrations.0006_membership_email")


def test_only_inactive_membership_with_rows_is_marked(membership):
    reinvited_membership, _ = MembershipFactory.create_batch(2, status="invited")
    TaskFactory(membership=reinvited_membership)
    TaskFactory(membership=membership)

    migration.mark_former_members(apps, None)

    assert list(Membership.objects.filter(has_left=True)) == [reinvited_membership]
