"""Personal invite codes and the activation of invited memberships."""

import re
import textwrap
from datetime import timedelta
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Q
from django.utils import timezone
from django.utils.crypto import get_random_string
from django.utils.translation import gettext as _

from foyer.accounts.models import User, normalize_name
from foyer.accounts.services import lock_user
from foyer.authentication.hashing import hash_secret
from foyer.core.errors import ConflictError
from foyer.core.writes import lock_row
from foyer.mail.services import enqueue_text_mail
from foyer.tenants.formatting import activate_user_language
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.queries import list_addressed_memberships, list_user_memberships
from foyer.tenants.services import rename_user

# Omits 0, 1, I, L and O, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 12
INVITE_CODE_LIFETIME = timedelta(days=30)


def hash_invite_code(invite_code: str) -> str:
    return hash_secret(re.sub(r"[\W_]", "", invite_code).upper())


def issue_invite_code(membership: Membership) -> str:
    """Replace the membership's invite code and return it in the form ABCD-EFGH-JKMN."""
    invite_code = get_random_string(INVITE_CODE_LENGTH, INVITE_CODE_ALPHABET)
    membership.invite_code_hash = hash_invite_code(invite_code)
    membership.invite_expires_at = timezone.now() + INVITE_CODE_LIFETIME
    membership.save(update_fields=["invite_code_hash", "invite_expires_at"])
    return "-".join(textwrap.wrap(invite_code, 4))


def get_invited_membership(invite_code: str) -> Membership:
    membership = (
        Membership.unscoped.exclude(status=Membership.Status.REMOVED)
        .filter(
            invite_code_hash=hash_invite_code(invite_code), invite_expires_at__gt=timezone.now()
        )
        .first()
    )
    if membership is None:
        raise ValidationError(
            _("That invite code is not valid or has expired."), code="invite_code_invalid"
        )
    return membership


def cancel_conflicting_deletions(user: User, tenant: Tenant) -> None:
    """Cancel the pending deletions that would erase the user's membership of `tenant`."""
    requests = user.deletion_requests.filter(Q(tenant=tenant) | Q(tenant=None))
    if not requests.exists():
        return
    requests.delete()
    with activate_user_language(user):
        body = _("You joined %(name)s, so we cancelled your request to delete your data.\n")
        enqueue_text_mail(user.email, _("Your data stays"), body % {"name": tenant.name})


@transaction.atomic
def accept_invitation(user: User, membership_id: UUID) -> None:
    """Activate the membership and copy the account's name and address to it. Idempotent.

    A user without a name takes the name on the invitation.
    """
    # Lock the user row so that a concurrent rename or deletion cannot miss the membership.
    lock_user(user)
    memberships = list_addressed_memberships(user).exclude(status=Membership.Status.REMOVED)
    membership = lock_row(memberships, membership_id)
    if not membership.is_invited:
        return
    if list_user_memberships(user).filter(tenant=membership.tenant).exclude(id=membership_id):
        raise ConflictError("already_member", _("This address belongs to another member here."))
    memberships.filter(id=membership_id).update(
        status=Membership.Status.ACTIVE,
        user=user,
        invited_user=None,
        email=user.email,
        deletion_due_at=None,
    )
    if name := normalize_name(user.display_name) or normalize_name(membership.name):
        rename_user(user, name)
    cancel_conflicting_deletions(user, membership.tenant)
