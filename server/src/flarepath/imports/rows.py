"""Converts the cells of a table to typed values, one column at a time."""

import re
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from flarepath.errors import CommandError
from flarepath.imports.columns import Column, Field
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.options import ImportOptions
from flarepath.imports.parsers.column import CellParser, ColumnContext
from flarepath.imports.parsers.text import parse_text
from flarepath.imports.progress import track_progress
from flarepath.imports.readers.cells import Cell, TypedCell
from flarepath.imports.readers.table import Table

SAMPLE_ROW_COUNT = 1000
MAX_QUOTED_LENGTH = 60

_EMPTY_MARKERS = {"", "-", "--", "–", "—", "n/a", "#n/a", "nan", "null", "<null>", "none"}
# These can be real values of a text field: NA is a valid name for a taxiway.
_NON_TEXT_EMPTY_MARKERS = {"na", "?", "unknown", "tbc", "tbd"}
_DITTO_MARKS = {'"', "”", "〃", "ditto"}
_SPREADSHEET_ERROR = re.compile(r"#[A-Z/0]+[!?]|#{3,}")


class ParsedRow(NamedTuple):
    """`values` is indexed by `Field.key`, and has no entry for a field whose column is absent."""

    number: int
    values: dict[str, Any]


def parse_rows(
    table: Table, columns: list[Column], *, options: ImportOptions, time_zone: ZoneInfo
) -> list[ParsedRow]:
    """Parse every mapped cell, or raise a CommandError that lists the invalid ones."""
    if not table.rows:
        raise CommandError("the file has no rows below its header")
    table_sample = _select_texts(
        {row.cells[column.index] for row in table.rows[:SAMPLE_ROW_COUNT] for column in columns}
    )
    value_columns = []
    problems: list[Problem] = []
    for column in track_progress(columns, "Checking"):
        cells = [row.cells[column.index] for row in table.rows]
        distinct_cells = set(cells)
        typed_values = [cell.value for cell in distinct_cells if isinstance(cell, TypedCell)]
        context = ColumnContext(
            _select_texts(distinct_cells), typed_values, table_sample, column.unit, options, time_zone
        )
        values, causes = _parse_distinct_cells(distinct_cells, column.field, context)
        value_columns.append(list(map(values.get, cells)))
        if causes:
            numbered_cells = zip((row.number for row in table.rows), cells, strict=True)
            problems += (
                Problem(number, causes[cell], column.header)
                for number, cell in numbered_cells
                if cell in causes
            )
    raise_on_problems(problems, item_name=table.item_name)
    keys = [column.field.key for column in columns]
    return [
        ParsedRow(row.number, dict(zip(keys, row_values, strict=True)))
        for row, *row_values in zip(table.rows, *value_columns, strict=True)
    ]


def _select_texts(cells: set[Cell]) -> list[str]:
    return [cell for cell in cells if isinstance(cell, str)]


def _parse_distinct_cells(
    cells: set[Cell], field: Field, context: ColumnContext
) -> tuple[dict[Cell, object], dict[Cell, str]]:
    """Return the value of each valid cell and the error cause of each invalid one."""
    parse_value = field.create_parser(context) if field.create_parser else None
    trusted_texts = context.options.trusted_texts.get(field.name, ())
    values, causes = {}, {}
    for cell in cells:
        try:
            value = cell if cell in trusted_texts else _parse_cell(cell, parse_value)
        except ValueError as error:
            causes[cell] = f"{str(cell)[:MAX_QUOTED_LENGTH]!r} {error}"
            continue
        if value is None and field.is_required:
            causes[cell] = "a value is required"
        values[cell] = field.default if value is None else value
    return values, causes


def _parse_cell(cell: Cell, parse_value: CellParser | None) -> object:
    if isinstance(cell, TypedCell):
        if parse_value:
            return parse_value(cell.value)
        if cell.text is None:
            raise ValueError("was made a date or rounded by a spreadsheet: format it as text and retype it")
        return parse_text(cell.text)
    if cell in _DITTO_MARKS:
        raise ValueError("is a ditto mark: repeat the value")
    if _SPREADSHEET_ERROR.fullmatch(cell):
        raise ValueError("is a formula without a valid result: correct it and save the file")
    marker = cell.casefold()
    if marker in _EMPTY_MARKERS or (parse_value and marker in _NON_TEXT_EMPTY_MARKERS):
        return None
    return (parse_value or parse_text)(cell)
