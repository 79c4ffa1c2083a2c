from datetime import UTC, datetime

import pytest

from foyer.challenges.tests.factories import ChallengeParticipantFactory


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    """10 January 2030. ChallengeFactory then runs from 1 to 31 January."""
    time_machine.move_to(datetime(2030, 1, 10, 12, tzinfo=UTC), tick=False)


@pytest.fixture
def challenge(membership):
    """A steps challenge that `membership` has joined."""
    return ChallengeParticipantFactory(membership=membership).challenge
