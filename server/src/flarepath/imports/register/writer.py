"""Set-based reads and writes of the register columns of the lights table."""

import sys
from uuid import UUID

import orjson
from sqlalchemy import Executable, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.orm import Session

from flarepath.changes.cursor import ROWS_PER_CHANGE_TIMESTAMP, allocate_change_timestamp
from flarepath.exemptions.models import TorqueExemption
from flarepath.imports.progress import track_progress
from flarepath.imports.register.changes import DERIVED_KEY_GROUPS, LightValues, RegisterChanges
from flarepath.imports.register.fields import list_register_fields
from flarepath.lights.models import Light
from flarepath.lights.state import derive_light_states

FETCH_ROW_COUNT = 5000

_DEFAULT_VALUES = {field.key: field.default for field in list_register_fields()}


def load_stored_lights(session: Session, *, airport_id: UUID) -> list[LightValues]:
    """Return the register values and their derived counterparts. Equal texts share memory."""
    keys = [
        *_DEFAULT_VALUES,
        *(key for group in DERIVED_KEY_GROUPS for key in group),
        "decommissioned_at",
        "id",
    ]
    has_exemption = Light.id.in_(select(TorqueExemption.light_id).filter_by(airport_id=airport_id))
    columns = {**{key: Light.__table__.c[key] for key in keys}, "has_exemption": has_exemption}
    statement = select(*columns.values()).where(Light.airport_id == airport_id)
    return [
        {
            key: sys.intern(value) if type(value) is str else value
            for key, value in zip(columns, row, strict=True)
        }
        for row in session.connection().execute(statement.execution_options(yield_per=FETCH_ROW_COUNT))
    ]


def write_changes(session: Session, *, airport_id: UUID, changes: RegisterChanges) -> None:
    updates = changes.changed_lights + [(_DEFAULT_VALUES, values) for values in changes.added_lights]
    upsert = _build_upsert()
    for start in track_progress(range(0, len(updates), ROWS_PER_CHANGE_TIMESTAMP), "Saving"):
        rows = [old | new for old, new in updates[start : start + ROWS_PER_CHANGE_TIMESTAMP]]
        changed_at = allocate_change_timestamp(session, airport_id=airport_id)
        parameters = {"airport": airport_id, "changed_at": changed_at, "rows": orjson.dumps(rows).decode()}
        session.connection().execute(upsert, parameters)
        if stored_ids := [row["id"] for row in rows if "id" in row]:
            derive_light_states(session, light_ids=stored_ids, changed_at=changed_at)


def _build_upsert() -> Executable:
    """Insert or update lights by code. Only the register columns of the parameter `rows` are read."""
    keys = list(_DEFAULT_VALUES)
    rows = func.json_populate_recordset(
        literal_column("NULL::lights"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*keys)
    # A new light has no records, so its state is the register's. Deriving it would write the row twice.
    initial_state = {key: rows.c[f"register_{key}"] for group in DERIVED_KEY_GROUPS for key in group}
    initial_state["last_torque_attempt_at"] = rows.c.register_last_torque_at
    source = select(
        bindparam("airport", type_=Light.airport_id.type),
        bindparam("changed_at", type_=Light.updated_at.type),
        *rows.c,
        *(column.label(key) for key, column in initial_state.items()),
    )
    statement = insert(Light).from_select(["airport_id", "updated_at", *keys, *initial_state], source)
    return statement.on_conflict_do_update(
        index_elements=[Light.airport_id, Light.code], set_={key: statement.excluded[key] for key in keys}
    ).returning(Light.id)
