"""Reminding an item's audience and inviting it again, each at most once in FOLLOW_UP_INTERVAL."""

from datetime import datetime, timedelta

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from foyer.core.errors import ConflictError
from foyer.members.invitations import resend_invitations
from foyer.organising.audiences.base import NOT_JOINED, PENDING, Audience
from foyer.organising.formatting import format_relative_time
from foyer.organising.models import FollowUp
from foyer.tenants.models import Guardianship, Membership
from foyer.tenants.services import lock_active_tenant

FOLLOW_UP_INTERVAL = timedelta(days=1)


def load_sent_times(audience: Audience) -> dict[str, datetime]:
    """Return when each FollowUp.Kind was last sent."""
    return dict(FollowUp.objects.filter(item_id=audience.item.id).values_list("kind", "sent_at"))


def is_repeatable(sent_at: datetime) -> bool:
    return timezone.now() - sent_at >= FOLLOW_UP_INTERVAL


def record_follow_up(audience: Audience, kind: FollowUp.Kind) -> None:
    """Raise ConflictError unless `kind` may be sent now. Of two concurrent calls, one waits."""
    if not audience.is_open:
        raise ConflictError("item_closed", "Members can’t answer this now.")
    lock_active_tenant()
    sent_at = load_sent_times(audience).get(kind)
    if sent_at and not is_repeatable(sent_at):
        detail = f"That was already sent {format_relative_time(sent_at)}. Once a day is the limit."
        raise ConflictError("already_sent", detail)
    values = {"sent_at": timezone.now()}
    FollowUp.objects.update_or_create(item_id=audience.item.id, kind=kind, defaults=values)


@transaction.atomic
def remind_pending_members(audience: Audience) -> int:
    """Return the number of members whom the reminder concerns."""
    record_follow_up(audience, FollowUp.Kind.REMINDER)
    members = audience.list_members_with(PENDING)
    member_count = members.count()
    if member_count == 0:
        raise ConflictError("no_recipients", "Nobody is left to remind.")
    audience.notify_pending(members)
    return member_count


def list_invitees(audience: Audience) -> QuerySet[Membership]:
    """Return the members who have not joined, and the guardians who would answer for them."""
    member_ids = audience.list_members_with(NOT_JOINED).values("id")
    is_invitee = Q(id__in=member_ids)
    if not audience.is_personal:
        guardianships = Guardianship.objects.filter(dependant_id__in=member_ids)
        is_invitee |= Q(id__in=guardianships.values("guardian_id"))
    # An invitation that an import deferred waits for an administrator.
    return Membership.objects.filter(is_invitee, invitation__isnull=False)


@transaction.atomic
def reinvite_members(audience: Audience) -> int:
    """Return the number of invitations that are queued."""
    record_follow_up(audience, FollowUp.Kind.INVITATION)
    invitation_count = resend_invitations(list_invitees(audience))
    if invitation_count == 0:
        detail = "Nobody here has been invited yet. An administrator can do that in Members."
        raise ConflictError("no_recipients", detail)
    return invitation_count
