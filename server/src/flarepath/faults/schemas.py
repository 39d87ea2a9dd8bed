from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from flarepath.actions.models import ActionType
from flarepath.api.schemas import ApiModel, ChangePage, Note, Timestamp
from flarepath.faults.models import FaultCategory, FaultEventType, FaultSeverity, FaultStatus
from flarepath.lights.schemas import Light
from flarepath.photos.schemas import PhotoKeys
from flarepath.records.schemas import LightRecordRequest, RecordRequest, StoredRecord, VoidSummary
from flarepath.timestamps import get_current_timestamp


class FaultRequest(LightRecordRequest):
    """`createdAt` may also be sent as `reportedAt`, its name in a Fault."""

    category: FaultCategory
    severity: FaultSeverity
    description: Note = ""
    photo_keys: PhotoKeys

    @model_validator(mode="before")
    @classmethod
    def rename_reported_at(cls, body: object) -> object:
        if not isinstance(body, dict):
            return body
        fields = dict(body)
        return {"createdAt": fields.pop("reportedAt", None), **fields}


class FaultTransitionRequest(RecordRequest):
    id: UUID = Field(default_factory=uuid4)
    created_at: Timestamp = Field(default_factory=get_current_timestamp)
    note: Note = ""


class FaultTransition(FaultTransitionRequest):
    """A request together with the fields that its route supplies."""

    fault_id: UUID
    type: Literal[FaultEventType.CLOSED, FaultEventType.REOPENED]


class FaultReport(ApiModel):
    light_id: UUID
    category: FaultCategory
    severity: FaultSeverity
    description: str
    photo_keys: list[UUID]


class ActionSummary(ApiModel):
    type: ActionType
    torque_nm: float | None
    new_serial: str | None
    note: str
    complete: bool
    void: VoidSummary | None


class FaultEvent(StoredRecord):
    """A `reported` event has the id of its fault; a `closed` or `reopened` event, that of its request."""

    type: FaultEventType
    status: FaultStatus = Field(description="The fault's status after this event.")
    note: str
    action_id: UUID | None
    action: ActionSummary | None


class FaultEventRecord(FaultEvent, FaultReport):
    fault_id: UUID


class Fault(FaultReport):
    id: UUID
    airport_id: UUID
    light_code: str
    status: FaultStatus
    reported_by: UUID
    reported_by_name: str
    reported_at: Timestamp
    resolved_at: Timestamp | None
    closed_by: UUID | None
    updated_at: Timestamp
    events: list[FaultEvent] = Field(description="In the order in which they took effect.")


class FaultPage(ChangePage[Fault]):
    pass


class CurrentState(ApiModel):
    """What the reply to an upload adds to the stored record."""

    light: Light
    fault: Fault | None


class FaultReply(CurrentState, Fault, StoredRecord):
    pass


class FaultTransitionReply(CurrentState, FaultEventRecord):
    pass
