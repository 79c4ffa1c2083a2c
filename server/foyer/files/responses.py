from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.http import StreamingHttpResponse

from foyer.core.responses import ApiStruct, Page
from foyer.files.models import FileItem, Folder
from foyer.storage.downloads import build_download_response
from foyer.tenants.encryption import get_tenant_cipher


class FolderResponse(ApiStruct):
    id: UUID
    name: str


class FileItemResponse(ApiStruct):
    id: UUID
    folder_id: UUID | None
    name: str
    mime_type: str
    size_bytes: int
    version: int
    updated_at: datetime
    media_url: str


class FileItemPage(Page):
    results: list[FileItemResponse]


class FolderPage(FileItemPage):
    """A page of a folder's files. `path` runs from the top level down to the folder itself."""

    path: list[FolderResponse]
    folders: list[FolderResponse]


def build_folder_responses(folders: Iterable[Folder]) -> list[FolderResponse]:
    return [FolderResponse(folder.id, folder.name) for folder in folders]


def build_file_response(file_item: FileItem) -> FileItemResponse:
    return FileItemResponse(
        id=file_item.id,
        folder_id=file_item.folder_id,
        name=file_item.name,
        mime_type=file_item.mime_type,
        size_bytes=file_item.size_bytes,
        version=file_item.version,
        updated_at=file_item.updated_at,
        media_url=f"{settings.PUBLIC_URL}/files/{file_item.id}/content",
    )


def build_content_response(file_item: FileItem) -> StreamingHttpResponse:
    return build_download_response(
        get_tenant_cipher(), file_item.storage_key, file_item.name, file_item.mime_type
    )
