"""Claims PendingDelivery rows, sends them by their route and reschedules what failed."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Case, QuerySet, When
from django.utils import timezone

from foyer.notifications.delivery.batches import Batch, load_batch
from foyer.notifications.delivery.mail import send_emails
from foyer.notifications.delivery.push import send_pushes
from foyer.notifications.delivery.sockets import send_to_sockets
from foyer.notifications.kinds import TIME_CRITICAL_KINDS
from foyer.notifications.models import PendingDelivery

logger = logging.getLogger(__name__)

INITIAL_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300
MAX_DELIVERY_AGE = timedelta(days=3)

# A sender returns the ids of the records to retry.
SENDERS: dict[str, Callable[[Batch], list[UUID]]] = {
    PendingDelivery.Route.SOCKET: send_to_sockets,
    PendingDelivery.Route.PUSH: send_pushes,
    PendingDelivery.Route.EMAIL: send_emails,
}


def list_due_deliveries() -> QuerySet[PendingDelivery]:
    priority = Case(
        When(route=PendingDelivery.Route.SOCKET, then=0),
        When(kind__in=TIME_CRITICAL_KINDS, then=1),
        default=2,
    )
    return PendingDelivery.objects.filter(due_at__lte=timezone.now()).order_by(priority, "due_at")


def attempt_delivery(delivery: PendingDelivery) -> list[UUID]:
    """Return the record ids to retry. Never raises, so one bad row cannot block the outbox."""
    try:
        with transaction.atomic():
            batch = load_batch(delivery)
            return SENDERS[delivery.route](batch) if batch else []
    except Exception:
        logger.exception("Delivery failed: delivery_id=%s route=%s", delivery.id, delivery.route)
        return delivery.record_ids


def schedule_retry(delivery: PendingDelivery, record_ids: list[UUID]) -> None:
    delay_seconds = min(
        INITIAL_RETRY_DELAY_SECONDS * 2**delivery.failure_count, MAX_RETRY_DELAY_SECONDS
    )
    delivery.record_ids = record_ids
    delivery.failure_count += 1
    delivery.due_at = timezone.now() + timedelta(seconds=delay_seconds)
    delivery.save()


@transaction.atomic
def process_next_delivery() -> bool:
    """Return False when no delivery is due.

    The row lock lasts for the send. A killed worker releases it, and the row is sent again.
    """
    delivery = list_due_deliveries().select_for_update(skip_locked=True).first()
    if delivery is None:
        return False
    failed_ids = attempt_delivery(delivery)
    if not failed_ids:
        delivery.delete()
    elif timezone.now() - delivery.created_at < MAX_DELIVERY_AGE:
        schedule_retry(delivery, failed_ids)
    else:
        logger.error("Delivery expired: route=%s record_count=%s", delivery.route, len(failed_ids))
        delivery.delete()
    return True
