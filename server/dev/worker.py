"""A thread that stands in for the Celery worker, for jobs too long to run inside a request."""

from concurrent.futures import ThreadPoolExecutor
from typing import Any

from celery import Task
from django.db import close_old_connections

executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="dev-worker")


def run_job(job: Task, args: Any = None, kwargs: Any = None) -> None:
    # apply() logs a failure instead of raising it.
    job.apply(args, kwargs)
    close_old_connections()


def enqueue_job(job: Task, args: Any = None, kwargs: Any = None, **options: Any) -> None:
    """Replaces `Task.apply_async`."""
    executor.submit(run_job, job, args, kwargs)
