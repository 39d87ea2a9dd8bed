"""The `flarepath` command."""

import sys

import typer

from flarepath.cli import (
    airport,
    database,
    imagery,
    lights,
    organization,
    photometry,
    plan,
    report,
    serve,
    user,
)
from flarepath.errors import CommandError

app = typer.Typer(
    help="Run and administer a Flarepath server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("serve")(serve.serve_api)
app.add_typer(database.app, name="db")
app.add_typer(organization.app, name="organization")
app.add_typer(user.app, name="user")
app.add_typer(airport.app, name="airport")
app.add_typer(lights.app, name="lights")
app.add_typer(photometry.app, name="photometry")
app.add_typer(plan.app, name="plan")
app.add_typer(imagery.app, name="imagery")
app.add_typer(report.app, name="report")


def main(arguments: list[str] | None = None) -> None:
    try:
        app(args=arguments, prog_name="flarepath")
    except CommandError as error:
        typer.echo(f"Error: {error}", err=True)
        sys.exit(1)
