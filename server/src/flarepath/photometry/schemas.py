from datetime import date
from uuid import UUID

from pydantic import Field

from flarepath.api.schemas import ApiModel, Timestamp


class PhotometricReading(ApiModel):
    id: UUID
    light_id: UUID
    measured_on: date
    intensity_cd: float
    occurred_at: Timestamp = Field(description="For ordering only: the time of day is unknown.")
    received_at: Timestamp
