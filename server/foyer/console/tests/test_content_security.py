import re

import pytest
from django.conf import settings

from foyer.console.tests.crawling import REGISTERED_MODELS, create_row, list_view_urls

# An inline script without the nonce, or an event handler attribute.
BLOCKED_SCRIPT_PATTERN = re.compile(
    r'<script(?![^>]*(?:src=|nonce=|type="application/json"))[^>]*>|<[^<>]*\son[a-z]+=[^<>]*>'
)


def list_script_sources(response):
    [sources] = re.findall(r"script-src ([^;]+)", response["Content-Security-Policy"])
    return sorted(sources.split())


def render_pages(client, model):
    responses = [client.get(url) for url in list_view_urls(model, create_row(model))]
    pages = [response for response in responses if "text/html" in response["Content-Type"]]
    return "".join(page.text for page in pages)


def test_public_page_allows_only_own_script_files(client, db):
    assert list_script_sources(client.get("/invite")) == ["'self'"]


def test_console_allows_no_inline_script(console_client):
    assert list_script_sources(console_client.get("/admin/")) == ["'self'", "'unsafe-eval'"]


def test_import_map_of_editor_has_nonce_of_policy(console_client):
    response = console_client.get("/admin/news/post/add/")

    [nonce] = re.findall(r'<script type="importmap" nonce="(.+?)"', response.text)
    assert f"'nonce-{nonce}'" in list_script_sources(response)


def test_no_template_has_script_that_policy_blocks():
    paths = settings.BASE_DIR.glob("foyer/**/*.html")

    assert [path for path in paths if BLOCKED_SCRIPT_PATTERN.search(path.read_text())] == []


@pytest.mark.parametrize("model", REGISTERED_MODELS)
def test_no_page_loads_trix(console_client, model):
    """Unfold bundles a version of Trix that has published XSS advisories."""
    assert "/trix" not in render_pages(console_client, model)
