"""Changing and ending memberships."""

from collections.abc import Collection
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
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
from foyer.members.invitations import correct_invited_address, withdraw_address
from foyer.members.messages import (
    enqueue_decline_messages,
    enqueue_guardian_messages,
    enqueue_no_guardian_messages,
    enqueue_removal_messages,
    enqueue_role_messages,
)
from foyer.members.models import Invitation
from foyer.notifications.access_changes import publish_access_change
from foyer.notifications.guardians import remove_dependants_from_records, request_reminder_sync
from foyer.notifications.live import close_member_sockets
from foyer.tenants.models import Guardianship, Leadership, Membership
from foyer.tenants.participation import include_guardians, lock_memberships
from foyer.tenants.queries import (
    list_active_administrators,
    list_active_members,
    list_addressed_memberships,
)
from foyer.tenants.scope import activate_tenant
from foyer.tenants.services import lock_active_tenant

ACCESS_FIELDS = ("role", "group_ids", "is_guardian_only")


def release_inaccessible_rows(membership_ids: Collection[UUID]) -> None:
    """Free what the members and their guardians can no longer use. All access changes end here."""
    membership_ids = include_guardians(membership_ids)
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
        return [*ACCESS_FIELDS, "name", "email"]
    if membership.status == Membership.Status.ACTIVE:
        return [*ACCESS_FIELDS]
    # Another address would give a former member's history to another person.
    return [*ACCESS_FIELDS, "name"] if membership.has_left else [*ACCESS_FIELDS, "name", "email"]


def validate_dependant(membership: Membership) -> None:
    if not membership.name:
        raise ValidationError({"name": "Enter a name."})
    if membership.is_guardian_only:
        raise ValidationError({"is_guardian_only": "A dependant can’t be a guardian."})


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
    email = values.pop("email", None)
    if email == "" and membership.user_id is None:
        withdraw_address(membership)
    elif email is not None:
        correct_invited_address(membership, email)
    save_values(membership, values)
    if membership.user_id is None or membership.guardian_links.exists():
        validate_dependant(membership)
    release_inaccessible_rows([membership.id])


def unlink_relatives(guardianships: QuerySet[Guardianship]) -> set[UUID]:
    """Delete `guardianships`. The caller releases the rows of the returned membership ids."""
    id_pairs = set(guardianships.values_list("guardian_id", "dependant_id"))
    if not id_pairs:
        return set()
    enqueue_guardian_messages(guardianships, has_ended=True)
    guardianships.delete()
    remove_dependants_from_records(id_pairs)
    request_reminder_sync({guardian_id for guardian_id, _ in id_pairs})
    relative_ids = {membership_id for id_pair in id_pairs for membership_id in id_pair}
    relatives = list_active_members(relative_ids)
    enqueue_no_guardian_messages(relatives.filter(user=None, guardian_links=None))
    return relative_ids


@transaction.atomic
def delete_guardianships(guardianships: QuerySet[Guardianship]) -> None:
    """A dependant who has no user loses their replies and bookings with their last guardian."""
    lock_active_tenant()
    release_inaccessible_rows(unlink_relatives(guardianships))


def record_last_guardians(ending_ids: Collection[UUID]) -> None:
    """Set `last_guardian_ids` of the dependants who lose every guardian when `ending_ids` end."""
    links = Guardianship.objects.filter(
        dependant_id=OuterRef("id"), guardian__status=Membership.Status.ACTIVE
    )
    is_ending = Q(guardian_id__in=ending_ids) | Q(dependant_id__in=ending_ids)
    dependants = Membership.objects.filter(
        Exists(links.filter(is_ending)), ~Exists(links.exclude(is_ending)), user=None
    )
    dependants.update(last_guardian_ids=ArraySubquery(links.values("guardian_id")))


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
    record_last_guardians(active_ids)
    rows.update(
        status=Membership.Status.REMOVED,
        role=Membership.Role.MEMBER,
        group_ids=[],
        invited_user=None,
        invite_code_hash="",
    )
    Invitation.objects.filter(membership_id__in=membership_ids).delete()
    Leadership.objects.filter(membership_id__in=membership_ids).delete()
    delete_feeds(active_ids)
    guardianships = Guardianship.objects.filter(
        Q(guardian_id__in=membership_ids) | Q(dependant_id__in=membership_ids)
    )
    relative_ids = unlink_relatives(guardianships)
    # One call locks every membership before any event, which prevents a deadlock with an RSVP.
    release_inaccessible_rows({*active_ids, *relative_ids})
    close_member_sockets(active_ids)


@transaction.atomic
def remove_memberships(memberships: QuerySet[Membership]) -> None:
    check_administrator_remains(memberships)
    enqueue_removal_messages(memberships)
    end_memberships(memberships)


def remove_membership(membership: Membership) -> None:
    remove_memberships(Membership.objects.filter(id=membership.id))


def decline_invitation(user: User, membership_id: UUID) -> None:
    """End an invited membership of `user` and notify its administrators. Idempotent."""
    tenant = get_object_or_404(list_addressed_memberships(user), id=membership_id).tenant
    with activate_tenant(tenant.id), transaction.atomic():
        lock_active_tenant()
        memberships = Membership.objects.filter(id=membership_id)
        membership = lock_row(
            memberships.filter(Q(user=user) | Q(invited_user=user)), membership_id
        )
        if membership.invited_user_id:
            enqueue_decline_messages(tenant, membership)
            withdraw_address(membership)
        elif membership.status == Membership.Status.ACTIVE:
            raise ConflictError("already_joined", _("You have already accepted this invitation."))
        elif membership.status == Membership.Status.INVITED:
            end_memberships(memberships)
            enqueue_decline_messages(tenant, membership)
