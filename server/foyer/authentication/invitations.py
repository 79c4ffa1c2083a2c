"""Personal invite codes and the activation of invited memberships."""

import re
import textwrap
from datetime import timedelta

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.crypto import get_random_string
from django.utils.translation import gettext

from foyer.accounts.models import User
from foyer.authentication.hashing import hash_secret
from foyer.tenants.models import Membership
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
        raise ValidationError(
            gettext("That invite code is not valid or has expired."), code="invite_code_invalid"
        )
    return email


@transaction.atomic
def accept_invitations(user: User, memberships: QuerySet[Membership]) -> None:
    """Activate the invited ones of `user`'s `memberships` and copy the account's name to them.

    A user without a name takes the name on the invitation.
    """
    # Lock the user row so that a concurrent rename cannot miss the activated memberships.
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))
    invitations = memberships.filter(status=Membership.Status.INVITED)
    name = user.display_name or invitations.exclude(name="").values_list("name", flat=True).first()
    accepted_count = invitations.update(status=Membership.Status.ACTIVE)
    if accepted_count and name:
        rename_user(user, name)
