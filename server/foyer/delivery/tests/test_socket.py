from datetime import timedelta
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.utils import timezone

from config.asgi import application
from foyer.accounts.services import create_device_session
from foyer.accounts.tokens import TokenClaims, decode_token
from foyer.events.notifications import (
    EVENT_MOVED,
)
from foyer.notifications import consumers
from foyer.notifications.live import close_member_sockets, publish_update
from foyer.notifications.models import Notification
from foyer.notifications.services import mark_all_notifications_read, save_notifications
from foyer.notifications.tests.factories import MutedKindFactory, NotificationRecordFactory
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import ApiClient

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 30


@database_sync_to_async
def run_in_tenant(tenant_id, function, *args, **kwargs):
    with activate_tenant(tenant_id):
        return function(*args, **kwargs)


async def receive_frame(socket):
    return await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS)


async def receive_close_code(socket):
    while True:
        message = await socket.receive_output(RECEIVE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.close":
            return message["code"]


async def drain_frames(socket, tenant):
    """Return the frames sent so far, by reading up to a sentinel update."""
    sentinel_id = uuid4()
    await run_in_tenant(tenant.id, publish_update, TargetType.SITE, sentinel_id)
    frames = []
    while (frame := await receive_frame(socket)).get("id") != str(sentinel_id):
        frames.append(frame)
    return frames


async def authenticate_socket(socket, tokens):
    await socket.send_json_to({"accessToken": tokens.access_token})
    assert await receive_frame(socket) == {"event": "ready"}


@pytest.fixture
def tokens(membership):
    return create_device_session(membership.user)


@pytest.fixture
def other_tenant(db):
    return TenantFactory()


@pytest.fixture
def single_shard(monkeypatch):
    monkeypatch.setattr("foyer.notifications.live.SHARD_COUNT", 1)


@pytest.fixture
def frequent_heartbeat(monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.01)


@pytest.fixture
async def anonymous_socket():
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(RECEIVE_TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@pytest.fixture
async def socket(tokens, anonymous_socket):
    await authenticate_socket(anonymous_socket, tokens)
    return anonymous_socket


async def test_update_carries_only_type_and_id(tenant, event, socket):
    await run_in_tenant(tenant.id, publish_update, TargetType.EVENT, event.id)

    assert await drain_frames(socket, tenant) == [
        {"event": "update", "tenantId": str(tenant.id), "type": "event", "id": str(event.id)}
    ]


async def test_update_of_foreign_tenant_is_not_sent(tenant, other_tenant, socket):
    await run_in_tenant(other_tenant.id, publish_update, TargetType.EVENT, uuid4())

    assert await drain_frames(socket, tenant) == []


async def test_socket_serves_every_membership(membership, other_tenant, tokens, anonymous_socket):
    await run_in_tenant(other_tenant.id, MembershipFactory, user=membership.user)
    await authenticate_socket(anonymous_socket, tokens)

    await run_in_tenant(other_tenant.id, publish_update, TargetType.EVENT, uuid4())

    assert (await receive_frame(anonymous_socket))["tenantId"] == str(other_tenant.id)


async def test_notification_is_sent_after_bell(tenant, membership, create_notification, socket):
    await run_in_tenant(tenant.id, create_notification, membership)

    frames = await drain_frames(socket, tenant)

    assert [frame["event"] for frame in frames] == ["bell", "notification"]


async def test_notification_frame_identifies_record(
    tenant, membership, create_notification, socket
):
    await run_in_tenant(tenant.id, create_notification, membership)

    _, frame = await drain_frames(socket, tenant)

    record = await run_in_tenant(tenant.id, lambda: membership.notifications.get())
    assert frame["notification"]["id"] == str(record.id)


async def test_notification_frame_uses_zone_of_device(
    tenant, membership, create_notification, socket
):
    await run_in_tenant(None, membership.user.device_sessions.update, time_zone="Australia/Sydney")
    await run_in_tenant(tenant.id, create_notification, membership, kind=EVENT_MOVED)

    _, frame = await drain_frames(socket, tenant)

    assert frame["notification"]["body"] == "Now Thu 1 Apr, 04:00–05:00"


async def test_other_members_notification_is_not_sent(
    single_shard, tenant, create_notification, socket
):
    await run_in_tenant(tenant.id, lambda: create_notification(MembershipFactory()))

    assert await drain_frames(socket, tenant) == []


async def test_undelivered_record_sends_only_bell(tenant, membership, socket):
    entries = [(Notification(target_id=uuid4()), {membership.id: []})]

    await run_in_tenant(tenant.id, save_notifications, entries, should_deliver=False)

    assert [frame["event"] for frame in await drain_frames(socket, tenant)] == ["bell"]


async def test_muted_kind_sends_only_bell(tenant, membership, create_notification, socket):
    await run_in_tenant(tenant.id, MutedKindFactory, membership=membership)

    await run_in_tenant(tenant.id, create_notification, membership)

    assert [frame["event"] for frame in await drain_frames(socket, tenant)] == ["bell"]


async def test_mark_read_on_other_device_sends_bell(tenant, membership, socket):
    await run_in_tenant(tenant.id, NotificationRecordFactory, membership=membership)

    await run_in_tenant(tenant.id, mark_all_notifications_read, membership)

    assert (await receive_frame(socket))["event"] == "bell"


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "{"},
        {"text_data": "[]"},
        {"text_data": '{"accessToken": null}'},
        {"text_data": '{"accessToken": ""}'},
        {"text_data": '{"accessToken": "invalid"}'},
        {"bytes_data": b"\x00"},
    ],
)
async def test_invalid_first_frame_closes_socket(frame, anonymous_socket):
    await anonymous_socket.send_to(**frame)

    assert await receive_close_code(anonymous_socket) == consumers.CLOSE_NOT_AUTHENTICATED


async def test_token_of_revoked_session_closes_socket(membership, tokens, anonymous_socket):
    await run_in_tenant(None, membership.user.device_sessions.all().delete)

    await anonymous_socket.send_json_to({"accessToken": tokens.access_token})

    assert await receive_close_code(anonymous_socket) == consumers.CLOSE_NOT_AUTHENTICATED


async def test_socket_closes_after_authentication_timeout(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    socket = WebsocketCommunicator(application, "/live")

    await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == consumers.CLOSE_NOT_AUTHENTICATED
    await socket.disconnect()


async def test_socket_closes_when_token_expires(monkeypatch, tokens, anonymous_socket):
    session_id = decode_token(tokens.access_token).device_session_id
    claims = TokenClaims(
        session_id, expires_at=timezone.now() + timedelta(milliseconds=10), user_id=None
    )
    monkeypatch.setattr(consumers, "decode_token", lambda token: claims)

    await authenticate_socket(anonymous_socket, tokens)

    assert await receive_close_code(anonymous_socket) == consumers.CLOSE_NOT_AUTHENTICATED


async def test_sign_out_closes_socket(tokens, socket):
    body = {"refreshToken": tokens.refresh_token}

    await run_in_tenant(None, ApiClient().post, "/auth/sign-out", body)

    assert await receive_close_code(socket) == consumers.CLOSE_NOT_AUTHENTICATED


async def test_close_member_sockets_closes_socket(membership, socket):
    await run_in_tenant(membership.tenant_id, close_member_sockets, [membership.id])

    assert await receive_close_code(socket) == consumers.CLOSE_MEMBERSHIPS_CHANGED


async def test_close_member_sockets_keeps_other_members_socket(single_shard, tenant, socket):
    await run_in_tenant(tenant.id, lambda: close_member_sockets([MembershipFactory().id]))

    assert await drain_frames(socket, tenant) == []


async def test_idle_socket_receives_heartbeat(frequent_heartbeat, socket):
    assert await receive_frame(socket) == {"event": "heartbeat"}


async def test_recheck_closes_socket_of_removed_member(frequent_heartbeat, tenant, socket):
    await run_in_tenant(tenant.id, Membership.objects.update, status=Membership.Status.REMOVED)

    assert await receive_close_code(socket) == consumers.CLOSE_MEMBERSHIPS_CHANGED


async def test_recheck_closes_socket_of_deleted_session(frequent_heartbeat, membership, socket):
    await run_in_tenant(None, membership.user.device_sessions.all().delete)

    assert await receive_close_code(socket) == consumers.CLOSE_NOT_AUTHENTICATED


async def test_unknown_path_is_denied():
    socket = WebsocketCommunicator(application, "/unknown")

    is_connected, _ = await socket.connect(RECEIVE_TIMEOUT_SECONDS)

    assert not is_connected
    await socket.disconnect()
