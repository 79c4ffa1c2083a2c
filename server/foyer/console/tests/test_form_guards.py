"""Every console form writes once when it is repeated, and undoes nothing when it is stale."""

from datetime import timedelta

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from foyer.console.tests.browser_forms import open_form, read_form_fields
from foyer.console.tests.crawling import (
    ADMINS,
    TENANT_ADMIN_MODELS,
    create_row,
    dump_tenant,
    get_list_url,
    list_models_with,
    list_view_urls,
)
from foyer.console.tests.form_values import build_valid_fields
from foyer.tenants.models import Tenant

CONFIRMED_FIELDS = {"csrfmiddlewaretoken": "page", "post": "yes", "is_confirmed": "yes"}

pytestmark = pytest.mark.usefixtures("without_sidebar")


def dump_writes():
    return dump_tenant(), list(Tenant.objects.values()), LogEntry.objects.count()


def get_change_url(model):
    return f"{get_list_url(model)}{create_row(model).pk}/change/"


def post_twice(client, url, fields):
    """Return what was stored after the first POST, and after the second."""
    dumps = []
    for _ in range(2):
        for value in fields.values():
            if hasattr(value, "seek"):
                value.seek(0)
        client.post(url, fields)
        dumps.append(dump_writes())
    return dumps


@pytest.mark.parametrize("model", list_models_with("create_row"))
def test_repeated_add_form_writes_once(console_client, model):
    url = f"{get_list_url(model)}add/"
    fields = open_form(console_client, url) | build_valid_fields(model)

    first_dump, second_dump = post_twice(console_client, url, fields)

    assert LogEntry.objects.exists()
    assert second_dump == first_dump


@pytest.mark.parametrize("model", list_models_with("update_row"))
def test_repeated_change_form_writes_once(console_client, model):
    url = get_change_url(model)
    fields = {"csrfmiddlewaretoken": "page", "notify_members": "on", **build_valid_fields(model)}

    first_dump, second_dump = post_twice(console_client, url, fields)

    assert LogEntry.objects.exists()
    assert second_dump == first_dump


@pytest.mark.parametrize("model", TENANT_ADMIN_MODELS)
def test_repeated_action_writes_once(console_client, console_request, model):
    for action in ADMINS[model].get_actions(console_request):
        fields = {"action": action, "_selected_action": create_row(model).pk, **CONFIRMED_FIELDS}

        first_dump, second_dump = post_twice(console_client, get_list_url(model), fields)

        assert second_dump == first_dump, action


def test_every_view_checks_for_repeated_post(console_client, monkeypatch):
    """A view that is registered without `admin_view` would run, and not raise."""

    def raise_lookup_error(request):
        raise LookupError(request.path)

    monkeypatch.setattr("foyer.console.repeated_posts.compute_request_digest", raise_lookup_error)

    for model in TENANT_ADMIN_MODELS:
        for url in list_view_urls(model, create_row(model)):
            with pytest.raises(LookupError, match=url):
                console_client.post(url, CONFIRMED_FIELDS)


@pytest.mark.parametrize("model", list_models_with("update_row"))
def test_stale_change_form_undoes_nothing(console_client, model):
    url = get_change_url(model)
    stale_fields = open_form(console_client, url)
    console_client.post(url, build_valid_fields(model))
    expected_dump = dump_writes()

    response = console_client.post(url, stale_fields)

    assert response.context["version_conflicts"]
    assert dump_writes() == expected_dump


@pytest.mark.parametrize("model", list_models_with("update_row"))
def test_refused_form_shows_stored_value_of_unedited_fields(console_client, model):
    url = get_change_url(model)
    stale_fields = open_form(console_client, url)
    console_client.post(url, build_valid_fields(model))
    token = {"csrfmiddlewaretoken": None}

    response = console_client.post(url, stale_fields)

    assert read_form_fields(response) | token == open_form(console_client, url) | token


@pytest.mark.parametrize("model", list_models_with("update_row"))
def test_current_change_form_is_saved_days_later(console_client, time_machine, model):
    """Fails for a field whose initial value differs from one request to the next."""
    url = get_change_url(model)
    version = {"form_version": open_form(console_client, url)["form_version"]}
    time_machine.move_to(timezone.now() + timedelta(days=2))

    assert console_client.post(url, version | build_valid_fields(model)).status_code == 302
