from rest_framework import serializers

from foyer.tenants.serializers import FamilyMemberSerializer

MAX_REVISION = 1_000_000


class SubmissionSerializer(FamilyMemberSerializer):
    id = serializers.UUIDField(source="client_id", required=False)
    revision = serializers.IntegerField(
        required=False,
        min_value=1,
        max_value=MAX_REVISION,
        help_text="With a stored submission's `id`, a higher revision replaces its answers.",
    )
    formVersion = serializers.CharField(
        source="form_version",
        required=False,
        max_length=64,
        help_text="The `version` of the form that was answered.",
    )
    answers = serializers.DictField(
        help_text=(
            "By field key: text, a number, YYYY-MM-DD, an option or an upload's `url`. The format "
            "`amount` takes a decimal string, `checkbox` a boolean and `multiple` a list."
        )
    )
