"""Reads the value of one cell. A ValidationError's message is for the administrator."""

import re

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils.text import Truncator

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH, normalize_email, normalize_name
from foyer.tenants.models.membership import GROUP_NAME_MAX_LENGTH

EMAIL_MAX_LENGTH = 254
# Only distinguishes addresses from other text; `parse_email` validates them.
ADDRESS_PATTERN = re.compile(r"[^\s@,;|]+@[^\s@,;|]+")
# The form "Hana Müller <hana@example.org>", as mail programs copy an address.
NAMED_ADDRESS_PATTERN = re.compile(r"([^<>@]*)<([^<>]*)>[;,]?")
# Control characters other than whitespace, and the replacement for a letter that is already lost.
DAMAGED_TEXT_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\ufffd]")
# A name in quotation marks, or the text up to a separator. Google Contacts separates with ":::".
GROUP_NAME_PATTERN = re.compile(r' *(?:"((?:[^"]|"")+)" *|(.*?))(?:[,;|\n]|:::|$)')
# Google Contacts adds these to the labels that its user made.
SYSTEM_LABELS = {"* myContacts", "* My Contacts", "* starred", "* Starred"}

DASHES = {"-", "--", "\N{EN DASH}", "\N{EM DASH}"}
PLACEHOLDERS = DASHES | {"?", "n/a", "#n/a", "none", "null", "keine", "aucun", "ninguno"}
CHECK_MARKS = {"x", "✓", "✔", "✔\ufe0f", "☑", "✅"}
YES_WORDS = {"y", "yes", "j", "ja", "o", "oui", "s", "si", "sí"}
TRUE_VALUES = CHECK_MARKS | YES_WORDS | {"1", "true", "wahr", "vrai", "verdadero"}
FALSE_VALUES = DASHES | {"0", "n", "no", "false", "nein", "falsch", "non", "faux", "falso"}


def quote_value(text: str) -> str:
    return f"“{Truncator(text).chars(80)}”"


def drop_placeholder(text: str) -> str:
    return "" if text.casefold() in PLACEHOLDERS else text


def split_address(text: str) -> tuple[str, str]:
    """Return the name, if `text` has one, and the unvalidated address."""
    match = NAMED_ADDRESS_PATTERN.fullmatch(text)
    name, address = match.groups() if match else ("", text)
    return name.strip('" '), normalize_email(address).removeprefix("mailto:").strip("';, ")


def is_address(text: str) -> bool:
    return "@" in text and bool(ADDRESS_PATTERN.fullmatch(split_address(text)[1]))


def is_flag(text: str) -> bool:
    return text.casefold() in TRUE_VALUES or text.casefold() in FALSE_VALUES


def parse_email(text: str) -> str:
    """Return "" for a cell that has no address."""
    if not drop_placeholder(text):
        return ""
    _, email = split_address(text)
    try:
        validate_email(email)
        is_valid = len(email) <= EMAIL_MAX_LENGTH
    except ValidationError:
        is_valid = False
    if not is_valid:
        raise ValidationError(f"{quote_value(text)} isn’t one valid e-mail address.")
    return email


def parse_name(name: str, first_name: str, last_name: str) -> str:
    """`name` is the full name, or whichever part has no column of its own."""
    if first_name and last_name:
        name = f"{first_name} {last_name}"
    elif not set(f"{first_name} {last_name}".split()) <= set(name.split()):
        name = f"{first_name} {name} {last_name}"
    if "\n" in name and "@" in name:
        raise ValidationError('A quotation mark (") in the name joins this row to the next ones.')
    name = normalize_name(name)
    if len(name) > DISPLAY_NAME_MAX_LENGTH:
        raise ValidationError(f"The name is longer than {DISPLAY_NAME_MAX_LENGTH} characters.")
    return name if any(map(drop_placeholder, name.split())) else ""


def parse_flag(text: str, heading: str) -> bool:
    if drop_placeholder(text) and not is_flag(text):
        raise ValidationError(
            f"{quote_value(text)} under {quote_value(heading)} isn’t a tick. "
            "Write x, yes or no, or leave it empty."
        )
    return text.casefold() in TRUE_VALUES


def parse_group_name(text: str) -> str:
    name = normalize_name(text)
    if len(name) > GROUP_NAME_MAX_LENGTH:
        raise ValidationError(f"A group name is longer than {GROUP_NAME_MAX_LENGTH} characters.")
    return name


def parse_group_names(text: str) -> list[str]:
    names = (
        parse_group_name(quoted_name.replace('""', '"') or drop_placeholder(plain_name.strip()))
        for quoted_name, plain_name in GROUP_NAME_PATTERN.findall(text)
        if plain_name.strip() not in SYSTEM_LABELS
    )
    return list(filter(None, names))


def format_group_names(names: list[str]) -> str:
    """The inverse of `parse_group_names`, for the export."""

    def format_name(name: str) -> str:
        is_plain = '"' not in name and parse_group_names(name) == [name]
        return name if is_plain else '"{}"'.format(name.replace('"', '""'))

    return ", ".join(map(format_name, names))
