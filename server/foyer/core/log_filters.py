import logging
import re

SIGNED_URL_PATTERN = re.compile(r"/(images|calendars|reply|unsubscribe)/\S+")


class SignedUrlFilter(logging.Filter):
    """Redacts the request paths that contain a credential."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = SIGNED_URL_PATTERN.sub(r"/\1/<token>", record.getMessage())
        record.args = None
        return True
