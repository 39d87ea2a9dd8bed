from uuid import UUID

from pydantic import Field

from flarepath.airports.models import RunwayOperation
from flarepath.api.schemas import ApiModel, Timestamp
from flarepath.maps.schemas import Imagery


class Airport(ApiModel):
    id: UUID
    icao: str
    name: str
    tenant_id: str
    time_zone: str
    light_count: int = Field(description="Excludes decommissioned lights.")
    inspection_interval_days: int
    runway_operations: dict[str, list[RunwayOperation]] = Field(description="By direction, such as `09L`.")
    plan_updated_at: Timestamp | None
    imagery: Imagery | None


class AirportList(ApiModel):
    items: list[Airport]
