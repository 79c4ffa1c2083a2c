"""Adding dependants and guardians. services.py ends guardianships."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import F, Q

from foyer.accounts.models import DISPLAY_NAME_MAX_LENGTH, normalize_name
from foyer.core.validators import validate_text
from foyer.core.writes import Values, attribute_errors_to
from foyer.members.invitations import Invitee, invite_member
from foyer.members.messages import enqueue_guardian_messages
from foyer.members.services import delete_guardianships, update_membership
from foyer.notifications.access_changes import publish_access_change
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.models.membership import validate_group_ids
from foyer.tenants.models.scoped import INVALID_CHOICE_MESSAGE
from foyer.tenants.participation import lock_memberships
from foyer.tenants.services import lock_active_tenant


@dataclass(frozen=True)
class Dependant:
    name: str
    guardian_ids: Collection[UUID]
    group_ids: list[UUID] = field(default_factory=list)


def validate_relatives(guardian_ids: set[UUID], dependant_ids: set[UUID]) -> None:
    members = Membership.objects.exclude(status=Membership.Status.REMOVED)
    all_ids = guardian_ids | dependant_ids
    if members.filter(id__in=all_ids).count() < len(all_ids):
        raise ValidationError(INVALID_CHOICE_MESSAGE, code="invalid_choice")
    is_guardian = Q(id__in=guardian_ids) | Q(dependant_links__isnull=False)
    is_dependant = Q(id__in=dependant_ids) | Q(guardian_links__isnull=False)
    if member := members.filter(is_guardian, is_dependant, id__in=all_ids).first():
        raise ValidationError(f"{member} can’t be a guardian and also have one.")
    if member := members.filter(id__in=guardian_ids, user=None).first():
        raise ValidationError(f"{member} needs a sign-in to be a guardian.")
    if member := members.filter(id__in=dependant_ids, is_guardian_only=True).first():
        raise ValidationError(f"{member} is listed as a guardian only, so can’t have one.")
    if member := members.filter(id__in=dependant_ids, name="").first():
        raise ValidationError(f"Enter a name for {member}, so that their guardians can see it.")


@transaction.atomic
def add_guardians(guardian_ids_by_dependant: Mapping[UUID, Collection[UUID]]) -> None:
    """Create the guardianships that do not exist yet.

    A dependant who has never joined becomes active, so that their guardians can act for them.
    Their own invitation stays open.
    """
    lock_active_tenant()
    id_pairs = {
        (guardian_id, dependant_id)
        for dependant_id, guardian_ids in guardian_ids_by_dependant.items()
        for guardian_id in guardian_ids
    }
    stored_links = Guardianship.objects.filter(dependant_id__in=guardian_ids_by_dependant)
    id_pairs -= set(stored_links.values_list("guardian_id", "dependant_id"))
    dependant_ids = {dependant_id for _, dependant_id in id_pairs}
    with attribute_errors_to("guardians"):
        validate_relatives({guardian_id for guardian_id, _ in id_pairs}, dependant_ids)
    links = Guardianship.objects.bulk_create(
        Guardianship(guardian_id=guardian_id, dependant_id=dependant_id)
        for guardian_id, dependant_id in id_pairs
    )
    Membership.objects.filter(
        id__in=dependant_ids,
        status=Membership.Status.INVITED,
        role=Membership.Role.MEMBER,
        has_left=False,
    ).update(status=Membership.Status.ACTIVE, invited_user=F("user"), user=None)
    Membership.objects.filter(id__in=dependant_ids, last_guardian_ids__len__gt=0).update(
        last_guardian_ids=[]
    )
    new_links = Guardianship.objects.filter(id__in=[link.id for link in links])
    enqueue_guardian_messages(new_links, has_ended=False)
    publish_access_change(dependant_ids)


@transaction.atomic
def set_guardians(dependant_id: UUID, guardian_ids: Collection[UUID]) -> None:
    # Add first, so that replacing the only guardian releases nothing.
    add_guardians({dependant_id: guardian_ids})
    links = Guardianship.objects.filter(dependant_id=dependant_id)
    delete_guardianships(links.exclude(guardian_id__in=guardian_ids))


def build_dependant(dependant: Dependant) -> Membership:
    name = normalize_name(dependant.name)
    if not name:
        raise ValidationError({"name": "Enter a name."})
    with attribute_errors_to("name"):
        validate_text(name, DISPLAY_NAME_MAX_LENGTH)
    if not dependant.guardian_ids:
        raise ValidationError({"guardians": "A member with no e-mail address needs a guardian."})
    return Membership(name=name, status=Membership.Status.ACTIVE, group_ids=dependant.group_ids)


@transaction.atomic
def create_dependants(dependants: Sequence[Dependant]) -> list[Membership]:
    """Create active members with no sign-in, and return them in the order of `dependants`."""
    lock_active_tenant()
    with attribute_errors_to("group_ids"):
        validate_group_ids([id for dependant in dependants for id in dependant.group_ids])
    memberships = Membership.objects.bulk_create(map(build_dependant, dependants))
    add_guardians(
        {
            membership.id: dependant.guardian_ids
            for membership, dependant in zip(memberships, dependants, strict=True)
        }
    )
    return memberships


@transaction.atomic
def add_member(invitee: Invitee, guardian_ids: Collection[UUID]) -> Membership:
    """Invite `invitee`, or create a dependant with no sign-in if its `email` is empty."""
    if invitee.email:
        membership = invite_member(invitee)
        add_guardians({membership.id: guardian_ids})
        return membership
    if not guardian_ids:
        raise ValidationError({"email": "Enter an e-mail address, or choose a guardian below."})
    [membership] = create_dependants([Dependant(invitee.name, guardian_ids, invitee.group_ids)])
    # This refuses the values that need a sign-in.
    update_membership(
        membership.id, {"role": invitee.role, "is_guardian_only": invitee.is_guardian_only}
    )
    return membership


@transaction.atomic
def update_member(membership_id: UUID, changes: Values, guardian_ids: Collection[UUID]) -> None:
    lock_active_tenant()
    # Otherwise set_guardians would lock new guardians after update_membership has locked events.
    lock_memberships(guardian_ids)
    update_membership(membership_id, changes)
    set_guardians(membership_id, guardian_ids)
