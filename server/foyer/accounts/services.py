from uuid import UUID, uuid4

from django.conf import settings
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.tokens import RefreshToken

from foyer.accounts.models import DeviceSession, User
from foyer.accounts.tokens import TokenPair, decode_token, issue_tokens
from foyer.core.errors import ApiError
from foyer.core.locales import ClientLocale


class AccountDeletedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("account_deleted", _("This account has been deleted."))


def lock_user(user: User) -> None:
    """Reload `user` and serialise changes to the account until commit. Lock before any tenant."""
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))


def lock_users(users: QuerySet[User]) -> None:
    """Call it before locking a tenant, in a transaction that may change or delete `users`."""
    list(users.order_by("id").select_for_update(no_key=True).values_list("id"))


def create_device_session(user: User, session_id: UUID | None = None) -> TokenPair:
    session = DeviceSession.objects.create(id=session_id or uuid4(), user=user)
    return issue_tokens(session.id, user.id)


def refresh_device_session(refresh_token: str) -> TokenPair:
    """Issue new tokens. `refresh_token` stays valid, so parallel or repeated calls succeed."""
    claims = decode_token(refresh_token, RefreshToken)
    sessions = DeviceSession.objects.filter(id=claims.device_session_id)
    if session := sessions.first():
        sessions.update(refreshed_at=timezone.now())
        return issue_tokens(session.id, session.user_id)
    if claims.user_id and not User.objects.filter(id=claims.user_id).exists():
        raise AccountDeletedError
    raise AuthenticationFailed


def update_client_locale(session_id: UUID, stored: ClientLocale, reported: ClientLocale) -> None:
    """Write the values of `reported` that are present and differ from `stored`."""
    language_tag = reported.language_tag or stored.language_tag
    time_zone = reported.time_zone or stored.time_zone
    if ClientLocale(language_tag, time_zone) != stored:
        values = {"language_tag": language_tag, "time_zone": time_zone}
        DeviceSession.objects.filter(id=session_id).update(**values)
        User.objects.filter(device_sessions=session_id).update(**values)


def revoke_device_session(refresh_token: str) -> UUID:
    session_id = decode_token(refresh_token, RefreshToken).device_session_id
    DeviceSession.objects.filter(id=session_id).delete()
    return session_id


def delete_expired_device_sessions() -> None:
    cutoff = timezone.now() - settings.SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"]
    DeviceSession.objects.filter(refreshed_at__lt=cutoff).delete()
