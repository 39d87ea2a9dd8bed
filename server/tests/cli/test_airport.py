import json

import pytest
from PIL import Image
from pypdf import PdfReader

CREATE_AIRPORT = ("airport", "create", "--name", "Example Field")


def test_created_airport_is_listed_by_the_api(run_command, engineer):
    run_command(*CREATE_AIRPORT, "egxy", "--time-zone", "europe/london")

    [airport] = engineer.get("/airports").json()["items"]
    assert (airport["icao"], airport["name"], airport["timeZone"]) == (
        "EGXY",
        "Example Field",
        "Europe/London",
    )


def test_export_qr_prints_only_the_payload(run_command, airport):
    assert json.loads(run_command("airport", "export-qr", "EGXX").stdout) == {
        "v": 1,
        "icao": "EGXX",
        "name": "Example International",
        "systemUrl": "https://flarepath.example",
        "tenantId": "t_123",
    }


def test_export_qr_writes_a_png(run_command, airport, tmp_path):
    run_command("airport", "export-qr", "EGXX", "--output", tmp_path / "code.png")

    with Image.open(tmp_path / "code.png") as image:
        assert image.format == "PNG"


@pytest.mark.parametrize(
    ("arguments", "expected_cause"),
    [
        ((*CREATE_AIRPORT, "LHR", "--time-zone", "UTC"), "'LHR' is not an ICAO code"),
        ((*CREATE_AIRPORT, "EGXY", "--time-zone", "London"), "'London' is not an IANA time zone"),
        ((*CREATE_AIRPORT, "EGXX", "--time-zone", "UTC"), "already has the airport EGXX"),
        (("airport", "update", "EGXX"), "nothing to update"),
        (("airport", "update", "EGXX", "--inspection-interval-days", "0"), "--inspection-interval-days"),
        (("airport", "export-qr", "EGXY"), "has no airport EGXY"),
        (("airport", "export-qr", "EGXX", "--output", "code.gif"), "--output must end in .png"),
        (("airport", "export-qr", "EGXX", "--output", "missing/code.png"), "No such file or directory"),
    ],
)
def test_invalid_argument_is_refused_with_the_cause(run_command, airport, arguments, expected_cause):
    assert expected_cause in run_command(*arguments).stderr


def test_airport_list_shows_settings_and_imported_data(run_command, light):
    assert [line.rstrip() for line in run_command("airport", "list").stdout.splitlines()] == [
        "ICAO  Name                   Time zone      Inspection days  Lights  Plan  Imagery  Operations",
        "EGXX  Example International  Europe/London  30               1       no    no       none",
    ]


@pytest.mark.parametrize(
    ("arguments", "expected_changes"),
    [
        (("--name", "Zürich"), {"name": "Zürich"}),
        (("--time-zone", "europe/zurich"), {"timeZone": "Europe/Zurich"}),
        (("--inspection-interval-days", "14"), {"inspectionIntervalDays": 14}),
    ],
)
def test_airport_update_changes_only_what_is_passed(
    run_command, engineer, airport, arguments, expected_changes
):
    airport_before = engineer.get(f"/airports/{airport.id}").json()

    run_command("airport", "update", "egxx", *arguments)

    assert engineer.get(f"/airports/{airport.id}").json() == airport_before | expected_changes


def test_rotation_gives_both_feeds_a_new_dataset_id(run_command, engineer, airport):
    run_command("db", "rotate-dataset-id")

    pages = [engineer.get(f"/airports/{airport.id}/{feed}").json() for feed in ("lights", "faults")]
    assert pages[0]["datasetId"] == pages[1]["datasetId"] != str(airport.dataset_id)


@pytest.fixture
def export_sheet(run_command, factory, organization, tmp_path):
    def export_sheet(airport_name):
        factory.create_airport(organization, name=airport_name)
        run_command("airport", "export-qr", "EGXX", "--output", tmp_path / "sheet.pdf")
        return PdfReader(tmp_path / "sheet.pdf").pages

    return export_sheet


def test_qr_sheet_prints_the_name_as_typed(export_sheet):
    assert "Łódź <b> & Co" in export_sheet("Łódź <b> & Co")[0].extract_text()


def test_text_copied_from_the_qr_sheet_is_a_valid_payload(export_sheet):
    text = export_sheet("Łódź " * 40)[0].extract_text()

    assert json.loads(text[text.index("{") :]) == {
        "v": 1,
        "icao": "EGXX",
        "name": "EGXX",
        "systemUrl": "https://flarepath.example",
        "tenantId": "t_123",
    }


@pytest.mark.parametrize("name", ["東京国際空港", "مطار دبي"])
def test_qr_sheet_omits_a_name_that_it_cannot_print(export_sheet, name):
    assert "EGXX\n1. Open Flarepath" in export_sheet(name)[0].extract_text()


def test_qr_sheet_is_one_page_with_the_code_even_for_the_longest_name(export_sheet):
    assert [len(page.images) for page in export_sheet("Łódź " * 40)] == [1]
