import os
from typing import Any

from celery import Celery, Task
from celery.signals import task_postrun
from django.db import close_old_connections

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("foyer")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks(related_name="jobs")


@task_postrun.connect
def release_database_connection(task: Task, **kwargs: Any) -> None:
    """Return the connection to the pool, which checks it before the next job uses it."""
    if not task.request.is_eager:
        close_old_connections()
