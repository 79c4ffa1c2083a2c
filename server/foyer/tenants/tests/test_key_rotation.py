import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command

from foyer.tenants import encryption


@pytest.mark.parametrize(
    "get_cipher", [encryption.get_tenant_cipher, encryption.get_platform_cipher]
)
def test_ciphertext_decrypts_without_old_master_key_after_rotation(tenant, settings, get_cipher):
    ciphertext = encryption.encrypt_bytes(get_cipher(), b"private")
    new_key = Fernet.generate_key().decode()
    settings.MASTER_KEYS = [new_key, *settings.MASTER_KEYS]

    call_command("rotate_master_key")

    settings.MASTER_KEYS = [new_key]
    encryption.load_tenant_cipher.cache_clear()
    assert encryption.decrypt_bytes(get_cipher(), ciphertext) == b"private"


def test_rotation_without_old_master_key_fails(tenant, settings):
    settings.MASTER_KEYS = [Fernet.generate_key().decode()]

    with pytest.raises(CommandError, match="Nothing was changed"):
        call_command("rotate_master_key")
