from typing import Any
from uuid import UUID

from django import forms
from unfold import widgets

from foyer.console.admin_forms import NotifyMembersForm, parse_uuid
from foyer.forms.models import KIND_BY_FORMAT, Decision, FieldFormat, FieldKind, FormField
from foyer.tenants.queries import list_active_administrators


def list_reviewer_choices() -> list[tuple[UUID, str]]:
    administrators = list_active_administrators().select_related("user").order_by("name")
    return [(administrator.id, str(administrator)) for administrator in administrators]


def list_kind_choices() -> list[tuple[str, Any]]:
    """Return each kind followed by its formats."""
    choices = []
    for kind in FieldKind:
        formats = [item for item in FieldFormat if KIND_BY_FORMAT[item] == kind]
        choices += [(item.value, item.label) for item in [kind, *formats]]
    return choices


class FormSettingsForm(NotifyMembersForm):
    reviewer_ids = forms.TypedMultipleChoiceField(
        label="Tell these administrators",
        help_text=(
            "They get an e-mail for each submission, without its answers. With nobody ticked, "
            "a form that asks for a decision tells every administrator."
        ),
        choices=list_reviewer_choices,
        coerce=parse_uuid,
        required=False,
        widget=widgets.UnfoldAdminCheckboxSelectMultipleWidget,
    )


class FormFieldForm(forms.ModelForm):
    """Offers kinds and formats as one list, which `clean` splits."""

    kind = forms.ChoiceField(choices=list_kind_choices, widget=widgets.UnfoldAdminSelectWidget)
    format = forms.CharField(required=False, widget=forms.HiddenInput)
    options = forms.CharField(
        label="Options of a choice",
        required=False,
        error_messages={"item_invalid": "Option %(nth)s has over %(limit_value)d characters."},
        widget=widgets.UnfoldAdminTextareaWidget(
            {"rows": 4, "cols": 24, "placeholder": "One per line"}
        ),
    )
    # Blank for a new row that has not been dragged.
    position = forms.IntegerField(required=False)

    class Media:
        css = {"all": ["forms/questions.css"]}

    class Meta:
        model = FormField
        fields = ["label", "kind", "format", "required", "options", "position"]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["kind"] = self.instance.format or self.instance.kind
        self.initial["options"] = "\n".join(self.instance.options)

    def clean_options(self) -> list[str]:
        lines = (line.strip() for line in self.cleaned_data["options"].splitlines())
        return list(dict.fromkeys(filter(None, lines)))

    def clean(self) -> None:
        super().clean()
        choice = self.cleaned_data.get("kind")
        if choice in KIND_BY_FORMAT:
            self.cleaned_data.update(kind=KIND_BY_FORMAT[choice], format=choice)
        else:
            self.cleaned_data["format"] = ""


class DecisionForm(forms.ModelForm):
    decision = forms.ChoiceField(
        choices=[
            (Decision.APPROVED, "Approve"),
            (Decision.DECLINED, "Decline"),
            (Decision.SENT_BACK, "Send back"),
        ],
        error_messages={"required": "Choose a decision."},
        widget=widgets.UnfoldAdminRadioSelectWidget,
    )
    expected_revision = forms.IntegerField(
        label="The revision of the answers", required=False, widget=forms.HiddenInput
    )

    class Meta:
        labels = {"submitted_at": "Sent", "decided_at": "Decided"}
        help_texts = {"decision_note": "The member reads this. Sending back needs a note."}
        widgets = {"decision_note": widgets.UnfoldAdminTextareaWidget({"rows": 3})}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["expected_revision"] = self.instance.revision
        if self.instance.decision == Decision.PENDING:
            self.initial["decision"] = None
