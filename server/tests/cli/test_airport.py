import json

import pytest
from PIL import Image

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
        (("airport", "export-qr", "EGXY"), "has no airport EGXY"),
        (("airport", "export-qr", "EGXX", "--output", "code.gif"), "--output must end in .png"),
        (("airport", "export-qr", "EGXX", "--output", "missing/code.png"), "No such file or directory"),
    ],
)
def test_invalid_argument_is_refused_with_the_cause(run_command, airport, arguments, expected_cause):
    assert expected_cause in run_command(*arguments).stderr
