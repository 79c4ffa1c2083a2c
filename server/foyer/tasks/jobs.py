from celery import shared_task
from django.utils import timezone

from foyer.tasks import assignments, services
from foyer.tasks.models import Task, TaskAssignment
from foyer.tasks.queries import build_open_assignment_filter
from foyer.tenants.iteration import run_for_due_tenants
from foyer.tenants.modules import Module


@shared_task
def purge_deleted_tasks() -> None:
    run_for_due_tenants(
        Task, services.build_purge_filter(timezone.now()), services.purge_deleted_tasks
    )
    run_for_due_tenants(
        TaskAssignment, assignments.IS_EMPTY_ASSIGNMENT, assignments.purge_empty_assignments
    )


@shared_task
def create_missing_tasks() -> None:
    is_open = build_open_assignment_filter(timezone.now())
    run_for_due_tenants(TaskAssignment, is_open, assignments.create_missing_tasks, Module.TASKS)
