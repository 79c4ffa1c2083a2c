from typing import Any

from django.db.models import QuerySet

from foyer.assets.models import Asset
from foyer.tenants.models import Membership

ASSET_COLUMNS = ("id", "tag", "name", "condition", "due_back", "assigned_at")


def list_visible_assets(membership: Membership) -> QuerySet[Asset]:
    return Asset.objects.filter(assignee_id=membership.id)


def list_asset_rows(membership: Membership) -> QuerySet[Any, Any]:
    return list_visible_assets(membership).values(*ASSET_COLUMNS)
