from collections.abc import Callable, Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from foyer.bookings.queries import list_visible_resources
from foyer.delivery.domains import DOMAINS
from foyer.files.queries import list_visible_folders
from foyer.knowledge.queries import list_categories
from foyer.tenants.models import Membership
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE, TargetType

# Rows that apps cache under a target type, besides the notification targets of DOMAINS.
RELATED_QUERIES: dict[str, Callable[[Membership], QuerySet[Any]]] = {
    TargetType.ARTICLE: list_categories,
    TargetType.FILE: list_visible_folders,
    TargetType.RESOURCE: list_visible_resources,
}


def build_visible_querysets(
    membership: Membership, target_type: str, now: datetime
) -> list[QuerySet[Any]]:
    querysets = []
    if target_type in DOMAINS:
        querysets.append(DOMAINS[target_type].list_visible_rows(membership, now))
    if target_type in RELATED_QUERIES:
        querysets.append(RELATED_QUERIES[target_type](membership))
    return querysets


def list_withdrawn_ids(
    membership: Membership, target_type: str, ids: Collection[UUID], now: datetime
) -> set[UUID]:
    """Return those of `ids` that `membership` cannot open; none for a type without a query."""
    querysets = build_visible_querysets(membership, target_type, now)
    if not querysets:
        return set()
    withdrawn_ids = set(ids)
    if membership.tenant.has_module(MODULE_BY_TARGET_TYPE[TargetType(target_type)]):
        for rows in querysets:
            withdrawn_ids -= set(rows.filter(id__in=withdrawn_ids).values_list("id", flat=True))
    return withdrawn_ids
