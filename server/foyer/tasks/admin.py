from datetime import date
from typing import Any
from uuid import UUID

from django.contrib import admin
from django.db.models import Q, QuerySet
from django.db.models.functions import Coalesce
from django.http import HttpRequest

from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.core.writes import Values
from foyer.tasks import services
from foyer.tasks.admin_forms import TaskAssignmentForm, TaskForm
from foyer.tasks.models import IS_ASSIGNED, Task
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


def read_due_values(options: Values) -> Values:
    return {"due_at": options["due_at"]} if "due_at" in options else {"due_on": options["due_date"]}


class TaskStatusFilter(admin.SimpleListFilter):
    title = "status"
    parameter_name = "status"
    conditions = {
        "open": Q(done=False, deleted_at=None),
        "done": Q(done=True),
        "removed": Q(deleted_at__isnull=False),
    }

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("open", "To do"), ("done", "Done"), ("removed", "Removed")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Task]) -> QuerySet[Task]:
        return queryset.filter(self.conditions.get(self.value() or "", Q()))


@admin.register(Task)
class TaskAdmin(TenantModelAdmin):
    """Assigned tasks only. Tasks that members make or take from a meeting are private."""

    module = Module.TASKS
    list_display = ["get_title", "membership", "get_due", "get_status"]
    list_filter = [TaskStatusFilter]
    list_select_related = ["membership__user"]
    search_fields = ["membership__name", "membership__email"]
    search_help_text = "Search by member"
    sortable_by = ["get_due", "get_status"]
    ordering = ["-created_at"]
    readonly_fields = ["membership", "get_status"]
    deletion_warning = "Members who still have the task to do are told that it is withdrawn."

    def get_queryset(self, request: HttpRequest) -> QuerySet[Task]:
        return super().get_queryset(request).filter(IS_ASSIGNED)

    def get_fields(self, request: HttpRequest, obj: Task | None = None) -> list[str]:
        other_fields = self.readonly_fields if obj else ["members", "groups"]
        return ["title", "due_date", "due_time", *other_fields]

    def get_form(self, request: HttpRequest, obj: Task | None = None, **kwargs: Any) -> Any:
        return super().get_form(
            request, obj, form=TaskForm if obj else TaskAssignmentForm, **kwargs
        )

    @admin.display(description="Title")
    def get_title(self, task: Task) -> str:
        return task.assignment.title

    @admin.display(description="Due", ordering=Coalesce("assigned_due_at", "due_at"))
    def get_due(self, task: Task) -> date | None:
        return task.assignment.due_on or task.assignment.due_at

    @admin.display(description="Status", ordering="done")
    def get_status(self, task: Task) -> str:
        if task.deleted_at:
            return "Done · Removed by the member" if task.done else "Removed by the member"
        return "Done" if task.done else "To do"

    def create_row(self, actor: Membership, values: Values, options: Values) -> Task:
        membership_ids = [membership.id for membership in options["members"]]
        task_values = {**values, **read_due_values(options)}
        return services.assign_tasks(task_values, membership_ids, options["groups"])[0]

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_assigned_task(row_id, {**changes, **read_due_values(options)})

    def describe_row(self, row: Any) -> str:
        return f"{row.assignment.title}, for {row.membership}"

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return [
            Effect("Open tasks that are withdrawn", rows.filter(done=False, deleted_at=None)),
            Effect("Completed tasks that are deleted", rows.filter(done=True), "completed_at"),
        ]

    def delete_model(self, request: HttpRequest, obj: Task) -> None:
        services.withdraw_task(obj.id)
