"""Reads the operations of runway directions as an administrator types them."""

import re
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport, RunwayOperation
from flarepath.errors import CommandError
from flarepath.lights.models import Light

_DIRECTION_PATTERN = re.compile(r"(0?[1-9]|[12][0-9]|3[0-6])([LCR]?)")


def parse_operation_assignments(assignments: Iterable[str]) -> dict[str, list[RunwayOperation]]:
    """Map directions such as "09L" to their operations, from texts such as "9l/27r=cat_i,takeoff"."""
    operations_by_direction: dict[str, set[RunwayOperation]] = {}
    for assignment in assignments:
        designator, separator, names = assignment.partition("=")
        directions = _parse_directions(designator)
        if not separator or not directions:
            raise CommandError(f"--operations expects a value such as 09L=cat_i,takeoff, got {assignment!r}")
        operations = {_parse_operation(name) for name in names.split(",") if name.strip()}
        for direction in directions:
            operations_by_direction.setdefault(direction, set()).update(operations)
    return {
        direction: [operation for operation in RunwayOperation if operation in operations]
        for direction, operations in operations_by_direction.items()
    }


def find_directions_without_lights(session: Session, *, airport: Airport) -> list[str]:
    """Return the directions that have operations, but that no light in service names."""
    designators = session.scalars(
        select(Light.surface_designator).distinct().filter_by(airport_id=airport.id, decommissioned_at=None)
    )
    named_directions = {direction for text in designators for direction in _parse_directions(text or "")}
    return sorted(airport.runway_operations.keys() - named_directions)


def _parse_directions(designator: str) -> list[str]:
    """Return the zero-padded directions of "27L" or "9R/27L", or none if it is not a runway designator."""
    matches = [_DIRECTION_PATTERN.fullmatch(part.strip()) for part in designator.upper().split("/")]
    directions = [match[1].zfill(2) + match[2] for match in matches if match]
    return directions if all(matches) else []


def _parse_operation(name: str) -> RunwayOperation:
    for operation in RunwayOperation:
        if re.sub(r"[\W_]", "", name.lower()) == operation.replace("_", ""):
            return operation
    raise CommandError(f"the operation {name.strip()!r} is unknown: expected {', '.join(RunwayOperation)}")
