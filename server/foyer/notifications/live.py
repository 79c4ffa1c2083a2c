"""Messages to open sockets."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import msgspec
from django.db import transaction

from foyer.notifications.frames import BellFrame, Frame, TenantFrame, UpdateFrame
from foyer.notifications.publisher import GroupMessages, send_to_groups
from foyer.tenants.modules import TargetType
from foyer.tenants.scope import get_active_tenant_id

# A group per member costs a broadcast one Redis command per member, and one group per tenant
# makes every socket decode every recipient list. Shards bound both costs.
SHARD_COUNT = 64


def get_tenant_group(tenant_id: UUID) -> str:
    return f"tenant.{tenant_id}"


def get_shard_group(tenant_id: UUID, membership_id: UUID) -> str:
    return f"tenant.{tenant_id}.{membership_id.int % SHARD_COUNT}"


def get_session_group(device_session_id: UUID) -> str:
    return f"session.{device_session_id}"


def build_member_messages(
    tenant_id: UUID, message: dict[str, Any], membership_ids: Iterable[UUID]
) -> GroupMessages:
    """Return a copy of `message` for each shard, addressed to its part of `membership_ids`."""
    recipients_by_group = defaultdict(list)
    for membership_id in membership_ids:
        recipients_by_group[get_shard_group(tenant_id, membership_id)].append(str(membership_id))
    return {
        group_name: {**message, "recipients": group_recipients}
        for group_name, group_recipients in recipients_by_group.items()
    }


def send_on_commit(messages: GroupMessages) -> None:
    transaction.on_commit(lambda: send_to_groups(messages), robust=True)


def publish_frame(frame: Frame, membership_ids: Iterable[UUID] | None) -> None:
    tenant_id = get_active_tenant_id()
    message = {"type": "forward_frame", "frame": msgspec.to_builtins(frame)}
    if membership_ids is None:
        send_on_commit({get_tenant_group(tenant_id): message})
    else:
        send_on_commit(build_member_messages(tenant_id, message, membership_ids))


def publish_update(
    target_type: TargetType, target_id: UUID, membership_ids: Iterable[UUID] | None = None
) -> None:
    """After commit, tell `membership_ids` (None: the whole tenant) that the target changed."""
    frame = UpdateFrame(get_active_tenant_id(), target_type.value, target_id)
    publish_frame(frame, membership_ids)


def publish_bell_change(membership_ids: Iterable[UUID]) -> None:
    """After commit, tell `membership_ids` that their records or unread count changed."""
    publish_frame(BellFrame(get_active_tenant_id()), membership_ids)


def publish_tenant_change() -> None:
    """After commit, tell every member that the tenant's settings changed."""
    publish_frame(TenantFrame(get_active_tenant_id()), membership_ids=None)


def close_member_sockets(membership_ids: Iterable[UUID]) -> None:
    """After commit, close every socket that serves one of `membership_ids`."""
    message = {"type": "close_membership"}
    send_on_commit(build_member_messages(get_active_tenant_id(), message, membership_ids))


def close_session_sockets(device_session_id: UUID) -> None:
    """After commit, close the sockets of a revoked DeviceSession. Needs no scope."""
    send_on_commit({get_session_group(device_session_id): {"type": "close_session"}})
