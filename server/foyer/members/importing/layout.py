"""Finds the member list in a file: its sheet or delimiter, its header if any, and its rows."""

from dataclasses import dataclass

from foyer.members.importing import tables
from foyer.members.importing.cells import is_address
from foyer.members.importing.headings import ColumnUse, match_heading
from foyer.members.importing.tables import (
    DELIMITERS,
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    AmbiguousFileError,
    ImportFileError,
    Options,
    Row,
    Table,
)

NO_ADDRESS_MESSAGE = (
    "This file has no e-mail addresses. Each member needs their own or a guardian’s, "
    "in a column of its own."
)


@dataclass(frozen=True)
class Layout:
    # Row 0, without cells, when the list has no header.
    header: Row
    rows: list[Row]
    is_csv: bool


def has_address(row: Row) -> bool:
    return any(map(is_address, row.cells))


def count_known_headings(row: Row) -> int:
    headings = [cell for cell in row.cells if cell and "@" not in cell][:MAX_COLUMN_COUNT]
    return len(set(map(match_heading, headings)) - {ColumnUse.IGNORED})


def is_header_of(row: Row, member_row: Row) -> bool:
    """Distinguish a header in unknown words from a title, and from a member who has no address."""
    address_index = list(map(is_address, member_row.cells)).index(True)
    heading = row.get_cell(address_index)
    return bool(heading) and "@" not in heading and not any(member_row.cells[len(row.cells) :])


def find_header(rows: list[Row]) -> Row:
    """Return the best match, because a title such as "E-mail list" also names a column."""
    address_rows = filter(has_address, rows)
    first_address_row = next(address_rows)
    # The first address can belong to a title, such as the sender's.
    last_row = next(address_rows, first_address_row)
    candidates = [
        row
        for row in rows[:HEADER_SEARCH_ROW_COUNT]
        if row.number < last_row.number and not has_address(row)
        if count_known_headings(row) > 1
        or (row.number < first_address_row.number and is_header_of(row, first_address_row))
    ]
    return max(
        candidates,
        key=lambda row: (count_known_headings(row), sum(map(bool, row.cells))),
        default=Row(0, []),
    )


def select_delimiter(text: str) -> str:
    """Return the delimiter that isolates the most known headings, then the most addresses."""
    lines = [line for line in text.splitlines() if line.strip(f" {DELIMITERS}")]

    def score_delimiter(delimiter: str) -> tuple[int, int, int]:
        rows = [
            Row(0, line.replace('"', "").split(delimiter, MAX_COLUMN_COUNT))
            for line in lines[:HEADER_SEARCH_ROW_COUNT]
        ]
        headers = (row for row in rows if "@" not in "".join(row.cells))
        return (
            max(map(count_known_headings, headers), default=0),
            sum(map(has_address, rows)),
            sum(len(row.cells) > 1 for row in rows),
        )

    return max(DELIMITERS, key=score_delimiter)


def read_tables(content: bytes, options: Options) -> list[Table]:
    if content.startswith(tables.OLE_SIGNATURE):
        raise ImportFileError(tables.UNREADABLE_MESSAGE)
    if content.startswith(tables.ZIP_SIGNATURE):
        return tables.read_xlsx_tables(content)
    encoding = options.get("encoding", "")
    text = tables.decode_text(
        content, encoding if encoding in tables.ENCODING_LABELS else tables.DEFAULT_ENCODING
    )
    return [tables.read_csv_table(text, select_delimiter(text))]


def select_table(all_tables: list[Table], options: Options) -> Table:
    if not any(table.rows for table in all_tables):
        raise ImportFileError("This file is empty.")
    member_tables = [table for table in all_tables if any(map(has_address, table.rows))]
    if not member_tables:
        raise ImportFileError(NO_ADDRESS_MESSAGE)
    if len(member_tables) == 1:
        return member_tables[0]
    choices = {str(index): str(table.sheet_name) for index, table in enumerate(member_tables)}
    if options.get("sheet") not in choices:
        message = "Several sheets have e-mail addresses. Choose the one to import."
        raise AmbiguousFileError(message, "sheet", choices)
    return member_tables[int(options["sheet"])]


def read_layout(content: bytes, options: Options) -> Layout:
    """Raises ImportFileError when the file as a whole is unusable or ambiguous."""
    table = select_table(read_tables(content, options), options)
    header = find_header(table.rows)
    rows = [row for row in table.rows if row.number > header.number]
    if len(rows) > MAX_ROW_COUNT:
        raise ImportFileError(
            f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into smaller files."
        )
    # Lists that were pasted together repeat the header.
    rows = [row for row in rows if row.cells != header.cells]
    return Layout(header, rows, is_csv=table.sheet_name is None)
