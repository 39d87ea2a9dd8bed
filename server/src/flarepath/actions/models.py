from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.lights.models import Light
from flarepath.records.models import Record


class ActionType(StrEnum):
    TORQUE = auto()
    RETORQUE = auto()


class Action(Record):
    __tablename__ = "actions"
    __table_args__ = (Index(None, "light_id", "occurred_at", "sequence_number"),)

    light_id: Mapped[UUID] = mapped_column(ForeignKey(Light.id))
    type: Mapped[ActionType]
    torque_nm: Mapped[float | None]
    bolts_checked: Mapped[int | None]
    note: Mapped[str]
    complete: Mapped[bool]
