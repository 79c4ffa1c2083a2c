from celery import shared_task

from foyer.tasks import services
from foyer.tenants.iteration import run_for_each_tenant


@shared_task
def purge_deleted_tasks() -> None:
    run_for_each_tenant(services.purge_deleted_tasks)
