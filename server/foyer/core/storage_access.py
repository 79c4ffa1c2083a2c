import logging
from collections.abc import Iterator
from contextlib import contextmanager

from django.utils.translation import gettext as _

from foyer.core.concurrency import ConcurrencyLimit
from foyer.core.errors import UnavailableError

logger = logging.getLogger(__name__)


class StorageError(UnavailableError):
    def __init__(self) -> None:
        super().__init__("storage_unavailable", _("Files are unavailable. Try again shortly."))


STORAGE_LIMIT = ConcurrencyLimit(6, StorageError)


@contextmanager
def access_storage(storage_key: str) -> Iterator[None]:
    """Wrap a read or write of the file storage. A failure or a stall raises StorageError."""
    with STORAGE_LIMIT.hold_slot():
        try:
            yield
        # Storage backends share no exception base class.
        except Exception as error:
            logger.exception("Storage operation failed: storage_key=%s", storage_key)
            raise StorageError from error
