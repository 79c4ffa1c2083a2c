"""Changing an account's e-mail address, confirmed by a code that is sent to the new one."""

from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.accounts.services import lock_user
from foyer.authentication.codes import consume_code, send_code
from foyer.authentication.mail import mask_email
from foyer.authentication.models import CodePurpose
from foyer.core.errors import ConflictError
from foyer.mail.services import enqueue_text_mail
from foyer.members.families import add_guardians
from foyer.members.models import Invitation
from foyer.members.services import end_memberships
from foyer.tenants.formatting import activate_user_language
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.queries import (
    list_active_user_memberships,
    list_addressed_memberships,
    list_user_invitations,
    list_user_memberships,
)
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import lock_active_tenant

INVITATION_FIELDS = (
    "status",
    "email",
    "role",
    "group_ids",
    "is_guardian_only",
    "invite_code_hash",
    "invite_expires_at",
)


def start_email_change(user: User, email: str) -> UUID:
    """Send a code to `email`. The result does not reveal whether it has an account."""
    if email == user.email:
        raise ConflictError("email_unchanged", _("That is already your e-mail address."))
    return send_code(CodePurpose.EMAIL_CHANGE, email, client_key=str(user.id))


def has_been_used(user: User) -> bool:
    """False for a row that exists only because its address was invited."""
    return bool(
        user.display_name
        or user.is_operator
        or user.last_login
        or user.device_sessions.exists()
        or list_active_user_memberships([user.id]).exists()
        or list_user_memberships(user).filter(has_left=True).exists()
    )


def transfer_invitation(invitation: Membership, user: User) -> None:
    """Give `user` an unaccepted membership of the locked tenant, merging it with their own."""
    rows = Membership.objects.filter(id=invitation.id, user=invitation.user)
    own_membership = Membership.objects.filter(user=user).first()
    if own_membership is None:
        rows.update(user=user)
        return
    values = rows.filter(status=Membership.Status.INVITED).values(*INVITATION_FIELDS).first()
    if values and own_membership.status != Membership.Status.ACTIVE:
        Membership.objects.filter(id=own_membership.id).update(**values)
        Invitation.objects.filter(membership=own_membership).delete()
        Invitation.objects.filter(membership=invitation, status=Invitation.Status.SENT).update(
            membership=own_membership
        )
    # A dependant cannot be a guardian.
    if not own_membership.guardian_links.exists():
        links = Guardianship.objects.filter(guardian__in=rows)
        add_guardians({link.dependant_id: [own_membership.id] for link in links})
    end_memberships(rows)
    rows.delete()


def enqueue_change_message(user: User, new_email: str) -> None:
    """Notify the old address. It may be an employer's mailbox, so `new_email` is masked."""
    values = {"app": settings.APP_NAME, "email": mask_email(new_email)}
    with activate_user_language(user):
        body = _(
            "Your %(app)s account now signs in with %(email)s, and no longer with this address.\n\n"
            "If you didn’t make this change, tell your organisation’s administrator at once.\n"
        )
        enqueue_text_mail(user.email, _("Your e-mail address was changed"), body % values)


@transaction.atomic
def change_email(user: User, new_email: str) -> None:
    lock_user(user)
    # Creating the row makes a concurrent invitation or sign-in for `new_email` wait.
    placeholder, _is_created = User.objects.select_for_update().get_or_create(email=new_email)
    if placeholder == user:
        return
    if has_been_used(placeholder):
        raise ConflictError("email_in_use", _("That address already has an account of its own."))
    invitations = list_user_memberships(placeholder).order_by("tenant_id")
    for invitation in invitations:
        with activate_tenant(invitation.tenant_id):
            lock_active_tenant()
    # The invite codes were sent to the old address, whose next owner must not use them.
    list_addressed_memberships(user).update(invite_code_hash="")
    list_active_user_memberships([user.id]).update(email=new_email)
    list_user_invitations(placeholder).filter(user=None).update(invited_user=user)
    for invitation in invitations:
        with activate_tenant(invitation.tenant_id):
            transfer_invitation(invitation, user)
    placeholder.delete()
    enqueue_change_message(user, new_email)
    user.email = new_email
    user.save(update_fields=["email"])


def confirm_email_change(user: User, change_id: UUID, code: str) -> None:
    row = consume_code(CodePurpose.EMAIL_CHANGE, change_id, code, required_client_key=str(user.id))
    change_email(user, row.email)
