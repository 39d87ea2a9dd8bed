"""Renders synthetic aerial imagery of a demo airfield as an MBTiles file."""

import math
import sqlite3
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO
from itertools import product
from pathlib import Path
from random import Random

import shapely
from PIL import Image, ImageChops, ImageDraw
from shapely.geometry import shape

from flarepath.maps.schemas import Plan, PlanLayer

from .airfield import Airfield, Coordinate

ATTRIBUTION = "Synthetic imagery of a fictitious airport"
TILE_SIZE = 256
MIN_ZOOM = 12
MAX_ZOOM = 17
MARGIN_M = 800
PERIMETER_MARGIN_M = 180
FIELD_COUNT = 260

FIELD_COLORS = ("#44522f", "#4d5a33", "#565c36", "#5f5b3a", "#3c4c2d", "#66603f")
HEDGE_COLOR = "#27351f"
GRASS_COLOR = "#435434"
ROAD_COLOR = "#5c5e5c"
ROOF_COLOR = "#9a9ea1"
SHADOW_COLOR = "#33373a"
NO_DATA_COLOR = "#0e1a24"
PAVEMENT_COLORS = {
    PlanLayer.APRON: "#6b6c69",
    PlanLayer.TAXIWAY: "#545657",
    PlanLayer.RUNWAY: "#393b3e",
    PlanLayer.RUNWAY_MARKING: "#c9cac6",
}


@dataclass(frozen=True)
class Viewport:
    """Whole tiles at MAX_ZOOM, in pixels from the north-west corner of the world."""

    left: int
    top: int
    right: int
    bottom: int

    def convert_to_pixels(self, positions: Iterable[Coordinate]) -> list[Coordinate]:
        return [(x - self.left, y - self.top) for x, y in map(_convert_to_world_pixel, positions)]


def write_imagery(airfield: Airfield, plan: Plan, path: Path) -> None:
    lines = [item.center_line for item in airfield.runways]
    extent = shapely.GeometryCollection(lines + airfield.buildings).convex_hull
    viewport = _create_viewport(airfield, extent.buffer(MARGIN_M))
    image = Image.new("RGB", (viewport.right - viewport.left, viewport.bottom - viewport.top))
    draw = ImageDraw.Draw(image)

    def get_pixels(polygon: shapely.Polygon) -> list[Coordinate]:
        return viewport.convert_to_pixels(airfield.convert_to_lon_lat(*xy) for xy in polygon.exterior.coords)

    _draw_fields(draw, *image.size)
    perimeter = get_pixels(extent.buffer(PERIMETER_MARGIN_M))
    draw.polygon(perimeter, GRASS_COLOR)
    draw.line(perimeter, ROAD_COLOR, width=9, joint="curve")
    _draw_pavement(draw, plan, viewport)
    for roof in map(get_pixels, airfield.buildings):
        draw.polygon([(x - 8, y - 14) for x, y in roof], SHADOW_COLOR)
        draw.polygon(roof, ROOF_COLOR)
    _write_mbtiles(path, _generate_tiles(image, viewport))


def _convert_to_world_pixel(position: Coordinate) -> Coordinate:
    lon, lat = position
    world_size = TILE_SIZE << MAX_ZOOM
    return world_size * (0.5 + lon / 360), world_size * (
        0.5 - math.asinh(math.tan(math.radians(lat))) / math.tau
    )


def _create_viewport(airfield: Airfield, area: shapely.Polygon) -> Viewport:
    min_x, min_y, max_x, max_y = area.bounds
    north_west = _convert_to_world_pixel(airfield.convert_to_lon_lat(min_x, max_y))
    south_east = _convert_to_world_pixel(airfield.convert_to_lon_lat(max_x, min_y))
    return Viewport(
        *(math.floor(pixel / TILE_SIZE) * TILE_SIZE for pixel in north_west),
        *(math.ceil(pixel / TILE_SIZE) * TILE_SIZE for pixel in south_east),
    )


def _draw_fields(draw: ImageDraw.ImageDraw, width: int, height: int) -> None:
    random = Random("fields")
    centers = [(random.uniform(0, width), random.uniform(0, height)) for _ in range(FIELD_COUNT)]
    for field in shapely.voronoi_polygons(shapely.MultiPoint(centers)).geoms:
        draw.polygon(list(field.exterior.coords), random.choice(FIELD_COLORS))
        draw.line(list(field.exterior.coords), HEDGE_COLOR, width=8)


def _draw_pavement(draw: ImageDraw.ImageDraw, plan: Plan, viewport: Viewport) -> None:
    for feature in plan.features:
        if color := PAVEMENT_COLORS.get(feature.properties.layer):
            for polygon in shapely.get_parts(shape(feature.geometry.model_dump())):
                draw.polygon(viewport.convert_to_pixels(polygon.exterior.coords), color)


def _generate_tiles(image: Image.Image, viewport: Viewport) -> Iterator[tuple[int, int, int, bytes]]:
    """Yield the MBTiles zoom level, column, row and JPEG data of every tile that `image` touches."""
    noise = Image.frombytes("L", (TILE_SIZE, TILE_SIZE), Random("grain").randbytes(TILE_SIZE**2))
    grain = noise.point(lambda value: value // 20).convert("RGB")
    left, top = viewport.left, viewport.top
    for zoom in range(MAX_ZOOM, MIN_ZOOM - 1, -1):
        columns = range(left // TILE_SIZE, math.ceil((left + image.width) / TILE_SIZE))
        rows = range(top // TILE_SIZE, math.ceil((top + image.height) / TILE_SIZE))
        for x, y in product(columns, rows):
            tile = Image.new("RGB", grain.size, NO_DATA_COLOR)
            tile.paste(image, (left - x * TILE_SIZE, top - y * TILE_SIZE))
            output = BytesIO()
            ImageChops.add(tile, grain, offset=-6).save(output, "JPEG")
            yield zoom, x, 2**zoom - 1 - y, output.getvalue()
        image, left, top = image.reduce(2), left // 2, top // 2


def _write_mbtiles(path: Path, tiles: Iterable[tuple[int, int, int, bytes]]) -> None:
    metadata = {"name": path.stem, "format": "jpg", "attribution": ATTRIBUTION}
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", tiles)
