import pytest
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from foyer.tenants.encryption import decrypt_bytes, encrypt_bytes, get_tenant_cipher
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import TenantFactory


def test_tenant_key_decrypts_own_ciphertext(tenant):
    ciphertext = encrypt_bytes(get_tenant_cipher(), b"private")

    assert decrypt_bytes(get_tenant_cipher(), ciphertext) == b"private"


def test_other_tenant_key_cannot_decrypt(tenant):
    ciphertext = encrypt_bytes(get_tenant_cipher(), b"private")

    with activate_tenant(TenantFactory().id), pytest.raises(InvalidTag):
        decrypt_bytes(get_tenant_cipher(), ciphertext)


def test_version_1_ciphertext_decrypts():
    ciphertext = bytes.fromhex(
        "01144c1d0934f2d41ce4f404cf15f10fce35d8db7f9e6893dd929f28d9092dda1ce8e962"
    )

    assert decrypt_bytes(AESGCM(bytes(32)), ciphertext) == b"private"
