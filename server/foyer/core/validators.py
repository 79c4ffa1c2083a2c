"""Limits that every column of a type has, whichever form, request or service writes it."""

from datetime import date
from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import MaxLengthValidator, ProhibitNullCharactersValidator
from django.db import models
from django.utils.translation import gettext as _

from foyer.core.text import has_visible_text

# The range that is safe for date arithmetic and time zone conversion.
MIN_YEAR = 1900
MAX_YEAR = 2200


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        message = _("Choose a year from %(min_year)s to %(max_year)s.")
        raise ValidationError(message, params={"min_year": MIN_YEAR, "max_year": MAX_YEAR})


def validate_text(value: str, max_length: int | None) -> None:
    ProhibitNullCharactersValidator()(value)
    if max_length is not None:
        MaxLengthValidator(max_length)(value)


def validate_column_value(field: models.Field, value: Any) -> None:
    """Apply the rules that Django leaves to form fields, and the range of years."""
    is_blank_text = isinstance(value, str) and not has_visible_text(value)
    if (is_blank_text and not field.blank) or (value is None and not field.null):
        raise ValidationError(field.error_messages["blank"], code="blank")
    if isinstance(value, str):
        validate_text(value, field.max_length)
    elif isinstance(value, date):
        validate_year(value)
