"""Turns a member list into valid entries and errors by row. It needs no database."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import NamedTuple

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils.text import Truncator

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH, normalize_email
from foyer.members.importing import tables
from foyer.members.importing.headers import Column, Header, find_header, select_delimiter
from foyer.members.importing.tables import AmbiguousFileError, ImportFileError, Row, Table
from foyer.tenants.models.membership import GROUP_NAME_MAX_LENGTH

EMAIL_MAX_LENGTH = 254
# The form "Hana Müller <hana@example.org>", as mail programs copy an address.
NAMED_ADDRESS_PATTERN = re.compile(r"([^<>@]*)<([^<>]*)>")
# Control characters other than whitespace, and the replacement for a letter that is already lost.
DAMAGED_TEXT_PATTERN = re.compile("[\x00-\x08\x0e-\x1f\x7f-\x9f\ufffd]")
EMPTY_FILE_MESSAGE = "This file is empty."
NO_HEADER_MESSAGE = (
    "No column is headed “Email”. Add a row above the members that names the columns, "
    "such as Email, Name and Groups."
)

# The administrator's answers to AmbiguousFileError, by option name.
Options = Mapping[str, str]


class MemberEntry(NamedTuple):
    row_number: int
    email: str
    name: str
    group_names: list[str]


class RowError(NamedTuple):
    row_number: int
    message: str


@dataclass
class MemberList:
    ignored_labels: list[str]
    entries: dict[str, MemberEntry] = field(default_factory=dict)
    errors: list[RowError] = field(default_factory=list)

    def add_entry(self, entry: MemberEntry) -> None:
        """A repeated address adds its groups, unless it names another person."""
        first_entry = self.entries.setdefault(entry.email, entry)
        if first_entry is entry:
            return
        if entry.name.casefold() not in ("", first_entry.name.casefold()):
            raise ValidationError(
                f"{entry.email} is also in row {first_entry.row_number}. "
                "Each member needs their own address."
            )
        first_entry.group_names.extend(entry.group_names)


def resolve_choice(
    option_name: str, choices: dict[str, str], options: Options, message: str
) -> str:
    if len(choices) == 1:
        return next(iter(choices))
    if options.get(option_name) not in choices:
        raise AmbiguousFileError(message, option_name, choices)
    return options[option_name]


def select_sheet(content: bytes, options: Options) -> Table:
    filled_sheets = [table for table in tables.read_xlsx_tables(content) if table.rows]
    sheets = [table for table in filled_sheets if find_header(table.rows)]
    if not sheets:
        raise ImportFileError(NO_HEADER_MESSAGE if filled_sheets else EMPTY_FILE_MESSAGE)
    choices = {str(index): str(table.sheet_name) for index, table in enumerate(sheets)}
    message = "Several sheets have an e-mail column. Choose the one to import."
    return sheets[int(resolve_choice("sheet", choices, options, message))]


def read_table(content: bytes, options: Options) -> Table:
    if content.startswith(tables.OLE_SIGNATURE):
        raise ImportFileError(tables.UNREADABLE_MESSAGE)
    if content.startswith(tables.ZIP_SIGNATURE):
        return select_sheet(content, options)
    encoding = options.get("encoding", "")
    text = tables.decode_text(
        content, encoding if encoding in tables.ENCODING_LABELS else tables.DEFAULT_ENCODING
    )
    return tables.read_csv_table(text, select_delimiter(text))


def select_column_index(header: Header, column: Column, options: Options) -> int:
    choices = {
        str(index): f"{header.row.cells[index]} (column {index + 1})"
        for index in header.indexes[column]
    }
    message = f"Several columns could hold the {column.label}. Choose the one to use."
    return int(resolve_choice(f"{column}_column", choices, options, message))


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def parse_email(text: str) -> str:
    if not text:
        raise ValidationError("The e-mail address is missing.")
    email = normalize_email(text).removeprefix("mailto:").strip("';, ")
    try:
        validate_email(email)
        is_valid = len(email) <= EMAIL_MAX_LENGTH
    except ValidationError:
        is_valid = False
    if not is_valid:
        raise ValidationError(f"“{Truncator(text).chars(80)}” isn’t one valid e-mail address.")
    return email


def parse_name(values: dict[Column, str]) -> str:
    """A "Name" column holds the full name, or whichever part has no column of its own."""
    name = values.get(Column.NAME, "")
    first_name, last_name = values.get(Column.FIRST_NAME, ""), values.get(Column.LAST_NAME, "")
    if first_name and last_name:
        name = f"{first_name} {last_name}"
    elif not set(f"{first_name} {last_name}".split()) <= set(name.split()):
        name = f"{first_name} {name} {last_name}"
    if "\n" in name and "@" in name:
        raise ValidationError('A quotation mark (") in the name joins this row to the next ones.')
    name = collapse_whitespace(name)
    if len(name) > DISPLAY_NAME_MAX_LENGTH:
        raise ValidationError(f"The name is longer than {DISPLAY_NAME_MAX_LENGTH} characters.")
    return name


def parse_group_names(text: str) -> list[str]:
    names = [collapse_whitespace(name) for name in re.split(r"[,;|\n]", text) if name.strip()]
    if any(len(name) > GROUP_NAME_MAX_LENGTH for name in names):
        raise ValidationError(f"A group name is longer than {GROUP_NAME_MAX_LENGTH} characters.")
    return names


def parse_row(row: Row, indexes: dict[Column, int]) -> MemberEntry:
    values = {
        column: row.cells[index] if index < len(row.cells) else ""
        for column, index in indexes.items()
    }
    for column, value in values.items():
        if DAMAGED_TEXT_PATTERN.search(value):
            raise ValidationError(f"The {column.label} cell holds a damaged character. Retype it.")
    if match := NAMED_ADDRESS_PATTERN.fullmatch(values[Column.EMAIL]):
        values[Column.NAME] = values.get(Column.NAME) or match[1].strip('" ')
        values[Column.EMAIL] = match[2]
    return MemberEntry(
        row.number,
        parse_email(values[Column.EMAIL]),
        parse_name(values),
        parse_group_names(values.get(Column.GROUPS, "")),
    )


def list_data_rows(table: Table, header: Header) -> list[Row]:
    rows = [row for row in table.rows if row.number > header.row.number]
    if len(rows) > tables.MAX_ROW_COUNT:
        raise ImportFileError(
            f"This file has more than {tables.MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )
    if not rows:
        raise ImportFileError("This file has no members below its header.")
    # Lists that were pasted together repeat the header.
    return [row for row in rows if row.cells != header.row.cells]


def parse_member_list(content: bytes, options: Options) -> MemberList:
    """Raises ImportFileError when the file as a whole is unusable or ambiguous."""
    table = read_table(content, options)
    header = find_header(table.rows)
    if header is None:
        raise ImportFileError(NO_HEADER_MESSAGE if table.rows else EMPTY_FILE_MESSAGE)
    indexes = {column: select_column_index(header, column, options) for column in header.indexes}
    labels = header.row.cells
    member_list = MemberList(
        [label for index, label in enumerate(labels) if label and index not in indexes.values()]
    )
    for row in list_data_rows(table, header):
        try:
            # In CSV, an unquoted delimiter inside a value shifts the cells after it.
            if table.sheet_name is None and any(row.cells[len(labels) :]):
                raise ValidationError(
                    "This row has more cells than the header. "
                    "Put quotation marks around a value that contains a separator."
                )
            member_list.add_entry(parse_row(row, indexes))
        except ValidationError as error:
            member_list.errors.append(RowError(row.number, error.messages[0]))
    return member_list
