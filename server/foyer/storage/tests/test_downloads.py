from io import BytesIO

import pytest
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from foyer.storage.downloads import build_download_response, sanitize_file_name
from foyer.storage.services import save_file

CIPHER = AESGCM(AESGCM.generate_key(256))


def build_response(file_name="Rules.pdf", mime_type="application/pdf"):
    storage_key = save_file(CIPHER, BytesIO(b"content"))
    return build_download_response(CIPHER, storage_key, file_name, mime_type)


def test_response_streams_plaintext():
    response = build_response()

    assert response.getvalue() == b"content"


def test_content_length_is_that_of_the_plaintext():
    response = build_response()

    assert response["Content-Length"] == "7"


def test_response_forbids_sniffing():
    assert build_response()["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("mime_type", ["text/html", "image/svg+xml", "application/xhtml+xml"])
def test_active_content_is_a_binary_attachment(mime_type):
    response = build_response("page.html", mime_type)

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == 'attachment; filename="page.html"'


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("Café menu.pdf", "Café menu.pdf"),
        ("../../fees 2026/27.pdf", "-..-fees 2026-27.pdf"),
        ('a"\r\nSet-Cookie: b.txt', "a-Set-Cookie- b.txt"),
        ("photo\u202egpj.exe", "photogpj.exe"),
        ("..", "file"),
        ("é" * 300 + ".pdf", "é" * 90 + ".pdf"),
    ],
)
def test_sanitize_file_name(file_name, expected_name):
    assert sanitize_file_name(file_name) == expected_name
