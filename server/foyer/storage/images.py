"""Converts an uploaded image to an upright JPEG of bounded size, without metadata."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import IO

from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

register_heif_opener()

IMAGE_MIME_TYPE = "image/jpeg"
DEFAULT_MAX_DIMENSION = 2048
JPEG_QUALITY = 85
INPUT_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "GIF")
# JPEG and its multi-picture variant MPO decode at a reduced scale. The other formats decode
# in full, at four bytes a pixel. The HEIF limit admits a phone's 24-megapixel photo.
MAX_PIXEL_COUNTS = {"JPEG": 66_000_000, "MPO": 66_000_000, "HEIF": 25_000_000}
DEFAULT_MAX_PIXEL_COUNT = 13_000_000

# A JPEG decodes at 1/2, 1/4 or 1/8 scale if that leaves this much of the maximum dimension.
# Half of a phone's 4,032 pixels is just under 2,048, and needs a quarter of the memory.
MIN_DRAFT_FRACTION = 0.95

# One thread decodes every image. The allocator keeps freed memory per thread, so decoding on
# the request threads would multiply a process's peak by their number.
DECODER = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoder")


@dataclass(frozen=True)
class NormalizedImage:
    content: BytesIO
    width: int
    height: int

    @property
    def size_bytes(self) -> int:
        return len(self.content.getvalue())


def flatten_transparency(image: Image.Image) -> Image.Image:
    """Return `image` in RGB mode, on a white background."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    foreground = image if image.mode == "RGBA" else image.convert("RGBA")
    flattened_image = Image.new("RGB", image.size, "white")
    flattened_image.paste(foreground, mask=foreground)
    return flattened_image


def convert_to_jpeg(source: Image.Image, max_dimension: int) -> NormalizedImage:
    pixel_count = source.width * source.height
    if pixel_count > MAX_PIXEL_COUNTS.get(source.format or "", DEFAULT_MAX_PIXEL_COUNT):
        raise Image.DecompressionBombError(f"pixel_count={pixel_count} format={source.format}")
    scale = min(1, MIN_DRAFT_FRACTION * max_dimension / max(source.size))
    source.draft("RGB", (max(1, int(source.width * scale)), max(1, int(source.height * scale))))
    # A colour profile holds no personal data, and wide-gamut photos look dull without it.
    icc_profile = source.info.get("icc_profile") if source.mode in {"RGB", "RGBA"} else None

    image = flatten_transparency(source)
    image.info = source.info
    image.thumbnail((max_dimension, max_dimension))
    image = ImageOps.exif_transpose(image)
    image.info = {}
    content = BytesIO()
    image.save(content, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile)
    content.seek(0)
    return NormalizedImage(content, image.width, image.height)


def normalize_image(
    content: IO[bytes], max_dimension: int = DEFAULT_MAX_DIMENSION
) -> NormalizedImage:
    """Return `content` as a JPEG with no side above `max_dimension`.

    Raises ValidationError with the code `image_invalid` or `image_too_large`.
    """
    content.seek(0)
    try:
        with Image.open(content, formats=INPUT_FORMATS) as source:
            return DECODER.submit(convert_to_jpeg, source, max_dimension).result()
    except Image.DecompressionBombError as error:
        message = _("That picture has too many pixels. Choose a smaller one.")
        raise ValidationError(message, code="image_too_large") from error
    # Pillow's decoders raise many unrelated exception types for malformed input.
    except Exception as error:
        message = _("That file can’t be read as a picture. Use a JPEG, PNG, HEIC, WebP or GIF.")
        raise ValidationError(message, code="image_invalid") from error
