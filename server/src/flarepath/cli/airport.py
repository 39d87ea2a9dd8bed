from pathlib import Path
from typing import Annotated

import typer

from flarepath.airports import administration
from flarepath.cli.parameters import IcaoArgument, NameOption, TenantIdOption, parse_time_zone
from flarepath.cli.transaction import open_transaction
from flarepath.errors import CommandError
from flarepath.organizations.administration import get_organization
from flarepath.settings import PublicUrlSettings, load_settings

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


@app.command("export-qr")
def export_qr_code(
    icao: IcaoArgument,
    output_path: Annotated[
        Path | None, typer.Option("--output", dir_okay=False, help="Also write the code to this .png file.")
    ] = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Print the payload of the QR code that adds the airport to a phone."""
    # Deferred, so that other commands start without loading Pillow.
    from flarepath.airports.qr_code import create_qr_payload, render_qr_png

    if output_path and output_path.suffix.lower() != ".png":
        raise CommandError(f"--output must end in .png, got {output_path.name!r}")
    system_url = load_settings(PublicUrlSettings).public_url
    with open_transaction() as session:
        organization = get_organization(session, tenant_id=tenant_id)
        airport = administration.get_airport(session, organization=organization, icao=icao)
    payload = create_qr_payload(airport, tenant_id=organization.tenant_id, system_url=system_url)
    if output_path:
        try:
            output_path.write_bytes(render_qr_png(payload))
        except OSError as error:
            raise CommandError(f"cannot write --output {output_path}: {error.strerror}") from error
    typer.echo(payload)
