import json

import pytest

from flarepath.errors import CommandError
from flarepath.maps.pavements import read_pavements
from tests.maps.features import CENTER_LINE, SQUARE, create_feature


@pytest.fixture
def read_file(tmp_path):
    def read_file(*features, name="plan", **members):
        path = tmp_path / f"{name}.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": features, **members}))
        return read_pavements(path).pavements

    return read_file


def create_line(**properties):
    return create_feature("LineString", CENTER_LINE, **properties)


@pytest.mark.parametrize(
    ("properties", "expected_layer"),
    [
        ({"area:aeroway": "taxiway"}, "taxiway"),
        ({"Layer": "C-TWY-CL"}, "taxiway"),
        ({"feat_type": "RunwayElement"}, "runway"),
        ({"layer": "-1", "TYPE": " Aprons "}, "apron"),
    ],
)
def test_layer_is_read_from_the_usual_properties(read_file, properties, expected_layer):
    assert read_file(create_line(**properties))[0].layer == expected_layer


@pytest.mark.parametrize(
    ("name", "expected_layer"),
    [("EGXX-runways", "runway"), ("AM_Taxiway (2)", "taxiway"), ("ApronElement", "apron")],
)
def test_file_of_one_layer_is_recognised_by_its_name(read_file, name, expected_layer):
    assert read_file(create_line(type="asphalt"), name=name)[0].layer == expected_layer


@pytest.mark.parametrize("name", ["export", "runways and taxiways", "runway_markings"])
def test_file_whose_name_gives_no_single_layer_is_refused(read_file, name):
    with pytest.raises(CommandError, match="If the file holds one layer, name it so"):
        read_file(create_line(), name=name)


@pytest.mark.parametrize("kind", ["Runway strip", "TWY_HOLDING_POSITION", "Terminal", None])
def test_feature_beside_the_pavement_is_skipped_whatever_the_file_name(read_file, kind):
    assert len(read_file(create_line(layer="Runway"), create_line(layer=kind), name="runways")) == 1


@pytest.mark.parametrize(
    ("properties", "expected_designator"),
    [
        ({"NAME": "Taxiway a2"}, "A2"),
        ({"Designator": "RWY09L-27R"}, "09L-27R"),
        ({"ref": "", "name": "P"}, "P"),
        ({"DESIGNATOR": "UNK"}, None),
        ({"DESIGNATOR": "A_A1"}, None),
        ({"DESIGNATOR": "NOT VISIBLE FROM TOWER"}, None),
    ],
)
def test_only_a_real_designator_becomes_a_label(read_file, properties, expected_designator):
    assert read_file(create_line(layer="taxiway", **properties))[0].designator == expected_designator


@pytest.mark.parametrize(
    ("properties", "expected_width_m"),
    [
        ({"WIDTH": 150, "DIM_UOM": "FT"}, 45.72),
        ({"Width (ft)": "75"}, 22.86),
        ({"width": "23 metres", "units": "ft"}, 23),
        ({"width": "0"}, None),
        ({"width": "<Null>"}, None),
    ],
)
def test_width_is_read_with_its_unit(read_file, properties, expected_width_m):
    assert read_file(create_line(layer="runway", **properties))[0].width_m == pytest.approx(expected_width_m)


def test_grid_coordinates_are_converted_by_the_legacy_crs_member(read_file):
    feature = create_feature("LineString", [[500_000, 0], [500_000, 1000]], tags={"aeroway": "runway"})

    [pavement] = read_file(
        feature, crs={"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::32631"}}
    )

    assert pavement.geometry.coords[0] == pytest.approx((3, 0))


def test_width_in_feet_without_a_unit_is_refused(read_file):
    with pytest.raises(CommandError, match="width '150' is not a length from 2 to 99 m; write feet as"):
        read_file(create_line(layer="runway", width=150))


@pytest.mark.parametrize(
    ("properties", "expected_type"),
    [
        ({"aeroway": "apron"}, "Polygon"),
        ({"layer": "taxiway"}, "Polygon"),
        ({"aeroway": "taxiway", "area": "yes"}, "Polygon"),
        ({"aeroway": "taxiway"}, "LineString"),
        ({"layer": "taxiway", "width": 23}, "LineString"),
    ],
)
def test_closed_line_is_an_outline_unless_it_is_a_taxiway_loop(read_file, properties, expected_type):
    [pavement] = read_file(create_feature("LineString", SQUARE, **properties))

    assert pavement.geometry.geom_type == expected_type
