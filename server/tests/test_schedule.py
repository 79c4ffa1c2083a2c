import pytest
from django.conf import settings

from config.celery import app


def list_jobs_without_parameters():
    app.loader.import_default_modules()
    return {
        name
        for name, job in app.tasks.items()
        if name.startswith("foyer.") and job.run.__code__.co_argcount == 0
    }


@pytest.mark.django_db
def test_every_job_without_parameters_is_scheduled():
    assert list_jobs_without_parameters() == set(settings.CELERY_BEAT_SCHEDULE)
