"""Runs periodic work in each tenant's scope."""

from collections.abc import Callable
from uuid import UUID

from django.db.models import Q, QuerySet

from foyer.tenants.models import Tenant, TenantModel
from foyer.tenants.modules import Module
from foyer.tenants.scope import activate_tenant


def list_due_tenant_ids(model: type[TenantModel], is_due: Q) -> QuerySet[TenantModel, UUID]:
    """Return the tenant id of each row that matches `is_due`. Needs no scope."""
    return model._base_manager.filter(is_due).order_by().values_list("tenant_id", flat=True)


def run_for_due_tenants(
    model: type[TenantModel],
    is_due: Q,
    process_tenant: Callable[[Tenant], None],
    module: Module | None = None,
) -> None:
    """Call `process_tenant` for each tenant that has `module` and a row that matches `is_due`.

    One query finds them, so idle tenants cost nothing. One tenant's failure stops no other.
    """
    tenants = Tenant.objects.filter(id__in=list_due_tenant_ids(model, is_due))
    if module is not None:
        tenants = tenants.filter(enabled_modules__contains=[module])
    errors = []
    for tenant in tenants:
        try:
            with activate_tenant(tenant.id):
                process_tenant(tenant)
        except Exception as error:
            error.add_note(f"tenant_id={tenant.id}")
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"The job failed for tenant_count={len(errors)}.", errors)
