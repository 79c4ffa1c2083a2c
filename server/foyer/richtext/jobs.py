from celery import shared_task

from foyer.richtext import services
from foyer.tenants.iteration import run_for_each_tenant


@shared_task
def delete_unused_images() -> None:
    run_for_each_tenant(lambda tenant: services.delete_unused_images())
