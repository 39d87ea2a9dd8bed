"""Positions of the taxiway, stop bar and stand lights."""

import math
from collections.abc import Iterator

from shapely import LineString, MultiLineString, Point

from . import fixtures
from .airfield import RUNWAY_WIDTH_M, TAXIWAY_WIDTH_M, Airfield, Coordinate, Taxiway
from .fixtures import Fixture, Light

EDGE_SPACING_M = 60
EDGE_OFFSET_M = TAXIWAY_WIDTH_M / 2 + 1
HOLDING_DISTANCE_M = 90
MIN_SEPARATION_M = 3
FIRST_STAND_NUMBER = 101


def generate_taxiway_lights(airfield: Airfield) -> Iterator[Light]:
    runway_lines = MultiLineString([runway.center_line for runway in airfield.runways])
    taxiway_lines = MultiLineString([taxiway.center_line for taxiway in airfield.taxiways])
    holding_line = runway_lines.buffer(HOLDING_DISTANCE_M).boundary
    occupied_area = runway_lines.buffer(RUNWAY_WIDTH_M / 2 + MIN_SEPARATION_M)
    pavement = occupied_area.union(taxiway_lines.buffer(TAXIWAY_WIDTH_M / 2))
    for apron in airfield.aprons:
        pavement = pavement.union(apron)

    for taxiway in airfield.taxiways:
        points = _sample_line(taxiway.center_line, airfield.taxiway_light_spacing_m)
        center_points = [point for point in points if not occupied_area.contains(point)]
        yield from _generate_row(fixtures.TAXIWAY_CENTER_LINE, taxiway.designator, "C", center_points)
        occupied_area = occupied_area.union(taxiway.center_line.buffer(MIN_SEPARATION_M))

        for side, offset_m in (("L", EDGE_OFFSET_M), ("R", -EDGE_OFFSET_M)):
            points = _sample_line(taxiway.center_line.offset_curve(offset_m), EDGE_SPACING_M)
            edge_points = [point for point in points if not pavement.contains(point)]
            yield from _generate_row(fixtures.TAXIWAY_EDGE, taxiway.designator, side, edge_points)

        intersection = taxiway.center_line.intersection(holding_line)
        if isinstance(intersection, Point):
            yield from _generate_holding_point_lights(taxiway, intersection)


def generate_stand_lights(airfield: Airfield) -> Iterator[Light]:
    for number, stand in enumerate(airfield.stands, start=FIRST_STAND_NUMBER):
        points = _sample_line(stand, airfield.taxiway_light_spacing_m)
        yield from _generate_row(fixtures.STAND_LEAD_IN, str(number), "C", points)


def _generate_holding_point_lights(taxiway: Taxiway, holding_point: Point) -> Iterator[Light]:
    next_point = taxiway.center_line.interpolate(taxiway.center_line.project(holding_point) + 1)
    angle = math.atan2(next_point.y - holding_point.y, next_point.x - holding_point.x)

    def get_position(offset_m: float) -> Coordinate:
        return holding_point.x - offset_m * math.sin(angle), holding_point.y + offset_m * math.cos(angle)

    for index in range(1, 9):
        yield Light(fixtures.STOP_BAR, taxiway.designator, get_position(3 * (index - 4.5)), row=("T", index))
    for offset_m in (-18, 18):
        yield Light(fixtures.RUNWAY_GUARD, taxiway.designator, get_position(offset_m))


def _generate_row(fixture: Fixture, designator: str, row_name: str, points: list[Point]) -> Iterator[Light]:
    for index, point in enumerate(points, start=1):
        yield Light(fixture, designator, (point.x, point.y), row=(row_name, index))


def _sample_line(line: LineString, spacing_m: float) -> list[Point]:
    return [line.interpolate(index * spacing_m) for index in range(int(line.length / spacing_m) + 1)]
