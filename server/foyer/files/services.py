import mimetypes
from pathlib import PurePosixPath
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.files import notifications
from foyer.files.models import FOLDER_CYCLE_MESSAGE, FileItem, Folder
from foyer.files.queries import is_folder_within
from foyer.notifications.kinds import TargetType
from foyer.notifications.live import publish_update
from foyer.storage.downloads import BINARY_MIME_TYPE, sanitize_file_name
from foyer.storage.services import delete_files_on_commit, save_file
from foyer.tenants.encryption import get_tenant_cipher

CONTENT_COLUMNS = ["storage_key", "mime_type", "size_bytes", "version", "updated_at"]
# Python before 3.14 knows these only where the system has /etc/mime.types.
OFFICE_MIME_TYPES = {
    ".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def get_extension(file_name: str) -> str:
    return PurePosixPath(file_name).suffix.lower()


def guess_mime_type(file_name: str) -> str:
    office_mime_type = OFFICE_MIME_TYPES.get(get_extension(file_name))
    return office_mime_type or mimetypes.guess_type(file_name)[0] or BINARY_MIME_TYPE


def build_file_name(name: str, previous_extension: str, extension: str) -> str:
    """Return `name` ending in `extension`, by which a phone chooses the app that opens it."""
    if get_extension(name) in {previous_extension, extension}:
        name = name.removesuffix(PurePosixPath(name).suffix)
    return sanitize_file_name(name + extension)


def check_folder_parent(folder_id: UUID, parent_id: UUID | None) -> None:
    if parent_id is not None and is_folder_within(parent_id, folder_id):
        raise ConflictError("folder_cycle", FOLDER_CYCLE_MESSAGE)


@transaction.atomic
def save_folder(folder: Folder) -> None:
    # Lock the tree, so that two concurrent moves cannot form a cycle.
    list(Folder.objects.select_for_update(no_key=True).order_by("id").values_list("id"))
    check_folder_parent(folder.id, folder.parent_id)
    folder.save()
    # A file update makes the app reload its folders and recheck its offline copies.
    publish_update(TargetType.FILE, folder.id)


@transaction.atomic
def delete_folder(folder: Folder) -> None:
    """Delete an empty folder."""
    publish_update(TargetType.FILE, folder.id)
    folder.delete()


def store_content(file_item: FileItem, content: File) -> None:
    if file_item.storage_key:
        delete_files_on_commit([file_item.storage_key])
        file_item.version += 1
    file_item.storage_key = save_file(get_tenant_cipher(), content)
    file_item.mime_type = guess_mime_type(file_item.name)
    file_item.size_bytes = content.size
    file_item.updated_at = timezone.now()


@transaction.atomic
def save_file_item(file_item: FileItem, content: File | None, *, should_notify: bool) -> None:
    """Create or change `file_item`. `content` is None to keep the stored content."""
    stored_item = FileItem.objects.select_for_update(no_key=True).filter(id=file_item.id).first()
    previous_name = stored_item.name if stored_item else ""
    if stored_item:
        # A concurrent replacement has deleted the content that `file_item` was loaded with.
        file_item.refresh_from_db(fields=CONTENT_COLUMNS)
    content_name = previous_name if content is None else str(content.name)
    file_item.name = build_file_name(
        file_item.name or content_name, get_extension(previous_name), get_extension(content_name)
    )
    if content is not None:
        store_content(file_item, content)
    file_item.save()
    if should_notify:
        notifications.notify_file_published(file_item)
    publish_update(TargetType.FILE, file_item.id)


@transaction.atomic
def delete_file_item(file_item: FileItem) -> None:
    stored_items = FileItem.objects.select_for_update().filter(id=file_item.id)
    delete_files_on_commit(stored_items.values_list("storage_key", flat=True))
    publish_update(TargetType.FILE, file_item.id)
    file_item.delete()
