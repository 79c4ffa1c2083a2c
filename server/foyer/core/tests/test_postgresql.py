from datetime import UTC, datetime

import pytest
from django.db import connection


@pytest.mark.django_db
def test_timestamp_with_an_offset_loads_in_utc():
    with connection.cursor() as cursor:
        cursor.execute("SELECT '2030-07-01 12:00:00.25+02'::timestamptz")
        [timestamp] = cursor.fetchone()

    assert (timestamp, timestamp.tzinfo) == (datetime(2030, 7, 1, 10, 0, 0, 250_000, UTC), UTC)
