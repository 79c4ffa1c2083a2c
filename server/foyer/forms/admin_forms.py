from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminTextareaWidget

from foyer.forms.models import FormField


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
        return list(dict.fromkeys(filter(None, lines)))
