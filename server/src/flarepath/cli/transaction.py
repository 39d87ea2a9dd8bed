"""Database access for commands."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from flarepath.database import create_database_engine, create_session_factory
from flarepath.errors import CommandError
from flarepath.migrator import check_database_revision
from flarepath.settings import DatabaseSettings, load_settings


@contextmanager
def open_engine() -> Iterator[Engine]:
    """Yield an engine for DATABASE_URL, and report connection failures as CommandError."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        yield engine
    except OperationalError as error:
        cause = str(error.orig).partition("\n")[0]
        raise CommandError(f"the database at DATABASE_URL is unavailable: {cause}") from error
    finally:
        engine.dispose()


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yield a session on a migrated database. It commits on success and rolls back on an exception."""
    with open_engine() as engine:
        check_database_revision(engine)
        with create_session_factory(engine).begin() as session:
            yield session
