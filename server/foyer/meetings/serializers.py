from rest_framework import serializers

from foyer.meetings.models import MeetingResponseStatus


class MeetingListQuerySerializer(serializers.Serializer):
    period = serializers.ChoiceField(["upcoming", "past"], default="upcoming")


class MeetingReplySerializer(serializers.Serializer):
    status = serializers.ChoiceField(MeetingResponseStatus.values)
