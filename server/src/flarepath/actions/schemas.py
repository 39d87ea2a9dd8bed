from typing import Annotated
from uuid import UUID

from pydantic import Field, SkipValidation, StrictBool

from flarepath.actions.models import ActionType
from flarepath.api.schemas import ApiModel, CalendarDate, FiniteNumber, Note, TrimmedText
from flarepath.faults.schemas import CurrentState
from flarepath.records.schemas import LightRecordRequest, RecordError, VoidableRecord

MAX_BATCH_SIZE = 500
MAX_BOLT_COUNT = 99


class ActionRequest(LightRecordRequest):
    type: ActionType
    torque_nm: FiniteNumber | None = Field(default=None, description="Greater than 0 and at most 500.")
    bolts_checked: Annotated[int, Field(strict=True, ge=1, le=MAX_BOLT_COUNT)] | None = None
    wrench_id: TrimmedText | None = None
    wrench_calibration_due_date: CalendarDate | None = None
    new_serial: TrimmedText | None = None
    previous_serial: TrimmedText | None = Field(
        default=None, description="The serial that the device showed."
    )
    fault_id: UUID | None = None
    resolves_fault: StrictBool = Field(
        default=False, description="An incomplete action never resolves a fault."
    )
    note: Note = ""


class Action(VoidableRecord):
    light_id: UUID
    type: ActionType
    torque_nm: float | None
    bolts_checked: int | None
    wrench_id: str | None
    wrench_calibration_due_date: CalendarDate | None
    new_serial: str | None
    previous_serial: str | None
    fault_id: UUID | None
    resolves_fault: bool
    note: str
    complete: bool = Field(description="False if the torque is outside the light's required range.")


class ActionReply(CurrentState, Action):
    pass


class ActionBatchRequest(ApiModel):
    # ActionWriter validates each item, so that an invalid one fails alone.
    items: list[SkipValidation[ActionRequest]] = Field(max_length=MAX_BATCH_SIZE)


class ActionReceipt(CurrentState):
    """An ActionReply without the fields that the device already has or does not need."""

    id: UUID
    complete: bool


class ActionResult(ApiModel):
    id: UUID | None = Field(description="Null if the item has no valid id.")
    status: int = Field(description="The status that `POST /actions` would return for the item.")
    record: ActionReceipt | None
    error: RecordError | None


class ActionBatchReply(ApiModel):
    items: list[ActionResult]
