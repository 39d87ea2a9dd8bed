"""Derives the state of lights from their register values and their records."""

from collections.abc import Iterable
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Update,
    bindparam,
    case,
    func,
    select,
    true,
    update,
)
from sqlalchemy.orm import Session
from sqlalchemy.sql.selectable import LateralFromClause

from flarepath.actions.models import Action
from flarepath.database import match_any_id
from flarepath.lights.models import Light, TorqueWarning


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
    supersedes_register_torque = Action.torque_nm.is_not(None) & (
        Light.register_last_torque_at.is_(None) | (Action.occurred_at >= Light.register_last_torque_at)
    )
    attempt = _select_latest_action(supersedes_register_torque)
    torque = _select_latest_action(supersedes_register_torque & Action.complete)
    return (
        select(
            Light.id,
            func.coalesce(torque.c.occurred_at, Light.register_last_torque_at).label("last_torque_at"),
            func.coalesce(torque.c.torque_nm, Light.register_last_torque_nm).label("last_torque_nm"),
            func.coalesce(attempt.c.occurred_at, Light.register_last_torque_at).label(
                "last_torque_attempt_at"
            ),
            case(
                (~attempt.c.complete, TorqueWarning.OUT_OF_RANGE.value),
                (attempt.c.bolts_checked < Light.bolt_count, TorqueWarning.BOLTS_UNCHECKED.value),
            ).label("torque_warning"),
            Light.register_serial.label("serial"),
            Light.register_torque_never.label("torque_never"),
            Light.register_last_inspected_at.label("last_inspected_at"),
            Light.register_last_intensity_cd.label("last_intensity_cd"),
            Light.register_photometric_date.label("photometric_date"),
        )
        .select_from(Light)
        .outerjoin(attempt, true())
        .outerjoin(torque, true())
    )


def _select_latest_action(condition: ColumnElement[bool]) -> LateralFromClause:
    return (
        select(Action)
        .where(Action.light_id == Light.id, condition)
        .order_by(Action.occurred_at.desc(), Action.sequence_number.desc())
        .limit(1)
        .lateral()
    )
