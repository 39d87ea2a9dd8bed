from collections.abc import Iterator, Sequence
from datetime import datetime
from uuid import UUID

from flarepath.actions.models import Action, ActionType
from flarepath.actions.rules import check_action
from flarepath.actions.schemas import ActionReceipt, ActionReply, ActionRequest
from flarepath.actions.torque import is_torque_in_range
from flarepath.errors import ApiError, ErrorCode
from flarepath.faults.serialization import select_fault_json
from flarepath.faults.service import FaultNotFoundError
from flarepath.faults.timeline import append_events, build_action_event, load_state_machines
from flarepath.records.light_writer import LightRecordWriter, LightSnapshot
from flarepath.records.serialization import select_replies
from flarepath.records.writer import RecordRow


class ActionWriter(LightRecordWriter[ActionRequest]):
    model = Action
    request_schema = ActionRequest
    reply_statement = select_replies(ActionReply, Action, fault=select_fault_json(Action.fault_id))
    receipt_statement = select_replies(ActionReceipt, Action, fault=select_fault_json(Action.fault_id))

    def load_state(self, requests: Sequence[ActionRequest], airport_ids: set[UUID]) -> None:
        super().load_state(requests, airport_ids)
        fault_ids = [request.fault_id for request in requests if request.fault_id]
        self._faults_by_id = load_state_machines(self.session, fault_ids=fault_ids, airport_ids=airport_ids)

    def apply_request(self, request: ActionRequest) -> RecordRow:
        light = self.get_light(request)
        check_action(request, current_serial=light.serial)
        if request.fault_id:
            self._check_fault_link(request.fault_id, request.light_id)
        if request.type == ActionType.REPLACE:
            self._replace_serial(light, request)
        is_complete = not request.torque_nm or is_torque_in_range(request.torque_nm, light.required_torque_nm)
        return {"airport_id": light.airport_id, "complete": is_complete}

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        append_events(self.session, events=list(self._generate_fault_events(rows)), changed_at=changed_at)
        super().derive_state(rows, changed_at)

    def _check_fault_link(self, fault_id: UUID, light_id: UUID) -> None:
        if fault_id not in self._faults_by_id:
            raise FaultNotFoundError(fault_id)
        if self._faults_by_id[fault_id].light_id != light_id:
            raise ApiError(ErrorCode.FAULT_ON_OTHER_LIGHT, f"faultId={fault_id} is not on lightId={light_id}")

    def _replace_serial(self, light: LightSnapshot, request: ActionRequest) -> None:
        occurred_at = self.upload.correct_timestamp(request.created_at)
        if light.last_replaced_at is None or occurred_at >= light.last_replaced_at:
            light.serial = request.new_serial
            light.last_replaced_at = occurred_at

    def _generate_fault_events(self, rows: Sequence[RecordRow]) -> Iterator[RecordRow]:
        for row in rows:
            if row["fault_id"] is None:
                continue
            event_type = self._faults_by_id[row["fault_id"]].apply_action(
                occurred_at=row["occurred_at"], is_resolving=row["resolves_fault"] and row["complete"]
            )
            if event_type:
                yield build_action_event(row, event_type)
