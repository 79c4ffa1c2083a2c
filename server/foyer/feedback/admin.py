from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import linebreaksbr
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.text import Truncator

from foyer.console.base import OperatorModelAdmin, TenantModelAdmin
from foyer.console.exports import ExportColumns, ExportMixin
from foyer.console.permissions import ReadOnlyMixin
from foyer.feedback import queries
from foyer.feedback.models import AppMakerFeedback, Feedback
from foyer.feedback.responses import build_screenshot_download

EXCERPT_LENGTH = 100


class BaseFeedbackAdmin(ReadOnlyMixin, ExportMixin):
    """The table is not scoped, so each subclass overrides `get_queryset`."""

    fields = ["get_sender", "created_at", "render_message", "render_screenshot"]
    list_display = ["get_excerpt", "get_sender", "created_at"]
    list_select_related = ["user"]
    ordering = ["-created_at", "-id"]

    @admin.display(description="From")
    def get_sender(self, feedback: Feedback) -> str:
        return f"{feedback.user} ({feedback.user.email})"

    @admin.display(description="Message")
    def get_excerpt(self, feedback: Feedback) -> str:
        return Truncator(feedback.message).chars(EXCERPT_LENGTH)

    @admin.display(description="Message")
    def render_message(self, feedback: Feedback) -> str:
        return linebreaksbr(feedback.message)

    @admin.display(description="Screenshot")
    def render_screenshot(self, feedback: Feedback) -> str:
        if not feedback.screenshot_key:
            return "None"
        template = '<a href="{0}"><img src="{0}" alt="Screenshot" width="320"></a>'
        return format_html(template, self.get_screenshot_path(feedback))

    def get_screenshot_path(self, feedback: Feedback) -> str:
        return reverse(f"admin:feedback_{self.opts.model_name}_screenshot", args=[feedback.id])

    def get_export_columns(self, request: HttpRequest, queryset: QuerySet) -> ExportColumns:
        def get_screenshot_url(feedback: Feedback) -> str:
            if not feedback.screenshot_key:
                return ""
            return request.build_absolute_uri(self.get_screenshot_path(feedback))

        return [
            ("Sent", lambda feedback: feedback.created_at),
            ("From", lambda feedback: str(feedback.user)),
            ("E-mail", lambda feedback: feedback.user.email),
            ("Message", lambda feedback: feedback.message),
            ("Screenshot", get_screenshot_url),
            *self.export_columns,
        ]

    def get_urls(self) -> list[URLPattern]:
        screenshot_url = path(
            "<uuid:object_id>/screenshot",
            self.admin_site.admin_view(self.download_screenshot),
            name=f"feedback_{self.opts.model_name}_screenshot",
        )
        return [screenshot_url, *super().get_urls()]

    def download_screenshot(self, request: HttpRequest, object_id: UUID) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        feedback = get_object_or_404(self.get_queryset(request), id=object_id)
        return build_screenshot_download(feedback)


@admin.register(Feedback)
class OrganisationFeedbackAdmin(BaseFeedbackAdmin, TenantModelAdmin):
    module = None

    def get_queryset(self, request: HttpRequest) -> QuerySet[Feedback]:
        return queries.list_organisation_feedback()


@admin.register(AppMakerFeedback)
class AppMakerFeedbackAdmin(BaseFeedbackAdmin, OperatorModelAdmin):
    fields = [*BaseFeedbackAdmin.fields, "app_version", "platform"]
    list_display = [*BaseFeedbackAdmin.list_display, "app_version", "platform"]
    export_columns = [
        ("App version", lambda feedback: feedback.app_version),
        ("Platform", lambda feedback: feedback.platform),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[AppMakerFeedback]:
        return queries.list_app_maker_feedback()
