import mimetypes
from pathlib import PurePosixPath
from uuid import UUID

from django.core.files import File
from django.db import transaction
from django.utils import timezone

from foyer.core.writes import (
    Values,
    apply_values,
    attribute_errors_to,
    delete_row,
    lock_row,
    save_row,
    save_values,
)
from foyer.files import notifications
from foyer.files.models import FileItem, Folder
from foyer.notifications.access_changes import publish_withdrawal
from foyer.notifications.live import publish_update
from foyer.storage.downloads import BINARY_MIME_TYPE, sanitize_file_name
from foyer.storage.services import delete_files_on_commit, save_file
from foyer.storage.validators import validate_file_size
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.modules import TargetType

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


def publish_folder_update(folder_id: UUID) -> None:
    # A file update makes the app reload its folders and recheck its offline copies.
    publish_update(TargetType.FILE, folder_id)


@transaction.atomic
def create_folder(values: Values) -> Folder:
    folder = save_values(Folder(), values)
    publish_folder_update(folder.id)
    return folder


@transaction.atomic
def update_folder(folder_id: UUID, changes: Values) -> None:
    # Lock the tree, so that two concurrent moves cannot form a cycle.
    list(Folder.objects.select_for_update(no_key=True).order_by("id").values_list("id"))
    save_values(lock_row(Folder.objects.all(), folder_id), changes)
    publish_folder_update(folder_id)
    # A folder hides its whole subtree, of which an app may cache any part.
    publish_withdrawal(None)


@transaction.atomic
def delete_folder(folder_id: UUID) -> None:
    delete_row(lock_row(Folder.objects.all(), folder_id))
    publish_folder_update(folder_id)
    publish_withdrawal(folder_id)


def store_content(file_item: FileItem, content: File) -> None:
    with attribute_errors_to("content"):
        validate_file_size(content)
    if file_item.storage_key:
        delete_files_on_commit([file_item.storage_key])
        file_item.version += 1
    file_item.storage_key = save_file(get_tenant_cipher(), content)
    file_item.mime_type = guess_mime_type(file_item.name)
    file_item.size_bytes = content.size
    file_item.updated_at = timezone.now()


def apply_file_values(file_item: FileItem, values: Values, content_name: str) -> None:
    """Validate `values`. The name defaults to `content_name` and always takes its extension."""
    previous_extension = get_extension(file_item.name)
    name = values.get("name", file_item.name) or sanitize_file_name(content_name)
    apply_values(file_item, {**values, "name": name})
    file_item.name = build_file_name(name, previous_extension, get_extension(content_name))


def announce_file_item(file_item: FileItem, should_notify: bool) -> None:
    if should_notify:
        notifications.notify_file_published(file_item)
    publish_update(TargetType.FILE, file_item.id)


@transaction.atomic
def create_file_item(values: Values, *, content: File, should_notify: bool = False) -> FileItem:
    file_item = FileItem()
    apply_file_values(file_item, values, str(content.name))
    store_content(file_item, content)
    save_row(file_item)
    announce_file_item(file_item, should_notify)
    return file_item


@transaction.atomic
def update_file_item(
    file_id: UUID, changes: Values, *, content: File | None = None, should_notify: bool = False
) -> None:
    """With `content=None`, the stored content stays."""
    file_item = lock_row(FileItem.objects.all(), file_id)
    apply_file_values(file_item, changes, file_item.name if content is None else str(content.name))
    if content is not None:
        store_content(file_item, content)
    save_row(file_item)
    announce_file_item(file_item, should_notify)
    publish_withdrawal(file_id)


@transaction.atomic
def delete_file_item(file_id: UUID) -> None:
    file_item = lock_row(FileItem.objects.all(), file_id)
    delete_row(file_item)
    delete_files_on_commit([file_item.storage_key])
    publish_update(TargetType.FILE, file_id)
    publish_withdrawal(file_id)
