"""The app's "Send a test". It bypasses the queues, so that its response can report the result."""

from enum import StrEnum
from uuid import UUID

import msgspec
from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

from foyer.authentication.mail import MailUnavailableError, send_messages
from foyer.core.concurrency import ConcurrencyLimit
from foyer.core.errors import UnavailableError
from foyer.core.locales import ClientLocale
from foyer.core.responses import ApiStruct
from foyer.delivery.email.messages import build_branded_email
from foyer.delivery.relay import PushResult, Relay
from foyer.notifications.frames import DeliveryTestPayload
from foyer.notifications.kinds import Message
from foyer.notifications.models import PushToken
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Membership


class RelayBusyError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("relay_unavailable", _("We couldn’t send your test. Try again shortly."))


RELAY_LIMIT = ConcurrencyLimit(2, RelayBusyError)


class RouteStatus(StrEnum):
    ACCEPTED = "accepted"
    NOT_CONFIGURED = "not_configured"
    NOT_REGISTERED = "not_registered"
    REJECTED = "rejected"
    UNAVAILABLE = "unavailable"


class DeliveryTestResponse(ApiStruct):
    """`accepted` means by APNs, FCM or the SMTP server. Only the app sees whether a push arrives.

    `emailStatus` is null when the push was accepted, and so no e-mail was tried.
    """

    push_status: RouteStatus
    email_status: RouteStatus | None


STATUS_BY_PUSH_RESULT = {
    PushResult.ACCEPTED: RouteStatus.ACCEPTED,
    PushResult.INVALID_TOKEN: RouteStatus.NOT_REGISTERED,
    PushResult.REJECTED: RouteStatus.REJECTED,
    PushResult.FAILED: RouteStatus.UNAVAILABLE,
}


def send_test_push(membership: Membership, device_session_id: UUID) -> RouteStatus:
    if not settings.PUSH_RELAY_URL:
        return RouteStatus.NOT_CONFIGURED
    token = PushToken.objects.filter(device_session_id=device_session_id).first()
    if token is None:
        return RouteStatus.NOT_REGISTERED
    content = {
        "title": membership.tenant.name,
        "message": _("This is your test. Alerts reach this phone."),
        "priority": "high",
        "data": {"body": msgspec.to_builtins(DeliveryTestPayload(membership.id, is_test=True))},
    }
    try:
        with RELAY_LIMIT.hold_slot():
            return STATUS_BY_PUSH_RESULT[Relay().send_contents({token: content})[token]]
    except UnavailableError:
        return RouteStatus.UNAVAILABLE


def send_test_email(membership: Membership) -> RouteStatus:
    message = Message(
        _("This is your test"),
        _("When we can’t reach your phone, urgent updates and reminders to reply arrive here."),
    )
    try:
        send_messages([build_branded_email(membership.tenant, membership.email, message)])
    except ValidationError:
        return RouteStatus.REJECTED
    except MailUnavailableError:
        return RouteStatus.UNAVAILABLE
    return RouteStatus.ACCEPTED


def run_delivery_test(
    membership_id: UUID, device_session_id: UUID, client_locale: ClientLocale
) -> DeliveryTestResponse:
    membership = Membership.objects.select_related("tenant").get(id=membership_id)
    with activate_locale(client_locale, membership.tenant):
        push_status = send_test_push(membership, device_session_id)
        if push_status is RouteStatus.ACCEPTED:
            return DeliveryTestResponse(push_status, email_status=None)
        return DeliveryTestResponse(push_status, send_test_email(membership))
