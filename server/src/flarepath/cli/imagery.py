from pathlib import Path
from typing import Annotated

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.parameters import IcaoOption, TenantIdOption

app = typer.Typer(help="Manage an airport's satellite or aerial imagery.", no_args_is_help=True)


@app.command("import")
def import_imagery(
    paths: Annotated[
        list[Path],
        typer.Argument(metavar="FILE...", exists=True, dir_okay=False, help="Raster MBTiles files."),
    ],
    icao: IcaoOption,
    tenant_id: TenantIdOption = None,
) -> None:
    """Replace the imagery with the tiles in the files."""
    # Deferred, so that other commands start without loading Pillow.
    from flarepath.maps import imagery_import

    with open_airport_transaction(icao, tenant_id) as (session, airport):
        summary = imagery_import.import_imagery(session, airport=airport, paths=paths)
    imagery = summary.imagery
    typer.echo(
        f"Tiles: {imagery.tile_count:,} at zoom {imagery.min_zoom} to {imagery.max_zoom}, "
        f"{imagery.byte_count / 1_000_000:,.1f} MB"
    )
    if summary.uncovered_light_count:
        typer.echo(f"Warning: lights outside the imagery: {summary.uncovered_light_count:,}")
