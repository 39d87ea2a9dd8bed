from collections.abc import Sequence
from functools import partial
from statistics import median_low

import shapely
from pyproj import Proj


class LocalProjection:
    """Converts between WGS 84 degrees and metres east and north of the median of the given positions."""

    def __init__(self, lons: Sequence[float], lats: Sequence[float]) -> None:
        self._projection = Proj(proj="aeqd", lon_0=median_low(lons), lat_0=median_low(lats), ellps="WGS84")

    def project_points(self, lons: Sequence[float], lats: Sequence[float]) -> list[shapely.Point]:
        return list(shapely.points(*self._projection(lons, lats)))

    def project_geometry(self, geometry: shapely.Geometry) -> shapely.Geometry:
        return shapely.transform(geometry, self._projection, interleaved=False)

    def unproject_geometry(self, geometry: shapely.Geometry) -> shapely.Geometry:
        return shapely.transform(geometry, partial(self._projection, inverse=True), interleaved=False)
