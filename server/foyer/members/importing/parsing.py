"""Turns the rows of a member list into people and errors. It needs no database."""

import re
from collections import defaultdict
from dataclasses import dataclass, field
from typing import NamedTuple

from django.core.exceptions import ValidationError

from foyer.members.importing import cells
from foyer.members.importing.columns import (
    Column,
    PersonIndexes,
    filter_columns,
    list_guardian_indexes,
    map_member_indexes,
)
from foyer.members.importing.headings import ColumnUse
from foyer.members.importing.layout import Layout
from foyer.members.importing.tables import Row


class Contact(NamedTuple):
    email: str
    name: str

    def __str__(self) -> str:
        return self.name or self.email


@dataclass
class Person:
    row_number: int
    # "" for a dependant who has no sign-in.
    email: str
    name: str
    guardians: list[Contact] = field(default_factory=list)
    # By the index of each group column whose cell is not blank.
    group_names_by_column: dict[int, list[str]] = field(default_factory=dict)
    is_guardian_only: bool = False

    def __str__(self) -> str:
        return self.name or self.email

    @property
    def group_names(self) -> list[str]:
        names = (name for names in self.group_names_by_column.values() for name in names)
        return list({name.casefold(): name for name in names}.values())

    def add_guardian(self, guardian: Contact) -> None:
        """An address that the person shares with `guardian` is the guardian's."""
        if guardian.email == self.email:
            self.email = ""
        if all(guardian.email != other.email for other in self.guardians):
            self.guardians.append(guardian)


class RowMessage(NamedTuple):
    row_number: int
    message: str


@dataclass
class MemberList:
    people: list[Person] = field(default_factory=list)
    # Rows that are skipped.
    errors: list[RowMessage] = field(default_factory=list)
    # Rows that are imported, but perhaps not as the administrator expects.
    warnings: list[RowMessage] = field(default_factory=list)

    def map_columns_by_group(self) -> dict[str, set[int]]:
        """Map each case-folded group name to the indexes of the columns that hold it."""
        indexes = defaultdict(set)
        for person in self.people:
            for index, names in person.group_names_by_column.items():
                for name in names:
                    indexes[name.casefold()].add(index)
        return indexes


def parse_contact(row: Row, indexes: PersonIndexes) -> Contact:
    def read_text(use: ColumnUse) -> str:
        return " ".join(map(row.get_cell, indexes.get(use, []))).strip()

    address = read_text(ColumnUse.EMAIL)
    name = read_text(ColumnUse.NAME) or cells.split_address(address)[0]
    return Contact(
        cells.parse_email(address),
        cells.parse_name(name, read_text(ColumnUse.FIRST_NAME), read_text(ColumnUse.LAST_NAME)),
    )


def parse_group_cell(text: str, column: Column) -> list[str]:
    if column.use == ColumnUse.GROUPS:
        return cells.parse_group_names(text)
    is_ticked = cells.parse_flag(text, column.heading)
    return [cells.parse_group_name(column.heading)] if is_ticked else []


def find_guardian_warning(member: Contact, guardian: Contact) -> str:
    if not guardian.email:
        return guardian.name and f"{guardian} has no e-mail address, so isn’t added as a guardian."
    if guardian.email == member.email and guardian.name:
        own_words = set(member.name.casefold().split()) - set(guardian.name.casefold().split())
        if own_words.intersection(re.split(r"[\W\d_]", member.email.partition("@")[0])):
            return (
                f"{member.email} looks like the address of {member}, but is used for {guardian}. "
                "Put guardians’ addresses in a column of their own."
            )
    return ""


class RowParser:
    def __init__(self, layout: Layout, columns: list[Column]) -> None:
        self.layout = layout
        self.used_columns = [column for column in columns if column.use != ColumnUse.IGNORED]
        self.member_indexes = map_member_indexes(columns)
        self.guardian_indexes = list_guardian_indexes(columns)
        self.has_guardian_email_column = bool(filter_columns(columns, ColumnUse.GUARDIAN_EMAIL))
        self.group_columns = filter_columns(columns, ColumnUse.GROUPS, ColumnUse.GROUP_FLAG)
        self.guardian_only_columns = filter_columns(columns, ColumnUse.GUARDIAN_ONLY_FLAG)

    def validate_cells(self, row: Row) -> None:
        header_cells = self.layout.header.cells
        # In CSV, an unquoted delimiter inside a value shifts the cells after it.
        if self.layout.is_csv and header_cells and any(row.cells[len(header_cells) :]):
            raise ValidationError(
                "This row has more cells than the header. "
                "Put quotation marks around a value that contains a separator."
            )
        for column in self.used_columns:
            if cells.DAMAGED_TEXT_PATTERN.search(row.get_cell(column.index)):
                title = cells.quote_value(column.title)
                raise ValidationError(f"The cell under {title} has a damaged character. Retype it.")

    def parse_contacts(self, row: Row) -> tuple[Contact, list[Contact]]:
        """Return the member and their guardians."""
        member = parse_contact(row, self.member_indexes)
        contacts = [parse_contact(row, indexes) for indexes in self.guardian_indexes]
        # Adults who fill in a form for all ages enter themselves as the guardian.
        if not self.member_indexes[ColumnUse.EMAIL]:
            member = next((contact for contact in contacts if contact.name == member.name), member)
        own_contacts = {(email, member.name.casefold()) for email in ("", member.email)}
        guardians = [
            contact
            for contact in contacts
            if any(contact) and (contact.email, contact.name.casefold()) not in own_contacts
        ]
        if self.has_guardian_email_column or not guardians:
            return member, guardians
        # The row's only address is a guardian's. With two names, the file does not say whose.
        return member, [Contact(member.email, guardians[0].name if len(guardians) == 1 else "")]

    def parse_row(self, row: Row) -> tuple[Person, list[str]]:
        """Return the person and the row's warnings, or raise ValidationError."""
        self.validate_cells(row)
        member, guardians = self.parse_contacts(row)
        person = Person(row.number, member.email, member.name)
        for column in self.group_columns:
            if text := row.get_cell(column.index):
                person.group_names_by_column[column.index] = parse_group_cell(text, column)
        person.is_guardian_only = any(
            cells.parse_flag(row.get_cell(column.index), column.title)
            for column in self.guardian_only_columns
        )
        for guardian in guardians:
            if guardian.email:
                person.add_guardian(guardian)
        if person.guardians and not person.email and not person.name:
            raise ValidationError("A member without their own e-mail address needs a name.")
        warnings = (find_guardian_warning(member, guardian) for guardian in guardians)
        return person, list(filter(None, warnings))


def parse_rows(layout: Layout, columns: list[Column]) -> MemberList:
    parser = RowParser(layout, columns)
    member_list = MemberList()
    for row in layout.rows:
        try:
            person, warnings = parser.parse_row(row)
        except ValidationError as error:
            member_list.errors.append(RowMessage(row.number, error.messages[0]))
        else:
            member_list.people.append(person)
            member_list.warnings += [RowMessage(row.number, warning) for warning in warnings]
    return member_list
