"""The tenant's stored members, indexed for comparison with a member list."""

from collections import defaultdict
from uuid import UUID

from foyer.accounts.models import User
from foyer.members.importing.parsing import Person
from foyer.tenants.models import Group, Guardianship, Membership


def is_removed(membership: Membership) -> bool:
    return membership.status == Membership.Status.REMOVED


class Roster:
    """Loads memberships of every status, guardianships and groups.

    No query joins, because PostgreSQL may have no statistics yet on the rows of a recent import.
    """

    def __init__(self) -> None:
        self.groups = Group.objects.in_bulk()
        rows = Membership.objects.order_by("created_at", "id")
        user_ids = {row.id: row.user_id or row.invited_user_id for row in rows}
        users = User.objects.filter(id__in=list(filter(None, user_ids.values())))
        account_emails: dict[UUID | None, str] = dict(users.values_list("id", "email"))
        # Current members come last, so that they replace removed ones in each index.
        memberships = sorted(rows, key=is_removed, reverse=True)
        # The two addresses differ if the account's changed while the membership was not active.
        self.by_email: dict[str, Membership] = {
            email: membership
            for membership in memberships
            for email in (membership.email, account_emails.get(user_ids[membership.id]))
            if email
        }
        self.links = set(Guardianship.objects.values_list("guardian_id", "dependant_id"))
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
