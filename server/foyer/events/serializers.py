from rest_framework import serializers

from foyer.events.models import RsvpStatus


class RsvpSerializer(serializers.Serializer):
    status = serializers.ChoiceField(RsvpStatus.values)
