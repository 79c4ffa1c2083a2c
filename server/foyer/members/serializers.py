from rest_framework import serializers


class EmailChangeStartSerializer(serializers.Serializer):
    email = serializers.EmailField(max_length=254)


class EmailChangeConfirmSerializer(serializers.Serializer):
    changeId = serializers.UUIDField(source="change_id")
    code = serializers.CharField(max_length=32)
