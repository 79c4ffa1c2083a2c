import pytest

from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory, TenantFactory
from tests.clients import create_member_client

FILE_NAME = "club_budget-2027.pdf"


def create_restricted_folder():
    return FolderFactory(audience_group_ids=[GroupFactory().id])


def create_restricted_file():
    return FileItemFactory(name=FILE_NAME, audience_group_ids=[GroupFactory().id])


def create_file_in_restricted_folder():
    return FileItemFactory(name=FILE_NAME, folder=create_restricted_folder())


def create_file_below_restricted_folder():
    folder = FolderFactory(parent=FolderFactory(parent=create_restricted_folder()))
    return FileItemFactory(name=FILE_NAME, folder=folder)


def create_other_tenant_file():
    with activate_tenant(TenantFactory().id):
        return FileItemFactory(name=FILE_NAME)


@pytest.fixture(
    params=[
        create_restricted_file,
        create_file_in_restricted_folder,
        create_file_below_restricted_folder,
        create_other_tenant_file,
    ]
)
def hidden_file(request, tenant):
    return request.param()


def test_hidden_file_detail_returns_404(member_client, hidden_file):
    assert member_client.get(f"/files/{hidden_file.id}").status_code == 404


def test_hidden_file_download_returns_404(member_client, hidden_file):
    assert member_client.get(f"/files/{hidden_file.id}/content").status_code == 404


def test_hidden_file_is_not_listed(member_client, hidden_file):
    page = member_client.get("/files").json()

    assert page["results"] == []


def test_folder_of_hidden_file_is_not_listed(member_client, hidden_file):
    page = member_client.get("/files").json()

    assert page["folders"] == []


def test_hidden_file_is_absent_from_lookup(member_client, hidden_file):
    assert member_client.post("/files/lookup", {"ids": [hidden_file.id]}).json()["results"] == []


def test_hidden_file_is_absent_from_search(member_client, hidden_file):
    visible_file = FileItemFactory(name=FILE_NAME)

    results = member_client.get("/search?q=budget").json()["results"]

    assert [result["id"] for result in results] == [str(visible_file.id)]


def test_folder_below_restricted_folder_returns_404(member_client):
    folder = FolderFactory(parent=create_restricted_folder())

    assert member_client.get(f"/files?folderId={folder.id}").status_code == 404


def test_member_of_folder_audience_can_download(tenant):
    file_item = create_file_in_restricted_folder()
    client = create_member_client(MembershipFactory(group_ids=file_item.folder.audience_group_ids))

    assert client.get(f"/files/{file_item.id}/content").status_code == 200


def test_file_audience_does_not_widen_folder_audience(tenant):
    group_ids = [GroupFactory().id]
    file_item = FileItemFactory(folder=create_restricted_folder(), audience_group_ids=group_ids)
    client = create_member_client(MembershipFactory(group_ids=group_ids))

    assert client.get(f"/files/{file_item.id}").status_code == 404
