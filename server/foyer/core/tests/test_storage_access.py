import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from storages.backends.s3 import S3Storage

from config.settings.storage import build_default_storage
from foyer.core.storage_access import STORAGE_LIMIT


def upload_file(client):
    return client.post("/uploads", {"file": SimpleUploadedFile("a.txt", b"Text")}, "multipart")


def test_upload_returns_503_while_storage_is_stalled(member_client, monkeypatch):
    monkeypatch.setattr(STORAGE_LIMIT, "free_count", 0)

    assert upload_file(member_client).status_code == 503


def test_download_returns_503_while_storage_is_stalled(member_client, monkeypatch):
    url = upload_file(member_client).json()["url"]
    monkeypatch.setattr(STORAGE_LIMIT, "free_count", 0)

    assert member_client.get(url).status_code == 503


def test_s3_upload_has_no_checksum_header(monkeypatch):
    def raise_header_names(request, **kwargs):
        raise LookupError(" ".join(request.headers).lower())

    for name in ("S3_BUCKET_NAME", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY", "S3_REGION_NAME"):
        monkeypatch.setenv(name, "test")
    monkeypatch.setenv("S3_ENDPOINT_URL", "https://storage.invalid")
    client = S3Storage(**build_default_storage()["OPTIONS"]).connection.meta.client
    # The handler raises before anything is sent.
    client.meta.events.register("before-send", raise_header_names)

    with pytest.raises(LookupError, match="authorization") as error:
        client.put_object(Bucket="test", Key="file", Body=b"Text")

    assert "checksum" not in str(error.value)
