"""Reads a notification's target as it is now, for those who can still open it."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from foyer.delivery.domains import DOMAINS, TargetValues, is_cancellation
from foyer.delivery.records import BellRecord
from foyer.notifications.models import Notification
from foyer.tenants.models import Membership
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE, TargetType

# What gives a member access. A superset of one member's grants opens all that they can open.
Grants = frozenset[tuple[str, UUID]]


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


def load_grants(membership_ids: Collection[UUID], is_personal: bool) -> dict[UUID, Grants]:
    """Return the grants of each member who is not removed."""
    members = Membership.objects.exclude(status=Membership.Status.REMOVED)
    rows = members.filter(id__any=membership_ids).values_list(
        "id",
        "group_ids",
        "dependant_links__dependant__status",
        "dependant_links__dependant__group_ids",
    )
    grants: dict[UUID, Grants] = defaultdict(frozenset)
    for membership_id, group_ids, dependant_status, dependant_group_ids in rows:
        grants[membership_id] |= {("own_group", id) for id in group_ids}
        if dependant_status == Membership.Status.ACTIVE:
            grants[membership_id] |= {("dependant_group", id) for id in dependant_group_ids}
        if is_personal:
            grants[membership_id] |= {("membership", membership_id)}
    return grants


def load_target_by_member(
    notification: Notification, membership_ids: Collection[UUID], now: datetime
) -> dict[UUID, TargetValues]:
    """Return an item per member who can open the target. Only minimal grants need a query."""
    target_type, target_id = notification.target_type, notification.target_id
    grants_by_member = load_grants(membership_ids, DOMAINS[target_type].is_personal)
    ids_by_grants = defaultdict(list)
    for membership_id, grants in grants_by_member.items():
        ids_by_grants[grants].append(membership_id)

    sufficient_grants: list[Grants] = []
    values: TargetValues = {}
    reader_ids = []
    for grants in sorted(ids_by_grants, key=len):
        ids = ids_by_grants[grants]
        if not any(map(grants.issuperset, sufficient_grants)):
            membership = Membership.objects.select_related("tenant").get(id=ids[0])
            targets = load_visible_targets(membership, target_type, [target_id], now)
            if not targets:
                continue
            values = targets[target_id]
            sufficient_grants.append(grants)
        reader_ids += ids
    return dict.fromkeys(reader_ids, values)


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
