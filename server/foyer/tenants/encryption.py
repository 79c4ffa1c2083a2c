"""AES-256-GCM under a tenant's data key or the platform key.

A ciphertext is one version byte, a 12-byte nonce, then the encrypted bytes and their tag.
"""

import os
from functools import lru_cache
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from foyer.tenants.master_key import get_master_cipher
from foyer.tenants.models import PlatformKey, Tenant
from foyer.tenants.scope import get_active_tenant_id

FORMAT_VERSION = b"\x01"
NONCE_LENGTH = 12
HEADER_LENGTH = len(FORMAT_VERSION) + NONCE_LENGTH


# Master-key rotation rewraps a data key without changing it, so entries never go stale.
@lru_cache(maxsize=4096)
def load_tenant_cipher(tenant_id: UUID) -> AESGCM:
    wrapped_data_key = Tenant.objects.values_list("wrapped_data_key", flat=True).get(id=tenant_id)
    return AESGCM(get_master_cipher().decrypt(wrapped_data_key))


def get_tenant_cipher() -> AESGCM:
    return load_tenant_cipher(get_active_tenant_id())


def get_platform_cipher() -> AESGCM:
    platform_key, _ = PlatformKey.objects.get_or_create(id=PlatformKey.SINGLETON_ID)
    return AESGCM(get_master_cipher().decrypt(platform_key.wrapped_data_key))


def load_cipher(tenant_id: UUID | None) -> AESGCM:
    """Return the cipher of a row that belongs to `tenant_id`, or to no tenant."""
    return load_tenant_cipher(tenant_id) if tenant_id else get_platform_cipher()


def encrypt_bytes(cipher: AESGCM, plaintext: bytes, associated_data: bytes = b"") -> bytes:
    nonce = os.urandom(NONCE_LENGTH)
    return FORMAT_VERSION + nonce + cipher.encrypt(nonce, plaintext, associated_data)


def decrypt_bytes(cipher: AESGCM, ciphertext: bytes, associated_data: bytes = b"") -> bytes:
    if not ciphertext.startswith(FORMAT_VERSION):
        raise ValueError(f"Unsupported ciphertext format_version={ciphertext[:1]!r}.")
    nonce = ciphertext[len(FORMAT_VERSION) : HEADER_LENGTH]
    return cipher.decrypt(nonce, ciphertext[HEADER_LENGTH:], associated_data)
