import pytest
from babel.messages import Catalog

from dev.translations.catalogs import update_catalog
from dev.translations.checks import check_catalog
from dev.translations.extraction import extract_messages

GREETING = "Hello %(name)s"
PLACES = ("%(count)d place", "%(count)d places")


@pytest.fixture
def po_path(tmp_path):
    return tmp_path / "django.po"


def build_template(*message_ids):
    template = Catalog()
    for message_id in message_ids:
        template.add(message_id)
    return template


def write_catalog(po_path, message_id, *forms):
    """Write and compile a German catalogue in which `message_id` has `forms`."""
    update_catalog(po_path, "de", build_template(message_id))
    header, entry = po_path.read_text().split("\n\n", 1)
    for form in forms:
        entry = entry.replace('""', f'"{form}"', 1)
    po_path.write_text(f"{header}\n\n{entry}")
    update_catalog(po_path, "de", build_template(message_id))


def list_errors(po_path, *message_ids):
    errors = check_catalog(po_path, "de", build_template(*message_ids))
    return [error.partition(":")[0] for error in errors]


def extract_ids(directory, relative_path, source):
    path = directory / relative_path
    path.parent.mkdir(exist_ok=True)
    path.write_text(source)
    return [message.id for message in extract_messages(directory) if message.id]


def test_complete_catalog_has_no_errors(po_path):
    write_catalog(po_path, PLACES, "%(count)d Sitz", "%(count)d Sitze")

    assert list_errors(po_path, PLACES) == []


def test_message_absent_from_catalog_is_missing(po_path):
    write_catalog(po_path, GREETING, "Hallo %(name)s")

    assert list_errors(po_path, GREETING, "Goodbye") == ["Missing translation"]


def test_empty_translation_is_missing(po_path):
    write_catalog(po_path, GREETING)

    assert list_errors(po_path, GREETING) == ["Missing translation"]


def test_fuzzy_translation_is_missing(po_path):
    write_catalog(po_path, GREETING, "Hallo %(name)s")
    po_path.write_text(po_path.read_text().replace("#, python-format", "#, fuzzy"))

    assert "Missing translation" in list_errors(po_path, GREETING)


def test_message_absent_from_source_is_unused(po_path):
    write_catalog(po_path, GREETING, "Hallo %(name)s")

    assert list_errors(po_path) == ["Unused message"]


def test_empty_plural_form_is_reported(po_path):
    write_catalog(po_path, PLACES, "%(count)d Sitz")

    assert list_errors(po_path, PLACES) == ["Missing plural form"]


@pytest.mark.parametrize(
    ("message_id", "forms"),
    [
        (GREETING, ["Hallo"]),
        (GREETING, ["Hallo %(nom)s"]),
        (GREETING, ["Hallo %(name)d"]),
        (GREETING, ["Hallo %(name)s, 100 %"]),
        ("At most {max_length}", ["Maximal {length}"]),
        ("<b>Hello</b>", ["<b>Hallo"]),
        (PLACES, ["%(count)d Sitz", "Sitze"]),
    ],
)
def test_differing_placeholders_are_reported(po_path, message_id, forms):
    write_catalog(po_path, message_id, *forms)

    assert list_errors(po_path, message_id) == ["Differing placeholders"]


def test_edit_without_compilation_is_stale(po_path):
    write_catalog(po_path, GREETING, "Hallo %(name)s")
    po_path.write_text(po_path.read_text().replace("Hallo", "Moin"))

    assert list_errors(po_path, GREETING) == ["Stale compiled catalogue"]


def test_absent_compiled_file_is_stale(po_path):
    write_catalog(po_path, GREETING, "Hallo %(name)s")
    po_path.with_suffix(".mo").unlink()

    assert list_errors(po_path, GREETING) == ["Stale compiled catalogue"]


def test_update_drops_unused_message(po_path):
    write_catalog(po_path, GREETING, "Hallo %(name)s")

    update_catalog(po_path, "de", build_template())

    assert "Hallo" not in po_path.read_text()


def test_moving_a_message_leaves_catalog_unchanged(tmp_path, po_path):
    source_path = tmp_path / "views.py"
    source_path.write_text('_("One")\n_("Two")')
    update_catalog(po_path, "de", extract_messages(tmp_path))
    expected_content = po_path.read_bytes()

    source_path.write_text('\n\n_("Two")\n_("One")')
    update_catalog(po_path, "de", extract_messages(tmp_path))

    assert po_path.read_bytes() == expected_content


@pytest.mark.parametrize(
    ("relative_path", "source", "expected_ids"),
    [
        ("views.py", 'gettext_lazy("Hello")', ["Hello"]),
        ("page.html", '    <p>\n  {% translate "Hello" %}', ["Hello"]),
        ("mail.txt", "{% blocktranslate %}Hello {{ name }}{% endblocktranslate %}", [GREETING]),
        (
            "page.html",
            "{% blocktranslate count count=2 %}{{ count }} place"
            "{% plural %}{{ count }} places{% endblocktranslate %}",
            [("%(count)s place", "%(count)s places")],
        ),
        ("console/page.html", '{% translate "Save" %}', []),
    ],
)
def test_messages_are_extracted(tmp_path, relative_path, source, expected_ids):
    assert extract_ids(tmp_path, relative_path, source) == expected_ids
