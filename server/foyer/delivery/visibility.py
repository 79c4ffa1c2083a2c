"""Decides which members can open a notification's target."""

from collections.abc import Collection, Hashable
from datetime import datetime
from uuid import UUID

from foyer.delivery.domains import DOMAINS
from foyer.notifications.models import Notification
from foyer.tenants.models import Membership


def list_members_with_access(
    notification: Notification, membership_ids: Collection[UUID], now: datetime
) -> set[UUID]:
    """Return those who can open the target. A shared target is queried once per set of groups."""
    domain = DOMAINS[notification.target_type]
    equivalent_ids: dict[Hashable, list[UUID]] = {}
    memberships = Membership.objects.filter(id__in=membership_ids)
    for membership_id, group_ids in memberships.values_list("id", "group_ids"):
        key = membership_id if domain.is_personal else frozenset(group_ids)
        equivalent_ids.setdefault(key, []).append(membership_id)

    ids_with_access = set()
    for ids in equivalent_ids.values():
        membership = Membership.objects.select_related("tenant").get(id=ids[0])
        if domain.list_visible_rows(membership, now).filter(id=notification.target_id).exists():
            ids_with_access.update(ids)
    return ids_with_access
