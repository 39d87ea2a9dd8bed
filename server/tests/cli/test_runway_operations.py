import pytest


@pytest.fixture
def set_operations(run_command, airport):
    def set_operations(*assignments):
        return run_command("airport", "update", "EGXX", *(f"--operations={text}" for text in assignments))

    return set_operations


def fetch_operations(client, airport):
    return client.get(f"/airports/{airport.id}").json()["runwayOperations"]


@pytest.mark.parametrize(
    ("assignments", "expected"),
    [
        (["09L=takeoff,cat_i"], {"09L": ["cat_i", "takeoff"]}),
        (["9l = CAT II/III, Take-off low RVR"], {"09L": ["cat_ii_iii", "takeoff_low_rvr"]}),
        (["09/27=takeoff", "27=cat_i"], {"09": ["takeoff"], "27": ["cat_i", "takeoff"]}),
    ],
)
def test_sets_the_operations_of_each_direction(set_operations, engineer, airport, assignments, expected):
    set_operations(*assignments)

    assert fetch_operations(engineer, airport) == expected


def test_replaces_or_removes_only_the_named_directions(set_operations, engineer, airport):
    set_operations("09/27=takeoff", "18=takeoff")

    set_operations("09=", "27=cat_i")

    assert fetch_operations(engineer, airport) == {"18": ["takeoff"], "27": ["cat_i"]}


@pytest.mark.parametrize(
    ("assignment", "expected_cause"),
    [
        ("09L", "expects a value such as 09L=cat_i,takeoff, got '09L'"),
        ("37=cat_i", "got '37=cat_i'"),
        ("09=cat_ii", "'cat_ii' is unknown: expected cat_ii_iii, cat_i, takeoff_low_rvr, takeoff"),
    ],
)
def test_invalid_assignment_is_named_and_changes_nothing(
    set_operations, engineer, airport, assignment, expected_cause
):
    assert expected_cause in set_operations("27=takeoff", assignment).stderr
    assert fetch_operations(engineer, airport) == {}


def test_warns_about_a_direction_without_lights(set_operations, factory, airport):
    factory.create_light(airport, surface_designator="9L/27R")

    lines = set_operations("09L=cat_i", "27L=cat_i").stdout.splitlines()

    assert lines[2:] == ["Warning: no light's surfaceDesignator names 27L, so it cannot be assessed."]
