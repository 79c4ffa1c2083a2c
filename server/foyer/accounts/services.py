from uuid import UUID

from django.conf import settings
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import RefreshToken

from foyer.accounts.models import DeviceSession, User
from foyer.accounts.tokens import TokenPair, decode_token, issue_tokens
from foyer.core.locales import ClientLocale


def create_device_session(user: User) -> TokenPair:
    return issue_tokens(DeviceSession.objects.create(user=user).id)


def refresh_device_session(refresh_token: str) -> TokenPair:
    """Issue new tokens. `refresh_token` stays valid, so parallel or repeated calls succeed."""
    session_id = decode_token(refresh_token, RefreshToken).device_session_id
    if not DeviceSession.objects.filter(id=session_id).update(refreshed_at=timezone.now()):
        raise AuthenticationFailed
    return issue_tokens(session_id)


def update_client_locale(session_id: UUID, stored: ClientLocale, reported: ClientLocale) -> None:
    """Write the values of `reported` that are present and differ from `stored`."""
    language_tag = reported.language_tag or stored.language_tag
    time_zone = reported.time_zone or stored.time_zone
    if ClientLocale(language_tag, time_zone) != stored:
        sessions = DeviceSession.objects.filter(id=session_id)
        sessions.update(language_tag=language_tag, time_zone=time_zone)


def revoke_device_session(refresh_token: str) -> UUID:
    session_id = decode_token(refresh_token, RefreshToken).device_session_id
    DeviceSession.objects.filter(id=session_id).delete()
    return session_id


def delete_expired_device_sessions() -> None:
    cutoff = timezone.now() - settings.SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"]
    DeviceSession.objects.filter(refreshed_at__lt=cutoff).delete()
