from collections.abc import Sequence
from datetime import date, datetime, time
from typing import NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.changes.cursor import ROWS_PER_CHANGE_TIMESTAMP, allocate_change_timestamp
from flarepath.database import insert_rows, match_any_id
from flarepath.lights.state import derive_light_states
from flarepath.photometry.models import PhotometricReading

# Local noon falls on the same date in every nearby time zone.
ASSUMED_TIME_OF_DAY = time(12)


class Reading(NamedTuple):
    light_id: UUID
    measured_on: date
    intensity_cd: float
    # In UTC, or None if only the date is known.
    measured_at: datetime | None = None


def store_readings(session: Session, *, airport: Airport, readings: Sequence[Reading]) -> int:
    """Add the readings that are not stored yet, update their lights, and return how many were added.

    Of two readings of one light with the same date and no time, the later one in `readings` counts.
    """
    # Keeps the last occurrence of a repeated reading.
    readings = list(dict.fromkeys(reversed(readings)))[::-1]
    return sum(
        _store_chunk(session, airport, readings[start : start + ROWS_PER_CHANGE_TIMESTAMP])
        for start in range(0, len(readings), ROWS_PER_CHANGE_TIMESTAMP)
    )


def _store_chunk(session: Session, airport: Airport, readings: Sequence[Reading]) -> int:
    changed_at = allocate_change_timestamp(session, airport_id=airport.id)
    stored_readings = _load_readings(session, {reading.light_id for reading in readings})
    new_readings = [reading for reading in readings if reading not in stored_readings]
    insert_rows(
        session, PhotometricReading, [_build_row(airport, reading, changed_at) for reading in new_readings]
    )
    derive_light_states(
        session, light_ids={reading.light_id for reading in new_readings}, changed_at=changed_at
    )
    return len(new_readings)


def _load_readings(session: Session, light_ids: set[UUID]) -> set[Reading]:
    """Return each stored reading both with and without its time."""
    model = PhotometricReading
    statement = select(model.light_id, model.measured_on, model.intensity_cd, model.occurred_at)
    readings = {
        Reading(*row) for row in session.execute(statement.where(match_any_id(model.light_id, light_ids)))
    }
    return readings | {reading._replace(measured_at=None) for reading in readings}


def _build_row(airport: Airport, reading: Reading, received_at: datetime) -> dict[str, object]:
    assumed_at = datetime.combine(reading.measured_on, ASSUMED_TIME_OF_DAY, ZoneInfo(airport.time_zone))
    return {
        "light_id": reading.light_id,
        "measured_on": reading.measured_on,
        "intensity_cd": reading.intensity_cd,
        "id": uuid4(),
        "airport_id": airport.id,
        "received_at": received_at,
        "occurred_at": reading.measured_at or min(assumed_at, received_at),
    }
