from collections.abc import Callable, Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from foyer.delivery.domains import DOMAINS
from foyer.files.queries import list_visible_folders
from foyer.forms.queries import list_own_submissions
from foyer.knowledge.queries import list_categories
from foyer.tenants.models import Membership
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE, TargetType

# Rows that are no targets, but that apps cache and refresh under a target type.
RELATED_QUERIES: dict[str, Callable[[Membership], QuerySet[Any]]] = {
    TargetType.ARTICLE: list_categories,
    TargetType.FILE: list_visible_folders,
    TargetType.FORM: list_own_submissions,
}


def list_missing_ids(rows: QuerySet[Any], ids: Collection[UUID]) -> set[UUID]:
    return set(ids) - set(rows.filter(id__in=ids).values_list("id", flat=True))


def list_withdrawn_ids(
    membership: Membership, target_type: str, ids: Collection[UUID], now: datetime
) -> set[UUID]:
    """Return those of `ids` that `membership` cannot open; none for a type outside DOMAINS."""
    if target_type not in DOMAINS:
        return set()
    if MODULE_BY_TARGET_TYPE[TargetType(target_type)] not in membership.tenant.enabled_modules:
        return set(ids)
    missing_ids = list_missing_ids(DOMAINS[target_type].list_visible_rows(membership, now), ids)
    if missing_ids and target_type in RELATED_QUERIES:
        return list_missing_ids(RELATED_QUERIES[target_type](membership), missing_ids)
    return missing_ids
