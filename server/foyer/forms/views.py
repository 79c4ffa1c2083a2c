from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from foyer.core.pagination import CURSOR_PARAMETER, paginate_rows
from foyer.core.validation import validate_body
from foyer.forms import queries
from foyer.forms.models import Submission
from foyer.forms.responses import (
    FormPage,
    FormResponse,
    SubmissionPage,
    SubmissionResponse,
    build_submission_response,
    build_submission_summary,
    load_form_responses,
)
from foyer.forms.serializers import SubmissionSerializer
from foyer.forms.submissions import submit_form
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module
from foyer.tenants.views import TenantView


def describe_submission(membership: Membership, submission: Submission) -> SubmissionResponse:
    form = queries.find_correction_form(membership, submission)
    return build_submission_response(
        submission,
        submission.earlier_versions.select_related("decided_by"),
        load_form_responses([form], membership)[0] if form else None,
    )


class FormListView(TenantView):
    module = Module.FORMS

    @extend_schema(operation_id="listForms", parameters=[CURSOR_PARAMETER], responses=FormPage)
    def get(self, request: Request) -> Response:
        """Each form comes with its fields, so that a cached list can be filled in offline."""
        forms = queries.list_form_summaries(self.membership)
        page, next_url = paginate_rows(request, forms, ordering=("title", "id"))
        results = load_form_responses(page, self.membership)
        return Response(FormPage(results=results, next=next_url))


class FormDetailView(TenantView):
    module = Module.FORMS

    @extend_schema(operation_id="getForm", responses=FormResponse)
    def get(self, request: Request, id: UUID) -> Response:
        form = get_object_or_404(queries.list_form_summaries(self.membership), id=id)
        return Response(load_form_responses([form], self.membership)[0])


class FormSubmissionView(TenantView):
    module = Module.FORMS

    @extend_schema(
        operation_id="submitForm", request=SubmissionSerializer, responses={201: SubmissionResponse}
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Create a submission, or correct one. `fieldErrors` is keyed by field key.

        Answer 409 `form_changed`, `upload_expired` or `already_submitted`, or 429
        `submission_limit_reached`.
        """
        body = validate_body(request, SubmissionSerializer)
        submission = submit_form(self.membership, id, **body)
        return Response(describe_submission(self.membership, submission), 201)


class SubmissionListView(TenantView):
    module = Module.FORMS

    @extend_schema(
        operation_id="listSubmissions", parameters=[CURSOR_PARAMETER], responses=SubmissionPage
    )
    def get(self, request: Request) -> Response:
        submissions = queries.list_submission_summaries(self.membership)
        page, next_url = paginate_rows(request, submissions, ordering=("-submitted_at", "-id"))
        results = [build_submission_summary(submission) for submission in page]
        return Response(SubmissionPage(results=results, next=next_url))


class SubmissionDetailView(TenantView):
    module = Module.FORMS

    @extend_schema(operation_id="getSubmission", responses=SubmissionResponse)
    def get(self, request: Request, id: UUID) -> Response:
        submissions = queries.list_own_submissions(self.membership).select_related("decided_by")
        submission = get_object_or_404(submissions, id=id)
        return Response(describe_submission(self.membership, submission))
