from datetime import datetime
from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.widgets import AutocompleteSelectMultiple
from django.db.models import Q
from django.forms.utils import from_current_timezone
from django.utils import timezone
from unfold import widgets

from foyer.console.forms import GroupIdsField
from foyer.core.validators import MAX_YEAR, MIN_YEAR
from foyer.tasks.models import TASK_TITLE_MAX_LENGTH, Task
from foyer.tasks.services import build_due_values
from foyer.tenants.models import Membership
from foyer.tenants.queries import get_active_tenant

# Each assignee gets a task and a notification of their own within the request.
MAX_ASSIGNEE_COUNT = 500
ACTIVE_MEMBERSHIPS = Membership.objects.filter(status=Membership.Status.ACTIVE)


class TaskForm(forms.ModelForm):
    """Cleans `due_date` and `due_time` to `due_values`, the task's two due columns."""

    title = forms.CharField(
        max_length=TASK_TITLE_MAX_LENGTH, widget=widgets.UnfoldAdminTextInputWidget
    )
    due_date = forms.DateField(required=False, widget=widgets.UnfoldAdminDateWidget)
    due_time = forms.TimeField(
        required=False,
        help_text="Leave this empty if any time that day will do.",
        widget=widgets.UnfoldAdminTimeWidget,
    )

    class Meta:
        model = Task
        fields = ["title"]

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.due_on:
            self.initial["due_date"] = self.instance.due_on
        elif self.instance.due_at:
            due_at = timezone.localtime(self.instance.due_at)
            self.initial.update(due_date=due_at.date(), due_time=due_at.time())

    def clean_due_date(self) -> Any:
        due_date = self.cleaned_data["due_date"]
        if due_date and not MIN_YEAR <= due_date.year <= MAX_YEAR:
            raise forms.ValidationError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")
        return due_date

    def clean(self) -> None:
        super().clean()
        due_date, due_time = self.cleaned_data.get("due_date"), self.cleaned_data.get("due_time")
        tenant = get_active_tenant()
        if due_time is None:
            self.cleaned_data["due_values"] = build_due_values(tenant, due_on=due_date)
        elif due_date is not None:
            due_at = from_current_timezone(datetime.combine(due_date, due_time))
            self.cleaned_data["due_values"] = build_due_values(tenant, due_at=due_at)
        elif not self.has_error("due_date"):
            self.add_error("due_date", "A time needs a date.")


class TaskAssignmentForm(TaskForm):
    """Cleans `members` and `groups` to `assignees`, which holds each membership once."""

    members = forms.ModelMultipleChoiceField(
        ACTIVE_MEMBERSHIPS.select_related("user"),
        required=False,
        widget=AutocompleteSelectMultiple(Task._meta.get_field("membership"), admin.site),
    )
    groups = GroupIdsField(help_text="Everyone in a ticked group gets their own copy of the task.")

    def clean(self) -> None:
        super().clean()
        is_chosen = Q(id__in=self.cleaned_data.get("members", []))
        is_in_group = Q(group_ids__overlap=self.cleaned_data.get("groups", []))
        assignees = list(ACTIVE_MEMBERSHIPS.filter(is_chosen | is_in_group))
        if not assignees:
            self.add_error("members", "Choose at least one member, or a group that has members.")
        elif len(assignees) > MAX_ASSIGNEE_COUNT:
            self.add_error("groups", f"Assign to at most {MAX_ASSIGNEE_COUNT} members at a time.")
        self.cleaned_data["assignees"] = assignees
