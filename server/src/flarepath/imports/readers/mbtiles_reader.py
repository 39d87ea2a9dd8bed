import html
import re
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

from PIL import Image

from flarepath.errors import CommandError
from flarepath.maps.schemas import MAX_ZOOM

_IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
_GZIP_SIGNATURE = b"\x1f\x8b"
_HTML_TAG = re.compile(r"</?[a-z]+(\s[^>]*)?/?>", re.IGNORECASE)
_SELECT_TILES = """
    SELECT zoom_level, tile_column, tile_row, CAST(tile_data AS BLOB) FROM tiles WHERE length(tile_data) > 0
"""


class Tile(NamedTuple):
    """`y` counts from the north. `size` is the width in pixels."""

    z: int
    x: int
    y: int
    media_type: str
    data: bytes
    size: int


class Tileset(NamedTuple):
    attribution: str
    tiles: Iterator[Tile]


@contextmanager
def open_mbtiles(path: Path) -> Iterator[Tileset]:
    """Yield the raster tiles of the file. They are read lazily, and an invalid one raises CommandError."""
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?immutable=1", uri=True)) as connection:
            metadata = dict(connection.execute("SELECT name, CAST(value AS TEXT) FROM metadata"))
            if metadata.get("format") in ("pbf", "mvt"):
                raise _create_vector_error(path)
            attribution = html.unescape(_HTML_TAG.sub("", metadata.get("attribution") or ""))
            tiles = (_parse_tile(path, *row) for row in connection.execute(_SELECT_TILES))
            yield Tileset(" ".join(attribution.replace("\0", "").split()), tiles)
    except sqlite3.DatabaseError as error:
        raise CommandError(f"{path.name} is not a valid MBTiles file: {error}") from error


def _parse_tile(path: Path, zoom: int, column: int, row: int, data: bytes) -> Tile:
    location = f"{path.name}: the tile at zoom_level={zoom}, tile_column={column}, tile_row={row}"
    if not _is_in_grid(zoom, column, row):
        raise CommandError(f"{location} is outside the Web Mercator grid")
    if data.startswith(_GZIP_SIGNATURE):
        raise _create_vector_error(path)
    # The `format` metadata is often missing, and one file can mix JPEG and PNG tiles.
    try:
        image = Image.open(BytesIO(data), formats=_IMAGE_FORMATS)
    except (OSError, Image.DecompressionBombError) as error:
        raise CommandError(f"{location} is not a JPEG, PNG or WebP image") from error
    # MBTiles rows count from the south.
    return Tile(zoom, column, 2**zoom - 1 - row, Image.MIME[str(image.format)], data, image.width)


def _is_in_grid(zoom: int, column: int, row: int) -> bool:
    # SQLite does not enforce column types.
    if not all(isinstance(index, int) and index >= 0 for index in (zoom, column, row)):
        return False
    return zoom <= MAX_ZOOM and max(column, row) < 1 << zoom


def _create_vector_error(path: Path) -> CommandError:
    return CommandError(f"{path.name} holds vector tiles, but imagery must be JPEG, PNG or WebP raster tiles")
