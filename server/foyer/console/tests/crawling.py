"""Derives rows and pages from the admin registry, so the guard tests cover every new model."""

import re
from contextlib import suppress
from html import unescape
from importlib import import_module
from io import BytesIO
from urllib.parse import urlencode, urljoin
from zipfile import ZipFile, is_zipfile

from django.apps import apps
from django.conf import settings
from django.contrib import admin
from django.db import DatabaseError, models, transaction
from django.urls import reverse
from factory.django import DjangoModelFactory

from foyer.accounts.models import User
from foyer.console.base import TenantModelAdmin
from foyer.console.saving import ServiceWriteMixin
from foyer.console.tests.clients import list_messages
from foyer.tenants.fields import EncryptedJsonField
from foyer.tenants.models import Membership, Tenant, TenantModel
from foyer.tenants.queries import get_active_tenant

MARKER = "tenantmarker"
# For admins that do not list their factory's default row.
FACTORY_ARGUMENTS = {
    "events.Rsvp": {"event__accepted_count": 1},
    "forms.Submission": {"decision": "pending"},
    "privacy.FormerDependant": {"user": None, "name": "Maja", "email": "", "status": "removed"},
    "tasks.Task": {"source": "assigned"},
}
REGISTERED_MODELS = [model for model in apps.get_models() if admin.site.is_registered(model)]
TENANT_MODELS = [model for model in apps.get_models() if issubclass(model, TenantModel)]
ADMINS = {model: admin.site.get_model_admin(model) for model in REGISTERED_MODELS}
TENANT_ADMIN_MODELS = [model for model in ADMINS if isinstance(ADMINS[model], TenantModelAdmin)]


def is_overridden(model_admin, method_name):
    return getattr(type(model_admin), method_name) is not getattr(ServiceWriteMixin, method_name)


def list_models_with(method_name):
    """Return the models whose admin defines `create_row`, `update_row` or `delete_model`."""
    return [model for model in TENANT_ADMIN_MODELS if is_overridden(ADMINS[model], method_name)]


def find_factory(model):
    for path in settings.BASE_DIR.glob("foyer/*/tests/factories.py"):
        import_module(f"foyer.{path.parents[1].name}.tests.factories")
    for factory in DjangoModelFactory.__subclasses__():
        if factory._meta.model is model._meta.concrete_model:
            return factory
    raise LookupError(f"Add a factory for model={model._meta.label} to its tests/factories.py.")


def create_row(model):
    if issubclass(model, Tenant):
        return get_active_tenant()
    return find_factory(model)(**FACTORY_ARGUMENTS.get(model._meta.label, {}))


def create_rows():
    """Create a row of every registered model in the active tenant; return them by model."""
    return {model: create_row(model) for model in REGISTERED_MODELS}


def is_free_text(field):
    is_text = isinstance(field, models.CharField | models.TextField)
    is_json = isinstance(field, EncryptedJsonField)
    return is_text and not is_json and field.editable and not field.choices


def mark_tenant_text():
    """Write MARKER into every free-text column of the active tenant that accepts it."""
    Tenant.objects.filter(id=get_active_tenant().id).update(name=MARKER)
    for user_id in Membership.objects.values_list("user_id", flat=True):
        email = f"{MARKER}.{user_id}@example.org"
        User.objects.filter(id=user_id).update(display_name=MARKER, email=email)
    for model in TENANT_MODELS:
        for index, row_id in enumerate(model.objects.values_list("id", flat=True)):
            for field in filter(is_free_text, model._meta.fields):
                with suppress(DatabaseError), transaction.atomic():
                    model.objects.filter(id=row_id).update(**{field.name: f"{MARKER}{index}"})


def dump_tenant():
    return {model: list(model.objects.order_by("id").values()) for model in TENANT_MODELS}


def get_list_url(model):
    return f"/admin/{model._meta.app_label}/{model._meta.model_name}/"


def list_view_urls(model, row):
    """Return every URL of the model's admin, with `row` in each path parameter."""
    routes = {str(url.pattern) for url in admin.site.get_model_admin(model).urls}
    return {get_list_url(model) + re.sub(r"<[\w:]+>", str(row.pk), route) for route in routes}


def list_query_urls(model, rows):
    """Return searches, filters, prefilled forms and exports whose query refers to `rows`."""
    queries = [{"_facets": "1"}, {"q": MARKER[:-1]}]
    for field in model._meta.fields:
        if related_row := rows.get(field.related_model):
            queries += [{f"{field.name}{suffix}": related_row.pk} for suffix in ("", "__id__exact")]
    view_urls = [
        url for url in list_view_urls(model, rows[model]) if str(rows[model].pk) not in url
    ]
    return {f"{url}?{urlencode(query)}" for url in view_urls for query in queries}


def list_autocomplete_urls(model):
    """Return the autocomplete URL of every foreign key to `model`."""
    return {
        f"/admin/autocomplete/?app_label={source._meta.app_label}"
        f"&model_name={source._meta.model_name}&field_name={field.name}"
        for source in apps.get_models()
        for field in source._meta.fields
        if field.related_model is model
    }


def read_text(response):
    content = response.getvalue()
    if is_zipfile(BytesIO(content)):
        archive = ZipFile(BytesIO(content))
        content = b"".join(map(archive.read, archive.namelist()))
    return content.decode(errors="replace")


def crawl_urls(client, urls):
    """Yield each of `urls` and each redirect target once, with its text and its messages."""
    pending_urls, visited_urls = set(urls), set()
    while pending_urls:
        url = pending_urls.pop()
        visited_urls.add(url)
        response = client.get(url)
        location = response.get("Location", "")
        yield url, " ".join([read_text(response), location, *list_messages(response)])
        # Otherwise the next page would show this response's messages.
        client.cookies.pop("messages", None)
        pending_urls |= {urljoin(url, location)} - visited_urls


def build_path_arguments(row):
    model_name = row._meta.model_name
    arguments = {f"{model_name}_id": row.pk, "extension": "csv"}
    if hasattr(row, "audience_group_ids"):
        arguments.update(model_name=model_name, item_id=row.pk)
    return arguments


def list_page_urls(rows):
    """Return the URL of every page that has no admin, with each of `rows` that fits its path."""
    urls = set()
    for pattern in admin.site.page_urls:
        names = pattern.pattern.converters.keys()
        pattern_urls = {
            reverse(f"admin:{pattern.name}", kwargs={name: arguments[name] for name in names})
            for arguments in map(build_path_arguments, rows)
            if names <= arguments.keys()
        }
        if not pattern_urls:
            raise LookupError(f"No row has the arguments of route={pattern.pattern}.")
        urls |= pattern_urls
    return urls


def list_links(url, text):
    """Return the console URLs that the page at `url` links to."""
    urls = {urljoin(url, unescape(href)) for href in re.findall(r'<a [^>]*href="([^"#]+)', text)}
    return {url for url in urls if url.startswith("/admin/")}
