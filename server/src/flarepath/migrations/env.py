"""Alembic environment. `flarepath db upgrade` passes a connection; the `alembic` command does not."""

from alembic import context
from sqlalchemy import Connection

from flarepath.database import create_database_engine
from flarepath.models import metadata
from flarepath.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(load_settings(DatabaseSettings).database_url).begin() as new_connection:
        run_migrations(new_connection)
