from collections.abc import Mapping, Sequence
from statistics import median_low
from typing import Any, NamedTuple

import shapely
from pyproj import Geod

from flarepath.maps.projection import LocalProjection

_ELLIPSOID = Geod(ellps="WGS84")


class Position(NamedTuple):
    lat: float
    lon: float

    def __str__(self) -> str:
        return f"latitude {self.lat:.4f}, longitude {self.lon:.4f}"


def get_position(light: Mapping[str, Any]) -> Position:
    return Position(light["lat"], light["lon"])


def get_median_position(lights: Sequence[Mapping[str, Any]]) -> Position:
    return Position(
        median_low(light["lat"] for light in lights), median_low(light["lon"] for light in lights)
    )


def get_distance_km(first: Position, second: Position) -> float:
    """Return NaN if a latitude is out of range."""
    return float(_ELLIPSOID.inv(first.lon, first.lat, second.lon, second.lat)[2]) / 1000


def project_lights(lights: Sequence[Mapping[str, Any]]) -> list[shapely.Point]:
    """Return each light's position in metres from the median position of `lights`."""
    lons, lats = [light["lon"] for light in lights], [light["lat"] for light in lights]
    return LocalProjection(lons, lats).project_points(lons, lats)


def find_nearest_lights(
    lights: Sequence[Mapping[str, Any]], candidates: Sequence[Mapping[str, Any]]
) -> list[tuple[Mapping[str, Any], float]]:
    """Return the nearest of `candidates` to each light, with its distance in metres. Neither is empty."""
    points = project_lights([*lights, *candidates])
    (_, indices), distances_m = shapely.STRtree(points[len(lights) :]).query_nearest(
        points[: len(lights)], return_distance=True, all_matches=False
    )
    return [(candidates[index], distance_m) for index, distance_m in zip(indices, distances_m, strict=True)]
