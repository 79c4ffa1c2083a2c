from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from foyer.core.responses import ApiStruct, Page
from foyer.forms.models import FieldKind, Submission, SubmissionStatus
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


def build_form_response(row: Mapping[str, Any]) -> FormResponse:
    """Build the response from a row of `queries.list_form_rows`."""
    return FormResponse(
        id=row["id"],
        title=row["title"],
        description=row["description"],
        version=compute_form_version(row["field_rows"]),
        fields=[FormFieldResponse(**field_row) for field_row in row["field_rows"]],
    )


def build_submission_response(submission: Submission) -> SubmissionResponse:
    attachments = {
        key: build_upload_response(value)
        for key, value in submission.answers.items()
        if isinstance(value, dict)
    }
    return SubmissionResponse(
        id=submission.id,
        form_id=submission.form_id,
        form_title=submission.form_title,
        status=SubmissionStatus(submission.status),
        submitted_at=submission.submitted_at,
        questions=[QuestionResponse(**question) for question in submission.questions],
        answers=submission.answers | attachments,
        attachment_urls=[attachment.url for attachment in attachments.values()],
    )
