from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.lights_import import import_lights
from flarepath.cli.output import check_output_suffix, write_output
from flarepath.cli.parameters import IcaoOption, TenantIdOption
from flarepath.lights.administration import set_decommissioned

CodesArgument = Annotated[list[str], typer.Argument(metavar="CODE...", help="The lights' codes.")]

app = typer.Typer(help="Manage an airport's light register.", no_args_is_help=True)
app.command("import")(import_lights)


@app.command("export")
def export_lights(
    icao: IcaoOption,
    output_path: Annotated[Path, typer.Option("--output", dir_okay=False, help="A .csv or .xlsx file.")],
    tenant_id: TenantIdOption = None,
) -> None:
    """Write the lights in service as a register that can be edited and imported."""
    # Deferred, so that other commands start without loading the spreadsheet and geometry libraries.
    from flarepath.imports.register.export import export_register
    from flarepath.spreadsheets.csv_writer import render_csv
    from flarepath.spreadsheets.xlsx_writer import render_xlsx

    suffix = check_output_suffix(output_path, ".csv", ".xlsx")
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        sheet = export_register(session, airport=airport)
    time_zone = ZoneInfo(airport.time_zone)
    if suffix == ".csv":
        write_output(output_path, render_csv(sheet, time_zone=time_zone))
    else:
        write_output(output_path, render_xlsx([sheet], time_zone=time_zone))
    typer.echo(f"Lights exported: {len(sheet.rows):,}")


@app.command("decommission")
def decommission_lights(codes: CodesArgument, icao: IcaoOption, tenant_id: TenantIdOption = None) -> None:
    """Take lights off the map and out of all counts. Their history is kept."""
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        light_count = set_decommissioned(session, airport_id=airport.id, codes=codes, is_decommissioned=True)
    typer.echo(f"Lights decommissioned: {light_count:,}")


@app.command("recommission")
def recommission_lights(codes: CodesArgument, icao: IcaoOption, tenant_id: TenantIdOption = None) -> None:
    """Return decommissioned lights to service."""
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        light_count = set_decommissioned(session, airport_id=airport.id, codes=codes, is_decommissioned=False)
    typer.echo(f"Lights returned to service: {light_count:,}")
