"""The tables that a history merges."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, literal, null, select, true

from flarepath.actions import schemas as action_schemas
from flarepath.actions.models import TORQUE_ACTION_TYPES, Action
from flarepath.api.sql_json import build_json_object, cast_to_fragment, select_related
from flarepath.exemptions import schemas as exemption_schemas
from flarepath.exemptions.models import TorqueExemption
from flarepath.faults.models import FaultEvent
from flarepath.faults.schemas import FaultEventRecord
from flarepath.faults.serialization import EVENT_RECORD_FIELDS
from flarepath.history.schemas import HistoryCategory, HistoryItem, HistoryKind
from flarepath.inspections import schemas as inspection_schemas
from flarepath.inspections.models import Inspection
from flarepath.lights.models import Light
from flarepath.photometry import schemas as photometry_schemas
from flarepath.photometry.models import PhotometricReading
from flarepath.records.models import LightEntry, Record
from flarepath.records.serialization import build_record_json, select_author_name


@dataclass(frozen=True, eq=False)
class HistorySource:
    kind: HistoryKind
    model: type[LightEntry]
    record_json: ColumnElement[Any]
    conditions_by_category: Mapping[HistoryCategory, ColumnElement[bool]]
    searchable_texts: Sequence[SQLColumnExpression[str]]

    @cached_property
    def item_statement(self) -> Select[*tuple[Any, ...]]:
        """Selects the sort key and the `HistoryItem` of each row, newest first."""
        item_json = build_json_object(
            HistoryItem,
            self.model,
            kind=literal(self.kind.value),
            light_code=select_related(Light.code, Light.id, self.model.light_id),
            user_id=self.model.user_id if issubclass(self.model, Record) else null(),
            user_name=select_author_name(self.model) if issubclass(self.model, Record) else null(),
            record=self.record_json,
        )
        return select(
            self.model.occurred_at, self.model.sequence_number, cast_to_fragment(item_json).label("item")
        ).order_by(self.model.occurred_at.desc(), self.model.sequence_number.desc())


HISTORY_SOURCES = [
    HistorySource(
        kind=HistoryKind.ACTION,
        model=Action,
        record_json=build_record_json(action_schemas.Action, Action),
        conditions_by_category={
            HistoryCategory.TORQUES: Action.type.in_(TORQUE_ACTION_TYPES),
            HistoryCategory.FAULTS: Action.type.not_in(TORQUE_ACTION_TYPES),
        },
        searchable_texts=[Action.note],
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
        record_json=build_record_json(inspection_schemas.Inspection, Inspection),
        conditions_by_category={HistoryCategory.INSPECTIONS: true()},
        searchable_texts=[Inspection.note],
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
]
