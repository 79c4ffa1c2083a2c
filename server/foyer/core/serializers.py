"""Request fields whose range is safe for date arithmetic and time zone conversion."""

from rest_framework import serializers

from foyer.core.validators import validate_year


class BoundedDateField(serializers.DateField):
    default_validators = [validate_year]


class BoundedDateTimeField(serializers.DateTimeField):
    default_validators = [validate_year]
