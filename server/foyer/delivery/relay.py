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
REQUEST_TIMEOUT = httpx.Timeout(10, connect=3)
# The relay reports the provider's own error text: APNs first, then FCM.
INVALID_TOKEN_ERRORS = (
    "baddevicetoken",
    "devicetokennotfortopic",
    "expiredtoken",
    "unregistered",
    "notregistered",
    "requested entity was not found",
    "not a valid fcm registration token",
    "senderid mismatch",
)
# The token may be valid, but the same message would be refused again.
REJECTED_MESSAGE_ERRORS = ("badtopic", "topicdisallowed", "payloadtoolarge", "message is too big")


class PushResult(Enum):
    ACCEPTED = auto()
    INVALID_TOKEN = auto()
    REJECTED = auto()
    FAILED = auto()


class RelayLogEntry(msgspec.Struct):
    type: str
    notif_id: str = ""
    error: str = ""


class RelayResponse(msgspec.Struct):
    success: str
    counts: int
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
    error = error.lower()
    if any(text in error for text in INVALID_TOKEN_ERRORS):
        return PushResult.INVALID_TOKEN
    is_rejected = any(text in error for text in REJECTED_MESSAGE_ERRORS)
    return PushResult.REJECTED if is_rejected else PushResult.FAILED


def post_notifications(notifications: list[dict[str, Any]]) -> RelayResponse:
    url = settings.PUSH_RELAY_URL.rstrip("/").removesuffix(PUSH_PATH) + PUSH_PATH
    token = settings.PUSH_RELAY_TOKEN
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    response = get_http_client().post(url, json={"notifications": notifications}, headers=headers)
    return msgspec.json.decode(response.raise_for_status().content, type=RelayResponse)


class Relay:
    """One job's use of the relay. After a timeout, later sends fail without a request."""

    def __init__(self) -> None:
        self.has_timed_out = False

    def send_notifications(self, notifications: list[dict[str, Any]]) -> dict[str, str]:
        """Send `notifications` of one platform, and return each failure's error by `notif_id`."""
        ids = [notification["notif_id"] for notification in notifications]
        if self.has_timed_out:
            return dict.fromkeys(ids, "EarlierTimeout")
        try:
            response = post_notifications(notifications)
        except (httpx.HTTPError, msgspec.DecodeError) as error:
            self.has_timed_out = isinstance(error, httpx.TimeoutException)
            return dict.fromkeys(ids, type(error).__name__)
        # gorush drops a disabled platform without a log entry. Some versions count iOS twice.
        if response.counts < len(notifications):
            return dict.fromkeys(ids, "PlatformDisabled")
        failures = (entry for entry in response.logs or [] if entry.type == "failed-push")
        return {entry.notif_id: entry.error for entry in failures}

    def send_contents(
        self, contents: Mapping[PushToken, dict[str, Any]]
    ) -> dict[PushToken, PushResult]:
        """Send each token its content, and delete the tokens that the relay reports invalid."""
        errors: dict[str, str] = {}
        for platform in PushToken.Platform:
            notifications = [
                build_address_fields(token) | content
                for token, content in contents.items()
                if token.platform == platform
            ]
            for offset in range(0, len(notifications), MAX_NOTIFICATIONS_PER_REQUEST):
                end = offset + MAX_NOTIFICATIONS_PER_REQUEST
                errors |= self.send_notifications(notifications[offset:end])
        if errors:
            reasons = set(errors.values())
            logger.warning("Push failed: token_count=%s errors=%s", len(errors), reasons)
        results = {token: classify_error(errors.get(str(token.id))) for token in contents}
        invalid_ids = [token.id for token in results if results[token] is PushResult.INVALID_TOKEN]
        PushToken.objects.filter(id__in=invalid_ids).delete()
        return results
