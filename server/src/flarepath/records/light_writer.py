from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from flarepath.airports.service import find_owning_airports
from flarepath.database import match_any_id
from flarepath.lights.models import Light
from flarepath.lights.service import LightNotFoundError
from flarepath.lights.state import derive_light_states
from flarepath.records.schemas import LightRecordRequest
from flarepath.records.writer import RecordRow, RecordWriter

RequestT = TypeVar("RequestT", bound=LightRecordRequest)

_SELECT_LIGHTS = select(
    Light.id, Light.airport_id, Light.required_torque_nm, Light.serial, Light.last_replaced_at
).where(match_any_id(Light.id, parameter_name="ids"))


@dataclass
class LightSnapshot:
    """The values that rules read. A writer updates them for the later records of its upload."""

    airport_id: UUID
    required_torque_nm: float | None
    serial: str | None
    last_replaced_at: datetime | None


class LightRecordWriter(RecordWriter[RequestT]):
    """The base for records whose request names a light."""

    def find_airport_ids(self, requests: Sequence[RequestT]) -> set[UUID]:
        light_ids = [request.light_id for request in requests]
        return find_owning_airports(self.session, user=self.upload.user, model=Light, ids=light_ids)

    def load_state(self, requests: Sequence[RequestT], airport_ids: set[UUID]) -> None:
        light_ids = [request.light_id for request in requests]
        rows = self.session.connection().execute(_SELECT_LIGHTS, {"ids": light_ids}).all()
        self._lights_by_id = {
            light_id: LightSnapshot(airport_id, required_torque_nm, serial, last_replaced_at)
            for light_id, airport_id, required_torque_nm, serial, last_replaced_at in rows
            if airport_id in airport_ids
        }

    def get_light(self, request: RequestT) -> LightSnapshot:
        light = self._lights_by_id.get(request.light_id)
        if light is None:
            raise LightNotFoundError(request.light_id)
        return light

    def derive_state(self, rows: Sequence[RecordRow], changed_at: datetime) -> None:
        derive_light_states(self.session, light_ids={row["light_id"] for row in rows}, changed_at=changed_at)
