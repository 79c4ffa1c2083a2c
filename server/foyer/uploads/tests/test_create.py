from io import BytesIO

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image

from foyer.storage.tests.factories import build_image_file
from foyer.uploads.models import MAX_UPLOAD_BYTES, Upload
from foyer.uploads.tests.factories import UPLOAD_CONTENT


def post_file(client, file, **fields):
    return client.post("/uploads", {"file": file, **fields}, format="multipart")


def download_image(client, file):
    response = client.get(post_file(client, file).json()["url"])
    return Image.open(BytesIO(response.getvalue()))


def test_returned_url_serves_document_unchanged(member_client):
    upload = post_file(member_client, SimpleUploadedFile("receipt.pdf", UPLOAD_CONTENT)).json()

    assert member_client.get(upload["url"]).getvalue() == UPLOAD_CONTENT


def test_stored_file_is_encrypted(member_client):
    post_file(member_client, SimpleUploadedFile("receipt.pdf", UPLOAD_CONTENT))

    with default_storage.open(Upload.objects.get().storage_key) as stored_file:
        assert b"rigger" not in stored_file.read()


def test_name_field_replaces_file_name(member_client):
    file = SimpleUploadedFile("1234.pdf", UPLOAD_CONTENT)

    upload = post_file(member_client, file, name="../Quittung Müller.pdf").json()

    assert upload["name"] == "-Quittung Müller.pdf"


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"),
    [(0, 400), (MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES + 1, 413)],
)
def test_size_limits(member_client, size_bytes, expected_status):
    response = post_file(member_client, SimpleUploadedFile("scan.pdf", bytes(size_bytes)))

    assert response.status_code == expected_status


def post_raw_body(client, body):
    return client.request(
        REQUEST_METHOD="POST",
        PATH_INFO="/uploads",
        CONTENT_TYPE="multipart/form-data; boundary=boundary",
        CONTENT_LENGTH=str(len(body.getvalue())),
        **{"wsgi.input": body},
    )


def test_21_mb_request_returns_413(member_client):
    assert post_raw_body(member_client, BytesIO(bytes(21 * 1024 * 1024))).status_code == 413


def test_body_of_21_mb_request_is_not_read(member_client):
    body = BytesIO(bytes(21 * 1024 * 1024))

    post_raw_body(member_client, body)

    assert body.tell() == 0


def test_missing_file_returns_field_error(member_client):
    response = member_client.post("/uploads", {"name": "receipt.pdf"}, format="multipart")

    assert list(response.json()["fieldErrors"]) == ["file"]


@pytest.mark.parametrize("image_format", ["HEIF", "PNG", "WEBP"])
def test_photo_is_converted_to_jpeg(member_client, image_format):
    image = download_image(member_client, build_image_file(image_format=image_format))

    assert image.format == "JPEG"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1080, 11_000), (1080, 11_000)), ((4960, 7016), (2048, 2897))],
    ids=["tall screenshot", "A4 at 600 dpi"],
)
def test_document_image_stays_legible(member_client, size, expected_size):
    image = download_image(member_client, build_image_file(size, compress_level=1))

    assert image.size == expected_size


def test_rotated_photo_is_stored_upright(member_client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = download_image(member_client, build_image_file((40, 30), "JPEG", exif=exif))

    assert image.size == (30, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize("file_name", ["photo.jpg", "photo.pdf"])
def test_location_is_removed_whatever_the_file_name(member_client, file_name, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 28.0, 0.0)}
    file = build_image_file(image_format=image_format, exif=exif)
    file.name = file_name

    assert dict(download_image(member_client, file).getexif()) == {}


def test_unreadable_photo_is_refused(member_client):
    response = post_file(member_client, SimpleUploadedFile("photo.jpg", b"not an image"))

    assert (response.status_code, response.json()["code"]) == (400, "image_invalid")


def test_html_is_served_as_binary(member_client):
    upload = post_file(member_client, SimpleUploadedFile("page.html", b"<h1>Hello</h1>")).json()

    assert member_client.get(upload["url"])["Content-Type"] == "application/octet-stream"
