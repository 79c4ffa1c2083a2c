from datetime import date, timedelta

from django import forms
from unfold.widgets import UnfoldAdminSingleDateWidget

from foyer.console.forms import NotifyMembersForm
from foyer.core.validators import MAX_YEAR, MIN_YEAR
from foyer.events.recurrence import MAX_REPEAT_WEEKS


class EventForm(NotifyMembersForm):
    repeat_until = forms.DateField(
        label="Repeat weekly until",
        required=False,
        help_text="Creates a separate event for each week, at the same local time.",
        widget=UnfoldAdminSingleDateWidget,
    )

    class Meta:
        help_texts = {
            "capacity": "Leave empty for no limit. Raising it gives places to the waitlist; "
            "lowering it removes nobody."
        }

    def clean_repeat_until(self) -> date | None:
        last_day = self.cleaned_data["repeat_until"]
        if last_day is None or "starts_at" not in self.cleaned_data:
            return None
        first_day = self.cleaned_data["starts_at"].date()
        if last_day < first_day:
            raise forms.ValidationError("Choose a day after the first event.")
        if last_day - first_day > timedelta(weeks=MAX_REPEAT_WEEKS):
            raise forms.ValidationError(f"An event can repeat for up to {MAX_REPEAT_WEEKS} weeks.")
        return last_day

    def clean(self) -> None:
        super().clean()
        for field_name in ("starts_at", "ends_at"):
            moment = self.cleaned_data.get(field_name)
            if moment and not MIN_YEAR <= moment.year <= MAX_YEAR:
                self.add_error(field_name, f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")
