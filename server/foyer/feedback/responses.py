from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.http import Http404, StreamingHttpResponse

from foyer.core.responses import ApiStruct, Page
from foyer.feedback.models import Feedback, FeedbackChannel
from foyer.storage.downloads import build_download_response
from foyer.storage.images import IMAGE_MIME_TYPE

SCREENSHOT_FILE_NAME = "screenshot.jpg"


class FeedbackResponse(ApiStruct):
    id: UUID
    tenant_id: UUID | None
    channel: FeedbackChannel
    message: str
    screenshot_url: str | None
    app_version: str
    created_at: datetime
    reply: str
    replied_at: datetime | None
    is_handled: bool


class FeedbackPage(Page):
    results: list[FeedbackResponse]


def build_feedback_response(feedback: Feedback) -> FeedbackResponse:
    screenshot_url = f"{settings.PUBLIC_URL}/feedback/{feedback.id}/screenshot"
    return FeedbackResponse(
        id=feedback.id,
        tenant_id=feedback.tenant_id,
        channel=FeedbackChannel(feedback.channel),
        message=feedback.message,
        screenshot_url=screenshot_url if feedback.screenshot_key else None,
        app_version=feedback.app_version,
        created_at=feedback.created_at,
        reply=feedback.reply,
        replied_at=feedback.replied_at,
        is_handled=feedback.is_handled,
    )


def build_screenshot_download(feedback: Feedback) -> StreamingHttpResponse:
    if not feedback.screenshot_key:
        raise Http404
    return build_download_response(
        feedback.get_cipher(), feedback.screenshot_key, SCREENSHOT_FILE_NAME, IMAGE_MIME_TYPE
    )
