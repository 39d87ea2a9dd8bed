"""Creates the demo organisation at DATABASE_URL unless it exists. Run: python -m dev.demo.seed"""

import json
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import select
from sqlalchemy.orm import Session

from flarepath.airports.administration import create_airport, update_runway_operations
from flarepath.airports.models import Airport, RunwayOperation
from flarepath.cli.transaction import open_transaction
from flarepath.imports.options import ImportOptions
from flarepath.imports.register.service import import_register
from flarepath.lights.models import Light
from flarepath.maps.imagery_import import import_imagery
from flarepath.maps.plan_import import import_plan
from flarepath.maps.schemas import Plan
from flarepath.maps.service import get_plan_json
from flarepath.organizations.administration import create_organization, create_user
from flarepath.organizations.models import Organization, User
from flarepath.photometry.service import store_readings
from flarepath.settings import MediaSettings, load_settings

from .activity import generate_activity
from .imagery import write_imagery
from .layouts import create_airfields
from .plan import write_plan
from .readings import list_readings
from .records import upload_records
from .register import write_register
from .rounds import generate_rounds

ICAO_WITH_IMAGERY = "EGXX"
LOW_VISIBILITY_OPERATIONS = [RunwayOperation.CAT_II_III, RunwayOperation.TAKEOFF_LOW_RVR]
STANDARD_OPERATIONS = [RunwayOperation.CAT_I, RunwayOperation.TAKEOFF]
RUNWAY_OPERATIONS = {
    "EGXX": {
        **dict.fromkeys(("09L", "27L"), LOW_VISIBILITY_OPERATIONS),
        **dict.fromkeys(("09R", "27R"), STANDARD_OPERATIONS),
    },
    "EGXY": dict.fromkeys(("09", "27"), STANDARD_OPERATIONS),
}


def seed_demo(session: Session) -> None:
    demo = json.loads(Path(__file__).with_name("demo.json").read_bytes())
    tenant_id = demo["organization"]["tenantId"]
    if session.scalar(select(Organization).filter_by(tenant_id=tenant_id)):
        return
    organization = create_organization(session, name=demo["organization"]["name"], tenant_id=tenant_id)
    users = [
        create_user(
            session,
            organization=organization,
            email=user["email"],
            display_name=user["name"],
            is_supervisor=user["isSupervisor"],
        )
        for user in demo["users"]
    ]
    for entry in demo["airports"]:
        airport = create_airport(
            session,
            organization=organization,
            icao=entry["icao"],
            name=entry["name"],
            time_zone=entry["timeZone"],
        )
        _import_airfield(session, airport)
        update_runway_operations(session, airport=airport, changes=RUNWAY_OPERATIONS[airport.icao])
        _add_history(session, airport, users)


def _add_history(session: Session, airport: Airport, users: list[User]) -> None:
    statement = select(Light).filter_by(airport_id=airport.id)
    lights = sorted(session.scalars(statement), key=lambda light: light.code)
    records = list(generate_activity(airport.icao, lights))
    rounds = list(generate_rounds(lights, records))
    media_directory = load_settings(MediaSettings).media_directory
    upload_records(session, records + rounds, users=users, media_directory=media_directory)
    store_readings(session, airport=airport, readings=list_readings(lights))


def _import_airfield(session: Session, airport: Airport) -> None:
    airfield = create_airfields()[airport.icao]
    with TemporaryDirectory() as directory:
        register_path, plan_path = Path(directory, "register.csv"), Path(directory, "plan.geojson")
        write_register(airfield, register_path, today=datetime.now(UTC).date())
        write_plan(airfield, plan_path)
        import_register(session, airport=airport, path=register_path, options=ImportOptions())
        import_plan(session, airport=airport, paths=[plan_path])
        if airport.icao == ICAO_WITH_IMAGERY:
            imagery_path = Path(directory, "imagery.mbtiles")
            write_imagery(
                airfield, Plan.model_validate_json(get_plan_json(session, airport=airport)), imagery_path
            )
            import_imagery(session, airport=airport, paths=[imagery_path])


if __name__ == "__main__":
    with open_transaction() as transaction_session:
        seed_demo(transaction_session)
