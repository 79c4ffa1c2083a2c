from datetime import date
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from foyer.console.base import TenantModelAdmin
from foyer.core.writes import Values
from foyer.tasks import services
from foyer.tasks.admin_forms import TaskAssignmentForm, TaskForm
from foyer.tasks.models import IS_ASSIGNED, Task
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


def read_due_values(options: Values) -> Values:
    return {"due_at": options["due_at"]} if "due_at" in options else {"due_on": options["due_date"]}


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
        return super().get_queryset(request).filter(IS_ASSIGNED)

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

    def create_row(self, actor: Membership, values: Values, options: Values) -> Task:
        membership_ids = [membership.id for membership in options["members"]]
        task_values = {**values, **read_due_values(options)}
        return services.assign_tasks(task_values, membership_ids, options["groups"])[0]

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_assigned_task(row_id, {**changes, **read_due_values(options)})

    def delete_model(self, request: HttpRequest, obj: Task) -> None:
        services.withdraw_task(obj.id)
