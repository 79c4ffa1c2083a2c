"""Suggests a use for each column of a member list, and applies the administrator's choices."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable
from dataclasses import dataclass

from foyer.members.importing.cells import (
    CHECK_MARKS,
    drop_placeholder,
    is_address,
    is_flag,
    quote_value,
)
from foyer.members.importing.headings import (
    GUARDIAN_USES,
    ColumnUse,
    get_guardian_key,
    is_bare_member_heading,
    is_guardian_heading,
    is_unrelated_heading,
    match_heading,
)
from foyer.members.importing.layout import Layout
from foyer.members.importing.tables import MAX_COLUMN_COUNT, ImportFileError, Options

SAMPLE_COUNT = 3
EMAIL_USES = {ColumnUse.EMAIL, ColumnUse.GUARDIAN_EMAIL}
NAME_USES = {*GUARDIAN_USES, *GUARDIAN_USES.values()} - EMAIL_USES
# A last name is not among these, because Spanish lists have two.
SINGLE_COLUMN_USES = (ColumnUse.EMAIL, ColumnUse.NAME, ColumnUse.FIRST_NAME)

# The indexes of the columns that describe one person, by a key of GUARDIAN_USES.
PersonIndexes = dict[ColumnUse, list[int]]


@dataclass
class Column:
    index: int
    heading: str
    # The distinct values, in the order of the file.
    values: list[str]
    use: ColumnUse = ColumnUse.IGNORED

    @property
    def option_name(self) -> str:
        return f"column_{self.index}"

    @property
    def title(self) -> str:
        return self.heading or f"Column {self.index + 1}"

    @property
    def samples(self) -> list[str]:
        return self.values[:SAMPLE_COUNT]

    @property
    def available_uses(self) -> list[ColumnUse]:
        return [use for use in ColumnUse if self.heading or use != ColumnUse.GROUP_FLAG]

    def has_majority(self, predicate: Callable[[str], bool]) -> bool:
        return bool(self.values) and 2 * sum(map(predicate, self.values)) >= len(self.values)


def filter_columns(columns: list[Column], *uses: ColumnUse) -> list[Column]:
    return [column for column in columns if column.use in uses]


def is_name(text: str) -> bool:
    return any(map(str.isalpha, text)) and not is_flag(text) and not is_address(text)


def is_full_name(text: str) -> bool:
    return " " in text and not re.search(r"[\d@]", text)


def suggest_use(column: Column) -> ColumnUse:
    """Judge `column` alone, by its contents and then by its heading."""
    use = match_heading(column.heading)
    if column.has_majority(is_address) or (
        use in EMAIL_USES and any(map(is_address, column.values))
    ):
        if is_guardian_heading(column.heading):
            return ColumnUse.GUARDIAN_EMAIL
        return ColumnUse.IGNORED if is_unrelated_heading(column.heading) else ColumnUse.EMAIL
    if use in EMAIL_USES:
        return ColumnUse.IGNORED if column.values else use
    if use in NAME_USES and column.values and not column.has_majority(is_name):
        return ColumnUse.IGNORED
    # A column of yes and no is not suggested, because it is more often a payment or a consent.
    has_check_mark = any(value.casefold() in CHECK_MARKS for value in column.values)
    if use == ColumnUse.IGNORED and column.heading and has_check_mark:
        return ColumnUse.GROUP_FLAG if all(map(is_flag, column.values)) else use
    return use


def suggest_uses(columns: list[Column]) -> None:
    for column in columns:
        column.use = suggest_use(column)
    for use in SINGLE_COLUMN_USES:
        ranked_columns = sorted(
            filter_columns(columns, use),
            key=lambda column: (
                not column.values,
                match_heading(column.heading) != column.use,
                -len(column.values),
            ),
        )
        for column in ranked_columns[1:]:
            column.use = ColumnUse.IGNORED
    if filter_columns(columns, ColumnUse.NAME, ColumnUse.FIRST_NAME):
        return
    for column in filter_columns(columns, ColumnUse.IGNORED):
        can_hold_names = not column.heading or is_bare_member_heading(column.heading)
        if can_hold_names and column.has_majority(is_full_name):
            column.use = ColumnUse.NAME
            return


def list_columns(layout: Layout, options: Options) -> list[Column]:
    """Return each column that has a heading or a value, with its chosen or suggested use."""
    all_rows = [layout.header, *layout.rows]
    indexes = {index for row in all_rows for index, cell in enumerate(row.cells) if cell}
    if len(indexes) > MAX_COLUMN_COUNT:
        raise ImportFileError(
            f"This file has more than {MAX_COLUMN_COUNT} columns. Delete those that you don’t need."
        )
    columns = []
    for index in sorted(indexes):
        cells = dict.fromkeys(row.get_cell(index) for row in layout.rows)
        values = list(filter(drop_placeholder, cells))
        columns.append(Column(index, layout.header.get_cell(index), values))
    suggest_uses(columns)
    for column in columns:
        if options.get(column.option_name) in column.available_uses:
            column.use = ColumnUse(options[column.option_name])
    return columns


def find_column_error(columns: list[Column]) -> str:
    """Return why no row can be read with these uses, or ""."""
    if not filter_columns(columns, *EMAIL_USES):
        return "Choose the column that holds the e-mail addresses."
    for use in SINGLE_COLUMN_USES:
        titles = [quote_value(column.title) for column in filter_columns(columns, use)]
        if len(titles) > 1:
            return f"{titles[0]} and {titles[1]} are both used as “{use.label}”. Change one."
    return ""


def map_member_indexes(columns: list[Column]) -> PersonIndexes:
    return {use: [column.index for column in filter_columns(columns, use)] for use in GUARDIAN_USES}


def list_guardian_indexes(columns: list[Column]) -> list[PersonIndexes]:
    """Pair guardians' names and addresses by their headings, and otherwise by their order."""
    guardians: dict[tuple[str, int], PersonIndexes] = defaultdict(dict)
    for use, guardian_use in GUARDIAN_USES.items():
        key_counts: Counter[str] = Counter()
        for column in filter_columns(columns, guardian_use):
            key = get_guardian_key(column.heading)
            key_counts[key] += 1
            guardians[key, key_counts[key]][use] = [column.index]
    return list(guardians.values())
