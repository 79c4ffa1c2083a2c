from datetime import timedelta
from typing import Any

from rest_framework import serializers

from foyer.core.serializers import BoundedDateField, BoundedDateTimeField

MAX_BOOKING_DURATION = timedelta(days=7)


class SlotQuerySerializer(serializers.Serializer):
    date = BoundedDateField(
        required=False, help_text="A day in the tenant's zone. Default: the first bookable day."
    )


class BookingQuerySerializer(serializers.Serializer):
    period = serializers.ChoiceField(["upcoming", "past"], default="upcoming")


class BookingSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id", required=False)
    resourceId = serializers.UUIDField(source="resource_id")
    startsAt = BoundedDateTimeField(source="starts_at")
    endsAt = BoundedDateTimeField(source="ends_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        duration = attrs["ends_at"] - attrs["starts_at"]
        if duration <= timedelta():
            raise serializers.ValidationError({"endsAt": "The end must be after the start."})
        if duration > MAX_BOOKING_DURATION:
            message = f"A booking can last up to {MAX_BOOKING_DURATION.days} days."
            raise serializers.ValidationError({"endsAt": message})
        return attrs
