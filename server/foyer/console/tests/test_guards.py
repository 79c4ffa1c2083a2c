"""No admin page shows or changes another tenant's data."""

import re
from dataclasses import dataclass

import pytest
from django.urls.converters import UUIDConverter

from foyer.accounts.models import User
from foyer.challenges.models import ChallengeEntry
from foyer.console.base import OperatorModelAdmin
from foyer.console.tests import crawling
from foyer.console.tests.clients import ConsoleClient, create_console_client
from foyer.console.tests.crawling import (
    ADMINS,
    MARKER,
    REGISTERED_MODELS,
    TENANT_ADMIN_MODELS,
    get_list_url,
    list_view_urls,
)
from foyer.notifications.models import NotificationRecord
from foyer.tenants.models import Membership
from foyer.tenants.scope import activate_tenant
from foyer.tenants.tests.factories import MembershipFactory, TenantFactory, UserFactory

OPERATOR_MODELS = [model for model in ADMINS if isinstance(ADMINS[model], OperatorModelAdmin)]
SECRET_PATTERN = re.compile(f"{MARKER}|{UUIDConverter.regex}")


@dataclass
class MarkedTenant:
    administrator: Membership
    rows: dict

    def dump_rows(self):
        with activate_tenant(self.administrator.tenant_id):
            return crawling.dump_tenant()

    def list_revealing_urls(self, client, urls):
        """Return those of `urls` whose response holds the marker, or an id not in the URL."""
        secrets = {MARKER, *(str(row.pk) for row in self.rows.values())}
        secrets |= {str(row["id"]) for rows in self.dump_rows().values() for row in rows}
        return {
            url
            for url, text in crawling.crawl_urls(client, urls)
            if any(secret not in url for secret in secrets & set(SECRET_PATTERN.findall(text)))
        }


@pytest.fixture
def marked_tenant(db):
    with activate_tenant(TenantFactory().id):
        marked_tenant = MarkedTenant(MembershipFactory(role="admin"), crawling.create_rows())
        crawling.mark_tenant_text()
    return marked_tenant


def list_all_view_urls(rows, models=REGISTERED_MODELS):
    return {url for model in models for url in list_view_urls(model, rows[model])}


def list_statuses(client, urls):
    return {client.get(url).status_code for url in urls}


def test_sidebar_does_not_reveal_other_tenant(console_client, marked_tenant):
    assert marked_tenant.list_revealing_urls(console_client, {"/admin/"}) == set()


@pytest.mark.usefixtures("without_sidebar")
def test_no_page_reveals_other_tenant(console_client, marked_tenant):
    urls = {"/admin/"} | list_all_view_urls(marked_tenant.rows)
    urls |= list_all_view_urls(crawling.create_rows())
    for model in REGISTERED_MODELS:
        urls |= crawling.list_query_urls(model, marked_tenant.rows)
        urls |= crawling.list_autocomplete_urls(model)
        urls.add(f"/admin/{model._meta.app_label}/")

    assert marked_tenant.list_revealing_urls(console_client, urls) == set()


@pytest.mark.usefixtures("without_sidebar")
def test_marked_rows_are_listed_for_their_own_administrator(marked_tenant):
    """Without this, a factory row that its admin never lists would pass the test above."""
    client = create_console_client(marked_tenant.administrator.user)

    for model in TENANT_ADMIN_MODELS:
        request = client.get(get_list_url(model)).wsgi_request
        with activate_tenant(marked_tenant.administrator.tenant_id):
            assert marked_tenant.rows[model] in ADMINS[model].get_queryset(request), model


def test_marker_is_detected_in_page_and_exports(marked_tenant):
    client = create_console_client(marked_tenant.administrator.user)
    urls = {get_list_url(Membership) + path for path in ("", "export.csv", "export.xlsx")}

    assert marked_tenant.list_revealing_urls(client, urls) == urls


@pytest.mark.usefixtures("without_sidebar")
def test_no_view_changes_other_tenant(console_client, marked_tenant):
    expected_rows = marked_tenant.dump_rows()

    for url in list_all_view_urls(marked_tenant.rows):
        console_client.post(url, {"post": "yes"})

    assert marked_tenant.dump_rows() == expected_rows


@pytest.mark.usefixtures("without_sidebar")
def test_no_bulk_action_reaches_other_tenant(console_client, marked_tenant):
    expected_rows = marked_tenant.dump_rows()
    request = console_client.get("/admin/").wsgi_request

    for model in TENANT_ADMIN_MODELS:
        for action in ADMINS[model].get_actions(request):
            selection = {"_selected_action": marked_tenant.rows[model].pk, "select_across": "1"}
            fields = {"action": action, "post": "yes", "is_confirmed": "yes", **selection}
            response = console_client.post(get_list_url(model), fields)
            assert MARKER not in crawling.read_text(response), (model, action)

    assert marked_tenant.dump_rows() == expected_rows


def test_every_view_requires_sign_in(marked_tenant):
    client = ConsoleClient()

    for url in list_all_view_urls(marked_tenant.rows):
        assert client.get(url).url.startswith("/admin/login/"), url


@pytest.mark.usefixtures("without_sidebar")
def test_operator_cannot_open_tenant_views(marked_tenant):
    client = create_console_client(UserFactory(is_operator=True))
    urls = list_all_view_urls(marked_tenant.rows, TENANT_ADMIN_MODELS)

    assert list_statuses(client, urls) == {403}


def test_administrator_cannot_open_operator_views(console_client):
    urls = list_all_view_urls(crawling.create_rows(), OPERATOR_MODELS)

    assert list_statuses(console_client, urls) == {403}


@pytest.mark.usefixtures("without_sidebar")
def test_disabled_module_closes_its_views(console_client, tenant):
    models = [model for model in TENANT_ADMIN_MODELS if ADMINS[model].module]
    urls = list_all_view_urls(crawling.create_rows(), models)
    tenant.enabled_modules = []
    tenant.save()

    assert list_statuses(console_client, urls) == {403}


def test_no_form_loads_third_party_resource(console_client):
    for model in TENANT_ADMIN_MODELS:
        text = console_client.get(f"{get_list_url(model)}add/").text
        assert not re.findall(r'<(?:script|link)[^>]+="(?:https?:)?//', text), model


def test_every_admin_uses_console_base_class():
    assert {*TENANT_ADMIN_MODELS, *OPERATOR_MODELS} == set(REGISTERED_MODELS)


def test_start_page_links_to_every_tenant_admin(console_client):
    text = console_client.get("/admin/").text

    linked_models = [model for model in ADMINS if f'href="{get_list_url(model)}"' in text]
    assert linked_models == TENANT_ADMIN_MODELS


@pytest.mark.parametrize("model", [User, NotificationRecord, ChallengeEntry])
def test_private_model_has_no_admin_or_inline(model):
    inlines = [inline for model_admin in ADMINS.values() for inline in model_admin.inlines]

    assert model not in {*REGISTERED_MODELS, *(inline.model for inline in inlines)}
