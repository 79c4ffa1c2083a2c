"""Loads a PendingDelivery's text and the members who may still receive it."""

from collections.abc import Hashable
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string
from django.utils.text import Truncator

from foyer.notifications.kinds import (
    CANCELLATION_KINDS,
    PERSONAL_TARGET_TYPES,
    TIME_CRITICAL_KINDS,
    NotificationKind,
)
from foyer.notifications.models import MutedKind, NotificationRecord, PendingDelivery
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.queries import get_active_tenant

# Bounds what is sent twice when a worker dies during a push or e-mail batch.
BATCH_SIZE = 100
# APNs and FCM reject a payload above 4,096 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 150


class Recipient(NamedTuple):
    record_id: UUID
    membership_id: UUID
    user_id: UUID
    group_ids: list[UUID]


@dataclass(frozen=True)
class Batch:
    delivery: PendingDelivery
    tenant: Tenant
    # Any one of the records: they differ only in id and membership.
    record: NotificationRecord
    recipients: list[Recipient]

    def build_payload(self) -> dict[str, str]:
        """Return what the app receives by socket or push, less `id` and `membershipId`."""
        return {
            "tenantId": str(self.tenant.id),
            "kind": self.record.kind,
            "targetType": self.record.target_type,
            "targetId": str(self.record.target_id),
            "title": Truncator(self.record.title).chars(MAX_TITLE_LENGTH),
            "body": Truncator(self.record.body).chars(MAX_BODY_LENGTH),
        }

    def enqueue_route(self, route: PendingDelivery.Route, recipients: list[Recipient]) -> None:
        record_ids = [recipient.record_id for recipient in recipients]
        PendingDelivery.objects.bulk_create(
            PendingDelivery(
                route=route,
                kind=self.record.kind,
                record_ids=record_ids[offset : offset + BATCH_SIZE],
            )
            for offset in range(0, len(record_ids), BATCH_SIZE)
        )

    def enqueue_fallback_emails(self, recipients: list[Recipient]) -> None:
        if self.record.kind in TIME_CRITICAL_KINDS:
            self.enqueue_route(PendingDelivery.Route.EMAIL, recipients)


def list_unread_recipients(delivery: PendingDelivery) -> list[Recipient]:
    """Return the active members who have neither read their record nor muted its kind."""
    muted_membership_ids = MutedKind.objects.filter(kind=delivery.kind).values("membership_id")
    rows = (
        NotificationRecord.objects.filter(
            id__in=delivery.record_ids, read=False, membership__status=Membership.Status.ACTIVE
        )
        .exclude(membership_id__in=muted_membership_ids)
        .values_list("id", "membership_id", "membership__user_id", "membership__group_ids")
    )
    return [Recipient(*row) for row in rows]


def filter_by_visibility(
    record: NotificationRecord, recipients: list[Recipient]
) -> list[Recipient]:
    """Keep those who can open the target. A shared target is queried once per set of groups."""
    # A cancelled target may be deleted or hidden, and whoever had a place must still be told.
    if record.kind in CANCELLATION_KINDS:
        return recipients
    list_visible_rows = import_string(settings.NOTIFICATION_VISIBILITY_QUERIES[record.target_type])
    is_personal = record.target_type in PERSONAL_TARGET_TYPES
    visibility_cache: dict[Hashable, bool] = {}

    def is_visible_to(recipient: Recipient) -> bool:
        key = recipient.membership_id if is_personal else frozenset(recipient.group_ids)
        if key not in visibility_cache:
            membership = Membership.objects.select_related("tenant").get(id=recipient.membership_id)
            visible_rows = list_visible_rows(membership)
            visibility_cache[key] = visible_rows.filter(id=record.target_id).exists()
        return visibility_cache[key]

    return [recipient for recipient in recipients if is_visible_to(recipient)]


def load_batch(delivery: PendingDelivery) -> Batch | None:
    """Recheck the module, memberships, preferences and audience. None means nobody remains."""
    tenant = get_active_tenant()
    if not tenant.has_module(NotificationKind(delivery.kind).module):
        return None
    recipients = list_unread_recipients(delivery)
    if not recipients:
        return None
    record = NotificationRecord.objects.get(id=recipients[0].record_id)
    recipients = filter_by_visibility(record, recipients)
    return Batch(delivery, tenant, record, recipients) if recipients else None
