from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base
from flarepath.lights.models import Light
from flarepath.records.models import LightRecord


class FaultCategory(StrEnum):
    LAMP_OUT = auto()
    DAMAGED = auto()
    DIM = auto()
    WATER_INGRESS = auto()
    LOOSE = auto()
    OTHER = auto()


class FaultSeverity(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class FaultStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    RESOLVED = auto()
    CLOSED = auto()


class FaultEventType(StrEnum):
    REPORTED = auto()
    PROGRESSED = auto()
    RESOLVED = auto()
    CLOSED = auto()
    REOPENED = auto()


class Fault(LightRecord):
    """The report, as it was made."""

    __tablename__ = "faults"

    category: Mapped[FaultCategory]
    severity: Mapped[FaultSeverity]
    description: Mapped[str]
    photo_keys: Mapped[list[UUID]]


class FaultEvent(LightRecord):
    """One step of a fault's timeline. Steps take effect in `sequence_number` order."""

    __tablename__ = "fault_events"

    fault_id: Mapped[UUID] = mapped_column(ForeignKey(Fault.id), index=True)
    type: Mapped[FaultEventType]
    # The fault's status after this event.
    status: Mapped[FaultStatus]
    note: Mapped[str]
    action_id: Mapped[UUID | None] = mapped_column(ForeignKey("actions.id"))


class FaultProgress(Base):
    """Derived state, written only by `derive_fault_progress`."""

    __tablename__ = "fault_progress"
    __table_args__ = (Index(None, "airport_id", "updated_at"),)

    fault_id: Mapped[UUID] = mapped_column(ForeignKey(Fault.id), primary_key=True)
    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id))
    light_id: Mapped[UUID] = mapped_column(ForeignKey(Light.id), index=True)
    status: Mapped[FaultStatus]
    resolved_at: Mapped[datetime | None]
    reopened_at: Mapped[datetime | None]
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None]
    updated_at: Mapped[datetime]
