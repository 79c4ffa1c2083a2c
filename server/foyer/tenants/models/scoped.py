"""The base of every tenant-owned table."""

from collections.abc import Collection, Iterable
from typing import Any, ClassVar, Self, TypeVar

from django.db import models

from foyer.core.models import UuidModel
from foyer.tenants.models.tenant import Tenant
from foyer.tenants.scope import ACTIVE_TENANT_ID, TenantScopeError, get_active_tenant_id

RowT = TypeVar("RowT", bound="TenantModel", covariant=True)

# Bounds the memory that one INSERT statement takes in a worker.
INSERT_BATCH_SIZE = 1000


class TenantManager(models.Manager[RowT]):
    def get_queryset(self) -> models.QuerySet[RowT]:
        return super().get_queryset().filter(tenant_id=ACTIVE_TENANT_ID)

    def bulk_create(self, objs: Iterable[RowT], *args: Any, **kwargs: Any) -> list[RowT]:
        """Fill in the tenant. Related ids are not checked: take them from scoped queries."""
        rows = list(objs)
        for row in rows:
            row.assign_active_tenant()
        kwargs.setdefault("batch_size", INSERT_BATCH_SIZE)
        return super().bulk_create(rows, *args, **kwargs)


class TenantModel(UuidModel):
    tenant = models.ForeignKey(Tenant, models.CASCADE, related_name="+", editable=False)

    objects: ClassVar[TenantManager[Self]] = TenantManager()

    class Meta:
        abstract = True

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.assign_active_tenant()
        self.check_related_tenants(kwargs.get("update_fields"))
        super().save(*args, **kwargs)

    def delete(self, *args: Any, **kwargs: Any) -> tuple[int, dict[str, int]]:
        self.assign_active_tenant()
        return super().delete(*args, **kwargs)

    def assign_active_tenant(self) -> None:
        active_tenant_id = get_active_tenant_id()
        if self.tenant_id is None:
            self.tenant_id = active_tenant_id
        elif self.tenant_id != active_tenant_id:
            raise TenantScopeError(
                f"tenant_id={self.tenant_id} does not match "
                f"the active tenant_id={active_tenant_id}."
            )

    def check_related_tenants(self, update_fields: Collection[str] | None) -> None:
        """Raise if a foreign key that is being written points at another tenant's row."""
        for field in self._meta.fields:
            if not isinstance(field, models.ForeignKey):
                continue
            is_written = update_fields is None or {field.name, field.attname} & set(update_fields)
            if is_written and not self.has_same_tenant(field):
                raise TenantScopeError(
                    f"{field.attname}={getattr(self, field.attname)} does not belong to "
                    f"tenant_id={self.tenant_id}."
                )

    def has_same_tenant(self, field: models.ForeignKey) -> bool:
        related_model = field.remote_field.model
        if not issubclass(related_model, TenantModel):
            return True
        if related_row := field.get_cached_value(self, default=None):
            return related_row.serializable_value("tenant") == self.tenant_id
        related_id = getattr(self, field.attname)
        return related_id is None or related_model.objects.filter(id=related_id).exists()
