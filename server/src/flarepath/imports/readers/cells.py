"""Cells that a file stores as numbers or dates."""

import re
from functools import cache, lru_cache
from typing import NamedTuple

# A spreadsheet keeps 15 significant digits.
MAX_EXACT_INTEGER = 10**15 - 1

_LITERAL = r'(?:"[^"]*"|\\.|[ -])*'
_SIMPLE_NUMBER_FORMAT = re.compile(rf"({_LITERAL})(?:General|[#,]*(0*)(?:\.(0*)#*)?)({_LITERAL})")


class TypedCell(NamedTuple):
    """`value` has an unambiguous notation. `text` is what a text field reads, or None if that is lost."""

    value: str
    text: str | None

    def __str__(self) -> str:
        return self.text or self.value


Cell = str | TypedCell


@lru_cache(maxsize=16_384)
def create_number_cell(number: float, number_format: str = "General") -> Cell:
    """Apply the zeros and literals of a format such as "SN-"0000, which can be part of a code, or a unit."""
    if number_format.endswith("%"):
        return f"{number:%}"
    prefix, digit_count, decimal_count, suffix = _parse_number_format(number_format)
    is_exact_integer = number.is_integer() and abs(number) <= MAX_EXACT_INTEGER
    # Scientific notation cannot be mistaken for digit grouping.
    value = str(int(number)) if is_exact_integer else f"{number:.16e}"
    digits = f"{number:.{decimal_count}f}" if decimal_count else f"{number:.15g}"
    text = prefix + digits.zfill(digit_count) + suffix
    if text == value:
        return text
    return TypedCell(value + suffix.rstrip(), text if abs(number) <= MAX_EXACT_INTEGER else None)


@cache
def _parse_number_format(number_format: str) -> tuple[str, int, int, str]:
    """Return the prefix, the minimum numbers of integer digits and decimals, and the suffix."""
    match = _SIMPLE_NUMBER_FORMAT.fullmatch(number_format.partition(";")[0])
    if not match:
        return "", 0, 0, ""
    prefix, zeros, decimals, suffix = (re.sub(r'["\\]', "", part) for part in match.groups(""))
    return prefix, len(zeros), len(decimals), suffix
