from typing import Any
from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.loader import render_to_string
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html

from foyer.console.access import get_access
from foyer.console.base import TenantModelAdmin, TenantTabularInline
from foyer.console.effects import Effect, format_day_and_time
from foyer.console.exports import ExportColumns, ExportMixin
from foyer.console.filters import (
    AudienceFilter,
    MemberGroupFilter,
    build_related_filter,
    build_status_filter,
)
from foyer.console.lists import build_column
from foyer.console.permissions import LeaderAccess
from foyer.core.writes import Values
from foyer.forms import services
from foyer.forms.admin_forms import DecisionForm, FormFieldForm, FormSettingsForm
from foyer.forms.exports import (
    DECISION_COLUMNS,
    GUARDIAN_COLUMNS,
    build_answer_columns,
    parse_answer,
)
from foyer.forms.models import (
    MAX_FIELD_COUNT,
    OPEN_DECISIONS,
    Form,
    FormField,
    Submission,
    SubmissionContent,
    SubmissionVersion,
)
from foyer.forms.submissions import decide_submission, delete_submission
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.uploads.queries import list_attached_uploads
from foyer.uploads.responses import build_upload_download


def list_answer_rows(version: SubmissionContent) -> list[tuple[dict[str, str], Any]]:
    return [(question, parse_answer(question, version.answers)) for question in version.questions]


class FormFieldInline(TenantTabularInline):
    model = FormField
    form = FormFieldForm
    min_num = 1
    max_num = MAX_FIELD_COUNT
    hide_title = True
    ordering_field = "position"
    hide_ordering_field = True


@admin.register(Form)
class FormAdmin(TenantModelAdmin):
    module = Module.FORMS
    empty_list_hint = "Administrators make forms for consents, claims and orders."
    leader_access = LeaderAccess.READ
    opens_audience_page = True
    form = FormSettingsForm
    fields = [
        "title",
        "description",
        "audience_group_ids",
        "is_open",
        "due_on",
        "requires_decision",
        "reviewer_ids",
        "notify_members",
    ]
    inlines = [FormFieldInline]
    list_display = ["title", "format_status", "format_audience"]
    list_filter = [AudienceFilter, build_status_filter("is_open", "Open", "Closed")]
    search_fields = ["title"]
    ordering = ["-is_open", "due_on", "title"]

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """A leader opens the list and the audience page, but not a form's settings."""
        return self.is_writable(request) if obj else self.is_accessible(request)

    def get_list_display(self, request: HttpRequest) -> list[Any]:
        link_columns = [] if get_access(request).is_leader else ["render_submissions_link"]
        return [*self.list_display, *link_columns]

    @admin.display(description="Status", ordering="due_on")
    def format_status(self, form: Form) -> str:
        if not form.is_open:
            return "Closed"
        return f"Due {format_day_and_time(form.due_on)}" if form.due_on else "Open"

    @admin.display(description="Submissions")
    def render_submissions_link(self, form: Form) -> str:
        url = reverse("admin:forms_submission_changelist", query={"form__id__exact": form.id})
        return format_html(
            '<a class="console-link console-wide-only" href="{}">Read and export</a>', url
        )

    def create_row(self, actor: Membership, values: Values, options: Values) -> Form:
        return services.create_form(values, should_notify=options["notify_members"])

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_form(row_id, changes, should_notify=options["notify_members"])

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        submissions = Submission.objects.filter(form__in=rows)
        return [
            Effect("Questions that are deleted too", FormField.objects.filter(form__in=rows)),
            Effect("Submissions that are kept", submissions, "submitted_at"),
        ]

    def delete_model(self, request: HttpRequest, obj: Form) -> None:
        services.delete_form(obj.id)


@admin.register(Submission)
class SubmissionAdmin(ExportMixin, TenantModelAdmin):
    module = Module.FORMS
    empty_list_hint = "The forms that members send appear here."
    form = DecisionForm
    readonly_fields = [
        "get_member_name",
        "submitted_at",
        "render_answers",
        "render_earlier_versions",
        "get_reviewer_name",
        "decided_at",
    ]
    list_display = [
        "form_title",
        "get_member_name",
        "decision",
        build_column("submitted_at", "Sent"),
    ]
    list_filter = [MemberGroupFilter, build_related_filter("form", "title"), "decision"]
    list_select_related = ["membership", "guardian", "decided_by"]
    search_fields = ["form_title", "membership__name", "membership__email"]
    ordering = ["-submitted_at", "-id"]
    row_date_attribute = "submitted_at"

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return super().has_change_permission(request) and (obj is None or obj.decision != "")

    def get_fieldsets(self, request: HttpRequest, obj: Any = None) -> Any:
        answer_fields = ["get_member_name", "submitted_at", "render_answers"]
        if obj and obj.earlier_versions.exists():
            answer_fields.append("render_earlier_versions")
        if obj and not obj.decision:
            return [(None, {"fields": answer_fields})]
        decision_fields = ["decision", "decision_note", "expected_revision"]
        if obj and obj.decided_at:
            decision_fields += ["get_reviewer_name", "decided_at"]
        return [(None, {"fields": answer_fields}), (None, {"fields": decision_fields})]

    def describe_row(self, row: Any) -> str:
        return f"{row.membership}: {super().describe_row(row)}"

    @admin.display(description="Member")
    def get_member_name(self, submission: Submission) -> str:
        if submission.guardian:
            return f"{submission.membership} (sent by {submission.guardian})"
        return str(submission.membership)

    @admin.display(description="Decided by")
    def get_reviewer_name(self, submission: Submission) -> str:
        return str(submission.decided_by or "A former administrator")

    @admin.display(description="Answers")
    def render_answers(self, submission: Submission) -> str:
        return render_to_string("forms/answers.html", {"rows": list_answer_rows(submission)})

    @admin.display(description="Earlier versions")
    def render_earlier_versions(self, submission: Submission) -> str:
        versions = submission.earlier_versions.select_related("decided_by")
        context = {"versions": [(version, list_answer_rows(version)) for version in versions]}
        return render_to_string("forms/earlier_versions.html", context)

    def get_export_columns(self, request: HttpRequest, queryset: QuerySet) -> ExportColumns:
        return [
            ("Form", lambda submission: submission.form_title),
            ("Member", lambda submission: str(submission.membership)),
            *(GUARDIAN_COLUMNS if queryset.exclude(guardian=None).exists() else []),
            ("E-mail", lambda submission: submission.sender.email),
            ("Submitted", lambda submission: submission.submitted_at),
            *build_answer_columns(queryset),
            *(DECISION_COLUMNS if queryset.exclude(decision="").exists() else []),
        ]

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        decide_submission(actor, row_id, changes, options["expected_revision"])

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        versions = SubmissionVersion.objects.filter(submission__in=rows)
        attachments = list_attached_uploads().filter(parent_id__in=rows.values("id"))
        undecided_submissions = rows.filter(decision__in=OPEN_DECISIONS)
        return [
            Effect("Earlier versions that are deleted too", versions, "submitted_at"),
            Effect("Attachments that are deleted too", attachments),
            Effect("Undecided submissions, whose senders are told", undecided_submissions),
        ]

    def delete_model(self, request: HttpRequest, obj: Submission) -> None:
        delete_submission(obj.id)

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_attachment)
        return [path("attachments/<uuid:id>", view, name="forms_attachment"), *super().get_urls()]

    def download_attachment(self, request: HttpRequest, id: UUID) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        return build_upload_download(get_object_or_404(list_attached_uploads(), id=id))
