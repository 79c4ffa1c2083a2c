from rest_framework import serializers

from foyer.visits.models import NAME_MAX_LENGTH
from foyer.visits.serializers import VisitorSerializer


class KioskStartSerializer(serializers.Serializer):
    name = serializers.CharField(max_length=NAME_MAX_LENGTH, default="Reception")
    shouldKeepSession = serializers.BooleanField(
        source="should_keep_session",
        required=False,
        help_text="True keeps the caller's tokens valid, so that it can retry. It then signs out.",
    )


class KioskExitSerializer(serializers.Serializer):
    tenantId = serializers.UUIDField(source="tenant_id")
    deviceId = serializers.UUIDField(source="device_id")


class HostQuerySerializer(serializers.Serializer):
    q = serializers.CharField(max_length=NAME_MAX_LENGTH, allow_blank=True)


class ArrivalSerializer(VisitorSerializer):
    id = serializers.UUIDField(source="client_id", required=False)
    hostId = serializers.UUIDField(source="host_id")


class DepartureSerializer(VisitorSerializer):
    hostId = serializers.UUIDField(source="host_id", required=False)
