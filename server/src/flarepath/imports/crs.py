"""Coordinate reference systems other than WGS 84."""

from contextlib import suppress

from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError, ProjError

from flarepath.errors import CommandError


def parse_crs(name: str) -> CRS:
    with suppress(CRSError, UnicodeError):
        crs = CRS(name)
        if crs.is_projected or crs.is_geographic:
            return crs
    raise CommandError(
        f"{name!r} is not a known horizontal coordinate system: pass one such as --crs EPSG:27700"
    )


def create_wgs84_transformer(crs_name: str) -> Transformer:
    """Return a transformer from (easting, northing) in `crs_name` to (longitude, latitude)."""
    try:
        return Transformer.from_crs(parse_crs(crs_name), "EPSG:4326", always_xy=True)
    except ProjError as error:
        raise CommandError(f"coordinates in {crs_name!r} cannot be converted to WGS 84") from error


def is_grid_crs(crs_name: str | None) -> bool:
    return crs_name is not None and parse_crs(crs_name).is_projected
