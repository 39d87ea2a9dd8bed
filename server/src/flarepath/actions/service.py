from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from flarepath.actions import schemas
from flarepath.actions.models import Action
from flarepath.actions.schemas import ActionRequest
from flarepath.actions.torque import MAX_TORQUE_NM, is_torque_in_range, is_valid_torque
from flarepath.api.sql_json import build_json_object, cast_to_fragment
from flarepath.database import match_any_id
from flarepath.errors import ApiError, ErrorCode
from flarepath.lights.models import Light
from flarepath.lights.service import LIGHT_JSON, LightNotFoundError, find_airports_of_lights
from flarepath.lights.state import derive_light_states
from flarepath.organizations.models import User
from flarepath.records.writer import RecordRow, RecordWriter

ACTION_JSON = build_json_object(schemas.Action, Action, user_name=User.display_name)
_REPLY_JSON = build_json_object(schemas.ActionReply, Action, user_name=User.display_name, light=LIGHT_JSON)


class ActionWriter(RecordWriter[ActionRequest]):
    model = Action
    request_schema = ActionRequest
    select_replies = (
        select(Action.id, cast_to_fragment(_REPLY_JSON)).join_from(Action, Light).join_from(Action, User)
    )

    def find_airport_ids(self, requests: Sequence[ActionRequest]) -> set[UUID]:
        light_ids = [request.light_id for request in requests]
        return find_airports_of_lights(self.session, user=self.upload.user, light_ids=light_ids)

    def load_state(self, requests: Sequence[ActionRequest], airport_ids: set[UUID]) -> None:
        statement = select(Light.id, Light.airport_id, Light.required_torque_nm).where(
            match_any_id(Light.id, (request.light_id for request in requests)),
            match_any_id(Light.airport_id, airport_ids),
        )
        self._lights_by_id = {light.id: light for light in self.session.execute(statement)}

    def apply_request(self, request: ActionRequest) -> RecordRow:
        light = self._lights_by_id.get(request.light_id)
        if light is None:
            raise LightNotFoundError(request.light_id)
        if request.torque_nm is None or not is_valid_torque(request.torque_nm):
            detail = f"torqueNm={request.torque_nm} is outside (0, {MAX_TORQUE_NM}]"
            raise ApiError(ErrorCode.INVALID_TORQUE, detail)
        return {
            "airport_id": light.airport_id,
            "complete": is_torque_in_range(request.torque_nm, light.required_torque_nm),
        }

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        derive_light_states(self.session, light_ids={row["light_id"] for row in rows}, changed_at=changed_at)
