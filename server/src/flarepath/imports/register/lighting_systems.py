"""Gives the rows of a register their lighting systems."""

from collections import Counter
from typing import Any

from flarepath.imports.register.kinds import APPROACH, find_lighting_system
from flarepath.imports.register.positions import find_nearest_lights
from flarepath.imports.rows import ParsedRow
from flarepath.lights.models import LightingSystem

# 450 m plus half the 30 m barrette spacing, as a tolerance for surveyed positions.
INNER_APPROACH_DISTANCE_M = 465

_APPROACH_SYSTEMS = {LightingSystem.APPROACH_INNER, LightingSystem.APPROACH_OUTER}
_RUNWAY_SYSTEMS = {
    LightingSystem.THRESHOLD,
    LightingSystem.RUNWAY_END,
    LightingSystem.RUNWAY_EDGE,
    LightingSystem.RUNWAY_CENTERLINE,
}


def parse_kinds(rows: list[ParsedRow]) -> Counter[str]:
    """Replace each row's `lighting_system` text with a LightingSystem or APPROACH, in place.

    Without that column, a `type` that names a system is used. A row whose kind is not recognised gets
    no `lighting_system`, so a stored one stays. Return the row count of each such kind.
    """
    kinds = [row.values.get("lighting_system", row.values.get("type")) for row in rows]
    systems = [find_lighting_system(kind) if kind else None for kind in kinds]
    # If no type names a system, the column holds something else, such as the mounting.
    has_kind_column = "lighting_system" in rows[0].values or any(systems)
    unresolved_counts = Counter[str]()
    for row, kind, system in zip(rows, kinds, systems, strict=True):
        if system:
            row.values["lighting_system"] = system
        elif kind and has_kind_column:
            row.values.pop("lighting_system", None)
            unresolved_counts[repr(kind)] += 1
    return unresolved_counts


def complete_lighting_systems(
    rows: list[ParsedRow], stored_lights: list[dict[str, Any]], *, is_from_type: bool
) -> Counter[str]:
    """Settle the systems that the file only implies, in place. An implied one never replaces a stored one.

    Return the row count of each kind that stays unresolved.
    """
    stored_by_code = {light["code"]: light for light in stored_lights}
    for _, values in rows:
        stored_system = stored_by_code.pop(values["code"], {}).get("lighting_system")
        system = values.get("lighting_system", stored_system)
        is_implied = is_from_type or (system == APPROACH and stored_system in _APPROACH_SYSTEMS)
        values["lighting_system"] = stored_system if stored_system and is_implied else system

    lights = [*(row.values for row in rows), *stored_by_code.values()]
    approach_lights = [light for light in lights if light["lighting_system"] == APPROACH]
    runway_lights = [
        light
        for light in lights
        if light["lighting_system"] in _RUNWAY_SYSTEMS and not light.get("decommissioned_at")
    ]
    for light, system in zip(
        approach_lights, _classify_approach_lights(approach_lights, runway_lights), strict=True
    ):
        light["lighting_system"] = system
    return Counter(
        "approach, with no runway light to measure from" for _ in approach_lights if not runway_lights
    )


def _classify_approach_lights(
    lights: list[dict[str, Any]], runway_lights: list[dict[str, Any]]
) -> list[LightingSystem | None]:
    """Return inner or outer for each light, by its distance from the nearest runway light."""
    if not lights or not runway_lights:
        return [None] * len(lights)
    return [
        LightingSystem.APPROACH_INNER
        if distance_m <= INNER_APPROACH_DISTANCE_M
        else LightingSystem.APPROACH_OUTER
        for _, distance_m in find_nearest_lights(lights, runway_lights)
    ]
