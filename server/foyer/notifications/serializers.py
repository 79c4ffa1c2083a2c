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
