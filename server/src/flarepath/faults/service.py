from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func

from flarepath.airports.service import find_owning_airports
from flarepath.auth.sessions import require_supervisor
from flarepath.changes.feed import ChangeFeed
from flarepath.errors import ApiError, ErrorCode
from flarepath.faults.models import Fault, FaultEvent, FaultEventType, FaultProgress
from flarepath.faults.schemas import FaultReply, FaultRequest, FaultTransition, FaultTransitionReply
from flarepath.faults.serialization import EVENT_RECORD_FIELDS, FAULT_FIELDS, FAULT_JSON, select_fault_json
from flarepath.faults.timeline import (
    append_events,
    build_report_event,
    derive_fault_progress,
    load_state_machines,
)
from flarepath.lights.state import derive_light_states
from flarepath.photos.service import claim_photo_keys
from flarepath.records.light_writer import LightRecordWriter
from flarepath.records.serialization import select_replies
from flarepath.records.writer import RecordRow, RecordWriter

MAX_CLOSED_AGE_IN_FIRST_DOWNLOAD = timedelta(days=366)

FAULT_FEED = ChangeFeed(
    airport_id=FaultProgress.airport_id,
    updated_at=FaultProgress.updated_at,
    item_json=select_fault_json(FaultProgress.fault_id),
    first_page_condition=FaultProgress.closed_at.is_(None)
    | (FaultProgress.closed_at > func.now() - MAX_CLOSED_AGE_IN_FIRST_DOWNLOAD),
)


class FaultNotFoundError(ApiError):
    def __init__(self, fault_id: UUID) -> None:
        super().__init__(ErrorCode.FAULT_NOT_FOUND, f"faultId={fault_id} is not in the caller's organisation")


class FaultWriter(LightRecordWriter[FaultRequest]):
    model = Fault
    request_schema = FaultRequest
    reply_statement = select_replies(FaultReply, Fault, fault=FAULT_JSON, **FAULT_FIELDS)

    def apply_request(self, request: FaultRequest) -> RecordRow:
        airport_id = self.get_light(request).airport_id
        claim_photo_keys(self.session, user=self.upload.user, airport_id=airport_id, keys=request.photo_keys)
        return {"airport_id": airport_id}

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        append_events(self.session, events=[build_report_event(row) for row in rows], changed_at=changed_at)
        super().derive_state(rows, changed_at)


class FaultTransitionWriter(RecordWriter[FaultTransition]):
    model = FaultEvent
    request_schema = FaultTransition
    reply_statement = select_replies(
        FaultTransitionReply, FaultEvent, fault=select_fault_json(FaultEvent.fault_id), **EVENT_RECORD_FIELDS
    )

    def find_airport_ids(self, requests: Sequence[FaultTransition]) -> set[UUID]:
        fault_ids = [request.fault_id for request in requests]
        return find_owning_airports(self.session, user=self.upload.user, model=Fault, ids=fault_ids)

    def load_state(self, requests: Sequence[FaultTransition], airport_ids: set[UUID]) -> None:
        fault_ids = [request.fault_id for request in requests]
        self._faults_by_id = load_state_machines(self.session, fault_ids=fault_ids, airport_ids=airport_ids)

    def apply_request(self, request: FaultTransition) -> RecordRow:
        fault = self._faults_by_id.get(request.fault_id)
        if fault is None:
            raise FaultNotFoundError(request.fault_id)
        if request.type == FaultEventType.CLOSED:
            require_supervisor(self.upload.user)
        fault.apply_transition(request.type, occurred_at=self.upload.correct_timestamp(request.created_at))
        return {"airport_id": fault.airport_id, "light_id": fault.light_id, "status": fault.status}

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        derive_fault_progress(
            self.session, fault_ids={row["fault_id"] for row in rows}, changed_at=changed_at
        )
        derive_light_states(self.session, light_ids={row["light_id"] for row in rows}, changed_at=changed_at)
