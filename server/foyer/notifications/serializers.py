from typing import Any

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from foyer.core.serializers import BoundedDateTimeField
from foyer.notifications.models import PUSH_TOKEN_MAX_LENGTH, PushToken


class ReadAllSerializer(serializers.Serializer):
    sentUntil = BoundedDateTimeField(
        source="sent_until", required=False, help_text="Later records stay unread."
    )


class PushTokenSerializer(serializers.Serializer):
    token = serializers.RegexField(r"^[!-~]+$", max_length=PUSH_TOKEN_MAX_LENGTH)
    platform = serializers.ChoiceField(PushToken.Platform.choices)


# OpenAPI's format "time" would require a UTC offset.
@extend_schema_field({"type": "string", "example": "22:00"})
class LocalTimeField(serializers.TimeField):
    input_formats = ("%H:%M",)


class QuietHoursSerializer(serializers.Serializer):
    isEnabled = serializers.BooleanField(source="is_enabled")
    startTime = LocalTimeField(source="start_time")
    endTime = LocalTimeField(source="end_time")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["start_time"] == attrs["end_time"]:
            raise serializers.ValidationError({"endTime": _("Choose two different times.")})
        return attrs
