from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from foyer.storage.services import read_file

VERSION_1_HEADER = "464f5952010000000000000007"
VERSION_1_CHUNK = "01c9b045fa9c5e3989959feef15dd9dd9f02a499552df4486e8fcff30b538db00412f8e8"


def test_version_1_file_opens():
    content = ContentFile(bytes.fromhex(VERSION_1_HEADER + VERSION_1_CHUNK))
    storage_key = default_storage.save("encrypted/00/00", content)

    assert read_file(AESGCM(bytes(32)), storage_key) == b"private"
