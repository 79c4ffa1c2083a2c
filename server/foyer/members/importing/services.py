"""Stores an uploaded member list, previews it and imports it."""

import hashlib
from dataclasses import dataclass

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction

from foyer.members.importing.columns import Column, find_column_error, list_columns
from foyer.members.importing.layout import read_layout
from foyer.members.importing.parsing import parse_rows
from foyer.members.importing.planning import ImportPlan, build_plan
from foyer.members.importing.releases import describe_releases
from foyer.members.importing.roster import Roster
from foyer.members.importing.tables import MAX_FILE_BYTES, Options
from foyer.members.importing.writing import write_plan
from foyer.members.models import MemberImport
from foyer.tenants.encryption import decrypt_bytes, encrypt_bytes, get_tenant_cipher
from foyer.tenants.services import lock_active_tenant

DEFER_OPTION = "defer_invitations"
# The digest of the preview that was confirmed. A script has seen none, and omits it.
DIGEST_OPTION = "preview_digest"


@dataclass(frozen=True)
class ImportPreview:
    columns: list[Column]
    # While this is set, `plan` is empty.
    column_error: str
    plan: ImportPlan
    roster: Roster
    release_lines: list[str]

    def compute_digest(self) -> str:
        """Return a value that differs whenever the import would write something else."""
        changes = [
            (
                change.membership.id,
                change.added_group_names,
                change.removed_groups,
                change.added_guardians,
            )
            for change in self.plan.changes
        ]
        writes = (self.plan.new_people, self.plan.new_group_names, changes, self.release_lines)
        return hashlib.sha256(repr(writes).encode()).hexdigest()


class UnconfirmedImportError(Exception):
    """The administrator has not seen and confirmed `preview`."""

    def __init__(self, preview: ImportPreview) -> None:
        super().__init__(f"{DIGEST_OPTION} does not match an importable preview.")
        self.preview = preview


def validate_member_list_size(file: File) -> None:
    if not file.size:
        raise ValidationError("This file is empty.")
    if file.size > MAX_FILE_BYTES:
        raise ValidationError("This file is larger than 5 MB. Split it into smaller files.")


def store_member_import(file: File) -> MemberImport:
    validate_member_list_size(file)
    encrypted_content = encrypt_bytes(get_tenant_cipher(), file.read())
    return MemberImport.objects.create(encrypted_content=encrypted_content)


def preview_import(member_import: MemberImport, options: Options) -> ImportPreview:
    """Raises ImportFileError when the file as a whole is unusable or ambiguous."""
    content = decrypt_bytes(get_tenant_cipher(), bytes(member_import.encrypted_content))
    layout = read_layout(content, options)
    columns = list_columns(layout, options)
    if column_error := find_column_error(columns):
        return ImportPreview(columns, column_error, ImportPlan(), Roster([]), [])
    member_list = parse_rows(layout, columns)
    roster = Roster(member_list.people)
    plan = build_plan(member_list, roster, options)
    return ImportPreview(columns, "", plan, roster, describe_releases(plan.changes, roster))


@transaction.atomic
def apply_import(member_import: MemberImport, options: Options) -> ImportPlan:
    """Write exactly what was previewed and delete the file, or raise UnconfirmedImportError."""
    lock_active_tenant()
    preview = preview_import(member_import, options)
    digest = preview.compute_digest()
    if preview.column_error or options.get(DIGEST_OPTION, digest) != digest:
        raise UnconfirmedImportError(preview)
    write_plan(preview.plan, preview.roster, should_invite=not options.get(DEFER_OPTION))
    member_import.delete()
    return preview.plan
