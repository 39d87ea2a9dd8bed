from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from sqlalchemy.orm import Session

from flarepath.cli.parameters import NameOption, NewNameOption, TenantIdOption, parse_email
from flarepath.cli.table import print_table
from flarepath.cli.transaction import open_transaction
from flarepath.errors import CommandError
from flarepath.organizations import administration
from flarepath.organizations.models import User

app = typer.Typer(help="Manage engineers and supervisors.", no_args_is_help=True)

EmailArgument = Annotated[str, typer.Argument(callback=parse_email, help="The address for sign-in codes.")]


@app.command("create")
def create_user(
    email: EmailArgument,
    name: NameOption,
    is_supervisor: Annotated[bool, typer.Option("--supervisor", help="Make the user a supervisor.")] = False,
    tenant_id: TenantIdOption = None,
) -> None:
    """Create a user, who can sign in at once."""
    with open_transaction() as session:
        organization = administration.get_organization(session, tenant_id=tenant_id)
        user = administration.create_user(
            session, organization=organization, email=email, display_name=name, is_supervisor=is_supervisor
        )
    typer.echo(f"Created {_describe_user(user)}.")


@app.command("list")
def list_users(tenant_id: TenantIdOption = None) -> None:
    """List the organisation's users."""
    with open_transaction() as session:
        organization = administration.get_organization(session, tenant_id=tenant_id)
        users = administration.list_users(session, organization=organization)
    rows = [
        (user.email, user.display_name, _get_role(user), "deactivated" if user.deactivated_at else "active")
        for user in users
    ]
    print_table(["E-mail", "Name", "Role", "Status"], rows)


@app.command("update")
def update_user(
    email: EmailArgument,
    name: NewNameOption = None,
    new_email: Annotated[
        str | None, typer.Option("--email", parser=parse_email, metavar="TEXT", help="A new address.")
    ] = None,
    is_supervisor: Annotated[
        bool | None, typer.Option("--supervisor/--no-supervisor", help="Grant or remove the supervisor role.")
    ] = None,
    tenant_id: TenantIdOption = None,
) -> None:
    """Change a user's name, address or role. Their past records show the new name too."""
    if name is None and new_email is None and is_supervisor is None:
        raise CommandError("nothing to update: pass --name, --email, --supervisor or --no-supervisor")
    with _open_user_transaction(email, tenant_id) as (session, user):
        administration.update_user(
            session, user=user, email=new_email, display_name=name, is_supervisor=is_supervisor
        )
    typer.echo(f"Updated {_describe_user(user)}.")


@app.command("deactivate")
def deactivate_user(email: EmailArgument, tenant_id: TenantIdOption = None) -> None:
    """Sign a user out of every phone and stop them signing in. Their records stay."""
    with _open_user_transaction(email, tenant_id) as (session, user):
        administration.deactivate_user(session, user=user)
    typer.echo(f"Deactivated {_describe_user(user)}.")


@app.command("reactivate")
def reactivate_user(email: EmailArgument, tenant_id: TenantIdOption = None) -> None:
    """Let a deactivated user sign in again."""
    with _open_user_transaction(email, tenant_id) as (_, user):
        user.deactivated_at = None
    typer.echo(f"Reactivated {_describe_user(user)}.")


@contextmanager
def _open_user_transaction(email: str, tenant_id: str | None) -> Iterator[tuple[Session, User]]:
    with open_transaction() as session:
        organization = administration.get_organization(session, tenant_id=tenant_id)
        yield session, administration.get_user(session, organization=organization, email=email)


def _get_role(user: User) -> str:
    return "supervisor" if user.is_supervisor else "engineer"


def _describe_user(user: User) -> str:
    return f"the {_get_role(user)} {user.display_name} <{user.email}>"
