from rest_framework import serializers

from foyer.search.sources import SOURCES

MAX_QUERY_LENGTH = 200


class SearchQuerySerializer(serializers.Serializer):
    q = serializers.CharField(source="text", max_length=MAX_QUERY_LENGTH, allow_blank=True)
    type = serializers.ChoiceField(
        [source.type for source in SOURCES],
        source="result_type",
        required=False,
        help_text="Returns more results, of this type only.",
    )
