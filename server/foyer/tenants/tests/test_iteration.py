import pytest
from django.db.models import Q

from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.models import Group
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant, get_active_tenant_id
from foyer.tenants.tests.factories import GroupFactory, TenantFactory

pytestmark = pytest.mark.django_db

IS_DUE = Q(name__startswith="Due")


def create_tenant(*group_names, **values):
    tenant = TenantFactory(**values)
    with activate_tenant(tenant.id):
        for name in group_names:
            GroupFactory(name=name)
    return tenant


def list_processed_tenant_ids(module=None):
    tenant_ids = []
    run_for_due_tenants(Group, IS_DUE, lambda _: tenant_ids.append(get_active_tenant_id()), module)
    return tenant_ids


def test_runs_once_in_scope_of_each_tenant_with_due_rows():
    tenant = create_tenant("Due 1", "Due 2")
    create_tenant("Other")

    assert list_processed_tenant_ids() == [tenant.id]


def test_skips_tenant_without_module():
    create_tenant("Due", enabled_modules=[])

    assert list_processed_tenant_ids(Module.NEWS) == []


def test_failure_in_one_tenant_does_not_skip_the_next():
    create_tenant("Due")
    create_tenant("Due")

    with pytest.raises(ExceptionGroup) as raised:
        run_for_due_tenants(Group, IS_DUE, lambda _: 1 / 0)

    assert len(raised.value.exceptions) == 2
