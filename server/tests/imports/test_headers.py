import pytest

from flarepath.errors import CommandError


@pytest.fixture
def get_mapping(load_register):
    """Return the header of each field that is read, besides the position."""

    def get_mapping(*headers):
        columns = load_register(",".join(["lat", "lon", *headers]) + "\n51.5,-0.5\n").mapping.columns
        return {column.field.name: column.header for column in columns[2:]}

    return get_mapping


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Asset No.", "code"),
        ("ASSET_NUMBER", "code"),
        ("Fixture #", "code"),
        ("S/N", "serial"),
        ("Date installed (dd/mm/yyyy)", "installDate"),
        ("Min. intensity (cd)", "photometricMinCd"),
        ("Last torque (Nm)", "lastTorqueNm"),
        ("Never torqued (Y/N)", "torqueNever"),
    ],
)
def test_usual_header_spelling_is_recognised(get_mapping, header, expected_field):
    assert get_mapping(header) == {expected_field: header}


@pytest.mark.parametrize("header", ["Intensity (%)", "Torque (oz-in)", "Serial (old)", "OBJECTID", "Name"])
def test_header_with_another_meaning_is_ignored(get_mapping, header):
    assert get_mapping(header) == {}


def test_specific_header_is_preferred_to_a_vague_one(get_mapping):
    assert get_mapping("ID", "X", "Y", "Light ID") == {"code": "Light ID"}


def test_row_of_units_applies_to_the_header_above(parse_register):
    rows = parse_register("Lat,Lon,Torque\ndeg,deg,(ft-lb)\n51.5,-0.5,30\n")

    assert rows == [{"lat": 51.5, "lon": -0.5, "required_torque_nm": 40.675}]


def test_group_names_apply_to_the_headers_below(parse_register):
    rows = parse_register("Light ID,Position,,Torque (Nm),\n,Lat,Lon,Required,Last\nA1,51.5,-0.5,40,41\n")

    assert rows == [
        {"code": "A1", "lat": 51.5, "lon": -0.5, "required_torque_nm": 40, "register_last_torque_nm": 41}
    ]


@pytest.mark.parametrize(
    ("kind", "expected_system"),
    [
        ("RWY C/L", "runway_centerline"),
        ("Taxiway edge light (elevated)", "taxiway_edge"),
        ("Stopbar", "stop_bar"),
    ],
)
def test_type_that_names_a_kind_sets_the_lighting_system(parse_register, kind, expected_system):
    [values] = parse_register(f"lat,lon,Light type\n51.5,-0.5,{kind}\n")

    assert (values["type"], values["lighting_system"]) == (kind, expected_system)


def test_rows_of_other_assets_are_skipped_and_counted(load_register):
    register = load_register("lat,lon,Asset type\n51.5,-0.5,Inset\n,,Transformer\n51.5,-0.5,Taxiway sign\n")

    assert (len(register.rows), register.skipped_counts) == (1, {"'Transformer'": 1, "'Taxiway sign'": 1})


def test_unsupported_format_is_refused_with_the_alternatives(parse_register):
    with pytest.raises(CommandError, match=r"save register\.xls as CSV, XLSX or GeoJSON"):
        parse_register(b"", ".xls")


def test_unique_names_are_preferred_to_a_numeric_id(parse_register):
    assert parse_register("id,Name,lat,lon\n1,RCL-1,51.5,-0.5\n")[0]["code"] == "RCL-1"


def test_removed_light_is_skipped_and_counted(load_register):
    register = load_register("lat,lon,Status\n51.5,-0.5,In use\n51.5,-0.5,Removed\n")

    assert register.skipped_counts == {"status 'Removed'": 1}


@pytest.mark.parametrize(
    "content",
    ["lat,lon,Torque (Nm),Torque date\n51,1,41,2024-03-25\n", "lat,lon,Torque (Nm)\n51,1,41\n51,1,40\n"],
)
def test_torque_column_that_may_hold_measurements_needs_the_column_option(parse_register, content):
    with pytest.raises(CommandError, match="could be the required or the last torque"):
        parse_register(content)
    assert (
        parse_register(content, column_overrides={"requiredTorqueNm": "Torque (Nm)"})[0]["required_torque_nm"]
        == 41
    )
