"""The options and output that the table imports share."""

from typing import Annotated

import typer

from flarepath.errors import CommandError
from flarepath.imports.columns import Column, ColumnMapping
from flarepath.imports.options import DateOrder, DecimalSeparator

DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the summary, but save nothing.")]
ColumnOption = Annotated[
    list[str] | None,
    typer.Option("--column", metavar="FIELD=HEADER", help="Read FIELD from this column. Repeatable."),
]
SheetOption = Annotated[str | None, typer.Option("--sheet", help="The sheet of a workbook to read.")]
CrsOption = Annotated[str | None, typer.Option(help="The coordinate system, if not WGS 84: EPSG:27700.")]
DateOrderOption = Annotated[
    DateOrder | None, typer.Option(case_sensitive=False, help="How to read dates like 01/02/2024.")
]
DecimalSeparatorOption = Annotated[
    DecimalSeparator | None, typer.Option(help="How to read numbers like 2.500.")
]


def parse_column_assignments(assignments: list[str] | None) -> dict[str, str]:
    headers_by_field_name = {}
    for assignment in assignments or []:
        field_name, separator, header = assignment.partition("=")
        if not separator:
            raise CommandError(f"--column expects FIELD=HEADER, got {assignment!r}")
        headers_by_field_name[field_name.strip()] = header.strip()
    return headers_by_field_name


def print_mapping(mapping: ColumnMapping) -> None:
    typer.echo(f"Columns read: {', '.join(map(_describe_column, mapping.columns))}")
    if mapping.ignored_headers:
        typer.echo(f"Columns ignored: {', '.join(map(repr, mapping.ignored_headers))}")


def print_notices(warnings: list[str], *, is_dry_run: bool) -> None:
    for warning in warnings:
        typer.echo(f"Warning: {warning}")
    if is_dry_run:
        typer.echo("Dry run: nothing was saved.")


def _describe_column(column: Column) -> str:
    if column.header == column.field.name:
        return column.header
    conversion = f" (converted from {column.unit.symbol})" if column.unit and column.unit.factor != 1 else ""
    return f"{column.header!r} as {column.field.name}{conversion}"
