import logging

from foyer.core.log_filters import SignedUrlFilter


def test_signed_image_token_is_redacted():
    record = logging.makeLogRecord({"msg": "Service Unavailable: %s", "args": ("/images/a:b",)})

    SignedUrlFilter().filter(record)

    assert record.getMessage() == "Service Unavailable: /images/<token>"


def test_calendar_token_is_redacted():
    record = logging.makeLogRecord({"msg": "Not Found: /calendars/a-b-c.ics"})

    SignedUrlFilter().filter(record)

    assert record.getMessage() == "Not Found: /calendars/<token>"
