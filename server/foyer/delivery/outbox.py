"""Claims PendingDelivery rows, sends them by their route and reschedules what failed."""

import logging
from collections.abc import Callable
from datetime import datetime
from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from foyer.delivery.batches import Batch, load_batch
from foyer.delivery.domains import get_expiry_time
from foyer.delivery.locks import SendLock, try_lock
from foyer.delivery.push import send_pushes
from foyer.delivery.relay import Relay
from foyer.delivery.retries import schedule_retry
from foyer.delivery.sockets import send_to_sockets
from foyer.notifications.models import PendingDelivery
from foyer.tenants.iteration import list_due_tenant_ids
from foyer.tenants.scope import activate_tenant

logger = logging.getLogger(__name__)

# Returns the ids of the records to retry.
Sender = Callable[[PendingDelivery, Batch], list[UUID]]
URGENT_FIRST = ("-notification__is_urgent", "due_at")


def build_due_filter(route: PendingDelivery.Route, now: datetime) -> Q:
    return Q(route=route, due_at__lte=now)


def attempt_delivery(delivery: PendingDelivery, send_batch: Sender) -> list[UUID]:
    """Return the record ids to retry. Never raises, so one bad row cannot block the outbox."""
    try:
        with transaction.atomic():
            batch = load_batch(delivery.notification, delivery.record_ids)
            return send_batch(delivery, batch) if batch else []
    except Exception:
        logger.exception("Delivery failed: delivery_id=%s route=%s", delivery.id, delivery.route)
        return delivery.record_ids


@transaction.atomic
def process_next_delivery(is_due: Q, send_batch: Sender) -> bool:
    """Return False when no delivery of the active tenant matches `is_due`.

    The row lock lasts for the send. A killed worker releases it, and the row is sent again.
    """
    deliveries = PendingDelivery.objects.filter(is_due).select_related("notification")
    deliveries = deliveries.select_for_update(of=["self"], skip_locked=True)
    delivery = deliveries.order_by(*URGENT_FIRST).first()
    if delivery is None:
        return False
    if timezone.now() >= get_expiry_time(delivery.notification):
        record_count = len(delivery.record_ids)
        logger.error("Delivery expired: route=%s record_count=%s", delivery.route, record_count)
        delivery.delete()
    elif failed_ids := attempt_delivery(delivery, send_batch):
        delivery.record_ids = failed_ids
        schedule_retry(delivery)
    else:
        delivery.delete()
    return True


def process_next_socket_delivery() -> bool:
    is_due = build_due_filter(PendingDelivery.Route.SOCKET, timezone.now())
    return process_next_delivery(is_due, send_to_sockets)


@transaction.atomic
def process_next_push(relay: Relay) -> bool:
    """Return False when no tenant's push is due, or another process is sending. Needs no scope."""
    if not try_lock(SendLock.PUSH):
        return False
    is_due = build_due_filter(PendingDelivery.Route.PUSH, timezone.now())
    tenant_ids = list_due_tenant_ids(PendingDelivery, is_due).order_by(*URGENT_FIRST)
    tenant_id = tenant_ids.first()
    if tenant_id is None:
        return False
    with activate_tenant(tenant_id):
        return process_next_delivery(is_due, partial(send_pushes, relay))
