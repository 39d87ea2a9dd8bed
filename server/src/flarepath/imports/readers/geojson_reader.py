from dataclasses import dataclass
from pathlib import Path
from typing import Any

import orjson
import shapely
from shapely.errors import GEOSException

from flarepath.errors import CommandError
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.readers.text import read_text


@dataclass(frozen=True)
class Feature:
    """`number` is the position in the file, from 1. A null geometry is read as an empty one."""

    number: int
    properties: dict[str, Any]
    geometry: shapely.Geometry


def read_features(path: Path, *, encoding: str | None) -> list[Feature]:
    try:
        document = orjson.loads(read_text(path, encoding=encoding))
    except orjson.JSONDecodeError as error:
        raise CommandError(f"{path.name} is not valid JSON: {error}") from error
    if not isinstance(document, dict) or not isinstance(document.get("features"), list):
        raise CommandError(f"{path.name} is not a GeoJSON FeatureCollection: it has no 'features' array")

    features, problems = [], []
    for number, member in enumerate(document["features"], start=1):
        try:
            features.append(_parse_feature(number, member))
        except ValueError as error:
            problems.append(Problem(number, str(error)))
    raise_on_problems(problems, item_name=f"{path.name}, feature")
    return features


def _parse_feature(number: int, member: object) -> Feature:
    if not isinstance(member, dict) or "geometry" not in member:
        raise ValueError("expected an object with a 'geometry' member")
    properties = member.get("properties") or {}
    if not isinstance(properties, dict):
        raise ValueError("'properties' is not an object")
    if member["geometry"] is None:
        return Feature(number, properties, shapely.Point())
    try:
        geometry = shapely.from_geojson(orjson.dumps(member["geometry"]))
    except GEOSException as error:
        raise ValueError(f"the geometry has an invalid type or coordinates ({error})") from error
    return Feature(number, properties, shapely.force_2d(geometry))
