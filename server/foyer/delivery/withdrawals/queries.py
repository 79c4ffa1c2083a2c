from collections.abc import Callable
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


def subtract_row_ids(ids: set[UUID], rows: QuerySet[Any]) -> set[UUID]:
    return ids.difference(rows.filter(id__any=ids).values_list("id", flat=True))


def list_withdrawn_ids(
    membership: Membership, target_type: str, ids: set[UUID], now: datetime
) -> set[UUID]:
    """Return those of `ids` that `membership` cannot open; none for a type without a query."""
    if target_type not in DOMAINS and target_type not in RELATED_QUERIES:
        return set()
    if not membership.tenant.has_module(MODULE_BY_TARGET_TYPE[TargetType(target_type)]):
        return ids
    if target_type in DOMAINS:
        ids = subtract_row_ids(ids, DOMAINS[target_type].list_visible_rows(membership, now))
    if ids and target_type in RELATED_QUERIES:
        ids = subtract_row_ids(ids, RELATED_QUERIES[target_type](membership))
    return ids
