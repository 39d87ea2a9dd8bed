import typer

from flarepath.cli.transaction import open_engine
from flarepath.migrator import upgrade_database

app = typer.Typer(help="Maintain the database.", no_args_is_help=True)


@app.command("upgrade")
def upgrade_schema() -> None:
    """Create the tables, or migrate them to this release."""
    with open_engine() as engine:
        upgrade_database(engine)
    typer.echo("The database schema is up to date.")
