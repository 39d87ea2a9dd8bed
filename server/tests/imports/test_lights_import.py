from flarepath.lights.state import derive_light_states
from tests.support.records import fetch_light

LIGHT_FIELDS = {
    "code": "RCL-09L-038",
    "lat": 51.4775123,
    "lon": -0.4850456,
    "type": "Inset LED",
    "manufacturer": "Lumenfield",
    "model": "LF-RC12",
    "serial": "00123",
    "installDate": "2021-04-12",
    "circuitId": "RCL-2",
    "ccr": "CCR-04",
    "loop": "B",
    "seriesPos": 19,
    "requiredTorqueNm": 40,
    "boltCount": 6,
    "torqueNever": True,
    "lastTorqueAt": "2024-08-31T01:02:03.000Z",
    "lastTorqueNm": 40.5,
    "lastInspectedAt": "2024-09-01T00:00:00.000Z",
    "photometricMinCd": 2500,
    "lastIntensityCd": 4100,
    "photometricDate": "2024-10-05",
    "lightingSystem": "runway_centerline",
    "surfaceDesignator": "09L/27R",
    "lightRowId": "RCL-09L",
    "lightRowIndex": 38,
    "barretteId": "B1",
    "barretteIndex": 2,
}
FULL_REGISTER = ",".join(LIGHT_FIELDS) + "\n" + ",".join(map(str, LIGHT_FIELDS.values()))


def test_every_register_field_reaches_the_change_feed(import_lights, engineer, airport):
    import_lights(FULL_REGISTER)

    [light] = engineer.get(f"/airports/{airport.id}/lights").json()["items"]
    assert {name: light[name] for name in LIGHT_FIELDS} == LIGHT_FIELDS


def test_summary_lists_columns_and_counts(import_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\nA2,51.5,-0.501\nA3,51.5,-0.502\n")

    result = import_lights("code,Latitude,lon,Owner\nA1,51.5,-0.5,x\nA2,51.5,-0.5011,x\n,51.5,-0.503,x\n")

    assert result.stdout.splitlines() == [
        "Columns read: code, 'Latitude' as lat, lon",
        "Columns ignored: 'Owner'",
        "Centre: latitude 51.5000, longitude -0.5011",
        "Lights: 1 added, 1 changed, 1 unchanged",
        "Codes generated: 1",
        "Lights not in the file, left as they are: 1",
    ]


def test_repeated_import_puts_nothing_in_the_change_feed(import_lights, get_lights):
    import_lights(FULL_REGISTER)
    first_updated_at = get_lights()["RCL-09L-038"].updated_at

    result = import_lights(FULL_REGISTER)

    assert "0 added, 0 changed, 1 unchanged" in result.stdout
    assert get_lights()["RCL-09L-038"].updated_at == first_updated_at


def test_changed_light_follows_the_previous_cursor(import_lights, engineer, airport):
    import_lights("code,lat,lon,model\nA1,51.5,-0.5,Old\nA2,51.5,-0.501,Old\n")
    cursor = engineer.get(f"/airports/{airport.id}/lights").json()["cursor"]

    import_lights("code,lat,lon,model\nA1,51.5,-0.5,Old\nA2,51.5,-0.501,New\n")

    items = engineer.get(f"/airports/{airport.id}/lights", params={"since": cursor}).json()["items"]
    assert [(item["code"], item["model"]) for item in items] == [("A2", "New")]


def test_invalid_row_changes_nothing(import_lights, get_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\n")

    result = import_lights("code,lat,lon\nA1,51.6,-0.5\nA2,51.5,-0.5\nA3,95,-0.5\n")

    assert result.exit_code == 1
    assert "row 4, column 'lat': '95' is not a number from -90 to 90" in result.stderr
    assert {code: light.lat for code, light in get_lights().items()} == {"A1": 51.5}


def test_absent_column_keeps_the_stored_value(import_lights, get_lights):
    import_lights("code,lat,lon,model,torqueNever\nA1,51.5,-0.5,LF-1,yes\n")

    import_lights("code,lat,lon\nA1,51.6,-0.5\n")

    light = get_lights()["A1"]
    assert (light.lat, light.model, light.torque_never) == (51.6, "LF-1", True)


def test_empty_cell_clears_the_stored_value(import_lights, get_lights):
    import_lights("code,lat,lon,model\nA1,51.5,-0.5,LF-1\n")

    import_lights("code,lat,lon,model\nA1,51.5,-0.5,\n")

    assert get_lights()["A1"].model is None


def test_code_at_another_airport_is_another_light(import_lights, factory, organization):
    factory.create_light(factory.create_airport(organization, icao="EGXY"), "A1")

    assert "1 added, 0 changed" in import_lights("code,lat,lon\nA1,52,-1\n").stdout


def test_each_500_lights_get_their_own_change_timestamp(import_lights, get_lights):
    import_lights("code,lat,lon\n" + "".join(f"A{number},51.5,-0.5\n" for number in range(1001)))

    assert len({light.updated_at for light in get_lights().values()}) == 3


def test_distant_light_is_imported_and_reported(import_lights):
    result = import_lights("code,lat,lon\nA1,51.5,-0.5\nA2,51.5,-0.501\nA3,51.8,-0.5\n")

    assert "3 added" in result.stdout
    assert result.stdout.endswith("are far from the rest:\n  row 4, A3: 33.4 km\n")


def test_kinds_become_lighting_systems(import_lights, get_lights):
    import_lights("code,lat,lon,kind\nA1,51,1,txc\nA2,51,1,Runway Centreline\nA3,51,1,rgl\nA4,51,1,\n")

    systems = {code: light.lighting_system for code, light in get_lights().items()}
    assert systems == {"A1": "taxiway_centerline", "A2": "runway_centerline", "A3": "other", "A4": None}


def test_approach_lights_are_split_450_metres_from_the_runway(import_lights, get_lights):
    import_lights("code,lat,lon,kind\nT,51.5,0,rwt\n445m,51.504,0,als\n556m,51.505,0,als\n")

    systems = {code: light.lighting_system for code, light in get_lights().items()}
    assert systems == {"T": "threshold", "445m": "approach_inner", "556m": "approach_outer"}


def test_unknown_kind_is_reported_and_not_guessed(import_lights, get_lights):
    result = import_lights("code,lat,lon,kind\nA1,51,1,lantern\n")

    assert result.stdout.endswith("have no lighting system:\n  'lantern': 1\n")
    assert get_lights()["A1"].lighting_system is None


def test_dry_run_prints_the_same_summary_and_saves_nothing(import_lights):
    dry_run_output = import_lights(FULL_REGISTER, "--dry-run").stdout

    assert "1 added" in dry_run_output
    assert dry_run_output == import_lights(FULL_REGISTER).stdout + "Dry run: nothing was saved.\n"


def test_moved_light_is_reported(import_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\n")

    assert import_lights("code,lat,lon\nA1,51.501,-0.5\n").stdout.endswith("codes are right:\n  A1: 111 m\n")


def test_register_of_another_airport_is_refused(import_lights, get_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\n")

    result = import_lights("code,lat,lon\nB1,52.5,-0.5\n")

    assert "111 km from those of EGXX: check --icao" in result.stderr
    assert set(get_lights()) == {"A1"}


def test_new_torque_date_is_not_paired_with_the_old_value(import_lights):
    import_lights("code,lat,lon,lastTorqueAt,lastTorqueNm\nA1,51.5,-0.5,2024-01-01,39\n")

    result = import_lights("code,lat,lon,lastTorqueAt\nA1,51.5,-0.5,2024-06-01\n")

    assert "row 2: lastTorqueAt changes, so add a lastTorqueNm column" in result.stderr


def test_state_of_a_new_light_equals_its_derived_state(import_lights, get_lights, engineer, session_factory):
    import_lights(FULL_REGISTER)
    [light] = get_lights().values()
    imported_state = fetch_light(engineer, light)

    with session_factory.begin() as session:
        derive_light_states(session, light_ids=[light.id], changed_at=light.updated_at)

    assert fetch_light(engineer, light) == imported_state
