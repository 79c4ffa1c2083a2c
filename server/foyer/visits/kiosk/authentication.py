"""Kiosk tokens. Their type differs from an access token's, so each is refused for the other."""

from datetime import timedelta

from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import Token

from foyer.accounts.authentication import get_bearer_token
from foyer.tenants.openapi import AccessTokenScheme
from foyer.tenants.scope import activate_tenant
from foyer.visits.models import KioskDevice


class KioskToken(Token):
    token_type = "kiosk"
    # An unattended device cannot sign in again, so revocation ends the token instead of expiry.
    lifetime = timedelta(days=3650)


def issue_kiosk_token(device: KioskDevice) -> str:
    token = KioskToken()
    token["device_id"] = str(device.id)
    token["tenant_id"] = str(device.tenant_id)
    return str(token)


class KioskAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[None, KioskDevice]:
        try:
            token = KioskToken(get_bearer_token(request))  # type: ignore[arg-type]
            with activate_tenant(token["tenant_id"]):
                return None, KioskDevice.objects.select_related("tenant").get(id=token["device_id"])
        except (TokenError, KioskDevice.DoesNotExist) as error:
            raise AuthenticationFailed from error


class KioskTokenScheme(AccessTokenScheme):
    target_class = "foyer.visits.kiosk.authentication.KioskAuthentication"
    name = "kioskToken"
