from rest_framework import serializers

from foyer.feedback.models import MESSAGE_MAX_LENGTH, FeedbackChannel
from foyer.uploads.serializers import UploadUrlField


class FeedbackSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id", required=False)
    channel = serializers.ChoiceField(FeedbackChannel.choices)
    message = serializers.CharField(max_length=MESSAGE_MAX_LENGTH)
    screenshotUrl = UploadUrlField(source="screenshot_id", required=False, allow_null=True)
    appVersion = serializers.CharField(source="app_version", required=False, max_length=100)
    platform = serializers.CharField(required=False, max_length=100)
