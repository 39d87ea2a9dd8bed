from typing import Annotated

import typer

from flarepath.cli.parameters import NameOption, TenantIdOption, parse_email
from flarepath.cli.transaction import open_transaction
from flarepath.organizations import administration

app = typer.Typer(help="Manage engineers and supervisors.", no_args_is_help=True)


@app.command("create")
def create_user(
    email: Annotated[str, typer.Argument(callback=parse_email, help="The address for sign-in codes.")],
    name: NameOption,
    is_supervisor: Annotated[bool, typer.Option("--supervisor", help="Make the user a supervisor.")] = False,
    tenant_id: TenantIdOption = None,
) -> None:
    """Create a user, who can sign in at once."""
    with open_transaction() as session:
        organization = administration.get_organization(session, tenant_id=tenant_id)
        administration.create_user(
            session, organization=organization, email=email, display_name=name, is_supervisor=is_supervisor
        )
    typer.echo(f"Created the {'supervisor' if is_supervisor else 'engineer'} {name} <{email}>.")
