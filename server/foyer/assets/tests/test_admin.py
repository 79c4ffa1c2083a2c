import pytest

from foyer.assets.models import Asset
from foyer.assets.services import return_asset, update_asset
from foyer.assets.tests.factories import AssetFactory
from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import read_csv_rows
from foyer.delivery.tests.entries import list_bell_entries
from foyer.tenants.tests.factories import MembershipFactory

LIST_URL = "/admin/assets/asset/"


def test_assigning_and_saving_again_notifies_once(console_client, membership):
    form = {"tag": "A-1", "name": "Radio", "assignee": membership.id, "due_back": "2030-01-14"}
    console_client.post(f"{LIST_URL}add/", form)

    response = console_client.post(f"{LIST_URL}{Asset.objects.get().id}/change/", form)

    assert response.status_code == 302
    assert [(entry.membership.id, entry.title, entry.body) for entry in list_bell_entries()] == [
        (membership.id, "Assigned to you: Radio", "A-1 · Due back Monday 14 January")
    ]


def test_duplicate_tag_renders_error(console_client):
    response = console_client.post(f"{LIST_URL}add/", {"tag": AssetFactory().tag, "name": "Radio"})

    assert "already exists" in response.text


def test_return_action_clears_assignee_and_due_back(console_client, membership):
    asset = AssetFactory(assignee=membership, due_back="2030-01-14")

    console_client.post(LIST_URL, {"action": "return_assets", "_selected_action": asset.id})

    assert Asset.objects.values_list("assignee", "due_back").get() == (None, None)


def test_edit_keeps_removed_member_as_assignee(console_client):
    assignee = MembershipFactory(status="removed")
    url = f"{LIST_URL}{AssetFactory(assignee=assignee).id}/change/"

    console_client.post(url, open_form(console_client, url) | {"condition": "Missing"})

    assert Asset.objects.values_list("assignee", "condition").get() == (assignee.id, "Missing")


def test_delete_removes_assigned_asset(console_client, membership):
    console_client.post(
        f"{LIST_URL}{AssetFactory(assignee=membership).id}/delete/", {"post": "yes"}
    )

    assert not Asset.objects.exists()


@pytest.mark.parametrize(
    ("status", "expected_tags"),
    [("available", ["A"]), ("assigned", ["B", "C"]), ("overdue", ["C"])],
)
def test_status_filter_selects_assets(console_client, membership, status, expected_tags):
    AssetFactory(tag="A")
    AssetFactory(tag="B", assignee=membership)
    AssetFactory(tag="C", assignee=membership, due_back="2020-01-01")

    assets = console_client.get(LIST_URL, {"status": status}).context["cl"].result_list

    assert [asset.tag for asset in assets] == expected_tags


def test_page_names_a_previous_assignee(console_client):
    asset = AssetFactory()
    update_asset(asset.id, {"assignee": MembershipFactory(name="Hana Müller")})
    return_asset(asset.id)

    assert "Hana Müller" in console_client.get(f"{LIST_URL}{asset.id}/change/").text


def test_export_has_a_row_per_asset(console_client):
    assignee = MembershipFactory(name="Hana Müller")
    AssetFactory(tag="A-1", name="Radio", assignee=assignee, due_back="2030-01-14")

    _, row = read_csv_rows(console_client.get(f"{LIST_URL}export.csv"))

    assert row == ["A-1", "Radio", "Good", "Hana Müller", "", "2030-01-14"]
