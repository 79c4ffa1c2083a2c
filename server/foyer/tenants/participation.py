"""Who may hold a reply or a booking, and who may act for them."""

from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from django.core.exceptions import PermissionDenied
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.http import Http404
from django.utils.translation import gettext as _

from foyer.tenants.models import Guardianship, Membership


def list_represented_members() -> QuerySet[Membership]:
    """Return the active members who have a user or a guardian, with a row per guardian."""
    return Membership.objects.filter(
        Q(user__isnull=False) | Q(guardian_links__isnull=False), status=Membership.Status.ACTIVE
    )


def list_participants() -> QuerySet[Membership]:
    """Return the rows of `list_represented_members` that are members in their own right."""
    return list_represented_members().filter(is_guardian_only=False)


def include_guardians(membership_ids: Iterable[UUID]) -> set[UUID]:
    ids = set(membership_ids)
    guardianships = Guardianship.objects.filter(dependant_id__any=ids)
    return ids.union(guardianships.values_list("guardian_id", flat=True))


def build_owner_filter(
    owners: QuerySet[Membership], group_paths: Sequence[str], audience_relation: str
) -> Q:
    """Match rows whose `membership` is among `owners` and has a group of the audience."""
    audience = f"{audience_relation}__audience_group_ids"
    owner = owners.filter(id=OuterRef("membership_id"))
    is_in_group = Q()
    for path in group_paths:
        is_in_group |= Q(**{f"{path}__overlap": OuterRef(audience)})
    return (Q(**{audience: []}) & Exists(owner)) | Exists(owner.filter(is_in_group))


def build_access_filter(audience_relation: str) -> Q:
    """Match rows whose `membership` is a participant in the audience of `audience_relation`."""
    return build_owner_filter(list_participants(), ["group_ids"], audience_relation)


def build_visibility_filter(audience_relation: str) -> Q:
    """Match rows whose `membership` sees `audience_relation`, if only through a dependant."""
    group_paths = ["group_ids", "dependant_links__dependant__group_ids"]
    return build_owner_filter(list_represented_members(), group_paths, audience_relation)


def lock_membership(membership: Membership, permitted_members: QuerySet[Membership]) -> None:
    """Lock `membership` until commit and reload its access, or raise PermissionDenied.

    A concurrent change of access then either commits first and is seen here, or waits and
    releases what was written.
    """
    members = permitted_members.filter(id=membership.id).select_for_update(of=["self"], no_key=True)
    rows = members.values_list("group_ids", "guardian_links__guardian_id")
    if not rows:
        raise PermissionDenied(_("Only members can take part."))
    membership.group_ids = rows[0][0]
    membership.guardian_ids = [guardian_id for _, guardian_id in rows if guardian_id]
    if vars(membership).get("dependants"):
        del membership.dependants


def lock_participant(membership: Membership) -> None:
    """Call it first in every write that takes capacity."""
    lock_membership(membership, list_participants())


def lock_memberships(membership_ids: Collection[UUID]) -> None:
    """Wait for the writes that hold `lock_membership`. Call it before locking any event."""
    memberships = Membership.objects.filter(id__in=membership_ids).order_by("id")
    list(memberships.select_for_update(no_key=True).values_list("id"))


def require_acting_for(actor: Membership, membership: Membership) -> None:
    """Raise Http404 unless `actor` is `membership` or one of its guardians."""
    if actor != membership and not membership.guardian_links.filter(guardian=actor).exists():
        raise Http404
