"""Create photometric readings."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "photometric_readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("measured_on", sa.Date(), nullable=False),
        sa.Column("intensity_cd", sa.Double(), nullable=False),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('record_sequence')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["airport_id"], ["airports.id"], name=op.f("fk_photometric_readings_airport_id")
        ),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_photometric_readings_light_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photometric_readings")),
    )
    op.create_index(
        op.f("ix_photometric_readings_airport_id_occurred_at_sequence_number"),
        "photometric_readings",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_photometric_readings_light_id_occurred_at_sequence_number"),
        "photometric_readings",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
