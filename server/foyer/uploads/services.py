import mimetypes
from collections.abc import Mapping
from datetime import timedelta
from io import SEEK_END
from pathlib import PurePosixPath
from typing import IO
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Q, QuerySet, Sum
from django.utils import timezone
from django.utils.translation import gettext as _

from foyer.core.errors import ConflictError, PayloadTooLargeError, RateLimitError
from foyer.storage.downloads import BINARY_MIME_TYPE, sanitize_file_name
from foyer.storage.images import DOCUMENT_SHORT_SIDE, IMAGE_MIME_TYPE, normalize_image
from foyer.storage.services import delete_files, delete_files_on_commit, save_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.models import Membership
from foyer.uploads.models import MAX_UPLOAD_BYTES, Upload
from foyer.uploads.queries import build_pending_filter

MAX_DAILY_UPLOAD_BYTES = 500 * 1024 * 1024
PHOTO_MIME_TYPES = {
    "image/gif",
    "image/heic",
    "image/heif",
    "image/jpeg",
    "image/png",
    "image/webp",
}


class FileTooLargeError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__("file_too_large", _("Files can be up to 20 MB."))


def normalize_file(content: IO[bytes], file_name: str) -> tuple[IO[bytes], str, str]:
    """Return the content, name and MIME type to store. A photo is recognised by its bytes."""
    name = sanitize_file_name(file_name)
    try:
        image = normalize_image(content, DOCUMENT_SHORT_SIDE)
    except ValidationError as error:
        mime_type = mimetypes.guess_type(name)[0] or BINARY_MIME_TYPE
        # A photo that was not converted could still hold its location.
        if error.code == "image_too_large" or mime_type in PHOTO_MIME_TYPES:
            raise
        return content, name, mime_type
    return image.content, f"{PurePosixPath(name).stem}.jpg", IMAGE_MIME_TYPE


def enforce_daily_limit(membership: Membership, added_bytes: int) -> None:
    recent_uploads = membership.uploads.filter(created_at__gt=timezone.now() - timedelta(days=1))
    stored_bytes = recent_uploads.aggregate(total=Sum("size_bytes", default=0))["total"]
    if stored_bytes + added_bytes > MAX_DAILY_UPLOAD_BYTES:
        detail = _("You’ve uploaded a lot today. Try again tomorrow.")
        raise RateLimitError("upload_limit_reached", detail)


def create_upload(membership: Membership, content: IO[bytes], file_name: str) -> Upload:
    content_bytes = content.seek(0, SEEK_END)
    if content_bytes > MAX_UPLOAD_BYTES:
        raise FileTooLargeError
    enforce_daily_limit(membership, content_bytes)
    stored_content, name, mime_type = normalize_file(content, file_name)
    size_bytes = stored_content.seek(0, SEEK_END)
    storage_key = save_file(get_tenant_cipher(), stored_content)
    try:
        return Upload.objects.create(
            membership=membership,
            name=name,
            mime_type=mime_type,
            size_bytes=size_bytes,
            storage_key=storage_key,
        )
    except Exception:
        delete_files([storage_key])
        raise


def attach_uploads(
    membership: Membership, upload_ids: Mapping[str, UUID], parent_id: UUID
) -> dict[str, Upload]:
    """Attach the member's pending uploads to `parent_id`, in the caller's transaction.

    `upload_ids` and the result are keyed by request field. An id that is expired, unknown,
    attached elsewhere or another member's raises `upload_expired`, which names its field.
    """
    is_kept = Q(membership=membership, parent_id=parent_id)
    uploads = (
        Upload.objects.filter(build_pending_filter(membership, timezone.now()) | is_kept)
        .select_for_update()
        .order_by("id")
        .in_bulk(upload_ids.values())
    )
    detail = _("The file has expired. Upload it again.")
    field_errors = {
        field_name: [detail]
        for field_name, upload_id in upload_ids.items()
        if upload_id not in uploads
    }
    if field_errors:
        raise ConflictError("upload_expired", detail, field_errors)
    Upload.objects.filter(id__in=uploads).update(parent_id=parent_id)
    return {field_name: uploads[upload_id] for field_name, upload_id in upload_ids.items()}


@transaction.atomic
def delete_uploads(uploads: QuerySet[Upload]) -> None:
    """Delete the rows and their files. The lock spares a row that is being attached."""
    storage_keys = dict(uploads.select_for_update().values_list("id", "storage_key"))
    Upload.objects.filter(id__in=storage_keys).delete()
    delete_files_on_commit(storage_keys.values())


def delete_member_uploads(membership: Membership) -> None:
    delete_uploads(Upload.objects.filter(membership=membership))
