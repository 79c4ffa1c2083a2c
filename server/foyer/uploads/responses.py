from collections.abc import Mapping
from typing import Any

from django.conf import settings
from django.http import StreamingHttpResponse

from foyer.core.responses import ApiStruct
from foyer.storage.downloads import build_download_response
from foyer.tenants.encryption import get_tenant_cipher
from foyer.uploads.models import Upload


class UploadResponse(ApiStruct):
    id: str
    url: str
    name: str
    mime_type: str
    size_bytes: int


def describe_upload(upload: Upload) -> dict[str, Any]:
    """Return the JSON-serialisable values that `build_upload_response` takes."""
    return {
        "id": str(upload.id),
        "name": upload.name,
        "mime_type": upload.mime_type,
        "size_bytes": upload.size_bytes,
    }


def build_upload_response(description: Mapping[str, Any]) -> UploadResponse:
    return UploadResponse(url=f"{settings.PUBLIC_URL}/uploads/{description['id']}", **description)


def build_upload_download(upload: Upload) -> StreamingHttpResponse:
    return build_download_response(
        get_tenant_cipher(), upload.storage_key, upload.name, upload.mime_type
    )
