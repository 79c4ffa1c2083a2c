from typing import Any

from rest_framework import serializers

from foyer.bookings.models import validate_booking_period
from foyer.core.serializers import BoundedDateField, BoundedDateTimeField
from foyer.core.writes import attribute_errors_to


class ResourceQuerySerializer(serializers.Serializer):
    date = BoundedDateField(required=False, help_text="A day in the tenant's zone. Default: today.")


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
        with attribute_errors_to("endsAt"):
            validate_booking_period(attrs["starts_at"], attrs["ends_at"])
        return attrs
