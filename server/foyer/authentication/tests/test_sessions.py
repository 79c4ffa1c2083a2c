from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.accounts.models import User
from foyer.authentication.tests.requests import get_account, obtain_tokens
from tests.clients import ApiClient


@pytest.fixture
def tokens(db):
    return obtain_tokens(email="member@example.org")


def post_refresh_token(path, tokens):
    return ApiClient().post(path, {"refreshToken": tokens["refreshToken"]})


def test_monthly_refresh_keeps_session_for_a_year(tokens, time_machine):
    for _ in range(12):
        time_machine.move_to(timezone.now() + timedelta(days=31))
        tokens = post_refresh_token("/auth/refresh", tokens).json()

    assert get_account(tokens).status_code == 200


def test_repeated_refresh_with_same_token_succeeds(tokens):
    post_refresh_token("/auth/refresh", tokens)

    assert post_refresh_token("/auth/refresh", tokens).status_code == 200


def test_refresh_token_is_rejected_as_access_token(tokens):
    assert get_account({"accessToken": tokens["refreshToken"]}).status_code == 401


def test_sign_out_revokes_access_token(tokens):
    post_refresh_token("/auth/sign-out", tokens)

    assert get_account(tokens).status_code == 401


def test_sign_out_revokes_refresh_token(tokens):
    post_refresh_token("/auth/sign-out", tokens)

    assert post_refresh_token("/auth/refresh", tokens).status_code == 401


def test_sign_out_keeps_other_device_signed_in(tokens):
    other_tokens = obtain_tokens(email="member@example.org")

    post_refresh_token("/auth/sign-out", tokens)

    assert get_account(other_tokens).status_code == 200


def test_refresh_after_account_deletion_names_the_cause(tokens):
    User.objects.all().delete()

    response = post_refresh_token("/auth/refresh", tokens)

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")
