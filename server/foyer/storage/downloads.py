import re
import unicodedata
from pathlib import PurePosixPath

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header

from foyer.storage.services import open_file

BINARY_MIME_TYPE = "application/octet-stream"
# Types that a browser cannot execute. Every other type is sent as BINARY_MIME_TYPE.
PASSIVE_MIME_TYPES = {"application/pdf", "image/gif", "image/jpeg", "image/png", "image/webp"}
# File systems allow 255 bytes in a name.
MAX_STEM_BYTES = 180
MAX_EXTENSION_LENGTH = 12
# Control, invisible formatting and surrogate characters.
UNSAFE_CATEGORIES = {"Cc", "Cf", "Cs"}


def sanitize_file_name(file_name: str) -> str:
    """Return `file_name` as one short path segment that every file system accepts."""
    name = "".join(
        character
        for character in unicodedata.normalize("NFC", file_name)
        if unicodedata.category(character) not in UNSAFE_CATEGORIES
    )
    name = re.sub(r'[\\/:*?"<>|]', "-", name).strip(". ")
    suffix = PurePosixPath(name).suffix
    extension = suffix if len(suffix) <= MAX_EXTENSION_LENGTH else ""
    stem = name.removesuffix(extension).encode()[:MAX_STEM_BYTES].decode(errors="ignore")
    return (stem or "file") + extension


def build_download_response(
    cipher: AESGCM, storage_key: str, file_name: str, mime_type: str
) -> StreamingHttpResponse:
    """Stream a stored file as an attachment. The caller has authorised the request."""
    decrypted_file = open_file(cipher, storage_key)
    return StreamingHttpResponse(
        decrypted_file,
        content_type=mime_type if mime_type in PASSIVE_MIME_TYPES else BINARY_MIME_TYPE,
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": content_disposition_header(True, sanitize_file_name(file_name)),
            "Content-Length": str(decrypted_file.size_bytes),
            "Content-Security-Policy": "default-src 'none'; sandbox",
            "X-Content-Type-Options": "nosniff",
        },
    )
