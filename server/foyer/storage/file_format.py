"""The format of an encrypted file, written and read one chunk at a time.

A file is a header (signature, version, plaintext size) and one ciphertext per chunk. Each
chunk authenticates the header, the storage key and its own index, so a truncated, reordered
or swapped file fails to decrypt.
"""

import os
import struct
from collections.abc import Iterator
from typing import IO

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from foyer.tenants.encryption import HEADER_LENGTH, decrypt_bytes, encrypt_bytes

SIGNATURE = b"FOYR"
FORMAT_VERSION = 1
FILE_HEADER = struct.Struct(">4sBQ")
CHUNK_SIZE = 256 * 1024
TAG_LENGTH = 16
ENCRYPTED_CHUNK_SIZE = HEADER_LENGTH + CHUNK_SIZE + TAG_LENGTH


def count_chunks(size_bytes: int) -> int:
    """The last chunk may be empty, so that an empty file also authenticates its header."""
    return size_bytes // CHUNK_SIZE + 1


def build_header(size_bytes: int) -> bytes:
    return FILE_HEADER.pack(SIGNATURE, FORMAT_VERSION, size_bytes)


def build_associated_data(storage_key: str, size_bytes: int, chunk_index: int) -> bytes:
    return build_header(size_bytes) + chunk_index.to_bytes(8) + storage_key.encode()


def encrypt_file(cipher: AESGCM, storage_key: str, source: IO[bytes], output: IO[bytes]) -> None:
    source.seek(0, os.SEEK_END)
    size_bytes = source.tell()
    source.seek(0)
    output.write(build_header(size_bytes))
    for chunk_index in range(count_chunks(size_bytes)):
        associated_data = build_associated_data(storage_key, size_bytes, chunk_index)
        output.write(encrypt_bytes(cipher, source.read(CHUNK_SIZE), associated_data))


def read_plaintext_size(source: IO[bytes]) -> int:
    """Consume the header of `source`. Raise ValueError if it is not a supported one."""
    header = source.read(FILE_HEADER.size)
    if len(header) != FILE_HEADER.size:
        raise ValueError(f"Truncated file header: length={len(header)}.")
    signature, format_version, size_bytes = FILE_HEADER.unpack(header)
    if (signature, format_version) != (SIGNATURE, FORMAT_VERSION):
        raise ValueError(f"Unsupported signature={signature!r} format_version={format_version}.")
    return size_bytes


def decrypt_chunks(
    cipher: AESGCM, storage_key: str, size_bytes: int, source: IO[bytes]
) -> Iterator[bytes]:
    """Yield the plaintext of `source`, whose header `read_plaintext_size` has consumed."""
    for chunk_index in range(count_chunks(size_bytes)):
        associated_data = build_associated_data(storage_key, size_bytes, chunk_index)
        yield decrypt_bytes(cipher, source.read(ENCRYPTED_CHUNK_SIZE), associated_data)
