"""Positions of the runway and approach lights."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from . import fixtures
from .airfield import RUNWAY_WIDTH_M, Coordinate, Runway
from .fixtures import Fixture, Light

BARRETTE_SPACING_M = 30
EDGE_SPACING_M = 60
CROSSBAR_SPACING_M = 150
INNER_APPROACH_LENGTH_M = 450
SIDE_ROW_LENGTH_M = 270
TOUCHDOWN_ZONE_LENGTH_M = 900
SIDES = {"L": 1, "R": -1}


@dataclass(frozen=True)
class Direction:
    """A landing direction. `sign` is 1 eastbound and -1 westbound."""

    designator: str
    threshold: Coordinate
    sign: int

    def get_position(self, distance_m: float, left_offset_m: float) -> Coordinate:
        return self.threshold[0] + self.sign * distance_m, self.threshold[1] + self.sign * left_offset_m


def generate_runway_lights(runway: Runway) -> Iterator[Light]:
    eastbound = Direction(runway.west_designator, (runway.west_x, runway.y), 1)
    westbound = Direction(runway.east_designator, (runway.west_x + runway.length_m, runway.y), -1)
    yield from _generate_edge_lights(runway, eastbound)
    if spacing_m := runway.center_line_spacing_m:
        for index, distance_m in enumerate(range(spacing_m, runway.length_m, spacing_m), start=1):
            position = eastbound.get_position(distance_m, 0)
            yield Light(fixtures.RUNWAY_CENTER_LINE, runway.designator, position, row=("C", index))
    for direction in (eastbound, westbound):
        yield from _generate_transverse_row(fixtures.PAPI, direction, 330, range(38, 66, 9))
        yield from _generate_transverse_row(
            fixtures.RUNWAY_END, direction, runway.length_m, range(-21, 22, 6)
        )
        if runway.center_line_spacing_m:
            yield from _generate_transverse_row(fixtures.THRESHOLD, direction, -3, range(-33, 34, 3))
            yield from _generate_touchdown_zone_lights(direction)
            yield from _generate_precision_approach_lights(direction)
        else:
            yield from _generate_transverse_row(fixtures.THRESHOLD, direction, -3, range(-21, 22, 6))
            yield from _generate_simple_approach_lights(direction)


def _generate_edge_lights(runway: Runway, direction: Direction) -> Iterator[Light]:
    light_count = runway.length_m // EDGE_SPACING_M
    for side, sign in SIDES.items():
        for index in range(1, light_count + 1):
            distance_m = (index - 0.5) * runway.length_m / light_count
            position = direction.get_position(distance_m, sign * RUNWAY_WIDTH_M / 2)
            yield Light(fixtures.RUNWAY_EDGE, runway.designator, position, row=(side, index))


def _generate_transverse_row(
    fixture: Fixture, direction: Direction, distance_m: float, offsets_m: Iterable[float]
) -> Iterator[Light]:
    for index, offset_m in enumerate(offsets_m, start=1):
        position = direction.get_position(distance_m, offset_m)
        yield Light(fixture, direction.designator, position, row=("T", index))


def _generate_touchdown_zone_lights(direction: Direction) -> Iterator[Light]:
    for number in range(1, TOUCHDOWN_ZONE_LENGTH_M // BARRETTE_SPACING_M + 1):
        for side, sign in SIDES.items():
            offsets_m = [sign * offset_m for offset_m in (9, 12, 15)]
            yield from _generate_barrette(fixtures.TOUCHDOWN_ZONE, direction, side, number, offsets_m)


def _generate_precision_approach_lights(direction: Direction) -> Iterator[Light]:
    for number in range(1, 21):
        distance_m = number * BARRETTE_SPACING_M
        is_inner = distance_m <= INNER_APPROACH_LENGTH_M
        fixture = fixtures.APPROACH_INNER if is_inner else fixtures.APPROACH_OUTER
        yield from _generate_barrette(fixture, direction, "C", -number, range(-4, 5, 2))
        for side, sign in SIDES.items():
            if distance_m <= SIDE_ROW_LENGTH_M:
                offsets_m = [sign * offset_m for offset_m in (12, 15, 18)]
                yield from _generate_barrette(fixture, direction, side, -number, offsets_m)
            elif distance_m % CROSSBAR_SPACING_M == 0:
                for index in range(1, 11):
                    position = direction.get_position(-distance_m, sign * (5 + 4 * index))
                    barrette = (f"X{side}{number:02}", index)
                    yield Light(fixture, direction.designator, position, row=barrette, barrette=barrette)


def _generate_simple_approach_lights(direction: Direction) -> Iterator[Light]:
    for number in range(1, 11):
        yield from _generate_barrette(fixtures.APPROACH_INNER, direction, "C", -number, (-2, 0, 2))


def _generate_barrette(
    fixture: Fixture, direction: Direction, side: str, number: int, offsets_m: Iterable[float]
) -> Iterator[Light]:
    """Yield barrette `number` counted from the threshold; a negative `number` is on the approach."""
    for index, offset_m in enumerate(offsets_m, start=1):
        yield Light(
            fixture,
            direction.designator,
            direction.get_position(number * BARRETTE_SPACING_M, offset_m),
            row=(f"{side}{index}", abs(number)),
            barrette=(f"{side}{abs(number):02}", index),
        )
