"""Follows the backup and restore steps of docs/deployment.md."""

import shutil
import subprocess
from urllib.parse import urlsplit

from django.db import connection

from deployment_tests.support import Member
from stack.database import create_database, drop_database

BACKUP_SCRIPT = """
pg_dump --format=custom --file=foyer.dump "$DATABASE_URL"
tar --create --file=media.tar --directory="$MEDIA_ROOT" .
"""
RESTORE_SCRIPT = """
pg_restore --no-owner --exit-on-error --dbname="$DATABASE_URL" foyer.dump
mkdir -p "$MEDIA_ROOT" && tar --extract --file=media.tar --directory="$MEDIA_ROOT"
"""


def destroy_data(stack):
    for process in stack.application_processes:
        process.kill_process()
    connection.close()
    connection.close_pool()
    drop_database(stack.database_name)
    shutil.rmtree(stack.media_directory)


def test_restored_backup_serves_encrypted_rows_and_files(stack, tenant, tmp_path):
    member = Member(stack)
    member.send_request("POST", "/tasks", json={"title": "Renew the lease"})
    upload_path = urlsplit(member.upload_file(b"lease text").json()["url"]).path
    subprocess.run(["sh", "-ec", BACKUP_SCRIPT], cwd=tmp_path, check=True)
    destroy_data(stack)

    create_database(stack.database_name)
    subprocess.run(["sh", "-ec", RESTORE_SCRIPT], cwd=tmp_path, check=True)
    for process in stack.application_processes:
        process.start_process()

    assert member.send_request("GET", "/agenda").json()["results"][0]["title"] == "Renew the lease"
    assert member.send_request("GET", upload_path).content == b"lease text"
