from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management import CommandError, call_command
from PIL import Image

from foyer.accounts.models import User
from foyer.console.tests.clients import create_console_client
from foyer.tenants.models import Tenant
from foyer.tenants.queries import get_active_tenant, list_user_memberships
from foyer.tenants.tests.factories import UserFactory

SETTINGS = {
    "name": "Canal Club",
    "primary_color": "#112233",
    "time_zone": "Europe/Berlin",
    "language": "de",
    "enabled_modules": ["events", "news"],
}


def save_settings(client, **changes):
    url = client.get("/admin/members/organisationsettings/").url
    return client.post(url, {**SETTINGS, **changes})


def build_jpeg():
    output = BytesIO()
    Image.effect_noise((600, 600), 50).save(output, "JPEG")
    return output.getvalue()


def test_settings_form_updates_tenant(console_client):
    save_settings(console_client)

    assert Tenant.objects.values(*SETTINGS).get() == SETTINGS


def test_logo_is_stored_as_small_png(console_client):
    save_settings(console_client, logo_file=SimpleUploadedFile("logo.jpg", build_jpeg()))

    logo = Image.open(get_active_tenant().logo)
    assert (logo.format, logo.size) == ("PNG", (256, 256))


def test_logo_can_be_removed(console_client):
    save_settings(console_client, logo_file=SimpleUploadedFile("logo.jpg", build_jpeg()))

    save_settings(console_client, remove_logo="on")

    assert get_active_tenant().logo_url is None


def test_truncated_logo_rolls_back_other_changes(console_client, tenant):
    truncated_file = SimpleUploadedFile("logo.jpg", build_jpeg()[:2000])

    response = save_settings(console_client, logo_file=truncated_file)

    assert "can’t be read as a picture" in response.text
    assert get_active_tenant().name == tenant.name


def test_create_tenant_adds_administrator(db):
    call_command("create_tenant", "--name=Canal Club", "--admin-email=Lena@example.org")

    memberships = list_user_memberships(User.objects.get(email="lena@example.org"))
    assert memberships.get(tenant__name="Canal Club").role == "admin"


def test_create_tenant_mails_console_link(db, mailoutbox, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        call_command("create_tenant", "--name=Canal Club", "--admin-email=lena@example.org")

    assert "http://testserver/admin/" in mailoutbox[0].body


@pytest.mark.parametrize("argument", ["--time-zone=Mars", "--admin-email=lena", "--name= "])
def test_create_tenant_rejects_invalid_argument(argument, db):
    with pytest.raises(CommandError):
        call_command("create_tenant", "--name=Club", "--admin-email=lena@example.org", argument)

    assert not Tenant.objects.exists()


def test_create_operator_grants_tenant_list(tenant):
    call_command("create_operator", "operator@example.org")

    client = create_console_client(User.objects.get(email="operator@example.org"))
    assert tenant.name in client.get("/admin/tenants/tenant/").text


def test_operator_sees_module_labels(tenant):
    client = create_console_client(UserFactory(is_operator=True))

    assert "Knowledge base, Files" in client.get(f"/admin/tenants/tenant/{tenant.id}/change/").text


def test_empty_tenant_list_names_the_creation_command(db):
    client = create_console_client(UserFactory(is_operator=True))

    assert "create_tenant" in client.get("/admin/tenants/tenant/").text


def test_operator_has_account_menu_on_a_phone(db):
    client = create_console_client(UserFactory(is_operator=True))

    assert 'aria-label="Your account"' in client.get("/admin/").text


def test_revoked_operator_loses_access(db):
    operator = UserFactory(is_operator=True)
    client = create_console_client(operator)

    call_command("create_operator", operator.email, "--revoke")

    assert client.get("/admin/tenants/tenant/").url.startswith("/admin/login/")


def test_administrator_cannot_list_tenants(console_client):
    assert console_client.get("/admin/tenants/tenant/").status_code == 403
