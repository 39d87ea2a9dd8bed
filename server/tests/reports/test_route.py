from io import BytesIO

import pytest
from pypdf import PdfReader

from flarepath.reports import scope
from tests.reports.uploads import upload_torque
from tests.support.records import get_refusal


@pytest.fixture
def request_pack(airport, light):
    def request_pack(client, **query):
        defaults = {"from": "2024-03-01", "to": "2024-03-31", "format": "pdf"}
        return client.get(f"/airports/{airport.id}/audit-pack", params=defaults | query)

    return request_pack


def test_supervisor_downloads_a_pack_that_names_them(request_pack, supervisor):
    response = request_pack(supervisor)

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"].endswith('"EGXX-audit-pack-2024-03-01-to-2024-03-31.pdf"')
    assert "Requested by\nDemo Supervisor" in PdfReader(BytesIO(response.content)).pages[0].extract_text()


def test_pack_is_only_for_the_organisations_supervisors(request_pack, client, engineer, outsider):
    assert [request_pack(caller).status_code for caller in (client, engineer, outsider)] == [401, 403, 404]


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ({"to": "2024-02-29"}, "invalid_date_range"),
        ({"circuitId": "C-9"}, "empty_scope"),
        ({"format": "csv"}, "invalid_request"),
    ],
)
def test_invalid_query_is_refused(request_pack, supervisor, query, expected_code):
    assert get_refusal(request_pack(supervisor, **query)) == (422, expected_code)


def test_pack_with_too_many_records_is_refused(request_pack, supervisor, light, monkeypatch):
    monkeypatch.setattr(scope, "MAX_RECORD_COUNT", 0)
    upload_torque(supervisor, light)

    assert get_refusal(request_pack(supervisor)) == (422, "report_too_large")


def test_command_names_the_cause_of_a_refusal(run_command, light):
    period = "--from", "2024-03-01", "--to", "9999-12-31"

    result = run_command("report", "export", "--icao", "EGXX", *period, "--output", "pack.pdf")

    assert result.stderr == "Error: Choose days from 1900 to 2999. (from=2024-03-01, to=9999-12-31)\n"
