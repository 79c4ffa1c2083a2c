"""A guardian is notified about a dependant's asset, so they can also open it."""

import pytest

from foyer.assets.tests.factories import AssetFactory
from foyer.members.families import set_guardians
from foyer.tenants.tests.factories import create_dependant


@pytest.fixture
def asset(membership):
    return AssetFactory(assignee=create_dependant(membership), due_back="2040-01-01")


def test_list_names_dependant_only_for_their_asset(member_client, membership, asset):
    AssetFactory(assignee=membership)

    rows = member_client.get("/assets").json()["results"]

    assert [row["dependantId"] for row in rows] == [str(asset.assignee_id), None]


def test_guardian_opens_asset(member_client, asset):
    assert member_client.get(f"/assets/{asset.id}").json()["tag"] == asset.tag


def test_former_guardian_gets_404(member_client, asset):
    set_guardians(asset.assignee_id, [])

    assert member_client.get(f"/assets/{asset.id}").status_code == 404
