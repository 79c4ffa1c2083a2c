from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from foyer.accounts.models import DeviceSession
from foyer.notifications import jobs
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.live import publish_bell_change
from foyer.notifications.models import MutedKind, NotificationRecord, PendingDelivery, PushToken
from foyer.notifications.queries import list_notifications
from foyer.tenants.models import Membership


def notify_members(
    membership_ids: Iterable[UUID],
    *,
    kind: NotificationKind,
    target_id: UUID,
    title: str,
    body: str,
    should_deliver: bool = True,
) -> None:
    """Write one NotificationRecord per membership in the caller's transaction.

    A job delivers them after commit. With `should_deliver=False` only the bell changes.
    """
    recipient_ids = set(membership_ids)
    if not recipient_ids:
        return
    values = {
        "kind": kind.value,
        "title": title,
        "body": body,
        "target_type": kind.target_type.value,
        "target_id": target_id,
        "sent_at": timezone.now(),
    }
    with transaction.atomic(savepoint=False):
        records = NotificationRecord.objects.bulk_create(
            NotificationRecord(membership_id=membership_id, **values)
            for membership_id in recipient_ids
        )
        publish_bell_change(recipient_ids)
        if should_deliver:
            enqueue_delivery(kind, [record.id for record in records])


def enqueue_delivery(kind: NotificationKind, record_ids: list[UUID]) -> None:
    delivery = PendingDelivery.objects.create(kind=kind, record_ids=record_ids)
    # If the broker is down, enqueue_due_deliveries finds the row later.
    transaction.on_commit(
        lambda: jobs.deliver_notifications.delay(str(delivery.tenant_id)), robust=True
    )


def mark_records_read(membership: Membership, records: QuerySet[NotificationRecord]) -> int:
    """Return how many of `records` were unread, and update the member's other devices."""
    changed_count = records.filter(read=False).update(read=True)
    if changed_count:
        publish_bell_change([membership.id])
    if changed_count and settings.PUSH_RELAY_URL:
        transaction.on_commit(
            lambda: jobs.update_badges.delay(str(membership.user_id)), robust=True
        )
    return changed_count


def mark_notification_read(membership: Membership, record_id: UUID) -> None:
    records = list_notifications(membership).filter(id=record_id)
    if not mark_records_read(membership, records) and not records.exists():
        raise Http404


def mark_all_notifications_read(membership: Membership, sent_until: datetime | None = None) -> None:
    """`sent_until` keeps unread the records that arrived after the app drew its list."""
    records = list_notifications(membership)
    if sent_until is not None:
        records = records.filter(sent_at__lte=sent_until)
    mark_records_read(membership, records)


def set_preference(membership: Membership, kind: str, is_enabled: bool) -> None:
    if is_enabled:
        MutedKind.objects.filter(membership=membership, kind=kind).delete()
    else:
        MutedKind.objects.get_or_create(membership=membership, kind=kind)


@transaction.atomic
def register_push_token(device_session: DeviceSession, token: str, platform: str) -> None:
    """Make `token` the session's only one, taking it from any account that held it."""
    # Lock the session row against a concurrent registration or revocation.
    if not DeviceSession.objects.select_for_update(no_key=True).filter(id=device_session.id):
        raise AuthenticationFailed
    PushToken.objects.filter(device_session=device_session).exclude(token=token).delete()
    PushToken.objects.update_or_create(
        token=token,
        defaults={
            "user_id": device_session.user_id,
            "device_session": device_session,
            "platform": platform,
        },
    )


def delete_push_token(device_session: DeviceSession) -> None:
    PushToken.objects.filter(device_session=device_session).delete()
