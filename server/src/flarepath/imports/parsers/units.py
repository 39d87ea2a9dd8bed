"""Units of torque and luminous intensity, as headers and cells spell them."""

import re
from collections.abc import Sequence
from typing import NamedTuple

from flarepath.imports.options import TorqueUnit


class Unit(NamedTuple):
    """Multiplying a value in this unit by `factor` gives N·m or cd."""

    symbol: str
    factor: float
    pattern: re.Pattern[str]


def _create_unit(symbol: str, factor: float, *spellings: str) -> Unit:
    """A space in one of the regular expressions `spellings` matches any separator, or none."""
    alternatives = "|".join(spellings).replace(" ", r"[\s·⋅•*._/-]{0,3}")
    # A unit starts a word, or a camel-case part of one as in "torqueNm".
    return Unit(
        symbol,
        factor,
        re.compile(rf"(?:(?<![A-Za-z])|(?<=[a-z]{{3}})(?=[A-Z]))(?i:{alternatives})(?![A-Za-z])\.?"),
    )


_POUND, _FOOT, _INCH = "(?:lb[fs]?|pounds?)", "(?:ft|foot|feet)", "(?:in|inch|inches)"

TORQUE_UNITS_BY_OPTION = {
    TorqueUnit.NM: _create_unit("N·m", 1, "n m", "newton met(?:re|er)s?"),
    TorqueUnit.LBF_FT: _create_unit("lbf·ft", 1.3558179483, f"{_POUND} {_FOOT}", f"{_FOOT} {_POUND}"),
    TorqueUnit.LBF_IN: _create_unit("lbf·in", 0.1129848290, f"{_POUND} {_INCH}", f"{_INCH} {_POUND}"),
}
TORQUE_UNITS = (
    *TORQUE_UNITS_BY_OPTION.values(),
    _create_unit("daN·m", 10, "dan m", "m dan"),
    _create_unit("N·cm", 0.01, "n cm"),
    _create_unit("kgf·m", 9.80665, "kgf? m"),
    _create_unit("kgf·cm", 0.0980665, "kgf? cm"),
)
INTENSITY_UNITS = (_create_unit("cd", 1, "cd", "candelas?"), _create_unit("kcd", 1000, "kcd"))


def split_unit(text: str, units: Sequence[Unit]) -> tuple[str, Unit | None]:
    """Return `text` without the first of `units` that it names, and that unit."""
    for unit in units:
        if match := unit.pattern.search(text):
            return (text[: match.start()] + text[match.end() :]).strip(), unit
    return text, None


def is_unit(text: str) -> bool:
    """Return whether `text` is only a unit, as in a row of units under a header."""
    remainder, unit = split_unit(text, TORQUE_UNITS + INTENSITY_UNITS)
    return remainder.strip("()[] ").lower() in (("",) if unit else ("°", "deg", "degrees", "m"))
