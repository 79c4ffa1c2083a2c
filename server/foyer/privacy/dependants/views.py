from uuid import UUID

from django.http import StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.privacy.dependants import services
from foyer.privacy.dependants.export import build_dependant_archive
from foyer.privacy.views import build_archive_response
from foyer.tenants.views import TenantView


class DependantExportView(TenantView):
    module = None

    @extend_schema(
        operation_id="exportDependantData",
        responses={(200, "application/zip"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        """Answer 404 unless `id` is a dependant of the member and has no sign-in."""
        dependant = get_object_or_404(services.list_managed_dependants(self.membership), id=id)
        return build_archive_response(
            build_dependant_archive(self.membership, dependant), "dependant-data.zip"
        )


class DependantDeletionView(TenantView):
    module = None

    @extend_schema(operation_id="requestDependantDeletion", request=None, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        """Schedule the deletion of a dependant with no sign-in. `/me` gives its `deletionDueAt`."""
        services.request_deletion(self.membership, id)
        return Response(status=204)

    @extend_schema(operation_id="cancelDependantDeletion", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        services.cancel_deletion(self.membership, id)
        return Response(status=204)
