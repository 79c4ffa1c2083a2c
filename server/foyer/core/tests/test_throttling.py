from datetime import UTC, datetime

import pytest

from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import ApiClient, create_member_client


@pytest.fixture(autouse=True)
def limited_client(settings, time_machine, membership):
    """A client whose account has used its limit, 15 seconds into a minute."""
    settings.REQUESTS_PER_MINUTE = 2
    time_machine.move_to(datetime(2030, 1, 1, 12, 0, 15, tzinfo=UTC), tick=False)
    client = create_member_client(membership)
    assert [client.get(path).status_code for path in ("/me", "/events")] == [200, 200]
    return client


def test_request_past_limit_returns_429(limited_client):
    response = limited_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (429, "too_many_requests")


def test_retry_after_is_rest_of_window(limited_client):
    assert limited_client.get("/me").headers["Retry-After"] == "45"


def test_request_succeeds_after_retry_after(limited_client, time_machine):
    time_machine.shift(45)

    assert limited_client.get("/me").status_code == 200


def test_limit_covers_other_device_of_account(membership):
    assert create_member_client(membership).get("/me").status_code == 429


def test_other_account_on_same_address_is_not_limited():
    assert create_member_client(MembershipFactory()).get("/me").status_code == 200


def test_public_route_is_not_limited_by_address():
    assert {ApiClient().get("/health").status_code for _ in range(3)} == {204}
