from uuid import UUID

from pydantic import ConfigDict, Field, field_serializer

from flarepath.api.schemas import ApiModel, ChangePage, Note, ShortText, Timestamp
from flarepath.lights.models import LightingSystem
from flarepath.records.schemas import RecordRequest, StoredRecord

MAX_COVERAGE_ITEM_COUNT = 2000
MAX_FAULT_COUNT = 2000
MAX_LIGHT_COUNT = 1_000_000


class CoverageItem(ApiModel):
    """The lights of one system on one surface. Either is null where the register does not give it."""

    model_config = ConfigDict(extra="forbid")

    surface_designator: ShortText | None = None
    lighting_system: LightingSystem | None = None
    light_count: int = Field(strict=True, ge=0, le=MAX_LIGHT_COUNT)
    checked_at: Timestamp | None = Field(default=None, description="Null if chosen but not checked.")


class InspectionRoundRequest(RecordRequest):
    airport_id: UUID
    started_at: Timestamp
    coverage: list[CoverageItem] = Field(min_length=1, max_length=MAX_COVERAGE_ITEM_COUNT)
    fault_ids: list[UUID] = Field(default_factory=list, max_length=MAX_FAULT_COUNT)
    note: Note = ""

    @field_serializer("coverage")
    def serialize_coverage(self, coverage: list[CoverageItem]) -> list[dict[str, object]]:
        """Match the JSON column, with which a repeated upload is compared."""
        return [item.model_dump(mode="json", by_alias=True) for item in coverage]


class InspectionRound(StoredRecord):
    airport_id: UUID
    started_at: Timestamp
    coverage: list[CoverageItem]
    fault_ids: list[UUID] = Field(description="As sent. The server may not have every one of them.")
    note: str
    updated_at: Timestamp


class InspectionRoundReply(InspectionRound):
    light: None
    fault: None


class InspectionRoundPage(ChangePage[InspectionRound]):
    pass
