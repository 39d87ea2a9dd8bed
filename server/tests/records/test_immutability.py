import pytest
from sqlalchemy.exc import DBAPIError

from flarepath.models import metadata

# A new table fails these tests until it has the trigger or is listed here.
MUTABLE_TABLES = {
    "airport_imagery",
    "airport_plans",
    "airports",
    "auth_sessions",
    "fault_progress",
    "imagery_tiles",
    "lights",
    "organizations",
    "sign_in_codes",
    "users",
}


@pytest.mark.parametrize("table", sorted(metadata.tables.keys() - MUTABLE_TABLES))
@pytest.mark.parametrize(
    "statement", ["UPDATE {} SET airport_id = airport_id", "DELETE FROM {}", "TRUNCATE {} CASCADE"]
)
def test_database_refuses_to_change_records(engine, table, statement):
    expected_message = f"{statement.split()[0]} is not allowed on {table}: records are immutable"

    with pytest.raises(DBAPIError, match=expected_message), engine.begin() as connection:
        connection.exec_driver_sql(statement.format(table))


def test_truncating_a_parent_table_does_not_cascade_to_records(engine):
    with pytest.raises(DBAPIError, match="records are immutable"), engine.begin() as connection:
        connection.exec_driver_sql("TRUNCATE organizations CASCADE")
