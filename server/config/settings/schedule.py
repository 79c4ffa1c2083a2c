"""Periodic jobs. Each is an idempotent database scan, so a missed or repeated run is harmless."""

from datetime import timedelta

JOB_INTERVALS = {
    "foyer.assets.jobs.notify_due_assets": timedelta(hours=1),
    "foyer.authentication.jobs.delete_expired_credentials": timedelta(hours=1),
    "foyer.console.jobs.delete_expired_sessions": timedelta(hours=1),
    "foyer.delivery.jobs.enqueue_due_deliveries": timedelta(seconds=5),
    "foyer.delivery.jobs.send_due_pushes": timedelta(seconds=5),
    "foyer.delivery.jobs.send_due_reminders": timedelta(seconds=30),
    "foyer.delivery.jobs.send_outgoing_mail": timedelta(seconds=5),
    "foyer.events.jobs.send_due_reply_reminders": timedelta(seconds=30),
    "foyer.members.jobs.delete_expired_imports": timedelta(hours=1),
    "foyer.news.jobs.announce_due_posts": timedelta(seconds=30),
    "foyer.privacy.jobs.apply_retention": timedelta(hours=6),
    "foyer.privacy.jobs.complete_due_deletions": timedelta(minutes=1),
    "foyer.richtext.jobs.delete_unused_images": timedelta(hours=6),
    "foyer.tasks.jobs.create_missing_tasks": timedelta(minutes=10),
    "foyer.tasks.jobs.purge_deleted_tasks": timedelta(hours=1),
    "foyer.uploads.jobs.delete_expired_uploads": timedelta(hours=1),
    "foyer.visits.jobs.close_past_visits": timedelta(hours=1),
}

CELERY_BEAT_SCHEDULE = {
    name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for name, interval in JOB_INTERVALS.items()
}
