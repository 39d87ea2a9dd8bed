"""Converts a register's coordinates to WGS 84, and refuses those that cannot be the airport's."""

import math
import re
from importlib.resources import files
from zoneinfo import ZoneInfo

from flarepath.errors import CommandError
from flarepath.imports.crs import create_wgs84_transformer, is_grid_crs, parse_crs
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.register.positions import Position, get_distance_km, get_median_position
from flarepath.imports.rows import ParsedRow

# About 1 mm.
COORDINATE_DECIMALS = 8
SUSPICIOUS_ZONE_DISTANCE_KM = 1500
MAX_ZONE_DISTANCE_KM = 5000
# Countries use one zone of a grid well beyond its nominal longitudes.
CRS_MARGIN_DEGREES = 10


def convert_positions(rows: list[ParsedRow], *, crs: str | None, item_name: str) -> None:
    """Replace each row's `lon` and `lat`, which are in `crs`, with rounded WGS 84 degrees."""
    lons, lats = [row.values["lon"] for row in rows], [row.values["lat"] for row in rows]
    if is_grid_crs(crs) and max(map(abs, lons + lats)) <= 180:
        raise CommandError(f"the coordinates are degrees, but --crs {crs} is a grid: leave the option out")
    if crs:
        lons, lats = create_wgs84_transformer(crs).transform(lons, lats)
    problems = []
    for row, lon, lat in zip(rows, lons, lats, strict=True):
        if row.values["lon"] == row.values["lat"] == 0:
            problems.append(Problem(row.number, "0, 0 is not a position: enter one, or remove the light"))
        row.values.update(lon=round(lon, COORDINATE_DECIMALS), lat=round(lat, COORDINATE_DECIMALS))
        if not math.isfinite(lon + lat):
            problems.append(Problem(row.number, f"the position is outside --crs {crs}"))
    raise_on_problems(problems, item_name=item_name)


def _check_crs_area(center: Position, crs: str) -> None:
    area = parse_crs(crs).area_of_use
    if area is None:
        return
    # An area that crosses the antimeridian has west > east.
    width = (area.east - area.west) % 360 or 360
    is_lon_inside = (center.lon - area.west + CRS_MARGIN_DEGREES) % 360 <= width + 2 * CRS_MARGIN_DEGREES
    if not (is_lon_inside and area.south - 1 <= center.lat <= area.north + 1):
        raise CommandError(
            f"the lights are at {center}, outside the area of --crs {crs}. "
            "If X is the northing, pass --column lat=X --column lon=Y"
        )


def check_location(rows: list[ParsedRow], *, time_zone: ZoneInfo, crs: str | None) -> None:
    """Detect swapped axes, a missing sign or a wrong `crs` by the distance from the time zone's city."""
    city = _find_zone_city(time_zone)
    center = get_median_position([row.values for row in rows])
    if crs:
        _check_crs_area(center, crs)
    if city is None or (distance_km := get_distance_km(center, city)) < SUSPICIOUS_ZONE_DISTANCE_KM:
        return
    lat, lon = center
    corrections = {
        "the axes seem swapped: pass --column lat=HEADER --column lon=HEADER": Position(lon, lat),
        "the longitudes seem to have the wrong sign: west is negative": Position(lat, -lon),
        "the latitudes seem to have the wrong sign: south is negative": Position(-lat, lon),
    }
    causes = [
        cause for cause, position in corrections.items() if get_distance_km(position, city) < distance_km / 3
    ]
    if distance_km > MAX_ZONE_DISTANCE_KM:
        causes.append(f"check --crs {crs}" if crs else "check --icao and that time zone")
    if causes:
        raise CommandError(
            f"the lights are at {center}, {distance_km:,.0f} km from the airport's time zone "
            f"{time_zone}; {causes[0]}"
        )


def _find_zone_city(time_zone: ZoneInfo) -> Position | None:
    """Return the position of the zone's principal city, in whole degrees."""
    zone_table = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    match = re.search(rf"([+-]\d\d)\d+([+-]\d\d\d)\d+\t{re.escape(time_zone.key)}\s", zone_table)
    return Position(int(match[1]), int(match[2])) if match else None
