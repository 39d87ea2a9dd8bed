from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.faults.models import Fault
from flarepath.records.models import LightRecord


class ActionType(StrEnum):
    REPLACE = auto()
    REPAIR = auto()
    TORQUE = auto()
    RETORQUE = auto()


TORQUE_ACTION_TYPES = (ActionType.TORQUE, ActionType.RETORQUE)


class Action(LightRecord):
    __tablename__ = "actions"

    type: Mapped[ActionType]
    torque_nm: Mapped[float | None]
    bolts_checked: Mapped[int | None]
    wrench_id: Mapped[str | None]
    wrench_calibration_due_date: Mapped[date | None]
    new_serial: Mapped[str | None]
    previous_serial: Mapped[str | None]
    fault_id: Mapped[UUID | None] = mapped_column(ForeignKey(Fault.id))
    resolves_fault: Mapped[bool] = mapped_column(server_default="false")
    note: Mapped[str]
    complete: Mapped[bool]
