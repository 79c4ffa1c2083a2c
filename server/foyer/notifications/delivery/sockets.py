from uuid import UUID

from django.conf import settings

from foyer.notifications.delivery.batches import Batch
from foyer.notifications.live import build_member_messages
from foyer.notifications.models import PendingDelivery
from foyer.notifications.publisher import send_to_groups


def send_to_sockets(batch: Batch) -> list[UUID]:
    """Send to open apps, then enqueue the route to closed ones. Sockets are never retried."""
    message = {"type": "forward_notification", "payload": batch.build_payload()}
    record_ids = {
        recipient.membership_id: str(recipient.record_id) for recipient in batch.recipients
    }
    send_to_groups(build_member_messages(batch.tenant.id, message, record_ids))
    if settings.PUSH_RELAY_URL:
        batch.enqueue_route(PendingDelivery.Route.PUSH, batch.recipients)
    else:
        batch.enqueue_fallback_emails(batch.recipients)
    return []
