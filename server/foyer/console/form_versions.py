"""A page's version: a digest of each stored value that its forms showed when it was opened."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, time
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet
from django.forms import BaseForm, BaseInlineFormSet, BaseModelFormSet, BoundField, ModelForm
from django.forms.models import InlineForeignKeyField
from django.http import QueryDict
from django.utils import timezone
from django.utils.datastructures import MultiValueDict

DIGEST_LENGTH = 12
MAIN_FORM_KEY = ""

# Digests by field name. An empty value has no entry.
FormVersion = dict[str, str]
# Keyed by MAIN_FORM_KEY, and by `<formset prefix>.<row id>` for each row of a formset.
PageVersion = dict[str, FormVersion]


def serialize_value(field: forms.Field, value: Any) -> str:
    """Return text that is equal for an initial value and for the same value as submitted."""
    match value:
        case None | False:
            return ""
        case Model():
            return str(value.pk)
        case datetime():
            # Local, so that a change of the tenant's time zone changes the version.
            return repr(timezone.make_naive(value).replace(microsecond=0))
        case time():
            return value.isoformat("seconds")
        case dict():
            return repr(sorted(value.items())) if value else ""
        case list() | QuerySet():
            items = [serialize_value(field, item) for item in value]
            is_set = isinstance(field, forms.MultipleChoiceField | forms.ModelMultipleChoiceField)
            return "\n".join(filter(None, sorted(items) if is_set else items))
    return str(value).replace("\r\n", "\n").strip()


def compute_value_digest(field: forms.Field, value: Any) -> str | None:
    text = serialize_value(field, value)
    return hashlib.sha256(text.encode()).hexdigest()[:DIGEST_LENGTH] if text else None


def list_value_fields(form: BaseForm) -> list[BoundField]:
    """Omit a row's keys, and file inputs, which never submit a stored value."""
    omitted_types = (forms.FileField, InlineForeignKeyField)
    fields = [field for field in form if not isinstance(field.field, omitted_types)]
    return [field for field in fields if field.name != "id"]


def compute_form_version(form: BaseForm) -> FormVersion:
    return {
        field.name: digest
        for field in list_value_fields(form)
        if (digest := compute_value_digest(field.field, field.initial))
    }


def read_edited_values(
    form: BaseForm, data: QueryDict, prefix: str, opened_version: FormVersion
) -> dict[str, Any]:
    """Return the widget values that `data` holds under `prefix` and that differ from the opened."""
    values = {}
    for bound_field in list_value_fields(form):
        name, field = bound_field.name, bound_field.field
        value = field.widget.value_from_datadict(data, MultiValueDict(), prefix + name)
        # The page had no such input, or none of its radio buttons was selected.
        if value is None:
            continue
        try:
            cleaned_value = field.clean(value)
        except ValidationError:
            cleaned_value = value
        if compute_value_digest(field, cleaned_value) != opened_version.get(name):
            values[name] = value
    return values


def show_values(form: BaseForm, values: dict[str, Any]) -> None:
    for name, value in values.items():
        form[name].initial = value  # type: ignore[misc]
        # A hidden copy of `value` would make the next POST count the field as unchanged.
        form.fields[name].show_hidden_initial = False


def build_row_key(formset: BaseModelFormSet, row_id: Any) -> str:
    return f"{formset.prefix}.{row_id}"


def restore_formset_edits(
    formset: BaseModelFormSet, data: QueryDict, opened_version: PageVersion
) -> None:
    """Show each edited row. An edited inline row that has been deleted since becomes a new one."""
    stored_keys = [build_row_key(formset, form.instance.pk) for form in formset.initial_forms]
    edits_by_key = {}
    new_rows = []
    empty_form = formset.empty_form
    empty_version = compute_form_version(empty_form)
    submitted_formset = forms.formset_factory(forms.Form)(data, prefix=formset.prefix)
    for index in range(submitted_formset.total_form_count()):
        prefix = f"{formset.add_prefix(index)}-"
        key = build_row_key(formset, data.get(f"{prefix}id"))
        edits = read_edited_values(empty_form, data, prefix, opened_version.get(key, empty_version))
        if key in stored_keys:
            edits_by_key[key] = edits
        elif edits and not edits.get("DELETE") and isinstance(formset, BaseInlineFormSet):
            new_rows.append(read_edited_values(empty_form, data, prefix, empty_version))

    rows = [*(edits_by_key.get(key, {}) for key in stored_keys), *new_rows]
    formset.extra += max(0, len(rows) - len(formset.forms))
    # `forms` is cached, and is built again with the extra ones.
    del formset.forms
    for form, values in zip(formset.forms, rows, strict=False):
        show_values(form, values)


@dataclass(frozen=True)
class PageForms:
    """The unbound forms of a change page, or of a list with editable columns."""

    main_form: ModelForm | None
    formsets: list[BaseModelFormSet]

    def map_forms(self) -> dict[str, ModelForm]:
        forms_by_key = {} if self.main_form is None else {MAIN_FORM_KEY: self.main_form}
        for formset in self.formsets:
            for form in formset.initial_forms:
                forms_by_key[build_row_key(formset, form.instance.pk)] = form
        return forms_by_key

    def compute_version(self) -> PageVersion:
        return {key: compute_form_version(form) for key, form in self.map_forms().items()}

    def restore_edits(self, data: QueryDict, opened_version: PageVersion) -> None:
        """Show what `data` changed since `opened_version`; other fields keep the stored value."""
        if self.main_form is not None:
            form_version = opened_version.get(MAIN_FORM_KEY, {})
            show_values(self.main_form, read_edited_values(self.main_form, data, "", form_version))
        for formset in self.formsets:
            restore_formset_edits(formset, data, opened_version)
