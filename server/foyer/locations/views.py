from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.locations.queries import list_site_rows
from foyer.locations.responses import SitePage, SiteResponse
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class SiteListView(TenantView):
    module = Module.LOCATIONS

    @extend_schema(operation_id="listSites", parameters=[CURSOR_PARAMETER], responses=SitePage)
    def get(self, request: Request) -> Response:
        rows, next_url = paginate_rows(request, list_site_rows(), ordering=("name", "id"))
        return Response(SitePage(results=[SiteResponse(**row) for row in rows], next=next_url))
