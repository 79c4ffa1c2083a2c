"""The stored members that a member list can refer to, indexed for comparison with it."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cached_property
from uuid import UUID

from django.db.models import Q

from foyer.accounts.models import User
from foyer.members.importing.parsing import Person
from foyer.tenants.models import Group, Guardianship, Membership


def is_removed(membership: Membership) -> bool:
    return membership.status == Membership.Status.REMOVED


def load_candidates(emails: Collection[str], user_ids: Collection[UUID | None]) -> list[Membership]:
    """Return the owners of `emails` and `user_ids`, their dependants, and those with no contact."""
    is_listed = Q(email__in=emails) | Q(user__any=user_ids) | Q(invited_user__any=user_ids)
    listed_ids = list(Membership.objects.filter(is_listed).values_list("id", flat=True))
    dependant_ids = Guardianship.objects.values_list("dependant_id", flat=True)
    related_ids = [*listed_ids, *dependant_ids.filter(guardian__any=listed_ids)]
    has_no_contact = Q(email="") & ~Q(id__in=dependant_ids)
    memberships = Membership.objects.filter(Q(id__any=related_ids) | has_no_contact)
    return list(memberships.order_by("created_at", "id"))


class Roster:
    """Loads the groups, and the memberships of every status that `people` can match.

    No query joins, because PostgreSQL may have no statistics yet on the rows of a recent import.
    """

    def __init__(self, people: Sequence[Person]) -> None:
        self.groups = Group.objects.in_bulk()
        emails = {person.email for person in people if person.email}
        emails.update(guardian.email for person in people for guardian in person.guardians)
        users = User.objects.filter(email__in=emails)
        account_emails: dict[UUID | None, str] = dict(users.values_list("id", "email"))
        rows = load_candidates(emails, account_emails.keys())
        user_ids = {row.id: row.user_id or row.invited_user_id for row in rows}
        # Current members come last, so that they replace removed ones in each index.
        memberships = sorted(rows, key=is_removed, reverse=True)
        # The two addresses differ if the account's changed while the membership was not active.
        self.by_email: dict[str, Membership] = {
            email: membership
            for membership in memberships
            for email in (membership.email, account_emails.get(user_ids[membership.id]))
            if email
        }
        row_ids = [row.id for row in rows]
        links = Guardianship.objects.filter(Q(guardian__any=row_ids) | Q(dependant__any=row_ids))
        self.links = set(links.values_list("guardian_id", "dependant_id"))
        self.guardian_ids = {guardian_id for guardian_id, _ in self.links}
        self.guardian_ids_by_dependant: dict[UUID, list[UUID | None]] = defaultdict(list)
        for guardian_id, dependant_id in self.links:
            self.guardian_ids_by_dependant[dependant_id].append(guardian_id)
        # The guardian is None for a member who has neither a guardian nor an address.
        self.by_guardian_and_name: dict[tuple[UUID | None, str], Membership] = {
            (guardian_id, membership.name.casefold()): membership
            for membership in memberships
            for guardian_id in self.guardian_ids_by_dependant.get(membership.id, [None])
            if guardian_id or not membership.email
        }

    @cached_property
    def dependant_names(self) -> set[str]:
        """The case-folded names of all members who have a guardian or no address."""
        is_dependant = Q(email="") | Q(id__in=Guardianship.objects.values("dependant_id"))
        names = Membership.objects.filter(is_dependant).values_list("name", flat=True)
        return set(map(str.casefold, names))

    def find_dependant(self, guardian_email: str, name: str) -> Membership | None:
        guardian = self.by_email.get(guardian_email)
        return self.by_guardian_and_name.get((guardian.id, name.casefold())) if guardian else None

    def find_membership(self, person: Person) -> Membership | None:
        """Match by address, or else by name among the dependants of the person's guardians."""
        if person.email in self.by_email:
            return self.by_email[person.email]
        for guardian in person.guardians:
            if dependant := self.find_dependant(guardian.email, person.name):
                return dependant
        if person.email or not person.name:
            return None
        return self.by_guardian_and_name.get((None, person.name.casefold()))
