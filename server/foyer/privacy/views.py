from collections.abc import Iterable
from uuid import UUID

from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.accounts.views import AccountView
from foyer.core.validation import validate_body
from foyer.privacy import queries, services
from foyer.privacy.export import build_export_archive
from foyer.privacy.responses import DeletionPage, DeletionResponse, build_deletion_response
from foyer.privacy.serializers import DeletionSerializer
from foyer.tenants.responses import build_tenant_response


def build_archive_response(archive: Iterable[bytes], file_name: str) -> StreamingHttpResponse:
    headers = {
        "Cache-Control": "private, no-store",
        "Content-Disposition": f'attachment; filename="{file_name}"',
    }
    return StreamingHttpResponse(archive, content_type="application/zip", headers=headers)


class DeletionListView(AccountView):
    @extend_schema(operation_id="listDeletionRequests", responses=DeletionPage)
    def get(self, request: Request) -> Response:
        results = list(map(build_deletion_response, queries.list_pending_requests(self.user)))
        former_tenants = [
            build_tenant_response(membership.tenant)
            for membership in queries.list_former_memberships(self.user)
        ]
        return Response(DeletionPage(results=results, next=None, former_tenants=former_tenants))

    @extend_schema(
        operation_id="requestDeletion",
        request=DeletionSerializer,
        responses={201: DeletionResponse},
    )
    def post(self, request: Request) -> Response:
        """Schedule deletion in seven days. Answers 409 `last_administrator` for a sole one."""
        deletion = services.request_deletion(
            self.user, **validate_body(request, DeletionSerializer)
        )
        return Response(build_deletion_response(deletion), status=201)


class DeletionDetailView(AccountView):
    @extend_schema(operation_id="cancelDeletion", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.cancel_deletion(self.user, id)
        return Response(status=204)


class ExportView(AccountView):
    @extend_schema(
        operation_id="exportData", responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        return build_archive_response(build_export_archive(self.user), "my-data.zip")
