"""Takes lights out of service and back, for the `flarepath` command."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from flarepath.changes.cursor import ROWS_PER_CHANGE_TIMESTAMP, allocate_change_timestamp
from flarepath.database import match_any_id
from flarepath.errors import CommandError
from flarepath.imports.errors import format_list
from flarepath.lights.models import Light


def load_light_ids(session: Session, *, airport_id: UUID) -> dict[str, UUID]:
    """Return the ids of the airport's lights by case-folded code."""
    rows = session.execute(select(Light.code, Light.id).where(Light.airport_id == airport_id))
    return {code.casefold(): light_id for code, light_id in rows}


def set_decommissioned(
    session: Session, *, airport_id: UUID, codes: Iterable[str], is_decommissioned: bool
) -> int:
    """Return the number of lights whose state changed. An unknown code raises CommandError."""
    ids_by_code = load_light_ids(session, airport_id=airport_id)
    keys_by_code = {code: code.strip().casefold() for code in codes}
    if unknown_codes := [repr(code) for code, key in keys_by_code.items() if key not in ids_by_code]:
        raise CommandError(
            format_list("nothing was changed, because these codes are unknown:", unknown_codes)
        )

    light_ids = [ids_by_code[key] for key in keys_by_code.values()]
    changed_count = 0
    for start in range(0, len(light_ids), ROWS_PER_CHANGE_TIMESTAMP):
        changed_at = allocate_change_timestamp(session, airport_id=airport_id)
        statement = (
            update(Light)
            .where(match_any_id(Light.id, light_ids[start : start + ROWS_PER_CHANGE_TIMESTAMP]))
            .where(Light.decommissioned_at.is_(None) == is_decommissioned)
            .values(decommissioned_at=changed_at if is_decommissioned else None, updated_at=changed_at)
        )
        changed_count += session.connection().execute(statement).rowcount
    return changed_count
