"""Every route is a tenant route with a module, unless it is listed here."""

import pytest

from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.tests.factories import TenantFactory
from tests.clients import ApiClient, create_member_client
from tests.routes import list_operations

PUBLIC_ROUTES = {
    "auth/refresh",
    "auth/sign-out",
    "auth/start",
    "auth/verify",
    "calendars/<str:token>.ics",
    "delete-data",
    "health",
    "health/ready",
    "images/<str:token>",
    "invite",
    "open",
    "privacy",
    "reply/<str:token>",
    "tenants/<uuid:id>/logo",
    "unsubscribe/<str:token>",
}
# First path segments of routes that need a token and no membership.
ACCOUNT_SEGMENTS = {"me"}
# First path segments of tenant routes that no module switches off.
MODULE_FREE_SEGMENTS = {
    "calendar-feed",
    "dependants",
    "feedback",
    "home",
    "notifications",
    "reminders",
    "search",
    "uploads",
    "withdrawals",
}
# First path segments of routes that take a kiosk token instead of a member's.
KIOSK_SEGMENTS = {"kiosk"}


def exclude_segments(operations, segments):
    return [operation for operation in operations if operation.route.split("/")[0] not in segments]


PRIVATE_OPERATIONS = [
    operation for operation in list_operations() if operation.route not in PUBLIC_ROUTES
]
TENANT_OPERATIONS = exclude_segments(PRIVATE_OPERATIONS, ACCOUNT_SEGMENTS | KIOSK_SEGMENTS)
MODULE_OPERATIONS = exclude_segments(TENANT_OPERATIONS, MODULE_FREE_SEGMENTS)


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.django_db
@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_route_rejects_missing_token(operation):
    assert get_error(operation.send_request(ApiClient())) == (401, "not_authenticated")


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_route_rejects_revoked_token(operation, membership, member_client):
    membership.user.device_sessions.all().delete()

    assert get_error(operation.send_request(member_client)) == (401, "not_authenticated")


@pytest.mark.parametrize("operation", TENANT_OPERATIONS, ids=str)
def test_route_rejects_member_of_other_tenant(operation, membership):
    client = create_member_client(membership, tenant_id=TenantFactory().id)

    assert get_error(operation.send_request(client)) == (403, "membership_removed")


@pytest.mark.parametrize("status", [Membership.Status.REMOVED, Membership.Status.INVITED])
@pytest.mark.parametrize("operation", TENANT_OPERATIONS, ids=str)
def test_route_rejects_inactive_membership(operation, status, membership, member_client):
    membership.status = status
    membership.save()

    assert get_error(operation.send_request(member_client)) == (403, "membership_removed")


@pytest.mark.parametrize("operation", MODULE_OPERATIONS, ids=str)
def test_route_rejects_disabled_module(operation, tenant, member_client):
    tenant.enabled_modules = [key for key in Module.values if key != operation.view_class.module]
    tenant.save()

    assert get_error(operation.send_request(member_client)) == (403, "module_disabled")
