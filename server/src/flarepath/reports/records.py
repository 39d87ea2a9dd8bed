"""Loads everything that one pack reports on."""

from collections import Counter, namedtuple
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from flarepath.actions.models import TORQUE_ACTION_TYPES, Action
from flarepath.airports.models import Airport
from flarepath.exemptions.models import TorqueExemption
from flarepath.faults.models import Fault, FaultEvent, FaultProgress
from flarepath.inspections.models import Inspection
from flarepath.lights.models import Light
from flarepath.organizations.models import Organization, User
from flarepath.photometry.models import PhotometricReading
from flarepath.records.models import Entry, LightEntry
from flarepath.reports.request import PackRequest, Period
from flarepath.reports.scope import count_unassigned_lights, get_surface_keys, match_period, match_scope
from flarepath.reports.wording import get_natural_key
from flarepath.rounds.models import InspectionRound
from flarepath.timestamps import get_current_timestamp
from flarepath.voids.models import RecordVoid
from flarepath.voids.queries import is_voided

# A named tuple with a model's columns, which loads and reads several times faster than the model.
Row = Any


@dataclass(frozen=True)
class PackRecords:
    """Lists are oldest first, and hold the records of the period unless a comment says otherwise."""

    request: PackRequest
    airport: Airport
    organization_name: str
    generated_at: datetime
    user_names: dict[UUID, str]
    lights: dict[UUID, Row]
    # Lights that may be in scope, but lack the designator or circuit that would show it.
    unassigned_light_count: int
    actions: list[Row]
    inspections: list[Row]
    readings: list[Row]
    rounds: list[Row]
    # Also those before the period.
    exemptions: list[Row]
    # Faults that were not closed before the period, and their events up to its end.
    faults: list[Row]
    fault_events: list[Row]
    # Of any date, by the id of the voided record.
    voids: dict[UUID, Row]
    voided_records: dict[UUID, Row]
    # By light id, the valid torque nearest to the period on either side. A later one covers all bolts.
    earlier_torques: dict[UUID, Row]
    later_torques: dict[UUID, Row]

    @property
    def period(self) -> Period:
        return self.request.period

    def select_in_period(self, rows: Iterable[Row]) -> list[Row]:
        return [row for row in rows if row.occurred_at in self.period]

    def exclude_voided(self, rows: Iterable[Row]) -> list[Row]:
        return [row for row in rows if row.id not in self.voids]


def load_pack_records(session: Session, *, request: PackRequest) -> PackRecords:
    """`session` must read from one snapshot, or a concurrent upload could make the lists disagree."""
    airport = session.get_one(Airport, request.airport_id)
    loader = _EntryLoader(session, request)
    start, end = request.period.start, request.period.end
    lights = _fetch_rows(session, select(Light.__table__).where(loader.scope))
    unclosed_ids = select(FaultProgress.fault_id).where(
        FaultProgress.airport_id == airport.id, func.coalesce(FaultProgress.closed_at, end) >= start
    )
    is_period_event = (FaultEvent.airport_id == airport.id) & match_period(FaultEvent, request.period)
    fault_ids = unclosed_ids.union(select(FaultEvent.fault_id).where(is_period_event).correlate(None))
    voided_records = [
        row for model in (Action, Inspection) for row in loader.load_entries(model, is_voided(model))
    ]
    bolt_count = select(Light.bolt_count).where(Light.id == Action.light_id).scalar_subquery()
    covers_all_bolts = (Action.bolts_checked < bolt_count).is_not(True)
    return PackRecords(
        request=request,
        airport=airport,
        organization_name=session.get_one(Organization, airport.organization_id).name,
        generated_at=get_current_timestamp(),
        user_names=_load_user_names(session, airport),
        lights={light.id: light for light in sorted(lights, key=lambda light: get_natural_key(light.code))},
        unassigned_light_count=count_unassigned_lights(session, request),
        actions=loader.load_period(Action),
        inspections=loader.load_period(Inspection),
        readings=loader.load_period(PhotometricReading),
        rounds=_narrow_rounds(loader.load_period(InspectionRound), lights, request),
        exemptions=loader.load_entries(TorqueExemption, TorqueExemption.occurred_at < end),
        faults=loader.load_entries(Fault, Fault.id.in_(fault_ids)),
        fault_events=loader.load_entries(
            FaultEvent, FaultEvent.fault_id.in_(fault_ids), FaultEvent.occurred_at < end
        ),
        voids={void.record_id: void for void in loader.load_entries(RecordVoid)},
        voided_records={row.id: row for row in voided_records},
        earlier_torques=loader.load_first_torques(Action.occurred_at < start, Action.occurred_at.desc()),
        later_torques=loader.load_first_torques(
            (Action.occurred_at >= end) & covers_all_bolts, Action.occurred_at.asc()
        ),
    )


class _EntryLoader:
    def __init__(self, session: Session, request: PackRequest) -> None:
        self._session = session
        self._request = request
        self.scope = match_scope(session, request)

    def load_period(self, model: type[Entry]) -> list[Row]:
        return self.load_entries(model, match_period(model, self._request.period))

    def load_entries(self, model: type[Entry], *conditions: ColumnElement[bool]) -> list[Row]:
        statement = self._select_entries(model).where(*conditions)
        return _fetch_rows(self._session, statement.order_by(model.occurred_at, model.sequence_number))

    def load_first_torques(
        self, condition: ColumnElement[bool], order: ColumnElement[Any]
    ) -> dict[UUID, Row]:
        """Return each light's first complete, unvoided torque in `order`."""
        is_valid = Action.type.in_(TORQUE_ACTION_TYPES) & Action.complete & ~is_voided(Action)
        statement = self._select_entries(Action).where(is_valid, condition).order_by(Action.light_id, order)
        rows = _fetch_rows(self._session, statement.ext(distinct_on(Action.light_id)))
        return {row.light_id: row for row in rows}

    def _select_entries(self, model: type[Entry]) -> Select[Any]:
        statement = select(model.__table__).where(model.airport_id == self._request.airport_id)
        if issubclass(model, LightEntry):
            return statement.where(model.light_id.in_(select(Light.id).where(self.scope)))
        return statement


def _fetch_rows(session: Session, statement: Select[Any]) -> list[Row]:
    result = session.connection().execute(statement)
    row_type = namedtuple("Row", result.keys())  # type: ignore[misc]
    return list(map(row_type._make, result.all()))


def _load_user_names(session: Session, airport: Airport) -> dict[UUID, str]:
    """Users who share a name are told apart by their address."""
    users = session.scalars(select(User).filter_by(organization_id=airport.organization_id)).all()
    counts = Counter(user.display_name for user in users)
    return {
        user.id: user.display_name + (f" ({user.email})" if counts[user.display_name] > 1 else "")
        for user in users
    }


def _narrow_rounds(rounds: list[Row], lights: list[Row], request: PackRequest) -> list[Row]:
    """Keep the checks that cover any of `lights`, and the rounds that have such a check."""
    if not request.is_scoped:
        return rounds

    def get_keys(designator: str | None, system: str | None) -> set[tuple[str, str | None]]:
        return {(key, system) for key in get_surface_keys(designator)}

    groups = {(light.surface_designator, light.lighting_system) for light in lights}
    scope_keys = {key for group in groups for key in get_keys(*group)}

    def is_in_scope(check: dict[str, Any]) -> bool:
        return bool(get_keys(check["surfaceDesignator"], check["lightingSystem"]) & scope_keys)

    narrowed_rounds = (item._replace(coverage=list(filter(is_in_scope, item.coverage))) for item in rounds)
    return [item for item in narrowed_rounds if item.coverage]
