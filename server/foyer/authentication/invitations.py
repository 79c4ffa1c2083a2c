"""Personal invite codes and the activation of invited memberships."""

import re
import textwrap
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string

from foyer.accounts.models import User
from foyer.authentication.hashing import hash_secret
from foyer.core.errors import ApiError
from foyer.tenants.models import Membership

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


def get_invited_email(invite_code: str) -> str:
    email = (
        Membership.unscoped.exclude(status=Membership.Status.REMOVED)
        .filter(
            invite_code_hash=hash_invite_code(invite_code), invite_expires_at__gt=timezone.now()
        )
        .values_list("user__email", flat=True)
        .first()
    )
    if email is None:
        raise ApiError("invite_code_invalid", "That invite code is not valid or has expired.")
    return email


def accept_invitations(memberships: QuerySet[Membership]) -> None:
    """Activate the invited ones. A user without a name takes the name on the invitation."""
    invitations = memberships.filter(status=Membership.Status.INVITED)
    names = invitations.exclude(invited_name="").values_list("user_id", "invited_name")
    for user_id, invited_name in names:
        User.objects.filter(id=user_id, display_name="").update(display_name=invited_name)
    invitations.update(status=Membership.Status.ACTIVE)
