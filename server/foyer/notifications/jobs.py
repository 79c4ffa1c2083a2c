from time import monotonic
from uuid import UUID

from celery import shared_task

from foyer.notifications.delivery.outbox import list_due_deliveries, process_next_delivery
from foyer.notifications.delivery.push import send_badge_count
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.models import Tenant
from foyer.tenants.scope import activate_tenant

# A long fan-out returns to the end of the queue this often, so it cannot starve other jobs.
TIME_SLICE_SECONDS = 1


@shared_task
def deliver_notifications(tenant_id: str) -> None:
    """Process the tenant's due deliveries. Concurrent and repeated runs send nothing twice."""
    deadline = monotonic() + TIME_SLICE_SECONDS
    with activate_tenant(tenant_id):
        while process_next_delivery():
            if monotonic() >= deadline:
                deliver_notifications.delay(tenant_id)
                return


def enqueue_tenant_deliveries(tenant: Tenant) -> None:
    if list_due_deliveries().exists():
        deliver_notifications.delay(str(tenant.id))


@shared_task
def enqueue_due_deliveries() -> None:
    """Start retries, and deliveries whose job was lost with the broker or a worker."""
    run_for_each_tenant(enqueue_tenant_deliveries)


@shared_task
def update_badges(user_id: str) -> None:
    send_badge_count(UUID(user_id))
