from contextlib import suppress
from time import monotonic
from uuid import UUID

from celery import shared_task
from django.core import mail

from foyer.delivery.outbox import list_due_deliveries, process_next_delivery
from foyer.delivery.push import send_badge_count
from foyer.delivery.smtp import process_next_mail
from foyer.mail.services import MAIL_JOB_NAME
from foyer.notifications.services import BADGE_JOB_NAME, DELIVERY_JOB_NAME
from foyer.tenants.iteration import run_for_each_tenant
from foyer.tenants.models import Tenant
from foyer.tenants.scope import activate_tenant

# A long fan-out returns to the end of the queue this often, so it cannot starve other jobs.
TIME_SLICE_SECONDS = 1
# The job's interval in the schedule: the next run continues a long queue.
MAIL_TIME_SLICE_SECONDS = 5


@shared_task(name=DELIVERY_JOB_NAME)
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


@shared_task(name=BADGE_JOB_NAME)
def update_badges(user_id: str) -> None:
    send_badge_count(UUID(user_id))


@shared_task(name=MAIL_JOB_NAME)
def send_outgoing_mail() -> None:
    """Send every tenant's due mail. Concurrent and repeated runs send nothing twice."""
    deadline = monotonic() + MAIL_TIME_SLICE_SECONDS
    connection = mail.get_connection()
    try:
        while process_next_mail(connection):
            if monotonic() >= deadline:
                return
    finally:
        # Closing sends QUIT, which fails on a broken connection.
        with suppress(OSError):
            connection.close()
