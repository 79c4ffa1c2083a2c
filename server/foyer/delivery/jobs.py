"""Concurrent and repeated runs of these jobs send nothing twice."""

from collections.abc import Callable
from contextlib import suppress
from time import monotonic
from uuid import UUID

from celery import Task, shared_task
from django.core import mail
from django.db import transaction
from django.utils import timezone

from foyer.delivery.locks import SendLock, try_lock
from foyer.delivery.outbox import build_due_filter, process_next_push, process_next_socket_delivery
from foyer.delivery.push import PUSH_JOB_NAME, send_badge_count, send_sync_request
from foyer.delivery.relay import Relay
from foyer.delivery.reminders.plan_types import PLAN_TYPES
from foyer.delivery.smtp import process_next_mail
from foyer.mail.services import MAIL_JOB_NAME
from foyer.notifications.guardians import SYNC_JOB_NAME
from foyer.notifications.models import PendingDelivery
from foyer.notifications.services import BADGE_JOB_NAME, DELIVERY_JOB_NAME
from foyer.reminders.scan import send_reminders
from foyer.tenants.iteration import list_due_tenant_ids
from foyer.tenants.scope import activate_tenant

# A long run returns to the end of the job queue this often, so it cannot starve other jobs.
TIME_SLICE_SECONDS = 1
# Longer, because each run opens an SMTP connection.
MAIL_TIME_SLICE_SECONDS = 5
MAX_BADGE_RETRY_COUNT = 30


@shared_task(name=DELIVERY_JOB_NAME)
def deliver_notifications(tenant_id: str) -> None:
    """Send the tenant's notifications to open apps, and enqueue their pushes or e-mails."""
    deadline = monotonic() + TIME_SLICE_SECONDS
    with activate_tenant(tenant_id):
        while process_next_socket_delivery():
            if monotonic() >= deadline:
                deliver_notifications.delay(tenant_id)
                return


@shared_task
def enqueue_due_deliveries() -> None:
    """Start retries, and deliveries whose job was lost with the broker or a worker."""
    is_due = build_due_filter(PendingDelivery.Route.SOCKET, timezone.now())
    for tenant_id in list_due_tenant_ids(PendingDelivery, is_due).distinct():
        deliver_notifications.delay(str(tenant_id))


@shared_task(name=PUSH_JOB_NAME)
def send_due_pushes() -> None:
    """Send every tenant's due pushes."""
    deadline = monotonic() + TIME_SLICE_SECONDS
    relay = Relay()
    while process_next_push(relay):
        # After a timeout the remaining pushes fail at once. A new run would wait again.
        if monotonic() >= deadline and not relay.has_timed_out:
            send_due_pushes.delay()
            return


def send_silent_push(job: Task, send_push: Callable[[UUID], None], user_id: str) -> None:
    with transaction.atomic():
        if try_lock(SendLock.BADGE):
            send_push(UUID(user_id))
        elif job.request.retries < MAX_BADGE_RETRY_COUNT:
            raise job.retry(countdown=2, max_retries=MAX_BADGE_RETRY_COUNT)


@shared_task(name=BADGE_JOB_NAME, bind=True)
def update_badges(job: Task, user_id: str) -> None:
    send_silent_push(job, send_badge_count, user_id)


@shared_task(name=SYNC_JOB_NAME, bind=True)
def request_sync(job: Task, user_id: str) -> None:
    send_silent_push(job, send_sync_request, user_id)


@shared_task(name=MAIL_JOB_NAME)
def send_outgoing_mail() -> None:
    """Send every tenant's due mail."""
    deadline = monotonic() + MAIL_TIME_SLICE_SECONDS
    connection = mail.get_connection()
    try:
        while process_next_mail(connection):
            if monotonic() >= deadline:
                send_outgoing_mail.delay()
                return
    finally:
        # Closing sends QUIT, which fails on a broken connection.
        with suppress(OSError):
            connection.close()


@shared_task
def send_due_reminders() -> None:
    send_reminders(PLAN_TYPES)
