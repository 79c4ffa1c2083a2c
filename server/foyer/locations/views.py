from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.locations.models import Site
from foyer.locations.responses import SitePage, build_site_response
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class SiteListView(TenantView):
    module = Module.LOCATIONS

    @extend_schema(operation_id="listSites", parameters=[CURSOR_PARAMETER], responses=SitePage)
    def get(self, request: Request) -> Response:
        sites, next_url = paginate_rows(request, Site.objects.all(), ordering=("name", "id"))
        return Response(SitePage(results=list(map(build_site_response, sites)), next=next_url))
