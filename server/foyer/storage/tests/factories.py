from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from foyer.storage.images import normalize_image
from foyer.storage.signed_images import store_image


def build_image_file(size=(40, 30), image_format="PNG", mode="RGB", color="teal", **save_options):
    content = BytesIO()
    Image.new(mode, size, color).save(content, image_format, **save_options)
    return SimpleUploadedFile(f"picture.{image_format.lower()}", content.getvalue())


def create_stored_image():
    return store_image(normalize_image(build_image_file()))
