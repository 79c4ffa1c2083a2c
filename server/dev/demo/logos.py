from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw

from foyer.tenants.services import convert_logo

CANVAS_SIZE_PX = 768
STROKE_WIDTH_PX = 38


def draw_anchor(canvas: ImageDraw.ImageDraw) -> None:
    canvas.ellipse((314, 170, 454, 310), outline="white", width=STROKE_WIDTH_PX)
    canvas.line((384, 300, 384, 590), fill="white", width=STROKE_WIDTH_PX)
    canvas.arc((174, 180, 594, 600), 0, 180, fill="white", width=STROKE_WIDTH_PX)
    canvas.line((174, 390, 270, 390), fill="white", width=STROKE_WIDTH_PX)
    canvas.line((498, 390, 594, 390), fill="white", width=STROKE_WIDTH_PX)


def draw_hexagon(canvas: ImageDraw.ImageDraw) -> None:
    canvas.regular_polygon((384, 384, 215), 6, 30, outline="white", width=STROKE_WIDTH_PX)


def draw_notes(canvas: ImageDraw.ImageDraw) -> None:
    stems = [(321, 510), (321, 250), (541, 210), (541, 470)]
    canvas.line(stems, fill="black", width=STROKE_WIDTH_PX, joint="curve")
    canvas.ellipse((195, 440, 340, 585), outline="black", width=STROKE_WIDTH_PX)
    canvas.ellipse((415, 400, 560, 545), outline="black", width=STROKE_WIDTH_PX)


LOGO_RENDERERS = {"club": draw_anchor, "workplace": draw_hexagon, "choir": draw_notes}


@cache
def draw_logo(organisation_key: str, background_color: str) -> bytes:
    image = Image.new("RGB", (CANVAS_SIZE_PX, CANVAS_SIZE_PX), background_color)
    LOGO_RENDERERS[organisation_key](ImageDraw.Draw(image))
    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return convert_logo(output)
