from uuid import uuid4

import pytest

from foyer.richtext.markup import extract_text, sanitize_html, sign_image_sources
from foyer.tenants.scope import activate_tenant


@pytest.mark.parametrize(
    "html",
    [
        "<p>Text</p><script>alert(1)</script>",
        '<p onclick="alert(1)" onmouseover="alert(2)">Text</p>',
        '<p style="background: url(https://example.org/a.png)">Text</p>',
        '<style>@import "https://example.org/a.css";</style><p>Text</p>',
        '<link rel="stylesheet" href="https://example.org/a.css"><p>Text</p>',
        '<iframe src="https://example.org"></iframe><p>Text</p>',
        '<meta http-equiv="refresh" content="0; url=https://example.org"><p>Text</p>',
        '<svg onload="alert(1)"></svg><p>Text</p>',
        '<form action="https://example.org"><p>Text</p></form>',
    ],
)
def test_active_content_is_removed(html):
    assert sanitize_html(html) == "<p>Text</p>"


@pytest.mark.parametrize(
    "href",
    [
        "javascript:alert(1)",
        " JaVa&#x09;Script:alert(1)",
        "data:text/html,text",
        "foyer://events",
        "/admin",
        "//example.org",
        f"image:{'0' * 8}",
    ],
)
def test_link_with_other_scheme_loses_its_target(href):
    assert "href" not in sanitize_html(f'<a href="{href}">Link</a>')


@pytest.mark.parametrize("href", ["https://example.org/a", "mailto:a@example.org", "tel:+441234"])
def test_web_mail_and_phone_links_survive(href):
    assert f'href="{href}"' in sanitize_html(f'<a href="{href}">Link</a>')


@pytest.mark.parametrize("source", ["https://example.org/a.png", "//example.org/a", "data:,a"])
def test_foreign_image_loses_its_source(source):
    assert sanitize_html(f'<img src="{source}" srcset="{source}" onerror="alert(1)">') == "<img>"


def test_headings_lists_and_tables_survive():
    html = "<h2>A</h2><ul><li>B</li></ul><table><tbody><tr><td>C</td></tr></tbody></table>"

    assert sanitize_html(html) == html


def test_signed_image_source_is_stored_as_reference():
    stored_html = f'<img src="image:{uuid4()}">'
    with activate_tenant(uuid4()):
        signed_html = sign_image_sources(stored_html)

    assert signed_html.startswith('<img src="http://testserver/images/')
    assert sanitize_html(signed_html) == stored_html


def test_text_separates_blocks_and_joins_inline_elements():
    html = "<h2>Tea &amp; cake</h2><p>Un<b>miss</b>able<br>today</p>"

    assert extract_text(html) == "Tea & cake\nUnmissable\ntoday"


def test_line_break_in_html_source_is_a_space():
    assert extract_text("<p>Tea\n  and cake</p>") == "Tea and cake"


@pytest.mark.parametrize(
    ("href", "expected_href"),
    [
        ("www.example.org/fees", "https://www.example.org/fees"),
        ("captain@example.org", "mailto:captain@example.org"),
    ],
)
def test_bare_address_gains_its_scheme(href, expected_href):
    assert f'href="{expected_href}"' in sanitize_html(f'<a href="{href}">Link</a>')


def test_list_keeps_its_start_and_type():
    html = '<ol start="4" type="a"><li><p>Launch</p></li></ol>'

    assert sanitize_html(html) == html
