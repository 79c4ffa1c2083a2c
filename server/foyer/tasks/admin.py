from datetime import date
from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from foyer.console.base import TenantModelAdmin
from foyer.tasks import services
from foyer.tasks.admin_forms import TaskAssignmentForm, TaskForm
from foyer.tasks.models import Task, TaskSource
from foyer.tenants.modules import Module


@admin.register(Task)
class TaskAdmin(TenantModelAdmin):
    """Assigned tasks only. Tasks that members make or take from a meeting are private."""

    module = Module.TASKS
    list_display = ["title", "membership", "get_due", "done"]
    list_filter = ["done"]
    list_select_related = ["membership__user"]
    search_fields = ["membership__name", "membership__user__email"]
    search_help_text = "Search by member"
    sortable_by = ["get_due", "done"]
    ordering = ["-created_at"]
    readonly_fields = ["membership", "done"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Task]:
        return super().get_queryset(request).filter(source=TaskSource.ASSIGNED, deleted_at=None)

    def get_fields(self, request: HttpRequest, obj: Task | None = None) -> list[str]:
        other_fields = self.readonly_fields if obj else ["members", "groups"]
        return ["title", "due_date", "due_time", *other_fields]

    def get_form(self, request: HttpRequest, obj: Task | None = None, **kwargs: Any) -> Any:
        return super().get_form(
            request, obj, form=TaskForm if obj else TaskAssignmentForm, **kwargs
        )

    @admin.display(description="Due", ordering="due_at")
    def get_due(self, task: Task) -> date | None:
        return task.due_on or task.due_at

    def save_model(self, request: HttpRequest, obj: Task, form: TaskForm, change: bool) -> None:
        values = {"title": obj.title, **form.cleaned_data["due_values"]}
        if change:
            services.write_task_values(obj, **values)
        else:
            # The admin's log entry and success message refer to `obj`.
            obj.id = services.assign_tasks(form.cleaned_data["assignees"], **values)[0].id

    def delete_model(self, request: HttpRequest, obj: Task) -> None:
        services.withdraw_task(obj)
