from uuid import UUID

from pydantic import Field

from flarepath.api.schemas import ApiModel, Timestamp


class Airport(ApiModel):
    id: UUID
    icao: str
    name: str
    tenant_id: str
    time_zone: str
    light_count: int = Field(description="Excludes decommissioned lights.")
    inspection_interval_days: int
    plan_updated_at: Timestamp | None


class AirportList(ApiModel):
    items: list[Airport]
