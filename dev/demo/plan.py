"""The pavement plan of a demo airfield, as GeoJSON centre lines and apron polygons."""

import json
from pathlib import Path

from shapely import LineString, Polygon

from .airfield import RUNWAY_WIDTH_M, TAXIWAY_WIDTH_M, Airfield


def write_plan(airfield: Airfield, path: Path) -> None:
    def create_feature(shape: LineString | Polygon, **properties: object) -> dict[str, object]:
        line = shape.exterior if isinstance(shape, Polygon) else shape
        geometry = type(shape)([airfield.convert_to_lon_lat(x, y) for x, y in line.coords])
        return {"type": "Feature", "properties": properties, "geometry": geometry.__geo_interface__}

    runways = [
        create_feature(runway.center_line, aeroway="runway", ref=runway.designator, width=RUNWAY_WIDTH_M)
        for runway in airfield.runways
    ]
    taxiways = [
        create_feature(taxiway.center_line, aeroway="taxiway", ref=taxiway.designator, width=TAXIWAY_WIDTH_M)
        for taxiway in airfield.taxiways
    ]
    aprons = [create_feature(apron, aeroway="apron") for apron in airfield.aprons]
    collection = {"type": "FeatureCollection", "features": runways + taxiways + aprons}
    path.write_text(json.dumps(collection), encoding="utf-8")
