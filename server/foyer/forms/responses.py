from collections.abc import Iterable, Sequence
from datetime import date, datetime
from uuid import UUID

from msgspec.structs import asdict

from foyer.core.responses import ApiStruct, Page
from foyer.forms.models import (
    Decision,
    FieldFormat,
    FieldKind,
    Form,
    FormField,
    Submission,
    SubmissionContent,
    SubmissionStatus,
)
from foyer.forms.queries import load_form_fields, load_submission_times
from foyer.forms.versions import compute_form_version
from foyer.tenants.models import Membership
from foyer.tenants.responses import FamilyMemberResponse
from foyer.uploads.responses import UploadResponse, build_upload_response


class QuestionResponse(ApiStruct):
    key: str
    label: str
    kind: FieldKind
    format: FieldFormat | None


class FormFieldResponse(QuestionResponse):
    required: bool
    options: list[str]


class FamilySubmissionResponse(FamilyMemberResponse):
    """`submittedAt` is when anyone last sent the form for this member."""

    submitted_at: datetime | None


class FormResponse(ApiStruct):
    """`family` has the family members in the audience, and is empty without dependants.

    `submittedAt` is when a form with `dueOn` was last sent for the member.
    """

    id: UUID
    title: str
    description: str
    due_on: date | None
    version: str
    fields: list[FormFieldResponse]
    family: list[FamilySubmissionResponse] = []
    submitted_at: datetime | None = None


class FormPage(Page):
    results: list[FormResponse]


class SubmissionSummary(ApiStruct):
    """`dependantId` is set if the reader sent it for a dependant."""

    id: UUID
    form_id: UUID | None
    form_title: str
    status: SubmissionStatus
    submitted_at: datetime
    decision: Decision | None
    dependant_id: UUID | None = None


class SubmissionPage(Page):
    results: list[SubmissionSummary]


class SubmissionVersionResponse(ApiStruct):
    """`decision` is null when the form asks for none."""

    submitted_at: datetime
    questions: list[QuestionResponse]
    answers: dict[str, str | float | bool | list[str] | UploadResponse]
    attachment_urls: list[str]
    decision: Decision | None
    decision_note: str
    decided_by_name: str | None
    decided_at: datetime | None


class SubmissionResponse(SubmissionVersionResponse):
    """`correctionForm` is set while the submission is sent back and can be corrected."""

    id: UUID
    form_id: UUID | None
    form_title: str
    status: SubmissionStatus
    revision: int
    earlier_versions: list[SubmissionVersionResponse]
    correction_form: FormResponse | None
    dependant_id: UUID | None = None


def build_field_response(field: FormField) -> FormFieldResponse:
    return FormFieldResponse(
        key=field.key,
        label=field.label,
        kind=FieldKind(field.kind),
        format=FieldFormat(field.format) if field.format else None,
        required=field.required,
        options=field.options,
    )


def load_form_responses(forms: Sequence[Form], membership: Membership) -> list[FormResponse]:
    fields_by_form_id = load_form_fields([form.id for form in forms])
    needs_times = membership.dependants or any(form.due_on for form in forms)
    times = load_submission_times(membership.family, forms) if needs_times else {}
    return [
        FormResponse(
            id=form.id,
            title=form.title,
            description=form.description,
            due_on=form.due_on,
            version=compute_form_version(fields_by_form_id[form.id]),
            fields=list(map(build_field_response, fields_by_form_id[form.id])),
            family=[
                FamilySubmissionResponse(member.id, member.name, times.get((form.id, member.id)))
                for member in form.list_family_participants(membership)
            ],
            submitted_at=times.get((form.id, membership.id)) if form.due_on else None,
        )
        for form in forms
    ]


def build_submission_summary(submission: Submission) -> SubmissionSummary:
    return SubmissionSummary(
        id=submission.id,
        form_id=submission.form_id,
        form_title=submission.form_title,
        status=SubmissionStatus(submission.status),
        submitted_at=submission.submitted_at,
        decision=Decision(submission.decision) if submission.decision else None,
        dependant_id=submission.membership_id if submission.guardian_id else None,
    )


def build_version_response(version: SubmissionContent) -> SubmissionVersionResponse:
    attachments = {
        key: build_upload_response(value)
        for key, value in version.answers.items()
        if isinstance(value, dict)
    }
    return SubmissionVersionResponse(
        submitted_at=version.submitted_at,
        questions=[
            QuestionResponse(item["key"], item["label"], item["kind"], item.get("format"))
            for item in version.questions
        ],
        answers=version.answers | attachments,
        attachment_urls=[attachment.url for attachment in attachments.values()],
        decision=Decision(version.decision) if version.decision else None,
        decision_note=version.decision_note,
        decided_by_name=version.decided_by.name if version.decided_by else None,
        decided_at=version.decided_at,
    )


def build_submission_response(
    submission: Submission,
    earlier_versions: Iterable[SubmissionContent],
    correction_form: FormResponse | None,
) -> SubmissionResponse:
    return SubmissionResponse(
        **asdict(build_submission_summary(submission)) | asdict(build_version_response(submission)),
        revision=submission.revision,
        earlier_versions=list(map(build_version_response, earlier_versions)),
        correction_form=correction_form,
    )
