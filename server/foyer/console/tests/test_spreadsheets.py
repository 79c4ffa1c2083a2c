import csv
from datetime import UTC, datetime
from io import BytesIO, StringIO

import pytest
from django.utils import timezone
from openpyxl import load_workbook

from foyer.console.spreadsheets import stream_csv, stream_xlsx

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "\t=1+1"]


def write_csv(rows):
    return b"".join(stream_csv(rows))


def round_trip_csv(value):
    return next(csv.reader(StringIO(write_csv([[value]]).decode("utf-8-sig"))))[0]


def round_trip_xlsx(value):
    return load_workbook(BytesIO(b"".join(stream_xlsx([[value]])))).active["A1"]


@pytest.mark.parametrize("text", FORMULAS)
def test_csv_escapes_formula(text):
    assert round_trip_csv(text) == f"'{text}"


def test_csv_keeps_negative_number():
    assert round_trip_csv(-3) == "-3"


def test_csv_starts_with_byte_order_mark():
    assert write_csv([["Müller"]]).startswith(b"\xef\xbb\xbf")


def test_csv_quotes_text_that_a_semicolon_locale_would_split():
    assert write_csv([["a;=1+1"]]).endswith(b'"a;=1+1"\r\n')


def test_time_is_written_in_active_zone():
    with timezone.override("Europe/Berlin"):
        assert round_trip_csv(datetime(2030, 7, 1, 12, tzinfo=UTC)) == "2030-07-01 14:00:00"


@pytest.mark.parametrize("text", [*FORMULAS, "007", "#N/A"])
def test_xlsx_stores_text_unchanged_as_string(text):
    cell = round_trip_xlsx(text)

    assert (cell.value, cell.data_type) == (text, "s")


def test_xlsx_drops_characters_that_xml_forbids():
    assert round_trip_xlsx("a\x07b\uffff").value == "ab"
