from rest_framework import serializers

from foyer.core.serializers import BoundedDateTimeField
from foyer.visits.models import NAME_MAX_LENGTH


class VisitListQuerySerializer(serializers.Serializer):
    period = serializers.ChoiceField(["upcoming", "past"], default="upcoming")


class VisitorSerializer(serializers.Serializer):
    visitorName = serializers.CharField(source="visitor_name", max_length=NAME_MAX_LENGTH)
    company = serializers.CharField(
        max_length=NAME_MAX_LENGTH, required=False, allow_blank=True, allow_null=True
    )

    def validate_visitorName(self, value: str) -> str:
        return " ".join(value.split())

    def validate_company(self, value: str | None) -> str | None:
        return " ".join(value.split()) if value else None


class VisitSerializer(VisitorSerializer):
    expectedAt = BoundedDateTimeField(
        source="expected_at", required=False, allow_null=True, help_text="Null: any time today."
    )


class VisitCreateSerializer(VisitSerializer):
    id = serializers.UUIDField(source="client_id", required=False)
