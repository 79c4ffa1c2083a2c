"""Reads member lists, and imports them as a browser does."""

from django.core.files.uploadedfile import SimpleUploadedFile

from foyer.console.tests.browser_forms import read_form_fields
from foyer.members.importing.columns import list_columns
from foyer.members.importing.layout import read_layout
from foyer.members.importing.parsing import parse_rows
from foyer.members.queries import list_current_members
from foyer.tenants.models import Guardianship

MEMBERS_URL = "/admin/tenants/membership/"
IMPORT_URL = f"{MEMBERS_URL}import/"
MEMBER_LIST = "Email,Name,Groups\nhana@example.org,Hana Müller,Coaches\nben@example.org,Ben,\n"


def parse_member_list(content, options):
    layout = read_layout(content, options)
    return parse_rows(layout, list_columns(layout, options))


def upload_file(client, text=MEMBER_LIST, encoding="utf-8"):
    content = text if isinstance(text, bytes) else text.encode(encoding)
    return client.post(IMPORT_URL, {"file": SimpleUploadedFile("list.csv", content)})


def open_preview(client, text, **options):
    return client.post(upload_file(client, text).url, {"refresh": "1", **options})


def confirm_preview(client, preview_response):
    return client.post(preview_response.wsgi_request.path, read_form_fields(preview_response))


def run_import(client, text=MEMBER_LIST, **options):
    response = confirm_preview(client, open_preview(client, text, **options))
    assert response.status_code == 302


def list_members():
    """Return the name, address and group names of each member who is not an administrator."""
    members = list_current_members().filter(role="member")
    return sorted((member.name, member.email, sorted(member.group_names)) for member in members)


def list_guardianships():
    return sorted(Guardianship.objects.values_list("guardian__email", "dependant__name"))
