"""Encrypted files. `cipher` is `get_tenant_cipher()` or `get_platform_cipher()`."""

import logging
from collections.abc import Callable, Iterable, Iterator
from contextlib import ExitStack, closing
from dataclasses import dataclass
from itertools import chain
from tempfile import SpooledTemporaryFile
from typing import IO
from uuid import uuid4

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction

from foyer.core.storage_access import access_storage
from foyer.storage.file_format import decrypt_chunks, encrypt_file, read_plaintext_size

logger = logging.getLogger(__name__)

MAX_BUFFER_BYTES = 1024 * 1024


@dataclass
class DecryptedFile:
    """Iterates over a stored file's plaintext in chunks, once. Needs no tenant scope."""

    size_bytes: int
    chunks: Iterator[bytes]
    close: Callable[[], None]

    def __iter__(self) -> Iterator[bytes]:
        return self.chunks


def save_file(cipher: AESGCM, content: IO[bytes]) -> str:
    """Encrypt and store all of the seekable `content`, and return its storage key."""
    name = uuid4().hex
    storage_key = f"encrypted/{name[:2]}/{name}"
    with access_storage(storage_key), SpooledTemporaryFile(MAX_BUFFER_BYTES) as buffer:
        encrypt_file(cipher, storage_key, content, buffer)
        return default_storage.save(storage_key, File(buffer, name))


def open_file(cipher: AESGCM, storage_key: str) -> DecryptedFile:
    """Open a stored file; the caller closes it. An unreadable file raises StorageError."""
    with access_storage(storage_key), ExitStack() as exit_stack:
        source = exit_stack.enter_context(default_storage.open(storage_key))
        size_bytes = read_plaintext_size(source)
        chunks = decrypt_chunks(cipher, storage_key, size_bytes, source)
        # Decrypt one chunk now, so that a wrong key fails before a response has started.
        first_chunk = next(chunks)
        return DecryptedFile(size_bytes, chain([first_chunk], chunks), exit_stack.pop_all().close)


def read_file(cipher: AESGCM, storage_key: str) -> bytes:
    """Return the whole plaintext. Use it only for a file that is known to be small."""
    with closing(open_file(cipher, storage_key)) as decrypted_file:
        return b"".join(decrypted_file)


def delete_files(storage_keys: Iterable[str]) -> None:
    """Delete the files now. Empty keys are skipped; a failure is logged and stops no other."""
    for storage_key in filter(None, storage_keys):
        try:
            default_storage.delete(storage_key)
        except Exception:
            logger.exception("Stored file was not deleted: storage_key=%s", storage_key)


def delete_files_on_commit(storage_keys: Iterable[str]) -> None:
    """Delete the files once the transaction commits, so that a rollback keeps them."""
    evaluated_keys = list(storage_keys)
    transaction.on_commit(lambda: delete_files(evaluated_keys))
