"""The tables that a history merges."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, literal, null, select, true

from flarepath.actions.models import TORQUE_ACTION_TYPES, Action
from flarepath.api.sql_json import build_json_object, cast_to_fragment, select_related
from flarepath.exemptions import schemas as exemption_schemas
from flarepath.exemptions.models import TorqueExemption
from flarepath.faults.models import FaultEvent
from flarepath.faults.schemas import FaultEventRecord
from flarepath.faults.serialization import EVENT_RECORD_FIELDS
from flarepath.history.schemas import HistoryCategory, HistoryItem, HistoryKind
from flarepath.inspections.models import Inspection
from flarepath.lights.models import Light
from flarepath.photometry import schemas as photometry_schemas
from flarepath.photometry.models import PhotometricReading
from flarepath.records.models import Entry, LightEntry, Record
from flarepath.records.serialization import build_record_json, select_author_name
from flarepath.rounds.models import InspectionRound
from flarepath.rounds.service import ROUND_JSON
from flarepath.voids import schemas as void_schemas
from flarepath.voids.models import RecordVoid, VoidableKind
from flarepath.voids.queries import has_voided_record
from flarepath.voids.serialization import ACTION_JSON, INSPECTION_JSON, VOIDED_RECORD_JSON


@dataclass(frozen=True, eq=False)
class HistorySource:
    kind: HistoryKind
    model: type[Entry]
    record_json: ColumnElement[Any]
    conditions_by_category: Mapping[HistoryCategory, ColumnElement[bool]]
    searchable_texts: Sequence[SQLColumnExpression[str | None]]

    @cached_property
    def item_statement(self) -> Select[*tuple[Any, ...]]:
        """Selects the sort key and the `HistoryItem` of each row, newest first."""
        model = self.model
        fields: dict[str, SQLColumnExpression[Any]] = {
            name: null() for name in ("light_id", "light_code", "user_id", "user_name")
        }
        if issubclass(model, LightEntry):
            fields.update(
                light_id=model.light_id, light_code=select_related(Light.code, Light.id, model.light_id)
            )
        if issubclass(model, Record):
            fields.update(user_id=model.user_id, user_name=select_author_name(model))
        item_json = build_json_object(
            HistoryItem, model, kind=literal(self.kind.value), record=self.record_json, **fields
        )
        statement = select(
            model.occurred_at, model.sequence_number, cast_to_fragment(item_json).label("item")
        )
        return statement.order_by(model.occurred_at.desc(), model.sequence_number.desc())


_IS_TORQUE = Action.type.in_(TORQUE_ACTION_TYPES)

HISTORY_SOURCES = [
    HistorySource(
        kind=HistoryKind.ACTION,
        model=Action,
        record_json=ACTION_JSON,
        conditions_by_category={
            HistoryCategory.TORQUES: _IS_TORQUE,
            HistoryCategory.FAULTS: ~_IS_TORQUE,
        },
        searchable_texts=[Action.note, Action.wrench_id],
    ),
    HistorySource(
        kind=HistoryKind.FAULT_EVENT,
        model=FaultEvent,
        record_json=build_record_json(FaultEventRecord, FaultEvent, **EVENT_RECORD_FIELDS),
        conditions_by_category={HistoryCategory.FAULTS: true()},
        searchable_texts=[FaultEvent.note, EVENT_RECORD_FIELDS["description"]],
    ),
    HistorySource(
        kind=HistoryKind.INSPECTION,
        model=Inspection,
        record_json=INSPECTION_JSON,
        conditions_by_category={HistoryCategory.INSPECTIONS: true()},
        searchable_texts=[Inspection.note],
    ),
    HistorySource(
        kind=HistoryKind.INSPECTION_ROUND,
        model=InspectionRound,
        record_json=ROUND_JSON,
        conditions_by_category={HistoryCategory.INSPECTIONS: true()},
        searchable_texts=[InspectionRound.note],
    ),
    HistorySource(
        kind=HistoryKind.TORQUE_EXEMPTION,
        model=TorqueExemption,
        record_json=build_record_json(exemption_schemas.TorqueExemption, TorqueExemption),
        conditions_by_category={HistoryCategory.TORQUES: true()},
        searchable_texts=[TorqueExemption.note],
    ),
    HistorySource(
        kind=HistoryKind.PHOTOMETRIC_READING,
        model=PhotometricReading,
        record_json=build_json_object(photometry_schemas.PhotometricReading, PhotometricReading),
        conditions_by_category={},
        searchable_texts=[],
    ),
    HistorySource(
        kind=HistoryKind.RECORD_VOID,
        model=RecordVoid,
        record_json=build_record_json(void_schemas.RecordVoid, RecordVoid, voided_record=VOIDED_RECORD_JSON),
        conditions_by_category={
            HistoryCategory.TORQUES: has_voided_record(Action, _IS_TORQUE),
            HistoryCategory.FAULTS: has_voided_record(Action, ~_IS_TORQUE),
            HistoryCategory.INSPECTIONS: RecordVoid.record_kind == VoidableKind.INSPECTION,
        },
        searchable_texts=[RecordVoid.reason],
    ),
]
