from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def frozen_clock(time_machine):
    """09:30 on a winter day, when the tenant's zone, Europe/London, equals UTC."""
    time_machine.move_to(datetime(2030, 1, 14, 9, 30, tzinfo=UTC), tick=False)
