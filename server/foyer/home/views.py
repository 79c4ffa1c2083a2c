from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.home.queries import get_home
from foyer.home.responses import HomeResponse
from foyer.tenants.views import TenantView


class HomeView(TenantView):
    module = None

    @extend_schema(operation_id="getHome", responses=HomeResponse)
    def get(self, request: Request) -> Response:
        return Response(get_home(self.membership, timezone.now()))
