"""Selects the runways, taxiways and aprons among the features of a GeoJSON file."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

import shapely

from flarepath.errors import CommandError
from flarepath.imports.errors import Problem, raise_on_problems
from flarepath.imports.readers.geojson_reader import read_features
from flarepath.maps import pavement_tags
from flarepath.maps.pavement_tags import Tags
from flarepath.maps.schemas import PlanLayer


@dataclass(frozen=True)
class Pavement:
    """`geometry` is a centre line or an outline. `width_m` is the stated width of a centre line."""

    layer: PlanLayer
    designator: str | None
    geometry: shapely.LineString | shapely.Polygon
    width_m: float | None

    @property
    def is_center_line(self) -> bool:
        return isinstance(self.geometry, shapely.LineString)


class PavementFile(NamedTuple):
    pavements: list[Pavement]
    skipped_count: int


def read_pavements(path: Path, *, encoding: str | None = None, crs: str | None = None) -> PavementFile:
    features = read_features(path, encoding=encoding, crs=crs)
    feature_tags = [pavement_tags.normalize_tags(feature.properties) for feature in features]
    pavements, problems, skipped_count = [], [], 0
    for feature, tags, layer in zip(features, feature_tags, _find_layers(path, feature_tags), strict=True):
        try:
            parts = list(_generate_pavements(feature.geometry, tags, layer)) if layer else []
        except ValueError as error:
            problems.append(Problem(feature.number, str(error)))
        else:
            pavements += parts
            skipped_count += not parts
    raise_on_problems(problems, item_name=f"{path.name}, feature")
    if not pavements:
        raise CommandError(
            f"nothing was imported: in {path.name}, no line or polygon has an 'aeroway', 'layer' or 'type' "
            "of runway, taxiway or apron. If the file holds one layer, name it so, as in taxiways.geojson"
        )
    return PavementFile(pavements, skipped_count)


def _find_layers(path: Path, feature_tags: list[Tags]) -> list[PlanLayer | None]:
    """Return each feature's layer. The file's name decides only when no feature names its own."""
    layers = [pavement_tags.find_layer(tags) for tags in feature_tags]
    if any(layers) or any(map(pavement_tags.get_osm_kind, feature_tags)):
        return layers
    return [pavement_tags.find_layer_in_name(path.stem)] * len(layers)


def _generate_pavements(geometry: shapely.Geometry, tags: Tags, layer: PlanLayer) -> Iterator[Pavement]:
    designator = pavement_tags.find_designator(tags)
    # A geometry collection can hold multi-part geometries, so it is split twice.
    for part in shapely.get_parts(shapely.get_parts(geometry)):
        if part.length == 0 or not isinstance(part, shapely.LineString | shapely.Polygon):
            continue
        if not shapely.box(-180, -90, 180, 90).covers(part.envelope):
            raise ValueError(
                f"coordinates {part.bounds[:2]} are not WGS 84 degrees: name their system with --crs"
            )
        if isinstance(part, shapely.Polygon) or _is_outline(part, tags, layer):
            yield Pavement(layer, designator, shapely.Polygon(part), None)
        else:
            yield Pavement(layer, designator, part, pavement_tags.find_width_m(tags))


def _is_outline(line: shapely.LineString, tags: Tags, layer: PlanLayer) -> bool:
    """CAD exports write outlines as closed lines. Only a taxiway's centre line can also form a loop."""
    if not line.is_ring:
        return False
    if layer is not PlanLayer.TAXIWAY or tags.get("area") == "yes":
        return True
    return "aeroway" not in tags and pavement_tags.find_width_m(tags) is None
