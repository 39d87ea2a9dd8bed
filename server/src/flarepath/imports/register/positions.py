from collections.abc import Mapping, Sequence
from typing import Any, NamedTuple

import shapely

from flarepath.imports.rows import ParsedRow
from flarepath.maps.projection import LocalProjection

# The approach lights of the largest airports end about 6 km from the median position.
OUTLIER_DISTANCE_KM = 8


class Outlier(NamedTuple):
    row_number: int
    code: str
    distance_km: float


def project_lights(lights: Sequence[Mapping[str, Any]]) -> list[shapely.Point]:
    """Return each light's position in metres from the median position of `lights`."""
    lons, lats = [light["lon"] for light in lights], [light["lat"] for light in lights]
    return LocalProjection(lons, lats).project_points(lons, lats)


def find_outliers(rows: list[ParsedRow]) -> list[Outlier]:
    distances_km = shapely.distance(project_lights([row.values for row in rows]), shapely.Point(0, 0)) / 1000
    return [
        Outlier(row.number, row.values["code"], float(distance_km))
        for row, distance_km in zip(rows, distances_km, strict=True)
        if distance_km > OUTLIER_DISTANCE_KM
    ]
