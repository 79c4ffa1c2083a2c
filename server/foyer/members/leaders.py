"""Who leads a group."""

from collections.abc import Collection
from uuid import UUID

from django.core.exceptions import ValidationError
from django.db import transaction
from django.db.models import QuerySet

from foyer.core.writes import lock_row
from foyer.members.messages import enqueue_leadership_messages
from foyer.tenants.models import Group, Leadership, Membership
from foyer.tenants.services import lock_active_tenant


def list_leader_candidates() -> QuerySet[Membership]:
    return Membership.objects.filter(status=Membership.Status.ACTIVE, user__isnull=False)


@transaction.atomic
def set_group_leaders(group_id: UUID, membership_ids: Collection[UUID]) -> None:
    lock_active_tenant()
    group = lock_row(Group.objects.all(), group_id)
    leaders = list_leader_candidates().filter(id__in=membership_ids)
    if leaders.count() < len(set(membership_ids)):
        raise ValidationError({"leaders": "A leader must have joined with their own sign-in."})

    former_leaders = Membership.objects.filter(leaderships__group=group).exclude(id__in=leaders)
    enqueue_leadership_messages(former_leaders, group, has_ended=True)
    group.leaderships.exclude(membership__in=leaders).delete()

    new_leaders = leaders.exclude(leaderships__group=group)
    enqueue_leadership_messages(new_leaders, group, has_ended=False)
    Leadership.objects.bulk_create(Leadership(membership=row, group=group) for row in new_leaders)
