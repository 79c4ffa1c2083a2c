from foyer.core.pagination import PAGE_SIZE
from foyer.files.tests.factories import FileItemFactory, FolderFactory


def list_names(items):
    return [item["name"] for item in items]


def test_top_level_lists_only_its_own_folders(member_client):
    folder = FolderFactory(name="Racing")
    FileItemFactory(folder=FolderFactory(parent=folder))
    FileItemFactory(name="Rules.pdf")

    page = member_client.get("/files").json()

    assert list_names(page["folders"]) == ["Racing"]


def test_top_level_lists_only_its_own_files(member_client):
    folder = FolderFactory(name="Racing")
    FileItemFactory(folder=FolderFactory(parent=folder))
    FileItemFactory(name="Rules.pdf")

    page = member_client.get("/files").json()

    assert list_names(page["results"]) == ["Rules.pdf"]


def test_path_runs_from_top_level_to_folder(member_client):
    parent = FolderFactory(name="Regatta", parent=FolderFactory(name="Season"))
    folder = FolderFactory(name="Results", parent=parent)

    page = member_client.get(f"/files?folderId={folder.id}").json()

    assert list_names(page["path"]) == ["Season", "Regatta", "Results"]


def test_next_url_stays_in_folder(member_client):
    folder = FolderFactory()
    FileItemFactory.create_batch(PAGE_SIZE, folder=folder)
    FileItemFactory(folder=folder, name="Zones.pdf")

    next_url = member_client.get(f"/files?folderId={folder.id}").json()["next"]

    assert list_names(member_client.get(next_url).json()["results"]) == ["Zones.pdf"]


def test_nested_folder_runs_three_queries(member_client, django_assert_num_queries):
    folder = FolderFactory(parent=FolderFactory(parent=FolderFactory()))
    FolderFactory.create_batch(3, parent=folder)
    FileItemFactory.create_batch(3, folder=folder)

    with django_assert_num_queries(3):
        member_client.get(f"/files?folderId={folder.id}")


def test_malformed_folder_id_returns_400(member_client):
    assert member_client.get("/files?folderId=racing").status_code == 400


def test_media_url_serves_content(member_client):
    file_item = FileItemFactory(content=b"rules")

    media_url = member_client.get(f"/files/{file_item.id}").json()["mediaUrl"]

    assert member_client.get(media_url).getvalue() == b"rules"


def test_missing_stored_file_returns_503(member_client, media_root):
    file_item = FileItemFactory()
    (media_root / file_item.storage_key).unlink()

    response = member_client.get(f"/files/{file_item.id}/content")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_lookup_returns_version_of_requested_file(member_client):
    FileItemFactory()
    file_item = FileItemFactory(version=4)

    page = member_client.post("/files/lookup", {"ids": [file_item.id]}).json()

    assert [result["version"] for result in page["results"]] == [4]
