"""The member for whom a query runs: a given one, or whoever is making the request."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models

from foyer.core.expressions import LazyValue
from foyer.tenants.models.membership import Membership
from foyer.tenants.scope import TenantScopeError, activate_tenant, get_active_tenant_id

_active_membership: ContextVar[Membership | None] = ContextVar("active_membership", default=None)


@contextmanager
def activate_membership(membership: Membership) -> Iterator[None]:
    """Activate the tenant of `membership`, and make ACTIVE_MEMBERSHIP resolve to it."""
    token = _active_membership.set(membership)
    try:
        with activate_tenant(membership.tenant_id):
            yield
    finally:
        _active_membership.reset(token)


def get_active_membership() -> Membership:
    membership = _active_membership.get()
    if membership is None or membership.tenant_id != get_active_tenant_id():
        raise TenantScopeError("No active membership: wrap the call in activate_membership().")
    return membership


class LazyMembership:
    """Stands for the active membership in a queryset that is built once for all members."""

    # Any, because django-stubs accepts no expression in a lookup on a foreign key.
    id: Any = LazyValue(lambda: get_active_membership().id, models.UUIDField())
    group_ids = LazyValue(lambda: get_active_membership().group_ids, ArrayField(models.UUIDField()))


ACTIVE_MEMBERSHIP = LazyMembership()
Viewer = Membership | LazyMembership
