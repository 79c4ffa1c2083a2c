"""No page shows the wording of Django or Unfold, and each list has one name."""

import re
from html import unescape
from uuid import uuid4

import pytest
from django.utils.html import strip_tags

from foyer.console.navigation import build_sidebar
from foyer.console.tests import crawling
from foyer.console.tests.crawling import TENANT_ADMIN_MODELS, get_list_url, list_models_with
from foyer.console.tests.form_values import build_inline_fields, build_valid_fields

FRAMEWORK_PATTERN = re.compile(
    r"yielded|Select [rR]ecord|\bRun\b(?! the bar)|\barray\b|\bobjects?\b|Select (?:action|value)"
    r"|Select [\w ]+ to (?:change|view)|Django|Unfold|admin site|-----|Ensure this|valid choice"
    r"|Type to search|new item|with ID|Date/time|\bIs (?:open|handled)\b|\b(?:True|False|null)\b"
    r"|\b(?:Starts|Ends|Created|Updated|Submitted|Decided|Published|Cancelled|arrival) at\b"
    r"|\b(?:Tenants?|Membership)\b|\b[a-z]+_[a-z_]+\b|\d{4}-\d\d-\d\d \d\d:\d\d:\d\d"
)
HIDDEN_PATTERN = re.compile(
    r"<(script|style)\b.*?</\1>|<(\w+)[^>]*material-symbols[^>]*>[^<]*</\2>", re.DOTALL
)
ATTRIBUTE_PATTERN = re.compile(r'\s(?:title|aria-label|placeholder|data-label)="([^"]*)"')


def find_framework_wording(html):
    html = HIDDEN_PATTERN.sub("", html)
    text = " ".join([strip_tags(html), *ATTRIBUTE_PATTERN.findall(html)])
    return set(FRAMEWORK_PATTERN.findall(unescape(text)))


def map_framework_wording(pages):
    return {url: words for url, html in pages if (words := find_framework_wording(html))}


def test_framework_wording_is_detected():
    html = '<td data-label="Select record"></td><button> Run </button>'

    assert find_framework_wording(html) == {"Select record", "Run"}


@pytest.mark.usefixtures("without_sidebar")
def test_empty_lists_have_no_framework_wording(console_client):
    urls = {get_list_url(model) + query for model in TENANT_ADMIN_MODELS for query in ("", "?q=z")}

    assert map_framework_wording(crawling.crawl_urls(console_client, urls)) == {}


@pytest.mark.usefixtures("without_sidebar")
def test_pages_have_no_framework_wording(console_client):
    rows = crawling.create_rows()
    urls = {"/admin/tenants/", f"/admin/events/event/{uuid4()}/change/"}
    urls |= crawling.list_page_urls(rows.values())
    for model in TENANT_ADMIN_MODELS:
        urls |= crawling.list_view_urls(model, rows[model])
    page_urls = {url for url in urls if url.endswith("/") and "download" not in url}

    assert map_framework_wording(crawling.crawl_urls(console_client, page_urls)) == {}


@pytest.mark.usefixtures("without_sidebar")
@pytest.mark.parametrize("value", ["-1", "9" * 300], ids=["negative", "long"])
def test_form_errors_have_no_framework_wording(console_client, value):
    pages = []
    for model in list_models_with("create_row"):
        fields = build_valid_fields(model)
        fields |= {name: value for name in fields if not name.endswith("_FORMS")}
        pages.append((model, console_client.post(f"{get_list_url(model)}add/", fields).text))

    assert map_framework_wording(pages) == {}


def test_long_option_is_named_by_its_number(console_client):
    question = {"label": "Boat", "kind": "choice", "options": f"Single\n{'a' * 201}"}
    fields = {"title": "Damage report", **build_inline_fields("fields", question)}

    response = console_client.post("/admin/forms/form/add/", fields)

    assert "Option 2 has over 200 characters." in response.text


@pytest.mark.usefixtures("without_sidebar")
def test_each_page_has_its_sidebar_title(console_client, console_request):
    items = [item for section in build_sidebar(console_request) for item in section["items"]]

    for item in items[1:]:
        html = console_client.get(item["link"], follow=True).text
        heading = re.search(r"<h1.*?</h1>", html, re.DOTALL).group()
        assert strip_tags(heading).strip() == item["title"]
