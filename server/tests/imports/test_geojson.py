import json

import pytest

from flarepath.errors import CommandError

POINT = {"type": "Point", "coordinates": [-0.5, 51.5, 25]}
LINE = {"type": "LineString", "coordinates": [[-0.5, 51.5], [-0.4, 51.5]]}
GRID_POINT = {"type": "Point", "coordinates": [500000, 5705429.21]}


def create_feature(geometry=POINT, **properties):
    return {"type": "Feature", "geometry": geometry, "properties": properties}


@pytest.fixture
def load_features(load_register):
    def load_features(*features, crs_member=None, **options):
        document = {"type": "FeatureCollection", "crs": crs_member, "features": features}
        return load_register(json.dumps(document), ".geojson", **options)

    return load_features


@pytest.mark.parametrize(
    ("feature", "expected_values"),
    [
        (create_feature(name="PAPI 09") | {"id": "node/7"}, {"code": "node/7"}),
        (create_feature(ASSET_ID="A1") | {"id": "node/7"}, {"code": "A1"}),
        (create_feature(OBJECTID=7) | {"id": 7}, {}),
        (
            create_feature(type="node", id=7, tags={"navigationaid": "rwe"}),
            {"lighting_system": "runway_edge"},
        ),
        (create_feature(other_tags='"navigationaid"=>"rwe"'), {"lighting_system": "runway_edge"}),
        (create_feature(circuit={"id": 4.0}), {"circuit_id": "4"}),
        (create_feature(Latitude=1, Longitude=2), {}),
        (create_feature({"type": "MultiPoint", "coordinates": [[-0.5, 51.5]]}), {}),
    ],
)
def test_properties_become_fields(load_features, feature, expected_values):
    assert load_features(feature).rows[0].values == {"lon": -0.5, "lat": 51.5, **expected_values}


def test_features_that_are_not_lights_are_skipped_and_counted(load_features):
    register = load_features(
        create_feature(aeroway="navigationaid"),
        create_feature(aeroway="navigationaid", navigationaid="ils"),
        create_feature(aeroway="gate"),
        create_feature(natural="tree"),
        create_feature(LINE, aeroway="taxiway"),
        create_feature(None),
    )

    assert [row.number for row in register.rows] == [1]
    assert register.skipped_counts == {
        "'ils'": 1,
        "'gate'": 1,
        "no aeroway tag": 1,
        "LineString": 1,
        "no geometry": 1,
    }


@pytest.mark.parametrize(
    "arguments",
    [
        {"crs": "EPSG:32630"},
        {"crs_member": {"type": "name", "properties": {"name": "urn:ogc:def:crs:EPSG::32630"}}},
    ],
)
def test_grid_geometry_is_converted(load_features, arguments):
    values = load_features(create_feature(GRID_POINT), **arguments).rows[0].values

    assert values == {"lon": -3, "lat": pytest.approx(51.5, abs=1e-6)}


@pytest.mark.parametrize(
    ("features", "expected_cause"),
    [
        ([], "has no lights"),
        ([create_feature(LINE)], "has no lights. Skipped: 1\n  LineString: 1"),
        ([create_feature(GRID_POINT)], "grid coordinates need --crs"),
        (
            [create_feature(LINE), create_feature(bolts="six")],
            "feature 2, column 'bolts': 'six' is not a number",
        ),
    ],
)
def test_invalid_collection_is_refused_with_the_cause(load_features, features, expected_cause):
    with pytest.raises(CommandError, match=expected_cause):
        load_features(*features)
