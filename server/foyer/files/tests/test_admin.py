import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from foyer.files.models import FileItem, Folder
from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.notifications.models import NotificationRecord
from foyer.storage.services import read_file
from foyer.storage.validators import MAX_FILE_BYTES
from foyer.tenants.encryption import get_tenant_cipher
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory


def build_upload(name="Rules.pdf", content=b"gate code"):
    return SimpleUploadedFile(name, content)


def submit_file(client, file_item=None, **fields):
    action = f"{file_item.id}/change" if file_item else "add"
    return client.post(f"/admin/files/fileitem/{action}/", {"name": ""} | fields)


def read_stored_content():
    return read_file(get_tenant_cipher(), FileItem.objects.get().storage_key)


def test_upload_sets_name_type_and_size(console_client):
    submit_file(console_client, content=build_upload())

    row = FileItem.objects.values_list("name", "mime_type", "size_bytes").get()
    assert row == ("Rules.pdf", "application/pdf", 9)


def test_upload_is_encrypted_on_disk(console_client, media_root):
    submit_file(console_client, content=build_upload())

    assert b"gate code" not in (media_root / FileItem.objects.get().storage_key).read_bytes()


def test_oversized_upload_is_refused(console_client):
    response = submit_file(console_client, content=build_upload(content=bytes(MAX_FILE_BYTES + 1)))

    assert "Choose a file of up to 20 MB." in response.text


@pytest.mark.parametrize(
    ("typed_name", "expected_name"),
    [("Fees", "Fees.pdf"), ("Fees.PDF", "Fees.pdf"), ("Fees v1.2", "Fees v1.2.pdf")],
)
def test_rename_keeps_extension(console_client, typed_name, expected_name):
    submit_file(console_client, FileItemFactory(), name=typed_name)

    assert FileItem.objects.values_list("name", "version").get() == (expected_name, 1)


def test_replacement_changes_content(console_client):
    upload = build_upload("new.png", b"new")

    submit_file(console_client, FileItemFactory(), name="Map.pdf", content=upload)

    assert read_stored_content() == b"new"


def test_replacement_changes_extension(console_client):
    upload = build_upload("new.png", b"new")

    submit_file(console_client, FileItemFactory(), name="Map.pdf", content=upload)

    assert FileItem.objects.get().name == "Map.png"


def test_replacement_increases_version(console_client):
    upload = build_upload("new.png", b"new")

    submit_file(console_client, FileItemFactory(), name="Map.pdf", content=upload)

    assert FileItem.objects.get().version == 2


def test_replacement_deletes_previous_content(
    console_client, media_root, django_capture_on_commit_callbacks
):
    file_item = FileItemFactory()

    with django_capture_on_commit_callbacks(execute=True):
        submit_file(console_client, file_item, content=build_upload())

    assert not (media_root / file_item.storage_key).exists()


def test_notification_respects_ancestor_audience(console_client):
    group = GroupFactory()
    group_member = MembershipFactory(group_ids=[group.id])
    folder = FolderFactory(parent=FolderFactory(audience_group_ids=[group.id]))

    submit_file(console_client, content=build_upload(), folder=folder.id, notify_members="on")

    assert NotificationRecord.objects.get().membership == group_member


def test_bulk_deletion_deletes_content(
    console_client, media_root, django_capture_on_commit_callbacks
):
    file_item = FileItemFactory()
    fields = {"action": "delete_selected", "_selected_action": [file_item.id], "post": "yes"}

    with django_capture_on_commit_callbacks(execute=True):
        console_client.post("/admin/files/fileitem/", fields)

    assert not (media_root / file_item.storage_key).exists()


def test_administrator_downloads_file(console_client):
    file_item = FileItemFactory(content=b"rules")

    response = console_client.get(f"/admin/files/fileitem/{file_item.id}/download/")

    assert response.getvalue() == b"rules"


def test_folder_choice_shows_whole_path(console_client):
    FolderFactory(name="Regatta", parent=FolderFactory(name="Racing"))

    assert "Racing / Regatta" in console_client.get("/admin/files/fileitem/add/").text


@pytest.mark.parametrize("depth", [0, 2])
def test_folder_cannot_move_inside_itself(console_client, depth):
    folder = descendant = FolderFactory()
    for _ in range(depth):
        descendant = FolderFactory(parent=descendant)

    response = console_client.post(
        f"/admin/files/folder/{folder.id}/change/", {"name": "Racing", "parent": descendant.id}
    )

    assert "A folder can’t be moved inside itself." in response.text


def test_folder_with_files_cannot_be_deleted(console_client):
    folder = FileItemFactory(folder=FolderFactory()).folder

    console_client.post(f"/admin/files/folder/{folder.id}/delete/", {"post": "yes"})

    assert Folder.objects.get() == folder


def test_list_does_not_claim_that_file_in_folder_is_for_everyone(console_client):
    FileItemFactory(folder=FolderFactory())

    assert "Same as its folder" in console_client.get("/admin/files/fileitem/").text


@pytest.mark.parametrize("model_name", ["fileitem", "folder"])
def test_audience_help_explains_inheritance(console_client, model_name):
    response = console_client.get(f"/admin/files/{model_name}/add/")

    assert "A folder’s audience covers everything in it." in response.text
