"""Keeps notifications true when they quote a row other than their target, such as an action item.

Text of the target itself needs none of this, because `delivery` reads it from the target.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

import msgspec
from django.db.models import QuerySet

from foyer.notifications.live import publish_bell_change
from foyer.notifications.models import Notification, NotificationRecord

# No row has this id, so a notification with this target is no longer available to any reader.
WITHDRAWN_TARGET_ID = UUID(int=0)


def filter_by_parameters(
    notifications: QuerySet[Notification], **values: Any
) -> list[Notification]:
    """Parameters are encrypted, so this loads all of `notifications`."""
    expected_items = msgspec.to_builtins(values).items()
    return [row for row in notifications if expected_items <= (row.parameters or {}).items()]


def save_corrections(notifications: Sequence[Notification]) -> None:
    for notification in notifications:
        notification.save(update_fields=["parameters", "target_id"])
    records = NotificationRecord.objects.filter(notification__in=notifications)
    if membership_ids := set(records.values_list("membership_id", flat=True)):
        publish_bell_change(membership_ids)


def correct_parameters(notifications: Sequence[Notification], **values: str) -> None:
    for notification in notifications:
        notification.parameters |= values
    save_corrections(notifications)


def withdraw_notifications(notifications: Sequence[Notification]) -> None:
    """They then read "No longer available.", and their pending pushes and e-mails are dropped."""
    for notification in notifications:
        notification.target_id = WITHDRAWN_TARGET_ID
    save_corrections(notifications)
