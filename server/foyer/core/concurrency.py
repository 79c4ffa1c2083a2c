"""Keeps one slow service from occupying every thread of a process. See gunicorn.conf.py."""

import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from threading import Condition

from django.db import connection

STALL_TIMEOUT_SECONDS = 1.0


class ConcurrencyLimit:
    """Lets `max_count` threads use a service at once.

    Others wait as long as the service makes progress, so a burst is served. Once every slot has
    been held for STALL_TIMEOUT_SECONDS, they raise `build_error()` without waiting.
    """

    def __init__(self, max_count: int, build_error: Callable[[], Exception]) -> None:
        self.free_count = max_count
        self.build_error = build_error
        self.condition = Condition()
        self.stalls_at = 0.0

    @contextmanager
    def hold_slot(self) -> Iterator[None]:
        """Outside a transaction, this first returns the database connection to the pool."""
        if not connection.in_atomic_block:
            connection.close()
        self.acquire_slot()
        try:
            yield
        finally:
            self.release_slot()

    def acquire_slot(self) -> None:
        with self.condition:
            while self.free_count == 0:
                remaining_seconds = self.stalls_at - time.monotonic()
                if remaining_seconds <= 0:
                    raise self.build_error()
                self.condition.wait(remaining_seconds)
            self.free_count -= 1
            self.stalls_at = time.monotonic() + STALL_TIMEOUT_SECONDS

    def release_slot(self) -> None:
        with self.condition:
            self.free_count += 1
            self.condition.notify()
