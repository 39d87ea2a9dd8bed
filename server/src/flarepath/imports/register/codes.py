"""Gives every row the code of the light that it describes. The code is a light's identity across imports."""

from collections import Counter
from collections.abc import Iterator
from itertools import count

import shapely

from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.register.changes import LightValues
from flarepath.imports.register.kinds import APPROACH
from flarepath.imports.register.positions import find_nearest_lights, project_lights
from flarepath.imports.register.reader import Register
from flarepath.imports.rows import ParsedRow
from flarepath.lights.models import LightingSystem

# More than the error of coordinates rounded to 5 decimals, and less than the spacing within a barrette.
MATCH_DISTANCE_M = 0.8
MAX_UNCODED_ROWS_PER_POSITION = 20

_DEFAULT_PREFIX = "LGT"
_PREFIXES: dict[str | None, str] = {
    APPROACH: "APP",
    LightingSystem.APPROACH_INNER: "APP",
    LightingSystem.APPROACH_OUTER: "APP",
    LightingSystem.RUNWAY_CENTERLINE: "RCL",
    LightingSystem.THRESHOLD: "THR",
    LightingSystem.RUNWAY_EDGE: "REL",
    LightingSystem.TOUCHDOWN_ZONE: "TDZ",
    LightingSystem.RUNWAY_END: "END",
    LightingSystem.STOP_BAR: "STB",
    LightingSystem.TAXIWAY_CENTERLINE: "TCL",
    LightingSystem.TAXIWAY_EDGE: "TEL",
    LightingSystem.PAPI: "PAPI",
}


def assign_codes(register: Register, stored_lights: list[LightValues]) -> int:
    """Set each row's `code` in place, and return the number of newly generated codes.

    A code that differs from a stored one only in letter case takes the stored spelling. A row without
    a code takes that of the stored light at its position, or else the next unused one.
    """
    rows, code_column = register.rows, register.mapping.find_column("code")
    coded_rows = [row for row in rows if row.values.get("code")]
    # Sorting makes the result independent of the order of rows and columns in the file.
    uncoded_rows = sorted((row for row in rows if not row.values.get("code")), key=_get_sort_key)
    duplicates = _find_duplicate_codes(coded_rows, code_column.header) if code_column else ()
    raise_on_problems([*duplicates, *_find_shared_positions(uncoded_rows)], item_name=register.item_name)

    unmatched_lights = {light["code"].casefold(): light for light in stored_lights}
    used_codes = unmatched_lights.keys() | {row.values["code"].casefold() for row in coded_rows}
    for row in coded_rows:
        if light := unmatched_lights.pop(row.values["code"].casefold(), None):
            row.values["code"] = light["code"]
    if uncoded_rows and unmatched_lights:
        _match_by_position(uncoded_rows, list(unmatched_lights.values()))
    new_rows = [row for row in uncoded_rows if not row.values.get("code")]
    _generate_codes(new_rows, used_codes)
    return len(new_rows)


def describe_recoded_lights(added_lights: list[LightValues], unlisted_lights: list[LightValues]) -> list[str]:
    """Describe each added light that seems to be an unlisted one under another code."""
    if not added_lights or not unlisted_lights:
        return []
    neighbors = find_nearest_lights(added_lights, unlisted_lights)
    return [
        f"{light['code']} at {stored['code']}"
        for light, (stored, distance_m) in zip(added_lights, neighbors, strict=True)
        if distance_m <= MATCH_DISTANCE_M
        and _is_same_kind(light["lighting_system"], stored["lighting_system"])
    ]


def _get_sort_key(row: ParsedRow) -> tuple[float, float, str]:
    return row.values["lon"], row.values["lat"], repr(sorted(row.values.items()))


def _find_duplicate_codes(rows: list[ParsedRow], header: str) -> Iterator[Problem]:
    first_row_numbers: dict[str, int] = {}
    for number, values in rows:
        first_number = first_row_numbers.setdefault(values["code"].casefold(), number)
        if first_number != number:
            yield Problem(number, f"{values['code']!r} is also the code of row {first_number}", header)


def _find_shared_positions(rows: list[ParsedRow]) -> Iterator[Problem]:
    row_counts: Counter[tuple[float, float]] = Counter()
    for number, values in rows:
        position = values["lat"], values["lon"]
        row_counts[position] += 1
        if row_counts[position] == MAX_UNCODED_ROWS_PER_POSITION + 1:
            cause = f"more than {MAX_UNCODED_ROWS_PER_POSITION} rows without a code are at {position}"
            yield Problem(number, f"{cause}: give them codes or their own positions")


def _match_by_position(rows: list[ParsedRow], lights: list[LightValues]) -> None:
    """Pair rows with lights within MATCH_DISTANCE_M: those in service, the nearest, the most similar."""
    points = project_lights([*(row.values for row in rows), *lights])
    row_points, light_points = points[: len(rows)], points[len(rows) :]
    index_pairs = shapely.STRtree(light_points).query(row_points, "dwithin", MATCH_DISTANCE_M).T.tolist()
    candidates = [
        (
            lights[light_index]["decommissioned_at"] is not None,
            row_points[row_index].distance(light_points[light_index]),
            sum(lights[light_index][key] != value for key, value in rows[row_index].values.items()),
            row_index,
            lights[light_index]["code"],
        )
        for row_index, light_index in index_pairs
        if _is_same_kind(
            rows[row_index].values.get("lighting_system"), lights[light_index]["lighting_system"]
        )
    ]
    matched_codes = set()
    for *_rank, row_index, code in sorted(candidates):
        if code not in matched_codes and not rows[row_index].values.get("code"):
            rows[row_index].values["code"] = code
            matched_codes.add(code)


def _is_same_kind(first: str | None, second: str | None) -> bool:
    return first is None or second is None or _PREFIXES.get(first) == _PREFIXES.get(second)


def _generate_codes(rows: list[ParsedRow], used_codes: set[str]) -> None:
    def generate_unused_codes(prefix: str) -> Iterator[str]:
        codes = (f"{prefix}-{number:04}" for number in count(1))
        return (code for code in codes if code.casefold() not in used_codes)

    generators = {prefix: generate_unused_codes(prefix) for prefix in (_DEFAULT_PREFIX, *_PREFIXES.values())}
    for row in rows:
        prefix = _PREFIXES.get(row.values.get("lighting_system"), _DEFAULT_PREFIX)
        row.values["code"] = next(generators[prefix])
