"""Compares the rows of a register with the stored lights."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from itertools import permutations
from typing import Any
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel

from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.register.reader import Register

LightValues = dict[str, Any]

# Derived columns that records can set. Each has a counterpart with the prefix "register_". A pair is a
# date and the value measured then.
DERIVED_KEY_GROUPS = (
    ("serial",),
    ("torque_never",),
    ("last_inspected_at",),
    ("last_torque_at", "last_torque_nm"),
    ("photometric_date", "last_intensity_cd"),
)
# A spreadsheet may drop the seconds of an exported time.
TIME_TOLERANCE = timedelta(minutes=1)


@dataclass
class RegisterChanges:
    added_lights: list[LightValues] = field(default_factory=list)
    # The stored values and the new ones.
    changed_lights: list[tuple[LightValues, LightValues]] = field(default_factory=list)
    unchanged_count: int = 0
    # Lights that keep a recorded value in place of the file's.
    superseded_count: int = 0
    decommissioned_codes: list[str] = field(default_factory=list)
    # Lights in service that the file does not list.
    unlisted_lights: list[LightValues] = field(default_factory=list)


def find_changes(
    register: Register, stored_lights: list[LightValues], *, time_zone: ZoneInfo
) -> RegisterChanges:
    changes, problems = RegisterChanges(), []
    stored_by_code = {light["code"]: light for light in stored_lights}
    for number, values in register.rows:
        stored = stored_by_code.pop(values["code"], None)
        if stored is None:
            changes.added_lights.append(values)
            continue
        if stored["decommissioned_at"]:
            changes.decommissioned_codes.append(stored["code"])
        changes.superseded_count += _discard_recorded_values(values, stored, time_zone)
        if values.items() <= stored.items():
            changes.unchanged_count += 1
        else:
            changes.changed_lights.append((stored, values))
            problems += [Problem(number, cause) for cause in _find_incomplete_pairs(values, stored)]
    raise_on_problems(problems, item_name=register.item_name)
    changes.unlisted_lights = [light for light in stored_by_code.values() if not light["decommissioned_at"]]
    return changes


def _discard_recorded_values(values: LightValues, stored: LightValues, time_zone: ZoneInfo) -> bool:
    """Remove the values that repeat the light's state or that a record supersedes.

    An exported record thus never becomes a register value. Return whether any was superseded.
    """
    has_superseded_value = False
    for group in DERIVED_KEY_GROUPS:
        keys = [key for key in group if f"register_{key}" in values]
        is_current = all(_is_same_value(values[f"register_{key}"], stored[key], time_zone) for key in keys)
        if is_current or _is_superseded(group, values, stored):
            has_superseded_value |= not is_current
            for key in keys:
                del values[f"register_{key}"]
    return has_superseded_value


def _is_same_value(first: object, second: object, time_zone: ZoneInfo) -> bool:
    if first != second and isinstance(first, datetime) and isinstance(second, datetime):
        # Times in one zone subtract by their clock readings, which is all that a workbook stores.
        return abs(first.astimezone(time_zone) - second.astimezone(time_zone)) < TIME_TOLERANCE
    return first == second


def _is_superseded(group: tuple[str, ...], values: LightValues, stored: LightValues) -> bool:
    is_recorded = any(stored[key] != stored[f"register_{key}"] for key in group)
    # A lifted exemption can equal the register's value.
    is_recorded |= "torque_never" in group and stored["has_exemption"]
    file_value, current_value = values.get(f"register_{group[0]}"), stored[group[0]]
    return is_recorded and not (isinstance(file_value, date) and file_value > current_value)


def _find_incomplete_pairs(values: LightValues, stored: LightValues) -> Iterator[str]:
    """Yield a cause for each change that would attribute a stored measurement to another date."""
    for group in DERIVED_KEY_GROUPS:
        for key, partner_key in permutations(group, 2):
            is_changed = values.get(f"register_{key}") not in (None, stored[f"register_{key}"])
            has_partner = stored[partner_key] is not None or stored[f"register_{partner_key}"] is not None
            if is_changed and has_partner and f"register_{partner_key}" not in values:
                yield f"{to_camel(key)} changes, so add a {to_camel(partner_key)} column, even if empty"
