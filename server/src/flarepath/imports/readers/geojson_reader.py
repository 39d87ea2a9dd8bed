import json
import math
import re
import sys
from collections import Counter
from pathlib import Path
from typing import Any, NamedTuple

import shapely

from flarepath.errors import CommandError
from flarepath.imports.crs import create_wgs84_transformer
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.limits import check_table_size
from flarepath.imports.progress import track_progress
from flarepath.imports.readers.cells import Cell, create_number_cell
from flarepath.imports.readers.table import Row, Table
from flarepath.imports.readers.text import open_text

FEATURE_ID_HEADER = "feature id"

_EMPTY_GEOMETRY = {"type": "GeometryCollection", "geometries": []}
# Objects whose key adds no meaning to their members, unlike that of {"circuit": {"id": 7}}.
_CONTAINER_KEYS = ("tags", "other_tags", "all_tags", "attributes", "properties", "fields", "data")
# GDAL writes OpenStreetMap's remaining tags into one property, as "key"=>"value" pairs.
_HSTORE_PAIR = re.compile(r'"([^"]+)"=>"([^"]*)"')


class Feature(NamedTuple):
    """`number` is the position in the file, from 1. A null geometry is read as an empty one."""

    number: int
    properties: dict[str, Any]
    geometry: shapely.Geometry


class _DecodedFeature(NamedTuple):
    properties: dict[str, Any]
    geometry_json: str


def read_features(path: Path, *, encoding: str | None, crs: str | None = None) -> list[Feature]:
    """Return the features in WGS 84, with nested properties flattened. `crs` overrides the file's own."""
    document = _load_document(path, encoding)
    members = document["features"]
    geometry_texts = [
        member.geometry_json if isinstance(member, _DecodedFeature) else "" for member in members
    ]
    geometries = shapely.force_2d(shapely.from_geojson(geometry_texts, on_invalid="ignore"))
    cause = "the geometry is missing, or has an invalid type or coordinates"
    problems = [
        Problem(number, cause) for number, geometry in enumerate(geometries, start=1) if geometry is None
    ]
    raise_on_problems(problems, item_name=f"{path.name}, feature")
    if crs_name := crs or _get_legacy_crs(document):
        geometries = shapely.transform(
            geometries, create_wgs84_transformer(crs_name).transform, interleaved=False
        )
    return [
        Feature(number, member.properties, geometry)
        for number, (member, geometry) in enumerate(zip(members, geometries, strict=True), start=1)
    ]


def read_point_table(path: Path, *, encoding: str | None, crs: str | None) -> Table:
    """Return one row per point, with a column for each property."""
    features, skipped_counts = [], Counter[str]()
    all_features = read_features(path, encoding=encoding, crs=crs)
    geometries = [feature.geometry for feature in all_features]
    point_flags = (shapely.get_dimensions(geometries) == 0) & ~shapely.is_empty(geometries)
    for feature, is_point in zip(all_features, point_flags, strict=True):
        if is_point:
            features.append(feature)
        else:
            skipped_counts["no geometry" if feature.geometry.is_empty else feature.geometry.geom_type] += 1
    positions, indices = shapely.get_coordinates(
        [feature.geometry for feature in features], return_index=True
    )
    keys = list(dict.fromkeys(key for feature in features for key in feature.properties))
    check_table_size(len(positions), len(positions) * len(keys))
    rows = [
        Row(
            features[index].number,
            list(map(_convert_to_cell, [*position, *map(features[index].properties.get, keys)])),
        )
        for position, index in zip(track_progress(positions.tolist(), "Reading"), indices, strict=True)
    ]
    return Table(["geometry x", "geometry y", *keys], rows, has_geometry=True, skipped_counts=skipped_counts)


def _load_document(path: Path, encoding: str | None) -> dict[str, Any]:
    feature_count = 0

    def decode_object(members: dict[str, Any]) -> object:
        """Compact each feature as soon as it is parsed, to reduce the peak memory."""
        nonlocal feature_count
        if members.get("type") != "Feature" or "geometry" not in members:
            return members
        feature_count += 1
        check_table_size(feature_count)
        return _decode_feature(members)

    with open_text(path, encoding=encoding) as file:
        text = file.read()
    try:
        document = json.loads(text, object_hook=decode_object)
    except (ValueError, RecursionError) as error:
        raise CommandError(f"{path.name} is not valid JSON: {error}") from error
    if not isinstance(document, dict) or not isinstance(document.get("features"), list):
        raise CommandError(f"{path.name} is not a GeoJSON FeatureCollection: it has no 'features' array")
    if "geometryType" in document or "spatialReference" in document:
        raise CommandError(f"{path.name} is Esri JSON: export the layer as GeoJSON")
    return document


def _decode_feature(members: dict[str, Any]) -> _DecodedFeature:
    properties = _flatten_properties(members.get("properties"))
    if properties.get("type") in ("node", "way", "relation"):
        # These describe the OpenStreetMap element, not what it represents.
        properties = {key: value for key, value in properties.items() if key not in ("type", "id")}
    # A numeric id is usually a row number that changes between exports.
    if isinstance(feature_id := members.get("id"), str) and not feature_id.isdigit():
        properties[FEATURE_ID_HEADER] = feature_id
    return _DecodedFeature(properties, json.dumps(members["geometry"] or _EMPTY_GEOMETRY))


def _flatten_properties(properties: object) -> dict[str, Any]:
    """Move the members of nested objects to the top level, under names such as "circuit id"."""
    if not isinstance(properties, dict):
        return {}
    flat_properties: dict[str, Any] = {}
    for key, value in properties.items():
        if key == "other_tags" and isinstance(value, str):
            value = dict(_HSTORE_PAIR.findall(value))
        if isinstance(value, dict):
            for name, nested_value in _flatten_properties(value).items():
                is_unique = name not in properties and name not in flat_properties
                flat_properties[name if is_unique and key in _CONTAINER_KEYS else f"{key} {name}"] = (
                    nested_value
                )
        else:
            flat_properties[key] = sys.intern(value) if isinstance(value, str) else value
    return flat_properties


def _get_legacy_crs(document: dict[str, Any]) -> str | None:
    match document.get("crs"):
        case {"properties": {"name": str(name)}}:
            return name
        case {"properties": {"code": code}}:
            return f"EPSG:{code}"
    return None


def _convert_to_cell(value: object) -> Cell:
    if isinstance(value, float) and math.isfinite(value):
        return create_number_cell(value)
    return "" if value is None else sys.intern(str(value).strip())
