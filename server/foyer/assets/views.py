from datetime import date
from uuid import UUID

from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.assets.queries import list_visible_assets
from foyer.assets.responses import AssetPage, AssetResponse, build_asset_response
from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class AssetListView(TenantView):
    module = Module.ASSETS

    @extend_schema(operation_id="listAssets", parameters=[CURSOR_PARAMETER], responses=AssetPage)
    def get(self, request: Request) -> Response:
        """List the family's assets by `dueBack`, those without one last."""
        # A cursor cannot hold a null position.
        assets = list_visible_assets(self.membership).annotate(
            sort_date=Coalesce("due_back", date.max)
        )
        page, next_url = paginate_rows(request, assets, ordering=("sort_date", "tag"))
        results = [build_asset_response(asset, self.membership) for asset in page]
        return Response(AssetPage(results=results, next=next_url))


class AssetDetailView(TenantView):
    module = Module.ASSETS

    @extend_schema(operation_id="getAsset", responses=AssetResponse)
    def get(self, request: Request, id: UUID) -> Response:
        asset = get_object_or_404(list_visible_assets(self.membership), id=id)
        return Response(build_asset_response(asset, self.membership))
