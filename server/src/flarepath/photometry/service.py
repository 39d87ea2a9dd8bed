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


def store_readings(session: Session, *, airport: Airport, readings: Sequence[Reading]) -> int:
    """Add the readings that are not stored yet, update their lights, and return how many were added.

    Of two readings of one light on one date, the one added later counts.
    """
    return sum(
        _store_chunk(session, airport, readings[start : start + ROWS_PER_CHANGE_TIMESTAMP])
        for start in range(0, len(readings), ROWS_PER_CHANGE_TIMESTAMP)
    )


def _store_chunk(session: Session, airport: Airport, readings: Sequence[Reading]) -> int:
    changed_at = allocate_change_timestamp(session, airport_id=airport.id)
    statement = select(
        PhotometricReading.light_id, PhotometricReading.measured_on, PhotometricReading.intensity_cd
    ).where(match_any_id(PhotometricReading.light_id, {reading.light_id for reading in readings}))
    stored_readings = {Reading(*row) for row in session.execute(statement)}
    new_readings = [reading for reading in dict.fromkeys(readings) if reading not in stored_readings]
    insert_rows(
        session, PhotometricReading, [_build_row(airport, reading, changed_at) for reading in new_readings]
    )
    derive_light_states(
        session, light_ids={reading.light_id for reading in new_readings}, changed_at=changed_at
    )
    return len(new_readings)


def _build_row(airport: Airport, reading: Reading, received_at: datetime) -> dict[str, object]:
    measured_at = datetime.combine(reading.measured_on, ASSUMED_TIME_OF_DAY, ZoneInfo(airport.time_zone))
    return {
        **reading._asdict(),
        "id": uuid4(),
        "airport_id": airport.id,
        "received_at": received_at,
        "occurred_at": min(measured_at, received_at),
    }
