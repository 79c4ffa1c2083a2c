"""The demo's covers. Each function takes the tenant's colour, for an accent."""

from collections.abc import Callable
from itertools import cycle, pairwise

from dev.demo.canvas import HEIGHT, WIDTH, Canvas, list_garland_points

INK = "#1F3D45"
CORAL, AMBER, MINT = "#FF9C8F", "#FFD47E", "#A8E6CF"
BLADE_OUTLINE = [(-50, 0), (150, 50), (150, 380), (125, 425), (18, 500), (-18, 500), (-50, 380)]


def draw_boat(canvas: Canvas, x: int, y: int, rower_count: int, shirt_color: str) -> None:
    """`x` is the stern and `y` the gunwale."""
    length = 520 + 220 * rower_count
    canvas.ellipse((x + 30, y + 34, x + length - 30, y + 84), INK + "22")
    for seat in range(x + 390, x + 390 + 220 * rower_count, 220):
        canvas.draw_stroke([(seat, y), (seat - 62, y - 36), (seat - 112, y)], INK, 24)
        canvas.draw_stroke([(seat, y - 6), (seat + 24, y - 92)], shirt_color, 42)
        canvas.circle((seat + 34, y - 148), 29, INK)
        canvas.draw_stroke([(seat + 20, y - 92), (seat - 20, y - 62), (seat - 62, y - 66)], INK, 16)
        canvas.draw_stroke([(seat - 62, y - 66), (seat - 232, y + 88)], INK, 10)
        canvas.draw_stroke([(seat - 226, y + 84), (seat - 272, y + 116)], shirt_color, 28)
    canvas.chord((x, y - 46, x + length, y + 42), 0, 180, INK)


def draw_pines(canvas: Canvas, xs: range, base: int, color: str) -> None:
    for x, height in zip(xs, cycle((190, 260, 160, 230, 200)), strict=False):
        for tier in (0, 0.3):
            bottom, half_width = base - height * tier, height * (0.26 - tier * 0.2)
            top = bottom - height * 0.7
            canvas.polygon([(x - half_width, bottom), (x + half_width, bottom), (x, top)], color)


def draw_sunrise(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, 700, "#F6B8A8", "#FCD6B4", "#FFE9C2")
    canvas.draw_glow((1560, 560), 165, "#FFF8E1")
    canvas.draw_hills([(-200, 560), (380, 430), (1300, 680), (2500, 470)], 700, "#C99A9B")
    canvas.draw_hills([(-200, 640), (300, 570), (1250, 700), (2400, 590)], 700, "#5B7783")
    canvas.fill_gradient(700, HEIGHT, "#F8CF9C", "#9DB59B", "#3F8C88")
    canvas.draw_ripples([(1560, 740, 340), (1560, 795, 230), (1560, 850, 130)], "#FFF3D6dd")
    canvas.draw_ripples([(1950, 1010, 320), (330, 1080, 260), (1420, 1110, 180)], "#FFF3D688")
    draw_boat(canvas, 560, 880, 1, INK)


def draw_river(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, 660, "#8FCBEF", "#E4F4F4")
    canvas.draw_glow((1950, 230), 100, "#FFF6CF")
    for x, y in ((260, 230), (1120, 140)):
        canvas.rounded_rectangle((x, y, x + 440, y + 90), 45, "white")
        canvas.circle((x + 170, y + 5), 82, "white")
        canvas.circle((x + 285, y + 22), 60, "white")
    canvas.draw_hills([(-100, 520), (700, 390), (1500, 540), (2400, 420)], 660, "#A9D3A6")
    canvas.draw_hills([(0, 500), (900, 620), (1900, 540), (2600, 600)], 660, "#6BAF83")
    draw_pines(canvas, range(1780, 2400, 105), 660, "#2F7560")
    canvas.fill_gradient(660, HEIGHT, "#A5DDE0", "#3E97B8")
    canvas.draw_ripples([(260, 760, 240), (2120, 820, 260), (1750, 1100, 340)], "#FFFFFF88")
    draw_boat(canvas, 480, 900, 4, color)


def draw_lake(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, 760, "#7F9FE0", "#CDBFEA", "#FFDCC6")
    canvas.draw_glow((470, 330), 95, "#FFF4DC")
    for x, y, rock_color in ((1950, 300, "#8A86BF"), (760, 380, "#8A86BF"), (1330, 170, "#626AA6")):
        canvas.polygon([(x - 1.2 * (760 - y), 760), (x, y), (x + 1.2 * (760 - y), 760)], rock_color)
        snow_line = [(156, 130), (70, 110), (10, 175), (-60, 115), (-156, 130)]
        canvas.polygon([(x, y), *((x + dx, y + dy) for dx, dy in snow_line)], "#FBF6FF")
    canvas.draw_hills([(0, 640), (1100, 750), (2400, 650)], 760, "#3F6F7B")
    draw_pines(canvas, range(40, 620, 105), 760, "#24505A")
    draw_pines(canvas, range(1960, 2450, 105), 760, "#24505A")
    canvas.fill_gradient(760, HEIGHT, "#E9CFD4", "#5E86BE")
    canvas.draw_ripples([(430, 840, 300), (430, 895, 170), (2020, 1080, 320)], "#FFFFFF88")
    draw_boat(canvas, 760, 980, 2, CORAL)


def draw_lanterns(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, HEIGHT, "#232B54", "#2C3263")
    canvas.ellipse((1300, -60, 3100, 1400), "#3D4079")
    canvas.ellipse((-500, 560, 1100, 1800), "#33386C")
    for index, top in enumerate((70, 400, 730)):
        canvas.line(list_garland_points(top, 250, 20), "#9A9CCB", 8, joint="curve")
        bulb_colors = cycle(([AMBER, CORAL, MINT] * 2)[index : index + 3])
        for x, y in list_garland_points(top, 250, 300, offset=150 * (index % 2)):
            canvas.draw_glow((x, y + 58), 44, next(bulb_colors))
            canvas.rounded_rectangle((x - 14, y - 6, x + 14, y + 20), 6, "#9A9CCB")


def draw_bunting(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, 900, "#7CC4EE", "#FDF1DA")
    canvas.draw_hills([(0, 740), (800, 850), (1700, 720), (2500, 820)], 900, "#8CC59B")
    canvas.fill_gradient(900, HEIGHT, "#9BDADF", "#4AA3BF")
    canvas.draw_ripples([(500, 980, 360), (1300, 1090, 280), (1980, 1000, 320)], "#FFFFFF99")
    flag_colors = cycle((color, "white", CORAL, AMBER, "#4C6FD0"))
    for top, offset in ((-30, 0), (300, 110)):
        for (x1, y1), (x2, y2) in pairwise(list_garland_points(top, 200, 220, offset)):
            tip = ((x1 + x2) / 2 - (y2 - y1) * 0.6, (y1 + y2) / 2 + 240)
            canvas.polygon([(x1 + 10, y1), (x2 - 10, y2), tip], next(flag_colors))
        canvas.line(list_garland_points(top, 200, 20), "white", 10, joint="curve")


def draw_oars(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, HEIGHT, "#FBE3BE", "#E7AE7E")
    for y in range(150, HEIGHT, 150):
        canvas.line([(0, y), (WIDTH, y)], "#9C5F3630", 8)
    canvas.rectangle((0, 930, WIDTH, 1000), "#8A5638")
    for index, x in enumerate(range(250, WIDTH, 360)):
        top = 130 + index % 2 * 130
        canvas.polygon([(x + dx + 24, top + dy + 24) for dx, dy in BLADE_OUTLINE], "#7A452528")
        canvas.rectangle((x - 18, top + 400, x + 18, HEIGHT), INK)
        canvas.polygon([(x + dx, top + dy) for dx, dy in BLADE_OUTLINE], color)
        for y, stripe_color in ((top + 90, "white"), (top + 170, (CORAL, AMBER)[index % 2])):
            stripe = [(x - 50, y), (x + 150, y + 50), (x + 150, y + 100), (x - 50, y + 50)]
            canvas.polygon(stripe, stripe_color)
        canvas.rounded_rectangle((x - 38, 900, x + 38, 936), 12, CORAL)


def draw_skyline(canvas: Canvas, color: str) -> None:
    canvas.fill_gradient(0, HEIGHT, "#6C6FD1", "#E9A3B8", "#FFD9A8")
    canvas.draw_glow((1830, 420), 130, "#FFF3D6")
    for index, top in enumerate((600, 470, 680, 520, 640, 560, 700, 540)):
        canvas.rectangle((index * 320 - 120, top, index * 320 + 170, HEIGHT), "#8E78B8aa")
    for index, top in enumerate((720, 520, 780, 380, 640, 820, 680)):
        left = index * 350 - 10
        wall_color = ("#2C3263", color)[index % 2]
        canvas.rounded_rectangle((left, top, left + 320, HEIGHT + 50), 24, wall_color)
        window_colors = cycle((AMBER, "#FFFFFF30", AMBER, AMBER, "#FFFFFF30"))
        for y in range(top + 60, HEIGHT, 110):
            for x in range(left + 45, left + 260, 85):
                canvas.rounded_rectangle((x, y, x + 56, y + 60), 10, next(window_colors))


SCENE_RENDERERS: dict[str, Callable[[Canvas, str], None]] = {
    "sunrise": draw_sunrise,
    "river": draw_river,
    "lake": draw_lake,
    "lanterns": draw_lanterns,
    "bunting": draw_bunting,
    "oars": draw_oars,
    "skyline": draw_skyline,
}
