"""How services write a row: with the same model validation that an admin form runs."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import Any, TypeVar
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction
from django.db.models import QuerySet, RestrictedError
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError
from foyer.core.models import UuidModel

# Keyed by field name. Child rows are a list of Values under their relation's name.
Values = Mapping[str, Any]
RowT = TypeVar("RowT", bound=UuidModel)


def lock_row(rows: QuerySet[RowT], row_id: UUID) -> RowT:
    """Return the current row and hold its lock until commit, or raise Http404."""
    return get_object_or_404(rows.select_for_update(of=["self"], no_key=True), id=row_id)


@contextmanager
def attribute_errors_to(field_name: str) -> Iterator[None]:
    """Turn a ValidationError that names no field into an error of `field_name`."""
    try:
        yield
    except ValidationError as error:
        raise ValidationError({field_name: error}) from error


def require_field_names(names: Iterable[str], allowed_names: Iterable[str]) -> None:
    if other_names := set(names) - set(allowed_names):
        raise ValidationError(dict.fromkeys(other_names, _("This can’t be changed.")))


def assign_values(row: UuidModel, values: Values) -> None:
    """Assign `values` to the editable fields of `row`, and validate each field by itself.

    Of a stored row's fields only those in `values` are validated, so that a value which an
    earlier release accepted does not block an unrelated change.
    """
    editable_names = {field.name for field in row._meta.fields if field.editable}
    assigned_names = {row._meta.get_field(key).name for key in values}
    require_field_names(assigned_names, editable_names)
    for key, value in values.items():
        setattr(row, key, value)
    validated_names = editable_names if row._state.adding else assigned_names
    row.clean_fields(exclude={field.name for field in row._meta.fields} - validated_names)


def apply_values(row: UuidModel, values: Values) -> None:
    """Assign `values` and run all of the model's validation, without saving."""
    assign_values(row, values)
    row.clean()
    row.validate_constraints()


def save_row(row: RowT) -> RowT:
    """Save a validated row. A duplicate that was committed since raises ValidationError."""
    try:
        with transaction.atomic():
            row.save()
    except IntegrityError:
        row.validate_constraints()
        raise
    return row


def save_values(row: RowT, values: Values) -> RowT:
    """Apply `values` and save every column. `row` is new, or comes from `lock_row`."""
    apply_values(row, values)
    return save_row(row)


def delete_row(row: UuidModel) -> None:
    """Delete `row`, or raise `in_use` while a RESTRICT foreign key points at it."""
    try:
        row.delete()
    except RestrictedError as error:
        raise ConflictError("in_use", f"“{row}” is still in use.") from error


def replace_child_rows(parent: UuidModel, relation_name: str, rows: Sequence[Values]) -> list[Any]:
    """Make `rows` the only children of the locked `parent`, and return them in that order.

    A row with an `id` changes that child; any other is created. Errors are keyed as
    `<relation_name>.<index>.<field name>`.
    """
    manager = getattr(parent, relation_name)
    manager.exclude(id__in=[values["id"] for values in rows if values.get("id")]).delete()
    stored_children = manager.in_bulk()
    children = []
    for index, values in enumerate(rows):
        path = f"{relation_name}.{index}"
        changes = dict(values)
        child_id = changes.pop("id", None)
        if child_id and child_id not in stored_children:
            raise ValidationError({path: "One of the rows no longer exists."})
        child = stored_children.get(child_id) or manager.model(**{manager.field.name: parent})
        try:
            children.append(save_values(child, changes))
        except ValidationError as error:
            errors = error.update_error_dict({})
            raise ValidationError({f"{path}.{name}": errors[name] for name in errors}) from error
    return children
