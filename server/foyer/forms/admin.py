from uuid import UUID

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.db.models import QuerySet
from django.http import HttpRequest, StreamingHttpResponse
from django.shortcuts import get_object_or_404
from django.template.loader import render_to_string
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html

from foyer.console.admin_forms import NotifyMembersForm
from foyer.console.base import ReadOnlyExportAdmin, TenantModelAdmin, TenantTabularInline
from foyer.console.effects import Effect
from foyer.console.exports import ExportColumns
from foyer.core.writes import Values
from foyer.forms import services
from foyer.forms.admin_forms import FormFieldForm
from foyer.forms.exports import build_answer_columns
from foyer.forms.models import MAX_FIELD_COUNT, Form, FormField, Submission
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.uploads.queries import list_attached_uploads
from foyer.uploads.responses import build_upload_download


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
    form = NotifyMembersForm
    fields = ["title", "description", "audience_group_ids", "is_open", "notify_members"]
    inlines = [FormFieldInline]
    list_display = ["title", "is_open", "render_submissions_link"]
    list_filter = ["is_open"]
    search_fields = ["title"]
    ordering = ["title"]

    @admin.display(description="Submissions")
    def render_submissions_link(self, form: Form) -> str:
        url = reverse("admin:forms_submission_changelist", query={"form__id__exact": form.id})
        return format_html('<a class="text-link" href="{}">Read and export</a>', url)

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
class SubmissionAdmin(ReadOnlyExportAdmin):
    module = Module.FORMS
    fields = ["form_title", "get_member_name", "submitted_at", "render_answers"]
    list_display = ["form_title", "get_member_name", "submitted_at"]
    list_filter = ["form"]
    list_select_related = ["membership__user"]
    search_fields = ["form_title", "membership__name", "membership__user__email"]
    ordering = ["-submitted_at", "-id"]

    @admin.display(description="Member")
    def get_member_name(self, submission: Submission) -> str:
        return str(submission.membership)

    @admin.display(description="Answers")
    def render_answers(self, submission: Submission) -> str:
        answers = submission.answers
        rows = [(question, answers.get(question["key"])) for question in submission.questions]
        return render_to_string("forms/answers.html", {"rows": rows})

    def get_export_columns(self, request: HttpRequest, queryset: QuerySet) -> ExportColumns:
        return [
            ("Form", lambda submission: submission.form_title),
            ("Member", self.get_member_name),
            ("E-mail", lambda submission: submission.membership.email),
            ("Submitted", lambda submission: submission.submitted_at),
            *build_answer_columns(queryset),
        ]

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(self.download_attachment)
        return [path("attachments/<uuid:id>", view, name="forms_attachment"), *super().get_urls()]

    def download_attachment(self, request: HttpRequest, id: UUID) -> StreamingHttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        return build_upload_download(get_object_or_404(list_attached_uploads(), id=id))
