from pathlib import Path
from typing import Annotated

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.import_options import CrsOption
from flarepath.cli.parameters import EncodingOption, IcaoOption, TenantIdOption

app = typer.Typer(help="Manage the plan that is drawn under an airport's lights.", no_args_is_help=True)


@app.command("import")
def import_plan(
    paths: Annotated[
        list[Path], typer.Argument(metavar="FILE...", exists=True, dir_okay=False, help="GeoJSON files.")
    ],
    icao: IcaoOption,
    crs: CrsOption = None,
    encoding: EncodingOption = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Replace the plan with the runways, taxiways and aprons in the files."""
    # Deferred, so that other commands start without loading the geometry libraries.
    from flarepath.maps import plan_import

    with open_airport_transaction(icao, tenant_id) as (session, airport):
        summary = plan_import.import_plan(session, airport=airport, paths=paths, encoding=encoding, crs=crs)
    counts = ", ".join(f"{layer} {count:,}" for layer, count in summary.feature_counts.items())
    typer.echo(f"Plan features: {counts}")
    if summary.skipped_count:
        typer.echo(f"Features skipped because they are not pavement: {summary.skipped_count:,}")
    if summary.default_width_count:
        typer.echo(f"Centre lines without a width, drawn at the default: {summary.default_width_count:,}")
