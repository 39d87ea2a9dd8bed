"""Numbers with a decimal point or comma, optional digit grouping and an optional unit."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache

from flarepath.actions.torque import MAX_TORQUE_NM
from flarepath.imports.options import DecimalSeparator
from flarepath.imports.parsers.column import CellParser, ColumnContext
from flarepath.imports.parsers.units import (
    INTENSITY_UNITS,
    TORQUE_UNITS,
    TORQUE_UNITS_BY_OPTION,
    Unit,
    split_unit,
)

CONVERTED_DECIMALS = 3

_NUMBER_TEMPLATE = (
    r"(?=.*\d)(?P<sign>[+-]?)(?P<integer>\d*|[1-9]\d{{0,2}}(?:[{group}\s'\u2019]\d{{3}})+)"
    r"(?:[{decimal}](?P<fraction>\d*))?(?P<exponent>(?<=\d)[eE][+-]?\d+)?"
)
_NUMBER_PATTERNS = {
    DecimalSeparator.POINT: re.compile(_NUMBER_TEMPLATE.format(decimal=".", group=",")),
    DecimalSeparator.COMMA: re.compile(_NUMBER_TEMPLATE.format(decimal=",", group=".")),
}


@dataclass(frozen=True)
class NumberFormat:
    """An inclusive range, which applies after a value in one of `units` is converted."""

    minimum: float
    maximum: float
    units: Sequence[Unit] = ()
    is_integer: bool = False

    def create_parser(self, context: ColumnContext, default_unit: Unit | None = None) -> CellParser:
        """A cell's unit takes precedence over the header's, and that over `default_unit`."""

        @cache
        def get_separator() -> DecimalSeparator | None:
            numbers = (split_unit(text, self.units)[0] for text in context.texts)
            return context.options.decimal_separator or _infer_separator(numbers)

        @cache
        def get_table_separator() -> DecimalSeparator | None:
            return _infer_separator(context.table_sample)

        def parse_number(text: str) -> float:
            number, cell_unit = split_unit(text, self.units)
            candidates = self._get_valid_candidates(number, cell_unit or context.header_unit or default_unit)
            low, high = min(candidates.values()), max(candidates.values())
            if low == high:
                return low
            if separator := get_separator():
                return candidates[separator]
            # Other columns can show that "2,500" has digit grouping, but not that "2.500" lacks it:
            # coordinates often keep a decimal point in a file that otherwise uses decimal commas.
            if (separator := get_table_separator()) and candidates[separator] == high:
                return high
            raise ValueError(f"could be {low:g} or {high:g}: pass --decimal-separator point or comma")

        return parse_number

    def _get_valid_candidates(self, text: str, unit: Unit | None) -> dict[DecimalSeparator, float]:
        candidates = _get_candidates(text)
        if not candidates:
            raise ValueError("is not a number")
        if self.units and unit is None:
            raise ValueError("has no unit: name one in the header, or pass --torque-unit")
        if unit and unit.factor != 1:
            candidates = {
                key: round(value * unit.factor, CONVERTED_DECIMALS) for key, value in candidates.items()
            }
        valid_candidates = {
            separator: int(value) if self.is_integer else value
            for separator, value in candidates.items()
            if self.minimum <= value <= self.maximum and (value.is_integer() or not self.is_integer)
        }
        if not valid_candidates:
            symbol = f" {self.units[0].symbol}" if self.units else ""
            kind = "a whole number" if self.is_integer else "a number"
            raise ValueError(f"is not {kind} from {self.minimum:,} to {self.maximum:,}{symbol}")
        return valid_candidates


def create_torque_parser(context: ColumnContext) -> CellParser:
    """Return a parser that gives N·m. No unit is assumed, because 185 is as plausible in lbf·in."""
    option = context.options.torque_unit
    default_unit = TORQUE_UNITS_BY_OPTION[option] if option else None
    parse_number = NumberFormat(0, MAX_TORQUE_NM, TORQUE_UNITS).create_parser(context, default_unit)

    def parse_torque(text: str) -> object:
        if torque_nm := parse_number(text):
            return torque_nm
        raise ValueError("is not greater than 0: leave the cell empty for no torque")

    return parse_torque


def create_intensity_parser(context: ColumnContext) -> CellParser:
    return NumberFormat(0, 1_000_000, INTENSITY_UNITS).create_parser(context, INTENSITY_UNITS[0])


def _get_candidates(text: str) -> dict[DecimalSeparator, float]:
    """Return the value of `text` under each decimal separator with which it is well-formed."""
    candidates = {}
    for separator, pattern in _NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(text.replace("\N{MINUS SIGN}", "-")):
            sign, integer, fraction, exponent = match.groups("")
            digits = "".join(filter(str.isdigit, integer))
            candidates[separator] = float(f"{sign}0{digits}.{fraction}{exponent}")
    return candidates


def _infer_separator(texts: Iterable[str]) -> DecimalSeparator | None:
    """Return the decimal separator on which all unambiguous numbers in `texts` agree."""
    separators = {next(iter(values)) for values in map(_get_candidates, texts) if len(values) == 1}
    return separators.pop() if len(separators) == 1 else None
