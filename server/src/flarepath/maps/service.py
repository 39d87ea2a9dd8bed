from sqlalchemy.orm import Session

from flarepath.airports.models import Airport
from flarepath.maps.models import AirportImagery, AirportPlan, ImageryTile
from flarepath.maps.schemas import Imagery, MapStyle, Plan, RasterLayer, RasterSource

IMAGERY_SOURCE_ID = "imagery"


def get_plan_json(session: Session, *, airport: Airport) -> str:
    plan = session.get(AirportPlan, airport.id)
    return plan.geojson if plan else Plan(type="FeatureCollection", features=[]).model_dump_json()


def describe_imagery(session: Session, *, airport: Airport) -> Imagery | None:
    imagery = session.get(AirportImagery, airport.id)
    if imagery is None:
        return None
    return Imagery(
        version=imagery.version,
        bounds=(imagery.west, imagery.south, imagery.east, imagery.north),
        min_zoom=imagery.min_zoom,
        max_zoom=imagery.max_zoom,
        tile_size=imagery.tile_size,
        tile_count=imagery.tile_count,
        byte_count=imagery.byte_count,
        attribution=imagery.attribution,
    )


def build_map_style(session: Session, *, airport: Airport, base_url: str) -> MapStyle:
    imagery = describe_imagery(session, airport=airport)
    if imagery is None:
        return MapStyle(version=8, sources={}, layers=[])
    source = RasterSource(
        type="raster",
        tiles=[f"{base_url}/airports/{airport.id}/tiles/{{z}}/{{x}}/{{y}}?v={imagery.version}"],
        bounds=imagery.bounds,
        minzoom=imagery.min_zoom,
        maxzoom=imagery.max_zoom,
        tile_size=imagery.tile_size,
    )
    layer = RasterLayer(id=IMAGERY_SOURCE_ID, type="raster", source=IMAGERY_SOURCE_ID)
    return MapStyle(version=8, sources={IMAGERY_SOURCE_ID: source}, layers=[layer])


def find_tile(session: Session, *, airport: Airport, z: int, x: int, y: int) -> ImageryTile | None:
    return session.get(ImageryTile, (airport.id, z, x, y))
