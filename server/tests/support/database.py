"""Fixtures for a temporary database on the PostgreSQL server at DATABASE_URL."""

import os
from uuid import uuid4

import pytest
from sqlalchemy import make_url, text

from flarepath.database import create_database_engine, create_session_factory
from flarepath.migrator import upgrade_database
from flarepath.models import metadata
from tests.support.factory import Factory

SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql://flarepath:flarepath@127.0.0.1:5432/flarepath"


@pytest.fixture(scope="session")
def database_url():
    name = f"flarepath_test_{uuid4().hex}"
    maintenance_engine = create_database_engine(build_database_url("postgres"))
    with maintenance_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0"))
        yield build_database_url(name)
        connection.execute(text(f"DROP DATABASE {name}"))
    maintenance_engine.dispose()


@pytest.fixture(scope="session")
def migrated_engine(database_url):
    engine = create_database_engine(database_url)
    upgrade_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def engine(migrated_engine, database_url, monkeypatch):
    """An engine on a database with empty tables, which DATABASE_URL names for the duration of the test."""
    monkeypatch.setenv("DATABASE_URL", database_url)
    with migrated_engine.begin() as connection:
        # As the tables' owner, the test role can suspend the triggers that protect records.
        connection.exec_driver_sql(
            "".join(
                f"ALTER TABLE {table} DISABLE TRIGGER USER; DELETE FROM {table};"
                f"ALTER TABLE {table} ENABLE TRIGGER USER;"
                for table in reversed(metadata.sorted_tables)
            )
        )
    return migrated_engine


@pytest.fixture
def session_factory(engine):
    return create_session_factory(engine)


@pytest.fixture
def factory(session_factory):
    return Factory(session_factory)


@pytest.fixture
def organization(factory):
    return factory.create_organization()


@pytest.fixture
def airport(factory, organization):
    return factory.create_airport(organization)


@pytest.fixture
def light(factory, airport):
    return factory.create_light(airport, required_torque_nm=40, bolt_count=6)


@pytest.fixture
def terminate_connections(engine):
    """Close all other connections to the test database, as a restart of PostgreSQL would."""

    def terminate_connections():
        with engine.begin() as connection:
            connection.execute(
                text("""
                    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
                """)
            )

    return terminate_connections


def build_database_url(name):
    return make_url(SERVER_URL).set(database=name).render_as_string(hide_password=False)
