"""How urgently a move or a cancellation reaches each member."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from foyer.notifications.kinds import NotificationKind, ParametersT
from foyer.notifications.services import notify_members
from foyer.tenants.models import Membership

URGENCY_WINDOW = timedelta(hours=48)


def notify_plan_change(
    members: QuerySet[Membership],
    kind: NotificationKind[ParametersT],
    target_id: UUID,
    parameters: ParametersT,
    *,
    attendee_ids: Collection[UUID],
    starts_at: datetime,
) -> None:
    """The change is urgent for `attendee_ids`, and within URGENCY_WINDOW for all `members`."""
    notify_members(members.filter(id__in=attendee_ids), kind, target_id, parameters)
    other_kind = replace(kind, is_urgent=starts_at - timezone.now() <= URGENCY_WINDOW)
    notify_members(members.exclude(id__in=attendee_ids), other_kind, target_id, parameters)
