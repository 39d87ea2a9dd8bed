"""Airfield geometry in local coordinates: metres east (x) and north (y) of the reference point."""

import math
from dataclasses import dataclass

from shapely import LineString, Polygon

Coordinate = tuple[float, float]

RUNWAY_WIDTH_M = 45
TAXIWAY_WIDTH_M = 23
METRES_PER_DEGREE = 111_320
CURVE_SEGMENT_COUNT = 12


@dataclass(frozen=True)
class Runway:
    """An east-west runway. `center_line_spacing_m` is None without low-visibility lighting."""

    west_designator: str
    east_designator: str
    west_x: float
    y: float
    length_m: int
    center_line_spacing_m: int | None

    @property
    def designator(self) -> str:
        return f"{self.west_designator}/{self.east_designator}"

    @property
    def center_line(self) -> LineString:
        return LineString([(self.west_x, self.y), (self.west_x + self.length_m, self.y)])


@dataclass(frozen=True)
class Taxiway:
    designator: str
    center_line: LineString


@dataclass(frozen=True)
class Airfield:
    reference_lon: float
    reference_lat: float
    light_count: int
    taxiway_light_spacing_m: float
    runways: list[Runway]
    taxiways: list[Taxiway]
    aprons: list[Polygon]
    stands: list[LineString]
    # Drawn only in the imagery.
    buildings: list[Polygon]

    def convert_to_lon_lat(self, x: float, y: float) -> Coordinate:
        lon = self.reference_lon + x / (METRES_PER_DEGREE * math.cos(math.radians(self.reference_lat)))
        return round(lon, 7), round(self.reference_lat + y / METRES_PER_DEGREE, 7)


def create_rounded_line(waypoints: list[Coordinate], tangent_length_m: float = 70) -> LineString:
    """Join `waypoints`, replacing each corner with a quadratic Bézier curve."""
    coordinates = [waypoints[0]]
    for previous, corner, following in zip(waypoints, waypoints[1:], waypoints[2:], strict=False):
        start = LineString([corner, previous]).interpolate(tangent_length_m)
        end = LineString([corner, following]).interpolate(tangent_length_m)
        for step in range(CURVE_SEGMENT_COUNT + 1):
            end_weight = (step / CURVE_SEGMENT_COUNT) ** 2
            start_weight = (1 - step / CURVE_SEGMENT_COUNT) ** 2
            corner_weight = 1 - start_weight - end_weight
            x = start_weight * start.x + corner_weight * corner[0] + end_weight * end.x
            y = start_weight * start.y + corner_weight * corner[1] + end_weight * end.y
            coordinates.append((x, y))
    return LineString([*coordinates, waypoints[-1]])
