"""Changing and ending memberships."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from foyer.bookings.services import release_inaccessible_bookings
from foyer.core.errors import ConflictError
from foyer.core.writes import (
    Values,
    lock_row,
    require_field_names,
    save_values,
)
from foyer.events.services import release_inaccessible_rsvps
from foyer.meetings.services import release_inaccessible_responses
from foyer.members.models import Invitation
from foyer.notifications.live import close_member_sockets
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.services import lock_active_tenant

ACCESS_FIELDS = ("role", "group_ids", "is_guardian_only")


def release_inaccessible_rows(membership_ids: Collection[UUID]) -> None:
    """Free what these members can no longer use. Every loss of a member's access ends here."""
    release_inaccessible_rsvps(membership_ids)
    release_inaccessible_responses(membership_ids)
    release_inaccessible_bookings(membership_ids)


def check_not_last_administrator(membership: Membership) -> None:
    """Call inside the transaction that removes or demotes `membership`."""
    lock_active_tenant()
    administrator_ids = Membership.objects.filter(
        role=Membership.Role.ADMIN, status=Membership.Status.ACTIVE
    ).values_list("id", flat=True)
    if list(administrator_ids) == [membership.id]:
        raise ConflictError(
            "last_administrator",
            f"{membership} is the last administrator. "
            "First make another member who has joined an administrator.",
        )


def list_editable_fields(membership: Membership) -> list[str]:
    """The name of a member who has joined with an account is theirs to change."""
    has_joined = membership.status == Membership.Status.ACTIVE and membership.user_id is not None
    return [*ACCESS_FIELDS] if has_joined else [*ACCESS_FIELDS, "name"]


@transaction.atomic
def update_membership(membership_id: UUID, changes: Values) -> None:
    lock_active_tenant()
    current_members = Membership.objects.exclude(status=Membership.Status.REMOVED)
    membership = lock_row(current_members, membership_id)
    require_field_names(changes, list_editable_fields(membership))
    if changes.get("role") == Membership.Role.MEMBER:
        check_not_last_administrator(membership)
    save_values(membership, changes)
    release_inaccessible_rows([membership.id])


@transaction.atomic
def delete_guardianships(guardianships: QuerySet[Guardianship]) -> None:
    """A dependant who has no user loses their replies and bookings with their last guardian."""
    lock_active_tenant()
    dependant_ids = set(guardianships.values_list("dependant_id", flat=True))
    guardianships.delete()
    release_inaccessible_rows(dependant_ids)


@transaction.atomic
def end_membership(membership: Membership) -> None:
    """End the membership. Its row stays, so past submissions and visits keep their author."""
    lock_active_tenant()
    membership.status = Membership.Status.REMOVED
    membership.role = Membership.Role.MEMBER
    membership.group_ids = []
    membership.invite_code_hash = ""
    membership.save(update_fields=["status", "role", "group_ids", "invite_code_hash"])
    Invitation.objects.filter(membership=membership).delete()
    release_inaccessible_rows([membership.id])
    is_linked = Q(guardian=membership) | Q(dependant=membership)
    delete_guardianships(Guardianship.objects.filter(is_linked))
    close_member_sockets(membership)


@transaction.atomic
def remove_membership(membership: Membership) -> None:
    check_not_last_administrator(membership)
    end_membership(membership)
