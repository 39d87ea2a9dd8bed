from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from flarepath.api.schemas import Note, ShortText
from flarepath.faults.schemas import CurrentState
from flarepath.photos.schemas import PhotoKeys
from flarepath.records.schemas import LightRecordRequest, VoidableRecord

MAX_CHECKLIST_ITEM_COUNT = 20

Checklist = Annotated[
    dict[ShortText, Literal["pass", "fail", "na"]],
    Field(min_length=1, max_length=MAX_CHECKLIST_ITEM_COUNT, description="The app defines the keys."),
]


class InspectionRequest(LightRecordRequest):
    items: Checklist
    note: Note = ""
    photo_keys: PhotoKeys


class Inspection(VoidableRecord):
    light_id: UUID
    items: Checklist
    note: str
    photo_keys: list[UUID]


class InspectionReply(CurrentState, Inspection):
    pass
