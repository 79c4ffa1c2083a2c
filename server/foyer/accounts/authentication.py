from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from foyer.accounts.models import DeviceSession, User
from foyer.accounts.services import update_client_locale
from foyer.accounts.tokens import decode_token
from foyer.core.locales import read_client_locale


def get_bearer_token(request: Request) -> str:
    scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
    if scheme.lower() != "bearer" or not token:
        raise NotAuthenticated
    return token


class AccessTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession]:
        session_id = decode_token(get_bearer_token(request)).device_session_id
        try:
            session = DeviceSession.objects.select_related("user").get(id=session_id)
        except DeviceSession.DoesNotExist:
            raise AuthenticationFailed from None
        update_client_locale(session.id, session.client_locale, read_client_locale(request))
        return session.user, session
