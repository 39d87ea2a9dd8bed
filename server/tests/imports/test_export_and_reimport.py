import csv

import pytest
from openpyxl import load_workbook

from tests.support.records import (
    build_inspection,
    build_replace,
    fetch_history,
    fetch_light,
    post_exemption,
    post_torque,
)

REGISTER = (
    "code,lat,lon,serial,torqueNever,lastTorqueAt,lastTorqueNm,lastInspectedAt,lastIntensityCd,kind,model\n"
    "A1,51.512345678,-0.5,007,no,2024-01-01,39,2024-01-01,2.1250,rwe,Łódź\n"
)
FORMULAS = ["=1+1", "+A1", "-A1", "@SUM(A1)", "''=1+1"]
FORMULA_REGISTER = "code,lat,lon,model\n" + "".join(
    f"F{index},51.5,-0.50{index},{text}\n" for index, text in enumerate(FORMULAS)
)


@pytest.fixture
def export_lights(run_command, tmp_path):
    def export_lights(suffix):
        run_command("lights", "export", "--icao", "EGXX", "--output", tmp_path / f"export{suffix}")
        return tmp_path / f"export{suffix}"

    return export_lights


@pytest.fixture
def maintained_light(import_lights, get_lights, supervisor):
    """A light of REGISTER with a replacement, a torque, an inspection and an exemption."""
    import_lights(REGISTER)
    light = get_lights()["A1"]
    supervisor.post("/actions", json=build_replace(light)).raise_for_status()
    # In Europe/London, this is the second 01:30 of a clock-change night.
    post_torque(supervisor, light, createdAt="2024-10-27T01:30:15.123Z").raise_for_status()
    supervisor.post("/inspections", json=build_inspection(light)).raise_for_status()
    post_exemption(supervisor, light).raise_for_status()
    return light


def test_import_does_not_undo_field_work(import_lights, maintained_light, supervisor):
    result = import_lights(REGISTER.replace("Łódź", "New"))

    light = fetch_light(supervisor, maintained_light)
    assert [light[key] for key in ("model", "serial", "lastTorqueNm", "torqueNever")] == [
        "New",
        "SN-2",
        41,
        True,
    ]
    assert "recorded work was kept in place of the file's values: 1" in result.stdout


def test_register_torque_that_is_newer_than_the_record_counts(import_lights, maintained_light, supervisor):
    import_lights(REGISTER.replace("2024-01-01,39", "2024-12-01,39"))

    assert fetch_light(supervisor, maintained_light)["lastTorqueNm"] == 39


def test_export_has_the_current_state(export_lights, maintained_light):
    [row] = csv.DictReader(export_lights(".csv").read_text("utf-8-sig").splitlines())

    assert (row["code"], row["serial"], row["lastTorqueNm"], row["model"]) == ("A1", "SN-2", "41.0", "Łódź")


@pytest.mark.parametrize("suffix", [".csv", ".xlsx"])
def test_export_imports_back_unchanged(run_command, import_lights, export_lights, maintained_light, suffix):
    import_lights(FORMULA_REGISTER)

    result = run_command("lights", "import", export_lights(suffix), "--icao", "EGXX")

    assert result.stdout.endswith("Lights: 0 added, 0 changed, 6 unchanged\n")


def test_formula_text_gets_an_apostrophe_in_csv(import_lights, export_lights):
    import_lights(FORMULA_REGISTER)

    rows = csv.DictReader(export_lights(".csv").read_text("utf-8-sig").splitlines())

    assert [row["model"] for row in rows] == ["'=1+1", "'+A1", "'-A1", "'@SUM(A1)", "''=1+1"]


def test_formula_text_is_a_string_cell_in_xlsx(import_lights, export_lights):
    import_lights("code,lat,lon\n=1+1,51.5,-0.5\n")

    cell = load_workbook(export_lights(".xlsx")).active["A2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_decommissioned_light_keeps_its_history(run_command, maintained_light, supervisor):
    run_command("lights", "decommission", "a1", "--icao", "EGXX")

    light = fetch_light(supervisor, maintained_light)
    assert light["decommissionedAt"] == light["updatedAt"]
    assert len(fetch_history(supervisor, maintained_light)) == 4


def test_decommissioned_light_is_not_exported(run_command, import_lights, export_lights):
    import_lights(REGISTER)

    run_command("lights", "decommission", "A1", "--icao", "EGXX")

    assert len(export_lights(".csv").read_bytes().splitlines()) == 1


def test_import_does_not_return_a_light_to_service(run_command, import_lights, engineer, airport):
    import_lights(REGISTER)
    run_command("lights", "decommission", "A1", "--icao", "EGXX")

    result = import_lights(REGISTER.replace("Łódź", "New"))

    assert "these lights stay decommissioned" in result.stdout
    assert engineer.get(f"/airports/{airport.id}").json()["lightCount"] == 0


def test_recommission_counts_only_lights_that_were_out_of_service(run_command, import_lights, get_lights):
    import_lights(FORMULA_REGISTER)
    run_command("lights", "decommission", "F1", "--icao", "EGXX")

    result = run_command("lights", "recommission", "F1", "F2", "--icao", "EGXX")

    assert result.stdout == "Lights returned to service: 1\n"
    assert get_lights()["F1"].decommissioned_at is None


def test_unknown_code_decommissions_nothing(run_command, import_lights, get_lights):
    import_lights(REGISTER)

    result = run_command("lights", "decommission", "A1", "A9", "--icao", "EGXX")

    assert result.stderr.endswith("these codes are unknown:\n  'A9'\n")
    assert get_lights()["A1"].decommissioned_at is None


def test_old_export_does_not_restore_a_lifted_exemption(
    run_command, export_lights, maintained_light, supervisor
):
    path = export_lights(".csv")
    post_exemption(supervisor, maintained_light, torqueNever=False).raise_for_status()

    assert "0 changed, 1 unchanged" in run_command("lights", "import", path, "--icao", "EGXX").stdout


@pytest.mark.parametrize("suffix", [".csv", ".xlsx"])
def test_unusual_recorded_values_import_back(run_command, export_lights, factory, airport, engineer, suffix):
    for index, serial in enumerate(["###", "#REF!", "1E+11", '"', "n/a", "A\x1d\x7fB"]):
        light = factory.create_light(airport, f"A{index}", required_torque_nm=None)
        engineer.post("/actions", json=build_replace(light, newSerial=serial)).raise_for_status()
        post_torque(engineer, light, torqueNm=0.001, createdAt="1930-06-01T02:00:00.000Z").raise_for_status()

    result = run_command("lights", "import", export_lights(suffix), "--icao", "EGXX")

    assert "0 added, 0 changed, 6 unchanged" in result.stdout
