"""Converts a register's names for kinds of light, OpenStreetMap's included, to lighting systems."""

from collections import Counter

import shapely

from flarepath.imports.parsers.text import normalize_key
from flarepath.imports.register.positions import project_lights
from flarepath.imports.rows import ParsedRow
from flarepath.lights.models import LightingSystem

# 450 m plus half the 30 m barrette spacing, as a tolerance for surveyed positions.
INNER_APPROACH_DISTANCE_M = 465

_APPROACH_KINDS = {"als", "approach"}
_ALIASES = {
    LightingSystem.RUNWAY_CENTERLINE: ("rwc", "runway centre line"),
    LightingSystem.THRESHOLD: ("rwt", "runway threshold"),
    LightingSystem.RUNWAY_EDGE: ("rwe",),
    LightingSystem.TOUCHDOWN_ZONE: ("tdz",),
    LightingSystem.STOP_BAR: ("sbl",),
    LightingSystem.TAXIWAY_CENTERLINE: ("txc", "taxiway centre line"),
    LightingSystem.TAXIWAY_EDGE: ("txe",),
    LightingSystem.OTHER: ("rgl", "runway guard", "cbl", "clearance bar", "flood"),
}
_SYSTEMS_BY_KIND = {
    normalize_key(kind): system for system in LightingSystem for kind in (system, *_ALIASES.get(system, ()))
}
_RUNWAY_SYSTEMS = {
    LightingSystem.THRESHOLD,
    LightingSystem.RUNWAY_END,
    LightingSystem.RUNWAY_EDGE,
    LightingSystem.RUNWAY_CENTERLINE,
}


def resolve_lighting_systems(rows: list[ParsedRow]) -> Counter[str]:
    """Replace each row's `lighting_system` text with a LightingSystem, in place.

    A kind that cannot be resolved becomes None. Return the row count of each such kind.
    """
    kinds = {index: kind for index, row in enumerate(rows) if (kind := row.values.get("lighting_system"))}
    keys = {kind: normalize_key(kind) for kind in set(kinds.values())}
    for index, kind in kinds.items():
        rows[index].values["lighting_system"] = _SYSTEMS_BY_KIND.get(keys[kind])
    if approach_indices := [index for index, kind in kinds.items() if keys[kind] in _APPROACH_KINDS]:
        _classify_approach_lights(rows, approach_indices)
    return Counter(kind for index, kind in kinds.items() if rows[index].values["lighting_system"] is None)


def _classify_approach_lights(rows: list[ParsedRow], approach_indices: list[int]) -> None:
    """Split approach lights into inner and outer by their distance from the nearest runway light."""
    points = project_lights([row.values for row in rows])
    runway_points = [
        point
        for row, point in zip(rows, points, strict=True)
        if row.values["lighting_system"] in _RUNWAY_SYSTEMS
    ]
    if not runway_points:
        return
    _, distances_m = shapely.STRtree(runway_points).query_nearest(
        [points[index] for index in approach_indices], return_distance=True, all_matches=False
    )
    for index, distance_m in zip(approach_indices, distances_m, strict=True):
        is_inner = distance_m <= INNER_APPROACH_DISTANCE_M
        system = LightingSystem.APPROACH_INNER if is_inner else LightingSystem.APPROACH_OUTER
        rows[index].values["lighting_system"] = system
