"""Access and refresh tokens. Both name a DeviceSession and are valid only while it exists."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from foyer.core.responses import ApiStruct


class TokenPair(ApiStruct):
    access_token: str
    refresh_token: str


@dataclass(frozen=True)
class TokenClaims:
    device_session_id: UUID
    expires_at: datetime
    user_id: UUID | None


def issue_tokens(device_session_id: UUID, user_id: UUID | None = None) -> TokenPair:
    """With `user_id`, a refused refresh can report that the account was deleted."""
    refresh_token = RefreshToken()
    refresh_token["sid"] = str(device_session_id)
    if user_id:
        refresh_token["uid"] = str(user_id)
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def decode_token(encoded_token: str, token_class: type[Token] = AccessToken) -> TokenClaims:
    """Verify the signature, type and expiry. The caller checks that the session exists."""
    try:
        token = token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed from error
    user_id = UUID(token["uid"]) if "uid" in token else None
    return TokenClaims(UUID(token["sid"]), datetime.fromtimestamp(token["exp"], UTC), user_id)
