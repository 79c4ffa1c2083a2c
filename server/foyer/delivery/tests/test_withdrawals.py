from uuid import uuid4

import pytest

from foyer.bookings.tests.factories import ResourceFactory
from foyer.delivery.tests.examples import TARGET_FACTORIES
from foyer.delivery.withdrawals.views import MAX_TARGET_COUNT
from foyer.files.tests.factories import FileItemFactory, FolderFactory
from foyer.knowledge.tests.factories import ArticleFactory, CategoryFactory
from foyer.tenants.tests.factories import GroupFactory


def is_withdrawn(client, target_type, target_id):
    body = {"targets": [{"type": target_type, "id": target_id}]}
    return client.post("/withdrawals/lookup", body).json()["withdrawnIds"] == [str(target_id)]


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
def test_visible_target_is_not_withdrawn(target_type, membership, member_client):
    target = TARGET_FACTORIES[target_type](membership)

    assert not is_withdrawn(member_client, target_type, target.id)


@pytest.mark.parametrize(
    ("target_type", "factory"), [("article", ArticleFactory), ("resource", ResourceFactory)]
)
def test_row_of_other_group_is_withdrawn(member_client, target_type, factory):
    row = factory(audience_group_ids=[GroupFactory().id])

    assert is_withdrawn(member_client, target_type, row.id)


def test_missing_article_is_withdrawn(member_client):
    assert is_withdrawn(member_client, "article", uuid4())


def test_file_in_hidden_folder_is_withdrawn(member_client):
    file_item = FileItemFactory(folder=FolderFactory(audience_group_ids=[GroupFactory().id]))

    assert is_withdrawn(member_client, "file", file_item.id)


def test_article_of_disabled_module_is_withdrawn(tenant, member_client):
    tenant.enabled_modules = []
    tenant.save()

    assert is_withdrawn(member_client, "article", ArticleFactory().id)


@pytest.mark.parametrize(
    ("target_type", "factory"), [("article", CategoryFactory), ("file", FolderFactory)]
)
def test_visible_container_is_not_withdrawn(member_client, target_type, factory):
    assert not is_withdrawn(member_client, target_type, factory().id)


def test_unknown_type_is_not_withdrawn(member_client):
    assert not is_withdrawn(member_client, "poll", uuid4())


def test_lookup_refuses_more_than_max_target_count(member_client):
    targets = [{"type": "post", "id": uuid4()}] * (MAX_TARGET_COUNT + 1)

    assert member_client.post("/withdrawals/lookup", {"targets": targets}).status_code == 400


@pytest.mark.parametrize("body", [{}, [], {"targets": [{"type": "post", "id": "1"}]}])
def test_lookup_names_field_of_malformed_body(body, member_client):
    response = member_client.post("/withdrawals/lookup", body)

    assert list(response.json()["fieldErrors"]) == ["targets"]
