from io import BytesIO
from zipfile import ZipFile

import pytest
from PIL import Image

from tests.upgrade.clients import create_session_client, create_token_client
from tests.upgrade.released import CREDENTIALS, IDS, RESPONSES

IMAGE_PATHS = {
    "logo": RESPONSES["profile"]["body"]["tenant"]["logoUrl"],
    "cover": RESPONSES["post"]["body"]["coverImage"]["url"],
    "photo answer": f"/uploads/{IDS['photo_upload']}",
    "screenshot under the tenant key": f"/feedback/{IDS['club_feedback']}/screenshot",
    "screenshot under the platform key": f"/feedback/{IDS['app_feedback']}/screenshot",
}


def flatten_json(value, path=""):
    """Map the path of each scalar, and of each list's length, to its value."""
    if isinstance(value, list):
        value = {"length": len(value), **dict(enumerate(value))}
    if not isinstance(value, dict):
        return {path: value}
    scalars = {}
    for key, child in value.items():
        scalars |= flatten_json(child, f"{path}/{key}")
    return scalars


@pytest.mark.parametrize("name", RESPONSES)
def test_response_keeps_every_released_value(member_client, name):
    expected_values = flatten_json(RESPONSES[name]["body"])

    values = flatten_json(member_client.get(RESPONSES[name]["path"]).json())

    assert {path: values[path] for path in values if path in expected_values} == expected_values


@pytest.mark.parametrize("name", IMAGE_PATHS)
def test_stored_image_opens(member_client, name):
    response = member_client.get(IMAGE_PATHS[name])

    assert Image.open(BytesIO(response.getvalue())).size == (8, 6)


def test_shared_file_opens(member_client):
    response = member_client.get(f"/files/{IDS['file']}/content")

    assert response.getvalue() == b"Row 12 km on Mondays.\n"


def test_document_answer_opens(member_client):
    response = member_client.get(f"/uploads/{IDS['document_upload']}")

    assert response.getvalue() == b"Oar grips: 12.50\n"


def test_draft_with_released_form_version_and_upload_is_accepted(member_client):
    answers = {
        "field_text": "Tape",
        "field_document": f"http://testserver/uploads/{IDS['unattached_upload']}",
    }
    body = {"formVersion": RESPONSES["form"]["body"]["version"], "answers": answers}

    response = member_client.post(f"/forms/{IDS['form']}/submissions", body)

    assert response.json()["answers"]["field_document"]["name"] == "unattached.txt"


def test_deleted_task_can_be_restored(member_client):
    response = member_client.post(f"/tasks/{IDS['deleted_task']}/restore")

    assert response.json()["title"] == "Wash the kit"


def test_event_of_another_group_stays_hidden(member_client):
    assert member_client.get(f"/events/{IDS['committee_event']}").status_code == 404


def test_search_finds_stored_text(member_client):
    assert IDS["training"] in member_client.get("/search", {"q": "towel"}).text


def test_snippet_separates_heading_of_stored_article(member_client):
    [result] = member_client.get("/search", {"q": "stay"}).json()["results"]

    assert result["snippetSegments"][0]["text"] == "First · "


def test_second_tenant_opens_under_its_own_key():
    client = create_token_client(CREDENTIALS["access_token"], IDS["office"])

    assert "Send the invoice" in client.get("/agenda").text


def test_data_export_holds_encrypted_answer(member_client):
    archive = ZipFile(BytesIO(member_client.get("/me/export").getvalue()))

    assert any(b"Grips for Zo" in archive.read(name) for name in archive.namelist())


def test_administrator_reads_organisation_feedback(console_client):
    response = console_client.get(f"/admin/feedback/feedback/{IDS['club_feedback']}/change/")

    assert "The showers are cold." in response.text


def test_operator_reads_app_feedback():
    client = create_session_client(CREDENTIALS["operator_session_key"])

    response = client.get(f"/admin/feedback/appmakerfeedback/{IDS['app_feedback']}/change/")

    assert "Please add a widget." in response.text


def test_uploaded_member_list_opens(console_client):
    response = console_client.get(f"/admin/tenants/membership/import/{IDS['member_import']}/")

    assert "Zoë Müller" in response.text


def test_console_history_opens(console_client):
    response = console_client.get(f"/admin/locations/site/{IDS['site']}/history/")

    assert "Corrected the postcode." in response.text


def test_asset_history_starts_with_the_current_assignment(console_client):
    response = console_client.get(f"/admin/assets/asset/{IDS['asset']}/change/")

    assert "20 Feb 2027, 12:00" in response.text


def test_assigned_task_is_listed_as_assignment(console_client):
    assert "Renew your licence" in console_client.get("/admin/tasks/taskassignment/").text
