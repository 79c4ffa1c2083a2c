from typing import cast

from rest_framework.views import APIView

from foyer.accounts.models import DeviceSession, User


class AccountView(APIView):
    """Base of routes that need a signed-in user and no tenant."""

    @property
    def device_session(self) -> DeviceSession:
        return cast(DeviceSession, self.request.auth)

    @property
    def user(self) -> User:
        return self.device_session.user
