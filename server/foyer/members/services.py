"""Changing and ending memberships."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from foyer.accounts.models import User
from foyer.bookings.services import release_inaccessible_bookings
from foyer.calendar_feed.services import delete_feeds
from foyer.challenges.releases import release_inaccessible_participants
from foyer.core.errors import ConflictError
from foyer.core.writes import (
    Values,
    lock_row,
    require_field_names,
    save_values,
)
from foyer.events.services import release_inaccessible_rsvps
from foyer.meetings.services import release_inaccessible_responses
from foyer.members.invitations import correct_invited_address
from foyer.members.messages import (
    enqueue_decline_messages,
    enqueue_removal_messages,
    enqueue_role_messages,
)
from foyer.members.models import Invitation
from foyer.notifications.access_changes import publish_access_change
from foyer.notifications.live import close_member_sockets
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.participation import lock_memberships
from foyer.tenants.queries import list_active_administrators, list_user_memberships
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import lock_active_tenant

ACCESS_FIELDS = ("role", "group_ids", "is_guardian_only")


def release_inaccessible_rows(membership_ids: Collection[UUID]) -> None:
    """Free what these members can no longer use. Every loss of a member's access ends here."""
    lock_memberships(membership_ids)
    release_inaccessible_rsvps(membership_ids)
    release_inaccessible_responses(membership_ids)
    release_inaccessible_bookings(membership_ids)
    release_inaccessible_participants(membership_ids)
    publish_access_change(membership_ids)


def check_administrator_remains(memberships: QuerySet[Membership]) -> None:
    """Call inside the transaction that removes or demotes `memberships`."""
    lock_active_tenant()
    administrators = list_active_administrators()
    administrator = administrators.first()
    if administrator and not administrators.exclude(id__in=memberships.values("id")).exists():
        raise ConflictError(
            "last_administrator",
            f"{administrator} is the last administrator. "
            "First make another member who has joined an administrator.",
        )


def list_editable_fields(membership: Membership) -> list[str]:
    """The name and address of a member who has joined with an account are theirs to change."""
    if membership.user_id is None:
        return [*ACCESS_FIELDS, "name"]
    if membership.status == Membership.Status.ACTIVE:
        return [*ACCESS_FIELDS]
    # Another address would give a former member's history to another person.
    return [*ACCESS_FIELDS, "name"] if membership.has_left else [*ACCESS_FIELDS, "name", "email"]


@transaction.atomic
def update_membership(membership_id: UUID, changes: Values) -> None:
    lock_active_tenant()
    current_members = Membership.objects.exclude(status=Membership.Status.REMOVED)
    membership = lock_row(current_members, membership_id)
    require_field_names(changes, list_editable_fields(membership))
    if changes.get("role") == Membership.Role.MEMBER:
        check_administrator_remains(current_members.filter(id=membership_id))
    if changes.get("role", membership.role) != membership.role:
        enqueue_role_messages(current_members.filter(id=membership_id), changes["role"])
    values = dict(changes)
    if "email" in values:
        correct_invited_address(membership, values.pop("email"))
    save_values(membership, values)
    release_inaccessible_rows([membership.id])


@transaction.atomic
def delete_guardianships(guardianships: QuerySet[Guardianship]) -> None:
    """A dependant who has no user loses their replies and bookings with their last guardian."""
    lock_active_tenant()
    dependant_ids = set(guardianships.values_list("dependant_id", flat=True))
    guardianships.delete()
    release_inaccessible_rows(dependant_ids)


@transaction.atomic
def end_memberships(memberships: QuerySet[Membership]) -> None:
    """End the memberships. Their rows stay, so past submissions and visits keep their author."""
    lock_active_tenant()
    membership_ids = list(memberships.values_list("id", flat=True))
    lock_memberships(membership_ids)
    rows = Membership.objects.filter(id__in=membership_ids)
    # Only these have history, sockets, or anything to release.
    active_ids = list(rows.filter(status=Membership.Status.ACTIVE).values_list("id", flat=True))
    Membership.objects.filter(id__in=active_ids).update(has_left=True)
    rows.update(
        status=Membership.Status.REMOVED,
        role=Membership.Role.MEMBER,
        group_ids=[],
        invite_code_hash="",
    )
    Invitation.objects.filter(membership_id__in=membership_ids).delete()
    delete_feeds(active_ids)
    guardianships = Guardianship.objects.filter(
        Q(guardian_id__in=membership_ids) | Q(dependant_id__in=membership_ids)
    )
    dependant_ids = list(guardianships.values_list("dependant_id", flat=True))
    guardianships.delete()
    # One call locks every membership before any event, which prevents a deadlock with an RSVP.
    release_inaccessible_rows({*active_ids, *dependant_ids})
    close_member_sockets(active_ids)


@transaction.atomic
def remove_memberships(memberships: QuerySet[Membership]) -> None:
    check_administrator_remains(memberships)
    enqueue_removal_messages(memberships)
    end_memberships(memberships)


def remove_membership(membership: Membership) -> None:
    remove_memberships(Membership.objects.filter(id=membership.id))


def decline_invitation(user: User, membership_id: UUID) -> None:
    """End an invited membership of `user` and tell its administrators. Idempotent."""
    tenant = get_object_or_404(list_user_memberships(user), id=membership_id).tenant
    with activate_tenant(tenant.id), transaction.atomic():
        lock_active_tenant()
        memberships = Membership.objects.filter(user=user)
        membership = lock_row(memberships, membership_id)
        if membership.status == Membership.Status.ACTIVE:
            raise ConflictError("already_joined", _("You have already accepted this invitation."))
        if membership.status == Membership.Status.INVITED:
            end_memberships(memberships)
            enqueue_decline_messages(tenant, membership)
