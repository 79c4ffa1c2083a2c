from typing import Any

from rest_framework import serializers

from foyer.core.serializers import BoundedDateField, BoundedDateTimeField
from foyer.tasks.models import TASK_NOTES_MAX_LENGTH, TASK_TITLE_MAX_LENGTH


class TaskSerializer(serializers.Serializer):
    title = serializers.CharField(max_length=TASK_TITLE_MAX_LENGTH)
    notes = serializers.CharField(
        max_length=TASK_NOTES_MAX_LENGTH, required=False, allow_blank=True
    )
    dueAt = BoundedDateTimeField(source="due_at", required=False, allow_null=True)
    dueOn = BoundedDateField(source="due_on", required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("due_at") and attrs.get("due_on"):
            raise serializers.ValidationError({"dueOn": "Send dueAt or dueOn, not both."})
        return attrs


class TaskCreateSerializer(TaskSerializer):
    id = serializers.UUIDField(source="client_id", required=False)


class TaskUpdateSerializer(TaskSerializer):
    done = serializers.BooleanField()
