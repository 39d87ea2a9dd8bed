from collections.abc import Iterable
from functools import cache
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import Session

from flarepath.airports import schemas
from flarepath.airports.models import Airport
from flarepath.auth.sessions import AuthenticatedUser
from flarepath.database import match_any_id
from flarepath.errors import ApiError, ErrorCode
from flarepath.lights.models import Light
from flarepath.maps.service import describe_imagery
from flarepath.organizations.models import Organization
from flarepath.records.models import Record

_SELECT_ACCESSIBLE_AIRPORT = select(Airport).filter_by(
    id=bindparam("airport_id"), organization_id=bindparam("organization_id")
)
_SELECT_DATASET_ID = _SELECT_ACCESSIBLE_AIRPORT.with_only_columns(Airport.dataset_id)


class AirportNotFoundError(ApiError):
    def __init__(self, airport_id: UUID) -> None:
        super().__init__(
            ErrorCode.AIRPORT_NOT_FOUND, f"airportId={airport_id} is not in the caller's organisation"
        )


def get_accessible_airport(session: Session, *, user: AuthenticatedUser, airport_id: UUID) -> Airport:
    """Return the airport. Raise the same 404 for an unknown id as for another organisation's."""
    parameters = {"airport_id": airport_id, "organization_id": user.organization_id}
    airport = session.scalar(_SELECT_ACCESSIBLE_AIRPORT, parameters)
    if airport is None:
        raise AirportNotFoundError(airport_id)
    return airport


def get_dataset_id(session: Session, *, user: AuthenticatedUser, airport_id: UUID) -> UUID:
    """Check access as `get_accessible_airport` does, without its cost of loading an ORM object."""
    parameters = {"airport_id": airport_id, "organization_id": user.organization_id}
    dataset_id = session.connection().scalar(_SELECT_DATASET_ID, parameters)
    if dataset_id is None:
        raise AirportNotFoundError(airport_id)
    return dataset_id


def find_owning_airports(
    session: Session, *, user: AuthenticatedUser, model: type[Light | Record], ids: Iterable[UUID]
) -> set[UUID]:
    """Return the ids of the airports in the user's organisation that have a `model` row among `ids`."""
    parameters = {"ids": list(ids), "organization_id": user.organization_id}
    return set(session.connection().scalars(_select_owning_airports(model), parameters))


@cache
def _select_owning_airports(model: type[Light | Record]) -> Select[UUID]:
    return (
        select(model.airport_id)
        .distinct()
        .join(Airport)
        .where(
            match_any_id(model.id, parameter_name="ids"),
            Airport.organization_id == bindparam("organization_id"),
        )
    )


def find_airports(
    session: Session, *, user: AuthenticatedUser, icao: str | None, tenant_id: str | None
) -> list[Airport]:
    statement = select(Airport).filter_by(organization_id=user.organization_id).order_by(Airport.icao)
    if icao:
        statement = statement.where(Airport.icao == icao.upper())
    if tenant_id:
        statement = statement.join(Organization).where(Organization.tenant_id == tenant_id)
    return list(session.scalars(statement))


def describe_airport(session: Session, *, airport: Airport) -> schemas.Airport:
    count_lights = select(func.count()).where(
        Light.airport_id == airport.id, Light.decommissioned_at.is_(None)
    )
    return schemas.Airport(
        id=airport.id,
        icao=airport.icao,
        name=airport.name,
        tenant_id=session.get_one(Organization, airport.organization_id).tenant_id,
        time_zone=airport.time_zone,
        light_count=session.execute(count_lights).scalar_one(),
        inspection_interval_days=airport.inspection_interval_days,
        runway_operations=airport.runway_operations,
        plan_updated_at=airport.plan_updated_at,
        imagery=describe_imagery(session, airport=airport),
    )
