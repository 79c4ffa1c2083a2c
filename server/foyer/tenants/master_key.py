"""Wraps data keys. The first of settings.MASTER_KEYS wraps; any of them unwraps."""

from cryptography.fernet import Fernet, MultiFernet
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.conf import settings


def build_master_cipher(keys: list[str]) -> MultiFernet:
    """Accept both Base64 alphabets: openssl writes the standard one, and Fernet reads the other."""
    return MultiFernet([Fernet(key.strip().replace("+", "-").replace("/", "_")) for key in keys])


def get_master_cipher() -> MultiFernet:
    return build_master_cipher(settings.MASTER_KEYS)


def generate_wrapped_data_key() -> str:
    return get_master_cipher().encrypt(AESGCM.generate_key(256)).decode()
