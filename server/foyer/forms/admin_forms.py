from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextareaWidget

from foyer.forms.models import FieldKind, FormField

MAX_OPTION_COUNT = 50


class FormFieldForm(forms.ModelForm):
    options = forms.CharField(
        label="Options of a choice, one per line",
        required=False,
        widget=UnfoldAdminTextareaWidget({"rows": 3}),
    )
    # Blank for a new row that has not been dragged.
    position = forms.IntegerField(required=False)

    class Meta:
        model = FormField
        fields = ["label", "kind", "required", "options", "position"]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["options"] = "\n".join(self.instance.options)

    def clean_options(self) -> list[str]:
        lines = (line.strip() for line in self.cleaned_data["options"].splitlines())
        options = list(dict.fromkeys(filter(None, lines)))
        if options and self.cleaned_data.get("kind") != FieldKind.CHOICE:
            raise forms.ValidationError("Set the kind to Choice, or clear these options.")
        if len(options) > MAX_OPTION_COUNT:
            raise forms.ValidationError(f"A choice can have up to {MAX_OPTION_COUNT} options.")
        return options


def list_ordered_fields(formset: forms.BaseInlineFormSet) -> list[FormField]:
    """Return the unsaved rows that remain, in their order on the page."""
    rows = [row for row in formset if row.cleaned_data and row not in formset.deleted_forms]
    rows.sort(key=lambda row: (row.cleaned_data["position"] is None, row.cleaned_data["position"]))
    return [row.instance for row in rows]
