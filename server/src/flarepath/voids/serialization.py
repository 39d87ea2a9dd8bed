"""SQL expressions for the JSON of voids, and of the records that can be voided."""

from sqlalchemy import case

from flarepath.actions import schemas as action_schemas
from flarepath.actions.models import Action
from flarepath.api.sql_json import select_related
from flarepath.inspections import schemas as inspection_schemas
from flarepath.inspections.models import Inspection
from flarepath.records.serialization import build_record_json
from flarepath.voids.models import RecordVoid, VoidableKind

ACTION_JSON = build_record_json(action_schemas.Action, Action)
INSPECTION_JSON = build_record_json(inspection_schemas.Inspection, Inspection)
VOIDED_RECORD_JSON = case(
    (
        RecordVoid.record_kind == VoidableKind.ACTION,
        select_related(ACTION_JSON, Action.id, RecordVoid.record_id),
    ),
    else_=select_related(INSPECTION_JSON, Inspection.id, RecordVoid.record_id),
)
