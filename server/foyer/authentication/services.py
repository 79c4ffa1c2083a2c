"""Sign-in by a one-time code, shared by the app and the administration console."""

from collections.abc import Collection
from uuid import UUID, uuid4

from django.utils import timezone

from foyer.accounts.models import DeviceSession, User
from foyer.accounts.services import create_device_session
from foyer.accounts.tokens import TokenPair, issue_tokens
from foyer.authentication.codes import CODE_LIFETIME, consume_code
from foyer.authentication.hashing import hash_secret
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


def compute_session_id(sign_in_id: UUID, code: str, retry_key: UUID) -> UUID:
    """A keyed hash, so that only a request with the same three values finds the session."""
    return UUID(hash_secret(f"{sign_in_id}:{retry_key}:{code}")[:32], version=4)


def sign_in_device(
    sign_in_id: UUID, code: str, accepted_roles: Collection[str], retry_key: UUID | None
) -> TokenPair:
    """Consume the code and return the tokens of a new device session.

    A repeat with the same `retry_key` within CODE_LIFETIME returns tokens of that session.
    """
    session_id = compute_session_id(sign_in_id, code, retry_key) if retry_key else uuid4()
    recent_sessions = DeviceSession.objects.filter(created_at__gt=timezone.now() - CODE_LIFETIME)
    if session := recent_sessions.filter(id=session_id).first():
        return issue_tokens(session.id, session.user_id)
    return create_device_session(verify_sign_in(sign_in_id, code, accepted_roles), session_id)
