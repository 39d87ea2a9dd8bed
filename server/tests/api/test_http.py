import json
from datetime import UTC, datetime
from pathlib import Path
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from flarepath.app import create_api, create_app
from tests.support.records import get_refusal

PREVIEW_ORIGIN = "https://preview.flarepath.example"
JSON_HEADERS = {"Content-Type": "application/json"}


def test_committed_openapi_document_is_current():
    committed_document = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())

    assert committed_document == create_api().openapi(), "run `make -C server openapi`"


def test_health_needs_no_token(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_reports_an_unavailable_database(start_app, database_url):
    client = start_app(DATABASE_URL=database_url.replace("flarepath_test_", "flarepath_missing_"))

    assert get_refusal(client.get("/health")) == (503, "database_unavailable")


def test_replaces_closed_database_connections(client, terminate_connections):
    client.get("/health")
    terminate_connections()

    assert client.get("/health").status_code == 200


@pytest.mark.parametrize("path", ["/health", "/auth/me", "/missing"])
def test_every_response_has_the_server_time(client, time_machine, path):
    time_machine.move_to(datetime(2024, 3, 1, 4, tzinfo=UTC), tick=False)

    assert client.get(path).headers["X-Server-Time"] == "2024-03-01T04:00:00.000Z"


def test_responses_are_not_cacheable(engineer):
    assert engineer.get("/airports").headers["Cache-Control"] == "no-store"


def test_compresses_the_light_feed(engineer, airport, light):
    assert engineer.get(f"/airports/{airport.id}/lights").headers["Content-Encoding"] == "gzip"


def test_unknown_route_has_a_catalogue_error(client):
    assert get_refusal(client.get("/missing")) == (404, "route_not_found")


def test_unsupported_method_has_a_catalogue_error(engineer):
    assert get_refusal(engineer.delete("/actions")) == (405, "method_not_allowed")


def test_unhandled_exception_reveals_nothing(server_environment, monkeypatch):
    monkeypatch.setattr("flarepath.auth.router.issue_code", Mock(side_effect=RuntimeError("internal state")))

    with TestClient(create_app(), raise_server_exceptions=False) as client:
        response = client.post("/auth/start", json={"email": "engineer@airport.example"})

    assert get_refusal(response) == (500, "internal_error")
    assert response.json()["detail"] == "unhandled exception; see the server log"
    assert "X-Server-Time" in response.headers


@pytest.mark.parametrize("path", ["/auth/verify", "/actions", "/actions/batch"])
@pytest.mark.parametrize("body", [b"", b"{", b"[]", b"\xff"])
def test_refuses_a_malformed_body(engineer, path, body):
    assert get_refusal(engineer.post(path, content=body, headers=JSON_HEADERS)) == (422, "invalid_request")


def test_allows_no_cross_origin_requests_by_default(client):
    assert (
        "Access-Control-Allow-Origin" not in client.get("/health", headers={"Origin": PREVIEW_ORIGIN}).headers
    )


@pytest.mark.parametrize(
    ("origin", "expected"), [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("https://other.example", None)]
)
def test_allows_only_the_configured_origins(start_app, origin, expected):
    client = start_app(FLAREPATH_CORS_ORIGINS=f"https://first.example, {PREVIEW_ORIGIN}/")

    assert (
        client.get("/health", headers={"Origin": origin}).headers.get("Access-Control-Allow-Origin")
        == expected
    )


def test_exposes_the_headers_that_the_app_reads(start_app):
    client = start_app(FLAREPATH_CORS_ORIGINS=PREVIEW_ORIGIN)

    response = client.get("/auth/me", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "Date, Retry-After, X-Server-Time"
