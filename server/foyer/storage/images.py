"""Converts an uploaded image to an upright JPEG of bounded size, without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

import pyvips

from foyer.core.image_decoding import SizeLimit, convert_image

IMAGE_MIME_TYPE = "image/jpeg"
JPEG_QUALITY = 85
WHITE = 255
# The short side decides the scale, so that a tall screenshot or poster stays legible.
SCREEN_SIZE_LIMIT = SizeLimit(short_side=1440, long_side=30_000)
# An A4 page keeps 248 dpi.
DOCUMENT_SIZE_LIMIT = SizeLimit(short_side=2048, long_side=30_000)


@dataclass(frozen=True)
class NormalizedImage:
    content: BytesIO
    width: int
    height: int

    @property
    def size_bytes(self) -> int:
        return len(self.content.getvalue())


def encode_jpeg(image: pyvips.Image) -> NormalizedImage:
    # A colour profile holds no personal data, and wide-gamut photos look dull without it.
    content = image.jpegsave_buffer(Q=JPEG_QUALITY, background=WHITE, keep="icc")
    return NormalizedImage(BytesIO(content), image.width, image.height)


def normalize_image(
    content: IO[bytes], size_limit: SizeLimit = SCREEN_SIZE_LIMIT
) -> NormalizedImage:
    """Raises ValidationError with the code `image_invalid` or `image_too_large`."""
    return convert_image(content, size_limit, encode_jpeg)
