from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.parameters import EncodingOption, IcaoOption, TenantIdOption
from flarepath.errors import CommandError
from flarepath.imports.errors import format_list
from flarepath.imports.options import DateOrder, DecimalSeparator, ImportOptions

if TYPE_CHECKING:
    from flarepath.imports.register.service import RegisterSummary

app = typer.Typer(help="Manage an airport's light register.", no_args_is_help=True)


@app.command("import")
def import_lights(
    path: Annotated[Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False, help="A CSV file.")],
    icao: IcaoOption,
    column_assignments: Annotated[
        list[str] | None,
        typer.Option("--column", metavar="FIELD=HEADER", help="Read FIELD from this column. Repeatable."),
    ] = None,
    date_order: Annotated[DateOrder | None, typer.Option(help="How to read dates like 01/02/2024.")] = None,
    decimal_separator: Annotated[
        DecimalSeparator | None, typer.Option(help="How to read numbers like 2.500.")
    ] = None,
    encoding: EncodingOption = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Add and update lights from a register. If any row is invalid, nothing changes."""
    # Deferred, so that other commands start without loading the geometry libraries.
    from flarepath.imports.register.service import import_register

    options = ImportOptions(
        encoding=encoding,
        date_order=date_order,
        decimal_separator=decimal_separator,
        column_overrides=dict(map(_parse_column_assignment, column_assignments or [])),
    )
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        summary = import_register(session, airport=airport, path=path, options=options)
    _print_summary(summary)
    _print_warnings(summary)


def _parse_column_assignment(assignment: str) -> tuple[str, str]:
    field_name, separator, header = assignment.partition("=")
    if not separator:
        raise CommandError(f"--column expects FIELD=HEADER, got {assignment!r}")
    return field_name.strip(), header.strip()


def _print_summary(summary: "RegisterSummary") -> None:
    descriptions = [
        column.header if column.header == column.field.name else f"{column.header!r} as {column.field.name}"
        for column in summary.mapping.columns
    ]
    typer.echo(f"Columns read: {', '.join(descriptions)}")
    if summary.mapping.ignored_headers:
        typer.echo(f"Columns ignored: {', '.join(map(repr, summary.mapping.ignored_headers))}")
    typer.echo(
        f"Lights: {summary.added_count:,} added, {summary.changed_count:,} changed, "
        f"{summary.unchanged_count:,} unchanged"
    )
    if summary.generated_code_count:
        typer.echo(f"Codes generated: {summary.generated_code_count:,}")
    if summary.unlisted_count:
        typer.echo(f"Lights not in the file, left as they are: {summary.unlisted_count:,}")


def _print_warnings(summary: "RegisterSummary") -> None:
    if summary.unresolved_kinds:
        items = [f"{kind!r}: {row_count:,}" for kind, row_count in summary.unresolved_kinds.most_common()]
        typer.echo(format_list("Warning: lights of these kinds have no lighting system:", items))
    if summary.outliers:
        items = [
            f"row {item.row_number}, {item.code}: {item.distance_km:,.1f} km" for item in summary.outliers
        ]
        typer.echo(format_list("Warning: these lights were imported, but are far from the rest:", items))
