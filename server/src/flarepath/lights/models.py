from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from flarepath.airports.models import Airport
from flarepath.database import Base, GeneratedId


class LightingSystem(StrEnum):
    APPROACH_INNER = auto()
    APPROACH_OUTER = auto()
    RUNWAY_CENTERLINE = auto()
    THRESHOLD = auto()
    RUNWAY_EDGE = auto()
    TOUCHDOWN_ZONE = auto()
    RUNWAY_END = auto()
    STOP_BAR = auto()
    TAXIWAY_CENTERLINE = auto()
    TAXIWAY_EDGE = auto()
    PAPI = auto()
    OTHER = auto()


class FaultState(StrEnum):
    NONE = auto()
    OPEN = auto()
    IN_PROGRESS = auto()


class TorqueWarning(StrEnum):
    OUT_OF_RANGE = auto()
    BOLTS_UNCHECKED = auto()
    UNIT_REPLACED = auto()


class Light(Base):
    __tablename__ = "lights"
    __table_args__ = (UniqueConstraint("airport_id", "code"), Index(None, "airport_id", "updated_at"))

    id: Mapped[GeneratedId]
    airport_id: Mapped[UUID] = mapped_column(ForeignKey(Airport.id))
    # Always a result of `allocate_change_timestamp`.
    updated_at: Mapped[datetime]

    # Register values that no record changes.
    code: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    type: Mapped[str | None]
    manufacturer: Mapped[str | None]
    model: Mapped[str | None]
    install_date: Mapped[date | None]
    circuit_id: Mapped[str | None]
    ccr: Mapped[str | None]
    loop: Mapped[str | None]
    series_pos: Mapped[int | None]
    required_torque_nm: Mapped[float | None]
    bolt_count: Mapped[int | None]
    photometric_min_cd: Mapped[float | None]
    lighting_system: Mapped[LightingSystem | None]
    surface_designator: Mapped[str | None]
    light_row_id: Mapped[str | None]
    light_row_index: Mapped[int | None]
    barrette_id: Mapped[str | None]
    barrette_index: Mapped[int | None]
    decommissioned_at: Mapped[datetime | None]

    # Register values that records supersede.
    register_serial: Mapped[str | None]
    register_torque_never: Mapped[bool] = mapped_column(server_default="false")
    register_last_torque_at: Mapped[datetime | None]
    register_last_torque_nm: Mapped[float | None]
    register_last_inspected_at: Mapped[datetime | None]
    register_last_intensity_cd: Mapped[float | None]
    register_photometric_date: Mapped[date | None]

    # Derived state, written only by `derive_light_states`.
    serial: Mapped[str | None]
    torque_never: Mapped[bool] = mapped_column(server_default="false")
    last_torque_at: Mapped[datetime | None]
    last_torque_nm: Mapped[float | None]
    last_torque_attempt_at: Mapped[datetime | None]
    torque_warning: Mapped[TorqueWarning | None]
    last_inspected_at: Mapped[datetime | None]
    last_replaced_at: Mapped[datetime | None]
    last_intensity_cd: Mapped[float | None]
    photometric_date: Mapped[date | None]
    fault_state: Mapped[FaultState] = mapped_column(server_default=FaultState.NONE.value)
