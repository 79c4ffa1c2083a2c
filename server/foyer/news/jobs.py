from celery import shared_task

from foyer.news import services
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.modules import Module


@shared_task
def announce_due_posts() -> None:
    run_for_each_tenant(lambda tenant: services.announce_due_posts(), Module.NEWS)
