"""Where stored files are kept: under MEDIA_ROOT, or in the bucket that S3_BUCKET_NAME names."""

from typing import Any

import environ

env = environ.Env()


def build_default_storage() -> dict[str, Any]:
    bucket_name = env.str("S3_BUCKET_NAME", default="")
    if not bucket_name:
        return {"BACKEND": "django.core.files.storage.FileSystemStorage"}

    # Imported here because boto3 adds tens of megabytes to a worker that does not use it.
    from boto3.s3.transfer import TransferConfig  # type: ignore[import-untyped]
    from botocore.config import Config  # type: ignore[import-untyped]

    return {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
            "region_name": env.str("S3_REGION_NAME", default="") or None,
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            # The default of 0 holds a whole object in memory; larger objects spill to disk.
            "max_memory_size": 1024 * 1024,
            "transfer_config": TransferConfig(use_threads=False),
            "client_config": Config(
                connect_timeout=3,
                read_timeout=10,
                retries={"total_max_attempts": 2},
                # Several S3-compatible stores refuse the checksums that boto3 adds by default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        },
    }


STORAGES = {
    "default": build_default_storage(),
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
