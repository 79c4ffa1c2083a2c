from rest_framework import serializers

from foyer.delivery.domains import KINDS
from foyer.notifications.kinds import PreferenceGroup
from foyer.tenants.models import Tenant
from foyer.tenants.modules import TargetType


class NotificationFilterSerializer(serializers.Serializer):
    unread = serializers.BooleanField(default=False, help_text="List only unread entries.")


class NotificationPreferenceSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(list(KINDS))
    isEnabled = serializers.BooleanField(source="is_enabled")
    isEmailOnly = serializers.BooleanField(
        source="is_email_only", required=False, help_text="Set `isEmailEnabled` instead."
    )


class GroupPreferenceSerializer(serializers.Serializer):
    group = serializers.ChoiceField([group.value for group in PreferenceGroup])
    isEnabled = serializers.BooleanField(source="is_enabled")


class ItemLinkSerializer(serializers.Serializer):
    organisation = serializers.PrimaryKeyRelatedField(
        queryset=Tenant.objects.all(), pk_field=serializers.UUIDField()
    )
    membershipId = serializers.UUIDField()
    targetType = serializers.ChoiceField([target_type.value for target_type in TargetType])
    targetId = serializers.UUIDField()
