from smtplib import SMTPDataError, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend

PATH = "/notifications/test"
TOKEN = "this-device"


@pytest.fixture
def registered_client(member_client):
    member_client.put("/me/push-token", {"token": TOKEN, "platform": "ios"})
    return member_client


def test_push_goes_to_requesting_device_only(registered_client, push_token, relay):
    result = registered_client.post(PATH).json()

    assert result == {"pushStatus": "accepted", "emailStatus": None}
    assert relay.list_accepted_tokens() == [TOKEN]


def test_email_is_sent_without_relay(membership, registered_client, mailoutbox):
    result = registered_client.post(PATH).json()

    assert result == {"pushStatus": "not_configured", "emailStatus": "accepted"}
    assert [email.to for email in mailoutbox] == [[membership.email]]


def test_token_of_other_device_does_not_count(member_client, push_token, relay):
    assert member_client.post(PATH).json()["pushStatus"] == "not_registered"


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [("Unregistered", "not_registered"), ("BadTopic", "rejected"), ("Shutdown", "unavailable")],
)
def test_relay_error_is_reported(error, expected_status, registered_client, relay):
    relay.errors[TOKEN] = error

    result = registered_client.post(PATH).json()

    assert result == {"pushStatus": expected_status, "emailStatus": "accepted"}


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [(SMTPDataError(550, b""), "rejected"), (SMTPServerDisconnected(), "unavailable")],
)
def test_smtp_error_is_reported(error, expected_status, member_client):
    with patch.object(EmailBackend, "send_messages", side_effect=error):
        assert member_client.post(PATH).json()["emailStatus"] == expected_status


def test_fourth_request_in_a_minute_is_refused(member_client):
    assert [member_client.post(PATH).status_code for _ in range(4)] == [200, 200, 200, 429]
