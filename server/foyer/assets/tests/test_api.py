from foyer.assets.tests.factories import AssetFactory
from foyer.core.pagination import PAGE_SIZE
from foyer.tenants.tests.factories import MembershipFactory


def test_list_sorts_by_due_back_with_null_last(member_client, membership):
    for due_back in [None, "2030-03-01", "2030-01-01"]:
        AssetFactory(assignee=membership, due_back=due_back)

    assets = member_client.get("/assets").json()["results"]

    assert [asset["dueBack"] for asset in assets] == ["2030-01-01", "2030-03-01", None]


def test_list_contains_only_own_assets(member_client):
    AssetFactory(assignee=MembershipFactory())
    AssetFactory(assignee=None)

    assert member_client.get("/assets").json()["results"] == []


def test_next_url_reaches_asset_without_due_back(member_client, membership):
    AssetFactory.create_batch(PAGE_SIZE, assignee=membership, due_back="2030-01-01")
    undated_asset = AssetFactory(assignee=membership)

    [asset] = member_client.get(member_client.get("/assets").json()["next"]).json()["results"]

    assert asset["tag"] == undated_asset.tag


def test_list_runs_two_queries(member_client, membership, django_assert_num_queries):
    AssetFactory.create_batch(3, assignee=membership)

    with django_assert_num_queries(2):
        member_client.get("/assets")


def test_detail_returns_own_asset(member_client, membership):
    values = {"tag": "RRC-0142", "name": "Club radio", "condition": "Scratched"}
    asset = AssetFactory(assignee=membership, **values)

    assert member_client.get(f"/assets/{asset.id}").json().items() >= values.items()


def test_asset_of_other_member_returns_404(member_client):
    asset = AssetFactory(assignee=MembershipFactory())

    assert member_client.get(f"/assets/{asset.id}").status_code == 404
