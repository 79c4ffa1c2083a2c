from rest_framework import serializers

from foyer.feedback.models import FeedbackChannel
from foyer.uploads.serializers import UploadUrlField


class FeedbackSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id", required=False)
    channel = serializers.ChoiceField(FeedbackChannel.choices)
    message = serializers.CharField(max_length=5000)
    screenshotUrl = UploadUrlField(source="screenshot_id", required=False, allow_null=True)
    appVersion = serializers.CharField(source="app_version", required=False, max_length=100)
    platform = serializers.CharField(required=False, max_length=100)
