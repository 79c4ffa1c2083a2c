"""Reads a CSV or XLSX file as tables of text."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from io import BytesIO, StringIO
from itertools import islice
from typing import Any, NamedTuple
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils import get_column_letter

from foyer.console.spreadsheets import FORMULA_PREFIXES

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_UNZIPPED_BYTES = 60 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 300
# The header is among this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 50
XLSX_ROW_LIMIT = 1_048_576
# Across all sheets. It includes the empty cells that openpyxl adds before a row's last cell.
MAX_XLSX_CELL_COUNT = 2_000_000

DELIMITERS = ",;\t|"
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# The soft hyphen, zero-width spaces, direction marks and the byte-order mark.
INVISIBLE_PATTERN = re.compile("[\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# No-break and other typographic spaces.
SPACE_PATTERN = re.compile("[\xa0\u2000-\u200a\u202f\u3000]")

DEFAULT_ENCODING = "utf-8-sig"
ENCODING_LABELS = {
    "cp1252": "Western European (Excel on Windows)",
    "mac_roman": "Western European (older Excel on a Mac)",
    "cp1250": "Central European (Windows)",
    "cp1251": "Cyrillic (Windows)",
    "cp1253": "Greek (Windows)",
    "cp1254": "Turkish (Windows)",
    "cp1257": "Baltic (Windows)",
    "utf-16": "UTF-16 (Excel’s “Unicode Text”)",
}
UNREADABLE_MESSAGE = "This file can’t be read. Save it as CSV or .xlsx, without a password."

# The administrator's choices, by the name of their form field.
Options = Mapping[str, str]


class ImportFileError(Exception):
    """The whole file is refused. The message is for the administrator."""


class AmbiguousFileError(ImportFileError):
    """The administrator must set `option_name` to a key of `choices`."""

    def __init__(self, message: str, option_name: str, choices: dict[str, str]) -> None:
        super().__init__(message)
        self.option_name = option_name
        self.choices = choices


class Row(NamedTuple):
    # Counts from 1 and includes empty rows, as a spreadsheet does.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    """The non-empty rows of one sheet, or of a CSV file under one delimiter."""

    rows: list[Row]
    sheet_name: str | None = None


def clean_cell(value: Any) -> str:
    text = "" if value is None else INVISIBLE_PATTERN.sub("", str(value))
    # Reverses `escape_csv_value`, so that an export is read as it was stored.
    if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES):
        text = text[1:]
    return unicodedata.normalize("NFC", SPACE_PATTERN.sub(" ", text)).strip()


def collect_rows(records: Iterable[Iterable[Any]]) -> list[Row]:
    """Stop just past the row limit, so that an oversized file is refused quickly."""
    rows = (Row(number, list(map(clean_cell, cells))) for number, cells in enumerate(records, 1))
    # A row of punctuation only, such as "-----", counts as empty.
    non_empty_rows = (row for row in rows if any(map(str.isalnum, "".join(row.cells))))
    return list(islice(non_empty_rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))


def build_encoding_error(cause: str) -> AmbiguousFileError:
    message = f"{cause} Choose how it was saved, then check the names in the preview."
    return AmbiguousFileError(message, "encoding", ENCODING_LABELS)


def decode_text(content: bytes, encoding: str) -> str:
    try:
        text = content.decode(encoding)
    except UnicodeError as error:
        label = ENCODING_LABELS.get(encoding, "UTF-8")
        raise build_encoding_error(
            f"The file’s encoding isn’t {label}, so letters such as ü could come out wrong."
        ) from error
    if "\0" in text:
        line_number = text.count("\n", 0, text.index("\0")) + 1
        raise build_encoding_error(
            f"Line {line_number} holds a null character, so the file is UTF-16 or damaged."
        )
    return text


def iterate_csv_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # The appended empty line is the last record, unless an unclosed quote consumes it.
    lines = StringIO(f"{text}\n\n", newline=None)
    record: list[str] = []
    record_count = 0
    try:
        for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True):
            record_count += 1
            yield record
    except csv.Error as error:
        raise build_quote_error(record_count + 1) from error
    if record:
        raise build_quote_error(record_count)


def build_quote_error(row_number: int) -> ImportFileError:
    return ImportFileError(
        f'Row {row_number} opens a quotation mark (") that is never closed, or is far too long. '
        "Correct that row and upload the file again."
    )


def read_csv_table(text: str, delimiter: str) -> Table:
    return Table(collect_rows(iterate_csv_records(text, delimiter)))


def read_xlsx_tables(content: bytes) -> list[Table]:
    """Return the visible sheets."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNZIPPED_BYTES:
                raise ImportFileError("This workbook is too large. Save the member list as CSV.")
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
        return read_sheets(sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible")
    except ImportFileError:
        raise
    except Exception as error:
        # openpyxl reports a damaged file with whichever exception its parsers raise.
        raise ImportFileError(UNREADABLE_MESSAGE) from error


def read_sheets(sheets: Iterable[Any]) -> list[Table]:
    cell_count = 0

    def iterate_records(sheet: Any) -> Iterator[tuple]:
        nonlocal cell_count
        # Some programs store incorrect dimensions, which would hide rows.
        sheet.reset_dimensions()
        for record in islice(sheet.values, XLSX_ROW_LIMIT):
            cell_count += len(record)
            if cell_count > MAX_XLSX_CELL_COUNT:
                raise ImportFileError(
                    f"This workbook has too many cells: the sheet “{sheet.title}” reaches column "
                    f"{get_column_letter(len(record))}. Copy the member list into a new file."
                )
            yield record

    return [Table(collect_rows(iterate_records(sheet)), sheet.title) for sheet in sheets]
