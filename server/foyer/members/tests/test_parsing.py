from contextlib import suppress
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings, strategies
from openpyxl import Workbook

from foyer.accounts.models import normalize_name
from foyer.members.importing import tables
from foyer.members.importing.cells import format_group_names, parse_group_names
from foyer.members.importing.tables import AmbiguousFileError, ImportFileError
from foyer.members.tests.member_lists import parse_member_list

CLEAN_TEXT = "Email,Name\nhana@example.org,Hana Müller\nben@example.org,Ben O'Neil\n"
CLEAN_ROWS = [line.split(",") for line in CLEAN_TEXT.splitlines()]
EXPECTED_NAMES = {"hana@example.org": "Hana Müller", "ben@example.org": "Ben O'Neil"}

EQUIVALENT_TEXTS = {
    "clean": CLEAN_TEXT,
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "separator_line": "sep=;\n" + CLEAN_TEXT.replace(",", ";"),
    "byte_order_mark": f"\ufeff{CLEAN_TEXT}",
    "crlf": CLEAN_TEXT.replace("\n", "\r\n"),
    "cr": CLEAN_TEXT.replace("\n", "\r"),
    "no_final_newline": CLEAN_TEXT.rstrip(),
    "header_spelling": CLEAN_TEXT.replace("Email,Name", " E-MAIL ADDRESS ,full_name"),
    "column_order": "Name,Email\nHana Müller,hana@example.org\nBen O'Neil,ben@example.org",
    "padding": CLEAN_TEXT.replace("hana@example.org", " \xa0Hana@Example.org\u200b "),
    "empty_rows": CLEAN_TEXT.replace("\n", "\n\n,\n"),
    "punctuation_rows": f"```\n{CLEAN_TEXT}---,---\n```",
    "title": f"E-mail list; spring, 2030\n\n{CLEAN_TEXT}",
    "repeated_header_and_rows": CLEAN_TEXT * 2,
    "trailing_delimiters": CLEAN_TEXT.replace("\n", ",,\n"),
    "decomposed_letters": CLEAN_TEXT.replace("ü", "u\u0308"),
    "split_name": (
        "Surname,First name,Phone,Email\n"
        "Müller,Hana,1,hana@example.org\nO'Neil,Ben,2,ben@example.org"
    ),
    "no_header": CLEAN_TEXT.removeprefix("Email,Name\n"),
    "no_header_with_semicolons": CLEAN_TEXT.removeprefix("Email,Name\n").replace(",", ";"),
    "address_in_title": f"Kept by,secretary@example.org\n{CLEAN_TEXT}",
    "named_addresses": "Email\nHana Müller <hana@example.org>\nBen O'Neil <ben@example.org>",
}


def build_xlsx(*sheet_rows):
    workbook = Workbook(write_only=True)
    for rows in sheet_rows:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def parse_names(content, **options):
    member_list = parse_member_list(content, options)
    assert member_list.errors == []
    return {person.email: person.name for person in member_list.people}


def get_ambiguous_option(content, **options):
    with pytest.raises(AmbiguousFileError) as error:
        parse_member_list(content, options)
    return error.value.option_name


def build_long_list(row_count):
    return b"Email\n" + b"".join(b"m%d@example.org\n" % index for index in range(row_count))


@pytest.mark.parametrize("text", EQUIVALENT_TEXTS.values(), ids=EQUIVALENT_TEXTS)
def test_csv_variant_equals_clean_file(text):
    assert parse_names(text.encode()) == EXPECTED_NAMES


def test_xlsx_with_cover_sheet_and_title_equals_clean_file():
    content = build_xlsx([["Notes"]], [["Members"], [], *([None, *row] for row in CLEAN_ROWS)])

    assert parse_names(content) == EXPECTED_NAMES


@pytest.mark.parametrize(
    ("cell", "expected_names"),
    [
        ("Altos, Board; Coaches", ["Altos", "Board", "Coaches"]),
        ("Altos ::: * myContacts ::: * starred", ["Altos"]),
        ('"Under 12, girls", Board', ["Under 12, girls", "Board"]),
        ("n/a", []),
    ],
)
def test_groups_cell_is_split(cell, expected_names):
    assert parse_group_names(cell) == expected_names


@given(strategies.lists(strategies.text('a*:-,;|" ').map(normalize_name).filter(bool)))
@settings(deadline=None, database=None)
def test_formatted_group_names_parse_to_same_names(names):
    assert parse_group_names(format_group_names(names)) == names


@pytest.mark.parametrize("encoding", ["cp1252", "mac_roman", "utf-16"])
def test_other_encoding_is_not_guessed(encoding):
    assert get_ambiguous_option(CLEAN_TEXT.encode(encoding)) == "encoding"


@pytest.mark.parametrize("encoding", ["cp1252", "mac_roman", "utf-16"])
def test_chosen_encoding_is_used(encoding):
    assert parse_names(CLEAN_TEXT.encode(encoding), encoding=encoding) == EXPECTED_NAMES


def test_single_byte_encoding_for_utf16_file_asks_again():
    assert get_ambiguous_option(CLEAN_TEXT.encode("utf-16"), encoding="cp1252") == "encoding"


def test_several_member_sheets_are_ambiguous():
    assert get_ambiguous_option(build_xlsx(CLEAN_ROWS, CLEAN_ROWS)) == "sheet"


def test_chosen_sheet_is_used():
    assert parse_names(build_xlsx(CLEAN_ROWS[:2], CLEAN_ROWS), sheet="1") == EXPECTED_NAMES


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("ann@example,Ann", "isn’t one valid"),
        ("a@example.org b@example.org,Ann", "isn’t one valid"),
        ("ann@example.org,Lee, Ann", "more cells than the header"),
        (f"ann@example.org,{'n' * 101}", "longer than 100"),
        ("ann@example.org,M\ufffdller", "damaged character"),
        ("ann@example.org,\x1b[32mAnn", "damaged character"),
        ('ann@example.org,"Ann\nbo@example.org,"Bo', "joins this row"),
    ],
)
def test_invalid_row_is_reported_with_its_number(line, expected_message):
    [error] = parse_member_list(f"{CLEAN_TEXT}\n{line}".encode(), {}).errors

    assert error.row_number == 5
    assert expected_message in error.message


REFUSED_FILES = {
    "is empty": build_xlsx([]),
    "has no e-mail addresses": b"Email,Name\n,Hana",
    "more than 300 columns": b"hana@example.org" + b",x" * tables.MAX_COLUMN_COUNT,
    "Row 2 opens a quotation mark": b'Email,Notes\na@example.org,"Cox\nb@example.org,',
    "Line 2 holds a null": b"Email,Name\na@example.org,A\0",
    "without a password": tables.OLE_SIGNATURE,
    "can’t be read": build_xlsx(CLEAN_ROWS)[:500],
    "more than 20,000 rows": build_long_list(tables.MAX_ROW_COUNT + 1),
}


@pytest.mark.parametrize("expected_message", REFUSED_FILES)
def test_unusable_file_is_refused_with_cause(expected_message):
    with pytest.raises(ImportFileError, match=expected_message):
        parse_member_list(REFUSED_FILES[expected_message], {})


def test_file_at_row_limit_is_read():
    assert len(parse_names(build_long_list(tables.MAX_ROW_COUNT))) == tables.MAX_ROW_COUNT


def test_oversized_workbook_is_refused_before_decompression():
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(tables.MAX_UNZIPPED_BYTES + 1))

    with pytest.raises(ImportFileError, match="too large"):
        parse_member_list(output.getvalue(), {})


@settings(deadline=None, database=None)
@given(strategies.text('ab@.,;"<>\n\r\t ü'))
def test_arbitrary_rows_do_not_change_earlier_entries(text):
    with suppress(ImportFileError):
        person = parse_member_list(f"{CLEAN_TEXT}{text}".encode(), {}).people[0]
        assert (person.email, person.name) == ("hana@example.org", "Hana Müller")


def build_xlsx_with_last_column(row_count):
    workbook = Workbook()
    for row in CLEAN_ROWS:
        workbook.active.append(row)
    for row_number in range(1, row_count + 1):
        workbook.active[f"XFD{row_number}"] = "x"
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def test_xlsx_with_one_cell_in_column_xfd_is_read():
    assert parse_names(build_xlsx_with_last_column(1)) == EXPECTED_NAMES


def test_xlsx_with_many_rows_reaching_column_xfd_is_refused():
    with pytest.raises(ImportFileError, match="reaches column XFD"):
        parse_names(build_xlsx_with_last_column(4000))
