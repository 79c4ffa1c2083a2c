from contextlib import suppress
from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError
from django.core.files.base import ContentFile

from foyer.core.errors import ConflictError
from foyer.files import services
from foyer.files.models import Folder
from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.storage.validators import MAX_FILE_BYTES
from foyer.tenants.scope import activate_tenant
from tests.concurrency import map_concurrently

pytestmark = pytest.mark.usefixtures("tenant")

INVALID_FOLDER_CHANGES = [
    ({"name": ""}, "name"),
    ({"parent_id": uuid4()}, "parent"),
    ({"audience_group_ids": [uuid4()]}, "audience_group_ids"),
]
INVALID_FILE_ITEM_CHANGES = [
    ({"name": "x" * 201}, "name"),
    ({"folder_id": uuid4()}, "folder"),
    ({"storage_key": "encrypted/00/00"}, "storage_key"),
    ({"audience_group_ids": [uuid4()]}, "audience_group_ids"),
]


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_FOLDER_CHANGES)
def test_create_folder_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_folder({"name": "Racing"} | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_FOLDER_CHANGES)
def test_update_folder_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_folder(FolderFactory().id, changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_FILE_ITEM_CHANGES)
def test_create_file_item_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_file_item(
            {"name": "Rules"} | changes, content=ContentFile(b"rules", "a.pdf")
        )


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_FILE_ITEM_CHANGES)
def test_update_file_item_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_file_item(FileItemFactory().id, changes)


@pytest.mark.parametrize("size_bytes", [0, MAX_FILE_BYTES + 1])
def test_create_file_item_refuses_size_out_of_range(size_bytes):
    with pytest.raises(ValidationError, match="content"):
        services.create_file_item({}, content=ContentFile(bytes(size_bytes), "a.pdf"))


def test_update_folder_refuses_descendant_as_parent():
    folder = FolderFactory()

    with pytest.raises(ValidationError, match="inside itself"):
        services.update_folder(folder.id, {"parent": FolderFactory(parent=folder)})


@pytest.mark.django_db(transaction=True)
def test_concurrent_moves_form_no_cycle(tenant):
    first, second = FolderFactory.create_batch(2)

    def move_folder(folders):
        folder, parent = folders
        with activate_tenant(tenant.id), suppress(ValidationError):
            services.update_folder(folder.id, {"parent": parent})

    map_concurrently(move_folder, [(first, second), (second, first)])

    assert Folder.objects.filter(parent=None).count() == 1


def test_delete_folder_refuses_one_with_files():
    with pytest.raises(ConflictError, match="in_use"):
        services.delete_folder(FileItemFactory(folder=FolderFactory()).folder_id)
