"""The format-independent result of a reader."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import zip_longest
from typing import NamedTuple

from flarepath.errors import CommandError
from flarepath.imports.columns import HeaderMatcher
from flarepath.imports.limits import check_table_size
from flarepath.imports.parsers.units import is_unit
from flarepath.imports.readers.cells import Cell

HEADER_SEARCH_ROW_COUNT = 50

_TOTAL_LABEL = re.compile(r"sub-?total.*|(.* )?totals?( lights)?(:.*)?", re.IGNORECASE)


class Row(NamedTuple):
    """`number` is the row number that a spreadsheet shows, or a feature's position in its file."""

    number: int
    cells: list[Cell]


@dataclass(frozen=True)
class Table:
    """Every row has at least as many cells as there are headers."""

    headers: list[str]
    rows: list[Row]
    sheet_title: str | None = None
    # True if the rows are point features. The first two columns are then WGS 84 longitude and latitude.
    has_geometry: bool = False
    # The number of items that the reader left out, by description.
    skipped_counts: Counter[str] = field(default_factory=Counter)

    @property
    def item_name(self) -> str:
        return "feature" if self.has_geometry else "row"


def get_header_score(cells: Sequence[Cell], matcher: HeaderMatcher) -> tuple[bool, int, int]:
    """Return a sort key that is highest for the most plausible header row."""
    headers = list(map(str, cells))
    word_count = sum(any(map(str.isalpha, header)) for header in headers)
    field_count = matcher.count_fields(headers)
    return field_count > 0 and matcher.has_required_fields(headers), field_count, word_count


def collect_rows(numbered_rows: Iterable[tuple[int, list[Cell]]]) -> list[Row]:
    """Drop the empty rows, and enforce the size limits. The cells must be trimmed."""
    rows, cell_count = [], 0
    for number, cells in numbered_rows:
        if cells.count("") < len(cells):
            rows.append(Row(number, cells))
            cell_count += len(cells)
            check_table_size(len(rows) - 1, cell_count)
    return rows


def create_table(rows: list[Row], matcher: HeaderMatcher) -> Table:
    """Find the header, and drop title rows, total rows and repetitions of the header."""
    if not rows:
        raise CommandError("the file is empty")
    indices = range(min(len(rows), HEADER_SEARCH_ROW_COUNT))
    header_index = max(indices, key=lambda index: get_header_score(rows[index].cells, matcher))
    headers, header_rows = _read_headers(rows, header_index, matcher)
    header_cells = [row.cells for row in header_rows]
    data_rows = [
        row for row in rows[header_index:] if row.cells not in header_cells and not _is_total_row(row)
    ]
    check_table_size(len(data_rows), len(data_rows) * len(headers))
    for row in data_rows:
        row.cells.extend([""] * (len(headers) - len(row.cells)))
    return Table(headers, data_rows)


def _read_headers(rows: list[Row], index: int, matcher: HeaderMatcher) -> tuple[list[str], list[Row]]:
    """Return the headers and their rows, which may include group names above or units below `index`."""
    headers, header_rows = list(map(str, rows[index].cells)), [rows[index]]
    if index > 0:
        combined = _combine_headers(list(map(str, rows[index - 1].cells)), headers, matcher)
        if matcher.count_fields(combined) > matcher.count_fields(headers):
            headers = combined
            header_rows.append(rows[index - 1])
    if index + 1 < len(rows):
        lower = list(map(str, rows[index + 1].cells))
        combined = _combine_headers(headers, lower, matcher)
        adds_fields = matcher.count_fields(combined) > matcher.count_fields(headers)
        if (adds_fields or any(map(is_unit, lower))) and not any(map(str.isdigit, "".join(lower))):
            headers = combined
            header_rows.append(rows[index + 1])
    return headers, header_rows


def _combine_headers(upper_row: list[str], lower_row: list[str], matcher: HeaderMatcher) -> list[str]:
    """Join two header rows. A name in `upper_row` may apply to the empty cells on its right."""
    headers, group = [], ""
    for upper, lower in zip_longest(upper_row, lower_row, fillvalue=""):
        group = upper or group
        candidates = (
            [f"{group} {lower}", f"{lower} {group}", f"{group.partition('(')[0]} {lower}", lower]
            if lower
            else []
        )
        matches = (candidate for candidate in candidates if matcher.count_fields([candidate]))
        headers.append(next(matches, f"{upper} {lower}").strip())
    return headers


def _is_total_row(row: Row) -> bool:
    return _TOTAL_LABEL.fullmatch(str(next(filter(None, row.cells), ""))) is not None
