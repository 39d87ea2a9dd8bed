"""Reads across all of an airport's change feeds."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import orjson
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.faults.service import FAULT_FEED
from flarepath.lights.service import LIGHT_FEED
from flarepath.rounds.service import ROUND_FEED
from flarepath.timestamps import format_timestamp

# WebSocket messages are not compressed, so devices pull anything larger.
MAX_PUSHED_ROW_COUNT = 100

_FEEDS_BY_NAME = {"lights": LIGHT_FEED, "faults": FAULT_FEED, "inspectionRounds": ROUND_FEED}
_SELECT_LATEST_CHANGES = select(
    *(feed.latest_change.label(name) for name, feed in _FEEDS_BY_NAME.items() if feed is not LIGHT_FEED)
)
_SELECT_AIRPORT_STATE = select(
    Airport.last_change_at, Airport.dataset_id, *(feed.latest_change for feed in _FEEDS_BY_NAME.values())
).where(Airport.id == bindparam("airport_id"))


@dataclass(frozen=True)
class ChangeSet:
    """What changed after `since`, up to `cursor`."""

    since: datetime
    cursor: datetime
    # The WebSocket message with the changed rows, or None if there are too many.
    message: str | None


def read_latest_changes(session: Session, *, airport_id: UUID) -> dict[str, str | None]:
    """Return the body of a `LatestChanges`."""
    row = session.connection().execute(_SELECT_LATEST_CHANGES, {"airport_id": airport_id}).mappings().one()
    return {name: timestamp and format_timestamp(timestamp) for name, timestamp in row.items()}


def read_change_set(session: Session, *, airport_id: UUID, since: datetime) -> ChangeSet:
    """Read every feed's changes after `since`. This must be the first use of `session`."""
    # One snapshot, so that a fault and its light arrive together and match the cursor.
    connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    cursor, dataset_id, *latest_changes = connection.execute(
        _SELECT_AIRPORT_STATE, {"airport_id": airport_id}
    ).one()
    changes: dict[str, list[orjson.Fragment]] = {name: [] for name in _FEEDS_BY_NAME}
    for (name, feed), latest_change in zip(_FEEDS_BY_NAME.items(), latest_changes, strict=True):
        if latest_change is None or latest_change <= since:
            continue
        rows = feed.read_rows(session, airport_id=airport_id, since=since, limit=MAX_PUSHED_ROW_COUNT + 1)
        if len(rows) > MAX_PUSHED_ROW_COUNT:
            return ChangeSet(since, cursor, message=None)
        changes[name] = [item for _, item in rows]
    body = {"cursor": format_timestamp(cursor), "datasetId": dataset_id, "changes": changes}
    return ChangeSet(since, cursor, orjson.dumps(body).decode())
