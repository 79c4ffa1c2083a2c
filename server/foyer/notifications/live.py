"""Live updates. They carry a type and an id; the app refetches through the API."""

from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction

from foyer.notifications.kinds import TargetType
from foyer.tenants.scope import get_active_tenant_id


def publish_update(
    target_type: TargetType, target_id: UUID, membership_ids: Iterable[UUID] | None = None
) -> None:
    """After commit, tell `membership_ids` (None: the whole tenant) that the target changed."""
    group_name = f"tenant.{get_active_tenant_id()}"
    message = {
        "type": "forward_update",
        "update": {"type": target_type.value, "id": str(target_id)},
        "membership_ids": None if membership_ids is None else list(map(str, membership_ids)),
    }
    send_to_group = async_to_sync(channel_layers[DEFAULT_CHANNEL_LAYER].group_send)
    transaction.on_commit(lambda: send_to_group(group_name, message), robust=True)
