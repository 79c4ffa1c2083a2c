from datetime import UTC, datetime

import pytest

from foyer.visits.kiosk.authentication import issue_kiosk_token
from foyer.visits.tests.factories import KioskDeviceFactory
from tests.clients import ApiClient


@pytest.fixture(autouse=True)
def now(time_machine):
    """Noon in the tenant's zone, Europe/London, during summer time."""
    timestamp = datetime(2030, 7, 10, 11, tzinfo=UTC)
    time_machine.move_to(timestamp, tick=False)
    return timestamp


@pytest.fixture
def kiosk_device(tenant):
    return KioskDeviceFactory(name="Reception")


@pytest.fixture
def kiosk_client(kiosk_device):
    client = ApiClient()
    client.credentials(
        HTTP_AUTHORIZATION=f"Bearer {issue_kiosk_token(kiosk_device)}",
        HTTP_X_TENANT_ID=str(kiosk_device.tenant_id),
    )
    return client
