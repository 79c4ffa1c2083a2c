from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPSenderRefused, SMTPServerDisconnected
from ssl import SSLCertVerificationError
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.db import transaction
from kombu.exceptions import OperationalError

from foyer.delivery import jobs
from foyer.mail.models import DEFAULT_MAIL_EXPIRY, OutgoingMail
from foyer.mail.services import TEXT_MAIL, enqueue_mail, enqueue_text_mail
from tests.concurrency import map_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "hana@example.org"


def enqueue_messages(*subjects):
    for subject in subjects:
        enqueue_text_mail(EMAIL, subject, "Body")


def send_with_results(*results):
    with patch.object(EmailBackend, "send_messages", side_effect=results):
        jobs.send_outgoing_mail()


def stop_broker():
    return patch.object(jobs.send_outgoing_mail, "apply_async", side_effect=OperationalError)


def list_subjects(messages):
    return [message.subject for message in messages]


def test_mail_is_sent_after_commit(django_capture_on_commit_callbacks, mailoutbox):
    with django_capture_on_commit_callbacks(execute=True):
        enqueue_messages("First")

    assert [message.to for message in mailoutbox] == [[EMAIL]]


def test_rolled_back_transaction_sends_nothing(mailoutbox):
    with transaction.atomic():
        enqueue_messages("First")
        transaction.set_rollback(True)

    jobs.send_outgoing_mail()

    assert mailoutbox == []


def test_row_is_encrypted():
    enqueue_messages("First")

    assert EMAIL.encode() not in bytes(OutgoingMail.objects.get().encrypted_parameters)


def test_sent_row_is_deleted():
    enqueue_messages("First")

    jobs.send_outgoing_mail()

    assert not OutgoingMail.objects.exists()


def test_line_break_in_subject_stays_out_of_headers(mailoutbox):
    enqueue_messages("Regatta\r\nBcc: other@example.org")

    jobs.send_outgoing_mail()

    assert list_subjects(mailoutbox) == ["Regatta Bcc: other@example.org"]


def test_bulk_mail_waits_for_later_mail(mailoutbox):
    enqueue_messages("Bulk")
    OutgoingMail.objects.update(is_bulk=True)
    enqueue_messages("Urgent")

    jobs.send_outgoing_mail()

    assert list_subjects(mailoutbox) == ["Urgent", "Bulk"]


def test_mail_does_not_wait_for_long_queue_of_other_tenant(tenant, mailoutbox):
    enqueue_mail(TEXT_MAIL, tenant.id, [{"email": EMAIL, "subject": "Many", "body": ""}] * 3)
    enqueue_messages("One")

    jobs.send_outgoing_mail()

    assert list_subjects(mailoutbox) == ["Many", "One", "Many", "Many"]


def test_job_enqueues_remaining_mail_after_time_slice(monkeypatch, mailoutbox):
    monkeypatch.setattr(jobs, "MAIL_TIME_SLICE_SECONDS", 0)
    enqueue_messages("First", "Second")

    with patch.object(jobs.send_outgoing_mail, "apply_async") as enqueue_job:
        jobs.send_outgoing_mail()

    assert list_subjects(mailoutbox) == ["First"]
    enqueue_job.assert_called_once()


def test_retry_after_disconnect_sends_only_remaining_messages(run_delivery, mailoutbox):
    enqueue_messages("First", "Second", "Third")
    send_with_results(1, SMTPServerDisconnected())

    run_delivery()

    assert sorted(list_subjects(mailoutbox)) == ["Second", "Third"]


def test_failed_mail_waits_for_its_retry_delay(time_machine, mailoutbox):
    time_machine.move_to("2030-01-01", tick=False)
    enqueue_messages("First")
    send_with_results(SMTPServerDisconnected())

    jobs.send_outgoing_mail()

    assert mailoutbox == []


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [
        (SMTPRecipientsRefused({EMAIL: (450, b"")}), 1),
        (SMTPRecipientsRefused({EMAIL: (550, b"")}), 0),
        (SMTPSenderRefused(451, b"", EMAIL), 1),
        (SMTPSenderRefused(553, b"", EMAIL), 0),
        (SMTPDataError(451, b""), 1),
        (SMTPDataError(554, b""), 0),
        (SSLCertVerificationError(), 1),
        (ValueError(), 0),
    ],
)
def test_only_temporary_failure_is_retried(error, expected_count, run_delivery, mailoutbox):
    enqueue_messages("First")
    send_with_results(error)

    run_delivery()

    assert len(mailoutbox) == expected_count


def test_failure_after_expiry_deletes_row(time_machine):
    time_machine.move_to("2030-01-01")
    enqueue_messages("First")
    time_machine.shift(DEFAULT_MAIL_EXPIRY)

    send_with_results(SMTPServerDisconnected())

    assert not OutgoingMail.objects.exists()


def test_unknown_kind_does_not_block_later_mail(mailoutbox):
    enqueue_messages("First")
    OutgoingMail.objects.update(kind="unknown")
    enqueue_messages("Second")

    jobs.send_outgoing_mail()

    assert list_subjects(mailoutbox) == ["Second"]


@pytest.mark.django_db(transaction=True)
def test_broker_failure_leaves_mail_for_scan():
    with stop_broker():
        enqueue_messages("First")

    assert OutgoingMail.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_jobs_send_each_mail_once(mailoutbox):
    with stop_broker():
        enqueue_messages(*"ABCDEFGH")

    map_concurrently(lambda _: jobs.send_outgoing_mail(), range(3))

    assert sorted(list_subjects(mailoutbox)) == list("ABCDEFGH")
