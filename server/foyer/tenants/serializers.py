from rest_framework import serializers


class FamilyMemberSerializer(serializers.Serializer):
    membershipId = serializers.UUIDField(
        source="membership_id",
        required=False,
        help_text="The member's own id or a dependant's. Any other answers 404.",
    )
