"""Compares the people of a member list with the stored members. It writes nothing."""

from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from typing import NamedTuple
from uuid import UUID

from foyer.members.importing.families import SharedAddress, map_guardian_names, resolve_families
from foyer.members.importing.parsing import Contact, MemberList, Person, RowMessage
from foyer.members.importing.roster import Roster, is_removed
from foyer.members.importing.tables import Options
from foyer.tenants.models import Group, Membership

UPDATE_OPTION = "update_members"


def get_leave_option_name(group: Group) -> str:
    return f"leave_{group.id}"


class MemberChange(NamedTuple):
    membership: Membership
    # The name in the file, which can differ from the stored one.
    listed_name: str
    added_group_names: list[str]
    removed_groups: list[Group]
    added_guardians: list[Contact]

    def list_group_ids(self, ids_by_name: Mapping[str, UUID]) -> list[UUID]:
        """Return the groups after the change, without new ones that `ids_by_name` lacks."""
        removed_ids = {group.id for group in self.removed_groups}
        added_ids = filter(None, map(ids_by_name.get, self.added_group_names))
        return [id for id in (*self.membership.group_ids, *added_ids) if id not in removed_ids]


@dataclass
class ImportPlan:
    new_people: list[Person] = field(default_factory=list)
    new_group_names: list[str] = field(default_factory=list)
    # Empty without UPDATE_OPTION.
    changes: list[MemberChange] = field(default_factory=list)
    existing_count: int = 0
    # The existing members whose groups or guardians differ from the file's.
    differing_count: int = 0
    # For each group, how many of its members the file no longer lists in it.
    leaver_counts: Counter[Group] = field(default_factory=Counter)
    shared_addresses: list[SharedAddress] = field(default_factory=list)
    errors: list[RowMessage] = field(default_factory=list)
    warnings: list[RowMessage] = field(default_factory=list)


class ImportPlanner:
    def __init__(self, member_list: MemberList, roster: Roster, options: Options) -> None:
        self.roster = roster
        self.options = options
        self.plan = ImportPlan(errors=member_list.errors, warnings=member_list.warnings)
        self.guardian_names = map_guardian_names(member_list.people)
        self.columns_by_group = member_list.map_columns_by_group()
        self.group_spellings = {row.name.casefold(): row.name for row in roster.groups.values()}
        self.row_numbers_by_member: dict[Membership, int] = {}
        self.new_dependant_names: set[str] = set()

    def add_error(self, person: Person, message: str) -> None:
        self.plan.errors.append(RowMessage(person.row_number, message))

    def add_warning(self, person: Person, message: str) -> None:
        self.plan.warnings.append(RowMessage(person.row_number, message))

    def register_groups(self, names: list[str]) -> list[str]:
        """Return `names` in their stored or first spelling, and plan the groups that are new."""
        for name in names:
            if name.casefold() not in self.group_spellings:
                self.group_spellings[name.casefold()] = name
                self.plan.new_group_names.append(name)
        return sorted(self.group_spellings[name.casefold()] for name in names)

    def can_have_guardians(self, person: Person, membership: Membership | None) -> bool:
        if membership and membership.id in self.roster.guardian_ids:
            return False
        member = membership or person
        is_guardian = member.is_guardian_only or member.email in self.guardian_names
        return bool(member.name) and not is_guardian

    def list_valid_guardians(self, person: Person, membership: Membership | None) -> list[Contact]:
        """Leave out what `add_guardians` refuses, so that one row cannot stop the import."""
        if person.guardians and not self.can_have_guardians(person, membership):
            reason = "is a guardian" if (membership or person).name else "has no name"
            self.add_warning(person, f"{person} {reason}, so can’t be given a guardian.")
            return []
        guardians = []
        for email, _ in person.guardians:
            stored = self.roster.by_email.get(email)
            if stored is None:
                guardians.append(Contact(email, self.guardian_names[email]))
            elif is_removed(stored):
                self.add_warning(person, f"{email} was removed, so isn’t added as a guardian.")
            elif stored.user_id is None or stored.id in self.roster.guardian_ids_by_dependant:
                self.add_warning(person, f"{stored} is a dependant, so can’t be a guardian.")
            else:
                guardians.append(Contact(email, stored.name))
        return guardians

    def warn_of_same_name(self, dependant: Person) -> None:
        name = dependant.name.casefold()
        if name in self.roster.dependant_names or name in self.new_dependant_names:
            self.add_warning(
                dependant,
                f"This adds a second {dependant}, because the first has other guardians. "
                "If they are one person, put all their guardians in one row.",
            )
        self.new_dependant_names.add(name)

    def plan_new_person(self, person: Person) -> None:
        guardians = self.list_valid_guardians(person, None)
        if guardians and not person.email:
            self.warn_of_same_name(person)
        if person.email or guardians:
            name = person.name or self.guardian_names.get(person.email, "")
            self.register_groups(person.group_names)
            self.plan.new_people.append(replace(person, name=name, guardians=guardians))
        elif person.guardians:
            self.add_error(person, f"{person} needs an e-mail address or another guardian.")
        else:
            self.add_error(person, "The e-mail address is missing. Give theirs or a guardian’s.")

    def list_unlisted_groups(self, person: Person, membership: Membership) -> list[Group]:
        """Return the member's groups that their row omits, other than by a blank cell."""
        listed_keys = {name.casefold() for name in person.group_names}
        filled_columns = set(person.group_names_by_column)
        return [
            group
            for group in filter(None, map(self.roster.groups.get, sorted(membership.group_ids)))
            if group.name.casefold() not in listed_keys
            and filled_columns & self.columns_by_group.get(group.name.casefold(), filled_columns)
        ]

    def is_linked(self, guardian: Contact, membership: Membership) -> bool:
        stored = self.roster.by_email.get(guardian.email)
        return stored is not None and (stored.id, membership.id) in self.roster.links

    def plan_existing_member(self, person: Person, membership: Membership) -> None:
        if person.email and person.email not in self.roster.by_email:
            self.add_warning(
                person, f"{person} is already a member, so {person.email} isn’t invited."
            )
        stored_groups = filter(None, map(self.roster.groups.get, membership.group_ids))
        stored_keys = {group.name.casefold() for group in stored_groups}
        added_names = [name for name in person.group_names if name.casefold() not in stored_keys]
        if added_names and membership.is_guardian_only and not person.is_guardian_only:
            self.add_warning(person, f"{person} stays a guardian only. Change that in Members.")
        guardians = self.list_valid_guardians(person, membership)
        guardians = [guardian for guardian in guardians if not self.is_linked(guardian, membership)]
        unlisted_groups = self.list_unlisted_groups(person, membership)
        self.plan.existing_count += 1
        self.plan.differing_count += bool(added_names or guardians or unlisted_groups)
        self.plan.leaver_counts.update(unlisted_groups)
        removed_groups = [
            group for group in unlisted_groups if self.options.get(get_leave_option_name(group))
        ]
        if self.options.get(UPDATE_OPTION) and (added_names or removed_groups or guardians):
            added_names = self.register_groups(added_names)
            self.plan.changes.append(
                MemberChange(membership, person.name, added_names, removed_groups, guardians)
            )

    def plan_person(self, person: Person) -> None:
        membership = self.roster.find_membership(person)
        if membership is None:
            self.plan_new_person(person)
        elif is_removed(membership):
            self.add_error(person, f"{person} was removed. Use “Add member” to add them again.")
        elif row_number := self.row_numbers_by_member.get(membership):
            self.add_error(person, f"{membership} is also in row {row_number}. Use one row.")
        else:
            self.row_numbers_by_member[membership] = person.row_number
            self.plan_existing_member(person, membership)

    def plan_unlisted_guardians(self, people: list[Person]) -> None:
        """Add each guardian who gains a dependant, and has neither a row nor a membership."""
        guardian_lists = [person.guardians for person in self.plan.new_people]
        guardian_lists += [change.added_guardians for change in self.plan.changes]
        emails = {guardian.email for guardians in guardian_lists for guardian in guardians}
        emails -= {*self.roster.by_email, *(person.email for person in self.plan.new_people)}
        for person in people:
            for email, _ in person.guardians:
                if email in emails:
                    emails.remove(email)
                    name = self.guardian_names[email]
                    guardian = Person(person.row_number, email, name, is_guardian_only=True)
                    self.plan.new_people.append(guardian)


def build_plan(member_list: MemberList, roster: Roster, options: Options) -> ImportPlan:
    shared_addresses = resolve_families(member_list, roster, options)
    planner = ImportPlanner(member_list, roster, options)
    for person in member_list.people:
        planner.plan_person(person)
    planner.plan_unlisted_guardians(member_list.people)
    plan = planner.plan
    plan.shared_addresses = shared_addresses
    plan.errors.sort()
    plan.warnings.sort()
    return plan
