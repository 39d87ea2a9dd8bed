"""Create accounts, airports, lights and actions."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE record_sequence")
    op.create_table(
        "organizations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tenant_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organizations")),
        sa.UniqueConstraint("tenant_id", name=op.f("uq_organizations_tenant_id")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "airports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("icao", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("inspection_interval_days", sa.Integer(), server_default="30", nullable=False),
        sa.Column("plan_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_change_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("date_trunc('milliseconds', now())"),
            nullable=False,
        ),
        sa.Column("dataset_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_airports_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_airports")),
        sa.UniqueConstraint("organization_id", "icao", name=op.f("uq_airports_organization_id_icao")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("organization_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("is_supervisor", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["organization_id"], ["organizations.id"], name=op.f("fk_users_organization_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "airport_plans",
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("geojson", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_airport_plans_airport_id")),
        sa.PrimaryKeyConstraint("airport_id", name=op.f("pk_airport_plans")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_table(
        "lights",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("airport_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("type", sa.Text(), nullable=True),
        sa.Column("manufacturer", sa.Text(), nullable=True),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column("install_date", sa.Date(), nullable=True),
        sa.Column("circuit_id", sa.Text(), nullable=True),
        sa.Column("ccr", sa.Text(), nullable=True),
        sa.Column("loop", sa.Text(), nullable=True),
        sa.Column("series_pos", sa.Integer(), nullable=True),
        sa.Column("required_torque_nm", sa.Double(), nullable=True),
        sa.Column("bolt_count", sa.Integer(), nullable=True),
        sa.Column("photometric_min_cd", sa.Double(), nullable=True),
        sa.Column("lighting_system", sa.String(32), nullable=True),
        sa.Column("surface_designator", sa.Text(), nullable=True),
        sa.Column("light_row_id", sa.Text(), nullable=True),
        sa.Column("light_row_index", sa.Integer(), nullable=True),
        sa.Column("barrette_id", sa.Text(), nullable=True),
        sa.Column("barrette_index", sa.Integer(), nullable=True),
        sa.Column("decommissioned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("register_serial", sa.Text(), nullable=True),
        sa.Column("register_torque_never", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("register_last_torque_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("register_last_torque_nm", sa.Double(), nullable=True),
        sa.Column("register_last_inspected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("register_last_intensity_cd", sa.Double(), nullable=True),
        sa.Column("register_photometric_date", sa.Date(), nullable=True),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column("torque_never", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("last_torque_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_torque_nm", sa.Double(), nullable=True),
        sa.Column("last_torque_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("torque_warning", sa.String(32), nullable=True),
        sa.Column("last_inspected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_intensity_cd", sa.Double(), nullable=True),
        sa.Column("photometric_date", sa.Date(), nullable=True),
        sa.Column("fault_state", sa.String(32), server_default="none", nullable=False),
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_lights_airport_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lights")),
        sa.UniqueConstraint("airport_id", "code", name=op.f("uq_lights_airport_id_code")),
    )
    op.create_index(
        op.f("ix_lights_airport_id_updated_at"), "lights", ["airport_id", "updated_at"], unique=False
    )
    op.create_table(
        "actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("light_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("torque_nm", sa.Double(), nullable=True),
        sa.Column("bolts_checked", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("complete", sa.Boolean(), nullable=False),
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
        sa.ForeignKeyConstraint(["airport_id"], ["airports.id"], name=op.f("fk_actions_airport_id")),
        sa.ForeignKeyConstraint(["light_id"], ["lights.id"], name=op.f("fk_actions_light_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_actions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_actions")),
    )
    op.create_index(
        op.f("ix_actions_light_id_occurred_at_sequence_number"),
        "actions",
        ["light_id", "occurred_at", "sequence_number"],
        unique=False,
    )
