"""Request fields whose range is safe for date arithmetic and time zone conversion."""

from datetime import date

from rest_framework import serializers

MIN_YEAR = 1900
MAX_YEAR = 2200


def validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(f"Choose a year from {MIN_YEAR} to {MAX_YEAR}.")


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class BoundedDateTimeField(serializers.DateTimeField):
    default_validators = [validate_year]
