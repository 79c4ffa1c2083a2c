from datetime import datetime
from uuid import UUID

from msgspec.structs import asdict

from foyer.core.responses import ApiStruct, Page
from foyer.forms.models import FieldKind, Form, FormField, Submission, SubmissionStatus
from foyer.forms.versions import compute_form_version
from foyer.uploads.responses import UploadResponse, build_upload_response


class QuestionResponse(ApiStruct):
    key: str
    label: str
    kind: FieldKind


class FormFieldResponse(QuestionResponse):
    required: bool
    options: list[str]


class FormResponse(ApiStruct):
    id: UUID
    title: str
    description: str
    version: str
    fields: list[FormFieldResponse]


class FormPage(Page):
    results: list[FormResponse]


class SubmissionSummary(ApiStruct):
    id: UUID
    form_id: UUID | None
    form_title: str
    status: SubmissionStatus
    submitted_at: datetime


class SubmissionPage(Page):
    results: list[SubmissionSummary]


class SubmissionResponse(SubmissionSummary):
    questions: list[QuestionResponse]
    answers: dict[str, str | float | UploadResponse]
    attachment_urls: list[str]


def build_field_response(field: FormField) -> FormFieldResponse:
    return FormFieldResponse(
        key=field.key,
        label=field.label,
        kind=FieldKind(field.kind),
        required=field.required,
        options=field.options,
    )


def build_form_response(form: Form, fields: list[FormField]) -> FormResponse:
    return FormResponse(
        id=form.id,
        title=form.title,
        description=form.description,
        version=compute_form_version(fields),
        fields=list(map(build_field_response, fields)),
    )


def build_submission_summary(submission: Submission) -> SubmissionSummary:
    return SubmissionSummary(
        id=submission.id,
        form_id=submission.form_id,
        form_title=submission.form_title,
        status=SubmissionStatus(submission.status),
        submitted_at=submission.submitted_at,
    )


def build_submission_response(submission: Submission) -> SubmissionResponse:
    attachments = {
        key: build_upload_response(value)
        for key, value in submission.answers.items()
        if isinstance(value, dict)
    }
    return SubmissionResponse(
        **asdict(build_submission_summary(submission)),
        questions=[QuestionResponse(**question) for question in submission.questions],
        answers=submission.answers | attachments,
        attachment_urls=[attachment.url for attachment in attachments.values()],
    )
