"""Converts the cells of a table to typed values, one column at a time."""

from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from flarepath.errors import CommandError
from flarepath.imports.columns import Column, Field
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.options import ImportOptions
from flarepath.imports.parsers.column import ColumnContext
from flarepath.imports.readers.table import Table

SAMPLE_ROW_COUNT = 1000
MAX_QUOTED_LENGTH = 60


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
    _check_cell_counts(table)
    table_sample = {row.cells[column.index] for row in table.rows[:SAMPLE_ROW_COUNT] for column in columns}
    parsed_rows = [ParsedRow(row.number, {}) for row in table.rows]
    problems = []
    for column in columns:
        texts = [row.cells[column.index] for row in table.rows]
        context = ColumnContext(set(texts), table_sample, options, time_zone)
        values, causes = _parse_distinct_texts(column.field, context)
        for row, text in zip(parsed_rows, texts, strict=True):
            if text in causes:
                problems.append(Problem(row.number, causes[text], column.header))
            else:
                row.values[column.field.key] = values[text]
    raise_on_problems(problems)
    return parsed_rows


def _check_cell_counts(table: Table) -> None:
    """Refuse rows whose cells are shifted. A trailing separator is accepted if every row has one."""
    header_count = len(table.headers)
    min_cell_count = min(len(row.cells) for row in table.rows)
    shifted_rows = [
        row for row in table.rows if len(row.cells) > min_cell_count or any(row.cells[header_count:])
    ]
    cause = f"has more cells than the header's {header_count}: quote values that contain the separator"
    raise_on_problems([Problem(row.number, cause) for row in shifted_rows])


def _parse_distinct_texts(field: Field, context: ColumnContext) -> tuple[dict[str, object], dict[str, str]]:
    """Return the value of each valid text and the error cause of each invalid one."""
    parse_cell = field.create_parser(context)
    values, causes = {}, {}
    for text in context.texts:
        if text.casefold() not in field.empty_markers:
            try:
                values[text] = parse_cell(text)
            except ValueError as error:
                causes[text] = f"{text[:MAX_QUOTED_LENGTH]!r} {error}"
        elif field.is_required:
            causes[text] = "a value is required"
        else:
            values[text] = field.default
    return values, causes
