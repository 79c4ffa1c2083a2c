import json

import pytest
from django.utils import timezone

from foyer.delivery.push import BATCH_SIZE
from foyer.delivery.tests.relay import MockRelay
from foyer.events.notifications import (
    EVENT_CANCELLED,
    EVENT_MOVED,
    EVENT_REMINDER,
)
from foyer.locations.models import Site
from foyer.notifications.models import NotificationRecord, PendingDelivery, PushToken
from foyer.notifications.tests.factories import NotificationRecordFactory, PushTokenFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from tests.clients import create_member_client

PROVIDER_PAYLOAD_LIMIT_BYTES = 4096


@pytest.fixture
def ios_token(membership):
    return PushTokenFactory(user=membership.user, platform=PushToken.Platform.IOS)


@pytest.fixture
def send_push(membership, relay, create_notification, run_delivery):
    """Return a function that delivers to `membership` and returns what the relay has accepted."""

    def send_push(**overrides):
        create_notification(membership, **overrides)
        run_delivery()
        return relay.accepted_notifications

    return send_push


def test_data_body_identifies_record_and_target(membership, event, push_token, send_push):
    [notification] = send_push()

    assert notification["data"]["body"] == {
        "id": str(NotificationRecord.objects.get().id),
        "membershipId": str(membership.id),
        "tenantId": str(membership.tenant_id),
        "kind": "event_promoted",
        "targetType": "event",
        "targetId": str(event.id),
        "title": "You’re in: Regatta",
        "body": "A place came free for Wed 31 Mar, 18:00–19:00 (London time)",
    }


def test_each_device_gets_text_in_its_last_reported_zone(membership, send_push):
    for time_zone in ["Europe/London", "Australia/Sydney"]:
        client = create_member_client(membership)
        body = {"token": time_zone, "platform": "ios"}
        client.put("/me/push-token", body, headers={"X-Time-Zone": "Asia/Tokyo"})
        client.get("/home", headers={"X-Time-Zone": time_zone})

    pushes = send_push(kind=EVENT_MOVED)

    assert {push["tokens"][0]: push["message"] for push in pushes} == {
        "Europe/London": "Now Wed 31 Mar, 18:00–19:00",
        "Australia/Sydney": "Now Thu 1 Apr, 04:00–05:00",
    }


def test_android_push_has_channel_of_kind(push_token, send_push):
    [notification] = send_push()

    assert notification["android"]["notification"]["channel_id"] == "event_promoted"


def test_android_push_is_addressed_without_topic(push_token, send_push):
    [notification] = send_push()

    assert notification["platform"] == 2
    assert "topic" not in notification


def test_ios_push_has_bundle_id_as_topic(settings, ios_token, send_push):
    [notification] = send_push()

    assert (notification["platform"], notification["topic"]) == (1, settings.PUSH_IOS_BUNDLE_ID)


def test_cancellation_sets_content_available_on_ios(ios_token, send_push):
    [notification] = send_push(kind=EVENT_CANCELLED)

    assert notification["content_available"] is True


def test_cancellation_adds_data_only_message_on_android(push_token, send_push):
    _, sync_message = send_push(kind=EVENT_CANCELLED)

    assert sync_message["data"] == {"body": {"isSyncRequest": True}}
    assert not {"title", "message", "android"} & sync_message.keys()


def test_ios_badge_counts_unread_records_of_all_organisations(membership, ios_token, send_push):
    NotificationRecordFactory(membership=membership, read=True)
    with activate_tenant(TenantFactory().id):
        NotificationRecordFactory(membership=MembershipFactory(user=membership.user))

    [notification] = send_push()

    assert notification["badge"] == 2


def test_mark_read_pushes_badge_without_text(
    membership, member_client, ios_token, relay, django_capture_on_commit_callbacks
):
    record, _ = NotificationRecordFactory.create_batch(2, membership=membership)

    with django_capture_on_commit_callbacks(execute=True):
        member_client.post(f"/notifications/{record.id}/read")

    [notification] = relay.accepted_notifications
    assert notification["badge"] == 1
    assert not {"title", "message", "sound"} & notification.keys()


def test_long_text_fits_provider_payload_limit(event, ios_token, send_push):
    event.title, event.site = "🚣" * 1000, Site(name="🚣" * 5000)

    [notification] = send_push(kind=EVENT_CANCELLED)

    assert len(json.dumps(notification, ensure_ascii=False).encode()) < PROVIDER_PAYLOAD_LIMIT_BYTES


def test_broadcast_reaches_every_token_once(tenant, relay, create_notification, run_delivery):
    memberships = MembershipFactory.create_batch(BATCH_SIZE + 1)
    tokens = [PushTokenFactory(user=membership.user).token for membership in memberships * 2]

    create_notification(*memberships)
    run_delivery()

    assert sorted(relay.list_accepted_tokens()) == sorted(tokens)


@pytest.mark.parametrize(
    "error",
    [
        "Unregistered",
        "BadDeviceToken",
        "NotRegistered",
        "Requested entity was not found.",
        "DeviceTokenNotForTopic",
        "SenderId mismatch",
    ],
)
def test_invalid_token_is_deleted_without_retry(error, membership, push_token, relay, send_push):
    valid_token = PushTokenFactory(user=membership.user)
    relay.errors[push_token.token] = error

    send_push()

    assert list(PushToken.objects.all()) == [valid_token]
    assert not PendingDelivery.objects.exists()


def test_retry_sends_only_to_failed_token(membership, push_token, relay, send_push, run_delivery):
    failing_token = PushTokenFactory(user=membership.user)
    relay.errors[failing_token.token] = "ServiceUnavailable"
    send_push()
    relay.errors.clear()

    run_delivery()

    assert relay.list_accepted_tokens() == [push_token.token, failing_token.token]


@pytest.mark.parametrize("status", [202, 302, 429, 503])
def test_unexpected_response_is_retried(status, push_token, relay, send_push, run_delivery):
    relay.status = status
    send_push()
    relay.status = 200

    run_delivery()

    assert relay.list_accepted_tokens() == [push_token.token]


def test_refused_connection_is_retried(settings, push_token, relay, send_push, run_delivery):
    with MockRelay() as stopped_relay:
        settings.PUSH_RELAY_URL = stopped_relay.url
    send_push()
    settings.PUSH_RELAY_URL = relay.url

    run_delivery()

    assert relay.list_accepted_tokens() == [push_token.token]


@pytest.mark.parametrize("suffix", ["/", "/api/push"])
def test_relay_url_may_include_path(suffix, settings, push_token, send_push):
    settings.PUSH_RELAY_URL += suffix

    assert len(send_push()) == 1


def test_disabled_platform_is_retried_beside_enabled_one(
    push_token, ios_token, relay, send_push, run_delivery
):
    relay.enabled_platforms = {1}
    send_push()
    relay.enabled_platforms = {1, 2}

    run_delivery()

    assert relay.list_accepted_tokens() == [ios_token.token, push_token.token]


def test_rejected_message_keeps_token_and_is_not_retried(ios_token, relay, send_push):
    relay.errors[ios_token.token] = "TopicDisallowed"

    send_push()

    assert list(PushToken.objects.all()) == [ios_token]
    assert not PendingDelivery.objects.exists()


def test_ios_push_expires_with_its_kind(time_machine, ios_token, send_push):
    time_machine.move_to("2027-03-31", tick=False)

    [notification] = send_push(kind=EVENT_REMINDER)

    assert notification["expiration"] == (timezone.now() + EVENT_REMINDER.expiry).timestamp()


def test_android_push_expires_with_its_kind(time_machine, push_token, send_push):
    time_machine.move_to("2027-03-31", tick=False)

    [notification] = send_push(kind=EVENT_REMINDER)

    assert notification["android"]["ttl"] == "86400s"


@pytest.mark.parametrize(("token", "expected_header"), [("", None), ("secret", "Bearer secret")])
def test_relay_token_is_sent_as_bearer(
    token, expected_header, settings, push_token, relay, send_push
):
    settings.PUSH_RELAY_TOKEN = token

    send_push()

    assert relay.authorization == expected_header
