import typer

from flarepath.airports.administration import rotate_dataset_ids
from flarepath.cli.transaction import open_engine, open_transaction
from flarepath.migrator import upgrade_database

app = typer.Typer(help="Maintain the database.", no_args_is_help=True)


@app.command("upgrade")
def upgrade_schema() -> None:
    """Create the tables, or migrate them to this release."""
    with open_engine() as engine:
        upgrade_database(engine)
    typer.echo("The database schema is up to date.")


@app.command("rotate-dataset-id")
def rotate_dataset_id() -> None:
    """Make phones download every airport afresh. Run this after restoring a backup."""
    with open_transaction() as session:
        rotate_dataset_ids(session)
    typer.echo("Phones will download their airports afresh, and upload their recent records again.")
