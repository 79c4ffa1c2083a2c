from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.contrib import admin, messages
from django.db.models import OuterRef, Q, QuerySet
from django.db.models.functions import Coalesce
from django.http import HttpRequest, HttpResponse
from django.utils.html import format_html

from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.console.filters import PAST, UPCOMING, AudienceFilter, MemberGroupFilter, PeriodMixin
from foyer.console.lists import get_audience_url
from foyer.console.permissions import LeaderAccess
from foyer.core.expressions import RowCount
from foyer.core.writes import Values
from foyer.tasks import assignments
from foyer.tasks.admin_forms import TaskAssignmentForm, TaskForm
from foyer.tasks.models import IS_ASSIGNED, Task, TaskAssignment, TaskContentModel
from foyer.tenants.models import Group, Membership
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


def list_withdrawal_effects(tasks: QuerySet[Task]) -> list[Effect]:
    return [
        Effect("Open tasks that are withdrawn", tasks.filter(done=False, deleted_at=None)),
        Effect("Completed tasks that are deleted", tasks.filter(done=True), "completed_at"),
    ]


def count_members_without_user(assignment: TaskAssignment) -> int:
    members = Membership.objects.filter(group_ids__overlap=assignment.audience_group_ids)
    return members.filter(status=Membership.Status.ACTIVE, user=None).count()


class TaskContentAdmin(TenantModelAdmin):
    module = Module.TASKS
    leader_access = LeaderAccess.WRITE
    form = TaskForm
    ordering = ["-created_at"]
    deletion_warning = "Members who still have the task to do are told that it is withdrawn."

    def get_fields(self, request: HttpRequest, obj: TaskContentModel | None = None) -> list[str]:
        other_fields = self.readonly_fields if obj else ["members", "groups"]
        return ["title", "notes", "due_date", "due_time", *other_fields]

    @admin.display(description="Title")
    def get_title(self, row: TaskContentModel) -> str:
        return row.assigned_content.title


@admin.register(TaskAssignment)
class TaskAssignmentAdmin(PeriodMixin, TaskContentAdmin):
    empty_list_hint = "Give members or groups something to do, and see who has done it."
    list_display = ["get_title", "get_due", "render_progress", "format_audience"]
    list_filter = [AudienceFilter]
    opens_audience_page = True
    start_field = "due_at"
    period_labels = {UPCOMING: "Open", PAST: "Finished"}
    readonly_fields = ["get_groups", "render_progress"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[TaskAssignment]:
        tasks = Task.objects.filter(assignment_id=OuterRef("id"))
        counts = {"task_count": RowCount(tasks), "done_count": RowCount(tasks.filter(done=True))}
        return super().get_queryset(request).annotate(**counts)

    def get_form(
        self,
        request: HttpRequest,
        obj: TaskAssignment | None = None,
        change: bool = False,
        **kwargs: Any,
    ) -> Any:
        return super().get_form(
            request, obj, change, form=TaskForm if obj else TaskAssignmentForm, **kwargs
        )

    @admin.display(description="Due", ordering="due_at")
    def get_due(self, assignment: TaskAssignment) -> date | None:
        return assignment.due_on or assignment.due_at

    def build_upcoming_filter(self, now: datetime) -> Q:
        # The finished list negates this, and NOT IN matches no row once the subquery has a NULL.
        open_tasks = Task.objects.filter(
            IS_ASSIGNED, assignment__isnull=False, done=False, deleted_at=None
        )
        return Q(due_at__gt=now) | Q(id__in=open_tasks.values("assignment_id"))

    @admin.display(description="Groups")
    def format_audience(self, row: Any) -> str:
        return ", ".join(row.audience_names)

    @admin.display(description="Groups")
    def get_groups(self, assignment: TaskAssignment) -> str:
        groups = Group.objects.filter(id__in=assignment.audience_group_ids)
        return ", ".join(group.name for group in groups) or "Chosen members only"

    @admin.display(description="Progress")
    def render_progress(self, assignment: Any) -> str:
        url = get_audience_url(assignment)
        counts = (assignment.done_count, assignment.task_count)
        return format_html('<a class="console-link" href="{}">{} of {} done</a>', url, *counts)

    def create_row(self, actor: Membership, values: Values, options: Values) -> TaskAssignment:
        membership_ids = [membership.id for membership in options["members"]]
        task_values = {**values, **read_due_values(options)}
        return assignments.create_assignment(task_values, membership_ids, options["groups"])

    def response_add(self, request: HttpRequest, obj: Any, *args: Any, **kwargs: Any) -> Any:
        if count := count_members_without_user(obj):
            message = f"Children without their own sign-in don’t get tasks: {count:,} left out."
            messages.warning(request, f"{message} A form with a due date reaches their guardians.")
        return super().response_add(request, obj, *args, **kwargs)

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        assignments.update_assignment(row_id, {**changes, **read_due_values(options)})

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return list_withdrawal_effects(Task.objects.filter(assignment__in=rows))

    def delete_model(self, request: HttpRequest, obj: TaskAssignment) -> None:
        assignments.withdraw_assignment(obj.id)


@admin.register(Task)
class TaskAdmin(TaskContentAdmin):
    """Assigned tasks only. Tasks that members make or take from a meeting are private."""

    list_display = ["get_title", "membership", "get_status", "get_due"]
    list_filter = [MemberGroupFilter, TaskStatusFilter]
    ordering = ["done", "due_at"]
    list_select_related = ["membership"]
    search_fields = ["membership__name", "membership__email"]
    search_help_text = "Search by member"
    empty_list_hint = "Add a task in Assigned tasks, and each member’s copy appears here."
    sortable_by = ["get_due", "get_status"]
    readonly_fields = ["membership", "get_status"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Task]:
        return super().get_queryset(request).filter(IS_ASSIGNED)

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def add_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        """Tasks are added by assigning them."""
        return self.admin_site.get_model_admin(TaskAssignment).add_view(request, *args, **kwargs)

    @admin.display(description="Due", ordering=Coalesce("assigned_due_at", "due_at"))
    def get_due(self, task: Task) -> date | None:
        return task.assigned_content.due_on or task.assigned_content.due_at

    @admin.display(description="Status", ordering="done")
    def get_status(self, task: Task) -> str:
        if task.deleted_at:
            return "Done · Removed by the member" if task.done else "Removed by the member"
        return "Done" if task.done else "To do"

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        assignments.update_assigned_task(row_id, {**changes, **read_due_values(options)})

    def describe_row(self, row: Any) -> str:
        return f"{row}, for {row.membership}"

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        return list_withdrawal_effects(rows)

    def delete_model(self, request: HttpRequest, obj: Task) -> None:
        assignments.withdraw_task(obj.id)
