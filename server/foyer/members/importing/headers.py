"""Finds the header row of a member list and the meaning of its columns."""

import re
from dataclasses import dataclass
from enum import StrEnum

from foyer.members.importing.tables import DELIMITERS, HEADER_SEARCH_ROW_COUNT, Row


class Column(StrEnum):
    EMAIL = "email"
    NAME = "name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    GROUPS = "groups"

    @property
    def label(self) -> str:
        return self.replace("_", " ")


# Each pattern matches a whole label in lower case, without spaces and punctuation.
COLUMN_PATTERNS = {
    Column.EMAIL: re.compile(r".*email.*|mail(address)?"),
    Column.NAME: re.compile(r"(full|display|member|members)?name|member"),
    Column.FIRST_NAME: re.compile(r"(first|given|fore)names?|first"),
    Column.LAST_NAME: re.compile(r"(last|family|sur)name|last"),
    Column.GROUPS: re.compile(r"groups?"),
}


@dataclass(frozen=True)
class Header:
    row: Row
    # A column has several indexes when several labels match it.
    indexes: dict[Column, list[int]]

    @property
    def score(self) -> tuple[int, int]:
        return len(self.indexes), sum(map(bool, self.row.cells))


def match_header(row: Row) -> Header | None:
    if any("@" in cell for cell in row.cells):
        return None
    indexes: dict[Column, list[int]] = {}
    for index, cell in enumerate(row.cells):
        label = re.sub(r"[\W_]", "", cell.casefold())
        for column, pattern in COLUMN_PATTERNS.items():
            if pattern.fullmatch(label):
                indexes.setdefault(column, []).append(index)
    return Header(row, indexes) if Column.EMAIL in indexes else None


def find_header(rows: list[Row]) -> Header | None:
    """Return the best match, because a title such as "E-mail list" also names a column."""
    headers = filter(None, map(match_header, rows[:HEADER_SEARCH_ROW_COUNT]))
    return max(headers, key=lambda header: header.score, default=None)


def select_delimiter(text: str) -> str:
    """Return the delimiter that splits the header line into the most known columns."""
    lines = [line for line in text.splitlines() if line.strip(f" {DELIMITERS}")]

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = [Row(0, line.split(delimiter)) for line in lines[:HEADER_SEARCH_ROW_COUNT]]
        header = find_header(rows)
        return header.score if header else (0, 0)

    return max(DELIMITERS, key=score_delimiter)
