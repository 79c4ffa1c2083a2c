from typing import Any
from uuid import UUID

from foyer.notifications.delivery.batches import Batch
from foyer.notifications.delivery.relay import PushResult, send_to_relay
from foyer.notifications.kinds import TIME_CRITICAL_KINDS, NotificationKind
from foyer.notifications.models import PushToken
from foyer.notifications.queries import count_unread_by_user

# After this many retries a time-critical record also goes by e-mail; the push keeps retrying.
RETRY_COUNT_BEFORE_EMAIL = 2
# The app registers these categories, which add action buttons.
IOS_CATEGORY_BY_KIND: dict[str, str] = {NotificationKind.EVENT_REMINDER: "eventReminder"}
# These make a scheduled local reminder stale, so their pushes also start a closed app.
BACKGROUND_SYNC_KINDS = {NotificationKind.EVENT_MOVED, NotificationKind.EVENT_CANCELLED}
ANDROID_SYNC_CONTENT = {"priority": "normal", "data": {"body": {"isSyncRequest": True}}}


def build_ios_content(payload: dict[str, str], tenant_name: str, badge: int) -> dict[str, Any]:
    kind = payload["kind"]
    return {
        "title": payload["title"],
        "message": payload["body"],
        "alert": {"subtitle": tenant_name},
        "sound": "default",
        "badge": badge,
        "category": IOS_CATEGORY_BY_KIND.get(kind, ""),
        "interruption_level": "time-sensitive" if kind in TIME_CRITICAL_KINDS else "active",
        "content_available": kind in BACKGROUND_SYNC_KINDS,
        "thread-id": payload["tenantId"],
        # A repeated push replaces the one that is displayed.
        "collapse_id": payload["id"],
    }


def build_android_content(payload: dict[str, str], tenant_name: str) -> dict[str, Any]:
    # The app sees only the tag of a notification that FCM displayed, and dismisses by it.
    tag = f"{payload['membershipId']}_{payload['id']}"
    return {
        "title": payload["title"],
        "message": " · ".join(filter(None, [tenant_name, payload["body"]])),
        "android": {
            "priority": "high",
            "notification": {"channel_id": payload["kind"], "tag": tag},
        },
    }


def build_contents(batch: Batch, tokens: list[PushToken]) -> dict[PushToken, dict[str, Any]]:
    recipients = {recipient.user_id: recipient for recipient in batch.recipients}
    unread_counts = count_unread_by_user(
        [token.user_id for token in tokens if token.platform == PushToken.Platform.IOS]
    )
    shared_payload = batch.build_payload()
    contents = {}
    for token in tokens:
        recipient = recipients[token.user_id]
        payload = {
            **shared_payload,
            "id": str(recipient.record_id),
            "membershipId": str(recipient.membership_id),
        }
        if token.platform == PushToken.Platform.IOS:
            content = build_ios_content(payload, batch.tenant.name, unread_counts[token.user_id])
        else:
            content = build_android_content(payload, batch.tenant.name)
        # expo-notifications exposes only `data.body` as a notification's data.
        contents[token] = {**content, "priority": "high", "data": {"body": payload}}
    return contents


def enqueue_unreached_emails(
    batch: Batch, reached_user_ids: set[UUID], failed_user_ids: set[UUID]
) -> None:
    """E-mail each unreached member once: at once without a token, else after the retries."""
    retry_count = batch.delivery.failure_count
    if retry_count > RETRY_COUNT_BEFORE_EMAIL:
        return
    deferred_user_ids = failed_user_ids if retry_count < RETRY_COUNT_BEFORE_EMAIL else set()
    excluded_user_ids = reached_user_ids | deferred_user_ids
    batch.enqueue_fallback_emails(
        [recipient for recipient in batch.recipients if recipient.user_id not in excluded_user_ids]
    )


def request_android_sync(tokens: list[PushToken]) -> None:
    """Send a data-only message, as FCM displays a push without starting the app. Never retried."""
    android_tokens = [token for token in tokens if token.platform == PushToken.Platform.ANDROID]
    send_to_relay(dict.fromkeys(android_tokens, ANDROID_SYNC_CONTENT))


def send_pushes(batch: Batch) -> list[UUID]:
    """Return the record ids to retry, and add the accepted tokens to `batch.delivery`."""
    record_ids_by_user = {recipient.user_id: recipient.record_id for recipient in batch.recipients}
    tokens = list(PushToken.objects.filter(user_id__in=record_ids_by_user))
    accepted_ids = batch.delivery.accepted_token_ids
    pending_tokens = [token for token in tokens if token.id not in accepted_ids]

    results = send_to_relay(build_contents(batch, pending_tokens))

    accepted_tokens = [token for token in results if results[token] is PushResult.ACCEPTED]
    accepted_ids.extend(token.id for token in accepted_tokens)
    if batch.record.kind in BACKGROUND_SYNC_KINDS:
        request_android_sync(accepted_tokens)
    reached_user_ids = {token.user_id for token in tokens if token.id in accepted_ids}
    failed_user_ids = {token.user_id for token in results if results[token] is PushResult.FAILED}
    enqueue_unreached_emails(batch, reached_user_ids, failed_user_ids)
    return [record_ids_by_user[user_id] for user_id in failed_user_ids]


def send_badge_count(user_id: UUID) -> None:
    """Set the icon badge on the user's iOS devices, where a closed app cannot. Never retried."""
    tokens = PushToken.objects.filter(user_id=user_id, platform=PushToken.Platform.IOS)
    if tokens:
        content = {"badge": count_unread_by_user([user_id])[user_id], "priority": "normal"}
        send_to_relay(dict.fromkeys(tokens, content))
