from uuid import UUID

from flarepath.actions.schemas import Action
from flarepath.api.schemas import Note
from flarepath.faults.schemas import CurrentState
from flarepath.inspections.schemas import Inspection
from flarepath.records.schemas import RecordRequest, StoredRecord
from flarepath.voids.models import VoidableKind


class RecordVoidRequest(RecordRequest):
    record_kind: VoidableKind
    record_id: UUID
    reason: Note


class RecordVoid(StoredRecord):
    light_id: UUID
    record_kind: VoidableKind
    record_id: UUID
    reason: str
    voided_record: Action | Inspection


class RecordVoidReply(CurrentState, RecordVoid):
    pass
