from typing import Annotated
from uuid import UUID

from pydantic import Field, SkipValidation

from flarepath.actions.models import ActionType
from flarepath.api.schemas import ApiModel, Error, FiniteNumber, Note
from flarepath.lights.schemas import Light
from flarepath.records.schemas import RecordRequest, StoredRecord

MAX_BATCH_SIZE = 500
MAX_BOLT_COUNT = 99


class ActionRequest(RecordRequest):
    light_id: UUID
    type: ActionType
    torque_nm: FiniteNumber | None = Field(default=None, description="Greater than 0 and at most 500.")
    bolts_checked: Annotated[int, Field(strict=True, ge=1, le=MAX_BOLT_COUNT)] | None = None
    note: Note = ""


class Action(StoredRecord):
    light_id: UUID
    type: ActionType
    torque_nm: float | None
    bolts_checked: int | None
    note: str
    complete: bool = Field(description="False if the torque is outside the light's required range.")


class ActionReply(Action):
    light: Light


class ActionError(Error):
    record: ActionReply | None = Field(
        default=None, description="With `record_conflict`, the stored version, for its author only."
    )


class ActionBatchRequest(ApiModel):
    # ActionWriter validates each item, so that an invalid one fails alone.
    items: list[SkipValidation[ActionRequest]] = Field(max_length=MAX_BATCH_SIZE)


class ActionResult(ApiModel):
    id: UUID | None = Field(description="Null if the item has no valid id.")
    status: int = Field(description="The status that `POST /actions` would return for the item.")
    record: ActionReply | None
    error: ActionError | None


class ActionBatchReply(ApiModel):
    items: list[ActionResult]
