from datetime import timedelta
from io import BytesIO

import pytest
from django.utils import timezone

from foyer.core.errors import RateLimitError
from foyer.uploads.services import MAX_DAILY_UPLOAD_BYTES, create_upload
from foyer.uploads.tests.factories import UploadFactory


def upload_document(membership):
    return create_upload(membership, BytesIO(b"Receipt"), "receipt.txt")


def test_upload_past_daily_volume_is_refused(membership):
    UploadFactory(membership=membership, size_bytes=MAX_DAILY_UPLOAD_BYTES)

    with pytest.raises(RateLimitError, match="upload_limit_reached"):
        upload_document(membership)


def test_upload_older_than_one_day_is_not_counted(membership):
    created_at = timezone.now() - timedelta(hours=25)
    UploadFactory(membership=membership, size_bytes=MAX_DAILY_UPLOAD_BYTES, created_at=created_at)

    assert upload_document(membership).name == "receipt.txt"


def test_upload_of_other_member_is_not_counted(membership):
    UploadFactory(size_bytes=MAX_DAILY_UPLOAD_BYTES)

    assert upload_document(membership).name == "receipt.txt"
