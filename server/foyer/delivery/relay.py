"""The client of the push relay, in gorush's request format."""

import logging
from collections.abc import Mapping
from enum import Enum, auto
from functools import cache
from typing import Any

import httpx
import msgspec
from django.conf import settings

from foyer.notifications.models import PushToken

logger = logging.getLogger(__name__)

PUSH_PATH = "/api/push"
# gorush's default `core.max_notification`.
MAX_NOTIFICATIONS_PER_REQUEST = 100
REQUEST_TIMEOUT = httpx.Timeout(20, connect=3)
# The relay reports the provider's own error text: APNs first, then FCM.
INVALID_TOKEN_ERRORS = (
    "baddevicetoken",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
)


class PushResult(Enum):
    ACCEPTED = auto()
    INVALID_TOKEN = auto()
    FAILED = auto()


class RelayLogEntry(msgspec.Struct):
    type: str
    notif_id: str = ""
    error: str = ""


class RelayResponse(msgspec.Struct):
    success: str
    logs: list[RelayLogEntry] | None = None


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=REQUEST_TIMEOUT)


def build_address_fields(push_token: PushToken) -> dict[str, Any]:
    # The relay masks tokens in its logs, so `notif_id` identifies the token instead.
    fields = {"notif_id": str(push_token.id), "tokens": [push_token.token]}
    if push_token.platform == PushToken.Platform.IOS:
        return {**fields, "platform": 1, "topic": settings.PUSH_IOS_BUNDLE_ID, "push_type": "alert"}
    # On Android, `topic` would broadcast to an FCM topic.
    return {**fields, "platform": 2}


def classify_error(error: str | None) -> PushResult:
    if error is None:
        return PushResult.ACCEPTED
    is_token_invalid = any(text in error.lower() for text in INVALID_TOKEN_ERRORS)
    return PushResult.INVALID_TOKEN if is_token_invalid else PushResult.FAILED


def post_notifications(notifications: list[dict[str, Any]]) -> dict[str, str]:
    """Send one request, and return the error of each failed notification by `notif_id`."""
    url = settings.PUSH_RELAY_URL.rstrip("/").removesuffix(PUSH_PATH) + PUSH_PATH
    try:
        response = get_http_client().post(url, json={"notifications": notifications})
        body = msgspec.json.decode(response.raise_for_status().content, type=RelayResponse)
    except (httpx.HTTPError, msgspec.DecodeError) as error:
        return {notification["notif_id"]: type(error).__name__ for notification in notifications}
    return {entry.notif_id: entry.error for entry in body.logs or [] if entry.type == "failed-push"}


def send_to_relay(contents: Mapping[PushToken, dict[str, Any]]) -> dict[PushToken, PushResult]:
    """Send each token its content, and delete the tokens that the relay reports invalid."""
    notifications = [build_address_fields(token) | content for token, content in contents.items()]
    errors: dict[str, str] = {}
    for offset in range(0, len(notifications), MAX_NOTIFICATIONS_PER_REQUEST):
        errors |= post_notifications(notifications[offset : offset + MAX_NOTIFICATIONS_PER_REQUEST])
    if errors:
        logger.warning("Push failed: token_count=%s errors=%s", len(errors), set(errors.values()))
    results = {token: classify_error(errors.get(str(token.id))) for token in contents}
    invalid_ids = [token.id for token in results if results[token] is PushResult.INVALID_TOKEN]
    PushToken.objects.filter(id__in=invalid_ids).delete()
    return results
