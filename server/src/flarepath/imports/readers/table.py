"""The format-independent result of a reader."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from flarepath.errors import CommandError

HEADER_SEARCH_ROW_COUNT = 50

_TOTAL_LABEL = re.compile(r"(grand |sub-?)?totals?:?", re.IGNORECASE)

# Returns how many of the given cells are recognised as column headers.
HeaderCounter = Callable[[list[str]], int]


class Row(NamedTuple):
    """`number` is the row number that a spreadsheet shows."""

    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """Every row has at least as many cells as there are headers."""

    headers: list[str]
    rows: list[Row]


def get_header_score(cells: list[str], count_headers: HeaderCounter) -> tuple[int, int]:
    """Return a sort key that is highest for the most plausible header row."""
    return count_headers(cells), sum(any(map(str.isalpha, cell)) for cell in cells)


def create_table(cell_rows: Iterable[list[str]], count_headers: HeaderCounter) -> Table:
    """Trim the cells, and drop empty rows, title rows, total rows and repetitions of the header."""
    all_rows = (Row(number, list(map(str.strip, cells))) for number, cells in enumerate(cell_rows, start=1))
    rows = [row for row in all_rows if any(row.cells)]
    if not rows:
        raise CommandError("the file is empty")
    header_number, headers = max(
        islice(rows, HEADER_SEARCH_ROW_COUNT), key=lambda row: get_header_score(row.cells, count_headers)
    )
    data_rows = [
        row for row in rows if row.number > header_number and row.cells != headers and not _is_total_row(row)
    ]
    for row in data_rows:
        row.cells.extend([""] * (len(headers) - len(row.cells)))
    return Table(headers, data_rows)


def _is_total_row(row: Row) -> bool:
    return _TOTAL_LABEL.fullmatch(next(filter(None, row.cells))) is not None
