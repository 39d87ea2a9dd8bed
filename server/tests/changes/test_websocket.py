import json
from contextlib import contextmanager

import pytest
from websockets.sync.client import connect

from tests.support.records import fetch_light_page, post_torque

UNAUTHENTICATED_CLOSE = {"type": "websocket.close", "code": 4401, "reason": "unauthenticated"}


@contextmanager
def open_change_socket(client, airport):
    with client.websocket_connect(f"/airports/{airport.id}/changes") as websocket:
        websocket.send_json({"token": client.token})
        yield websocket


def test_sends_the_current_cursor_once_the_token_is_accepted(engineer, airport, light):
    with open_change_socket(engineer, airport) as websocket:
        assert websocket.receive_json() == {"cursor": fetch_light_page(engineer, airport.id)["cursor"]}


def test_announces_a_change_made_by_another_process(engineer, live_engineer, airport, light):
    url = live_engineer.base_url.copy_with(scheme="ws", path=f"/airports/{airport.id}/changes")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(json.dumps({"token": engineer.token}))
        websocket.recv(timeout=30)

        reply = post_torque(engineer, light).json()

        assert json.loads(websocket.recv(timeout=30)) == {"cursor": reply["light"]["updatedAt"]}


def test_does_not_announce_changes_at_other_airports(engineer, factory, organization, airport, light):
    other_light = factory.create_light(factory.create_airport(organization, icao="EGYY"))
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()

        post_torque(engineer, other_light)
        reply = post_torque(engineer, light).json()

        assert websocket.receive_json() == {"cursor": reply["light"]["updatedAt"]}


def test_announces_a_change_made_while_the_listener_was_disconnected(
    engineer, airport, light, terminate_connections
):
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()
        terminate_connections()

        reply = post_torque(engineer, light).json()

        assert websocket.receive_json() == {"cursor": reply["light"]["updatedAt"]}


@pytest.mark.parametrize(
    "message", [{"text": '{"token":"malformed"}'}, {"text": "{}"}, {"text": "["}, {"bytes": b"\0"}]
)
def test_closes_unless_the_first_message_has_a_valid_token(client, airport, message):
    with client.websocket_connect(f"/airports/{airport.id}/changes") as websocket:
        websocket.send({"type": "websocket.receive", **message})

        assert websocket.receive() == UNAUTHENTICATED_CLOSE


def test_closes_when_no_token_arrives_in_time(client, airport, monkeypatch):
    monkeypatch.setattr("flarepath.changes.router.TOKEN_TIMEOUT_SECONDS", 0)

    with client.websocket_connect(f"/airports/{airport.id}/changes") as websocket:
        assert websocket.receive() == UNAUTHENTICATED_CLOSE


def test_closes_for_another_organizations_airport(outsider, airport):
    with open_change_socket(outsider, airport) as websocket:
        assert websocket.receive() == {"type": "websocket.close", "code": 4404, "reason": "airport_not_found"}


def test_closes_an_open_socket_after_sign_out(engineer, second_engineer, airport, light, monkeypatch):
    monkeypatch.setattr("flarepath.changes.router.REAUTHORIZATION_INTERVAL_SECONDS", 0)
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()
        engineer.post("/auth/sign-out")

        post_torque(second_engineer, light)

        assert websocket.receive() == UNAUTHENTICATED_CLOSE
