from collections.abc import Collection, Mapping
from datetime import datetime, time
from itertools import chain
from uuid import UUID

import msgspec
from django.conf import settings
from django.db import transaction
from django.db.models import F, Func, Q, QuerySet, Value
from django.http import Http404
from rest_framework.exceptions import AuthenticationFailed

from foyer.accounts.models import DeviceSession, User
from foyer.core.job_queue import enqueue_job_on_commit
from foyer.notifications.fan_out import insert_records
from foyer.notifications.kinds import NotificationKind, ParametersT
from foyer.notifications.live import publish_bell_change
from foyer.notifications.models import (
    MutedKind,
    Notification,
    NotificationRecord,
    PendingDelivery,
    PushToken,
)
from foyer.notifications.queries import list_notifications
from foyer.notifications.recipients import Recipients, map_recipients, split_recipients
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.tenants.scope import get_active_tenant_id

DELIVERY_JOB_NAME = "foyer.delivery.jobs.deliver_notifications"
BADGE_JOB_NAME = "foyer.delivery.jobs.update_badges"


def build_notification(
    kind: NotificationKind[ParametersT], target_id: UUID, parameters: ParametersT
) -> Notification:
    return Notification(
        kind=kind.name,
        target_type=kind.target_type.value,
        target_id=target_id,
        parameters=msgspec.to_builtins(parameters),
        is_urgent=kind.is_urgent,
        has_email_fallback=kind.has_email_fallback,
    )


def notify_recipients(
    recipients: Recipients,
    kind: NotificationKind[ParametersT],
    target_id: UUID,
    parameters: ParametersT,
) -> None:
    """Write one notification in the caller's transaction. A job delivers it after commit."""
    if recipients:
        notification = build_notification(kind, target_id, parameters)
        save_notifications([(notification, recipients)], should_deliver=True)


def notify_members(
    members: QuerySet[Membership],
    kind: NotificationKind[ParametersT],
    target_id: UUID,
    parameters: ParametersT,
) -> None:
    """Write one notification that concerns `members`."""
    notify_recipients(map_recipients(members, kind.recipient_rule), kind, target_id, parameters)


def notify_individually(
    kind: NotificationKind[ParametersT], targets: Mapping[UUID, tuple[UUID, ParametersT]]
) -> None:
    """Write one notification per membership id in `targets`, with its target id and parameters."""
    all_recipients = map_recipients(Membership.objects.filter(id__in=targets), kind.recipient_rule)
    entries = [
        (build_notification(kind, *targets[membership_id]), recipients)
        for membership_id, recipients in split_recipients(all_recipients).items()
    ]
    save_notifications(entries, should_deliver=True)


@transaction.atomic(savepoint=False)
def save_notifications(
    entries: list[tuple[Notification, Recipients]], should_deliver: bool
) -> None:
    """With `should_deliver=False` only the bell changes."""
    Notification.objects.bulk_create(notification for notification, _ in entries)
    record_ids_by_notification = insert_records(entries)
    publish_bell_change(chain.from_iterable(recipients for _, recipients in entries))
    if should_deliver:
        PendingDelivery.objects.bulk_create(
            PendingDelivery(notification_id=notification_id, record_ids=record_ids)
            for notification_id, record_ids in record_ids_by_notification.items()
        )
        enqueue_job_on_commit(DELIVERY_JOB_NAME, str(get_active_tenant_id()))


@transaction.atomic
def delete_records(records: QuerySet[NotificationRecord]) -> None:
    """Delete `records`, and each notification that has no other record."""
    # Lock the notifications, so that of two concurrent deletions the later sees no record left.
    notifications = Notification.objects.filter(id__in=records.values("notification_id"))
    locked_notifications = notifications.order_by("id").select_for_update(no_key=True)
    notification_ids = list(locked_notifications.values_list("id", flat=True))
    records.delete()
    Notification.objects.filter(id__in=notification_ids, records=None).delete()


def delete_target_notifications(target_ids: Collection[UUID]) -> None:
    """Delete every notification about `target_ids`, with its unsent pushes and e-mails."""
    records = NotificationRecord.objects.filter(notification__target_id__in=target_ids)
    membership_ids = set(records.values_list("membership_id", flat=True))
    delete_records(records)
    publish_bell_change(membership_ids)


@transaction.atomic
def delete_member_notifications(membership: Membership) -> None:
    """Delete the member's records, and every mention of them in their guardians' records."""
    delete_records(
        NotificationRecord.objects.filter(
            Q(membership=membership) | Q(concerned_membership_ids=[membership.id])
        )
    )
    NotificationRecord.objects.filter(concerned_membership_ids__contains=[membership.id]).update(
        concerned_membership_ids=Func(
            F("concerned_membership_ids"), Value(membership.id), function="array_remove"
        )
    )


def mark_records_read(membership: Membership, records: QuerySet[NotificationRecord]) -> int:
    """Return how many of `records` were unread, and update the member's other devices."""
    changed_count = records.filter(read=False).update(read=True)
    if changed_count:
        publish_bell_change([membership.id])
    if changed_count and settings.PUSH_RELAY_URL:
        enqueue_job_on_commit(BADGE_JOB_NAME, str(membership.user_id))
    return changed_count


def mark_notification_read(membership: Membership, record_id: UUID) -> None:
    records = list_notifications(membership).filter(id=record_id)
    if not mark_records_read(membership, records) and not records.exists():
        raise Http404


def mark_all_notifications_read(membership: Membership, sent_until: datetime | None = None) -> None:
    """`sent_until` keeps unread the records that arrived after the app drew its list."""
    records = list_notifications(membership)
    if sent_until is not None:
        records = records.filter(notification__sent_at__lte=sent_until)
    mark_records_read(membership, records)


def mark_target_notifications_read(
    membership: Membership, target_type: TargetType, target_id: UUID | None = None
) -> None:
    """Mark the entries about `target_id` read, or those about every target of `target_type`."""
    records = list_notifications(membership).filter(notification__target_type=target_type)
    if target_id is not None:
        records = records.filter(notification__target_id=target_id)
    mark_records_read(membership, records)


def set_preferences(
    membership: Membership, kinds: Collection[str], is_enabled: bool, *, is_email_only: bool = False
) -> None:
    values = {"membership": membership, "is_email_only": is_email_only}
    if is_enabled:
        MutedKind.objects.filter(kind__in=kinds, **values).delete()
    else:
        rows = [MutedKind(kind=kind, **values) for kind in kinds]
        MutedKind.objects.bulk_create(rows, ignore_conflicts=True)


def set_quiet_hours(user: User, is_enabled: bool, start_time: time, end_time: time) -> None:
    User.objects.filter(id=user.id).update(
        has_quiet_hours=is_enabled, quiet_hours_start=start_time, quiet_hours_end=end_time
    )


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
