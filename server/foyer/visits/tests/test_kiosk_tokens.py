import pytest

from foyer.notifications.tests.factories import PushTokenFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory
from foyer.visits.kiosk.authentication import issue_kiosk_token
from foyer.visits.models import KioskDevice
from tests.clients import ApiClient, create_member_client
from tests.test_route_guards import PRIVATE_OPERATIONS, get_error

KIOSK_OPERATION_NAMES = {
    "GET /kiosk/hosts",
    "GET /kiosk/status",
    "POST /kiosk/arrivals",
    "POST /kiosk/departures",
}
KIOSK_OPERATIONS = [
    operation for operation in PRIVATE_OPERATIONS if str(operation) in KIOSK_OPERATION_NAMES
]
OTHER_OPERATIONS = [
    operation for operation in PRIVATE_OPERATIONS if operation not in KIOSK_OPERATIONS
]


@pytest.fixture
def administrator_client(administrator):
    return create_member_client(administrator)


def start_kiosk_keeping_session(client, **body):
    return client.post("/kiosk-devices", {"shouldKeepSession": True, **body})


def exit_kiosk(client, device):
    return client.post("/me/kiosk-exit", {"tenantId": device.tenant_id, "deviceId": device.id})


def disable_modules(tenant):
    tenant.enabled_modules = []
    tenant.save()


@pytest.mark.parametrize("operation", OTHER_OPERATIONS, ids=str)
def test_kiosk_token_is_refused_on_other_route(operation, kiosk_client):
    assert get_error(operation.send_request(kiosk_client)) == (401, "not_authenticated")


def test_kiosk_token_is_refused_as_refresh_token(kiosk_device):
    response = ApiClient().post("/auth/refresh", {"refreshToken": issue_kiosk_token(kiosk_device)})

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize("operation", KIOSK_OPERATIONS, ids=str)
def test_kiosk_route_refuses_member_token(operation, administrator_client):
    assert get_error(operation.send_request(administrator_client)) == (401, "not_authenticated")


@pytest.mark.parametrize("operation", KIOSK_OPERATIONS, ids=str)
def test_kiosk_route_refuses_disabled_module(operation, tenant, kiosk_client):
    disable_modules(tenant)

    assert get_error(operation.send_request(kiosk_client)) == (403, "module_disabled")


def test_start_returns_usable_kiosk_token(administrator_client):
    token = administrator_client.post("/kiosk-devices").json()["kioskToken"]

    response = ApiClient().get("/kiosk/hosts?q=me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_start_revokes_only_calling_device_session(administrator):
    clients = [create_member_client(administrator), create_member_client(administrator)]

    clients[0].post("/kiosk-devices")

    assert [client.get("/me").status_code for client in clients] == [401, 200]


def test_start_deletes_push_token_of_device(administrator):
    client = create_member_client(administrator)
    user = administrator.user
    PushTokenFactory(user=user, device_session=user.device_sessions.get())

    client.post("/kiosk-devices")

    assert not user.push_tokens.exists()


def test_repeated_start_returns_usable_kiosk_token(administrator_client):
    start_kiosk_keeping_session(administrator_client)
    token = start_kiosk_keeping_session(administrator_client).json()["kioskToken"]

    response = ApiClient().get("/kiosk/status", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_repeated_start_leaves_one_kiosk_with_latest_name(administrator_client):
    start_kiosk_keeping_session(administrator_client, name="Reception")
    start_kiosk_keeping_session(administrator_client, name="Side door")

    assert KioskDevice.objects.get().name == "Side door"


def test_each_device_session_starts_its_own_kiosk(administrator):
    for _ in range(2):
        start_kiosk_keeping_session(create_member_client(administrator))

    assert KioskDevice.objects.count() == 2


def test_sign_out_keeps_kiosk(administrator, administrator_client):
    start_kiosk_keeping_session(administrator_client)

    administrator.user.device_sessions.all().delete()

    assert KioskDevice.objects.exists()


def test_start_refuses_member(member_client):
    assert get_error(member_client.post("/kiosk-devices")) == (403, "kiosk_admin_required")


@pytest.mark.parametrize("operation", KIOSK_OPERATIONS, ids=str)
def test_exit_revokes_kiosk_token(operation, administrator_client, kiosk_device, kiosk_client):
    exit_kiosk(administrator_client, kiosk_device)

    assert get_error(operation.send_request(kiosk_client)) == (401, "not_authenticated")


def test_exit_succeeds_with_module_disabled(tenant, administrator_client, kiosk_device):
    disable_modules(tenant)

    exit_kiosk(administrator_client, kiosk_device)

    assert not KioskDevice.objects.exists()


def test_exit_refuses_member(member_client, kiosk_device):
    assert get_error(exit_kiosk(member_client, kiosk_device)) == (403, "kiosk_admin_required")


def test_exit_refuses_administrator_of_other_tenant(kiosk_device):
    with activate_tenant(TenantFactory().id):
        client = create_member_client(MembershipFactory(role="admin"))

    assert get_error(exit_kiosk(client, kiosk_device)) == (403, "kiosk_admin_required")


def test_status_returns_current_branding(tenant, kiosk_client):
    assert kiosk_client.get("/kiosk/status").json()["tenant"]["name"] == tenant.name
