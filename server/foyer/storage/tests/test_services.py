import os
import tracemalloc
from contextlib import closing
from io import BytesIO

import pytest
from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.db import transaction

from foyer.core.storage_access import StorageError
from foyer.storage.file_format import CHUNK_SIZE, ENCRYPTED_CHUNK_SIZE, FILE_HEADER
from foyer.storage.services import (
    delete_files_on_commit,
    open_file,
    read_file,
    save_file,
)

CIPHER = AESGCM(AESGCM.generate_key(256))
MEGABYTE = 1024 * 1024


@pytest.mark.parametrize("size_bytes", [0, 1, CHUNK_SIZE - 1, CHUNK_SIZE, 5 * CHUNK_SIZE + 1])
def test_saved_file_reads_back(size_bytes):
    content = os.urandom(size_bytes)

    assert read_file(CIPHER, save_file(CIPHER, BytesIO(content))) == content


def test_bytes_on_disk_are_not_the_content(media_root):
    storage_key = save_file(CIPHER, BytesIO(b"The gate code is 4711. " * 100))

    assert b"gate code" not in (media_root / storage_key).read_bytes()


def test_other_cipher_cannot_open_file():
    storage_key = save_file(CIPHER, BytesIO(b"content"))

    with pytest.raises(StorageError):
        open_file(AESGCM(AESGCM.generate_key(256)), storage_key)


def test_file_copied_to_other_key_cannot_be_opened(media_root):
    first_key = save_file(CIPHER, BytesIO(b"first"))
    second_key = save_file(CIPHER, BytesIO(b"other"))
    (media_root / second_key).write_bytes((media_root / first_key).read_bytes())

    with pytest.raises(StorageError):
        open_file(CIPHER, second_key)


def test_truncated_file_fails_while_reading(media_root):
    storage_key = save_file(CIPHER, BytesIO(bytes(2 * CHUNK_SIZE)))
    os.truncate(media_root / storage_key, FILE_HEADER.size + ENCRYPTED_CHUNK_SIZE + 100)

    with pytest.raises(InvalidTag):
        read_file(CIPHER, storage_key)


def test_unknown_format_version_is_refused(media_root):
    storage_key = save_file(CIPHER, BytesIO(b"content"))
    path = media_root / storage_key
    path.write_bytes(path.read_bytes().replace(b"FOYR\x01", b"FOYR\x02", 1))

    with pytest.raises(StorageError):
        open_file(CIPHER, storage_key)


def test_unwritable_storage_raises_503(media_root):
    media_root.write_text("A file blocks the directory.")

    with pytest.raises(StorageError) as error_info:
        save_file(CIPHER, BytesIO(b"content"))

    assert error_info.value.status_code == 503


def test_20_megabyte_transfer_allocates_under_4_megabytes(tmp_path):
    source_path = tmp_path / "source"
    source_path.write_bytes(bytes(20 * MEGABYTE))

    tracemalloc.start()
    with source_path.open("rb") as source:
        storage_key = save_file(CIPHER, source)
    with closing(open_file(CIPHER, storage_key)) as decrypted_file:
        size_bytes = sum(len(chunk) for chunk in decrypted_file)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert size_bytes == 20 * MEGABYTE
    assert peak_bytes < 4 * MEGABYTE


@pytest.mark.django_db
def test_commit_deletes_file(media_root, django_capture_on_commit_callbacks):
    storage_key = save_file(CIPHER, BytesIO(b"content"))

    with django_capture_on_commit_callbacks(execute=True):
        delete_files_on_commit(["", storage_key])

    assert not (media_root / storage_key).exists()


@pytest.mark.django_db
def test_rollback_keeps_file(django_capture_on_commit_callbacks):
    storage_key = save_file(CIPHER, BytesIO(b"content"))

    with django_capture_on_commit_callbacks(execute=True), transaction.atomic():
        delete_files_on_commit([storage_key])
        transaction.set_rollback(True)

    assert read_file(CIPHER, storage_key) == b"content"
