from collections import defaultdict
from uuid import UUID

import msgspec
from django.conf import settings

from foyer.accounts.models import DeviceSession
from foyer.core.locales import ClientLocale
from foyer.delivery.batches import Batch
from foyer.delivery.email.messages import enqueue_fallback_emails
from foyer.delivery.push import enqueue_pushes
from foyer.notifications.frames import NotificationFrame
from foyer.notifications.live import get_shard_group
from foyer.notifications.models import PendingDelivery
from foyer.notifications.publisher import GroupMessages, send_to_groups


def build_socket_messages(batch: Batch) -> GroupMessages:
    """Return one message per shard, with an encoded frame for each device session in it."""
    recipients = {recipient.user_id: recipient for recipient in batch.recipients}
    session_rows = DeviceSession.objects.filter(user_id__in=recipients).values_list(
        "id", "user_id", "language_tag", "time_zone"
    )
    frames_by_group: dict[str, dict[str, bytes]] = defaultdict(dict)
    for session_id, user_id, language_tag, time_zone in session_rows:
        payload = batch.build_payload(recipients[user_id], ClientLocale(language_tag, time_zone))
        frames = frames_by_group[get_shard_group(batch.tenant.id, payload.membership_id)]
        frames[str(session_id)] = msgspec.json.encode(NotificationFrame(payload))
    return {
        group_name: {"type": "forward_session_frame", "frames": frames}
        for group_name, frames in frames_by_group.items()
    }


def send_to_sockets(delivery: PendingDelivery, batch: Batch) -> list[UUID]:
    """Send to open apps, then enqueue the route to closed ones. Sockets are never retried."""
    send_to_groups(build_socket_messages(batch))
    if settings.PUSH_RELAY_URL:
        enqueue_pushes(batch)
    else:
        enqueue_fallback_emails(batch, batch.recipients)
    return []
