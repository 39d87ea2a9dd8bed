"""Refuse UPDATE, DELETE and TRUNCATE on the tables that hold records."""

from alembic import op

revision = "0007"
down_revision = "0006"

RECORD_TABLES = [
    "actions",
    "fault_events",
    "faults",
    "inspection_rounds",
    "inspections",
    "photometric_readings",
    "photos",
    "record_voids",
    "torque_exemptions",
]


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION refuse_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION '% is not allowed on %: records are immutable', TG_OP, TG_TABLE_NAME;
        END
        $$
    """)
    for table in RECORD_TABLES:
        op.execute(f"""
            CREATE TRIGGER refuse_record_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table}
            FOR EACH STATEMENT EXECUTE FUNCTION refuse_record_change()
        """)
