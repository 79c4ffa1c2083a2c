import pytest

from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.modules import Module
from foyer.tenants.scope import get_active_tenant_id
from foyer.tenants.tests.factories import TenantFactory

pytestmark = pytest.mark.django_db


def test_runs_in_scope_of_each_tenant_with_module():
    tenant = TenantFactory()
    TenantFactory(enabled_modules=[])
    active_tenant_ids = []

    run_for_each_tenant(lambda _: active_tenant_ids.append(get_active_tenant_id()), Module.NEWS)

    assert active_tenant_ids == [tenant.id]


def test_failure_in_one_tenant_does_not_skip_the_next():
    TenantFactory.create_batch(2)

    with pytest.raises(ExceptionGroup) as raised:
        run_for_each_tenant(lambda _: 1 / 0)

    assert len(raised.value.exceptions) == 2
