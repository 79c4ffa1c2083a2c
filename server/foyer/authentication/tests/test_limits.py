import pytest
from django.test import RequestFactory

from foyer.authentication import codes
from foyer.authentication.clients import get_client_key
from foyer.authentication.tests.requests import (
    post_incorrect_code,
    post_start,
    post_verify,
    request_code,
)
from foyer.tenants.tests.factories import MembershipFactory

pytestmark = pytest.mark.django_db

EMAIL = "member@example.org"
OTHER_IP_ADDRESS = "203.0.113.9"


def exhaust_codes(ip_address):
    for _ in range(codes.MAX_SENDS_PER_ADDRESS_AND_CLIENT):
        credentials = request_code(ip_address, email=EMAIL)
        for _ in range(codes.MAX_FAILURES_PER_CODE):
            post_incorrect_code(credentials)


def test_sends_are_limited_per_address_and_client():
    exhaust_codes(OTHER_IP_ADDRESS)

    assert post_start(OTHER_IP_ADDRESS, email=EMAIL).status_code == 429


def test_other_client_cannot_block_new_code():
    exhaust_codes(OTHER_IP_ADDRESS)

    assert post_verify(request_code(email=EMAIL)).status_code == 200


def test_other_client_cannot_invalidate_sent_code():
    credentials = request_code(email=EMAIL)

    exhaust_codes(OTHER_IP_ADDRESS)

    assert post_verify(credentials).status_code == 200


def test_sends_are_limited_per_address_across_clients():
    for index in range(codes.MAX_SENDS_PER_ADDRESS):
        post_start(f"198.51.100.{index}", email=EMAIL)

    assert post_start(OTHER_IP_ADDRESS, email=EMAIL).status_code == 429


def test_earlier_code_verifies_with_latest_sign_in_id():
    earlier_code = request_code(email=EMAIL)["code"]

    response = post_verify({**request_code(email=EMAIL), "code": earlier_code})

    assert response.status_code == 200


def test_incorrect_code_counts_against_earlier_codes():
    earlier_credentials = request_code(email=EMAIL)
    credentials = request_code(email=EMAIL)

    for _ in range(codes.MAX_FAILURES_PER_CODE):
        post_verify({**credentials, "code": "1"})

    assert post_verify(earlier_credentials).json()["code"] == "code_expired"


def test_members_on_one_network_all_receive_codes(tenant, mailoutbox):
    memberships = MembershipFactory.create_batch(codes.MAX_SENDS_PER_ADDRESS + 1)

    for membership in memberships:
        post_start(email=membership.email)

    assert len(mailoutbox) == len(memberships)


@pytest.mark.parametrize(
    ("ip_address", "expected_key"),
    [
        ("203.0.113.9", "203.0.113.9"),
        ("::ffff:203.0.113.9", "203.0.113.9"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_key_identifies_subscriber(ip_address, expected_key):
    assert get_client_key(RequestFactory().get("/", REMOTE_ADDR=ip_address)) == expected_key
