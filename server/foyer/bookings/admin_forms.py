from collections.abc import Sequence
from typing import Any

from django import forms

from foyer.bookings.models import Resource
from foyer.bookings.weekdays import WEEKDAYS, WeekdayHours

LIMIT_FIELDS = ("horizon_days", "member_booking_limit")


class WeekdayHoursWidget(forms.Widget):
    """A row per weekday. Its value has the format of `Resource.weekday_hours`."""

    template_name = "bookings/weekday_hours.html"

    def get_context(self, name: str, value: Any, attrs: Any) -> dict[str, Any]:
        rows = [
            {
                "label": weekday.title(),
                "name": f"{name}_{weekday}",
                "times": (value or {}).get(weekday, ["", ""]),
            }
            for weekday in WEEKDAYS
        ]
        return {**super().get_context(name, value, attrs), "rows": rows}

    def value_from_datadict(self, data: Any, files: Any, name: str) -> WeekdayHours:
        weekday_hours: dict[str, list[str] | None] = {}
        for weekday in WEEKDAYS:
            times = [data.get(f"{name}_{weekday}_{end}", "") for end in ("from", "to")]
            if f"{name}_{weekday}_closed" in data:
                weekday_hours[weekday] = None
            elif any(times):
                weekday_hours[weekday] = times
        return weekday_hours

    def value_omitted_from_data(self, data: Any, files: Any, name: str) -> bool:
        return not any(key.startswith(name) for key in data)


class ConflictConfirmationForm(forms.ModelForm):
    """conflicts.html lists `conflict_names`, with a checkbox that submits `conflict_digest`."""

    conflict_names: Sequence[str] = ()
    conflict_digest = ""
    confirmed_digest = forms.CharField(required=False, widget=forms.HiddenInput)

    class Media:
        css = {"all": ["bookings/forms.css"]}


class ResourceForm(ConflictConfirmationForm):
    weekday_hours = forms.Field(
        label="Hours by weekday",
        required=False,
        widget=WeekdayHoursWidget,
        help_text="A day with no times has the usual hours.",
    )

    class Meta:
        labels = {"open_from": "Usually open from", "open_to": "Usually open to"}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for name in LIMIT_FIELDS:
            self.fields[name].required = False

    def clean(self) -> dict[str, Any]:
        """A limit that is left empty takes its default."""
        super().clean()
        for name in LIMIT_FIELDS:
            if self.cleaned_data.get(name) is None:
                self.cleaned_data[name] = getattr(Resource(), name)
        return self.cleaned_data


class BookingForm(forms.ModelForm):
    class Meta:
        labels = {"starts_at": "Starts", "ends_at": "Ends"}
        help_texts = {
            "membership": "They are told. “Days ahead” and “Bookings per member” don’t apply.",
            "starts_at": "The start of one of the resource’s slots.",
            "ends_at": "The end of the last slot. A whole day ends at 00:00 on the next day.",
        }
