from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.locations.models import Site


class SiteResponse(ApiStruct):
    id: UUID
    name: str
    address: str
    lat: float
    lng: float


class SitePage(Page):
    results: list[SiteResponse]


def build_site_response(site: Site) -> SiteResponse:
    return SiteResponse(
        id=site.id, name=site.name, address=site.address, lat=site.lat, lng=site.lng
    )
