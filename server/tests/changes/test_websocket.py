import asyncio
import json
from contextlib import contextmanager
from datetime import UTC, datetime
from unittest.mock import DEFAULT, Mock
from uuid import uuid4

import pytest
from websockets.sync.client import connect

from flarepath.changes.broadcaster import Subscription
from flarepath.changes.combined_feeds import ChangeSet, read_change_set
from tests.support.records import build_fault, build_round, fetch_light_page, post_torque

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

        assert json.loads(websocket.recv(timeout=30))["changes"]["lights"] == [reply["light"]]


def test_does_not_announce_changes_at_other_airports(engineer, factory, organization, airport, light):
    other_light = factory.create_light(factory.create_airport(organization, icao="EGYY"))
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()

        post_torque(engineer, other_light)
        reply = post_torque(engineer, light).json()

        assert websocket.receive_json()["changes"]["lights"] == [reply["light"]]


def test_announces_a_change_made_while_the_listener_was_disconnected(
    engineer, airport, light, terminate_connections
):
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()
        terminate_connections()

        reply = post_torque(engineer, light).json()

        assert websocket.receive_json()["changes"]["lights"] == [reply["light"]]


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


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM auth_sessions",
        "UPDATE auth_sessions SET expires_at = '2020-01-01'",
        "UPDATE users SET deactivated_at = now()",
    ],
)
def test_sends_no_change_after_the_session_has_ended(engineer, engine, factory, airport, statement):
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()
        with engine.begin() as connection:
            connection.exec_driver_sql(statement)

        factory.create_light(airport)

        assert websocket.receive() == UNAUTHENTICATED_CLOSE


def test_every_subscriber_gets_a_fault_together_with_its_light(engineer, second_engineer, airport, light):
    with (
        open_change_socket(engineer, airport) as first,
        open_change_socket(second_engineer, airport) as second,
    ):
        first.receive_json()
        second.receive_json()

        reply = engineer.post("/faults", json=build_fault(light)).json()

        expected_message = {
            "cursor": reply["updatedAt"],
            "datasetId": str(airport.dataset_id),
            "changes": {"lights": [reply["light"]], "faults": [reply["fault"]], "inspectionRounds": []},
        }
        assert [first.receive_json(), second.receive_json()] == [expected_message] * 2


def test_pushes_a_round(engineer, airport):
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()

        engineer.post("/inspection-rounds", json=build_round(airport, note="Wet"))

        assert [item["note"] for item in websocket.receive_json()["changes"]["inspectionRounds"]] == ["Wet"]


@pytest.mark.parametrize(("light_count", "expected_has_rows"), [(100, True), (101, False)])
def test_leaves_more_than_a_hundred_rows_to_be_pulled(
    engineer, factory, airport, light_count, expected_has_rows
):
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()

        factory.create_lights(airport, [f"RCL-{index}" for index in range(light_count)])

        assert ("changes" in websocket.receive_json()) is expected_has_rows


@pytest.mark.parametrize("day_ranges", [[(1, 2), (2, 3)], [(2, 3)]], ids=["slow client", "late subscriber"])
def test_client_that_would_miss_rows_is_told_to_pull(day_ranges):
    days = {day: datetime(2024, 3, day, tzinfo=UTC) for day in (1, 2, 3)}
    subscription = Subscription(auth_session_id=uuid4(), cursor=days[1])
    asyncio.run(subscription.wait_for_message())

    for start, end in day_ranges:
        subscription.deliver_changes(ChangeSet(days[start], days[end], message="rows"))

    assert asyncio.run(subscription.wait_for_message()) == '{"cursor":"2024-03-03T00:00:00.000Z"}'


def test_broadcast_is_retried_after_an_unexpected_error(engineer, airport, light, monkeypatch):
    reader = Mock(wraps=read_change_set, side_effect=[RuntimeError, DEFAULT, DEFAULT, DEFAULT])
    monkeypatch.setattr("flarepath.changes.broadcaster.read_change_set", reader)
    with open_change_socket(engineer, airport) as websocket:
        websocket.receive_json()

        reply = post_torque(engineer, light).json()

        assert websocket.receive_json()["changes"]["lights"] == [reply["light"]]
