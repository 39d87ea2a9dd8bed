import hashlib
import math
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.errors import CommandError
from flarepath.imports.readers.mbtiles_reader import Tile, open_mbtiles
from flarepath.lights.models import Light
from flarepath.maps.models import AirportImagery, ImageryTile

BATCH_SIZE = 200
VERSION_LENGTH = 16


@dataclass(frozen=True)
class ImagerySummary:
    imagery: AirportImagery
    uncovered_light_count: int


def import_imagery(session: Session, *, airport: Airport, paths: list[Path]) -> ImagerySummary:
    """Replace the airport's imagery with the MBTiles files at `paths`. Where they overlap, the last wins."""
    session.execute(delete(ImageryTile).filter_by(airport_id=airport.id))
    digest = hashlib.sha256()
    attributions, tile_sizes = [], set()
    for path in paths:
        with open_mbtiles(path) as tileset:
            attributions.append(tileset.attribution)
            while tiles := list(islice(tileset.tiles, BATCH_SIZE)):
                _upsert_tiles(session, airport, tiles)
                for tile in tiles:
                    digest.update(f"{tile.z}/{tile.x}/{tile.y}".encode() + tile.data)
                    tile_sizes.add(tile.size)
    if not tile_sizes:
        raise CommandError(f"there are no tiles in {', '.join(path.name for path in paths)}")

    imagery = _measure_tiles(session, airport)
    imagery.version = digest.hexdigest()[:VERSION_LENGTH]
    imagery.tile_size = max(tile_sizes)
    imagery.attribution = "; ".join(dict.fromkeys(filter(None, attributions))) or None
    return ImagerySummary(session.merge(imagery), _count_uncovered_lights(session, imagery))


def _upsert_tiles(session: Session, airport: Airport, tiles: list[Tile]) -> None:
    statement = insert(ImageryTile)
    upsert = statement.on_conflict_do_update(
        index_elements=["airport_id", "z", "x", "y"],
        set_={"media_type": statement.excluded.media_type, "data": statement.excluded.data},
    )
    rows = [
        {"airport_id": airport.id, "z": z, "x": x, "y": y, "media_type": media_type, "data": data}
        for z, x, y, media_type, data, _size in tiles
    ]
    session.connection().execute(upsert, rows)


def _measure_tiles(session: Session, airport: Airport) -> AirportImagery:
    """Describe the stored tiles. The bounds are those of the highest zoom level.

    The `bounds` metadata of a file often names the whole world, for which no offline pack would finish.
    """
    z, x, y = ImageryTile.z, ImageryTile.x, ImageryTile.y
    is_airport_tile = ImageryTile.airport_id == airport.id
    totals = select(func.min(z), func.max(z), func.count(), func.sum(func.length(ImageryTile.data)))
    min_zoom, max_zoom, tile_count, byte_count = session.execute(totals.where(is_airport_tile)).one()
    extent = select(func.min(x), func.min(y), func.max(x), func.max(y)).where(is_airport_tile, z == max_zoom)
    min_x, min_y, max_x, max_y = session.execute(extent).one()
    west, north = _get_north_west_corner(max_zoom, min_x, min_y)
    east, south = _get_north_west_corner(max_zoom, max_x + 1, max_y + 1)
    return AirportImagery(
        airport_id=airport.id,
        west=west,
        south=south,
        east=east,
        north=north,
        min_zoom=min_zoom,
        max_zoom=max_zoom,
        tile_count=tile_count,
        byte_count=byte_count,
    )


def _get_north_west_corner(z: int, x: int, y: int) -> tuple[float, float]:
    """Return the longitude and latitude of a Web Mercator tile's corner."""
    return 360 * x / 2**z - 180, math.degrees(math.atan(math.sinh(math.pi * (1 - 2 * y / 2**z))))


def _count_uncovered_lights(session: Session, imagery: AirportImagery) -> int:
    is_covered = Light.lon.between(imagery.west, imagery.east) & Light.lat.between(
        imagery.south, imagery.north
    )
    statement = select(func.count()).where(
        Light.airport_id == imagery.airport_id, Light.decommissioned_at.is_(None), ~is_covered
    )
    return session.execute(statement).scalar_one()
