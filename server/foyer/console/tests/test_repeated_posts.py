import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from foyer.console.models import PostReceipt
from foyer.console.tests.browser_forms import open_form
from foyer.console.tests.clients import ConsoleClient, list_messages
from foyer.files.models import FileItem
from foyer.locations.models import Site
from foyer.members.models import MemberImport
from tests.concurrency import map_concurrently

URL = "/admin/locations/site/add/"
SITE_FIELDS = {"name": "Boathouse", "address": "1 Quay", "lat": 51, "lng": 1}
TOKEN = {"csrfmiddlewaretoken": "page"}
FIELDS = SITE_FIELDS | TOKEN


def copy_session(client):
    """Return a client that has received none of the cookies of `client` but its session's."""
    other_client = ConsoleClient()
    other_client.cookies["sessionid"] = client.cookies["sessionid"].value
    return other_client


@pytest.mark.django_db(transaction=True)
def test_simultaneous_posts_write_once(console_client):
    clients = [copy_session(console_client) for _ in range(4)]

    statuses = map_concurrently(lambda client: client.post(URL, FIELDS).status_code, clients)

    assert statuses == [302] * 4
    assert Site.objects.count() == 1


def test_repeat_redirects_to_row_of_first_post(console_client):
    console_client.post(URL, FIELDS | {"_continue": ""})

    response = console_client.post(URL, FIELDS | {"_continue": ""})

    assert str(Site.objects.get().id) in response.url


@pytest.mark.parametrize("is_first_response_lost", [True, False])
def test_repeat_shows_message_once(console_client, is_first_response_lost):
    expected_messages = list_messages(console_client.post(URL, FIELDS))
    client = copy_session(console_client) if is_first_response_lost else console_client

    assert list_messages(client.post(URL, FIELDS)) == expected_messages != []


def test_other_save_button_is_repeat(console_client):
    console_client.post(URL, FIELDS | {"_save": ""})
    console_client.post(URL, FIELDS | {"_addanother": ""})

    assert Site.objects.count() == 1


def test_repeat_in_popup_returns_row_of_first_post(console_client):
    console_client.post(URL, FIELDS | {"_popup": "1"})

    response = console_client.post(URL, FIELDS | {"_popup": "1"})

    assert str(Site.objects.get().id) in response.text


def test_same_values_from_reopened_page_are_saved(console_client):
    for _ in range(2):
        console_client.post(URL, open_form(console_client, URL) | SITE_FIELDS)

    assert Site.objects.count() == 2


def test_other_values_from_same_page_are_saved(console_client):
    console_client.post(URL, FIELDS)
    console_client.post(URL, FIELDS | {"name": "Gym"})

    assert Site.objects.count() == 2


def test_other_file_from_same_page_is_saved(console_client):
    for content in (b"One", b"Two"):
        fields = TOKEN | {"content": SimpleUploadedFile("rules.txt", content)}
        console_client.post("/admin/files/fileitem/add/", fields)

    assert FileItem.objects.count() == 2


def upload_member_list(client):
    file = SimpleUploadedFile("members.csv", b"Email\nhana@example.org")
    return client.post("/admin/tenants/membership/import/", TOKEN | {"file": file}).url


def test_repeated_member_list_is_stored_once(console_client):
    upload_member_list(console_client)
    upload_member_list(console_client)

    assert MemberImport.objects.count() == 1


def test_repeated_import_reports_its_result(console_client):
    preview_url = upload_member_list(console_client)
    console_client.post(preview_url, TOKEN)

    response = copy_session(console_client).post(preview_url, TOKEN)

    assert list_messages(response) == ["Added 1 member. Invitations are on their way."]


def test_sign_out_deletes_receipts(console_client):
    console_client.post(URL, FIELDS)

    console_client.post("/admin/logout/", TOKEN)

    assert not PostReceipt.objects.exists()
