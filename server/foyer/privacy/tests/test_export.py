import json
from io import BytesIO
from unittest import mock
from zipfile import ZipFile

from foyer.feedback.services import create_feedback
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.storage.services import open_file
from foyer.tasks.tests.factories import TaskFactory
from foyer.uploads.services import create_upload


def download_archive(client):
    return ZipFile(BytesIO(client.get("/me/export").getvalue()))


def download_data(client):
    return json.loads(download_archive(client).read("data.json"))


def test_export_lists_only_own_tasks_decrypted(membership, member_client):
    TaskFactory(membership=membership, title="Call Müller")
    TaskFactory()

    [exported_membership] = download_data(member_client)["memberships"]

    assert [task["title"] for task in exported_membership["tasks"]] == ["Call Müller"]


def test_export_contains_uploaded_file(membership, member_client):
    upload = create_upload(membership, BytesIO(b"certificate"), "certificate.txt")

    assert (
        download_archive(member_client).read(f"uploads/{upload.id}/certificate.txt")
        == b"certificate"
    )


def test_export_lists_app_maker_feedback(membership, member_client):
    create_feedback(membership, "app_maker", "An idea")

    assert download_data(member_client)["feedback"][0]["message"] == "An idea"


def test_export_lists_rendered_notifications(membership, member_client):
    NotificationRecordFactory(membership=membership)

    [exported_membership] = download_data(member_client)["memberships"]

    assert exported_membership["notifications"][0]["title"] == "Cancelled: Regatta"


def test_first_chunk_is_sent_before_every_file_is_opened(membership, member_client):
    for name in ["first.txt", "second.txt"]:
        create_upload(membership, BytesIO(b"certificate"), name)

    with mock.patch("foyer.privacy.export.open_file", wraps=open_file) as open_file_spy:
        next(member_client.get("/me/export").streaming_content)

    assert open_file_spy.call_count < 2
