"""Selects the lights of a pack, and refuses a request that cannot give a useful one."""

import re

from sqlalchemy import ColumnElement, and_, exists, false, func, or_, select
from sqlalchemy.orm import QueryableAttribute, Session

from flarepath.actions.models import Action
from flarepath.api.schemas import MAX_YEAR, MIN_YEAR
from flarepath.errors import ApiError, ErrorCode
from flarepath.faults.models import FaultEvent
from flarepath.inspections.models import Inspection
from flarepath.lights.models import Light
from flarepath.photometry.models import PhotometricReading
from flarepath.records.models import Entry
from flarepath.reports.request import PackRequest, Period

MAX_RECORD_COUNT = 250_000

_RUNWAY = re.compile(r"(?:RWY|RUNWAY)?(\d\d?[LCR]?)(?:[/–-](\d\d?[LCR]?))?")


def check_pack_request(session: Session, *, request: PackRequest) -> None:
    period = request.period
    detail = f"from={period.first_day}, to={period.last_day}"
    if period.first_day > period.last_day:
        raise ApiError(ErrorCode.INVALID_DATE_RANGE, detail)
    if period.first_day.year < MIN_YEAR or period.last_day.year > MAX_YEAR:
        message = f"Choose days from {MIN_YEAR} to {MAX_YEAR}."
        raise ApiError(ErrorCode.INVALID_DATE_RANGE, detail, message=message)

    light_ids = select(Light.id).where(match_scope(session, request))
    if not session.scalar(select(exists(light_ids))):
        scope_detail = f"surfaceDesignator={request.surface_designator!r}, circuitId={request.circuit_id!r}"
        raise ApiError(ErrorCode.EMPTY_SCOPE, scope_detail)

    record_count = 0
    for model in (Action, FaultEvent, Inspection, PhotometricReading):
        statement = select(func.count()).where(model.light_id.in_(light_ids), match_period(model, period))
        record_count += session.execute(statement).scalar_one()
    if record_count > MAX_RECORD_COUNT:
        raise ApiError(ErrorCode.REPORT_TOO_LARGE, f"{record_count} records exceed {MAX_RECORD_COUNT}")


def match_period(model: type[Entry], period: Period) -> ColumnElement[bool]:
    return (model.occurred_at >= period.start) & (model.occurred_at < period.end)


def match_scope(session: Session, request: PackRequest) -> ColumnElement[bool]:
    """Build the condition for the pack's lights, decommissioned ones included."""
    return and_(Light.airport_id == request.airport_id, *_list_filters(session, request).values())


def count_unassigned_lights(session: Session, request: PackRequest) -> int:
    """Count the lights in service that are outside the scope only because a register field is empty."""
    filters = _list_filters(session, request)
    statement = select(func.count()).where(
        Light.airport_id == request.airport_id,
        (Light.decommissioned_at < request.period.end).is_not(True),
        or_(false(), *(column.is_(None) for column in filters)),
        *(column.is_(None) | condition for column, condition in filters.items()),
    )
    return session.execute(statement).scalar_one()


def _list_filters(
    session: Session, request: PackRequest
) -> dict[QueryableAttribute[str | None], ColumnElement[bool]]:
    filters: dict[QueryableAttribute[str | None], ColumnElement[bool]] = {}
    if request.surface_designator:
        keys = get_surface_keys(request.surface_designator)
        statement = select(Light.surface_designator).filter_by(airport_id=request.airport_id).distinct()
        designators = [item for item in session.scalars(statement) if get_surface_keys(item) & keys]
        filters[Light.surface_designator] = Light.surface_designator.in_(designators)
    if request.circuit_id:
        filters[Light.circuit_id] = func.lower(Light.circuit_id) == func.lower(request.circuit_id)
    return filters


def get_surface_keys(designator: str | None) -> set[str]:
    """Return a runway's directions, or another surface's name. Surfaces that share a key overlap."""
    name = "".join((designator or "").upper().split())
    match = _RUNWAY.fullmatch(name)
    return {direction.lstrip("0") for direction in match.groups() if direction} if match else {name}
