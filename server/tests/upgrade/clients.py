from django.conf import settings

from foyer.console.tests.clients import ConsoleClient
from tests.clients import ApiClient
from tests.upgrade.released import IDS


def create_token_client(token, tenant_id=IDS["club"]):
    client = ApiClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}", HTTP_X_TENANT_ID=tenant_id)
    return client


def create_session_client(session_key):
    client = ConsoleClient()
    client.cookies[settings.SESSION_COOKIE_NAME] = session_key
    return client
