"""A record and its notification as one tuple, which is far cheaper to load than two models."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import QuerySet

from foyer.notifications.models import NotificationRecord


class BellRecord(NamedTuple):
    id: UUID
    read: bool
    concerned_membership_ids: list[UUID]
    notification_id: int
    kind: str
    target_type: str
    target_id: UUID
    parameters: Any
    stored_message: Any
    sent_at: datetime


def select_bell_columns(records: QuerySet[NotificationRecord]) -> QuerySet[NotificationRecord, Any]:
    """Each row holds the arguments of a BellRecord."""
    return records.values_list(
        "id",
        "read",
        "concerned_membership_ids",
        "notification_id",
        "notification__kind",
        "notification__target_type",
        "notification__target_id",
        "notification__parameters",
        "notification__stored_message",
        "notification__sent_at",
        named=True,
    )
