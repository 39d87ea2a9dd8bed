"""Findings that do not stop a register import."""

from collections.abc import Iterator

from flarepath.imports.errors import format_counts, format_list
from flarepath.imports.register.changes import RegisterChanges
from flarepath.imports.register.positions import Position, get_distance_km, get_position
from flarepath.imports.register.reader import Register

# The approach lights of the largest airports end about 6 km from the median position.
OUTLIER_DISTANCE_KM = 8
# More than a new survey would move a light.
MOVE_DISTANCE_KM = 0.025


def list_warnings(
    register: Register, changes: RegisterChanges, center: Position, recoded_lights: list[str]
) -> list[str]:
    unlisted_codes = (light["code"] for light in changes.unlisted_lights)
    removed_codes = [code for code in unlisted_codes if code.casefold() in register.removed_codes]
    items_by_heading = {
        "lights of these kinds have no lighting system:": format_counts(register.unresolved_kind_counts),
        "these lights are far from the rest:": list(_describe_outliers(register, center)),
        "these lights move, so check that their codes are right:": list(_describe_moves(changes)),
        "these new lights are at the positions of lights that the file omits:": recoded_lights,
        "these are marked as removed, but stay in service until `lights decommission`:": removed_codes,
        "these lights stay decommissioned (see `lights recommission`):": changes.decommissioned_codes,
    }
    warnings = [format_list(heading, items) for heading, items in items_by_heading.items() if items]
    position_count = len({get_position(row.values) for row in register.rows})
    if 2 * position_count < len(register.rows):
        warnings.append("most lights share their position with others, so the coordinates may be rounded")
    return warnings


def _describe_outliers(register: Register, center: Position) -> Iterator[str]:
    for number, values in register.rows:
        if (distance_km := get_distance_km(get_position(values), center)) > OUTLIER_DISTANCE_KM:
            yield f"{register.item_name} {number}, {values['code']}: {distance_km:,.1f} km"


def _describe_moves(changes: RegisterChanges) -> Iterator[str]:
    for stored, values in changes.changed_lights:
        if (distance_km := get_distance_km(get_position(stored), get_position(values))) > MOVE_DISTANCE_KM:
            yield f"{values['code']}: {distance_km * 1000:,.0f} m"
