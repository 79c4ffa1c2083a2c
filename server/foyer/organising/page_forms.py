from typing import Any

from django import forms

from foyer.console.scope import list_managed_rows
from foyer.core.validators import validate_year
from foyer.events.admin_forms import SKIPPED_DAYS_HELP
from foyer.events.models import Event, RsvpStatus
from foyer.events.recurrence import SKIPPED_DAYS_MAX_LENGTH
from foyer.tenants.models import Group, Membership


class DayField(forms.DateField):
    widget = forms.DateInput({"type": "date"}, "%Y-%m-%d")
    default_validators = [validate_year]


class ReplyForm(forms.Form):
    membership_id = forms.UUIDField()
    status = forms.ChoiceField(
        choices=[choice for choice in RsvpStatus.choices if choice[0] != RsvpStatus.CANCELLED]
    )


class AttendanceForm(forms.Form):
    membership_id = forms.UUIDField()
    is_present = forms.BooleanField(required=False)


class DuplicationForm(forms.Form):
    title = forms.CharField(max_length=Event._meta.get_field("title").max_length)
    day = DayField()
    start_time = forms.TimeField(label="Starts", widget=forms.TimeInput({"type": "time"}, "%H:%M"))
    should_notify = forms.BooleanField(label="Notify members", required=False, initial=True)

    def __init__(self, event: Event, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if event.is_all_day:
            del self.fields["start_time"]
        else:
            self.fields["start_time"].help_text = f"In the {event.tenant.time_zone} time zone."


class SeriesEndForm(forms.Form):
    repeat_until = DayField(
        help_text="A later day adds dates; cancelled ones stay cancelled. For an earlier day, "
        "you confirm next that the dates after it are cancelled."
    )
    skipped_days = forms.CharField(
        label="Leave out of the new dates",
        max_length=SKIPPED_DAYS_MAX_LENGTH,
        required=False,
        help_text=SKIPPED_DAYS_HELP,
        widget=forms.Textarea({"rows": 2}),
    )
    should_notify = forms.BooleanField(
        label="Notify members of new dates", required=False, initial=True
    )


class RegisterForm(forms.Form):
    group: forms.Field = forms.ModelChoiceField(None, required=False, empty_label="All groups")
    first_day = DayField(label="From")
    last_day = DayField(label="To")
    extension = forms.ChoiceField(choices=[("xlsx", "Export for Excel"), ("csv", "Export as CSV")])

    def __init__(self, actor: Membership, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        group_field: Any = self.fields["group"]
        group_field.queryset = list_managed_rows(actor, Group)

    def clean(self) -> None:
        first_day, last_day = map(self.cleaned_data.get, ["first_day", "last_day"])
        if first_day and last_day and last_day < first_day:
            self.add_error("last_day", "Choose a day that isn’t before the first.")
