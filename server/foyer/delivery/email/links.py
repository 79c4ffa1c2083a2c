"""The links in a notification's e-mail. A signed one is its recipient's credential for one page."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.urls import reverse
from django.utils.crypto import salted_hmac

from foyer.notifications.models import Notification
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant

SignedRoute = Literal["reply", "unsubscribe"]
ADDRESS_DIGEST_LENGTH = 12


def create_signer(route_name: SignedRoute) -> Signer:
    return Signer(salt=f"foyer.delivery.{route_name}", sep=".")


def compute_address_digest(recipient: Membership) -> str:
    digest = salted_hmac("foyer.delivery.address", recipient.email).hexdigest()
    return digest[:ADDRESS_DIGEST_LENGTH]


def build_signed_url(route_name: SignedRoute, recipient: Membership, *values: str) -> str:
    parts = [recipient.tenant_id.hex, recipient.id.hex, compute_address_digest(recipient), *values]
    token = create_signer(route_name).sign(".".join(parts))
    return settings.PUBLIC_URL + reverse(route_name, args=[token])


@contextmanager
def authenticate_link(
    route_name: SignedRoute, token: str
) -> Iterator[tuple[Membership, list[str]]]:
    """Yield the recipient and the signed values of `token`, in the scope of its tenant.

    Raises Http404 unless the recipient is still active, at the address that the link was sent to.
    """
    try:
        parts = create_signer(route_name).unsign(token).split(".")
    except BadSignature:
        raise Http404 from None
    tenant_id, recipient_id, address_digest, *values = parts
    with activate_tenant(UUID(tenant_id)):
        memberships = Membership.objects.select_related("tenant", "user")
        recipient = get_object_or_404(memberships, id=recipient_id, status=Membership.Status.ACTIVE)
        if address_digest != compute_address_digest(recipient):
            raise Http404
        yield recipient, values


def build_reply_url(recipient: Membership, membership_id: UUID, event_id: UUID) -> str:
    """Return the page on which `recipient` replies to `event_id` for `membership_id`."""
    return build_signed_url("reply", recipient, membership_id.hex, event_id.hex)


def build_unsubscribe_url(recipient: Membership, kind: str) -> str:
    return build_signed_url("unsubscribe", recipient, kind)


def build_item_url(recipient: Membership, notification: Notification) -> str:
    """Return the page that opens the target in the app. Mail programs drop the app's own scheme."""
    query = {
        "organisation": recipient.tenant_id,
        "membershipId": recipient.id,
        "targetType": notification.target_type,
        "targetId": notification.target_id,
    }
    return settings.PUBLIC_URL + reverse("open_item", query=query)
