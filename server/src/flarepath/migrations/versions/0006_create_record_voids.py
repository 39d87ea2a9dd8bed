"""Create record voids, and add an airport's runway operations."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "record_voids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_kind", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_future_dated", sa.Boolean(), nullable=False),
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
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_record_voids_airport_id")),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_record_voids_light_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_record_voids_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_record_voids")),
    )
    op.create_index(
        op.f("ix_record_voids_airport_id_occurred_at_sequence_number"),
        "record_voids",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_record_voids_light_id_occurred_at_sequence_number"),
        "record_voids",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_record_voids_record_id_record_kind"),
        "record_voids",
        ["record_id", "record_kind"],
        unique=True,
    )
    op.add_column("airports", sa.Column("runway_operations", sa.JSON(), server_default="{}", nullable=False))
