"""Claims PendingDelivery rows, sends them by their route and reschedules what failed."""

import logging
from collections.abc import Callable
from uuid import UUID

from django.db import transaction
from django.db.models import Case, QuerySet, When
from django.utils import timezone

from foyer.delivery.batches import Batch, load_batch
from foyer.delivery.domains import get_expiry_time
from foyer.delivery.push import send_pushes
from foyer.delivery.retries import schedule_retry
from foyer.delivery.sockets import send_to_sockets
from foyer.notifications.models import PendingDelivery

logger = logging.getLogger(__name__)

# A sender returns the ids of the records to retry.
SENDERS: dict[str, Callable[[PendingDelivery, Batch], list[UUID]]] = {
    PendingDelivery.Route.SOCKET: send_to_sockets,
    PendingDelivery.Route.PUSH: send_pushes,
}


def list_due_deliveries() -> QuerySet[PendingDelivery]:
    priority = Case(
        When(route=PendingDelivery.Route.SOCKET, then=0),
        When(notification__is_urgent=True, then=1),
        default=2,
    )
    return PendingDelivery.objects.filter(due_at__lte=timezone.now()).order_by(priority, "due_at")


def attempt_delivery(delivery: PendingDelivery) -> list[UUID]:
    """Return the record ids to retry. Never raises, so one bad row cannot block the outbox."""
    try:
        with transaction.atomic():
            batch = load_batch(delivery.notification, delivery.record_ids)
            return SENDERS[delivery.route](delivery, batch) if batch else []
    except Exception:
        logger.exception("Delivery failed: delivery_id=%s route=%s", delivery.id, delivery.route)
        return delivery.record_ids


@transaction.atomic
def process_next_delivery() -> bool:
    """Return False when no delivery is due.

    The row lock lasts for the send. A killed worker releases it, and the row is sent again.
    """
    due_deliveries = list_due_deliveries().select_related("notification")
    delivery = due_deliveries.select_for_update(of=["self"], skip_locked=True).first()
    if delivery is None:
        return False
    failed_ids = attempt_delivery(delivery)
    if not failed_ids:
        delivery.delete()
    elif timezone.now() < get_expiry_time(delivery.notification):
        delivery.record_ids = failed_ids
        schedule_retry(delivery)
    else:
        logger.error("Delivery expired: route=%s record_count=%s", delivery.route, len(failed_ids))
        delivery.delete()
    return True
