import calendar
from datetime import timedelta
from typing import Any
from uuid import UUID

from django import forms
from django.http import QueryDict
from unfold import widgets

from foyer.console.admin_forms import NotifyMembersForm
from foyer.console.scope import manages_all
from foyer.console.widgets import DateWidget
from foyer.events.models import CANCELLATION_REASON_MAX_LENGTH, Event
from foyer.events.recurrence import ISO_WEEKDAYS, SKIPPED_DAYS_MAX_LENGTH, Pattern
from foyer.events.series import Scope, move_reply_by
from foyer.events.services import list_scoped_events
from foyer.richtext.cover_forms import CoverForm
from foyer.tenants.models import Membership

# An all-day event hides its times. The model rounds them to midnight.
ALL_DAY_TIMES = {"starts_at_1": "00:00", "ends_at_1": "23:59"}
MOVE_HELP = (
    "A new time or place notifies those who are going or waiting. Another day, or a move of "
    "several dates, notifies everyone."
)
SKIPPED_DAYS_HELP = "One day or holiday per line: 27/05/2040, or 20/12/2040 to 06/01/2041."
CONTENT_FIELDS = ["title", "description", "cover"]
TIME_FIELDS = ["is_all_day", "starts_at", "ends_at"]
REPEAT_FIELDS = ["repeat_pattern", "repeat_weekdays", "repeat_until", "skipped_days"]
MEMBER_FIELDS = ["capacity", "reply_by", "audience_group_ids"]
LOCATION_FIELDSET = ("Where", {"fields": ["site", "address"]})
NEW_EVENT_FIELDSETS = [
    (None, {"fields": CONTENT_FIELDS}),
    ("When", {"fields": [*TIME_FIELDS, *REPEAT_FIELDS]}),
    LOCATION_FIELDSET,
    ("Who", {"fields": [*MEMBER_FIELDS, "notify_members"]}),
]


class ScopeField(forms.TypedChoiceField):
    widget = widgets.UnfoldAdminRadioSelectWidget

    def __init__(self, **kwargs: Any) -> None:
        default = Scope.SINGLE
        super().__init__(
            choices=Scope.choices, initial=default, empty_value=default, required=False, **kwargs
        )


class EventForm(CoverForm):
    data: QueryDict

    class Media:
        css = {"all": ["events/event_form.css"]}

    class Meta:
        labels = {
            "starts_at": "Starts",
            "ends_at": "Ends",
            "address": "Or another address",
            "cancelled_at": "Cancelled",
        }
        help_texts = {
            "address": "For a place that isn’t one of your sites.",
            "capacity": "Leave empty for no limit. Raising it gives places to the waitlist; "
            "lowering it removes nobody.",
            "reply_by": "A day before this, those who haven’t answered get one reminder. They can "
            "still reply afterwards. In a series it is as long before every date.",
        }
        widgets = {"description": widgets.UnfoldAdminTextareaWidget({"rows": 4})}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.is_all_day:
            self.initial["ends_at"] = self.instance.ends_at - timedelta(minutes=1)
        if self["is_all_day"].data:
            self.data = self.data.copy()
            for name, time_text in ALL_DAY_TIMES.items():
                self.data[name] = time_text


class NewEventForm(EventForm, NotifyMembersForm):
    repeat_pattern = forms.ChoiceField(
        label="Repeats",
        choices=Pattern.choices,
        required=False,
        widget=widgets.UnfoldAdminSelectWidget,
    )
    repeat_weekdays = forms.TypedMultipleChoiceField(
        label="On",
        choices=[(weekday, calendar.day_abbr[weekday - 1]) for weekday in ISO_WEEKDAYS],
        coerce=int,
        required=False,
        help_text="With none ticked, it repeats on the weekday of the first date.",
        widget=widgets.UnfoldAdminCheckboxSelectMultipleWidget,
    )
    repeat_until = forms.DateField(
        label="Repeat until",
        required=False,
        help_text="Every date starts at the same local time, also after the clocks change.",
        widget=DateWidget,
    )
    skipped_days = forms.CharField(
        label="Leave out",
        max_length=SKIPPED_DAYS_MAX_LENGTH,
        required=False,
        help_text=SKIPPED_DAYS_HELP,
        widget=widgets.UnfoldAdminTextareaWidget({"rows": 2}),
    )

    def clean_repeat_pattern(self) -> str:
        default = Pattern.WEEKLY if self["repeat_until"].data else Pattern.NONE
        return self.cleaned_data["repeat_pattern"] or default


class SeriesEventForm(EventForm):
    scope = ScopeField(
        label="Save changes for",
        help_text="Replies stay. A later date keeps what you changed for that date only.",
    )

    def clean(self) -> None:
        """Move an unedited `reply_by` with the start, before the model compares the two."""
        super().clean()
        starts_at = self.cleaned_data.get("starts_at")
        if starts_at and "reply_by" not in self.changed_data:
            zone = self.instance.tenant.zone_info
            self.cleaned_data["reply_by"] = move_reply_by(self.instance, starts_at, zone)


def choose_form_class(event: Event | None) -> type[EventForm]:
    if event is None:
        return NewEventForm
    return SeriesEventForm if event.series_id else EventForm


def build_change_fieldsets(event: Event) -> list[Any]:
    status_fields = ["cancelled_at", "cancellation_reason"] if event.cancelled_at else []
    fieldsets: list[Any] = [
        (None, {"fields": [*status_fields, *CONTENT_FIELDS]}),
        ("When", {"fields": TIME_FIELDS, "description": MOVE_HELP}),
        LOCATION_FIELDSET,
        ("Who", {"fields": ["render_attendee_link", *MEMBER_FIELDS]}),
    ]
    if event.series_id:
        fieldsets.insert(0, (None, {"fields": ["render_series", "scope"]}))
    return fieldsets


class CancellationForm(forms.Form):
    scope = ScopeField(label="Cancel")
    reason = forms.CharField(
        max_length=CANCELLATION_REASON_MAX_LENGTH,
        required=False,
        help_text="Members read this in the notification and on the event.",
        widget=widgets.UnfoldAdminTextInputWidget,
    )

    def __init__(self, actor: Membership, event_ids: list[UUID], *args: Any) -> None:
        """`following_count` is the number of later dates, or 0 unless `actor` manages them all."""
        super().__init__(*args)
        events = list_scoped_events(event_ids, Scope.FOLLOWING)
        event_count = events.count()
        self.following_count = event_count - list_scoped_events(event_ids, Scope.SINGLE).count()
        if self.following_count == 0:
            del self.fields["scope"]
        elif manages_all(actor, events):
            self.fields["scope"].widget.choices = [
                (Scope.SINGLE, "Only what is listed above"),
                (Scope.FOLLOWING, f"{Scope.FOLLOWING.label} ({event_count} in all)"),
            ]
        else:
            # The field stays, so that FOLLOWING from an earlier page is refused and not ignored.
            self.fields["scope"].widget = forms.HiddenInput()
            self.following_count = 0
