"""The base of every tenant-owned table."""

from collections.abc import Collection, Iterable, Sequence
from typing import Any, ClassVar, Self, TypeVar

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.db import models
from django.utils.translation import gettext_lazy

from foyer.core.models import UuidModel
from foyer.tenants.models.tenant import Tenant
from foyer.tenants.scope import TenantScopeError, get_active_tenant_id

RowT = TypeVar("RowT", bound="TenantModel", covariant=True)

# Bounds the memory that one INSERT statement takes in a worker.
INSERT_BATCH_SIZE = 1000
INVALID_CHOICE_MESSAGE = gettext_lazy("That choice is not available.")


def attribute_unique_errors(error: ValidationError) -> ValidationError:
    """Move each violation of a constraint on the tenant and one field to that field."""
    errors = error.update_error_dict({})
    for violation in errors.pop(NON_FIELD_ERRORS, []):
        field_names = (violation.params or {}).get("unique_check", [])
        field_name = field_names[0] if len(field_names) == 1 else NON_FIELD_ERRORS
        errors.setdefault(field_name, []).append(violation)
    return ValidationError(errors)


class TenantManager(models.Manager[RowT]):
    def get_queryset(self) -> models.QuerySet[RowT]:
        return super().get_queryset().filter(tenant__in_scope=True)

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

    def clean_fields(self, exclude: Collection[str] | None = None) -> None:
        self.assign_active_tenant()
        super().clean_fields(exclude)

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if isinstance(field, models.ForeignKey) and not self.has_same_tenant(field):
            raise ValidationError(INVALID_CHOICE_MESSAGE, code="invalid_choice")

    def validate_constraints(self, exclude: Collection[str] | None = None) -> None:
        """Include the constraints on `tenant`, which a form excludes for having no such field."""
        self.assign_active_tenant()
        try:
            super().validate_constraints(set(exclude or ()) - {"tenant"})
        except ValidationError as error:
            raise attribute_unique_errors(error) from None

    def unique_error_message(self, model_class: Any, unique_check: Sequence[str]) -> Any:
        field_names = [name for name in unique_check if name != "tenant"]
        return super().unique_error_message(model_class, field_names)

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
