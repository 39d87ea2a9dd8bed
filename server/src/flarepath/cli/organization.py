from typing import Annotated

import typer

from flarepath.cli.parameters import parse_name, parse_tenant_id
from flarepath.cli.transaction import open_transaction
from flarepath.organizations import administration

app = typer.Typer(help="Manage organisations.", no_args_is_help=True)


@app.command("create")
def create_organization(
    name: Annotated[str, typer.Argument(callback=parse_name, help="The organisation's name.")],
    tenant_id: Annotated[
        str, typer.Option(callback=parse_tenant_id, help="A permanent id, which QR codes contain.")
    ],
) -> None:
    """Create an organisation. Its users see only its airports."""
    with open_transaction() as session:
        administration.create_organization(session, name=name, tenant_id=tenant_id)
    typer.echo(f"Created the organisation {name} ({tenant_id}).")
