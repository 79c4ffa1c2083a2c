"""The active tenant. Tenant-owned tables cannot be read or written without one."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any
from uuid import UUID

from django.db import models

_active_tenant_id: ContextVar[UUID | None] = ContextVar("active_tenant_id", default=None)


class TenantScopeError(RuntimeError):
    pass


@contextmanager
def activate_tenant(tenant_id: UUID | str | None) -> Iterator[None]:
    """Scope queries to `tenant_id`; None clears the scope.

    Enter this outside `transaction.atomic()`, so that on_commit callbacks run inside it.
    """
    token = _active_tenant_id.set(UUID(tenant_id) if isinstance(tenant_id, str) else tenant_id)
    try:
        yield
    finally:
        _active_tenant_id.reset(token)


def get_active_tenant_id() -> UUID:
    tenant_id = _active_tenant_id.get()
    if tenant_id is None:
        raise TenantScopeError("No active tenant: wrap the call in activate_tenant(tenant_id).")
    return tenant_id


@models.ForeignKey.register_lookup
class InScope(models.Lookup):
    """`tenant__in_scope=True` matches the tenant that is active when the query runs.

    A queryset can therefore be built before a tenant is active.
    """

    lookup_name = "in_scope"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        column, parameters = compiler.compile(self.lhs)
        operator = "=" if self.rhs else "<>"
        return f"{column} {operator} %s", [*parameters, get_active_tenant_id()]
