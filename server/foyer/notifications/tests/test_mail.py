from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend

from foyer.notifications.delivery.push import RETRY_COUNT_BEFORE_EMAIL
from foyer.notifications.kinds import NotificationKind
from foyer.tenants.tests.factories import MembershipFactory


def test_time_critical_kind_is_emailed_without_relay(
    tenant, membership, push_token, create_notification, run_delivery, mailoutbox
):
    create_notification(membership)

    run_delivery()

    [message] = mailoutbox
    assert message.to == [membership.user.email]
    assert message.subject == f"You’re in: Regatta · {tenant.name}"
    assert "A place came free." in message.body


def test_other_kind_is_not_emailed(membership, create_notification, run_delivery, mailoutbox):
    create_notification(membership, kind=NotificationKind.EVENT_PUBLISHED)

    run_delivery()

    assert mailoutbox == []


def test_only_member_without_token_is_emailed(
    membership, push_token, relay, create_notification, run_delivery, mailoutbox
):
    membership_without_token = MembershipFactory()
    create_notification(membership, membership_without_token)

    run_delivery()

    assert [message.to for message in mailoutbox] == [[membership_without_token.user.email]]


def test_member_with_invalid_token_is_emailed(
    membership, push_token, relay, create_notification, run_delivery, mailoutbox
):
    relay.errors[push_token.token] = "Unregistered"
    create_notification(membership)

    run_delivery()

    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("retry_count", "expected_count"),
    [(0, 0), (RETRY_COUNT_BEFORE_EMAIL, 1), (RETRY_COUNT_BEFORE_EMAIL + 2, 1)],
)
def test_failing_relay_causes_one_email_after_retries(
    retry_count,
    expected_count,
    membership,
    push_token,
    relay,
    create_notification,
    run_delivery,
    mailoutbox,
):
    relay.status = 503
    create_notification(membership)

    run_delivery(run_count=1 + retry_count)

    assert len(mailoutbox) == expected_count


def test_line_break_in_title_stays_out_of_headers(
    membership, create_notification, run_delivery, mailoutbox
):
    create_notification(membership, title="Regatta\r\nBcc: other@example.org")

    run_delivery()

    assert mailoutbox[0].subject.startswith("Regatta Bcc: other@example.org")


def test_retry_after_disconnect_sends_only_remaining_messages(
    create_notification, run_delivery, mailoutbox
):
    create_notification(*MembershipFactory.create_batch(3))
    with patch.object(EmailBackend, "send_messages", side_effect=[1, SMTPServerDisconnected()]):
        run_delivery()

    run_delivery()

    assert len(mailoutbox) == 2


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (SMTPRecipientsRefused({"member@example.org": (450, b"")}), 1),
        (SMTPRecipientsRefused({"member@example.org": (550, b"")}), 0),
        (SMTPDataError(451, b""), 1),
        (SMTPDataError(554, b""), 0),
    ],
)
def test_only_temporarily_refused_message_is_retried(
    error, expected_count, create_notification, run_delivery, mailoutbox
):
    create_notification(*MembershipFactory.create_batch(2))
    with patch.object(EmailBackend, "send_messages", side_effect=[error, 1]):
        run_delivery()

    run_delivery()

    assert len(mailoutbox) == expected_count
