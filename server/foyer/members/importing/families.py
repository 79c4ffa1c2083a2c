"""Decides who is who in a member list: repeated rows, and people who share an address."""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH, normalize_name
from foyer.members.importing.cells import DAMAGED_TEXT_PATTERN
from foyer.members.importing.parsing import Contact, MemberList, Person, RowMessage
from foyer.members.importing.roster import Roster
from foyer.members.importing.tables import Options

UNLISTED_GUARDIAN_ANSWER = "guardian"
SKIP_ANSWER = "skip"
# When set, UNLISTED_GUARDIAN_ANSWER applies to each address that has no answer.
ACCEPT_ALL_OPTION = "accept_families"


@dataclass
class SharedAddress:
    """A question to the administrator, because the people may be siblings or a couple."""

    email: str
    people: list[Person]
    # What other rows or the stored member list call the owner of the address.
    owner_name: str
    options: Options

    @property
    def option_name(self) -> str:
        return f"shared_{self.people[0].row_number}"

    @cached_property
    def names_by_row(self) -> dict[int, str]:
        first_people: dict[str, Person] = {}
        for person in self.people:
            first_people.setdefault(person.name.casefold(), person)
        return {person.row_number: person.name for person in first_people.values() if person.name}

    @cached_property
    def choices(self) -> dict[str, str]:
        names = self.names_by_row
        is_owner_listed = self.owner_name.casefold() in ("", *map(str.casefold, names.values()))
        owner = "their parent" if is_owner_listed else self.owner_name
        choices = {UNLISTED_GUARDIAN_ANSWER: f"Yes, {owner} is the guardian"}
        for row_number, name in names.items():
            choices[f"guardian_{row_number}"] = f"Yes, {name} is the guardian"
        for row_number, name in names.items() if len(names) > 1 else ():
            choices[f"only_{row_number}"] = f"No, add only {name}"
        return choices | {SKIP_ANSWER: "Leave them out for now"}

    @property
    def answer(self) -> str:
        answer = self.options.get(self.option_name, "")
        if answer in self.choices:
            return answer
        return UNLISTED_GUARDIAN_ANSWER if self.options.get(ACCEPT_ALL_OPTION) else ""

    @property
    def needs_guardian_name(self) -> bool:
        return self.answer == UNLISTED_GUARDIAN_ANSWER and not self.owner_name

    @property
    def guardian_name(self) -> str:
        typed_name = DAMAGED_TEXT_PATTERN.sub("", self.options.get(f"{self.option_name}_name", ""))
        return self.owner_name or normalize_name(typed_name[:DISPLAY_NAME_MAX_LENGTH])

    def apply_answer(self) -> list[RowMessage]:
        """Give `people` their guardian, and return an error for each one who is left out."""
        action, _, row_number = self.answer.partition("_")
        owner_name, others = self.guardian_name, self.people
        if row_number:
            owner_name = self.names_by_row[int(row_number)]
            owner_keys = ("", owner_name.casefold())
            others = [person for person in self.people if person.name.casefold() not in owner_keys]
        if action == "guardian":
            for person in others:
                if person.name:
                    person.add_guardian(Contact(self.email, owner_name))
            return []
        advice = "They need their own address or a guardian." if action else "Say if it’s a family."
        return [
            RowMessage(person.row_number, f"{person} shares {self.email}. {advice}")
            for person in others
        ]


def link_stored_dependants(people: list[Person], roster: Roster) -> None:
    """Recognise a stored dependant who is listed under their guardian's address."""
    for person in people:
        if roster.find_dependant(person.email, person.name):
            guardian = roster.by_email[person.email]
            if guardian.name.casefold() != person.name.casefold():
                person.add_guardian(Contact(person.email, str(guardian)))


def map_guardian_names(people: list[Person]) -> dict[str, str]:
    """Map each guardian's address to the first name that a row gives for it, or ""."""
    names: dict[str, str] = {}
    for person in people:
        for guardian in person.guardians:
            names[guardian.email] = names.get(guardian.email) or guardian.name
    return names


def list_shared_addresses(
    people: list[Person], roster: Roster, options: Options
) -> list[SharedAddress]:
    guardian_names = map_guardian_names(people)
    people_by_email = defaultdict(list)
    for person in people:
        if person.email:
            people_by_email[person.email].append(person)
    shared_addresses = []
    for email, owners in people_by_email.items():
        guardian_name = guardian_names.get(email, "")
        names = {guardian_name.casefold(), *(person.name.casefold() for person in owners)}
        if len(names - {""}) > 1:
            stored_name = str(roster.by_email.get(email, ""))
            shared_addresses.append(
                SharedAddress(email, owners, guardian_name or stored_name, options)
            )
    return shared_addresses


def merge_person(person: Person, repeat: Person) -> None:
    person.email = person.email or repeat.email
    person.name = person.name or repeat.name
    for guardian in repeat.guardians:
        person.add_guardian(guardian)
    for index, names in repeat.group_names_by_column.items():
        person.group_names_by_column.setdefault(index, []).extend(names)


def merge_repeated_people(people: list[Person]) -> list[Person]:
    """Rows are one person if they have the same address, or the same name and a common guardian."""
    merged_people = []
    people_by_key: dict[tuple[str, ...], Person] = {}
    for person in people:
        keys: list[tuple[str, ...]] = [(person.email,)] if person.email else []
        keys += [(guardian.email, person.name.casefold()) for guardian in person.guardians]
        first_person = next(filter(None, map(people_by_key.get, keys)), None)
        if first_person and len({first_person.email, person.email} - {""}) < 2:
            merge_person(first_person, person)
        else:
            first_person = person
            merged_people.append(person)
        people_by_key |= dict.fromkeys(keys, first_person)
    return merged_people


def resolve_families(
    member_list: MemberList, roster: Roster, options: Options
) -> list[SharedAddress]:
    """Reduce `member_list.people` to one item per person, and return the questions that it took."""
    link_stored_dependants(member_list.people, roster)
    shared_addresses = list_shared_addresses(member_list.people, roster, options)
    for shared_address in shared_addresses:
        member_list.errors += shared_address.apply_answer()
    skipped_rows = {error.row_number for error in member_list.errors}
    people = [person for person in member_list.people if person.row_number not in skipped_rows]
    member_list.people = merge_repeated_people(people)
    return shared_addresses
