"""The WebSocket at /live. One socket serves all of an account's active memberships.

frames.py defines what it receives and sends.
"""

import asyncio
from typing import Any
from uuid import UUID

import msgspec
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import Error as DatabaseError
from django.utils import timezone
from redis import RedisError
from rest_framework.exceptions import AuthenticationFailed

from foyer.accounts.models import DeviceSession
from foyer.accounts.tokens import TokenClaims, decode_token
from foyer.notifications.frames import AuthenticationFrame, HeartbeatFrame, ReadyFrame
from foyer.notifications.live import get_session_group, get_shard_group, get_tenant_group
from foyer.tenants.queries import list_active_user_memberships

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 30

CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_MEMBERSHIPS_CHANGED = 4403
CLOSE_UNAVAILABLE = 4503


@database_sync_to_async
def load_tenant_ids(device_session_id: UUID) -> dict[UUID, UUID] | None:
    """Return tenant ids by active membership id, or None if the session is revoked."""
    session = DeviceSession.objects.filter(id=device_session_id).first()
    if session is None:
        return None
    return dict(list_active_user_memberships([session.user_id]).values_list("id", "tenant_id"))


class LiveConsumer(AsyncJsonWebsocketConsumer):
    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class switches threads before each message to close database connections.
        # That delays a broadcast once per socket, and load_tenant_ids closes its own.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        self.is_closed = False
        self.membership_ids: set[str] = set()
        self.timers = [asyncio.create_task(self.expire_after(AUTHENTICATION_TIMEOUT_SECONDS))]
        await self.accept()

    async def websocket_disconnect(self, message: Any) -> None:
        # Cancel first, because leaving the groups raises while Redis is down.
        self.cancel_timers()
        await super().websocket_disconnect(message)

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.membership_ids or self.is_closed:
            return
        try:
            frame = msgspec.json.decode(text_data or "", type=AuthenticationFrame)
            await self.start_session(decode_token(frame.access_token))
        except (msgspec.DecodeError, RecursionError, AuthenticationFailed):
            await self.close_once(CLOSE_NOT_AUTHENTICATED)
        except (DatabaseError, RedisError):
            await self.close_once(CLOSE_UNAVAILABLE)

    async def start_session(self, claims: TokenClaims) -> None:
        tenant_ids = await load_tenant_ids(claims.device_session_id)
        if tenant_ids is None:
            raise AuthenticationFailed
        if not tenant_ids:
            await self.close_once(CLOSE_MEMBERSHIPS_CHANGED)
            return
        self.device_session_id = str(claims.device_session_id)
        self.membership_ids = {str(membership_id) for membership_id in tenant_ids}
        await self.join_groups(claims.device_session_id, tenant_ids)
        lifetime_seconds = (claims.expires_at - timezone.now()).total_seconds()
        self.cancel_timers()
        self.timers = [
            asyncio.create_task(self.expire_after(lifetime_seconds)),
            asyncio.create_task(self.monitor_access(claims.device_session_id, tenant_ids)),
        ]
        await self.send_frame(msgspec.to_builtins(ReadyFrame()))

    async def join_groups(self, device_session_id: UUID, tenant_ids: dict[UUID, UUID]) -> None:
        # The base class leaves `self.groups` on disconnect.
        self.groups = [get_session_group(device_session_id)]
        for membership_id, tenant_id in tenant_ids.items():
            self.groups += [get_tenant_group(tenant_id), get_shard_group(tenant_id, membership_id)]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)

    async def expire_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close_once(CLOSE_NOT_AUTHENTICATED)

    async def monitor_access(self, device_session_id: UUID, tenant_ids: dict[UUID, UUID]) -> None:
        """Send heartbeats until access changes. This covers a close message that Redis lost."""
        while not self.is_closed:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            try:
                current_tenant_ids = await load_tenant_ids(device_session_id)
            except DatabaseError:
                await self.close_once(CLOSE_UNAVAILABLE)
                return
            if current_tenant_ids is None:
                await self.close_once(CLOSE_NOT_AUTHENTICATED)
            elif current_tenant_ids != tenant_ids:
                await self.close_once(CLOSE_MEMBERSHIPS_CHANGED)
            else:
                await self.send_frame(msgspec.to_builtins(HeartbeatFrame()))

    def cancel_timers(self) -> None:
        for timer in self.timers:
            timer.cancel()

    async def close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)

    async def send_frame(self, frame: dict[str, Any]) -> None:
        # Group messages keep arriving until the client confirms the close.
        if not self.is_closed:
            await self.send_json(frame)

    def is_recipient(self, message: dict[str, Any]) -> bool:
        return "recipients" not in message or not self.membership_ids.isdisjoint(
            message["recipients"]
        )

    async def forward_frame(self, message: dict[str, Any]) -> None:
        if self.is_recipient(message):
            await self.send_frame(message["frame"])

    async def forward_session_frame(self, message: dict[str, Any]) -> None:
        if encoded_frame := message["frames"].get(self.device_session_id):
            await self.send_frame(msgspec.json.decode(encoded_frame))

    async def close_membership(self, message: dict[str, Any]) -> None:
        if self.is_recipient(message):
            await self.close_once(CLOSE_MEMBERSHIPS_CHANGED)

    async def close_session(self, message: dict[str, Any]) -> None:
        await self.close_once(CLOSE_NOT_AUTHENTICATED)
