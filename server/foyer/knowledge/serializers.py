from rest_framework import serializers


class ArticleConfirmationSerializer(serializers.Serializer):
    version = serializers.IntegerField(
        source="expected_version",
        required=False,
        help_text="The `confirmation.version` that the member has read.",
    )
