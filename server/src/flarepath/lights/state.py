"""Derives the state of lights from their register values and their records."""

from collections.abc import Iterable
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Update, bindparam, case, func, select, true, update
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import LateralFromClause

from flarepath.actions.models import TORQUE_ACTION_TYPES, Action, ActionType
from flarepath.database import match_any_id
from flarepath.exemptions.models import TorqueExemption
from flarepath.faults.models import FaultProgress, FaultStatus
from flarepath.inspections.models import Inspection
from flarepath.lights.models import FaultState, Light, TorqueWarning
from flarepath.photometry.models import PhotometricReading
from flarepath.records.models import LightEntry
from flarepath.voids.queries import is_voided


def derive_light_states(session: Session, *, light_ids: Iterable[UUID], changed_at: datetime) -> None:
    """Recompute every derived column of the lights in one statement, and set `updated_at` to `changed_at`.

    The result does not depend on the previous state or on the order in which records arrived.
    `changed_at` must come from `allocate_change_timestamp` in the same transaction.
    """
    session.flush()
    session.connection().execute(_build_update(), {"light_ids": list(light_ids), "changed_at": changed_at})


@cache
def _build_update() -> Update:
    state = _select_states().where(match_any_id(Light.id, parameter_name="light_ids")).subquery()
    derived_columns = {column.name: column for column in state.c if column.name != "id"}
    return (
        update(Light)
        .where(Light.id == state.c.id)
        .values(updated_at=bindparam("changed_at"), **derived_columns)
    )


def _select_states() -> Select[*tuple[Any, ...]]:
    supersedes_register_torque = Action.type.in_(TORQUE_ACTION_TYPES) & (
        Light.register_last_torque_at.is_(None) | (Action.occurred_at >= Light.register_last_torque_at)
    )
    attempt = _select_latest_entry(Action, supersedes_register_torque)
    torque = _select_latest_entry(Action, supersedes_register_torque & Action.complete)
    replacement = _select_latest_entry(Action, Action.type == ActionType.REPLACE)
    inspection = _select_latest_entry(Inspection)
    exemption = _select_latest_entry(TorqueExemption)
    reading = _select_latest_entry(
        PhotometricReading,
        Light.register_photometric_date.is_(None)
        | (PhotometricReading.measured_on >= Light.register_photometric_date),
    )
    attempted_at = func.coalesce(attempt.c.occurred_at, Light.register_last_torque_at)
    statement = select(
        Light.id,
        func.coalesce(torque.c.occurred_at, Light.register_last_torque_at).label("last_torque_at"),
        func.coalesce(torque.c.torque_nm, Light.register_last_torque_nm).label("last_torque_nm"),
        attempted_at.label("last_torque_attempt_at"),
        case(
            (attempted_at < replacement.c.occurred_at, TorqueWarning.UNIT_REPLACED.value),
            (~attempt.c.complete, TorqueWarning.OUT_OF_RANGE.value),
            (attempt.c.bolts_checked < Light.bolt_count, TorqueWarning.BOLTS_UNCHECKED.value),
        ).label("torque_warning"),
        func.coalesce(exemption.c.torque_never, Light.register_torque_never).label("torque_never"),
        func.coalesce(replacement.c.new_serial, Light.register_serial).label("serial"),
        replacement.c.occurred_at.label("last_replaced_at"),
        func.greatest(inspection.c.occurred_at, Light.register_last_inspected_at).label("last_inspected_at"),
        _select_fault_state().label("fault_state"),
        func.coalesce(reading.c.intensity_cd, Light.register_last_intensity_cd).label("last_intensity_cd"),
        func.coalesce(reading.c.measured_on, Light.register_photometric_date).label("photometric_date"),
    ).select_from(Light)
    for latest_entry in (attempt, torque, replacement, inspection, exemption, reading):
        statement = statement.outerjoin(latest_entry, true())
    return statement


def _select_latest_entry(model: type[LightEntry], *conditions: ColumnElement[bool]) -> LateralFromClause:
    if issubclass(model, Action | Inspection):
        conditions = (*conditions, ~is_voided(model))
    return (
        select(model)
        .where(model.light_id == Light.id, *conditions)
        .order_by(model.occurred_at.desc(), model.sequence_number.desc())
        .limit(1)
        .lateral()
    )


def _select_fault_state() -> ColumnElement[str]:
    worst_state = case(
        (func.bool_or(FaultProgress.status == FaultStatus.OPEN), FaultState.OPEN.value),
        (func.bool_or(FaultProgress.status == FaultStatus.IN_PROGRESS), FaultState.IN_PROGRESS.value),
        else_=FaultState.NONE.value,
    )
    return select(worst_state).where(FaultProgress.light_id == Light.id).scalar_subquery()
