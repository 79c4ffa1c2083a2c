from typing import Any
from uuid import UUID

from django import forms
from unfold import widgets

from foyer.tenants.models import Group


class EmailForm(forms.Form):
    email = forms.EmailField(
        label="E-mail address",
        max_length=254,
        widget=widgets.UnfoldAdminEmailInputWidget({"autofocus": True, "autocomplete": "email"}),
    )


class CodeForm(forms.Form):
    code = forms.CharField(
        label="Six-digit code",
        max_length=32,
        widget=widgets.UnfoldAdminTextInputWidget(
            {"autofocus": True, "autocomplete": "one-time-code", "inputmode": "numeric"}
        ),
    )


def list_group_choices() -> list[tuple[UUID, str]]:
    return list(Group.objects.values_list("id", "name"))


class GroupIdsField(forms.TypedMultipleChoiceField):
    """Checkboxes for the active tenant's groups. Cleans to a list of ids."""

    widget = widgets.UnfoldAdminCheckboxSelectMultipleWidget

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=list_group_choices, coerce=parse_uuid, required=False, **kwargs)


def parse_uuid(value: UUID | str) -> UUID:
    return UUID(str(value))


class NotifyMembersForm(forms.ModelForm):
    """Adds `notify_members`, which starts on for a new row and off for a change."""

    notify_members = forms.BooleanField(
        label="Notify members",
        required=False,
        help_text="Sends a notification to everyone who can see this.",
        widget=widgets.UnfoldBooleanSwitchWidget,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial.setdefault("notify_members", self.instance._state.adding)
