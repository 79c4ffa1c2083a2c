"""Runs the real S3 backend against a loopback server that stores objects in a dictionary."""

from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from io import BytesIO
from threading import Thread

import pytest
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from config.settings.storage import build_default_storage
from foyer.core.storage_access import StorageError
from foyer.storage.services import delete_files, read_file, save_file

CIPHER = AESGCM(AESGCM.generate_key(256))


class ObjectHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def send_headers(self, status, content_length=0):
        self.send_response(status)
        self.send_header("Content-Length", str(content_length))
        self.end_headers()

    def do_PUT(self):
        self.server.objects[self.path] = self.rfile.read(int(self.headers["Content-Length"]))
        self.send_headers(200)

    def do_HEAD(self):
        content = self.server.objects.get(self.path, b"")
        self.send_headers(200 if content else 404, len(content))

    def do_GET(self):
        self.do_HEAD()
        self.wfile.write(self.server.objects.get(self.path, b""))

    def do_DELETE(self):
        del self.server.objects[self.path]
        self.send_headers(204)


@pytest.fixture(autouse=True)
def bucket_objects(settings, monkeypatch):
    with ThreadingHTTPServer(("127.0.0.1", 0), ObjectHandler) as server:
        server.objects = {}
        Thread(target=server.serve_forever, args=[0.01]).start()
        monkeypatch.setenv("no_proxy", "127.0.0.1")
        monkeypatch.setenv("S3_BUCKET_NAME", "foyer")
        monkeypatch.setenv("S3_ENDPOINT_URL", f"http://127.0.0.1:{server.server_port}")
        monkeypatch.setenv("S3_REGION_NAME", "test")
        monkeypatch.setenv("S3_ACCESS_KEY_ID", "test")
        monkeypatch.setenv("S3_SECRET_ACCESS_KEY", "test")
        settings.STORAGES = {**settings.STORAGES, "default": build_default_storage()}
        yield server.objects
        server.shutdown()


def test_file_reads_back_from_bucket():
    content = b"content" * 300_000

    assert read_file(CIPHER, save_file(CIPHER, BytesIO(content))) == content


def test_bucket_receives_ciphertext(bucket_objects):
    storage_key = save_file(CIPHER, BytesIO(b"gate code"))

    assert b"gate code" not in bucket_objects[f"/foyer/{storage_key}"]


def test_deleted_object_raises_storage_error():
    storage_key = save_file(CIPHER, BytesIO(b"content"))

    delete_files([storage_key])

    with pytest.raises(StorageError):
        read_file(CIPHER, storage_key)
