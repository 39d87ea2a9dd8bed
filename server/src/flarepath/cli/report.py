from datetime import datetime
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.output import check_output_suffix, write_output
from flarepath.cli.parameters import IcaoOption, TenantIdOption
from flarepath.errors import ApiError, CommandError
from flarepath.reports.request import PackFormat, PackRequest, Period
from flarepath.settings import DatabaseSettings, load_settings

DAY_FORMATS = ["%Y-%m-%d"]

app = typer.Typer(help="Hand an airport's records to an auditor.", no_args_is_help=True)


@app.command("export")
def export_report(
    icao: IcaoOption,
    first_day: Annotated[datetime, typer.Option("--from", formats=DAY_FORMATS, help="The first day.")],
    last_day: Annotated[datetime, typer.Option("--to", formats=DAY_FORMATS, help="The last day, included.")],
    output_path: Annotated[Path, typer.Option("--output", dir_okay=False, help="A .pdf or .xlsx file.")],
    surface_designator: Annotated[
        str | None, typer.Option("--surface", help="Only this runway, runway direction or taxiway.")
    ] = None,
    circuit_id: Annotated[str | None, typer.Option("--circuit", help="Only this circuit.")] = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Write the audit pack: a PDF for reading, or a workbook with every record."""
    # Deferred, so that other commands start without loading every record model.
    from flarepath.reports.rendering import render_pack
    from flarepath.reports.scope import check_pack_request

    pack_format = PackFormat(check_output_suffix(output_path, ".pdf", ".xlsx").removeprefix("."))
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        period = Period(first_day.date(), last_day.date(), ZoneInfo(airport.time_zone))
        request = PackRequest(airport.id, period, pack_format, surface_designator, circuit_id)
        try:
            check_pack_request(session, request=request)
        except ApiError as error:
            raise CommandError(f"{error.body['message']} ({error})") from error
    write_output(output_path, render_pack(load_settings(DatabaseSettings).database_url, request))
    typer.echo(f"Wrote {output_path}.")
