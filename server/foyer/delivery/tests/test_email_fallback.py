from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend

from foyer.delivery.domains import KINDS
from foyer.delivery.push import RETRY_COUNT_BEFORE_EMAIL
from foyer.delivery.tests.examples import send_example
from foyer.events.notifications import EVENT_MOVED, EVENT_PUBLISHED
from foyer.notifications.kinds import PreferenceGroup
from foyer.notifications.services import mark_all_notifications_read
from foyer.tenants.tests.factories import MembershipFactory


def test_urgent_kind_is_emailed_without_relay(
    tenant, membership, push_token, create_notification, run_delivery, mailoutbox
):
    create_notification(membership)

    run_delivery()

    [message] = mailoutbox
    assert message.to == [membership.user.email]
    assert message.subject == f"You’re in: Regatta · {tenant.name}"
    assert "A place came free" in message.body


def test_other_kind_is_not_emailed(membership, create_notification, run_delivery, mailoutbox):
    create_notification(membership, kind=EVENT_PUBLISHED)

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


def test_email_uses_zone_that_device_reported(
    membership, create_notification, run_delivery, mailoutbox
):
    membership.user.device_sessions.create(time_zone="Australia/Sydney")
    create_notification(membership, kind=EVENT_MOVED)

    run_delivery()

    assert "Now Thu 1 Apr, 04:00–05:00\n" in mailoutbox[0].body


def test_email_names_tenant_zone_without_device(
    membership, create_notification, run_delivery, mailoutbox
):
    create_notification(membership, kind=EVENT_MOVED)

    run_delivery()

    assert "Now Wed 31 Mar, 18:00–19:00 (London time)\n" in mailoutbox[0].body


def test_record_read_during_smtp_failure_is_not_emailed(
    membership, create_notification, run_delivery, mailoutbox
):
    create_notification(membership)
    with patch.object(EmailBackend, "send_messages", side_effect=SMTPServerDisconnected):
        run_delivery()
    mark_all_notifications_read(membership)

    run_delivery()

    assert mailoutbox == []


@pytest.mark.parametrize(
    "kind_name", [name for name, kind in KINDS.items() if kind.group is PreferenceGroup.PLANS]
)
def test_every_change_to_plans_is_emailed_without_relay(
    kind_name, membership, run_delivery, mailoutbox
):
    send_example(KINDS[kind_name], membership)

    run_delivery()

    assert [message.to for message in mailoutbox] == [[membership.email]]
