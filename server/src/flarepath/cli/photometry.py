from pathlib import Path
from typing import Annotated

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.import_options import (
    ColumnOption,
    DateOrderOption,
    DecimalSeparatorOption,
    DryRunOption,
    SheetOption,
    parse_column_assignments,
    print_mapping,
    print_notices,
)
from flarepath.cli.parameters import EncodingOption, IcaoOption, TenantIdOption
from flarepath.imports.options import ImportOptions

app = typer.Typer(help="Manage the measured intensities of an airport's lights.", no_args_is_help=True)


@app.command("import")
def import_readings(
    paths: Annotated[
        list[Path], typer.Argument(metavar="FILE...", exists=True, dir_okay=False, help="CSV or XLSX files.")
    ],
    icao: IcaoOption,
    is_dry_run: DryRunOption = False,
    column_assignments: ColumnOption = None,
    sheet_title: SheetOption = None,
    date_order: DateOrderOption = None,
    decimal_separator: DecimalSeparatorOption = None,
    encoding: EncodingOption = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Add readings with a code, candela and date. A light's newest reading sets its result."""
    # Deferred, so that other commands start without loading the spreadsheet and geometry libraries.
    from flarepath.imports.photometry import import_photometry

    options = ImportOptions(
        encoding=encoding,
        sheet_title=sheet_title,
        date_order=date_order,
        decimal_separator=decimal_separator,
        column_overrides=parse_column_assignments(column_assignments),
    )
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        summary = import_photometry(session, airport=airport, paths=paths, options=options)
        if is_dry_run:
            session.rollback()
    for mapping in summary.mappings:
        print_mapping(mapping)
    typer.echo(f"Readings: {summary.added_count:,} added, {summary.repeated_count:,} already stored")
    print_notices(summary.warnings, is_dry_run=is_dry_run)
