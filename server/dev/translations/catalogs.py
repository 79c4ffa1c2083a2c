"""Reads and writes a language's .po file, and the compiled .mo file beside it."""

from io import BytesIO
from pathlib import Path

from babel.messages import Catalog
from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po, write_po


def read_catalog(po_path: Path, language: str) -> Catalog:
    """Return an empty catalogue if `po_path` does not exist."""
    if not po_path.exists():
        return Catalog(language, project="Foyer", header_comment="", fuzzy=False)
    with po_path.open("rb") as file:
        return read_po(file, language, abort_invalid=True)


def compile_catalog(catalog: Catalog) -> bytes:
    buffer = BytesIO()
    write_mo(buffer, catalog)
    return buffer.getvalue()


def update_catalog(po_path: Path, language: str, template: Catalog) -> None:
    """Add the new messages of `template`, drop the unused ones, and compile the result.

    The files hold no source locations or current date, so they change only with their messages.
    """
    catalog = read_catalog(po_path, language)
    catalog.update(template, no_fuzzy_matching=True, update_creation_date=False)
    po_path.parent.mkdir(parents=True, exist_ok=True)
    with po_path.open("wb") as file:
        write_po(file, catalog, width=0, no_location=True, sort_output=True, ignore_obsolete=True)
    po_path.with_suffix(".mo").write_bytes(compile_catalog(catalog))
