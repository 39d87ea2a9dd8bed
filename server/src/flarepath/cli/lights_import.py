from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.import_options import (
    ColumnOption,
    CrsOption,
    DateOrderOption,
    DecimalSeparatorOption,
    DryRunOption,
    SheetOption,
    parse_column_assignments,
    print_mapping,
    print_notices,
)
from flarepath.cli.parameters import EncodingOption, IcaoOption, TenantIdOption
from flarepath.imports.errors import format_counts, format_list
from flarepath.imports.options import ImportOptions, TorqueUnit

if TYPE_CHECKING:
    from flarepath.imports.register.service import RegisterSummary


def import_lights(
    path: Annotated[
        Path, typer.Argument(metavar="FILE", exists=True, dir_okay=False, help="A CSV, XLSX or GeoJSON file.")
    ],
    icao: IcaoOption,
    is_dry_run: DryRunOption = False,
    column_assignments: ColumnOption = None,
    sheet_title: SheetOption = None,
    crs: CrsOption = None,
    torque_unit: Annotated[
        TorqueUnit | None, typer.Option(case_sensitive=False, help="For torques that name no unit.")
    ] = None,
    date_order: DateOrderOption = None,
    decimal_separator: DecimalSeparatorOption = None,
    encoding: EncodingOption = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Add and update lights from a register. If any row is invalid, nothing changes."""
    # Deferred, so that other commands start without loading the geometry libraries.
    from flarepath.imports.register.service import import_register

    options = ImportOptions(
        encoding=encoding,
        sheet_title=sheet_title,
        crs=crs,
        torque_unit=torque_unit,
        date_order=date_order,
        decimal_separator=decimal_separator,
        column_overrides=parse_column_assignments(column_assignments),
    )
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        summary = import_register(session, airport=airport, path=path, options=options, is_dry_run=is_dry_run)
    _print_summary(summary)
    print_notices(summary.warnings, is_dry_run=is_dry_run)


def _print_summary(summary: "RegisterSummary") -> None:
    register, changes = summary.register, summary.changes
    if register.sheet_title:
        typer.echo(f"Sheet: {register.sheet_title}")
    print_mapping(register.mapping)
    if register.skipped_counts:
        typer.echo(
            format_list("Skipped, as they are not lights in service:", format_counts(register.skipped_counts))
        )
    typer.echo(f"Centre: {summary.center}")
    typer.echo(
        f"Lights: {len(changes.added_lights):,} added, {len(changes.changed_lights):,} changed, "
        f"{changes.unchanged_count:,} unchanged"
    )
    optional_counts = {
        "Codes generated": summary.generated_code_count,
        "Lights whose recorded work was kept in place of the file's values": changes.superseded_count,
        "Lights not in the file, left as they are": len(changes.unlisted_lights),
    }
    for label, count in optional_counts.items():
        if count:
            typer.echo(f"{label}: {count:,}")
