"""Writes the events that reports and actions cause, and derives each fault's progress from its events."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Select, case, func, literal, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from flarepath.database import insert_rows, match_any_id
from flarepath.faults.models import Fault, FaultEvent, FaultEventType, FaultProgress, FaultStatus
from flarepath.faults.transitions import STATUS_AFTER_EVENT, FaultStateMachine
from flarepath.records.writer import RecordRow

_COLUMNS_FROM_CAUSE = (
    "airport_id",
    "light_id",
    "user_id",
    "created_at",
    "received_at",
    "occurred_at",
    "is_future_dated",
)


def load_state_machines(
    session: Session, *, fault_ids: list[UUID], airport_ids: Iterable[UUID]
) -> dict[UUID, FaultStateMachine]:
    if not fault_ids:
        return {}
    rows = session.execute(
        select(FaultProgress.__table__).where(
            match_any_id(FaultProgress.fault_id, fault_ids),
            match_any_id(FaultProgress.airport_id, airport_ids),
        )
    )
    return {
        row.fault_id: FaultStateMachine(
            row.airport_id, row.light_id, row.status, row.resolved_at, row.reopened_at
        )
        for row in rows
    }


def build_report_event(fault: RecordRow) -> RecordRow:
    return _build_event(fault, FaultEventType.REPORTED, id=fault["id"], fault_id=fault["id"], note="")


def build_action_event(action: RecordRow, event_type: FaultEventType) -> RecordRow:
    return _build_event(
        action,
        event_type,
        id=uuid4(),
        fault_id=action["fault_id"],
        action_id=action["id"],
        note=action["note"],
    )


def append_events(session: Session, *, events: Sequence[RecordRow], changed_at: datetime) -> None:
    insert_rows(session, FaultEvent, events)
    derive_fault_progress(session, fault_ids={event["fault_id"] for event in events}, changed_at=changed_at)


def derive_fault_progress(session: Session, *, fault_ids: set[UUID], changed_at: datetime) -> None:
    """Recompute the faults' progress. Derive the state of their lights afterwards."""
    if not fault_ids:
        return
    progress = _select_progress(changed_at).where(match_any_id(Fault.id, fault_ids))
    statement = insert(FaultProgress).from_select(progress.selected_columns.keys(), progress)
    session.connection().execute(
        statement.on_conflict_do_update(index_elements=[FaultProgress.fault_id], set_=statement.excluded)
    )


def _build_event(cause: RecordRow, event_type: FaultEventType, **columns: object) -> RecordRow:
    inherited_columns = {name: cause[name] for name in _COLUMNS_FROM_CAUSE}
    return {**inherited_columns, "type": event_type, "status": STATUS_AFTER_EVENT[event_type], **columns}


def _select_progress(changed_at: datetime) -> Select[*tuple[Any, ...]]:
    events = select(FaultEvent).where(FaultEvent.fault_id == Fault.id)
    latest = events.order_by(FaultEvent.sequence_number.desc()).limit(1).lateral()
    latest_time = events.with_only_columns(func.max(FaultEvent.occurred_at))
    resolved_at = latest_time.where(FaultEvent.type == FaultEventType.RESOLVED).scalar_subquery()
    reopened_at = latest_time.where(FaultEvent.type == FaultEventType.REOPENED).scalar_subquery()
    is_closed = latest.c.status == FaultStatus.CLOSED
    return select(
        Fault.id.label("fault_id"),
        Fault.airport_id,
        Fault.light_id,
        latest.c.status,
        case((is_closed | (latest.c.status == FaultStatus.RESOLVED), resolved_at)).label("resolved_at"),
        reopened_at.label("reopened_at"),
        case((is_closed, latest.c.occurred_at)).label("closed_at"),
        case((is_closed, latest.c.user_id)).label("closed_by"),
        literal(changed_at, DateTime(timezone=True)).label("updated_at"),
    ).join_from(Fault, latest, true())
