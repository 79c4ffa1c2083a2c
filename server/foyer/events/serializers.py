from rest_framework import serializers

from foyer.core.serializers import BoundedDateTimeField
from foyer.events.models import NOTE_MAX_LENGTH, RsvpStatus
from foyer.events.queries import EventFilter
from foyer.events.recurrence import MAX_SERIES_LENGTH
from foyer.reminders.serializers import ReminderOffsetField
from foyer.tenants.serializers import FamilyMemberSerializer


class EventListQuerySerializer(FamilyMemberSerializer):
    filter = serializers.ChoiceField(EventFilter.values, default=EventFilter.ALL.value)


class EventCalendarQuerySerializer(FamilyMemberSerializer):
    endsAfter = BoundedDateTimeField(source="ends_after")
    startsBefore = BoundedDateTimeField(source="starts_before")


class RsvpDetailsSerializer(FamilyMemberSerializer):
    reminderOffsetMin = ReminderOffsetField(
        source="reminder_offset_min",
        allow_null=True,
        required=False,
        help_text="15, 60, 1440 or null. Omit it to keep the offset or apply the member's default.",
    )
    note = serializers.CharField(
        max_length=NOTE_MAX_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Only organisers see it. Omit it to keep the note.",
    )


class RsvpSerializer(RsvpDetailsSerializer):
    status = serializers.ChoiceField(RsvpStatus.values)


class SeriesRsvpSerializer(FamilyMemberSerializer):
    eventIds = serializers.ListField(
        source="event_ids", child=serializers.UUIDField(), max_length=MAX_SERIES_LENGTH
    )
    status = serializers.ChoiceField(RsvpStatus.values)


class AttendeePreferenceSerializer(FamilyMemberSerializer):
    isNameHidden = serializers.BooleanField(source="is_name_hidden")
