from rest_framework import serializers


class DeletionSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="client_id", required=False)
    tenantId = serializers.UUIDField(
        source="tenant_id", allow_null=True, help_text="Null deletes the whole account."
    )
