from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from flarepath.actions.models import Action
from flarepath.airports.service import find_owning_airports
from flarepath.auth.sessions import require_supervisor
from flarepath.database import match_any_id
from flarepath.errors import ApiError, ErrorCode
from flarepath.faults.serialization import select_fault_json
from flarepath.faults.timeline import derive_fault_progress
from flarepath.lights.state import derive_light_states
from flarepath.records.serialization import select_replies
from flarepath.records.writer import RecordRow, RecordWriter
from flarepath.voids.models import MODELS_BY_KIND, RecordVoid
from flarepath.voids.queries import match_void
from flarepath.voids.schemas import RecordVoidReply, RecordVoidRequest
from flarepath.voids.serialization import VOIDED_RECORD_JSON

_LINKED_FAULT_ID = (
    select(Action.fault_id).where(match_void(Action)).correlate_except(Action).scalar_subquery()
)


class RecordVoidWriter(RecordWriter[RecordVoidRequest]):
    model = RecordVoid
    request_schema = RecordVoidRequest
    reply_statement = select_replies(
        RecordVoidReply,
        RecordVoid,
        voided_record=VOIDED_RECORD_JSON,
        fault=select_fault_json(_LINKED_FAULT_ID),
    )

    def find_airport_ids(self, requests: Sequence[RecordVoidRequest]) -> set[UUID]:
        record_ids = [request.record_id for request in requests]
        airport_ids: set[UUID] = set()
        for model in MODELS_BY_KIND.values():
            airport_ids |= find_owning_airports(
                self.session, user=self.upload.user, model=model, ids=record_ids
            )
        return airport_ids

    def load_state(self, requests: Sequence[RecordVoidRequest], airport_ids: set[UUID]) -> None:
        record_ids = [request.record_id for request in requests]
        voids = self.session.scalars(select(RecordVoid).where(match_any_id(RecordVoid.record_id, record_ids)))
        self._voided_keys = {(void.record_kind, void.record_id) for void in voids}

    def apply_request(self, request: RecordVoidRequest) -> RecordRow:
        subject = f"recordKind={request.record_kind} recordId={request.record_id}"
        record = self.session.get(MODELS_BY_KIND[request.record_kind], request.record_id)
        if record is None or record.airport_id not in self.change_timestamps:
            raise ApiError(ErrorCode.RECORD_NOT_FOUND, f"{subject} is not in the caller's organisation")
        require_supervisor(self.upload.user)
        if not request.reason.strip():
            raise ApiError(ErrorCode.REASON_REQUIRED, "reason is blank")
        if (request.record_kind, request.record_id) in self._voided_keys:
            raise ApiError(ErrorCode.ALREADY_VOIDED, f"{subject} has another void")
        self._voided_keys.add((request.record_kind, request.record_id))
        return {"airport_id": record.airport_id, "light_id": record.light_id}

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        # No status changes, but the fault feed must carry the void in the linked event's action.
        statement = select(_LINKED_FAULT_ID).where(match_any_id(RecordVoid.id, (row["id"] for row in rows)))
        fault_ids = {fault_id for fault_id in self.session.scalars(statement) if fault_id}
        derive_fault_progress(self.session, fault_ids=fault_ids, changed_at=changed_at)
        derive_light_states(self.session, light_ids={row["light_id"] for row in rows}, changed_at=changed_at)
