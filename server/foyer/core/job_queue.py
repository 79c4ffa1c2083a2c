from celery import signature
from django.db import transaction


def enqueue_job_on_commit(job_name: str, *arguments: str) -> None:
    """Enqueue a job of a higher layer by its Celery name. A broker failure is only logged."""
    transaction.on_commit(lambda: signature(job_name).delay(*arguments), robust=True)
