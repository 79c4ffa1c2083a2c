"""Covers and documents for the demo data. Each is drawn once per process."""

import math
import textwrap
from collections.abc import Callable
from functools import cache
from io import BytesIO
from itertools import pairwise

from PIL import Image, ImageColor, ImageDraw, ImageFont

from foyer.storage.images import NormalizedImage
from foyer.storage.models import StoredImage
from foyer.storage.signed_images import store_image

# Pillow does not antialias shapes, so a scene is drawn at twice its final size.
CANVAS_WIDTH, CANVAS_HEIGHT = 2000, 1000
SCENE_SIZE = (1000, 500)
PAGE_SIZE = (910, 1286)
PAGE_DPI = 110

Color = tuple[int, ...]


def tint_color(color: str, white_fraction: float) -> Color:
    channels = ImageColor.getrgb(color)
    return tuple(round(channel + (255 - channel) * white_fraction) for channel in channels)


def draw_wave(canvas: ImageDraw.ImageDraw, top: int, phase: float, fill: Color) -> None:
    crest = [(x, top + 70 * math.sin(x / 230 + phase)) for x in range(0, CANVAS_WIDTH + 1, 10)]
    canvas.polygon([*crest, (CANVAS_WIDTH, CANVAS_HEIGHT), (0, CANVAS_HEIGHT)], fill=fill)


def draw_river(canvas: ImageDraw.ImageDraw, color: str) -> None:
    canvas.circle((1530, 320), 150, fill="white")
    draw_wave(canvas, 620, 3.2, tint_color(color, 0.45))
    draw_wave(canvas, 790, 2.0, tint_color(color, 0))


def draw_bunting(canvas: ImageDraw.ImageDraw, color: str) -> None:
    anchors = [(x, 380 - ((x - 1000) / 68) ** 2) for x in range(-120, 2200, 320)]
    for index, (left, right) in enumerate(pairwise(anchors)):
        tip = ((left[0] + right[0]) / 2, (left[1] + right[1]) / 2 + 340)
        canvas.polygon([left, right, tip], fill=tint_color(color, (0, 1, 0.45)[index % 3]))
    draw_wave(canvas, 900, 1.0, tint_color(color, 0.45))


def draw_oars(canvas: ImageDraw.ImageDraw, color: str) -> None:
    for index, x in enumerate(range(280, 1900, 360)):
        top = 150 + index % 2 * 130
        canvas.rectangle((x - 18, top + 400, x + 18, CANVAS_HEIGHT), fill=tint_color(color, 0.45))
        canvas.rounded_rectangle((x - 105, top, x + 105, top + 450), 70, fill=color)
        canvas.rectangle((x - 105, top + 130, x + 105, top + 200), fill="white")


def draw_skyline(canvas: ImageDraw.ImageDraw, color: str) -> None:
    canvas.circle((1650, 230), 120, fill="white")
    for index, top in enumerate((560, 380, 620, 260, 480, 640, 520)):
        left = index * 290 - 10
        fill = tint_color(color, 0.45 * (1 - index % 2))
        canvas.rounded_rectangle((left, top, left + 270, CANVAS_HEIGHT + 50), 36, fill=fill)
        for y in range(top + 70, CANVAS_HEIGHT, 130):
            canvas.rounded_rectangle((left + 60, y, left + 210, y + 40), 20, fill="white")


SCENE_RENDERERS: dict[str, Callable[[ImageDraw.ImageDraw, str], None]] = {
    "river": draw_river,
    "bunting": draw_bunting,
    "oars": draw_oars,
    "skyline": draw_skyline,
}


@cache
def draw_scene(scene_name: str, color: str) -> bytes:
    """Return a JPEG of SCENE_SIZE."""
    image = Image.new("RGB", (CANVAS_WIDTH, CANVAS_HEIGHT), tint_color(color, 0.8))
    SCENE_RENDERERS[scene_name](ImageDraw.Draw(image), color)
    output = BytesIO()
    image.reduce(2).save(output, "JPEG", quality=92)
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
