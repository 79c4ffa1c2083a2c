from collections import Counter, defaultdict
from collections.abc import Collection
from typing import cast
from uuid import UUID

from django.db.models import Count, QuerySet

from foyer.notifications.models import MutedKind, NotificationRecord
from foyer.notifications.responses import UnreadEntryResponse
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE
from foyer.tenants.queries import list_active_user_memberships
from foyer.tenants.scope import activate_tenant

MAX_UNREAD_ENTRY_COUNT = 100


def list_module_notifications(enabled_modules: Collection[str]) -> QuerySet[NotificationRecord]:
    """Return every member's records, less those of modules that are not in `enabled_modules`."""
    disabled_types = [
        target_type
        for target_type, module in MODULE_BY_TARGET_TYPE.items()
        if module and module not in enabled_modules
    ]
    records = NotificationRecord.objects.all()
    if not disabled_types:
        return records
    return records.exclude(notification__target_type__in=disabled_types)


def list_notifications(membership: Membership) -> QuerySet[NotificationRecord]:
    records = list_module_notifications(membership.tenant.enabled_modules)
    return records.filter(membership_id=membership.id)


def list_unread_notifications(membership: Membership) -> QuerySet[NotificationRecord]:
    return list_notifications(membership).filter(read=False)


def count_unread_notifications(membership: Membership) -> int:
    return list_unread_notifications(membership).count()


def load_unread_entries(membership: Membership) -> tuple[list[UnreadEntryResponse], int]:
    """Return the newest unread entries and the count of all of them."""
    records = list_unread_notifications(membership).order_by("-notification_id")
    rows = records.values_list("id", "notification__target_type", "notification__target_id")
    entries = [UnreadEntryResponse(*row) for row in rows[: MAX_UNREAD_ENTRY_COUNT + 1]]
    if len(entries) <= MAX_UNREAD_ENTRY_COUNT:
        return entries, len(entries)
    return entries[:MAX_UNREAD_ENTRY_COUNT], count_unread_notifications(membership)


def count_unread_by_user(user_ids: list[UUID]) -> Counter[UUID]:
    """Return each user's unread total over all their organisations. Needs no scope."""
    user_ids_by_tenant: dict[Tenant, dict[UUID, UUID]] = defaultdict(dict)
    for membership in list_active_user_memberships(user_ids):
        user_ids_by_tenant[membership.tenant][membership.id] = cast(UUID, membership.user_id)
    totals: Counter[UUID] = Counter()
    for tenant, user_id_by_membership in user_ids_by_tenant.items():
        unread_counts = (
            list_module_notifications(tenant.enabled_modules)
            .filter(membership_id__in=user_id_by_membership, read=False)
            .values_list("membership_id")
            .annotate(unread_count=Count("*"))
        )
        with activate_tenant(tenant.id):
            for membership_id, unread_count in unread_counts:
                totals[user_id_by_membership[membership_id]] += unread_count
    return totals


def is_unsubscribed(membership_id: UUID, kind: str) -> bool:
    mutes = MutedKind.objects.filter(membership_id=membership_id, kind=kind)
    return mutes.filter(is_email_only=True).exists()
