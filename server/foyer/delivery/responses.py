from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.delivery.domains import is_answerable, is_cancellation
from foyer.delivery.invitations import BellEventResponse, BellMeetingResponse
from foyer.delivery.rendering import BellEntry
from foyer.notifications.kinds import PreferenceGroup


class NotificationResponse(ApiStruct):
    """`kind` and `targetType` are open sets: an app must accept values that it does not know.

    `concernedMembershipIds` is empty when the notification concerns only the reader.
    With `isWithdrawn`, the reader can no longer open the target, and the text does not name it.
    With `isCancellation`, the text stays when the target is withdrawn.
    `otherDateCount` is the number of later events that the notification also concerns.
    An invitation or a reminder to reply has `event` or `meeting` while replies are open.
    """

    id: UUID
    tenant_id: UUID
    kind: str
    title: str
    body: str
    target_type: str
    target_id: UUID
    read: bool
    sent_at: datetime
    concerned_membership_ids: list[UUID] = []
    is_withdrawn: bool = False
    is_cancellation: bool = False
    other_date_count: int = 0
    event: BellEventResponse | None = None
    meeting: BellMeetingResponse | None = None


class NotificationPage(Page):
    results: list[NotificationResponse]
    unread_count: int


class NotificationPreferenceResponse(ApiStruct):
    """`isEmailEnabled` is false after the member unsubscribed from the kind's e-mail."""

    kind: str
    group: PreferenceGroup
    is_time_critical: bool
    is_enabled: bool
    is_email_enabled: bool


class QuietHoursResponse(ApiStruct):
    """They apply to all of the account's organisations. The times are local, as "22:00"."""

    is_enabled: bool
    start_time: str
    end_time: str


class NotificationPreferencePage(Page):
    results: list[NotificationPreferenceResponse]
    quiet_hours: QuietHoursResponse


def build_notification_response(
    tenant_id: UUID,
    entry: BellEntry,
    events: Mapping[UUID, BellEventResponse],
    meetings: Mapping[UUID, BellMeetingResponse],
) -> NotificationResponse:
    record, message, target_values = entry
    return NotificationResponse(
        id=record.id,
        tenant_id=tenant_id,
        kind=record.kind,
        title=message.title,
        body=message.body,
        target_type=record.target_type,
        target_id=record.target_id,
        read=record.read,
        sent_at=record.sent_at,
        concerned_membership_ids=record.concerned_membership_ids,
        is_withdrawn=target_values is None,
        is_cancellation=is_cancellation(record.kind),
        other_date_count=(record.parameters or {}).get("other_date_count", 0),
        event=events.get(record.target_id) if is_answerable(record.kind) else None,
        meeting=meetings.get(record.target_id) if is_answerable(record.kind) else None,
    )
