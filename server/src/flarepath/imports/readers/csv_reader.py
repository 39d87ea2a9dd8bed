import csv
import sys
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import chain, islice
from pathlib import Path

from flarepath.errors import CommandError
from flarepath.imports.columns import HeaderMatcher
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.progress import track_progress
from flarepath.imports.readers.cells import Cell
from flarepath.imports.readers.table import (
    HEADER_SEARCH_ROW_COUNT,
    Table,
    collect_rows,
    create_table,
    get_header_score,
)
from flarepath.imports.readers.text import open_text
from flarepath.spreadsheets.csv_writer import unescape_formula

DELIMITERS = ",;\t|"
# Less than csv.field_size_limit(), so that reading a sample with the wrong delimiter cannot fail.
SAMPLE_LENGTH = 65_536


def read_csv(path: Path, *, encoding: str | None, matcher: HeaderMatcher) -> Table:
    with open_text(path, encoding=encoding) as file:
        first_lines = file.readlines(SAMPLE_LENGTH)
        delimiter = _select_delimiter("".join(first_lines)[:SAMPLE_LENGTH], matcher)
        cell_rows = track_progress(_read_cells(chain(first_lines, file), delimiter), "Reading")
        rows = collect_rows(enumerate(cell_rows, start=1))
    table = create_table(rows, matcher)
    _check_cell_counts(table)
    return table


def _select_delimiter(sample: str, matcher: HeaderMatcher) -> str:
    """Return the delimiter that yields the best header row. csv.Sniffer is misled by decimal commas."""

    def get_score(delimiter: str) -> tuple[int, ...]:
        rows = islice(csv.reader(StringIO(sample), delimiter=delimiter), HEADER_SEARCH_ROW_COUNT)
        return max((get_header_score(cells, matcher) for cells in rows), default=())

    return max(DELIMITERS, key=get_score)


def _read_cells(lines: Iterable[str], delimiter: str) -> Iterator[list[Cell]]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 1
    try:
        for cells in reader:
            if reader.line_num > row_number and _has_embedded_row(cells, delimiter):
                raise csv.Error("a quoted cell runs into the next row")
            # Interning makes equal texts share memory.
            yield [sys.intern((unescape_formula(cell) if "'" in cell else cell).strip()) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise CommandError(f"row {row_number} has an unbalanced quotation mark: {error}") from error


def _has_embedded_row(cells: list[str], delimiter: str) -> bool:
    return any("\n" in cell and cell.count(delimiter) >= max(len(cells) - 1, 2) for cell in cells)


def _check_cell_counts(table: Table) -> None:
    """Refuse rows whose cells may be shifted, even if the extra cells are empty."""
    header_count = len(table.headers)
    cause = f"has more cells than the header's {header_count}: remove or quote the extra separator"
    raise_on_problems([Problem(row.number, cause) for row in table.rows if len(row.cells) > header_count])
