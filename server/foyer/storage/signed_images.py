"""Images behind short-lived URLs, for web views, which cannot send credentials with an image.

A URL is built only for a response that has passed the membership and audience checks.
"""

import time
from dataclasses import dataclass
from uuid import UUID

from django.conf import settings
from django.core.signing import BadSignature, Signer

from foyer.storage.images import NormalizedImage
from foyer.storage.models import StoredImage
from foyer.storage.services import save_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.scope import get_active_tenant_id

SIGNATURE_SALT = "foyer.storage.signed_images"
# A URL is constant within one window, so clients can cache it. It expires after the next one.
WINDOW_SECONDS = 15 * 60


@dataclass(frozen=True)
class ImageClaims:
    tenant_id: UUID
    image_id: UUID
    expiry_timestamp: int

    @property
    def remaining_seconds(self) -> int:
        return self.expiry_timestamp - int(time.time())


def store_image(image: NormalizedImage) -> StoredImage:
    return StoredImage.objects.create(
        storage_key=save_file(get_tenant_cipher(), image.content),
        width=image.width,
        height=image.height,
    )


def create_signer() -> Signer:
    return Signer(salt=SIGNATURE_SALT, sep=".")


def get_image_url_prefix() -> str:
    return f"{settings.PUBLIC_URL}/images/"


def build_signed_image_url(image_id: UUID) -> str:
    expiry_timestamp = (int(time.time()) // WINDOW_SECONDS + 2) * WINDOW_SECONDS
    token = create_signer().sign(f"{get_active_tenant_id().hex}.{image_id.hex}.{expiry_timestamp}")
    return get_image_url_prefix() + token


def decode_image_token(token: str) -> ImageClaims | None:
    """Return the claims of `token`, expired or not, or None if its signature is invalid."""
    try:
        tenant_id, image_id, expiry_timestamp = create_signer().unsign(token).split(".")
    except BadSignature:
        return None
    return ImageClaims(UUID(tenant_id), UUID(image_id), int(expiry_timestamp))
