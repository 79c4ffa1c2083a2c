"""Sign-in by a one-time code, shared by the app and the administration console."""

from collections.abc import Collection
from uuid import UUID

from foyer.accounts.models import User
from foyer.authentication.codes import consume_code
from foyer.authentication.invitations import accept_invitation
from foyer.authentication.models import CodePurpose
from foyer.tenants.models import Membership
from foyer.tenants.queries import list_addressed_memberships, list_user_invitations


def find_implied_invitation(user: User, invited_membership_id: UUID | None) -> Membership | None:
    """Return the invitation whose code was entered, or else the user's first and only one."""
    invitations = list_user_invitations(user)
    if invited_membership_id:
        return invitations.filter(id=invited_membership_id).first()
    if list_addressed_memberships(user).count() == 1:
        return invitations.filter(has_left=False).first()
    return None


def verify_sign_in(sign_in_id: UUID, code: str, accepted_roles: Collection[str]) -> User:
    """Consume the code and return its user.

    The invitation that the sign-in implies is accepted if its role is in `accepted_roles`.
    """
    sign_in_code = consume_code(CodePurpose.SIGN_IN, sign_in_id, code)
    user, _ = User.objects.get_or_create(email=sign_in_code.email)
    invitation = find_implied_invitation(user, sign_in_code.invited_membership_id)
    if invitation and invitation.role in accepted_roles:
        accept_invitation(user, invitation.id)
    return user
