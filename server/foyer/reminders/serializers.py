from typing import Any

from rest_framework import serializers

from foyer.core.serializers import BoundedDateTimeField
from foyer.reminders.offsets import OFFSETS_MIN
from foyer.reminders.services import MAX_REPORTED_REMINDERS


class ReminderOffsetField(serializers.IntegerField):
    """One of OFFSETS_MIN, or null for no reminder."""

    def to_internal_value(self, data: int | str | float) -> int:
        offset_min = super().to_internal_value(data)
        if offset_min not in OFFSETS_MIN:
            raise serializers.ValidationError("Choose 15, 60 or 1440 minutes.")
        return offset_min


class ReminderListQuerySerializer(serializers.Serializer):
    allPlans = serializers.BooleanField(
        source="includes_all_plans",
        default=False,
        help_text="Also list meetings, bookings, tasks, waitlists and reminders that are off.",
    )


class ReminderSerializer(serializers.Serializer):
    targetType = serializers.CharField(
        source="target_type", help_text="event, meeting, booking or task."
    )
    reminderOffsetMin = ReminderOffsetField(
        source="offset_min", allow_null=True, help_text="15, 60, 1440 or null."
    )


class ReminderPreferenceSerializer(serializers.Serializer):
    defaultOffsetMin = ReminderOffsetField(
        source="offset_min", allow_null=True, help_text="15, 60, 1440 or null."
    )


class ScheduledReminderSerializer(serializers.Serializer):
    targetId = serializers.UUIDField(source="target_id", required=False)
    eventId = serializers.UUIDField(
        source="event_id", required=False, help_text="An alternative to targetId."
    )
    remindAt = BoundedDateTimeField(source="remind_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        target_id = attrs.get("target_id", attrs.get("event_id"))
        if target_id is None:
            raise serializers.ValidationError({"targetId": "Send targetId or eventId."})
        return {"target_id": target_id, "remind_at": attrs["remind_at"]}


class ReminderReportSerializer(serializers.Serializer):
    reminders = serializers.ListField(
        child=ScheduledReminderSerializer(), max_length=MAX_REPORTED_REMINDERS
    )
