"""Converts an uploaded image to an upright JPEG of bounded size, without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image

from foyer.core.image_conversion import convert_image

IMAGE_MIME_TYPE = "image/jpeg"
# The short side decides the scale, so that a tall screenshot or poster stays legible.
SCREEN_SHORT_SIDE = 1440
# An A4 page keeps 248 dpi.
DOCUMENT_SHORT_SIDE = 2048
MAX_LONG_SIDE = 30_000


@dataclass(frozen=True)
class NormalizedImage:
    content: BytesIO
    width: int
    height: int

    @property
    def size_bytes(self) -> int:
        return len(self.content.getvalue())


def normalize_image(content: IO[bytes], max_short_side: int = SCREEN_SHORT_SIDE) -> NormalizedImage:
    """Raises ValidationError with the code `image_invalid` or `image_too_large`."""
    jpeg = convert_image(content, "JPEG", max_short_side, MAX_LONG_SIDE)
    return NormalizedImage(BytesIO(jpeg), *Image.open(BytesIO(jpeg)).size)
