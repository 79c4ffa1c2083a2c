from rest_framework.test import APIClient

from foyer.accounts.services import create_device_session
from foyer.tenants.scope import activate_tenant


class ApiClient(APIClient):
    """Sends JSON, and runs each request outside the test's tenant scope as a server does."""

    default_format = "json"

    def request(self, **kwargs):
        with activate_tenant(None):
            return super().request(**kwargs)


def create_member_client(membership, tenant_id=None):
    """Return a client signed in as `membership`. `tenant_id` overrides X-Tenant-Id."""
    client = ApiClient()
    client.credentials(
        HTTP_AUTHORIZATION=f"Bearer {create_device_session(membership.user).access_token}",
        HTTP_X_TENANT_ID=str(tenant_id or membership.tenant_id),
    )
    return client
