"""Runs the Alembic migrations, which are package data so that an installed wheel includes them."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine

from flarepath.errors import CommandError


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "flarepath:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    config = _create_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def check_database_revision(engine: Engine) -> None:
    """Raise CommandError unless the database is at this release's schema revision."""
    expected_revision = ScriptDirectory.from_config(_create_config()).get_current_head()
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision != expected_revision:
        raise CommandError(
            f"the database schema revision is {revision or 'missing'}, expected {expected_revision}: "
            "run `flarepath db upgrade`"
        )
