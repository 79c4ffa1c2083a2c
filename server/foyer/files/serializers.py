from rest_framework import serializers

MAX_LOOKUP_COUNT = 500


class FolderQuerySerializer(serializers.Serializer):
    folderId = serializers.UUIDField(
        source="folder_id", required=False, help_text="Omit it for the top level."
    )


class FileLookupSerializer(serializers.Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_LOOKUP_COUNT)
