"""Reads a notification's target as it is now, for those who can still open it."""

from collections import defaultdict
from collections.abc import Collection, Hashable, Iterable
from datetime import datetime
from uuid import UUID

from foyer.delivery.domains import DOMAINS, TargetValues, is_cancellation
from foyer.delivery.records import BellRecord
from foyer.notifications.models import Notification
from foyer.tenants.models import Membership
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE, TargetType


def load_visible_targets(
    membership: Membership, target_type: str, target_ids: Collection[UUID], now: datetime
) -> dict[UUID, TargetValues]:
    """Return the values of each of `target_ids` that `membership` can open, in one query."""
    module = MODULE_BY_TARGET_TYPE[TargetType(target_type)]
    if membership.status == Membership.Status.REMOVED or not membership.tenant.has_module(module):
        return {}
    domain = DOMAINS[target_type]
    targets = domain.list_visible_rows(membership, now).filter(id__any=target_ids).order_by()
    return {
        row["id"]: row | domain.derive_parameters(row, membership.tenant)
        for row in targets.values("id", *domain.target_fields)
    }


def load_group_keys(membership_ids: Collection[UUID]) -> dict[UUID, Hashable]:
    """Return a key per member that is equal where own and dependants' groups are equal."""
    rows = Membership.objects.filter(id__in=membership_ids).values_list(
        "id", "group_ids", "dependant_links__dependant__group_ids"
    )
    own_groups = {}
    dependant_groups: dict[UUID, frozenset[UUID]] = defaultdict(frozenset)
    for membership_id, group_ids, dependant_group_ids in rows:
        own_groups[membership_id] = frozenset(group_ids)
        dependant_groups[membership_id] |= frozenset(dependant_group_ids or [])
    return {id: (group_ids, dependant_groups[id]) for id, group_ids in own_groups.items()}


def load_target_by_member(
    notification: Notification, membership_ids: Collection[UUID], now: datetime
) -> dict[UUID, TargetValues]:
    """Return an item per member who can open the target, with a query per set of groups."""
    target_type, target_id = notification.target_type, notification.target_id
    equivalent_ids: dict[Hashable, list[UUID]] = defaultdict(list)
    for membership_id, groups in load_group_keys(membership_ids).items():
        key = membership_id if DOMAINS[target_type].is_personal else groups
        equivalent_ids[key].append(membership_id)

    values_by_member: dict[UUID, TargetValues] = {}
    for ids in equivalent_ids.values():
        membership = Membership.objects.select_related("tenant").get(id=ids[0])
        if targets := load_visible_targets(membership, target_type, [target_id], now):
            values_by_member |= dict.fromkeys(ids, targets[target_id])
    return values_by_member


def load_member_targets(
    membership: Membership, records: Iterable[BellRecord], now: datetime
) -> dict[UUID, TargetValues]:
    """Return the targets of `records` that `membership` can open, with a query per target type."""
    ids_by_type = defaultdict(set)
    for record in records:
        ids_by_type[record.target_type].add(record.target_id)
    targets: dict[UUID, TargetValues] = {}
    for target_type, target_ids in ids_by_type.items():
        targets |= load_visible_targets(membership, target_type, target_ids, now)
    return targets


def load_record_targets(
    reader: Membership, records: Iterable[BellRecord], now: datetime
) -> dict[UUID, TargetValues]:
    """Return by id the targets that `reader`, or a dependant concerned, can open."""
    records = [record for record in records if not is_cancellation(record.kind)]
    targets = load_member_targets(reader, records, now)
    hidden_records = defaultdict(list)
    for record in records:
        if record.target_id not in targets:
            for membership_id in record.concerned_membership_ids:
                hidden_records[membership_id].append(record)
    if hidden_records:
        dependants = Membership.objects.filter(guardian_links__guardian_id=reader.id)
        for dependant in dependants.select_related("tenant"):
            targets |= load_member_targets(dependant, hidden_records[dependant.id], now)
    return targets
