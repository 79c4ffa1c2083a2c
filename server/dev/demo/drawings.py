"""Covers and documents for the demo data. Each is drawn once per process."""

import textwrap
from functools import cache
from io import BytesIO

from PIL import Image, ImageColor, ImageDraw, ImageFont

from dev.demo.canvas import HEIGHT, WIDTH, Canvas
from dev.demo.scenes import SCENE_RENDERERS
from foyer.storage.images import NormalizedImage
from foyer.storage.models import StoredImage
from foyer.storage.signed_images import store_image

SCENE_SIZE = (WIDTH // 2, HEIGHT // 2)
PAGE_SIZE = (910, 1286)
PAGE_DPI = 110

Color = tuple[int, ...]


def tint_color(color: str, white_fraction: float) -> Color:
    channels = ImageColor.getrgb(color)
    return tuple(round(channel + (255 - channel) * white_fraction) for channel in channels)


@cache
def draw_scene(scene_name: str, color: str) -> bytes:
    """Return a JPEG of SCENE_SIZE."""
    canvas = Canvas()
    SCENE_RENDERERS[scene_name](canvas, color)
    output = BytesIO()
    canvas.image.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()


def store_scene(scene_name: str, color: str) -> StoredImage:
    return store_image(NormalizedImage(BytesIO(draw_scene(scene_name, color)), *SCENE_SIZE))


@cache
def draw_pdf(publisher: str, title: str, color: str, paragraphs: tuple[str, ...]) -> bytes:
    page = Image.new("RGB", PAGE_SIZE, "white")
    canvas = ImageDraw.Draw(page)
    canvas.rectangle((0, 0, PAGE_SIZE[0], 230), fill=tint_color(color, 0.8))
    body_font = ImageFont.load_default(24)
    canvas.text((80, 70), publisher, fill="black", font=body_font)
    canvas.text((80, 110), title, fill="black", font=ImageFont.load_default(54))
    text = "\n\n".join(
        textwrap.fill(f"{number}. {paragraph}", 62)
        for number, paragraph in enumerate(paragraphs, start=1)
    )
    canvas.multiline_text((80, 300), text, fill="black", font=body_font, spacing=12)
    output = BytesIO()
    page.save(output, "PDF", resolution=PAGE_DPI, title=title)
    return output.getvalue()
