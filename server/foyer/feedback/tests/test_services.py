import pytest
from django.core.exceptions import ValidationError

from foyer.feedback.models import MESSAGE_MAX_LENGTH
from foyer.feedback.services import create_feedback


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("message", "\u200b"),
        ("message", "x" * (MESSAGE_MAX_LENGTH + 1)),
        ("channel", "other"),
        ("platform", "x" * 101),
    ],
    ids=["invisible_message", "long_message", "unknown_channel", "long_platform"],
)
def test_create_feedback_refuses_invalid_value(membership, field_name, value):
    values = {"channel": "app_maker", "message": "An idea", field_name: value}

    with pytest.raises(ValidationError, match=field_name):
        create_feedback(membership, **values)
