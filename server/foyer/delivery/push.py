from typing import Any
from uuid import UUID

import msgspec
from django.utils import timezone

from foyer.core.job_queue import enqueue_job_on_commit
from foyer.delivery.batches import Batch
from foyer.delivery.domains import get_expiry_time
from foyer.delivery.email.messages import enqueue_fallback_emails
from foyer.delivery.quiet_hours import is_in_quiet_hours
from foyer.delivery.relay import PushResult, Relay
from foyer.notifications.frames import NotificationPayload, SyncRequestPayload
from foyer.notifications.kinds import join_details
from foyer.notifications.models import PendingDelivery, PushToken
from foyer.notifications.queries import count_unread_by_user

PUSH_JOB_NAME = "foyer.delivery.jobs.send_due_pushes"
# Bounds what is sent twice when a worker dies during a batch.
BATCH_SIZE = 100
# After this many retries an urgent notification also goes by e-mail; the push keeps retrying.
RETRY_COUNT_BEFORE_EMAIL = 2
ANDROID_SYNC_CONTENT = {
    "priority": "normal",
    "data": {"body": msgspec.to_builtins(SyncRequestPayload(is_sync_request=True))},
}
IOS_SYNC_CONTENT = {**ANDROID_SYNC_CONTENT, "content_available": True, "push_type": "background"}


def enqueue_pushes(batch: Batch) -> None:
    record_ids = [recipient.record_id for recipient in batch.recipients]
    PendingDelivery.objects.bulk_create(
        PendingDelivery(
            notification=batch.notification,
            route=PendingDelivery.Route.PUSH,
            record_ids=record_ids[offset : offset + BATCH_SIZE],
        )
        for offset in range(0, len(record_ids), BATCH_SIZE)
    )
    enqueue_job_on_commit(PUSH_JOB_NAME)


def build_ios_content(batch: Batch, payload: NotificationPayload, badge: int) -> dict[str, Any]:
    return {
        "title": payload.title,
        "message": payload.body,
        "alert": {"subtitle": batch.tenant.name},
        "sound": "default",
        "badge": badge,
        "category": batch.kind.ios_category,
        "interruption_level": "time-sensitive" if batch.notification.is_urgent else "active",
        "content_available": batch.kind.invalidates_reminders,
        "expiration": int(get_expiry_time(batch.notification).timestamp()),
        "thread-id": str(payload.tenant_id),
        # A repeated push replaces the one that is displayed.
        "collapse_id": str(payload.id),
    }


def build_android_content(batch: Batch, payload: NotificationPayload) -> dict[str, Any]:
    # The app sees only the tag of a notification that FCM displayed, and dismisses by it.
    tag = f"{payload.membership_id}_{payload.id}"
    time_to_live = get_expiry_time(batch.notification) - timezone.now()
    return {
        "title": payload.title,
        "message": join_details(batch.tenant.name, payload.body),
        "android": {
            "priority": "high",
            "ttl": f"{max(int(time_to_live.total_seconds()), 0)}s",
            "notification": {"channel_id": payload.kind, "tag": tag},
        },
    }


def build_contents(batch: Batch, tokens: list[PushToken]) -> dict[PushToken, dict[str, Any]]:
    recipients = {recipient.user_id: recipient for recipient in batch.recipients}
    unread_counts = count_unread_by_user(
        [token.user_id for token in tokens if token.platform == PushToken.Platform.IOS]
    )
    contents = {}
    for token in tokens:
        payload = batch.build_payload(recipients[token.user_id], token.device_session.client_locale)
        if token.platform == PushToken.Platform.IOS:
            content = build_ios_content(batch, payload, unread_counts[token.user_id])
        else:
            content = build_android_content(batch, payload)
        # expo-notifications exposes only `data.body` as a notification's data.
        data = {"body": msgspec.to_builtins(payload)}
        contents[token] = {**content, "priority": "high", "data": data}
    return contents


def enqueue_unreached_emails(
    batch: Batch, retry_count: int, reached_user_ids: set[UUID], failed_user_ids: set[UUID]
) -> None:
    """E-mail each unreached member once: at once without a token, else after the retries."""
    if retry_count > RETRY_COUNT_BEFORE_EMAIL:
        return
    deferred_user_ids = failed_user_ids if retry_count < RETRY_COUNT_BEFORE_EMAIL else set()
    excluded_user_ids = reached_user_ids | deferred_user_ids
    enqueue_fallback_emails(
        batch,
        [recipient for recipient in batch.recipients if recipient.user_id not in excluded_user_ids],
    )


def request_android_sync(relay: Relay, tokens: list[PushToken]) -> None:
    """Send a data-only message, as FCM displays a push without starting the app. Never retried."""
    android_tokens = [token for token in tokens if token.platform == PushToken.Platform.ANDROID]
    relay.send_contents(dict.fromkeys(android_tokens, ANDROID_SYNC_CONTENT))


def send_pushes(relay: Relay, delivery: PendingDelivery, batch: Batch) -> list[UUID]:
    """Return the record ids to retry, and add the accepted tokens to `delivery`."""
    record_ids_by_user = {recipient.user_id: recipient.record_id for recipient in batch.recipients}
    tokens = PushToken.objects.filter(user_id__in=record_ids_by_user)
    tokens = tokens.select_related("device_session", "user")
    accepted_ids = delivery.accepted_token_ids
    if not batch.notification.is_urgent:
        # A skipped device counts as reached, so it gets no retry and its owner no e-mail.
        now = timezone.now()
        accepted_ids += [
            token.id for token in tokens if is_in_quiet_hours(token, batch.tenant, now)
        ]
    pending_tokens = [token for token in tokens if token.id not in accepted_ids]

    results = relay.send_contents(build_contents(batch, pending_tokens))

    accepted_tokens = [token for token in results if results[token] is PushResult.ACCEPTED]
    accepted_ids.extend(token.id for token in accepted_tokens)
    if batch.kind.invalidates_reminders:
        request_android_sync(relay, accepted_tokens)
    reached_user_ids = {token.user_id for token in tokens if token.id in accepted_ids}
    failed_user_ids = {token.user_id for token in results if results[token] is PushResult.FAILED}
    enqueue_unreached_emails(batch, delivery.failure_count, reached_user_ids, failed_user_ids)
    return [record_ids_by_user[user_id] for user_id in failed_user_ids]


def send_badge_count(user_id: UUID) -> None:
    """Set the icon badge on the user's iOS devices, where a closed app cannot. Never retried."""
    tokens = PushToken.objects.filter(user_id=user_id, platform=PushToken.Platform.IOS)
    if tokens:
        content = {"badge": count_unread_by_user([user_id])[user_id], "priority": "normal"}
        Relay().send_contents(dict.fromkeys(tokens, content))


def send_sync_request(user_id: UUID) -> None:
    """Ask the user's closed apps to reconcile their reminders. Shows nothing. Never retried."""
    contents = {
        token: IOS_SYNC_CONTENT
        if token.platform == PushToken.Platform.IOS
        else ANDROID_SYNC_CONTENT
        for token in PushToken.objects.filter(user_id=user_id)
    }
    Relay().send_contents(contents)
