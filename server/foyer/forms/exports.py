from collections.abc import Iterable
from datetime import date
from functools import partial
from typing import Any

from django.conf import settings
from django.urls import reverse

from foyer.console.exports import ExportColumns
from foyer.forms.models import ATTACHMENT_KINDS, FieldKind, Submission


def get_answer_cell(question: dict[str, str], submission: Submission) -> Any:
    answer = submission.answers.get(question["key"])
    if answer is None or question not in submission.questions:
        return None
    if question["kind"] in ATTACHMENT_KINDS:
        return settings.PUBLIC_URL + reverse("admin:forms_attachment", args=[answer["id"]])
    return date.fromisoformat(answer) if question["kind"] == FieldKind.DATE else answer


def build_answer_columns(submissions: Iterable[Submission]) -> ExportColumns:
    """Return a column per wording of a question, so no answer stands under another label."""
    questions = {
        (question["key"], question["label"], question["kind"]): question
        for submission in submissions
        for question in submission.questions
    }
    return [
        (question["label"], partial(get_answer_cell, question)) for question in questions.values()
    ]
