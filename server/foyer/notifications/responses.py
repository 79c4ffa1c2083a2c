from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page


class NotificationResponse(ApiStruct):
    """`kind` and `targetType` are open sets: an app must accept values that it does not know."""

    id: UUID
    tenant_id: UUID
    kind: str
    title: str
    body: str
    target_type: str
    target_id: UUID
    read: bool
    sent_at: datetime


NOTIFICATION_COLUMNS = NotificationResponse.__struct_fields__


class NotificationPage(Page):
    results: list[NotificationResponse]
    unread_count: int


class NotificationPreferenceResponse(ApiStruct):
    kind: str
    is_time_critical: bool
    is_enabled: bool


class NotificationPreferencePage(Page):
    results: list[NotificationPreferenceResponse]
