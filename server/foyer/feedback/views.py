from uuid import UUID

from django.http import StreamingHttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body
from foyer.feedback import queries, responses, services
from foyer.feedback.serializers import FeedbackSerializer
from foyer.tenants.views import TenantView


class FeedbackView(TenantView):
    module = None

    @extend_schema(
        operation_id="listFeedback", parameters=[CURSOR_PARAMETER], responses=responses.FeedbackPage
    )
    def get(self, request: Request) -> Response:
        """List what the member sent to this organisation, latest first."""
        feedback = queries.list_visible_feedback(self.membership)
        page, next_url = paginate_rows(request, feedback, ordering=("-created_at", "-id"))
        results = list(map(responses.build_feedback_response, page))
        return Response(responses.FeedbackPage(results=results, next=next_url))

    @extend_schema(
        operation_id="createFeedback",
        request=FeedbackSerializer,
        responses={201: responses.FeedbackResponse},
    )
    def post(self, request: Request) -> Response:
        """`screenshotUrl` is the `url` of an upload, which this call consumes.

        Answer 429 `feedback_limit_reached` after 50 messages in 24 hours.
        """
        body = validate_body(request, FeedbackSerializer)
        feedback = services.create_feedback(self.membership, **body)
        return Response(responses.build_feedback_response(feedback), 201)


class FeedbackDetailView(TenantView):
    module = None

    @extend_schema(operation_id="getFeedback", responses=responses.FeedbackResponse)
    def get(self, request: Request, id: UUID) -> Response:
        feedback = get_object_or_404(queries.list_visible_feedback(self.membership), id=id)
        return Response(responses.build_feedback_response(feedback))


class ScreenshotView(TenantView):
    module = None

    @extend_schema(
        operation_id="downloadFeedbackScreenshot",
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, id: UUID) -> StreamingHttpResponse:
        feedback = get_object_or_404(queries.list_own_feedback(self.membership), id=id)
        return responses.build_screenshot_download(feedback)
