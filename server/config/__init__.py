# Importing the Celery application binds every shared_task to its settings.
from config.celery import app as celery_app

__all__ = ["celery_app"]
