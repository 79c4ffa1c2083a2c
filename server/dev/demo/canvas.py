"""Drawing primitives for the demo's scenes. Colours are hex, with an optional alpha."""

import math
from collections.abc import Sequence
from itertools import pairwise

from PIL import Image, ImageDraw

# Pillow does not antialias shapes, so a scene is drawn at twice its final size.
WIDTH, HEIGHT = 2400, 1200

Point = tuple[float, float]


class Canvas(ImageDraw.ImageDraw):
    def __init__(self) -> None:
        self.image = Image.new("RGB", (WIDTH, HEIGHT))
        super().__init__(self.image, "RGBA")

    def fill_gradient(self, top: int, bottom: int, *colors: str) -> None:
        band_height = math.ceil((bottom - top) / (len(colors) - 1))
        mask = Image.linear_gradient("L").resize((WIDTH, band_height), Image.Resampling.NEAREST)
        for index, (top_color, bottom_color) in enumerate(pairwise(colors)):
            box = (0, top + index * band_height, WIDTH, top + (index + 1) * band_height)
            self.image.paste(top_color, box)
            self.image.paste(bottom_color, box, mask)

    def draw_stroke(self, points: Sequence[Point], color: str, width: int) -> None:
        """Draw an opaque line with round joints and ends."""
        self.line(points, color, width)
        for point in points:
            self.circle(point, width / 2 - 0.5, color)

    def draw_glow(self, center: Point, radius: float, color: str) -> None:
        for scale, alpha in ((2.3, "1c"), (1.6, "3c"), (1, "ff")):
            self.circle(center, radius * scale, color + alpha)

    def draw_hills(self, ridge: Sequence[Point], base: int, color: str) -> None:
        """Fill from `base` up to a curve whose peaks and valleys are the points of `ridge`."""
        outline = [
            (x, y1 + (y2 - y1) * (1 - math.cos(math.pi * (x - x1) / (x2 - x1))) / 2)
            for (x1, y1), (x2, y2) in pairwise(ridge)
            for x in range(int(x1), int(x2) + 1, 10)
        ]
        self.polygon([*outline, (WIDTH, base), (0, base)], color)

    def draw_ripples(self, ripples: Sequence[tuple[int, int, int]], color: str) -> None:
        """Each ripple is its centre's x and y, and its length."""
        for x, y, length in ripples:
            self.rounded_rectangle((x - length / 2, y, x + length / 2, y + 14), 7, color)


def list_garland_points(top: int, sag: int, spacing: int, offset: int = 0) -> list[Point]:
    """Return points on a string that hangs across the canvas."""
    xs = range(offset - spacing, WIDTH + spacing, spacing)
    return [(x, top + sag * (1 - (2 * x / WIDTH - 1) ** 2)) for x in xs]
