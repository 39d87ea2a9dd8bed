from uuid import UUID

from pydantic import StrictBool

from flarepath.api.schemas import Note
from flarepath.faults.schemas import CurrentState
from flarepath.records.schemas import LightRecordRequest, RecordRequest, StoredRecord


class TorqueExemptionRequest(RecordRequest):
    torque_never: StrictBool
    note: Note = ""


class LightExemptionRequest(TorqueExemptionRequest, LightRecordRequest):
    """A request together with the light id from its path."""


class TorqueExemption(StoredRecord):
    light_id: UUID
    torque_never: bool
    note: str


class TorqueExemptionReply(CurrentState, TorqueExemption):
    pass
