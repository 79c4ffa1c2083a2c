"""Whom a move or a cancellation concerns, and how urgently it reaches each member."""

from collections.abc import Collection
from dataclasses import replace
from datetime import datetime, timedelta, tzinfo
from uuid import UUID

from django.utils import timezone

from foyer.notifications.kinds import NotificationKind, ParametersT
from foyer.notifications.recipients import Recipients
from foyer.notifications.services import notify_recipients

URGENCY_WINDOW = timedelta(hours=48)


def is_on_another_day(start: datetime, previous_start: datetime, zone: tzinfo) -> bool:
    return timezone.localdate(start, zone) != timezone.localdate(previous_start, zone)


def notify_plan_change(
    recipients: Recipients,
    kind: NotificationKind[ParametersT],
    target_id: UUID,
    parameters: ParametersT,
    *,
    attendee_ids: Collection[UUID],
    starts_at: datetime,
) -> None:
    """The change is urgent where it concerns `attendee_ids`, and within URGENCY_WINDOW for all."""
    attendee_recipients: Recipients = {}
    other_recipients: Recipients = {}
    for recipient_id, concerned_ids in recipients.items():
        if any(id in attendee_ids for id in concerned_ids or [recipient_id]):
            attendee_recipients[recipient_id] = concerned_ids
        else:
            other_recipients[recipient_id] = concerned_ids
    notify_recipients(attendee_recipients, kind, target_id, parameters)
    other_kind = replace(kind, is_urgent=starts_at - timezone.now() <= URGENCY_WINDOW)
    notify_recipients(other_recipients, other_kind, target_id, parameters)
