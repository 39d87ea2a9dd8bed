"""Draws JPEG illustrations of an inset light, which the demo records use as photos."""

import math
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

# Drawn at twice the final size, because Pillow's shapes have no antialiasing.
CANVAS_SIZE = (1600, 1200)
CENTER_X, CENTER_Y = 800, 600
BOLT_COUNT = 6
BOLT_CIRCLE_RADIUS = 400
BOLT_CLOSE_UP_BOX = (840, 90, 1280, 420)
LENS_COLORS = {"lamp_out": "#2f3f4e", "dim": "#8d8a62", "water_ingress": "#8fd8b0"}


@cache
def draw_photos(fault_category: str) -> tuple[bytes, bytes]:
    """Return a view of a fixture with a fault of `fault_category`, and a close-up of one bolt."""
    image = Image.new("RGB", CANVAS_SIZE, "#363c44")
    draw = ImageDraw.Draw(image)
    _draw_asphalt(draw)
    _draw_fixture(draw, lens_color=LENS_COLORS.get(fault_category, "#fff3bf"))
    if fault_category == "damaged":
        draw.line([(690, 430), (770, 560), (740, 610), (850, 660), (880, 790)], "#15181c", width=12)
    if fault_category == "water_ingress":
        for x, y, radius in ((700, 615, 20), (770, 575, 13), (830, 625, 24), (905, 585, 15)):
            draw.circle((x, y), radius, "#d9f5ea", "#4f9f86", width=5)
    return _encode_jpeg(image), _encode_jpeg(image.crop(BOLT_CLOSE_UP_BOX))


def _draw_asphalt(draw: ImageDraw.ImageDraw) -> None:
    random = Random("asphalt")
    for _ in range(2500):
        position = random.randrange(CANVAS_SIZE[0]), random.randrange(CANVAS_SIZE[1])
        draw.circle(position, random.randint(2, 7), random.choice(("#2c3138", "#414850")))


def _draw_fixture(draw: ImageDraw.ImageDraw, *, lens_color: str) -> None:
    for radius, color in ((510, "#1f2329"), (480, "#a3acb7"), (320, "#78828e"), (300, "#8b95a1")):
        draw.circle((CENTER_X, CENTER_Y), radius, color)
    for index in range(BOLT_COUNT):
        angle = index * math.tau / BOLT_COUNT
        center = (
            CENTER_X + BOLT_CIRCLE_RADIUS * math.cos(angle),
            CENTER_Y + BOLT_CIRCLE_RADIUS * math.sin(angle),
        )
        draw.circle(center, 56, "#5c6672")
        draw.regular_polygon((center, 42), n_sides=6, rotation=17 * index, fill="#dde2e8")
    lens_box = CENTER_X - 180, CENTER_Y - 80, CENTER_X + 180, CENTER_Y + 80
    draw.rounded_rectangle(lens_box, radius=80, fill=lens_color, outline="#434c57", width=14)


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.resize((CANVAS_SIZE[0] // 2, CANVAS_SIZE[1] // 2)).save(output, "JPEG", quality=85)
    return output.getvalue()
