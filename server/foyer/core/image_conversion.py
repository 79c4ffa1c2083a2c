"""Converts an uploaded image in a short-lived process.

Decoders fragment the heap of the process that runs them, which keeps their memory for good.
"""

import os
import re
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from typing import IO, Literal

from django.conf import settings
from django.core.exceptions import ValidationError
from django.utils.translation import gettext_lazy as _

DECODER_COMMAND = [sys.executable, "-m", "foyer.core.image_decoder"]
DECODER_TIMEOUT_SECONDS = 30
# JPEG, PNG, GIF, WebP and HEIF. No process is started for any other file.
SIGNATURE_PATTERN = re.compile(rb"\xff\xd8|\x89PNG|GIF8|RIFF....WEBP|....ftyp", re.DOTALL)
SIGNATURE_LENGTH = 12
ERROR_MESSAGES = {
    "image_invalid": _("That file can’t be read as a picture. Use a JPEG, PNG, HEIC, WebP or GIF."),
    "image_too_large": _("That picture has too many pixels. Choose a smaller one."),
}


def use_parent_cores() -> None:
    """Keep this thread's decoders from being limited to the one core of its gunicorn worker."""
    if sys.platform == "linux":
        os.sched_setaffinity(0, os.sched_getaffinity(os.getppid()))


# One conversion runs at a time, so that waiting requests hold no file in memory.
CONVERTER = ThreadPoolExecutor(
    max_workers=1, thread_name_prefix="image-converter", initializer=use_parent_cores
)


def build_image_error(code: str) -> ValidationError:
    return ValidationError(ERROR_MESSAGES[code], code=code)


def run_decoder(content: IO[bytes], arguments: list[str]) -> subprocess.CompletedProcess[bytes]:
    content.seek(0)
    return subprocess.run(
        [*DECODER_COMMAND, *arguments],
        input=content.read(),
        capture_output=True,
        cwd=settings.BASE_DIR,
        timeout=DECODER_TIMEOUT_SECONDS,
    )


def convert_image(
    content: IO[bytes],
    output_format: Literal["JPEG", "PNG"],
    max_short_side: int,
    max_long_side: int,
) -> bytes:
    """Return `content` upright, scaled down to the limits and without metadata.

    Raises ValidationError with the code `image_invalid` or `image_too_large`.
    """
    content.seek(0)
    if not SIGNATURE_PATTERN.match(content.read(SIGNATURE_LENGTH)):
        raise build_image_error("image_invalid")
    arguments = [output_format, str(max_short_side), str(max_long_side)]
    try:
        process = CONVERTER.submit(run_decoder, content, arguments).result()
    except subprocess.TimeoutExpired as error:
        raise build_image_error("image_too_large") from error
    if process.returncode == 0:
        return process.stdout
    stderr = process.stderr.decode(errors="replace").strip()
    error_code = stderr.rpartition("\n")[2]
    if error_code in ERROR_MESSAGES:
        raise build_image_error(error_code)
    raise RuntimeError(f"Image decoder failed: returncode={process.returncode} stderr={stderr}")
