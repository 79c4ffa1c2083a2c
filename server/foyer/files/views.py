from uuid import UUID

from django.http import StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body, validate_query
from foyer.files import queries
from foyer.files.responses import (
    FileItemPage,
    FileItemResponse,
    FolderPage,
    build_content_response,
    build_file_response,
    build_folder_responses,
)
from foyer.files.serializers import FileLookupSerializer, FolderQuerySerializer
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class FileListView(TenantView):
    module = Module.FILES

    @extend_schema(
        operation_id="listFiles",
        parameters=[FolderQuerySerializer, CURSOR_PARAMETER],
        responses=FolderPage,
    )
    def get(self, request: Request) -> Response:
        folder_id = validate_query(request, FolderQuerySerializer).get("folder_id")
        path, subfolders = queries.get_folder_context(self.membership, folder_id)
        files = queries.list_folder_files(self.membership, folder_id)
        page, next_url = paginate_rows(request, files, ordering=("name", "id"))
        return Response(
            FolderPage(
                path=build_folder_responses(path),
                folders=build_folder_responses(subfolders),
                results=list(map(build_file_response, page)),
                next=next_url,
            )
        )


class FileLookupView(TenantView):
    module = Module.FILES

    @extend_schema(operation_id="lookUpFiles", request=FileLookupSerializer, responses=FileItemPage)
    def post(self, request: Request) -> Response:
        """Answer those of `ids` that the member can see. The app checks its offline copies here."""
        ids = validate_body(request, FileLookupSerializer)["ids"]
        files = queries.list_file_summaries(self.membership).filter(id__in=ids)
        return Response(FileItemPage(results=list(map(build_file_response, files)), next=None))


class FileDetailView(TenantView):
    module = Module.FILES

    @extend_schema(operation_id="getFile", responses=FileItemResponse)
    def get(self, request: Request, id: UUID) -> Response:
        file_item = get_object_or_404(queries.list_file_summaries(self.membership), id=id)
        return Response(build_file_response(file_item))


class FileContentView(TenantView):
    module = Module.FILES

    @extend_schema(operation_id="downloadFile", responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        file_item = get_object_or_404(queries.list_visible_files(self.membership), id=id)
        return build_content_response(file_item)
