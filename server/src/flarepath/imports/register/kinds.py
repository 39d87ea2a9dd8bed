"""Recognises the names that registers and OpenStreetMap give to kinds of light, and to other objects."""

import re
from collections import Counter
from functools import cache

from flarepath.imports.columns import ColumnMapping
from flarepath.imports.parsers.text import normalize_key
from flarepath.imports.readers.table import Row, Table
from flarepath.lights.models import LightingSystem

# An approach light that is not said to be in the inner or the outer part.
APPROACH = "approach"

_NAMES = {
    APPROACH: "als, app, approach centerline, approach crossbar, approach side row, approach barrette",
    LightingSystem.APPROACH_INNER: "inner approach",
    LightingSystem.APPROACH_OUTER: "outer approach",
    LightingSystem.RUNWAY_CENTERLINE: "rwc, rcl, rcll, runway center",
    LightingSystem.THRESHOLD: "rwt, thr, rthl, runway threshold, threshold wing bar",
    LightingSystem.RUNWAY_EDGE: "rwe, redl, hirl, mirl",
    LightingSystem.RUNWAY_END: "renl",
    LightingSystem.TOUCHDOWN_ZONE: "tdz, tdzl, rtzl, touchdown, runway touchdown zone",
    LightingSystem.STOP_BAR: "sbl, stb",
    LightingSystem.TAXIWAY_CENTERLINE: "txc, tcl, tcll, taxiway center",
    LightingSystem.TAXIWAY_EDGE: "txe, tel, tedl, mitl",
    LightingSystem.PAPI: "apapi",
    LightingSystem.OTHER: (
        "rgl, guard, runway guard, wig wag, cbl, clearance bar, flood, floodlight, vasi, reil, beacon, "
        "obstacle, obstruction, stopway"
    ),
}
_SYSTEMS_BY_KEY = {
    normalize_key(name): system for system, names in _NAMES.items() for name in (system, *names.split(","))
}
_WORD_REPLACEMENTS = {
    "rwy": "runway",
    "twy": "taxiway",
    "centre": "center",
    "centreline": "centerline",
    "cl": "centerline",
    **dict.fromkeys(("light", "lights", "lighting", "fitting", "unit", "inset", "elevated", "led"), ""),
}
_NON_LIGHT_NAME = re.compile(
    r"(?!.*\blights?\b)(?:.*[\s_-])?"
    r"(?:sign|wind ?sock|wind ?cone|manhole|handhole|pit|duct|cable|transformer|regulator|ccr"
    r"|ils|vor|dme|ndb|tacan|locali[sz]er|glide ?slope|glide ?path)s?",
    re.IGNORECASE,
)
_HEADING = re.compile(r"[^\W\d]{3}:? \w")
_LIGHT_AEROWAY = re.compile(r"navigationaid|papi|vasi|.*light.*", re.IGNORECASE)
_REMOVED_STATUSES = ("removed", "decommissioned", "retired", "disposed", "abandoned", "deleted")
_LAYER_HEADERS = ("layer", "category", "class", "assettype", "assetclass", "featuretype")


@cache
def find_lighting_system(kind: str) -> str | None:
    """Return the LightingSystem that `kind` names, APPROACH, or None."""
    words = re.findall(r"[^\W_]+", kind.casefold().replace("c/l", "cl"))
    return _SYSTEMS_BY_KEY.get(normalize_key("".join(_WORD_REPLACEMENTS.get(word, word) for word in words)))


def select_light_rows(table: Table, mapping: ColumnMapping) -> tuple[list[Row], Counter[str]]:
    """Return the rows that are not marked as another kind of object, and the count of each such kind."""
    keys = list(map(normalize_key, table.headers))
    kind_columns = filter(None, map(mapping.find_column, ("lighting_system", "type")))
    kind_indices = [column.index for column in kind_columns]
    kind_indices += [index for index, key in enumerate(keys) if key in _LAYER_HEADERS]
    aeroway_index = keys.index("aeroway") if "aeroway" in keys else None
    status_index = _find_status_index(table)

    light_rows, skipped_counts = [], Counter[str]()
    for row in table.rows:
        aeroway = None if aeroway_index is None else str(row.cells[aeroway_index])
        kinds = (str(row.cells[index]) for index in kind_indices)
        if name := _describe_non_asset(row, status_index) or _find_non_light_name(aeroway, *kinds):
            skipped_counts[name] += 1
        else:
            light_rows.append(row)
    return light_rows, skipped_counts


def list_removed_codes(table: Table, mapping: ColumnMapping) -> set[str]:
    """Return the case-folded codes of the rows whose status says that they are out of service."""
    column, status_index = mapping.find_column("code"), _find_status_index(table)
    if column is None or status_index is None:
        return set()
    removed_rows = (row for row in table.rows if str(row.cells[status_index]).casefold() in _REMOVED_STATUSES)
    return {str(row.cells[column.index]).casefold() for row in removed_rows}


def _find_status_index(table: Table) -> int | None:
    return next((index for index, name in enumerate(table.headers) if normalize_key(name) == "status"), None)


def _describe_non_asset(row: Row, status_index: int | None) -> str | None:
    """Describe a row that is a removed asset, or only a heading or note of several words."""
    if status_index is not None and str(row.cells[status_index]).casefold() in _REMOVED_STATUSES:
        return f"status {row.cells[status_index]!r}"
    if row.cells.count("") == len(row.cells) - 1:
        text = "".join(map(str, row.cells))
        if _HEADING.search(text):
            return f"text {text[:60]!r}"
    return None


@cache
def _find_non_light_name(aeroway: str | None, *kinds: str) -> str | None:
    """`aeroway` is OpenStreetMap's tag, or None if the file has no such column."""
    if any(map(find_lighting_system, kinds)):
        return None
    if aeroway is not None and not _LIGHT_AEROWAY.fullmatch(aeroway):
        return repr(aeroway) if aeroway else "no aeroway tag"
    return next((repr(kind) for kind in kinds if _NON_LIGHT_NAME.fullmatch(kind)), None)
