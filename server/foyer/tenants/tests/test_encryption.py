import pytest
from cryptography.exceptions import InvalidTag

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
