from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from flarepath.actions.models import Action
from flarepath.inspections.models import Inspection
from flarepath.records.models import LightRecord


class VoidableKind(StrEnum):
    ACTION = auto()
    INSPECTION = auto()


MODELS_BY_KIND: dict[VoidableKind, type[LightRecord]] = {
    VoidableKind.ACTION: Action,
    VoidableKind.INSPECTION: Inspection,
}


class RecordVoid(LightRecord):
    """Withdraws a record from the light's state. The record itself stays in the history."""

    __tablename__ = "record_voids"

    record_kind: Mapped[VoidableKind]
    record_id: Mapped[UUID]
    reason: Mapped[str]


Index(None, RecordVoid.record_id, RecordVoid.record_kind, unique=True)
