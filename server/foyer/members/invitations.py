"""Adding members by their e-mail address."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet

from foyer.accounts.models import User, normalize_email, normalize_name
from foyer.core.writes import (
    attribute_errors_to,
    save_values,
)
from foyer.mail.services import enqueue_mail
from foyer.members.mail import INVITATION_MAIL
from foyer.members.models import Invitation
from foyer.tenants.models import IS_INVITED, Membership
from foyer.tenants.scope import get_active_tenant_id
from foyer.tenants.services import lock_active_tenant

INSERT_BATCH_SIZE = 2000


@dataclass(frozen=True)
class Invitee:
    email: str
    name: str = ""
    role: str = Membership.Role.MEMBER
    group_ids: list[UUID] = field(default_factory=list)
    is_guardian_only: bool = False


def queue_invitations(membership_ids: Iterable[UUID]) -> int:
    """Queue an e-mail per membership, replacing the state of an earlier one."""
    invitations = Invitation.objects.bulk_create(
        (Invitation(membership_id=membership_id) for membership_id in membership_ids),
        batch_size=INSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["membership"],
        update_fields=["status"],
    )
    parameter_sets = ({"membership_id": str(row.membership_id)} for row in invitations)
    enqueue_mail(INVITATION_MAIL, get_active_tenant_id(), parameter_sets)
    return len(invitations)


@transaction.atomic
def resend_invitations(memberships: QuerySet[Membership]) -> int:
    """Queue a new invitation for those of `memberships` who have not joined; return the count."""
    invited_memberships = memberships.filter(IS_INVITED).exclude(email="")
    return queue_invitations(invited_memberships.values_list("id", flat=True))


@transaction.atomic
def create_invited_members(invitees: Iterable[Invitee]) -> list[Membership]:
    """Add addresses that have no membership of any status. `queue_invitations` e-mails them."""
    lock_active_tenant()
    invitees_by_email = {normalize_email(invitee.email): invitee for invitee in invitees}
    # Sorted, so that two tenants importing the same addresses cannot deadlock.
    emails = sorted(invitees_by_email)
    User.objects.bulk_create(
        [User(email=email) for email in emails], INSERT_BATCH_SIZE, ignore_conflicts=True
    )
    memberships = [
        Membership(
            user_id=user_id,
            email=email,
            name=normalize_name(invitees_by_email[email].name),
            role=invitees_by_email[email].role,
            group_ids=invitees_by_email[email].group_ids,
            is_guardian_only=invitees_by_email[email].is_guardian_only,
        )
        for email, user_id in User.objects.filter(email__in=emails).values_list("email", "id")
    ]
    return Membership.objects.bulk_create(memberships)


def clean_email(email: str) -> str:
    with attribute_errors_to("email"):
        return User._meta.get_field("email").clean(normalize_email(email), None)


def check_not_listed(email: str) -> None:
    if Membership.objects.filter(email=email).exclude(status=Membership.Status.REMOVED).exists():
        raise ValidationError({"email": f"{email} is already on the member list."})


def correct_invited_address(membership: Membership, email: str) -> None:
    """Invite the account of `email` to the locked `membership`, which has no sign-in yet."""
    email = clean_email(email)
    if email == membership.email:
        return
    check_not_listed(email)
    user, _ = User.objects.get_or_create(email=email)
    if Membership.objects.filter(user=user).exclude(id=membership.id).exists():
        raise ValidationError({"email": f"{email} was invited before. Use “Add member”."})
    if membership.status == Membership.Status.ACTIVE:
        membership.invited_user = user
    else:
        membership.user = user
    membership.email, membership.invite_code_hash = email, ""
    membership.save(update_fields=["user", "invited_user", "email", "invite_code_hash"])
    queue_invitations([membership.id])


def withdraw_address(dependant: Membership) -> None:
    """Take back the invitation of the locked `dependant`, who stays a member with no sign-in."""
    dependant.invited_user, dependant.email, dependant.invite_code_hash = None, "", ""
    dependant.save(update_fields=["invited_user", "email", "invite_code_hash"])
    Invitation.objects.filter(membership=dependant).delete()


@transaction.atomic
def invite_member(invitee: Invitee) -> Membership:
    """Invite one address. Unlike an import, this also brings back a removed member."""
    email = clean_email(invitee.email)
    lock_active_tenant()
    check_not_listed(email)
    user, _ = User.objects.get_or_create(email=email)
    membership, _ = Membership.objects.get_or_create(user=user)
    values = {
        "status": Membership.Status.INVITED,
        "email": email,
        "name": invitee.name or membership.name,
        "role": invitee.role,
        "group_ids": invitee.group_ids,
        "is_guardian_only": invitee.is_guardian_only,
    }
    save_values(membership, values)
    queue_invitations([membership.id])
    return membership
