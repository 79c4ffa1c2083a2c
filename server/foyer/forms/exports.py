from datetime import date
from decimal import Decimal
from functools import partial
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import Max, QuerySet
from django.urls import reverse

from foyer.console.exports import ExportColumns
from foyer.forms.models import FieldFormat, FieldKind, Submission

GUARDIAN_COLUMNS: ExportColumns = [("Sent by", lambda submission: str(submission.sender))]
DECISION_COLUMNS: ExportColumns = [
    ("Decision", lambda submission: submission.get_decision_display()),
    ("Note", lambda submission: submission.decision_note),
    ("Decided by", lambda submission: submission.decided_by),
    ("Decided", lambda submission: submission.decided_at),
]


def parse_answer(question: dict[str, str], answers: dict[str, Any]) -> Any:
    """Return the stored answer to `question` as the value that a page or a cell shows."""
    answer = answers.get(question["key"])
    match question.get("format", question["kind"]):
        case FieldFormat.CHECKBOX:
            return "Yes" if answer else "No"
        case FieldFormat.MULTIPLE if answer:
            return "; ".join(answer)
        case FieldFormat.AMOUNT if answer:
            return Decimal(answer)
        case FieldKind.DATE if answer:
            return date.fromisoformat(answer)
    return answer


def get_answer_cell(form_id: UUID | None, key: str, submission: Submission) -> Any:
    question = next((item for item in submission.questions if item["key"] == key), None)
    if submission.form_id != form_id or question is None:
        return None
    answer = parse_answer(question, submission.answers)
    if isinstance(answer, dict):
        return settings.PUBLIC_URL + reverse("admin:forms_attachment", args=[answer["id"]])
    return answer


def build_answer_columns(submissions: QuerySet[Submission]) -> ExportColumns:
    """Return a column per question, under the wording that was answered last."""
    question_lists = (
        submissions.values_list("form_id", "questions")
        .annotate(last_submitted_at=Max("submitted_at"))
        .order_by("-last_submitted_at")
    )
    labels: dict[tuple[UUID | None, str], str] = {}
    for form_id, questions, _ in question_lists:
        for question in questions:
            labels.setdefault((form_id, question["key"]), question["label"])
    return [(label, partial(get_answer_cell, *column)) for column, label in labels.items()]
