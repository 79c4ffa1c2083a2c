import uuid
from collections.abc import Collection

from django.core.exceptions import ValidationError
from django.db import models

from foyer.core.validators import validate_column_value


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True

    def clean_fields(self, exclude: Collection[str] | None = None) -> None:
        """Also run `validate_field` on each editable field that passes Django's validation."""
        errors: dict[str, list[ValidationError]] = {}
        try:
            super().clean_fields(exclude)
        except ValidationError as error:
            error.update_error_dict(errors)
        skipped_names = {*errors, *(exclude or ())}
        for field in self._meta.fields:
            if field.editable and field.name not in skipped_names:
                try:
                    self.validate_field(field)
                except ValidationError as error:
                    errors[field.name] = error.error_list
        if errors:
            raise ValidationError(errors)

    def validate_field(self, field: models.Field) -> None:
        """Extend this for a rule about one field; `clean()` is for rules across fields."""
        validate_column_value(field, getattr(self, field.attname))
