from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import shapely
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.errors import CommandError
from flarepath.imports.register.positions import Position, get_distance_km
from flarepath.lights.models import Light
from flarepath.maps.models import AirportPlan
from flarepath.maps.pavements import Pavement, read_pavements
from flarepath.maps.plan_builder import build_plan
from flarepath.maps.schemas import PlanLayer
from flarepath.maps.service import get_plan_json

MAX_EXTENT_KM = 50
MAX_DISTANCE_TO_LIGHTS_KM = 25


@dataclass(frozen=True)
class PlanSummary:
    feature_counts: Counter[PlanLayer]
    skipped_count: int
    default_width_count: int


def import_plan(
    session: Session,
    *,
    airport: Airport,
    paths: list[Path],
    encoding: str | None = None,
    crs: str | None = None,
) -> PlanSummary:
    """Replace the airport's plan with the pavement in the GeoJSON files at `paths`."""
    files = [read_pavements(path, encoding=encoding, crs=crs) for path in paths]
    pavements = [pavement for file in files for pavement in file.pavements]
    _validate_position(session, airport, pavements)
    plan = build_plan(pavements)
    geojson = plan.model_dump_json()
    # An unchanged plan keeps its timestamp, so that phones do not download it again.
    if geojson != get_plan_json(session, airport=airport):
        airport.plan_updated_at = allocate_change_timestamp(session, airport_id=airport.id)
        session.merge(AirportPlan(airport_id=airport.id, geojson=geojson))
    return PlanSummary(
        feature_counts=Counter(feature.properties.layer for feature in plan.features),
        skipped_count=sum(file.skipped_count for file in files),
        default_width_count=sum(item.is_center_line and item.width_m is None for item in pavements),
    )


def _validate_position(session: Session, airport: Airport, pavements: list[Pavement]) -> None:
    west, south, east, north = shapely.total_bounds([pavement.geometry for pavement in pavements])
    extent_km = get_distance_km(Position(south, west), Position(north, east))
    if extent_km > MAX_EXTENT_KM:
        raise CommandError(
            f"nothing was imported: the pavement spans {extent_km:,.0f} km, and the limit is "
            f"{MAX_EXTENT_KM} km. Export only this airport"
        )
    medians = (func.percentile_disc(0.5).within_group(column) for column in (Light.lon, Light.lat))
    statement = select(*medians).where(Light.airport_id == airport.id, Light.decommissioned_at.is_(None))
    lon, lat = session.execute(statement).one()
    if lon is None:
        return
    distance_km = get_distance_km(Position(lat, lon), Position((south + north) / 2, (west + east) / 2))
    if distance_km > MAX_DISTANCE_TO_LIGHTS_KM:
        raise CommandError(
            f"nothing was imported: the pavement lies {distance_km:,.0f} km from the lights of "
            f"{airport.icao}. Check --icao, --crs, and that longitude comes before latitude"
        )
