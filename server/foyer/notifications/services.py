from collections.abc import Iterable
from uuid import UUID

from foyer.notifications.kinds import NotificationKind
from foyer.notifications.live import publish_bell_change
from foyer.notifications.models import NotificationRecord


def notify_members(
    membership_ids: Iterable[UUID],
    *,
    kind: NotificationKind,
    target_id: UUID,
    title: str,
    body: str,
    should_deliver: bool = True,
) -> None:
    """Write one NotificationRecord per membership in the caller's transaction."""
    membership_ids = list(membership_ids)
    publish_bell_change(membership_ids)
    NotificationRecord.objects.bulk_create(
        NotificationRecord(
            membership_id=membership_id,
            kind=kind,
            title=title,
            body=body,
            target_type=kind.target_type,
            target_id=target_id,
        )
        for membership_id in membership_ids
    )
