from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.maps.models import AirportPlan
from flarepath.maps.schemas import Plan


def get_plan_json(session: Session, *, airport: Airport) -> str:
    plan = session.get(AirportPlan, airport.id)
    return plan.geojson if plan else Plan(type="FeatureCollection", features=[]).model_dump_json()
