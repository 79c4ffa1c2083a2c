from celery import shared_task
from django.utils import timezone

from foyer.tasks import services
from foyer.tasks.models import Task
from foyer.tenants.iteration import run_for_due_tenants


@shared_task
def purge_deleted_tasks() -> None:
    run_for_due_tenants(
        Task, services.build_purge_filter(timezone.now()), services.purge_deleted_tasks
    )
