"""A device repeats `POST /auth/verify` with its `retryKey` after a lost response."""

from uuid import uuid4

import pytest
from django.utils import timezone

from foyer.accounts.models import DeviceSession
from foyer.authentication.codes import CODE_LIFETIME
from foyer.authentication.tests.requests import (
    get_account,
    post_incorrect_code,
    post_verify,
    request_code,
)
from tests.clients import ApiClient


@pytest.fixture
def credentials(db):
    return {**request_code(email="member@example.org"), "retryKey": uuid4()}


def test_retry_signs_in(credentials):
    post_verify(credentials)

    assert get_account(post_verify(credentials).json()).status_code == 200


def test_retry_creates_no_second_device_session(credentials):
    post_verify(credentials)
    post_verify(credentials)

    assert DeviceSession.objects.count() == 1


def test_used_code_is_refused_with_other_retry_key(credentials):
    post_verify(credentials)

    assert post_verify({**credentials, "retryKey": uuid4()}).json()["code"] == "code_expired"


def test_used_code_is_refused_without_retry_key(credentials):
    post_verify(credentials)
    del credentials["retryKey"]

    assert post_verify(credentials).json()["code"] == "code_expired"


def test_retry_is_refused_with_other_code(credentials):
    post_verify(credentials)

    assert post_incorrect_code(credentials).json()["code"] == "code_expired"


def test_retry_is_refused_after_code_lifetime(credentials, time_machine):
    post_verify(credentials)
    time_machine.move_to(timezone.now() + CODE_LIFETIME)

    assert post_verify(credentials).json()["code"] == "code_expired"


def test_retry_is_refused_after_sign_out(credentials):
    ApiClient().post("/auth/sign-out", post_verify(credentials).json())

    assert post_verify(credentials).json()["code"] == "code_expired"
