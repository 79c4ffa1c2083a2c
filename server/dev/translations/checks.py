"""Compares a language's catalogue with the source's messages and with its compiled file."""

import re
from collections.abc import Iterator, Sequence
from io import BytesIO
from pathlib import Path

from babel.messages import Catalog, Message
from babel.messages.mofile import read_mo

from dev.translations.catalogs import compile_catalog, read_catalog

# Matches %(name)s, %s, %%, a stray %, {name} and HTML tags.
PLACEHOLDER_PATTERN = re.compile(r"%(?:\(\w+\))?[a-z%]?|\{\w*\}|<[^>]+>")


def list_forms(text: str | Sequence[str] | None) -> list[str]:
    """Return the plural forms, or the only form, of a message's `id` or `string`."""
    return [text] if isinstance(text, str) else list(text or [""])


def index_messages(catalog: Catalog) -> dict[tuple[str, str | None], Message]:
    """Return the messages by singular id and context, without the header."""
    return {
        (list_forms(message.id)[0], message.context): message for message in catalog if message.id
    }


def find_placeholders(text: str) -> set[str]:
    return set(PLACEHOLDER_PATTERN.findall(text))


def check_message(source: Message, translation: Message | None, plural_count: int) -> str | None:
    """Return the error of `translation`, if it has one."""
    if translation is None or translation.fuzzy or not any(list_forms(translation.string)):
        return "Missing translation"
    forms = list_forms(translation.string)
    if len(forms) != (plural_count if source.pluralizable else 1) or not all(forms):
        return "Missing plural form"
    expected_placeholders = find_placeholders(list_forms(source.id)[-1])
    if any(find_placeholders(form) != expected_placeholders for form in forms):
        return "Differing placeholders"
    return None


def read_compiled_forms(content: bytes) -> dict[tuple[str, str | None], list[str]]:
    messages = index_messages(read_mo(BytesIO(content)))
    return {key: list_forms(message.string) for key, message in messages.items()}


def is_compiled(catalog: Catalog, mo_path: Path) -> bool:
    """Compare messages and not bytes, because the header names Babel's version."""
    expected_forms = read_compiled_forms(compile_catalog(catalog))
    return mo_path.exists() and read_compiled_forms(mo_path.read_bytes()) == expected_forms


def check_catalog(po_path: Path, language: str, template: Catalog) -> Iterator[str]:
    """Yield each error of the catalogue at `po_path`. `template` has the source's messages."""
    catalog = read_catalog(po_path, language)
    sources, translations = index_messages(template), index_messages(catalog)
    for key, source in sources.items():
        if error := check_message(source, translations.get(key), catalog.num_plurals):
            yield f"{error}: msgid={source.id!r}"
    for key, translation in translations.items():
        if key not in sources:
            yield f"Unused message: msgid={translation.id!r}"
    mo_path = po_path.with_suffix(".mo")
    if not is_compiled(catalog, mo_path):
        yield f"Stale compiled catalogue: file={mo_path.name}"
