from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest import mock

import pytest
from django.utils import timezone

from foyer.authentication.codes import (
    MAX_SENDS_PER_ADDRESS_AND_CLIENT,
    MAX_UNKNOWN_SENDS_PER_CLIENT,
)
from foyer.authentication.models import SignInCode
from foyer.authentication.tests.requests import (
    get_account,
    obtain_tokens,
    post_incorrect_code,
    post_start,
    post_verify,
    request_code,
)
from foyer.tenants.tests.factories import MembershipFactory
from tests.concurrency import map_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "member@example.org"


def exhaust_client_limit():
    for index in range(MAX_UNKNOWN_SENDS_PER_CLIENT):
        post_start(email=f"unknown{index}@example.org")


def test_email_case_and_padding_resolve_to_one_user(tenant):
    membership = MembershipFactory(user__email=EMAIL)

    account = get_account(obtain_tokens(email=" Member@Example.org ")).json()

    assert account["user"]["id"] == str(membership.user_id)


def test_unknown_address_signs_in_without_memberships():
    account = get_account(obtain_tokens(email=EMAIL)).json()

    assert (account["tenant"], account["memberships"]) == (None, [])


def test_code_accepts_spaces_and_hyphens():
    credentials = request_code(email=EMAIL)
    code = credentials["code"]

    assert post_verify({**credentials, "code": f" {code[:3]} - {code[3:]}"}).status_code == 200


def test_code_is_not_stored_in_plaintext():
    credentials = request_code(email=EMAIL)

    assert credentials["code"] not in SignInCode.objects.values_list().get()


def test_code_is_single_use():
    credentials = request_code(email=EMAIL)
    post_verify(credentials)

    assert post_verify(credentials).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(time_machine):
    credentials = request_code(email=EMAIL)

    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert post_verify(credentials).json()["code"] == "code_expired"


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_are_limited_to_five():
    responses = map_concurrently(post_incorrect_code, [request_code(email=EMAIL)] * 8)

    codes = sorted(response.json()["code"] for response in responses)
    assert codes == ["code_expired"] * 3 + ["code_incorrect"] * 5


def test_client_limit_returns_no_error_for_unknown_address():
    exhaust_client_limit()

    assert post_start(email=EMAIL).status_code == 200


def test_client_limit_drops_mail_to_unknown_address(mailoutbox):
    exhaust_client_limit()
    mailoutbox.clear()

    post_start(email=EMAIL)

    assert mailoutbox == []


def test_client_limit_does_not_block_members(membership, mailoutbox):
    exhaust_client_limit()

    post_start(email=membership.user.email)

    assert mailoutbox[-1].to == [membership.user.email]


def test_smtp_failure_returns_mail_unavailable():
    with mock.patch("django.core.mail.get_connection", side_effect=ConnectionRefusedError):
        response = post_start(email=EMAIL)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


@pytest.fixture
def rejecting_smtp():
    error = SMTPRecipientsRefused({EMAIL: (550, b"")})
    with mock.patch("django.core.mail.get_connection", side_effect=error):
        yield


def test_permanent_smtp_refusal_returns_mail_rejected(rejecting_smtp):
    response = post_start(email=EMAIL)

    assert (response.status_code, response.json()["code"]) == (400, "mail_rejected")


def test_permanent_smtp_refusal_counts_towards_send_limit(rejecting_smtp):
    for _ in range(MAX_SENDS_PER_ADDRESS_AND_CLIENT):
        post_start(email=EMAIL)

    assert post_start(email=EMAIL).json()["code"] == "too_many_codes"
