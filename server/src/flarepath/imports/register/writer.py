"""Set-based reads and writes of the register columns of the lights table."""

from collections.abc import Collection, Iterable
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import Executable, Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSON, insert
from sqlalchemy.orm import Session

from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.lights.models import Light
from flarepath.lights.state import derive_light_states

# Rows with one timestamp are never split across pages of the change feed.
BATCH_SIZE = 500

_IDENTITY_KEYS = {"code", "lat", "lon", "lighting_system"}


def load_stored_lights(session: Session, *, airport_id: UUID, keys: Iterable[str]) -> list[dict[str, Any]]:
    """Return the columns named by `keys`, and those that identify a light, for the airport's lights."""
    names = sorted(_IDENTITY_KEYS.union(keys))
    statement = select(*(Light.__table__.c[name] for name in names)).where(Light.airport_id == airport_id)
    return [dict(zip(names, row, strict=True)) for row in session.connection().execute(statement)]


def upsert_lights(session: Session, *, airport_id: UUID, lights: list[dict[str, Any]]) -> None:
    """Insert or update `lights` by code. All have the same keys, and other columns keep their values."""
    for start in range(0, len(lights), BATCH_SIZE):
        batch = lights[start : start + BATCH_SIZE]
        changed_at = allocate_change_timestamp(session, airport_id=airport_id)
        parameters = {"airport": airport_id, "changed_at": changed_at, "rows": orjson.dumps(batch).decode()}
        light_ids = session.connection().scalars(_build_upsert(batch[0].keys()), parameters).all()
        derive_light_states(session, light_ids=light_ids, changed_at=changed_at)


def _build_upsert(keys: Collection[str]) -> Executable:
    rows = func.json_populate_recordset(
        literal_column("NULL::lights"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*keys)
    source = select(
        bindparam("airport", type_=Light.airport_id.type),
        bindparam("changed_at", type_=Light.updated_at.type),
        *rows.c,
    )
    statement = insert(Light).from_select(["airport_id", "updated_at", *keys], source)
    return statement.on_conflict_do_update(
        index_elements=[Light.airport_id, Light.code], set_={key: statement.excluded[key] for key in keys}
    ).returning(Light.id)
