from collections import Counter
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.changes.cursor import allocate_change_timestamp
from flarepath.errors import CommandError
from flarepath.maps.models import AirportPlan
from flarepath.maps.pavements import read_pavements
from flarepath.maps.plan_builder import build_plan
from flarepath.maps.schemas import PlanLayer


@dataclass(frozen=True)
class PlanSummary:
    feature_counts: Counter[PlanLayer]
    skipped_count: int


def import_plan(
    session: Session, *, airport: Airport, paths: list[Path], encoding: str | None = None
) -> PlanSummary:
    """Replace the airport's plan with the pavement in the GeoJSON files at `paths`."""
    results = [read_pavements(path, encoding=encoding) for path in paths]
    pavements = [pavement for file_pavements, _ in results for pavement in file_pavements]
    if not pavements:
        raise CommandError(
            "nothing was imported: no line or polygon has an 'aeroway' or 'layer' property "
            "with the value runway, taxiway or apron"
        )
    plan = build_plan(pavements)
    airport.plan_updated_at = allocate_change_timestamp(session, airport_id=airport.id)
    session.merge(AirportPlan(airport_id=airport.id, geojson=plan.model_dump_json()))
    return PlanSummary(
        feature_counts=Counter(feature.properties.layer for feature in plan.features),
        skipped_count=sum(skipped_count for _, skipped_count in results),
    )
