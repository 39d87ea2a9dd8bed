"""Create faults, inspections, torque exemptions and photos."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_photos_airport_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_photos_user_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_photos")),
    )
    op.create_table(
        "faults",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("severity", sa.String(32), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("photo_keys", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_future_dated", sa.Boolean(), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('record_sequence')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_faults_airport_id")),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_faults_light_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_faults_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_faults")),
    )
    op.create_index(
        op.f("ix_faults_airport_id_occurred_at_sequence_number"),
        "faults",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_faults_light_id_occurred_at_sequence_number"),
        "faults",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("items", sa.JSON(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_keys", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_future_dated", sa.Boolean(), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('record_sequence')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_inspections_airport_id")),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_inspections_light_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_inspections_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_airport_id_occurred_at_sequence_number"),
        "inspections",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_light_id_occurred_at_sequence_number"),
        "inspections",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "torque_exemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("torque_never", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_future_dated", sa.Boolean(), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('record_sequence')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["airport_id"], ["airports.id"], name=op.f("fk_torque_exemptions_airport_id")
        ),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_torque_exemptions_light_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_torque_exemptions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_torque_exemptions")),
    )
    op.create_index(
        op.f("ix_torque_exemptions_airport_id_occurred_at_sequence_number"),
        "torque_exemptions",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_torque_exemptions_light_id_occurred_at_sequence_number"),
        "torque_exemptions",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "fault_progress",
        sa.Column("fault_id", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reopened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_fault_progress_airport_id")),
        sa.ForeignKeyConstraint(["fault_id"], ["faults.id"], name=op.f("fk_fault_progress_fault_id")),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_fault_progress_light_id")),
        sa.PrimaryKeyConstraint("fault_id", name=op.f("pk_fault_progress")),
    )
    op.create_index(
        op.f("ix_fault_progress_airport_id_updated_at"),
        "fault_progress",
        ["airport_id", "updated_at"],
        unique=False,
    )
    op.create_index(op.f("ix_fault_progress_light_id"), "fault_progress", ["light_id"], unique=False)
    op.create_table(
        "fault_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fault_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("action_id", sa.Uuid(), nullable=True),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_future_dated", sa.Boolean(), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('record_sequence')"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["action_id"], ["actions.id"], name=op.f("fk_fault_events_action_id")),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_fault_events_airport_id")),
        sa.ForeignKeyConstraint(["fault_id"], ["faults.id"], name=op.f("fk_fault_events_fault_id")),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_fault_events_light_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_fault_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fault_events")),
    )
    op.create_index(
        op.f("ix_fault_events_airport_id_occurred_at_sequence_number"),
        "fault_events",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_index(op.f("ix_fault_events_fault_id"), "fault_events", ["fault_id"], unique=False)
    op.create_index(
        op.f("ix_fault_events_light_id_occurred_at_sequence_number"),
        "fault_events",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.add_column("actions", sa.Column("new_serial", sa.Text(), nullable=True))
    op.add_column("actions", sa.Column("previous_serial", sa.Text(), nullable=True))
    op.add_column("actions", sa.Column("fault_id", sa.Uuid(), nullable=True))
    op.add_column(
        "actions", sa.Column("resolves_fault", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        op.f("ix_actions_airport_id_occurred_at_sequence_number"),
        "actions",
        ["airport_id", "occurred_at", "sequence_number"],
        unique=False,
    )
    op.create_foreign_key(op.f("fk_actions_fault_id"), "actions", "faults", ["fault_id"], ["id"])
