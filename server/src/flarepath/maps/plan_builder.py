"""Turns pavements into the polygons and label points that the app draws."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from typing import NamedTuple

import shapely
from shapely.geometry import mapping

from flarepath.maps.pavements import Pavement
from flarepath.maps.projection import LocalProjection
from flarepath.maps.runways import create_runway_markings, fit_runway_frame, locate_runway_labels
from flarepath.maps.schemas import Plan, PlanFeature, PlanGeometry, PlanLayer, PlanProperties

DEFAULT_WIDTHS_M = {PlanLayer.RUNWAY: 45, PlanLayer.TAXIWAY: 23, PlanLayer.APRON: 23}
LABEL_SPACING_M = 600
# Positions along a centre line at which a label is tried, in order.
LABEL_FRACTIONS = (0.5, 0.1, 0.9, 0.3, 0.7)
SIMPLIFY_TOLERANCE_M = 0.15
COORDINATE_DECIMALS = 7


class _Shape(NamedTuple):
    layer: PlanLayer
    designator: str | None
    geometry: shapely.Geometry


def build_plan(pavements: list[Pavement]) -> Plan:
    projection = LocalProjection(*shapely.get_coordinates([item.geometry for item in pavements]).T.tolist())
    projected = [replace(item, geometry=projection.project_geometry(item.geometry)) for item in pavements]
    outlines = [shape for shape in map(_create_outline, projected) if not shape.geometry.is_empty]
    shapes = [*outlines, *_generate_runway_details(outlines), *_generate_taxiway_labels(projected)]
    shapes.sort(key=lambda shape: list(PlanLayer).index(shape.layer))
    return Plan(type="FeatureCollection", features=[_create_feature(shape, projection) for shape in shapes])


def _create_outline(pavement: Pavement) -> _Shape:
    if not pavement.is_center_line:
        # A zero buffer keeps only the polygonal parts of the repaired geometry.
        outline = shapely.make_valid(pavement.geometry).buffer(0)
    else:
        cap_style = "flat" if pavement.layer is PlanLayer.RUNWAY else "round"
        width_m = pavement.width_m or DEFAULT_WIDTHS_M[pavement.layer]
        outline = pavement.geometry.buffer(width_m / 2, quad_segs=4, cap_style=cap_style)
    return _Shape(pavement.layer, pavement.designator, outline.simplify(SIMPLIFY_TOLERANCE_M))


def _generate_runway_details(outlines: list[_Shape]) -> Iterator[_Shape]:
    """Yield markings and labels per designator. A section without one may be a displaced threshold."""
    sections_by_designator: defaultdict[str, list[shapely.Geometry]] = defaultdict(list)
    for outline in outlines:
        if outline.layer is PlanLayer.RUNWAY and outline.designator:
            sections_by_designator[outline.designator].append(outline.geometry)
    for designator, sections in sections_by_designator.items():
        if frame := fit_runway_frame(shapely.union_all(sections)):
            yield _Shape(PlanLayer.RUNWAY_MARKING, designator, create_runway_markings(frame))
            for direction, point in locate_runway_labels(frame, designator).items():
                yield _Shape(PlanLayer.RUNWAY_LABEL, direction, point)


def _generate_taxiway_labels(pavements: list[Pavement]) -> Iterator[_Shape]:
    """Yield the label on each taxiway's longest section, longest first, and then its repetitions."""
    points_by_designator: defaultdict[str, list[shapely.Point]] = defaultdict(list)
    for section in sorted(pavements, key=lambda pavement: -pavement.geometry.length):
        if section.layer is PlanLayer.TAXIWAY and section.designator:
            points = points_by_designator[section.designator]
            for candidate in _list_label_candidates(section):
                if all(candidate.distance(point) >= LABEL_SPACING_M for point in points):
                    points.append(candidate)
    for designator, points in points_by_designator.items():
        yield _Shape(PlanLayer.TAXIWAY_LABEL, designator, points[0])
    for designator, points in points_by_designator.items():
        yield from (_Shape(PlanLayer.TAXIWAY_LABEL, designator, point) for point in points[1:])


def _list_label_candidates(section: Pavement) -> list[shapely.Point]:
    if not section.is_center_line:
        return [section.geometry.point_on_surface()]
    return [section.geometry.interpolate(fraction, normalized=True) for fraction in LABEL_FRACTIONS]


def _create_feature(shape: _Shape, projection: LocalProjection) -> PlanFeature:
    geometry = shapely.orient_polygons(projection.unproject_geometry(shape.geometry))
    rounded = shapely.transform(geometry, lambda coordinates: coordinates.round(COORDINATE_DECIMALS))
    return PlanFeature(
        type="Feature",
        properties=PlanProperties(layer=shape.layer, designator=shape.designator),
        geometry=PlanGeometry.model_validate(mapping(rounded)),
    )
