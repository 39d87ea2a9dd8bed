"""Gives the rows of a register their lighting systems."""

from collections import Counter

import shapely

from flarepath.imports.register.kinds import APPROACH, find_lighting_system
from flarepath.imports.register.positions import project_lights
from flarepath.imports.rows import ParsedRow
from flarepath.lights.models import LightingSystem

# 450 m plus half the 30 m barrette spacing, as a tolerance for surveyed positions.
INNER_APPROACH_DISTANCE_M = 465

_RUNWAY_SYSTEMS = {
    LightingSystem.THRESHOLD,
    LightingSystem.RUNWAY_END,
    LightingSystem.RUNWAY_EDGE,
    LightingSystem.RUNWAY_CENTERLINE,
}


def resolve_lighting_systems(rows: list[ParsedRow]) -> Counter[str]:
    """Replace each row's `lighting_system` text with a LightingSystem, in place.

    Without that column, a `type` that names a system is used. A row whose kind cannot be resolved gets
    no `lighting_system`, so a stored one stays. Return the row count of each such kind.
    """
    kinds = [row.values.get("lighting_system", row.values.get("type")) for row in rows]
    systems = [find_lighting_system(kind) if kind else None for kind in kinds]
    # If no type names a system, the column holds something else, such as the mounting.
    has_kind_column = "lighting_system" in rows[0].values or any(systems)
    approach_systems = _classify_approach_lights(rows, systems)
    unresolved_counts = Counter[str]()
    for index, (row, kind) in enumerate(zip(rows, kinds, strict=True)):
        system = approach_systems.get(index, systems[index])
        if isinstance(system, LightingSystem):
            row.values["lighting_system"] = system
        elif kind and has_kind_column:
            row.values.pop("lighting_system", None)
            unresolved_counts[repr(kind)] += 1
    return unresolved_counts


def _classify_approach_lights(rows: list[ParsedRow], systems: list[str | None]) -> dict[int, LightingSystem]:
    """Return inner or outer by row index, from each approach light's distance to the nearest runway light."""
    approach_indices = [index for index, system in enumerate(systems) if system == APPROACH]
    runway_indices = [index for index, system in enumerate(systems) if system in _RUNWAY_SYSTEMS]
    if not approach_indices or not runway_indices:
        return {}
    points = project_lights([row.values for row in rows])
    _, distances_m = shapely.STRtree([points[index] for index in runway_indices]).query_nearest(
        [points[index] for index in approach_indices], return_distance=True, all_matches=False
    )
    return {
        index: LightingSystem.APPROACH_INNER if is_inner else LightingSystem.APPROACH_OUTER
        for index, is_inner in zip(approach_indices, distances_m <= INNER_APPROACH_DISTANCE_M, strict=True)
    }
