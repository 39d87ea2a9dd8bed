import json

import pytest
from pyproj import Geod
from shapely.geometry import shape

from tests.maps.features import CENTER_LINE, SQUARE, create_feature


def get_area_m2(feature):
    return Geod(ellps="WGS84").geometry_area_perimeter(shape(feature["geometry"]))[0]


def get_labels(features):
    return [
        (item["properties"]["designator"], round(item["geometry"]["coordinates"][0], 4)) for item in features
    ]


@pytest.fixture
def import_plan_text(run_command, airport, tmp_path):
    def import_plan_text(text, *options):
        path = tmp_path / "plan.geojson"
        path.write_text(text)
        return run_command("plan", "import", path, "--icao", "EGXX", *options)

    return import_plan_text


@pytest.fixture
def import_plan(import_plan_text):
    return lambda *features: import_plan_text(json.dumps({"type": "FeatureCollection", "features": features}))


@pytest.fixture
def get_layer(engineer, airport):
    def get_layer(layer):
        features = engineer.get(f"/airports/{airport.id}/plan").json()["features"]
        return [feature for feature in features if feature["properties"]["layer"] == layer]

    return get_layer


def test_plan_is_empty_before_an_import(engineer, airport):
    assert engineer.get(f"/airports/{airport.id}/plan").json() == {
        "type": "FeatureCollection",
        "features": [],
    }


def test_plan_requires_a_token(client, airport):
    assert client.get(f"/airports/{airport.id}/plan").status_code == 401


def test_plan_of_another_organisation_is_not_found(outsider, airport):
    assert outsider.get(f"/airports/{airport.id}/plan").status_code == 404


@pytest.mark.parametrize(
    ("width", "expected_area_m2"), [(None, 90_000), (60, 120_000), ("22,5 m", 45_000), ("100 ft", 60_960)]
)
def test_runway_center_line_is_buffered_to_its_width(import_plan, get_layer, width, expected_area_m2):
    import_plan(create_feature("LineString", CENTER_LINE, aeroway="runway", width=width))

    assert get_area_m2(*get_layer("runway")) == pytest.approx(expected_area_m2, rel=0.001)


@pytest.mark.parametrize("coordinates", [CENTER_LINE, CENTER_LINE[::-1]], ids=["eastbound", "westbound"])
def test_runway_labels_lie_before_their_thresholds(import_plan, get_layer, coordinates):
    import_plan(create_feature("LineString", coordinates, aeroway="runway", ref="09L/27R"))

    assert get_labels(get_layer("runway_label")) == [("09L", -0.0005), ("27R", 0.0185)]


def test_sections_of_one_runway_share_their_labels(import_plan, get_layer):
    import_plan(
        create_feature("LineString", [[0, 0], [0.005, 0]], aeroway="runway", ref="09/27"),
        create_feature("LineString", [[0.005, 0], [0.0179663, 0]], aeroway="runway", ref="09/27"),
    )

    assert get_labels(get_layer("runway_label")) == [("09", -0.0005), ("27", 0.0185)]


def test_markings_lie_on_the_runway(import_plan, get_layer):
    import_plan(create_feature("LineString", [[8.5, 50], [8.53, 50.01]], aeroway="runway", ref="06/24"))

    [runway], [markings] = get_layer("runway"), get_layer("runway_marking")
    assert shape(runway["geometry"]).contains(shape(markings["geometry"]))


def test_helipad_has_no_markings(import_plan):
    result = import_plan(create_feature("Polygon", [SQUARE], aeroway="runway", ref="H1"))

    assert result.stdout == "Plan features: runway 1\n"


def test_taxiway_has_one_label_on_its_longest_section(import_plan, get_layer):
    import_plan(
        create_feature("LineString", [[0.001, 0], [0.002, 0]], aeroway="taxiway", ref="A"),
        create_feature("LineString", [[0.002, 0], [0.01, 0]], Layer="Taxiway", Designator="a"),
    )

    assert get_labels(get_layer("taxiway_label")) == [("A", 0.006)]


def test_long_taxiway_repeats_its_label_after_every_first_label(import_plan, get_layer):
    import_plan(
        create_feature("LineString", [[0, 0], [0.02, 0]], aeroway="taxiway", ref="A"),
        create_feature("LineString", [[0, 0], [0, 0.001]], aeroway="taxiway", ref="B"),
    )

    assert get_labels(get_layer("taxiway_label")) == [("A", 0.01), ("B", 0), ("A", 0.002), ("A", 0.018)]


def test_self_intersecting_outline_is_repaired(import_plan, get_layer):
    ring = [[0, 0], [0.001, 0.001], [0.001, 0], [0, 0.001], [0, 0]]

    import_plan(create_feature("Polygon", [ring], aeroway="apron"))

    assert get_area_m2(*get_layer("apron")) == pytest.approx(6155, abs=5)


def test_features_that_are_not_pavement_are_counted(import_plan):
    result = import_plan(
        create_feature("Polygon", [SQUARE], aeroway="apron"),
        create_feature("Polygon", [SQUARE], aeroway="terminal"),
        create_feature("Point", [0, 0], aeroway="taxiway"),
        {"type": "Feature", "properties": None, "geometry": None},
    )

    assert result.stdout == "Plan features: apron 1\nFeatures skipped because they are not pavement: 3\n"


def test_import_replaces_the_previous_plan(import_plan, get_layer):
    import_plan(create_feature("Polygon", [SQUARE], aeroway="apron", ref="OLD"))

    import_plan(create_feature("Polygon", [SQUARE], aeroway="apron", ref="NEW"))

    assert [feature["properties"]["designator"] for feature in get_layer("apron")] == ["NEW"]


def test_crs_option_converts_grid_coordinates(import_plan_text, get_layer):
    feature = create_feature("LineString", [[500_000, 0], [500_000, 100]], aeroway="taxiway", ref="A")

    import_plan_text(json.dumps({"features": [feature]}), "--crs", "EPSG:32631")

    assert get_labels(get_layer("taxiway_label")) == [("A", 3)]


def test_import_sets_plan_updated_at(import_plan, engineer, airport):
    import_plan(create_feature("Polygon", [SQUARE], aeroway="apron"))

    assert engineer.get(f"/airports/{airport.id}").json()["planUpdatedAt"] is not None


def test_repeated_import_keeps_plan_updated_at(import_plan, engineer, airport):
    import_plan(create_feature("Polygon", [SQUARE], aeroway="apron"))
    updated_at = engineer.get(f"/airports/{airport.id}").json()["planUpdatedAt"]

    import_plan(create_feature("Polygon", [SQUARE], aeroway="apron"))

    assert engineer.get(f"/airports/{airport.id}").json()["planUpdatedAt"] == updated_at


@pytest.mark.usefixtures("light")
def test_plan_far_from_the_lights_is_refused(import_plan):
    result = import_plan(create_feature("Polygon", [SQUARE], aeroway="apron"))

    assert "km from the lights of EGXX" in result.stderr


@pytest.mark.parametrize(
    ("feature", "expected_cause"),
    [
        (create_feature("LineString", [[0, 0], [1, 0]], aeroway="taxiway"), "the pavement spans 111 km"),
        (
            create_feature("LineString", CENTER_LINE, aeroway="runway", width="wide"),
            "feature 1: width 'wide'",
        ),
        (create_feature("LineString", [[507000, 176000], [510000, 176000]], aeroway="runway"), "not WGS 84"),
        (create_feature("LineString", [[0, None], [1, 1]], aeroway="runway"), "invalid type or coordinates"),
        (create_feature("LineString", CENTER_LINE, highway="service"), "no line or polygon has an 'aeroway'"),
    ],
)
def test_invalid_feature_keeps_the_previous_plan(import_plan, get_layer, feature, expected_cause):
    import_plan(create_feature("Polygon", [SQUARE], aeroway="apron"))

    result = import_plan(feature)

    assert expected_cause in result.stderr
    assert len(get_layer("apron")) == 1


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [("lat,lon", "is not valid JSON"), ("[]", "is not a GeoJSON FeatureCollection")],
)
def test_file_that_is_not_geojson_is_refused(import_plan_text, text, expected_cause):
    assert f"plan.geojson {expected_cause}" in import_plan_text(text).stderr
