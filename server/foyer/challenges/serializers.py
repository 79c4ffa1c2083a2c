from typing import Any

from rest_framework import serializers

from foyer.core.serializers import BoundedDateField

MAX_SYNC_DAY_COUNT = 366
MAX_LEADERBOARD_OFFSET = 10_000_000


class LeaderboardQuerySerializer(serializers.Serializer):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_LEADERBOARD_OFFSET, default=0)


class EntryDaySerializer(serializers.Serializer):
    day = BoundedDateField()


class DeviceOffsetSerializer(serializers.Serializer):
    utcOffsetMin = serializers.IntegerField(
        source="utc_offset_min",
        min_value=-12 * 60,
        max_value=14 * 60,
        required=False,
        help_text="The phone's UTC offset, which decides what today is. Default: the tenant's.",
    )


class ManualEntrySerializer(DeviceOffsetSerializer):
    value = serializers.IntegerField(min_value=0)


class DailyTotalSerializer(EntryDaySerializer):
    value = serializers.IntegerField(min_value=0)


class HealthSyncSerializer(DeviceOffsetSerializer):
    dailyTotals = serializers.ListField(
        child=DailyTotalSerializer(), source="values_by_day", max_length=MAX_SYNC_DAY_COUNT
    )
    replacedDays = serializers.ListField(
        child=BoundedDateField(),
        source="replaced_days",
        max_length=MAX_SYNC_DAY_COUNT,
        required=False,
        help_text="Days whose manual entry a total above 0 replaces. Other entries are kept.",
    )

    def validate_dailyTotals(self, daily_totals: list[dict[str, Any]]) -> dict[Any, int]:
        values_by_day = {total["day"]: total["value"] for total in daily_totals}
        if len(values_by_day) != len(daily_totals):
            raise serializers.ValidationError("Each day can appear only once.")
        return values_by_day
