"""The `flarepath` command."""

import sys

import typer

from flarepath.cli import database, serve
from flarepath.errors import CommandError

app = typer.Typer(
    help="Run and administer a Flarepath server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("serve")(serve.serve_api)
app.add_typer(database.app, name="db")


def main(arguments: list[str] | None = None) -> None:
    try:
        app(args=arguments, prog_name="flarepath")
    except CommandError as error:
        typer.echo(f"Error: {error}", err=True)
        sys.exit(1)
