from datetime import date
from uuid import UUID

from pydantic import Field

from flarepath.api.schemas import ApiModel, ChangePage, Timestamp
from flarepath.lights.models import FaultState, LightingSystem, TorqueWarning


class Light(ApiModel):
    id: UUID
    airport_id: UUID
    code: str
    lat: float
    lon: float
    type: str | None
    manufacturer: str | None
    model: str | None
    serial: str | None
    install_date: date | None
    circuit_id: str | None
    ccr: str | None
    loop: str | None
    series_pos: int | None
    lighting_system: LightingSystem | None
    surface_designator: str | None
    light_row_id: str | None
    light_row_index: int | None
    barrette_id: str | None
    barrette_index: int | None
    photometric_min_cd: float | None
    last_intensity_cd: float | None
    photometric_date: date | None
    required_torque_nm: float | None
    bolt_count: int | None
    torque_never: bool
    last_torque_at: Timestamp | None = Field(description="The newest complete torque.")
    last_torque_nm: float | None
    last_torque_attempt_at: Timestamp | None = Field(description="The newest torque, complete or not.")
    torque_warning: TorqueWarning | None
    last_inspected_at: Timestamp | None
    last_replaced_at: Timestamp | None
    fault_state: FaultState
    decommissioned_at: Timestamp | None
    updated_at: Timestamp


class LatestChanges(ApiModel):
    """The newest `updatedAt` in each other feed, so that an idle poll needs only one request."""

    faults: Timestamp | None
    inspection_rounds: Timestamp | None


class LightPage(ChangePage[Light]):
    latest_changes: LatestChanges
