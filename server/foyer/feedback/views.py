from uuid import UUID

from django.http import StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.validation import validate_body
from foyer.feedback import queries, responses, services
from foyer.feedback.serializers import FeedbackSerializer
from foyer.tenants.views import TenantView


class FeedbackView(TenantView):
    module = None

    @extend_schema(
        operation_id="createFeedback",
        request=FeedbackSerializer,
        responses={201: responses.FeedbackResponse},
    )
    def post(self, request: Request) -> Response:
        """`screenshotUrl` is the `url` of an upload, which this call consumes."""
        body = validate_body(request, FeedbackSerializer)
        feedback = services.create_feedback(self.membership, **body)
        return Response(responses.build_feedback_response(feedback), 201)


class ScreenshotView(TenantView):
    module = None

    @extend_schema(
        operation_id="downloadFeedbackScreenshot",
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        feedback = get_object_or_404(queries.list_own_feedback(self.membership), id=id)
        return responses.build_screenshot_download(feedback)
