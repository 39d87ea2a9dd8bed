"""SQL expressions for the JSON of faults and their events."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func
from sqlalchemy.dialects.postgresql import aggregate_order_by

from flarepath.actions.models import Action
from flarepath.api.sql_json import build_json_object, select_related
from flarepath.faults import schemas
from flarepath.faults.models import Fault, FaultEvent, FaultProgress
from flarepath.lights.models import Light
from flarepath.records.serialization import build_record_json, select_author_name, select_void_summary

_ACTION_SUMMARY = select_related(
    build_json_object(schemas.ActionSummary, Action, void=select_void_summary(Action)),
    Action.id,
    FaultEvent.action_id,
)
_EVENT_JSON = build_record_json(schemas.FaultEvent, FaultEvent, action=_ACTION_SUMMARY)
_EVENT_LIST = func.json_agg(aggregate_order_by(_EVENT_JSON, FaultEvent.sequence_number))

# The fields of `schemas.Fault` that are not columns of a `Fault` row.
FAULT_FIELDS: dict[str, SQLColumnExpression[Any]] = {
    "light_code": select_related(Light.code, Light.id, Fault.light_id),
    "reported_by": Fault.user_id,
    "reported_by_name": select_author_name(Fault),
    "reported_at": Fault.occurred_at,
    "events": select_related(_EVENT_LIST, FaultEvent.fault_id, Fault.id),
    **{
        name: select_related(getattr(FaultProgress, name), FaultProgress.fault_id, Fault.id)
        for name in ("status", "resolved_at", "closed_by", "updated_at")
    },
}
FAULT_JSON = build_json_object(schemas.Fault, Fault, **FAULT_FIELDS)

# The fields of `schemas.FaultEventRecord` that are not columns of a `FaultEvent` row.
EVENT_RECORD_FIELDS: dict[str, SQLColumnExpression[Any]] = {
    "action": _ACTION_SUMMARY,
    **{
        name: select_related(getattr(Fault, name), Fault.id, FaultEvent.fault_id)
        for name in ("category", "severity", "description", "photo_keys")
    },
}


def select_fault_json(fault_id: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return select_related(FAULT_JSON, Fault.id, fault_id)
