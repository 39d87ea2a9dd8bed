"""Numbers with a decimal point or comma, optional digit grouping and an optional unit."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache

from flarepath.imports.options import DecimalSeparator
from flarepath.imports.parsers.column import CellParser, ColumnContext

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
    """An inclusive range. `unit_pattern` is a regular expression for the unit that may follow a value."""

    minimum: float
    maximum: float
    unit_pattern: str = ""
    is_integer: bool = False

    def create_parser(self, context: ColumnContext) -> CellParser:
        unit_suffix = re.compile(rf"(?:{self.unit_pattern})$", re.IGNORECASE)

        def remove_unit(text: str) -> str:
            return unit_suffix.sub("", text).rstrip()

        @cache
        def get_separator() -> DecimalSeparator | None:
            return context.options.decimal_separator or _infer_separator(map(remove_unit, context.texts))

        @cache
        def get_table_separator() -> DecimalSeparator | None:
            return _infer_separator(context.table_sample)

        def parse_number(text: str) -> float:
            candidates = self._get_valid_candidates(remove_unit(text))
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

    def _get_valid_candidates(self, text: str) -> dict[DecimalSeparator, float]:
        candidates = _get_candidates(text)
        if not candidates:
            raise ValueError("is not a number")
        valid_candidates = {
            separator: int(value) if self.is_integer else value
            for separator, value in candidates.items()
            if self.minimum <= value <= self.maximum and (value.is_integer() or not self.is_integer)
        }
        if not valid_candidates:
            kind = "a whole number" if self.is_integer else "a number"
            raise ValueError(f"is not {kind} from {self.minimum:,} to {self.maximum:,}")
        return valid_candidates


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
