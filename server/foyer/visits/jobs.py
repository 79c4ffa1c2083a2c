from celery import shared_task

from foyer.tenants.iteration import run_for_each_tenant
from foyer.visits import services


@shared_task
def close_past_visits() -> None:
    run_for_each_tenant(services.close_past_visits)
