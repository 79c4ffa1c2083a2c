from typing import Any
from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import F, OuterRef, QuerySet
from django.http import HttpRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import linebreaksbr
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.text import Truncator

from foyer.console.base import OperatorModelAdmin, TenantModelAdmin
from foyer.console.exports import ExportColumns, ExportMixin
from foyer.console.filters import build_status_filter
from foyer.console.lists import build_column
from foyer.console.permissions import ReadOnlyMixin
from foyer.core.writes import Values
from foyer.feedback import queries, services
from foyer.feedback.admin_forms import FeedbackReplyForm
from foyer.feedback.models import AppMakerFeedback, Feedback
from foyer.feedback.responses import build_screenshot_download
from foyer.tenants.models import Membership

EXCERPT_LENGTH = 100
SENT_COLUMN = build_column("created_at", "Sent")


class BaseFeedbackAdmin(ExportMixin):
    """The table is not scoped, so each subclass overrides `get_queryset`.

    It annotates `sender_name` and `sender_email`.
    """

    fields = ["get_sender", SENT_COLUMN, "render_message", "render_screenshot"]
    list_display = ["get_excerpt", SENT_COLUMN, "get_sender"]
    ordering = ["-created_at", "-id"]

    @admin.display(description="From")
    def get_sender(self, feedback: Any) -> str:
        return f"{feedback.sender_name} ({feedback.sender_email})"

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
            ("From", lambda feedback: feedback.sender_name),
            ("E-mail", lambda feedback: feedback.sender_email),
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
    empty_list_hint = "What members write to you from the app appears here."
    form = FeedbackReplyForm
    readonly_fields = BaseFeedbackAdmin.fields
    fields = [*BaseFeedbackAdmin.fields, "reply", "is_handled"]
    list_display = ["get_excerpt", "get_status", SENT_COLUMN, "get_sender"]
    list_filter = [build_status_filter("is_handled", "Handled", "Not handled")]
    actions = ["mark_handled", *ExportMixin.actions]
    export_columns = [
        ("Answer", lambda feedback: feedback.reply),
        ("Handled", lambda feedback: feedback.is_handled),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Feedback]:
        sender = Membership.objects.filter(user_id=OuterRef("user_id"))
        return queries.list_organisation_feedback().annotate(
            sender_name=sender.values("name"), sender_email=sender.values("email")
        )

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    @admin.display(description="Status", ordering="is_handled")
    def get_status(self, feedback: Feedback) -> str:
        if feedback.is_handled:
            return "Handled"
        return "Answered" if feedback.replied_at else "Open"

    @admin.action(description="Mark selected as handled", permissions=["change"])
    def mark_handled(self, request: HttpRequest, feedback: QuerySet[Feedback]) -> None:
        for feedback_id in feedback.order_by("id").values_list("id", flat=True):
            services.update_feedback(feedback_id, {"is_handled": True})
        self.message_user(request, "Marked as handled.")

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_feedback(row_id, {**changes, "reply": options["reply"]})


@admin.register(AppMakerFeedback)
class AppMakerFeedbackAdmin(ReadOnlyMixin, BaseFeedbackAdmin, OperatorModelAdmin):
    fields = [*BaseFeedbackAdmin.fields, "app_version", "platform"]
    list_display = [*BaseFeedbackAdmin.list_display, "app_version", "platform"]
    export_columns = [
        ("App version", lambda feedback: feedback.app_version),
        ("Platform", lambda feedback: feedback.platform),
    ]

    def get_queryset(self, request: HttpRequest) -> QuerySet[AppMakerFeedback]:
        return queries.list_app_maker_feedback().annotate(
            sender_name=F("user__display_name"), sender_email=F("user__email")
        )
