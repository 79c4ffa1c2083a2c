"""The program that image_conversion.py runs: scales the image on stdin and writes it to stdout.

Arguments: the output format, and the limits of the short and of the long side. A refusal
exits with its error code as the last line of stderr.

libvips decodes most files a strip at a time. A file whose header shows that it needs more than
MAX_DECODING_BYTES is refused before any pixel is decoded.
"""

import math
import sys
from dataclasses import dataclass

import pillow_heif
import pyvips

# A colour profile holds no personal data, and wide-gamut photos look dull without it.
SAVE_OPTIONS = {"JPEG": ".jpg[Q=85,background=255,keep=icc]", "PNG": ".png[keep=none]"}

# Bounds the time. An A3 page scanned at 600 dpi has 69.6 million pixels.
MAX_INPUT_PIXEL_COUNT = 70_000_000
MAX_OUTPUT_PIXEL_COUNT = 16_000_000
# Admits a phone's 24-megapixel HEIC photo, and a progressive JPEG of an A4 page at 600 dpi.
# benchmarks/stress/memory.py measures the process's peak.
MAX_DECODING_BYTES = 130_000_000

# Measured with libvips 8.18 and pillow-heif 1.10, and rounded up.
STRIP_BYTES_PER_COLUMN = 5000
ALPHA_STRIP_BYTES_PER_COLUMN = 10_000
WEBP_AND_GIF_BYTES_PER_PIXEL = 5
# By mode, bit depth and chroma subsampling.
HEIF_BYTES_PER_PIXEL = {("RGB", 8, 420): 4.9, ("RGB", 10, 420): 9.3}
MAX_HEIF_BYTES_PER_PIXEL = 24

pyvips.operation_block_set("VipsForeignLoad", True)
for format_name in ("Jpeg", "Png", "Webp", "Nsgif"):
    pyvips.operation_block_set(f"VipsForeignLoad{format_name}", False)
# The operation cache would keep decoded images, and each further thread has its own strips.
pyvips.cache_set_max(0)
pyvips.concurrency_set(1)
pillow_heif.options.DECODE_THREADS = 1


@dataclass(frozen=True)
class SizeLimit:
    short_side: int
    long_side: int

    def compute_long_side(self, width: int, height: int) -> int:
        """Return the long side of a `width` by `height` image that is scaled down to the limit."""
        scale = min(
            1,
            self.short_side / min(width, height),
            self.long_side / max(width, height),
            math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (width * height)),
        )
        return round(max(width, height) * scale)


def validate_decoding_cost(pixel_count: int, decoding_bytes: float) -> None:
    if pixel_count > MAX_INPUT_PIXEL_COUNT or decoding_bytes > MAX_DECODING_BYTES:
        sys.exit("image_too_large")


def get_column_bytes(has_alpha: bool) -> int:
    """Return the memory that the strips being scaled need per pixel of the image's width."""
    return ALPHA_STRIP_BYTES_PER_COLUMN if has_alpha else STRIP_BYTES_PER_COLUMN


def get_frame_bytes_per_pixel(header: pyvips.Image) -> float:
    """Return the memory per pixel of a file that is decoded whole, or 0 if it is streamed."""
    loader = header.get("vips-loader")
    if loader in {"webpload_buffer", "gifload_buffer"}:
        return WEBP_AND_GIF_BYTES_PER_PIXEL
    if "interlaced" not in header.get_fields():
        return 0
    if loader == "pngload_buffer":
        return header.bands
    # A progressive JPEG keeps a two-byte coefficient per sample.
    return 2 * (1.5 if header.get("jpeg-chroma-subsample") == "4:2:0" else header.bands)


def estimate_decoding_bytes(header: pyvips.Image, long_side: int) -> float:
    pixel_count = header.width * header.height
    column_bytes = get_column_bytes(header.hasalpha())
    total_bytes = header.width * column_bytes + pixel_count * get_frame_bytes_per_pixel(header)
    if header.format == "ushort":
        total_bytes *= 2
    if "orientation" in header.get_fields() and header.get("orientation") != 1:
        # Rotating needs the whole scaled image.
        scale = long_side / max(header.width, header.height)
        total_bytes += pixel_count * scale**2 * header.bands
    return total_bytes


def scale_heif(data: bytes, size_limit: SizeLimit) -> pyvips.Image:
    """libvips is distributed without an HEVC decoder, so libheif decodes the whole image."""
    source = pillow_heif.open_heif(data)
    width, height = source.size
    encoding = (source.mode, source.info["bit_depth"], source.info.get("chroma"))
    decoding_bytes = width * height * HEIF_BYTES_PER_PIXEL.get(encoding, MAX_HEIF_BYTES_PER_PIXEL)
    scaling_bytes = width * (height * len(source.mode) + get_column_bytes(source.has_alpha))
    validate_decoding_cost(width * height, max(decoding_bytes, scaling_bytes))
    image = pyvips.Image.new_from_memory(source.data, *source.size, len(source.mode), "uchar")
    image = image.copy(interpretation="srgb" if image.bands >= 3 else "b-w")
    if icc_profile := source.info.get("icc_profile"):
        image.set_type(pyvips.GValue.blob_type, "icc-profile-data", icc_profile)
    return image.thumbnail_image(size_limit.compute_long_side(width, height))


def scale_image(data: bytes, size_limit: SizeLimit) -> pyvips.Image:
    """Return an upright 8-bit image, whose pixels are computed as it is encoded."""
    if pillow_heif.is_supported(data):
        return scale_heif(data, size_limit)
    header = pyvips.Image.new_from_buffer(data, "")
    long_side = size_limit.compute_long_side(header.width, header.height)
    validate_decoding_cost(header.width * header.height, estimate_decoding_bytes(header, long_side))
    return pyvips.Image.thumbnail_buffer(data, long_side, option_string="fail_on=truncated")


def convert_standard_input(output_format: str, short_side: str, long_side: str) -> None:
    size_limit = SizeLimit(int(short_side), int(long_side))
    try:
        image = scale_image(sys.stdin.buffer.read(), size_limit)
        sys.stdout.buffer.write(image.write_to_buffer(SAVE_OPTIONS[output_format]))
    # pillow-heif raises the last four for malformed input.
    except (pyvips.Error, EOFError, RuntimeError, SyntaxError, ValueError):
        sys.exit("image_invalid")


if __name__ == "__main__":
    convert_standard_input(*sys.argv[1:])
