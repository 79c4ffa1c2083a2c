"""Stores an uploaded member list, compares it with the tenant's members and imports it."""

from dataclasses import dataclass

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import transaction

from foyer.members.importing.parsing import MemberEntry, Options, RowError, parse_member_list
from foyer.members.importing.tables import MAX_FILE_BYTES
from foyer.members.invitations import Invitee, invite_new_members
from foyer.members.models import MemberImport
from foyer.members.queries import map_statuses_by_email
from foyer.tenants.encryption import decrypt_bytes, encrypt_bytes, get_tenant_cipher
from foyer.tenants.models import Group, Membership
from foyer.tenants.services import lock_active_tenant


@dataclass(frozen=True)
class ImportPlan:
    new_entries: list[MemberEntry]
    existing_count: int
    errors: list[RowError]
    new_group_names: list[str]
    ignored_labels: list[str]


def validate_member_list_size(file: File) -> None:
    if not file.size:
        raise ValidationError("This file is empty.")
    if file.size > MAX_FILE_BYTES:
        raise ValidationError("This file is larger than 5 MB. Split it into smaller files.")


def store_member_import(file: File) -> MemberImport:
    validate_member_list_size(file)
    encrypted_content = encrypt_bytes(get_tenant_cipher(), file.read())
    return MemberImport.objects.create(encrypted_content=encrypted_content)


def list_new_group_names(entries: list[MemberEntry]) -> list[str]:
    """Compare without case, and keep the first spelling of each name."""
    existing_keys = {name.casefold() for name in Group.objects.values_list("name", flat=True)}
    names_by_key: dict[str, str] = {}
    for entry in entries:
        for name in entry.group_names:
            names_by_key.setdefault(name.casefold(), name)
    return [name for key, name in names_by_key.items() if key not in existing_keys]


def plan_import(member_import: MemberImport, options: Options) -> ImportPlan:
    content = decrypt_bytes(get_tenant_cipher(), bytes(member_import.encrypted_content))
    member_list = parse_member_list(content, options)
    statuses = map_statuses_by_email()
    entries = member_list.entries.values()
    new_entries = [entry for entry in entries if entry.email not in statuses]
    removal_errors = [
        RowError(entry.row_number, f"{entry.email} was removed. Use “Add member” to invite again.")
        for entry in entries
        if statuses.get(entry.email) == Membership.Status.REMOVED
    ]
    return ImportPlan(
        new_entries=new_entries,
        existing_count=len(entries) - len(new_entries) - len(removal_errors),
        errors=sorted(member_list.errors + removal_errors),
        new_group_names=list_new_group_names(new_entries),
        ignored_labels=member_list.ignored_labels,
    )


@transaction.atomic
def apply_import(member_import: MemberImport, options: Options) -> int:
    """Invite the new addresses and return their count. Existing members are left unchanged."""
    lock_active_tenant()
    plan = plan_import(member_import, options)
    Group.objects.bulk_create(Group(name=name) for name in plan.new_group_names)
    group_ids = {group.name.casefold(): group.id for group in Group.objects.all()}
    invited_count = invite_new_members(
        Invitee(
            entry.email,
            entry.name,
            group_ids=list({group_ids[name.casefold()] for name in entry.group_names}),
        )
        for entry in plan.new_entries
    )
    member_import.delete()
    return invited_count
