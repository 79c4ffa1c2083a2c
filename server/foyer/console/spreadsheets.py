"""Writes tables as CSV or XLSX, so that a spreadsheet never evaluates text as a formula."""

import codecs
import csv
import re
from collections.abc import Generator, Iterable
from datetime import date, datetime
from decimal import Decimal
from io import StringIO
from itertools import islice
from tempfile import TemporaryFile
from typing import Any

from django.core.files import File
from django.utils import timezone
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import TYPE_STRING

FORMULA_PREFIXES = ("=", "+", "-", "@")
XML_FORBIDDEN_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
COLUMN_WIDTH = 24
BATCH_ROW_COUNT = 500

Rows = Iterable[Iterable[Any]]


def convert_value(value: Any) -> Any:
    """Return a number, a date, a naive time in the active zone, or text."""
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case datetime():
            local_time = timezone.make_naive(value) if timezone.is_aware(value) else value
            return local_time.replace(microsecond=0)
        case int() | float() | Decimal() | date():
            return value
    return XML_FORBIDDEN_PATTERN.sub("", str(value))


def escape_csv_value(value: Any) -> Any:
    """CSV has no cell types, so an apostrophe marks text that starts like a formula."""
    is_formula = isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


def stream_csv(rows: Rows) -> Generator[bytes, None, None]:
    # Excel reads UTF-8 only after a byte-order mark.
    yield codecs.BOM_UTF8
    escaped_rows = ([escape_csv_value(convert_value(value)) for value in row] for row in rows)
    while batch := list(islice(escaped_rows, BATCH_ROW_COUNT)):
        output = StringIO()
        csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(batch)
        yield output.getvalue().encode()


def build_xlsx_cell(sheet: Any, value: Any) -> Any:
    cell = WriteOnlyCell(sheet, value)
    if isinstance(value, str):
        cell.data_type = TYPE_STRING
    return cell


def stream_xlsx(rows: Rows) -> Generator[bytes, None, None]:
    """Build the whole workbook in temporary files, then yield it."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet()
    sheet.freeze_panes = "A2"
    sheet.sheet_format.defaultColWidth = COLUMN_WIDTH
    for row in rows:
        sheet.append([build_xlsx_cell(sheet, convert_value(value)) for value in row])
    with TemporaryFile() as output:
        workbook.save(output)
        yield from File(output).chunks()
