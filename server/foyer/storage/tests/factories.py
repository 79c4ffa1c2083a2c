from io import BytesIO

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from factory.django import DjangoModelFactory
from PIL import Image
from pillow_heif import register_heif_opener

from foyer.storage.models import StoredImage
from foyer.storage.services import save_file
from foyer.tenants.encryption import get_tenant_cipher

register_heif_opener()


def build_image_file(size=(40, 30), image_format="PNG", mode="RGB", color="teal", **save_options):
    content = BytesIO()
    Image.new(mode, size, color).save(content, image_format, **save_options)
    return SimpleUploadedFile(f"image.{image_format.lower()}", content.getvalue())


def save_content(row):
    return save_file(get_tenant_cipher(), BytesIO(row.content))


class StoredImageFactory(DjangoModelFactory):
    class Meta:
        model = StoredImage

    class Params:
        content = b"pixels"

    width = 40
    height = 30
    storage_key = factory.LazyAttribute(save_content)
