import math
from collections.abc import Mapping, Sequence
from typing import Any

from django.core.exceptions import ValidationError
from rest_framework import serializers

from foyer.core.serializers import BoundedDateField
from foyer.forms.models import FieldKind, FormField
from foyer.uploads.serializers import UploadUrlField

MAX_TEXT_LENGTH = 5000
# Every integer up to this magnitude is exact as a JavaScript number.
MAX_NUMBER_MAGNITUDE = 10**15


class NumberAnswerField(serializers.Field):
    default_error_messages = {"invalid": "Enter a number of up to 15 digits."}

    def to_internal_value(self, data: Any) -> int | float:
        is_number = type(data) in (int, float)
        if not is_number or abs(data) >= MAX_NUMBER_MAGNITUDE or math.isnan(data):
            self.fail("invalid")
        return data


def build_answer_field(field: FormField) -> serializers.Field:
    required = field.required
    match field.kind:
        case FieldKind.TEXT:
            return serializers.CharField(required=required, max_length=MAX_TEXT_LENGTH)
        case FieldKind.NUMBER:
            return NumberAnswerField(required=required)
        case FieldKind.DATE:
            return BoundedDateField(required=required)
        case FieldKind.CHOICE:
            return serializers.ChoiceField(field.options, required=required)
        case _:
            return UploadUrlField(required=required)


def is_blank(value: Any) -> bool:
    return value is None or (isinstance(value, str) and not value.strip())


def validate_answers(fields: Sequence[FormField], answers: Mapping[str, Any]) -> dict[str, Any]:
    """Return the non-blank answers by field key, or raise with an error per invalid key."""
    given_answers = {key: value for key, value in answers.items() if not is_blank(value)}
    # Ignoring an unknown key would lose its answer.
    if given_answers.keys() - {field.key for field in fields}:
        raise ValidationError({"answers": "An answer matches no question."})
    serializer: serializers.Serializer = serializers.Serializer(data=given_answers)
    for field in fields:
        serializer.fields[field.key] = build_answer_field(field)
    if not serializer.is_valid():
        raise ValidationError(serializer.errors)
    return serializer.validated_data


class SubmissionSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id", required=False)
    formVersion = serializers.CharField(
        source="form_version",
        required=False,
        max_length=64,
        help_text="The `version` of the form that was answered.",
    )
    answers = serializers.DictField(
        help_text="By field key: text, a number, YYYY-MM-DD, an option or an upload's `url`."
    )
