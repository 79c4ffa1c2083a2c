import os
import subprocess
import sys

from django.conf import settings


def test_unconfigured_command_names_development_settings():
    environment = {**os.environ, "SECRET_KEY": ""}
    del environment["DJANGO_SETTINGS_MODULE"]

    result = subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", "check"],
        env=environment,
        capture_output=True,
        text=True,
    )

    assert "DJANGO_SETTINGS_MODULE=dev.settings" in result.stderr.splitlines()[-1]


def test_migration_check_needs_no_database():
    command = ["makemigrations", "--check", "--dry-run", "--settings", "dev.lint_settings"]

    result = subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", *command],
        env={**os.environ, "DATABASE_URL": "postgres:///foyer_missing"},
        capture_output=True,
        text=True,
    )

    assert result.stderr == ""
