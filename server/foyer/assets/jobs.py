from celery import shared_task

from foyer.assets import services
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.modules import Module


@shared_task
def notify_due_assets() -> None:
    run_for_each_tenant(services.notify_due_assets, Module.ASSETS)
