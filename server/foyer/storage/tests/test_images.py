from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from PIL import ExifTags, Image

from foyer.core import image_conversion, image_decoder
from foyer.storage.images import normalize_image
from foyer.storage.tests.factories import build_image_file

ROTATED_CLOCKWISE = 6


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "GIF"])
def test_supported_format_becomes_jpeg(image_format):
    image = Image.open(normalize_image(build_image_file((64, 48), image_format)).content)

    assert image.format == "JPEG"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP", "GIF"])
def test_small_image_keeps_its_size(image_format):
    image = Image.open(normalize_image(build_image_file((64, 48), image_format)).content)

    assert image.size == (64, 48)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_large_image_is_scaled_by_its_short_side(image_format):
    image = normalize_image(build_image_file((900, 300), image_format), max_short_side=100)

    assert (image.width, image.height) == (300, 100)


@pytest.mark.parametrize(
    ("image_format", "mode", "color"),
    [
        ("PNG", "L", 128),
        ("PNG", "LA", (128, 255)),
        ("PNG", "I;16", 32768),
        ("PNG", "P", (128, 128, 128)),
        ("HEIF", "RGB", (128, 128, 128)),
        ("HEIF", "L", 128),
    ],
)
def test_grey_is_kept_in_every_mode(image_format, mode, color):
    source = build_image_file((41, 31), image_format, mode, color)

    image = Image.open(normalize_image(source).content)

    assert image.convert("L").getextrema() == pytest.approx((128, 128), abs=2)


def test_cmyk_becomes_rgb():
    source = build_image_file(image_format="JPEG", mode="CMYK")

    assert Image.open(normalize_image(source).content).mode == "RGB"


def test_exif_orientation_is_applied():
    exif = build_exif(ExifTags.Base.Orientation, ROTATED_CLOCKWISE)

    image = normalize_image(build_image_file((40, 30), "JPEG", exif=exif))

    assert (image.width, image.height) == (30, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_metadata_is_removed(image_format):
    exif = build_exif(ExifTags.Base.Artist, "private").tobytes()
    source = build_image_file(
        image_format=image_format, exif=exif, comment="private", xmp=b"private"
    )

    assert b"private" not in normalize_image(source).content.getvalue()


def test_transparent_pixels_become_white():
    source = build_image_file(mode="RGBA", color=(0, 0, 0, 0))

    assert Image.open(normalize_image(source).content).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("size", "image_format", "mode", "save_options"),
    [
        ((9000, 8000), "PNG", "1", {}),
        ((60_000, 100), "PNG", "1", {}),
        ((8000, 8000), "JPEG", "L", {"progressive": True}),
        ((5000, 5000), "GIF", "L", {}),
    ],
    ids=["pixel count", "width", "progressive JPEG", "GIF"],
)
def test_image_above_decoding_limit_is_refused(size, image_format, mode, save_options):
    with pytest.raises(ValidationError, match="too many pixels"):
        normalize_image(build_image_file(size, image_format, mode, 0, **save_options))


def test_heif_above_decoding_limit_is_refused(monkeypatch):
    monkeypatch.setattr(image_decoder, "MAX_DECODING_BYTES", 1000)
    data = build_image_file(image_format="HEIF").read()

    with pytest.raises(SystemExit, match="image_too_large"):
        image_decoder.scale_image(data, image_decoder.SizeLimit(100, 100))


def test_image_that_exceeds_decoder_timeout_is_refused(monkeypatch):
    monkeypatch.setattr(image_conversion, "DECODER_TIMEOUT_SECONDS", 0)

    with pytest.raises(ValidationError, match="too many pixels"):
        normalize_image(build_image_file())


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b'<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"></svg>',
        build_image_file(image_format="TIFF").read(),
        build_image_file((400, 300)).read()[:120],
        build_image_file((400, 300), "JPEG").read()[:1000],
        build_image_file((400, 300), "HEIF").read()[:-20],
    ],
    ids=["empty", "SVG", "TIFF", "truncated PNG", "truncated JPEG", "truncated HEIF"],
)
def test_unreadable_content_is_refused(content):
    with pytest.raises(ValidationError, match="can’t be read"):
        normalize_image(BytesIO(content))
