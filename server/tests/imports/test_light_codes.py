import pytest

ROWS = ["51.5,-0.501,txc\n", "51.5,-0.502,txc\n", "51.5,-0.503,rwe\n", "51.5,-0.504,\n"]


@pytest.mark.parametrize("rows", [ROWS, ROWS[::-1]], ids=["forward", "reversed"])
def test_generated_codes_count_from_west_to_east_in_each_system(import_lights, get_lights, rows):
    import_lights("lat,lon,kind\n" + "".join(rows))

    lons = {code: light.lon for code, light in get_lights().items()}
    assert lons == {"TCL-0001": -0.502, "TCL-0002": -0.501, "REL-0001": -0.503, "LGT-0001": -0.504}


def test_added_light_does_not_renumber_stored_lights(import_lights, get_lights):
    import_lights("lat,lon\n51.5,-0.501\n")

    import_lights("lat,lon\n51.5,-0.502\n51.5,-0.501\n")

    assert {code: light.lon for code, light in get_lights().items()} == {
        "LGT-0001": -0.501,
        "LGT-0002": -0.502,
    }


def test_generated_code_skips_codes_in_the_file(import_lights, get_lights):
    import_lights("code,lat,lon\n,51.5,-0.502\nlgt-0001,51.5,-0.501\n")

    assert set(get_lights()) == {"lgt-0001", "LGT-0002"}


def test_identical_rows_stay_distinct_lights(import_lights):
    import_lights("lat,lon\n51.5,-0.5\n51.5,-0.5\n")

    assert "0 added, 0 changed, 2 unchanged" in import_lights("lat,lon\n51.5,-0.5\n51.5,-0.5\n").stdout


def test_lights_at_one_position_are_matched_by_their_other_fields(import_lights, get_lights):
    import_lights("lat,lon,model\n51.5,-0.5,Red\n")

    import_lights("lat,lon,model\n51.5,-0.5,Green\n51.5,-0.5,Red\n")

    assert {code: light.model for code, light in get_lights().items()} == {
        "LGT-0001": "Red",
        "LGT-0002": "Green",
    }


def test_rounded_position_keeps_its_code(import_lights, get_lights):
    import_lights("lat,lon\n51.5000049,-0.5000049\n")

    import_lights("lat,lon\n51.50000,-0.50000\n")

    assert {code: light.lat for code, light in get_lights().items()} == {"LGT-0001": 51.5}


def test_other_kind_at_a_stored_position_is_a_new_light(import_lights, get_lights):
    import_lights("lat,lon,kind\n51.5,-0.5,txc\n")

    import_lights("lat,lon,kind\n51.5,-0.5,sbl\n")

    assert set(get_lights()) == {"TCL-0001", "STB-0001"}


def test_code_in_another_letter_case_updates_the_stored_light(import_lights, get_lights):
    import_lights("code,lat,lon\nRCL-1,51.5,-0.5\n")

    import_lights("code,lat,lon\nrcl-1,51.6,-0.5\n")

    assert {code: light.lat for code, light in get_lights().items()} == {"RCL-1": 51.6}


def test_duplicate_code_is_refused_with_both_rows(import_lights, get_lights):
    result = import_lights("Light ID,lat,lon\nA1,51.5,-0.5\na1,51.6,-0.5\n")

    assert "row 3, column 'Light ID': 'a1' is also the code of row 2" in result.stderr
    assert get_lights() == {}


def test_placeholder_position_without_codes_is_refused(import_lights):
    result = import_lights("lat,lon\n" + "51,1\n" * 21)

    assert "row 22: more than 20 rows without a code are at (51.0, 1.0)" in result.stderr
