"""Create inspection rounds, and record an action's wrench."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "inspection_rounds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("coverage", sa.JSON(), nullable=False),
        sa.Column("fault_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_future_dated", sa.Boolean(), nullable=False),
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
            ["airport_id"], ["airports.id"], name=op.f("fk_inspection_rounds_airport_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_inspection_rounds_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspection_rounds")),
    )
    op.create_index(
        op.f("ix_inspection_rounds_airport_id_occurred_at_sequence_number"),
        "inspection_rounds",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspection_rounds_airport_id_updated_at"),
        "inspection_rounds",
        ["airport_id", "updated_at"],
        unique=False,
    )
    op.add_column("actions", sa.Column("wrench_id", sa.Text(), nullable=True))
    op.add_column("actions", sa.Column("wrench_calibration_due_date", sa.Date(), nullable=True))
