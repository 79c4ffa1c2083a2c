from io import BytesIO

import pytest
from django.core.exceptions import ValidationError
from PIL import ExifTags, Image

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
def test_large_image_is_scaled_to_max_dimension(image_format):
    image = normalize_image(build_image_file((900, 300), image_format), max_dimension=300)

    assert (image.width, image.height) == (300, 100)


def test_jpeg_of_almost_twice_max_dimension_is_decoded_at_half_scale():
    image = normalize_image(build_image_file((592, 400), "JPEG"), max_dimension=300)

    assert (image.width, image.height) == (296, 200)


def test_exif_orientation_is_applied():
    exif = build_exif(ExifTags.Base.Orientation, ROTATED_CLOCKWISE)

    image = normalize_image(build_image_file((40, 30), "JPEG", exif=exif))

    assert (image.width, image.height) == (30, 40)


def test_metadata_is_removed():
    exif = build_exif(ExifTags.Base.Artist, "private")
    source = build_image_file(image_format="JPEG", exif=exif, comment="private", xmp=b"private")

    assert b"private" not in normalize_image(source).content.getvalue()


def test_transparent_pixels_become_white():
    source = build_image_file(mode="RGBA", color=(0, 0, 0, 0))

    assert Image.open(normalize_image(source).content).getpixel((0, 0)) == (255, 255, 255)


def test_excessive_pixel_count_is_refused():
    with pytest.raises(ValidationError, match="too many pixels"):
        normalize_image(build_image_file((5000, 5000), mode="1", color=0))


@pytest.mark.parametrize(
    "content", [b"", b"<svg></svg>", build_image_file((400, 300)).read()[:120]], ids=len
)
def test_unreadable_content_is_refused(content):
    with pytest.raises(ValidationError, match="can’t be read"):
        normalize_image(BytesIO(content))
