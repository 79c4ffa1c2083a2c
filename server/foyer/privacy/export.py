"""A user's data as a ZIP archive: data.json and the files that they uploaded."""

from collections.abc import Iterable, Iterator
from contextlib import closing
from typing import Any
from zipfile import ZIP_DEFLATED

import msgspec
from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.utils import timezone
from django.utils.translation import gettext as _
from zipstream import ZipStream  # type: ignore[import-untyped]

from foyer.accounts.models import User
from foyer.accounts.queries import get_latest_client_locale
from foyer.core.locales import ClientLocale
from foyer.delivery.records import BellRecord, select_bell_columns
from foyer.delivery.rendering import render_records
from foyer.feedback.models import Feedback
from foyer.feedback.queries import list_user_feedback
from foyer.privacy.export_sections import EXPORT_SECTIONS
from foyer.privacy.queries import list_pending_requests
from foyer.storage.services import open_file
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.models import Group, Membership
from foyer.tenants.queries import list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.uploads.models import Upload


def read_chunks(cipher: AESGCM, storage_key: str) -> Iterator[bytes]:
    with closing(open_file(cipher, storage_key)) as chunks:
        yield from chunks


def add_stored_file(archive: ZipStream, cipher: AESGCM, storage_key: str, path: str) -> str:
    """The file is opened only when the archive's stream reaches it."""
    archive.add(read_chunks(cipher, storage_key), path)
    return path


def add_data_file(archive: ZipStream, data: dict[str, Any]) -> None:
    content = msgspec.json.format(msgspec.json.encode(data))
    archive.add(content, "data.json", compress_type=ZIP_DEFLATED)


def export_notifications(membership: Membership) -> list[dict[str, Any]]:
    rows = select_bell_columns(membership.notifications.order_by("notification"))
    records = [BellRecord(*row) for row in rows]
    # Without the reader's zone the text names its own, which a file that is kept needs.
    client_locale = ClientLocale(get_latest_client_locale(membership.get_user()).language_tag)
    return [
        {**message._asdict(), "read": record.read, "sent_at": record.sent_at}
        for record, message, _ in render_records(membership, records, client_locale, timezone.now())
    ]


def export_profile(membership: Membership) -> dict[str, Any]:
    return {
        "organisation": membership.tenant.name,
        "role": membership.role,
        "status": membership.status,
        "name": membership.name,
        "is_name_hidden": membership.is_name_hidden,
        "is_guardian_only": membership.is_guardian_only,
        "email": membership.email,
        "invited_at": membership.created_at,
        "groups": [group.name for group in Group.objects.filter(id__in=membership.group_ids)],
    }


def export_uploads(archive: ZipStream, uploads: Iterable[Upload]) -> list[str]:
    return [
        add_stored_file(
            archive, get_tenant_cipher(), upload.storage_key, f"uploads/{upload.id}/{upload.name}"
        )
        for upload in uploads
    ]


def export_membership(archive: ZipStream, membership: Membership) -> dict[str, Any]:
    with activate_tenant(membership.tenant_id):
        return {
            **export_profile(membership),
            **{name: section.list_rows(membership) for name, section in EXPORT_SECTIONS.items()},
            "notifications": export_notifications(membership),
            "uploads": export_uploads(archive, Upload.objects.filter(membership=membership)),
        }


def export_feedback(archive: ZipStream, feedback: Feedback) -> dict[str, Any]:
    screenshot_path = None
    if feedback.screenshot_key:
        screenshot_path = add_stored_file(
            archive, feedback.get_cipher(), feedback.screenshot_key, f"feedback/{feedback.id}.jpg"
        )
    return {
        "sent_to": feedback.tenant.name if feedback.tenant else _("The app maker"),
        "sent_at": feedback.created_at,
        "message": feedback.message,
        "reply": feedback.reply,
        "app_version": feedback.app_version,
        "platform": feedback.platform,
        "screenshot": screenshot_path,
    }


def build_export_archive(user: User) -> ZipStream:
    """Run every query now, and return an iterable of the archive's bytes."""
    archive = ZipStream()
    data = {
        "email": user.email,
        "name": user.display_name,
        "language_tag": user.language_tag,
        "time_zone": user.time_zone,
        "default_reminder_offset_min": user.default_reminder_offset_min,
        "quiet_hours": {
            "is_enabled": user.has_quiet_hours,
            "start": user.quiet_hours_start,
            "end": user.quiet_hours_end,
        },
        "devices": list(
            user.device_sessions.values("created_at", "refreshed_at", "language_tag", "time_zone")
        ),
        "push_registrations": list(user.push_tokens.values("platform")),
        "deletion_requests": list(
            list_pending_requests(user).values("tenant__name", "requested_at")
        ),
        "memberships": [
            export_membership(archive, membership) for membership in list_user_memberships(user)
        ],
        "feedback": [export_feedback(archive, feedback) for feedback in list_user_feedback(user)],
    }
    add_data_file(archive, data)
    return archive
