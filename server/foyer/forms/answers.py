"""Validates answers, and converts them to their stored form."""

import json
import math
from collections.abc import Mapping, Sequence
from datetime import date
from decimal import Decimal
from hashlib import sha256
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy
from rest_framework import serializers

from foyer.core.serializers import BoundedDateField
from foyer.forms.models import FieldFormat, FieldKind, FormField, Submission
from foyer.uploads.models import Upload
from foyer.uploads.responses import describe_upload
from foyer.uploads.serializers import UploadUrlField
from foyer.uploads.services import attach_uploads

MAX_TEXT_LENGTH = 5000
MAX_LONG_TEXT_LENGTH = 20_000
MAX_AMOUNT_DIGIT_COUNT = 14
# Every integer up to this magnitude is exact as a JavaScript number.
MAX_NUMBER_MAGNITUDE = 10**15


class NumberAnswerField(serializers.Field):
    default_error_messages = {"invalid": gettext_lazy("Enter a number of up to 15 digits.")}

    def to_internal_value(self, data: Any) -> int | float:
        is_number = type(data) in (int, float)
        if not is_number or abs(data) >= MAX_NUMBER_MAGNITUDE or math.isnan(data):
            self.fail("invalid")
        return data


class CheckboxAnswerField(serializers.Field):
    default_error_messages = {"invalid": "Send true or false."}

    def to_internal_value(self, data: Any) -> bool:
        if not isinstance(data, bool):
            self.fail("invalid")
        return data


class MultipleChoiceAnswerField(serializers.MultipleChoiceField):
    def to_internal_value(self, data: Any) -> Any:
        """Return each chosen option once, in the order of the form."""
        chosen_options = super().to_internal_value(data)
        # The parent class also accepts an object, and reads its keys.
        if not isinstance(data, list):
            self.fail("not_a_list", input_type=type(data).__name__)
        return [option for option in self.choices if option in chosen_options]


def reject_upload_url(text: str) -> None:
    """A file that answers a question which now takes text would be stored as its address."""
    if text.startswith(f"{settings.PUBLIC_URL}/uploads/"):
        raise ValidationError(_("This question takes text, not a file."))


def build_answer_field(field: FormField) -> serializers.Field:
    required = field.required
    match field.format or field.kind:
        case FieldKind.TEXT | FieldFormat.LONG_TEXT:
            max_length = MAX_LONG_TEXT_LENGTH if field.format else MAX_TEXT_LENGTH
            return serializers.CharField(
                required=required, max_length=max_length, validators=[reject_upload_url]
            )
        case FieldKind.NUMBER:
            return NumberAnswerField(required=required)
        case FieldFormat.AMOUNT:
            return serializers.DecimalField(MAX_AMOUNT_DIGIT_COUNT, 2, required=required)
        case FieldKind.DATE:
            return BoundedDateField(required=required)
        case FieldKind.CHOICE:
            return serializers.ChoiceField(field.options, required=required)
        case FieldFormat.CHECKBOX:
            return CheckboxAnswerField(required=required)
        case FieldFormat.MULTIPLE:
            return MultipleChoiceAnswerField(choices=field.options, required=required)
        case _:
            return UploadUrlField(required=required)


def is_blank(value: Any) -> bool:
    """An unticked box is blank, so a required one must be ticked."""
    if isinstance(value, str):
        return not value.strip()
    return value is None or value is False or value == []


def validate_answers(fields: Sequence[FormField], answers: Mapping[str, Any]) -> dict[str, Any]:
    """Return the non-blank answers by field key, or raise with an error per invalid key."""
    given_answers = {key: value for key, value in answers.items() if not is_blank(value)}
    # Ignoring an unknown key would lose its answer.
    if given_answers.keys() - {field.key for field in fields}:
        raise ValidationError({"answers": _("An answer matches no question.")})
    serializer: serializers.Serializer = serializers.Serializer(data=given_answers)
    for field in fields:
        serializer.fields[field.key] = build_answer_field(field)
    if not serializer.is_valid():
        raise ValidationError(serializer.errors)
    return serializer.validated_data


def check_photo_uploads(fields: Sequence[FormField], uploads: Mapping[str, Upload]) -> None:
    photo_keys = {field.key for field in fields if field.kind == FieldKind.PHOTO}
    errors = {
        key: _("Choose a photo.")
        for key, upload in uploads.items()
        if key in photo_keys and not upload.is_image
    }
    if errors:
        raise ValidationError(errors)


def serialize_answer(value: Any) -> Any:
    if isinstance(value, Upload):
        return describe_upload(value)
    return str(value) if isinstance(value, date | Decimal) else value


def describe_question(field: FormField) -> dict[str, str]:
    question = {"key": field.key, "label": field.label, "kind": field.kind}
    return {**question, "format": field.format} if field.format else question


def assign_answers(
    submission: Submission, fields: Sequence[FormField], answers: Mapping[str, Any]
) -> None:
    """Validate `answers`, attach their uploads and assign them to `submission`, without saving."""
    values = validate_answers(fields, answers)
    upload_ids = {key: value for key, value in values.items() if isinstance(value, UUID)}
    uploads = attach_uploads(submission.sender, upload_ids, submission.id)
    check_photo_uploads(fields, uploads)
    submission.questions = list(map(describe_question, fields))
    submission.answers = {key: serialize_answer(value) for key, value in (values | uploads).items()}


def compute_answers_digest(answers: Mapping[str, Any]) -> str:
    return sha256(json.dumps(answers, sort_keys=True, default=str).encode()).hexdigest()
