"""Periodic jobs. Each is an idempotent database scan, so a missed or repeated run is harmless."""

from datetime import timedelta

JOB_INTERVALS = {
    "foyer.authentication.jobs.delete_expired_credentials": timedelta(hours=1),
}

CELERY_BEAT_SCHEDULE = {
    name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for name, interval in JOB_INTERVALS.items()
}
