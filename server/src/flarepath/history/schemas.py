from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from flarepath.actions.schemas import Action
from flarepath.api.schemas import ApiModel, Page, ShortText, Timestamp, TrimmedText
from flarepath.exemptions.schemas import TorqueExemption
from flarepath.faults.schemas import FaultEventRecord
from flarepath.inspections.schemas import Inspection
from flarepath.photometry.schemas import PhotometricReading
from flarepath.rounds.schemas import InspectionRound
from flarepath.voids.schemas import RecordVoid


class HistoryKind(StrEnum):
    ACTION = auto()
    FAULT_EVENT = auto()
    INSPECTION = auto()
    INSPECTION_ROUND = auto()
    PHOTOMETRIC_READING = auto()
    RECORD_VOID = auto()
    TORQUE_EXEMPTION = auto()


class HistoryCategory(StrEnum):
    FAULTS = auto()
    TORQUES = auto()
    INSPECTIONS = auto()


class AirportHistoryQuery(ApiModel):
    start: Timestamp | None = Field(default=None, alias="from", description="Inclusive.")
    end: Timestamp | None = Field(default=None, alias="to", description="Exclusive.")
    category: HistoryCategory | None = None
    circuit_id: ShortText | None = None
    user_id: UUID | None = None
    search: TrimmedText | None = Field(
        default=None, description="Part of a light's code or circuit, a note, or a fault's description."
    )
    cursor: ShortText | None = None


class HistoryItem(ApiModel):
    id: UUID
    kind: HistoryKind
    occurred_at: Timestamp
    light_id: UUID | None = Field(description="Null for an inspection round, as is `lightCode`.")
    light_code: str | None
    user_id: UUID | None = Field(description="Null for an imported reading, as is `userName`.")
    user_name: str | None
    record: (
        Action
        | FaultEventRecord
        | Inspection
        | InspectionRound
        | PhotometricReading
        | RecordVoid
        | TorqueExemption
    )


class HistoryPage(Page[HistoryItem]):
    pass


class AirportHistoryPage(HistoryPage):
    total_count: int = Field(description="The number of matching items on all pages.")
