"""A hanging SMTP server or relay occupies one worker process, and delays nothing else."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from unittest.mock import patch

import httpx
import pytest
from celery.exceptions import Retry
from django.db import connection, transaction

from foyer.delivery import jobs
from foyer.delivery.locks import SendLock, try_lock
from foyer.delivery.push import RETRY_COUNT_BEFORE_EMAIL
from foyer.mail.services import enqueue_text_mail
from foyer.notifications.tests.factories import PushTokenFactory


@contextmanager
def hold_lock_elsewhere(lock):
    """Hold `lock` on another database connection, as a process that is sending does."""

    def acquire_lock():
        transaction.set_autocommit(False)
        return try_lock(lock)

    with ThreadPoolExecutor(1) as executor:
        try:
            assert executor.submit(acquire_lock).result()
            yield
        finally:
            executor.submit(lambda: connection.rollback()).result()
            executor.submit(lambda: connection.close()).result()


def time_out_relay():
    return patch("foyer.delivery.relay.post_notifications", side_effect=httpx.ReadTimeout(""))


def test_worker_has_more_processes_than_locks(settings):
    assert len(SendLock) < settings.CELERY_WORKER_CONCURRENCY


def test_second_process_does_not_wait_for_smtp(db, mailoutbox):
    enqueue_text_mail("hana@example.org", "Subject", "Body")

    with hold_lock_elsewhere(SendLock.MAIL):
        jobs.send_outgoing_mail()

    assert mailoutbox == []


def test_second_process_does_not_wait_for_relay(
    membership, push_token, relay, create_notification, run_delivery
):
    create_notification(membership)

    with hold_lock_elsewhere(SendLock.PUSH):
        run_delivery()

    assert relay.accepted_notifications == []


def test_second_badge_update_does_not_wait_for_relay(db, relay):
    push_token = PushTokenFactory(platform="ios")

    with hold_lock_elsewhere(SendLock.BADGE), pytest.raises(Retry):
        jobs.update_badges(str(push_token.user_id))

    assert relay.accepted_notifications == []


def test_push_is_sent_while_smtp_hangs(
    membership, push_token, relay, create_notification, run_delivery
):
    create_notification(membership)

    with hold_lock_elsewhere(SendLock.MAIL):
        run_delivery()

    assert relay.list_accepted_tokens() == [push_token.token]


def test_run_waits_for_one_relay_timeout(
    monkeypatch, membership, push_token, relay, create_notification, run_delivery
):
    monkeypatch.setattr(jobs, "TIME_SLICE_SECONDS", 0)
    for _ in range(3):
        create_notification(membership)

    with time_out_relay() as post_notifications:
        run_delivery()

    post_notifications.assert_called_once()


def test_relay_timeouts_end_in_email(
    membership, push_token, relay, create_notification, run_delivery, mailoutbox
):
    create_notification(membership)

    with time_out_relay():
        run_delivery(run_count=RETRY_COUNT_BEFORE_EMAIL + 1)

    assert [message.to for message in mailoutbox] == [[membership.email]]
