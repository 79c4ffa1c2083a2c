from typing import Any
from uuid import UUID

from django.utils.translation import gettext_lazy
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


@extend_schema_field(OpenApiTypes.URI)
class UploadUrlField(serializers.Field):
    """Takes the `url` that POST /uploads returned, and yields the upload's id."""

    default_error_messages = {"invalid": gettext_lazy("Attach a file.")}

    def to_internal_value(self, data: Any) -> UUID:
        try:
            return UUID(str(data).rpartition("/")[2])
        except ValueError:
            self.fail("invalid")


class UploadSerializer(serializers.Serializer):
    file = serializers.FileField()
    name = serializers.CharField(
        required=False, max_length=1000, help_text="Replaces the file part's name."
    )
