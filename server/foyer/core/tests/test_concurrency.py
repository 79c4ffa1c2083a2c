from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import suppress

import pytest
from django.db import connection

from foyer.core.concurrency import ConcurrencyLimit

STALL_TIMEOUT_PATH = "foyer.core.concurrency.STALL_TIMEOUT_SECONDS"


@pytest.fixture
def limit():
    return ConcurrencyLimit(1, TimeoutError)


def use_slot(limit):
    with limit.hold_slot():
        return True


def test_thread_waits_for_slot_before_stall_timeout(limit, monkeypatch):
    monkeypatch.setattr(STALL_TIMEOUT_PATH, 60)

    with ThreadPoolExecutor() as executor, limit.hold_slot():
        waiting_call = executor.submit(use_slot, limit)
        assert not wait([waiting_call], timeout=0.05).done

    assert waiting_call.result()


def test_stalled_limit_raises(limit, monkeypatch):
    monkeypatch.setattr(STALL_TIMEOUT_PATH, 0)

    with limit.hold_slot(), pytest.raises(TimeoutError):
        use_slot(limit)


def test_error_releases_slot(limit):
    with suppress(ValueError), limit.hold_slot():
        raise ValueError

    assert use_slot(limit)


@pytest.mark.django_db(transaction=True)
def test_slot_holds_no_database_connection(limit):
    connection.ensure_connection()

    with limit.hold_slot():
        assert connection.connection is None
