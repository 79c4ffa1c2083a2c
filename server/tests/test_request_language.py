import gettext
from pathlib import Path

import django
import pytest
import rest_framework
from django.core.exceptions import ValidationError
from django.test import Client
from django.utils import translation

from foyer.core.framework_messages import FIELD_MESSAGES
from foyer.core.validators import validate_text
from foyer.tenants.models import Language, Tenant

GERMAN = {"Accept-Language": "de-DE,de;q=0.9"}
GERMAN_BROWSER = {**GERMAN, "Accept": "text/html,*/*;q=0.8"}

pytestmark = pytest.mark.django_db


def start_sign_in(client, email, language_tag):
    headers = {"Accept-Language": language_tag}
    return client.post("/auth/start", {"email": email}, "application/json", headers=headers)


def test_tenant_can_choose_every_language(settings):
    assert set(Language.values) == dict(settings.LANGUAGES).keys()


@pytest.mark.parametrize(
    ("language_tag", "expected_detail"),
    [
        ("de-AT", "Melde dich an, um fortzufahren."),
        ("fr", "Connectez-vous pour continuer."),
        ("es-MX", "Inicia sesión para continuar."),
        ("it-IT", "Sign in to continue."),
        ("not a tag", "Sign in to continue."),
    ],
)
def test_detail_has_the_requests_language(client, language_tag, expected_detail):
    response = client.get("/me", headers={"Accept-Language": language_tag})

    assert response.json()["detail"] == expected_detail


@pytest.mark.parametrize(
    ("language_tag", "expected_error"),
    [
        ("de", "Gib eine gültige E-Mail-Adresse ein."),
        ("es", "Escribe una dirección de correo válida."),
        ("it", "Enter a valid email address."),
    ],
)
def test_field_error_has_the_requests_language(client, language_tag, expected_error):
    response = start_sign_in(client, "ida", language_tag)

    assert response.json()["fieldErrors"] == {"email": [expected_error]}


def test_catalog_overrides_plural_message_of_django():
    with translation.override("es"), pytest.raises(ValidationError, match="Usa como máximo 2"):
        validate_text("abc", max_length=2)


@pytest.mark.parametrize("message", FIELD_MESSAGES, ids=str)
def test_overridden_message_exists_in_a_framework(message):
    directories = [Path(django.conf.__file__).parent, Path(rest_framework.__file__).parent]
    catalogs = [gettext.translation("django", path / "locale", ["de"]) for path in directories]

    assert any(catalog.gettext(str(message)) != message for catalog in catalogs)


def test_language_ends_with_its_request(client, settings):
    client.get("/me", headers=GERMAN)

    assert translation.get_language() == settings.LANGUAGE_CODE


def test_sign_in_code_has_the_requests_language(client, mailoutbox):
    start_sign_in(client, "ida@example.org", "fr-CH")

    assert mailoutbox[0].subject == "Votre code de connexion Foyer"


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/privacy", "Keine Werbung."),
        ("/delete-data", "Code senden"),
        ("/invite", "Du bist eingeladen"),
        ("/open", "Dieser Link funktioniert nicht"),
        ("/unknown", "Dieser Link funktioniert nicht"),
    ],
)
def test_public_page_has_the_browsers_language(client, path, expected_text):
    assert expected_text in client.get(path, headers=GERMAN_BROWSER).text


def test_invitation_page_defaults_to_the_tenants_language(client, tenant):
    Tenant.objects.filter(id=tenant.id).update(language="es")

    assert "Tienes una invitación" in client.get(f"/invite?organisation={tenant.id}").text


def test_unknown_path_answers_other_clients_with_json(client):
    response = client.get("/unknown", headers=GERMAN)

    assert response.json() == {"code": "not_found", "detail": "Nicht mehr verfügbar."}


def test_public_form_without_cookie_explains_refusal():
    response = Client(enforce_csrf_checks=True).post("/delete-data", headers=GERMAN_BROWSER)

    assert response.status_code == 403
    assert "Erlaube Cookies" in response.text


def test_server_error_page_has_the_browsers_language(settings):
    del settings.OPERATOR_NAME

    response = Client(raise_request_exception=False).get("/privacy", headers=GERMAN_BROWSER)

    assert response.status_code == 500
    assert "<h1>Etwas ist schiefgelaufen.</h1>" in response.text


def test_console_stays_english(tenant, console_client):
    Tenant.objects.filter(id=tenant.id).update(language="de")

    response = console_client.post("/admin/locations/site/add/", headers=GERMAN_BROWSER)

    assert 'lang="en-gb"' in response.text
    assert "This field is required." in response.text
