from uuid import UUID

from django.http import StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.validation import validate_body
from foyer.tenants.views import TenantView
from foyer.uploads import queries, responses, services
from foyer.uploads.models import MAX_UPLOAD_BYTES
from foyer.uploads.serializers import UploadSerializer

MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024


def check_content_length(request: Request) -> None:
    """Refuse an oversized request before any of its body is read."""
    content_length = request.META.get("CONTENT_LENGTH", "")
    max_length = MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
    if content_length.isdecimal() and int(content_length) > max_length:
        raise services.FileTooLargeError


class UploadListView(TenantView):
    module = None
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="createUpload",
        request=UploadSerializer,
        responses={201: responses.UploadResponse},
    )
    def post(self, request: Request) -> Response:
        """Store a file of up to 20 MB; answer 413 `file_too_large` above that.

        A photo becomes an upright JPEG without metadata. An upload that no submission or
        feedback uses expires after seven days. Past 500 MB in 24 hours, answer 429
        `upload_limit_reached`.
        """
        check_content_length(request)
        body = validate_body(request, UploadSerializer)
        file = body["file"]
        upload = services.create_upload(self.membership, file, body.get("name", file.name))
        return Response(responses.build_upload_response(responses.describe_upload(upload)), 201)


class UploadContentView(TenantView):
    module = None

    @extend_schema(operation_id="downloadUpload", responses={(200, "*/*"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        upload = get_object_or_404(
            queries.list_visible_uploads(self.membership, timezone.now()), id=id
        )
        return responses.build_upload_download(upload)
