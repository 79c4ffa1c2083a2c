from collections.abc import Mapping
from datetime import date, datetime
from typing import Any
from uuid import UUID

from foyer.assets.queries import ASSET_COLUMNS
from foyer.core.responses import ApiStruct, Page


class AssetResponse(ApiStruct):
    id: UUID
    tag: str
    name: str
    condition: str
    due_back: date | None
    assigned_at: datetime | None


class AssetPage(Page):
    results: list[AssetResponse]


def build_asset_response(row: Mapping[str, Any]) -> AssetResponse:
    return AssetResponse(**{column: row[column] for column in ASSET_COLUMNS})
