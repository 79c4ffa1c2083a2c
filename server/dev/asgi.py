"""The ASGI application, with a thread that stands in for the Celery scheduler."""

import time
from threading import Thread

from django.conf import settings
from django.utils.module_loading import import_string

from config.asgi import application
from dev.worker import run_job

__all__ = ["application"]


def run_periodic_jobs() -> None:
    last_run_times = dict.fromkeys(settings.JOB_INTERVALS, time.monotonic())
    while True:
        time.sleep(1)
        for job_name, interval in settings.JOB_INTERVALS.items():
            if time.monotonic() - last_run_times[job_name] >= interval.total_seconds():
                last_run_times[job_name] = time.monotonic()
                run_job(import_string(job_name))


Thread(target=run_periodic_jobs, name="dev-scheduler", daemon=True).start()
