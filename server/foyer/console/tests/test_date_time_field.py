from datetime import UTC, datetime

import pytest
from django.core.exceptions import ValidationError
from django.utils import timezone

from foyer.console.fields import LocalDateTimeField


@timezone.override("Europe/London")
def clean_value(day, time):
    return LocalDateTimeField().clean([day, time])


def test_repeated_time_is_its_first_occurrence():
    assert clean_value("2040-10-28", "01:30") == datetime(2040, 10, 28, 0, 30, tzinfo=UTC)


def test_skipped_time_is_refused():
    with pytest.raises(ValidationError, match="The clocks skip this time"):
        clean_value("2040-03-25", "01:30")
