from datetime import datetime
from typing import Any

from django import forms
from django.contrib import admin
from django.forms.utils import from_current_timezone
from django.utils import timezone
from unfold import widgets

from foyer.console.admin_forms import GroupIdsField
from foyer.console.widgets import DateWidget, MemberSelectMultiple, TimeWidget
from foyer.core.validators import validate_year
from foyer.tasks.models import TASK_NOTES_MAX_LENGTH, TASK_TITLE_MAX_LENGTH, Task
from foyer.tenants.models import Membership


class TaskForm(forms.ModelForm):
    """Combines `due_date` and `due_time`, when both are given, into `due_at`."""

    title = forms.CharField(
        max_length=TASK_TITLE_MAX_LENGTH, widget=widgets.UnfoldAdminTextInputWidget
    )
    notes = forms.CharField(
        required=False,
        max_length=TASK_NOTES_MAX_LENGTH,
        help_text="Links can be tapped in the app.",
        widget=widgets.UnfoldAdminTextareaWidget({"rows": 4}),
    )
    due_date = forms.DateField(required=False, validators=[validate_year], widget=DateWidget)
    due_time = forms.TimeField(
        required=False,
        help_text="Leave this empty if any time that day will do.",
        widget=TimeWidget,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        content = self.instance.assigned_content
        self.initial.update(title=content.title, notes=content.notes)
        if content.due_on:
            self.initial["due_date"] = content.due_on
        elif content.due_at:
            due_at = timezone.localtime(content.due_at)
            self.initial.update(due_date=due_at.date(), due_time=due_at.time())

    def clean(self) -> None:
        super().clean()
        due_date, due_time = self.cleaned_data.get("due_date"), self.cleaned_data.get("due_time")
        if due_time is None:
            return
        if due_date is not None:
            due_at = from_current_timezone(datetime.combine(due_date, due_time))
            self.cleaned_data["due_at"] = due_at
        elif not self.has_error("due_date"):
            self.add_error("due_date", "A time needs a date.")


class TaskAssignmentForm(TaskForm):
    members = forms.ModelMultipleChoiceField(
        Membership.objects.filter(status=Membership.Status.ACTIVE).select_related("user"),
        required=False,
        widget=MemberSelectMultiple(Task._meta.get_field("membership"), admin.site),
    )
    groups = GroupIdsField(
        help_text="Everyone in a ticked group gets the task, and so does anyone who joins "
        "the group while it is open. Children without their own sign-in are left out."
    )
