from datetime import date, datetime
from uuid import UUID

from foyer.assets.models import Asset
from foyer.core.responses import ApiStruct, Page
from foyer.tenants.models import Membership


class AssetResponse(ApiStruct):
    """`dependantId` is null for the member's own asset."""

    id: UUID
    tag: str
    name: str
    condition: str
    due_back: date | None
    assigned_at: datetime | None
    dependant_id: UUID | None


class AssetPage(Page):
    results: list[AssetResponse]


def build_asset_response(asset: Asset, membership: Membership) -> AssetResponse:
    return AssetResponse(
        id=asset.id,
        tag=asset.tag,
        name=asset.name,
        condition=asset.condition,
        due_back=asset.due_back,
        assigned_at=asset.assigned_at,
        dependant_id=None if asset.assignee_id == membership.id else asset.assignee_id,
    )
