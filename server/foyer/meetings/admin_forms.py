from typing import Any

from django import forms
from django.contrib.postgres.forms import SimpleArrayField
from unfold.contrib.forms.widgets import ArrayWidget

from foyer.console.admin_forms import NotifyMembersForm
from foyer.tenants.models import Membership


class AgendaItemsField(SimpleArrayField):
    def prepare_value(self, value: Any) -> list[str]:
        """Keep one row per item. The parent joins with commas, which an item may contain."""
        return value or [""]


class AgendaItemsWidget(ArrayWidget):
    template_name = "meetings/agenda_items.html"

    def value_omitted_from_data(self, data: Any, files: Any, name: str) -> bool:
        """Removing every row submits nothing, which must clear the agenda."""
        return False


class MeetingForm(NotifyMembersForm):
    agenda_items = AgendaItemsField(
        forms.CharField(required=False),
        label="Agenda",
        required=False,
        widget=AgendaItemsWidget,
        error_messages={"item_invalid": "Item %(nth)s:"},
    )

    class Meta:
        labels = {"starts_at": "Starts", "ends_at": "Ends"}
        help_texts = {
            "starts_at": "Members are always told when the time or the site changes.",
            "ends_at": "Optional.",
        }

    def clean_agenda_items(self) -> list[str]:
        return [item for item in self.cleaned_data["agenda_items"] if item]


class ActionItemForm(forms.ModelForm):
    """Keeps an assignee whom the picker omits: a removed member, or one outside the led groups."""

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field: Any = self.fields["assignee"]
        assignee_id = self.instance.assignee_id
        self.omitted_assignee: Membership | None = None
        if assignee_id and not field.queryset.filter(id=assignee_id).exists():
            self.omitted_assignee = self.instance.assignee
            self.initial["assignee"] = None
            field.widget.widget.placeholder = "Someone who has left"

    def clean_assignee(self) -> Membership | None:
        return self.cleaned_data["assignee"] or self.omitted_assignee
