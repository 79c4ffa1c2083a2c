"""Inviting, changing and removing members."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from django.db import connection, transaction
from django.db.models import QuerySet

from foyer.accounts.models import User, normalize_email
from foyer.bookings.services import cancel_member_bookings
from foyer.core.errors import ConflictError
from foyer.events.services import release_inaccessible_rsvps
from foyer.members.jobs import send_tenant_invitations
from foyer.members.models import Invitation
from foyer.notifications.live import close_member_sockets
from foyer.tenants.models import Membership, Tenant, TenantModel
from foyer.tenants.scope import activate_tenant, get_active_tenant_id

INSERT_BATCH_SIZE = 2000


@dataclass(frozen=True)
class Invitee:
    email: str
    name: str = ""
    role: str = Membership.Role.MEMBER
    group_ids: list[UUID] = field(default_factory=list)


def lock_memberships() -> None:
    """Serialise invitations, role changes and removals in the active tenant until commit."""
    Tenant.objects.select_for_update(no_key=True).get(id=get_active_tenant_id())


def copy_rows(model: type[TenantModel], rows: Iterable[TenantModel]) -> None:
    """Insert with COPY, which is faster than bulk_create. Values skip field conversion."""
    fields = model._meta.fields
    column_list = ", ".join(f'"{model_field.column}"' for model_field in fields)
    statement = f'COPY "{model._meta.db_table}" ({column_list}) FROM STDIN'
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            row.assign_active_tenant()
            copy.write_row([getattr(row, model_field.attname) for model_field in fields])


def start_delivery() -> None:
    """Send the queue after commit. The periodic scan sends it if the broker is down."""
    tenant_id = str(get_active_tenant_id())
    transaction.on_commit(lambda: send_tenant_invitations.delay(tenant_id), robust=True)


def queue_invitations(membership_ids: Iterable[UUID]) -> int:
    """Queue an e-mail per membership, replacing the state of an earlier one."""
    invitations = Invitation.objects.bulk_create(
        (Invitation(membership_id=membership_id) for membership_id in membership_ids),
        batch_size=INSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["membership"],
        update_fields=["status", "due_at", "failed_attempt_count"],
    )
    start_delivery()
    return len(invitations)


@transaction.atomic
def resend_invitations(memberships: QuerySet[Membership]) -> int:
    """Queue a new invitation for those of `memberships` who have not joined; return the count."""
    invited_memberships = memberships.filter(status=Membership.Status.INVITED, user__isnull=False)
    return queue_invitations(invited_memberships.values_list("id", flat=True))


@transaction.atomic
def invite_new_members(invitees: Iterable[Invitee]) -> int:
    """Invite the addresses that have no membership of any status, and return their count."""
    lock_memberships()
    invitees_by_email = {normalize_email(invitee.email): invitee for invitee in invitees}
    member_emails = Membership.objects.values_list("user__email", flat=True)
    # Sorted, so that two tenants importing the same addresses cannot deadlock.
    emails = sorted(invitees_by_email.keys() - set(member_emails))
    User.objects.bulk_create(
        [User(email=email) for email in emails], INSERT_BATCH_SIZE, ignore_conflicts=True
    )
    memberships = [
        Membership(
            user_id=user_id,
            name=invitees_by_email[email].name,
            role=invitees_by_email[email].role,
            group_ids=invitees_by_email[email].group_ids,
        )
        for email, user_id in User.objects.filter(email__in=emails).values_list("email", "id")
    ]
    copy_rows(Membership, memberships)
    copy_rows(Invitation, [Invitation(membership_id=membership.id) for membership in memberships])
    start_delivery()
    return len(memberships)


@transaction.atomic
def invite_member(invitee: Invitee) -> Membership:
    """Invite one address. Unlike an import, this also brings back a removed member."""
    is_new = invite_new_members([invitee]) == 1
    membership = Membership.objects.get(user__email=normalize_email(invitee.email))
    if is_new:
        return membership
    if membership.status != Membership.Status.REMOVED:
        raise ConflictError("already_member", f"{invitee.email} is already on the member list.")
    membership.status = Membership.Status.INVITED
    membership.name = invitee.name or membership.name
    membership.role = invitee.role
    membership.group_ids = invitee.group_ids
    membership.save()
    queue_invitations([membership.id])
    return membership


def create_tenant(name: str, time_zone: str, administrator: Invitee) -> Tenant:
    """Create an organisation and invite `administrator`. Raises ValidationError."""
    tenant = Tenant(name=" ".join(name.split()), time_zone=time_zone)
    tenant.full_clean()
    with activate_tenant(tenant.id), transaction.atomic():
        tenant.save()
        invite_member(administrator)
    return tenant


def check_not_last_administrator(membership: Membership) -> None:
    """Call inside the transaction that removes or demotes `membership`."""
    lock_memberships()
    administrator_ids = Membership.objects.filter(
        role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    ).values_list("id", flat=True)
    if list(administrator_ids) == [membership.id]:
        raise ConflictError(
            "last_administrator",
            f"{membership} is the last administrator. "
            "First make another member who has joined an administrator.",
        )


@transaction.atomic
def update_membership(membership: Membership, field_names: list[str]) -> None:
    if "role" in field_names and membership.role != Membership.Role.ADMIN:
        check_not_last_administrator(membership)
    membership.save(update_fields=field_names)


@transaction.atomic
def end_membership(membership: Membership) -> None:
    """End the membership. Its row stays, so past submissions and visits keep their author."""
    membership.status = Membership.Status.REMOVED
    membership.role = Membership.Role.MEMBER
    membership.group_ids = []
    membership.invite_code_hash = ""
    membership.save()
    Invitation.objects.filter(membership=membership).delete()
    release_inaccessible_rsvps([membership.id])
    cancel_member_bookings(membership)
    close_member_sockets(membership)


@transaction.atomic
def remove_membership(membership: Membership) -> None:
    check_not_last_administrator(membership)
    end_membership(membership)
