from rest_framework import serializers

from foyer.delivery.domains import KINDS


class NotificationPreferenceSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(list(KINDS))
    isEnabled = serializers.BooleanField(source="is_enabled")
