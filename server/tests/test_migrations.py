from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from flarepath.models import metadata


def test_migrations_build_the_schema_that_the_models_describe(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_upgrade_succeeds_on_a_current_database(run_command):
    result = run_command("db", "upgrade")

    assert (result.exit_code, result.stdout) == (0, "The database schema is up to date.\n")
