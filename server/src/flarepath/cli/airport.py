from pathlib import Path
from typing import Annotated

import typer

from flarepath.airports import administration, schemas
from flarepath.airports.models import RunwayOperation
from flarepath.airports.operations import find_directions_without_lights, parse_operation_assignments
from flarepath.airports.service import describe_airport
from flarepath.cli.airport_transaction import open_airport_transaction
from flarepath.cli.output import check_output_suffix, write_output
from flarepath.cli.parameters import IcaoArgument, NameOption, NewNameOption, TenantIdOption, parse_time_zone
from flarepath.cli.table import print_table
from flarepath.cli.transaction import open_transaction
from flarepath.errors import CommandError
from flarepath.organizations.administration import get_organization
from flarepath.settings import PublicUrlSettings, load_settings

MAX_INSPECTION_INTERVAL_DAYS = 3650
OPERATIONS_HELP = (
    "The operations of a runway direction, as in 09L=cat_i,takeoff, or 09L= for none. "
    f"Choose from {', '.join(RunwayOperation)}. Repeatable."
)

app = typer.Typer(help="Manage airports and their QR codes.", no_args_is_help=True)


@app.command("create")
def create_airport(
    icao: IcaoArgument,
    name: NameOption,
    time_zone: Annotated[
        str, typer.Option(callback=parse_time_zone, help="An IANA time zone, such as Europe/London.")
    ],
    tenant_id: TenantIdOption = None,
) -> None:
    """Create an airport without lights."""
    with open_transaction() as session:
        organization = get_organization(session, tenant_id=tenant_id)
        administration.create_airport(
            session, organization=organization, icao=icao, name=name, time_zone=time_zone
        )
    typer.echo(f"Created the airport {name} ({icao}).")


@app.command("list")
def list_airports(tenant_id: TenantIdOption = None) -> None:
    """List the organisation's airports, with their settings and what has been imported."""
    with open_transaction() as session:
        organization = get_organization(session, tenant_id=tenant_id)
        airports = administration.list_airports(session, organization=organization)
        _print_airports([describe_airport(session, airport=airport) for airport in airports])


@app.command("update")
def update_airport(
    icao: IcaoArgument,
    name: NewNameOption = None,
    time_zone: Annotated[
        str | None, typer.Option(parser=parse_time_zone, metavar="TEXT", help="A new IANA time zone.")
    ] = None,
    inspection_interval_days: Annotated[
        int | None,
        typer.Option(min=1, max=MAX_INSPECTION_INTERVAL_DAYS, help="Days until an inspection is due again."),
    ] = None,
    operation_assignments: Annotated[
        list[str] | None, typer.Option("--operations", metavar="DIRECTION=LIST", help=OPERATIONS_HELP)
    ] = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Change an airport's settings. QR codes that are already printed keep working."""
    options = {"name": name, "time_zone": time_zone, "inspection_interval_days": inspection_interval_days}
    values = {column: value for column, value in options.items() if value is not None}
    operation_changes = parse_operation_assignments(operation_assignments or [])
    if not values and not operation_changes:
        raise CommandError(
            "nothing to update: pass --name, --time-zone, --inspection-interval-days or --operations"
        )
    with open_airport_transaction(icao, tenant_id) as (session, airport):
        if values:
            administration.update_airport(session, airport=airport, values=values)
        if operation_changes:
            administration.update_runway_operations(session, airport=airport, changes=operation_changes)
        description = describe_airport(session, airport=airport)
        unmatched_directions = find_directions_without_lights(session, airport=airport)
    _print_airports([description])
    for direction in unmatched_directions:
        typer.echo(f"Warning: no light's surfaceDesignator names {direction}, so it cannot be assessed.")


@app.command("export-qr")
def export_qr_code(
    icao: IcaoArgument,
    output_path: Annotated[
        Path | None, typer.Option("--output", dir_okay=False, help="Also write a .png, or a printable .pdf.")
    ] = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Print the payload of the QR code that adds the airport to a phone."""
    # Deferred, so that other commands start without loading Pillow and ReportLab.
    from flarepath.airports.qr_code import create_qr_payload, render_qr_png
    from flarepath.airports.qr_sheet import render_qr_sheet

    if output_path:
        check_output_suffix(output_path, ".png", ".pdf")
    system_url = load_settings(PublicUrlSettings).public_url
    with open_transaction() as session:
        organization = get_organization(session, tenant_id=tenant_id)
        airport = administration.get_airport(session, organization=organization, icao=icao)
    payload = create_qr_payload(airport, tenant_id=organization.tenant_id, system_url=system_url)
    if output_path:
        is_sheet = output_path.suffix.lower() == ".pdf"
        content = render_qr_sheet(airport, payload) if is_sheet else render_qr_png(payload)
        write_output(output_path, content)
    typer.echo(payload)


def _print_airports(airports: list[schemas.Airport]) -> None:
    rows = [
        (
            airport.icao,
            airport.name,
            airport.time_zone,
            str(airport.inspection_interval_days),
            f"{airport.light_count:,}",
            "yes" if airport.plan_updated_at else "no",
            "yes" if airport.imagery else "no",
            " ".join(f"{key}={','.join(names)}" for key, names in airport.runway_operations.items())
            or "none",
        )
        for airport in airports
    ]
    print_table(
        ["ICAO", "Name", "Time zone", "Inspection days", "Lights", "Plan", "Imagery", "Operations"], rows
    )
