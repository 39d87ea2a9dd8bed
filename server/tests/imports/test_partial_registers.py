"""Imports of files that have fewer rows or columns than the stored register."""


def test_date_is_not_attached_to_an_undated_value(import_lights):
    import_lights("code,lat,lon,Intensity\nA1,51.5,-0.5,5000\n")

    result = import_lights("code,lat,lon,Test date\nA1,51.5,-0.5,2024-06-01\n")

    assert "photometricDate changes, so add a lastIntensityCd column" in result.stderr


def test_stored_lights_under_other_codes_are_refused(import_lights, get_lights):
    import_lights("code,lat,lon\n001,51.5,-0.5\n002,51.5,-0.501\n")

    result = import_lights("code,lat,lon\n1,51.5,-0.5\n2,51.5,-0.501\n3,51.5,-0.502\n")

    assert result.stderr.endswith("  1 at 001\n  2 at 002\n")
    assert set(get_lights()) == {"001", "002"}


def test_few_new_lights_at_stored_positions_are_listed(import_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\n")

    result = import_lights("code,lat,lon\nB1,51.5,-0.5\nB2,51.5,-0.501\nB3,51.5,-0.502\n")

    assert result.stdout.endswith("that the file omits:\n  B1 at A1\n")


def test_type_does_not_replace_a_stored_lighting_system(import_lights, get_lights):
    import_lights("code,lat,lon,type,kind\nA1,51.5,-0.5,TWY centreline,stop bar\n")

    import_lights("code,lat,lon,type\nA1,51.5,-0.5,TWY centreline\n")

    assert get_lights()["A1"].lighting_system == "stop_bar"


def test_approach_light_is_classified_by_stored_runway_lights(import_lights, get_lights):
    import_lights("code,lat,lon,kind\nNEAR,51.5,0,rwt\n")

    import_lights("code,lat,lon,kind\nFAR,51.47,0,rwt\nA1,51.501,0,als\n")

    assert get_lights()["A1"].lighting_system == "approach_inner"


def test_approach_light_without_any_runway_light_is_reported(import_lights):
    result = import_lights("code,lat,lon,kind\nA1,51.501,0,als\n")

    assert result.stdout.endswith("approach, with no runway light to measure from: 1\n")


def test_stored_light_marked_as_removed_is_listed(import_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\nA2,51.5,-0.501\n")

    result = import_lights("code,lat,lon,Status\nA1,51.5,-0.5,Removed\nA2,51.5,-0.501,\n")

    assert result.stdout.endswith("stay in service until `lights decommission`:\n  A1\n")


def test_row_without_a_code_updates_the_light_in_service(import_lights, run_command, get_lights):
    import_lights("code,lat,lon\nA1,51.5,-0.5\nB1,51.5,-0.5\n")
    run_command("lights", "decommission", "A1", "--icao", "EGXX")

    import_lights("lat,lon,model\n51.5,-0.5,New\n")

    assert {code: light.model for code, light in get_lights().items()} == {"A1": None, "B1": "New"}
