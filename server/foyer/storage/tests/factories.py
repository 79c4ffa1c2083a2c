from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def build_image_file(size=(40, 30), image_format="PNG", mode="RGB", color="teal", **save_options):
    content = BytesIO()
    Image.new(mode, size, color).save(content, image_format, **save_options)
    return SimpleUploadedFile(f"picture.{image_format.lower()}", content.getvalue())
