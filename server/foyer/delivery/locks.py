"""Keeps a slow or hanging outside service from occupying a machine's worker processes."""

from enum import StrEnum
from socket import gethostname

from django.db import connection


class SendLock(StrEnum):
    """CELERY_WORKER_CONCURRENCY exceeds the number of these, so a process is always free."""

    MAIL = "mail"
    PUSH = "push"
    BADGE = "badge"


def try_lock(lock: SendLock) -> bool:
    """Hold `lock` until the transaction ends, or return False if a process on this machine does."""
    with connection.cursor() as cursor:
        name = f"{lock}:{gethostname()}"
        cursor.execute("SELECT pg_try_advisory_xact_lock(hashtextextended(%s, 0))", [name])
        [(is_acquired,)] = cursor.fetchall()
    return is_acquired
