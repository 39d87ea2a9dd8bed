"""Walks every route in the OpenAPI document, and the WebSocket, as each kind of caller."""

import pytest
from fastapi import WebSocketDisconnect

from flarepath.organizations.models import Organization
from tests.security.requests import OPERATIONS, build_request, send_request
from tests.support.records import build_inspection, build_repair, get_refusal, post_torque

WEBSOCKET_ROUTE = "WS /airports/{airport_id}/changes"
PUBLIC_ROUTES = {"POST /auth/start", "POST /auth/verify", "GET /health"}
# These name no resource, and answer for the caller's own organisation.
OWN_DATA_ROUTES = {"GET /airports", "GET /users", "GET /auth/me", "POST /auth/sign-out"}
SUPERVISOR_ROUTES = {
    "GET /airports/{airport_id}/audit-pack",
    "GET /airports/{airport_id}/history",
    "GET /users",
    "POST /faults/{fault_id}/close",
    "POST /lights/{light_id}/torque-exemptions",
    "POST /record-voids",
}


def get_websocket_status(client, airport_id):
    with client.websocket_connect(f"/airports/{airport_id}/changes") as websocket:
        websocket.send_json({"token": getattr(client, "token", None)})
        try:
            websocket.receive_json()
        except WebSocketDisconnect as disconnect:
            return disconnect.code - 4000
    return 200


def get_route_status(client, route, entities):
    response = send_request(client, build_request(route, entities))
    is_batch_reply = route == "POST /actions/batch" and response.is_success
    return response.json()["items"][0]["status"] if is_batch_reply else response.status_code


def walk_routes(client, entities):
    """Return the set of routes that gave each status. Every success counts as 200."""
    routes_by_status = {get_websocket_status(client, entities.light.airport_id): {WEBSOCKET_ROUTE}}
    for route in OPERATIONS:
        if route not in PUBLIC_ROUTES:
            status = get_route_status(client, route, entities)
            routes_by_status.setdefault(200 if status < 300 else status, set()).add(route)
    return routes_by_status


@pytest.fixture
def outsider_light(outsider, factory):
    return factory.create_light(factory.create_airport(Organization(id=outsider.user.organization_id)))


def test_supervisor_is_admitted_everywhere(supervisor, entities):
    assert walk_routes(supervisor, entities).keys() == {200}


def test_caller_without_a_token_is_refused_everywhere(client, entities):
    assert walk_routes(client, entities).keys() == {401}


def test_revoked_token_is_refused_everywhere(supervisor, entities):
    supervisor.post("/auth/sign-out")

    assert walk_routes(supervisor, entities).keys() == {401}


def test_deactivated_user_is_refused_everywhere(supervisor, entities, run_command):
    run_command("user", "deactivate", supervisor.user.email)

    assert walk_routes(supervisor, entities).keys() == {401}


def test_other_organisation_finds_no_resource(outsider, entities):
    routes_by_status = walk_routes(outsider, entities)

    assert routes_by_status.keys() == {200, 404}
    assert routes_by_status[200] == OWN_DATA_ROUTES


def test_other_organisation_lists_only_its_own_data(outsider, entities):
    assert outsider.get("/airports", params={"tenantId": "t_123"}).json()["items"] == []
    assert [user["id"] for user in outsider.get("/users").json()["items"]] == [str(outsider.user.id)]


def test_engineer_is_refused_supervisor_routes_and_a_colleagues_photo_upload(engineer, entities):
    routes_by_status = walk_routes(engineer, entities)

    assert routes_by_status.keys() == {200, 403}
    assert routes_by_status[403] == {*SUPERVISOR_ROUTES, "PUT /photos/{key}"}


def test_naming_another_organisations_photo_grants_no_access(outsider, outsider_light, entities):
    outsider.post("/inspections", json=build_inspection(outsider_light, photoKeys=[entities.photo_key]))

    assert outsider.get(f"/photos/{entities.photo_key}").status_code == 404


def test_another_organisations_fault_cannot_be_linked(outsider, outsider_light, entities):
    repair = build_repair(outsider_light, faultId=entities.resolved_fault_ids[0])

    assert get_refusal(outsider.post("/actions", json=repair)) == (404, "fault_not_found")


def test_reusing_another_organisations_record_id_reveals_no_record(outsider, outsider_light, entities):
    response = post_torque(outsider, outsider_light, id=entities.action_id)

    assert (response.status_code, response.json().get("record")) == (409, None)
