"""Who may hold a reply or a booking, and who may act for them."""

from collections.abc import Collection
from uuid import UUID

from django.core.exceptions import PermissionDenied
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.http import Http404
from django.utils.translation import gettext as _

from foyer.tenants.models import Guardianship, Membership


def list_participants() -> QuerySet[Membership]:
    """Return the active members in their own right who have a user or a guardian."""
    has_guardian = Exists(Guardianship.objects.filter(dependant_id=OuterRef("id")))
    return Membership.objects.filter(
        Q(user__isnull=False) | has_guardian,
        status=Membership.Status.ACTIVE,
        is_guardian_only=False,
    )


def build_access_filter(audience_relation: str) -> Q:
    """Match rows whose `membership` is a participant in the audience of `audience_relation`."""
    audience = f"{audience_relation}__audience_group_ids"
    participant = list_participants().filter(id=OuterRef("membership_id"))
    is_in_group = Exists(participant.filter(group_ids__overlap=OuterRef(audience)))
    return (Q(**{audience: []}) & Exists(participant)) | is_in_group


def lock_participant(membership: Membership) -> None:
    """Lock `membership` until commit and reload its groups, or raise PermissionDenied.

    Call it first in every write that takes capacity. A concurrent change of access then either
    commits first and is seen here, or waits and releases what was written.
    """
    participants = list_participants().filter(id=membership.id).select_for_update(no_key=True)
    try:
        membership.group_ids = participants.values_list("group_ids", flat=True).get()
    except Membership.DoesNotExist:
        raise PermissionDenied(_("Only members can take part.")) from None


def lock_memberships(membership_ids: Collection[UUID]) -> None:
    """Wait for the writes that hold `lock_participant`. Call it before locking any event."""
    memberships = Membership.objects.filter(id__in=membership_ids).order_by("id")
    list(memberships.select_for_update(no_key=True).values_list("id"))


def require_acting_for(actor: Membership, membership: Membership) -> None:
    """Raise Http404 unless `actor` is `membership` or one of its guardians."""
    if actor != membership and not membership.guardian_links.filter(guardian=actor).exists():
        raise Http404
