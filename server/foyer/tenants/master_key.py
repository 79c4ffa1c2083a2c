"""Wraps data keys. The first of settings.MASTER_KEYS wraps; any of them unwraps."""

from cryptography.fernet import Fernet, MultiFernet
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.conf import settings


def get_master_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.MASTER_KEYS])


def generate_wrapped_data_key() -> str:
    return get_master_cipher().encrypt(AESGCM.generate_key(256)).decode()
