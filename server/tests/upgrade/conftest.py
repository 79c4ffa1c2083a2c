import shutil
from contextlib import contextmanager
from pathlib import Path

import pytest
import time_machine
from django.contrib.contenttypes.models import ContentType
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor
from django.test import override_settings
from rest_framework_simplejwt.backends import TokenBackend

from config.celery import app
from stack.database import create_database, drop_database
from tests.upgrade.clients import create_session_client, create_token_client
from tests.upgrade.released import CAPTURED_AT, CREDENTIALS, FIXTURE_DIRECTORY, MIGRATION_HASHES


@contextmanager
def use_deployment(database_name, media_directory):
    """Point the default connection, the file storage and the keys at the fixture's."""
    test_database_name = connection.settings_dict["NAME"]
    switch_database(database_name)
    try:
        with override_settings(
            SECRET_KEY=CREDENTIALS["secret_key"],
            MASTER_KEYS=[CREDENTIALS["master_key"]],
            MEDIA_ROOT=media_directory,
        ):
            yield
    finally:
        switch_database(test_database_name)


def switch_database(database_name):
    connection.close()
    connection.settings_dict["NAME"] = database_name
    ContentType.objects.clear_cache()


def restore_released_database():
    # The paths are sorted, so each app label maps to its last released migration.
    targets = {path.parts[1]: path.stem for path in map(Path, MIGRATION_HASHES)}
    targets |= {
        "admin": "0003_logentry_add_action_flag_choices",
        "contenttypes": "0002_remove_content_type_name",
        "sessions": "0001_initial",
    }
    MigrationExecutor(connection).migrate(targets.items())
    with connection.cursor() as cursor:
        cursor.execute((FIXTURE_DIRECTORY / "rows.sql").read_text(encoding="utf-8"))


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """Give this directory's tests to one xdist worker, so that only one migrates the fixture."""
    for item in items:
        if item.path.parent == Path(__file__).parent:
            item.add_marker(pytest.mark.xdist_group("upgrade"))


@pytest.fixture(scope="session")
def upgraded_media_directory(tmp_path_factory):
    return shutil.copytree(
        FIXTURE_DIRECTORY / "media", tmp_path_factory.mktemp("upgrade") / "media"
    )


@pytest.fixture(scope="session")
def upgraded_database_name(django_db_setup, django_db_blocker, upgraded_media_directory):
    database_name = f"{connection.settings_dict['NAME']}_upgrade"
    drop_database(database_name)
    create_database(database_name)
    with (
        django_db_blocker.unblock(),
        use_deployment(database_name, upgraded_media_directory),
        time_machine.travel(CAPTURED_AT, tick=False),
    ):
        restore_released_database()
        call_command("migrate", verbosity=0)
    yield database_name
    drop_database(database_name)


@pytest.fixture
def upgraded_deployment(upgraded_database_name, upgraded_media_directory, media_root, monkeypatch):
    # simplejwt reads SECRET_KEY once, at import.
    token_backend = TokenBackend("HS256", CREDENTIALS["secret_key"])
    monkeypatch.setattr("rest_framework_simplejwt.state.token_backend", token_backend)
    shutil.copytree(upgraded_media_directory, media_root)
    with use_deployment(upgraded_database_name, media_root):
        yield


@pytest.fixture(autouse=True)
def upgraded_state(upgraded_deployment, db, time_machine):
    """`db` follows `upgraded_deployment`, so its rollback applies to the upgraded database."""
    time_machine.move_to(CAPTURED_AT, tick=False)


@pytest.fixture
def member_client():
    return create_token_client(CREDENTIALS["access_token"])


@pytest.fixture
def console_client():
    return create_session_client(CREDENTIALS["administrator_session_key"])


@pytest.fixture
def run_periodic_jobs(settings, django_capture_on_commit_callbacks):
    """Return a function that runs the schedule twice, since one job queues work for another."""
    app.loader.import_default_modules()

    def run_periodic_jobs():
        for entry in [*settings.CELERY_BEAT_SCHEDULE.values()] * 2:
            with django_capture_on_commit_callbacks(execute=True):
                app.tasks[entry["task"]]()

    return run_periodic_jobs
