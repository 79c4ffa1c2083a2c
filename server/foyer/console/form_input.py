"""Maps a valid admin form to the arguments of a service, and the service's errors back."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import Model
from django.forms import BaseInlineFormSet, ModelForm

from foyer.core.writes import Values


def list_remaining_forms(formset: BaseInlineFormSet) -> list[ModelForm]:
    """Return the inline rows that are neither deleted nor left empty."""
    return [form for form in formset if form.cleaned_data and not form.cleaned_data.get("DELETE")]


def read_inline_rows(formset: BaseInlineFormSet) -> list[Values]:
    """Return every child that the parent keeps, as `replace_child_rows` takes them."""
    shown_ids = {form.instance.pk for form in formset}
    rows = [form.instance for form in list_remaining_forms(formset)]
    # A child that was added after the page was opened is not deleted.
    rows += [row for row in formset.get_queryset() if row.pk not in shown_ids]
    model_names = {field.name for field in formset.model._meta.fields} - {formset.fk.name}
    names = [name for name in formset.form.base_fields if name in model_names]
    return [
        {"id": None if row._state.adding else row.pk, **read_attributes(row, names)} for row in rows
    ]


def read_attributes(row: Model, names: Sequence[str]) -> dict[str, Any]:
    return {name: getattr(row, name) for name in names}


@dataclass(frozen=True)
class FormInput:
    form: ModelForm
    formsets: Sequence[BaseInlineFormSet]

    @property
    def values(self) -> dict[str, Any]:
        """The form's model fields, and each inline's rows under the name of its relation."""
        row = self.form.instance
        names = [field.name for field in row._meta.fields if field.editable]
        values = read_attributes(row, [name for name in names if name in self.form.fields])
        for formset in self.formsets:
            values[str(formset.prefix)] = read_inline_rows(formset)
        return values

    @property
    def changes(self) -> dict[str, Any]:
        """Those of `values` that differ from the stored row."""
        changed_inlines = [formset.prefix for formset in self.formsets if formset.has_changed()]
        changed_names = {*self.form.changed_data, *changed_inlines}
        return {name: value for name, value in self.values.items() if name in changed_names}

    @property
    def options(self) -> dict[str, Any]:
        """The form's other fields, such as `notify_members`."""
        cleaned_data = self.form.cleaned_data
        return {name: cleaned_data[name] for name in cleaned_data.keys() - self.values.keys()}

    def add_errors(self, error: ValidationError) -> None:
        """Put each message beside its field, or above the form if the page does not show it."""
        forms_by_path = {"": self.form}
        for formset in self.formsets:
            for index, form in enumerate(list_remaining_forms(formset)):
                forms_by_path[f"{formset.prefix}.{index}"] = form
        for key, field_errors in error.update_error_dict({}).items():
            path, _, name = key.rpartition(".")
            form = forms_by_path.get(path, self.form)
            is_shown = name in form.fields and not form[name].is_hidden
            form.add_error(name if is_shown else None, ValidationError(field_errors))
