import logging
import re

SIGNED_URL_PATTERN = re.compile(r"/images/\S+")


class SignedUrlFilter(logging.Filter):
    """Redacts signed image URLs, the only request paths that contain a credential."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.msg = SIGNED_URL_PATTERN.sub("/images/<token>", record.getMessage())
        record.args = None
        return True
