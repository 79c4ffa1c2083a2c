from collections.abc import Mapping
from typing import Any
from uuid import UUID

from foyer.core.responses import ApiStruct, Page

# The `.values()` columns that build_related_site_response reads from a row with a `site`.
RELATED_SITE_COLUMNS = ("site_id", "site__name", "site__address", "site__lat", "site__lng")


class SiteResponse(ApiStruct):
    id: UUID
    name: str
    address: str
    lat: float
    lng: float


class SitePage(Page):
    results: list[SiteResponse]


def build_related_site_response(row: Mapping[str, Any]) -> SiteResponse | None:
    if row["site_id"] is None:
        return None
    return SiteResponse(
        id=row["site_id"],
        name=row["site__name"],
        address=row["site__address"],
        lat=row["site__lat"],
        lng=row["site__lng"],
    )
