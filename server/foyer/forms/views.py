from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.queries import get_row_or_404
from foyer.core.validation import validate_body
from foyer.forms import queries, services
from foyer.forms.responses import (
    FormPage,
    FormResponse,
    SubmissionPage,
    SubmissionResponse,
    SubmissionSummary,
    build_form_response,
    build_submission_response,
)
from foyer.forms.serializers import SubmissionSerializer
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


class FormListView(TenantView):
    module = Module.FORMS

    @extend_schema(operation_id="listForms", parameters=[CURSOR_PARAMETER], responses=FormPage)
    def get(self, request: Request) -> Response:
        """Each form comes with its fields, so that a cached list can be filled in offline."""
        form_rows = queries.list_form_rows(self.membership)
        rows, next_url = paginate_rows(request, form_rows, ordering=("title", "id"))
        return Response(FormPage(results=list(map(build_form_response, rows)), next=next_url))


class FormDetailView(TenantView):
    module = Module.FORMS

    @extend_schema(operation_id="getForm", responses=FormResponse)
    def get(self, request: Request, id: UUID) -> Response:
        row = get_row_or_404(queries.list_form_rows(self.membership), id=id)
        return Response(build_form_response(row))


class FormSubmissionView(TenantView):
    module = Module.FORMS

    @extend_schema(
        operation_id="submitForm", request=SubmissionSerializer, responses={201: SubmissionResponse}
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Answer 409 `form_changed` or `upload_expired`. `fieldErrors` is keyed by field key."""
        body = validate_body(request, SubmissionSerializer)
        submission = services.submit_form(self.membership, id, **body)
        return Response(build_submission_response(submission), 201)


class SubmissionListView(TenantView):
    module = Module.FORMS

    @extend_schema(
        operation_id="listSubmissions", parameters=[CURSOR_PARAMETER], responses=SubmissionPage
    )
    def get(self, request: Request) -> Response:
        summary_rows = queries.list_own_submissions(self.membership).values(
            "id", "form_id", "form_title", "status", "submitted_at"
        )
        rows, next_url = paginate_rows(request, summary_rows, ordering=("-submitted_at", "-id"))
        results = [SubmissionSummary(**row) for row in rows]
        return Response(SubmissionPage(results=results, next=next_url))


class SubmissionDetailView(TenantView):
    module = Module.FORMS

    @extend_schema(operation_id="getSubmission", responses=SubmissionResponse)
    def get(self, request: Request, id: UUID) -> Response:
        submission = get_object_or_404(queries.list_own_submissions(self.membership), id=id)
        return Response(build_submission_response(submission))
