"""Schematic markings and label positions, derived from a runway's outline in metres."""

import math
import re
from dataclasses import dataclass

import shapely
from shapely import affinity

MIN_RUNWAY_LENGTH_M = 300
# An outline that fills less of its bounding rectangle is not one straight runway.
MIN_FILL_RATIO = 0.6
LABEL_OFFSET_M = 60

STRIPE_START_M = 6
STRIPE_LENGTH_M = 30
STRIPE_WIDTH_M = 1.7
DASH_START_M = 70
DASH_LENGTH_M = 30
DASH_PERIOD_M = 50
DASH_WIDTH_M = 0.9
AIMING_POINT_START_M = 300
AIMING_POINT_LENGTH_M = 45

_DIRECTION = re.compile(r"\b((0?[1-9]|[12]\d|3[0-6])[LCR]?)\b")


@dataclass(frozen=True)
class RunwayFrame:
    """A runway's coordinate system: x runs along the centre line from `start`, and y to its left."""

    start: shapely.Point
    angle_radians: float
    length_m: float
    width_m: float

    def convert_to_plan(self, geometry: shapely.Geometry) -> shapely.Geometry:
        rotated = affinity.rotate(geometry, self.angle_radians, origin=(0, 0), use_radians=True)
        return affinity.translate(rotated, self.start.x, self.start.y)


def fit_runway_frame(outline: shapely.Geometry) -> RunwayFrame | None:
    """Return the frame of `outline`, or None if it does not have the shape of a runway."""
    rectangle = shapely.oriented_envelope(outline)
    corners = list(rectangle.exterior.coords)
    if math.dist(corners[0], corners[1]) > math.dist(corners[1], corners[2]):
        corners = corners[1:]
    start, end = shapely.LineString(corners[:2]).centroid, shapely.LineString(corners[2:4]).centroid
    length_m = start.distance(end)
    if length_m < MIN_RUNWAY_LENGTH_M or outline.area < MIN_FILL_RATIO * rectangle.area:
        return None
    return RunwayFrame(start, math.atan2(end.y - start.y, end.x - start.x), length_m, outline.area / length_m)


def create_runway_markings(frame: RunwayFrame) -> shapely.Geometry:
    start_markings = _create_threshold_markings(frame)
    end_markings = [affinity.rotate(shape, 180, origin=(frame.length_m / 2, 0)) for shape in start_markings]
    dashes = [
        shapely.box(x, -DASH_WIDTH_M / 2, x + DASH_LENGTH_M, DASH_WIDTH_M / 2)
        for x in range(DASH_START_M, int(frame.length_m) - DASH_START_M - DASH_LENGTH_M, DASH_PERIOD_M)
    ]
    return frame.convert_to_plan(shapely.MultiPolygon(start_markings + dashes + end_markings))


def locate_runway_labels(frame: RunwayFrame, designator: str) -> dict[str, shapely.Point]:
    """Return a point just before the threshold of each direction in `designator`, such as "09L/27R"."""
    labels = {}
    for direction, number in _DIRECTION.findall(designator):
        direction_angle = math.radians(90 - 10 * int(number))
        is_forward = math.cos(direction_angle - frame.angle_radians) > 0
        x = -LABEL_OFFSET_M if is_forward else frame.length_m + LABEL_OFFSET_M
        labels[direction] = frame.convert_to_plan(shapely.Point(x, 0))
    return labels


def _create_threshold_markings(frame: RunwayFrame) -> list[shapely.Polygon]:
    """Return the threshold stripes and the aiming point at the start of `frame`."""
    stripe_count = int(frame.width_m / (4 * STRIPE_WIDTH_M))
    left_markings = [
        shapely.box(STRIPE_START_M, y, STRIPE_START_M + STRIPE_LENGTH_M, y + STRIPE_WIDTH_M)
        for y in ((2 * index + 1) * STRIPE_WIDTH_M for index in range(stripe_count))
    ]
    if frame.length_m >= 4 * AIMING_POINT_START_M:
        end_x = AIMING_POINT_START_M + AIMING_POINT_LENGTH_M
        left_markings.append(shapely.box(AIMING_POINT_START_M, frame.width_m / 5, end_x, frame.width_m / 3))
    return left_markings + [affinity.scale(shape, yfact=-1, origin=(0, 0)) for shape in left_markings]
