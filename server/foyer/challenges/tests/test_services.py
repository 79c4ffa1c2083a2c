from datetime import date
from uuid import uuid4

import pytest
from django.core.exceptions import ValidationError

from foyer.challenges import services
from foyer.challenges.models import Challenge
from foyer.challenges.tests.factories import ChallengeEntryFactory, ChallengeFactory

pytestmark = pytest.mark.usefixtures("tenant")

CHALLENGE_VALUES = {"title": "Step-up", "starts_on": date(2030, 1, 1), "ends_on": date(2030, 1, 31)}
INVALID_CHALLENGE_CHANGES = [
    ({"title": ""}, "title"),
    ({"metric": "calories"}, "metric"),
    ({"ends_on": date(2029, 12, 31)}, "before the first day"),
    ({"audience_group_ids": [uuid4()]}, "audience_group_ids"),
]


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_CHALLENGE_CHANGES)
def test_create_challenge_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.create_challenge(CHALLENGE_VALUES | changes)


@pytest.mark.parametrize(("changes", "expected_error"), INVALID_CHALLENGE_CHANGES)
def test_update_challenge_refuses_invalid_value(changes, expected_error):
    with pytest.raises(ValidationError, match=expected_error):
        services.update_challenge(ChallengeFactory().id, changes)


def test_metric_changes_while_there_are_no_entries(challenge):
    services.update_challenge(challenge.id, {"metric": "distance_m"})

    assert Challenge.objects.get().metric == "distance_m"


def test_update_challenge_refuses_new_metric_once_entries_exist():
    with pytest.raises(ValidationError, match="metric"):
        services.update_challenge(ChallengeEntryFactory().challenge_id, {"metric": "distance_m"})
