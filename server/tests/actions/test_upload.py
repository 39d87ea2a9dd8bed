import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from flarepath.changes.cursor import allocate_change_timestamp
from tests.support.live_server import run_simultaneously
from tests.support.records import build_torque, fetch_history, fetch_light, get_refusal, post_torque

UNREADABLE_MESSAGE = "The server couldn't read this request. It or the app may need updating."


def test_reply_is_the_stored_record_with_the_current_light(engineer, light, time_machine):
    time_machine.move_to(datetime(2024, 3, 1, 4, tzinfo=UTC), tick=False)
    request = build_torque(
        light, note='Łódź <b> "=1" \\u0000 🔧', createdAt="2024-03-01T03:00:00.123456+01:00"
    )

    response = engineer.post("/actions", json=request)

    assert response.status_code == 201
    assert response.json() == {
        **request,
        "userId": str(engineer.user.id),
        "userName": "Demo Engineer",
        "createdAt": "2024-03-01T02:00:00.123Z",
        "occurredAt": "2024-03-01T02:00:00.123Z",
        "receivedAt": "2024-03-01T04:00:00.000Z",
        "isFutureDated": False,
        "complete": True,
        "wrenchId": None,
        "wrenchCalibrationDueDate": None,
        "void": None,
        "newSerial": None,
        "previousSerial": None,
        "faultId": None,
        "resolvesFault": False,
        "light": fetch_light(engineer, light),
        "fault": None,
    }


def test_ignores_the_author_and_result_that_a_client_sends(engineer, second_engineer, light):
    reply = post_torque(
        engineer, light, torqueNm=50, complete=True, userId=str(second_engineer.user.id)
    ).json()

    assert (reply["userName"], reply["complete"]) == ("Demo Engineer", False)


def test_stores_a_null_note_as_empty(engineer, light):
    assert post_torque(engineer, light, note=None).json()["note"] == ""


def test_accepts_a_record_for_a_light_that_was_decommissioned_meanwhile(engineer, factory, airport):
    light = factory.create_light(airport, decommissioned_at=datetime.now(UTC))

    assert post_torque(engineer, light).status_code == 201


def test_repeated_upload_returns_the_stored_record(engineer, light):
    request = build_torque(light, torqueNm=40.674538, createdAt="2024-03-01T03:00:00.123456+01:00")
    first_response = engineer.post("/actions", json=request)

    response = engineer.post("/actions", json=request)

    assert (response.status_code, response.json()) == (200, first_response.json())


def test_ten_simultaneous_uploads_of_one_id_store_one_record(engineer, light):
    requests = [build_torque(light)] * 10

    responses = run_simultaneously(lambda request: engineer.post("/actions", json=request), requests)

    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert len(fetch_history(engineer, light)) == 1


@pytest.mark.parametrize(
    "changes",
    [{"torqueNm": 42}, {"note": "Edited"}, {"torqueNm": 501}, {"type": "paint"}, {"lightId": str(uuid4())}],
)
def test_same_id_with_other_content_is_a_conflict_before_any_other_rule(engineer, light, changes):
    request = build_torque(light)
    stored_reply = engineer.post("/actions", json=request).json()

    response = engineer.post("/actions", json=request | changes)

    assert get_refusal(response) == (409, "record_conflict")
    assert response.json()["record"] == stored_reply


@pytest.mark.parametrize("caller_name", ["second_engineer", "outsider"])
def test_conflict_shows_the_stored_record_only_to_its_author(engineer, light, request, caller_name):
    body = build_torque(light)
    engineer.post("/actions", json=body)

    response = request.getfixturevalue(caller_name).post("/actions", json=body)

    assert get_refusal(response) == (409, "record_conflict")
    assert list(response.json()) == ["code", "message", "detail"]


def test_refuses_another_organizations_light(engineer, outsider, light):
    assert get_refusal(post_torque(outsider, light)) == (404, "light_not_found")
    assert fetch_history(engineer, light) == []


def test_upload_during_a_long_import_is_retryable(engineer, light, session_factory, monkeypatch):
    monkeypatch.setattr("flarepath.records.writer.LOCK_TIMEOUT", "10ms")
    request = build_torque(light)

    with session_factory.begin() as session:
        allocate_change_timestamp(session, airport_id=light.airport_id)
        assert get_refusal(engineer.post("/actions", json=request)) == (503, "database_unavailable")

    assert engineer.post("/actions", json=request).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("note", "a\0b", "The note contains a character that can't be stored."),
        ("note", "\ud800", "The note contains a character that can't be stored."),
        pytest.param("note", "x" * 2001, "The note is longer than 2000 characters.", id="long note"),
        ("torqueNm", float("nan"), "The torque isn't valid."),
        pytest.param("torqueNm", 10**400, "The torque isn't valid.", id="huge torque"),
        ("torqueNm", True, "The torque isn't valid."),
        ("boltsChecked", 2**31, "The number of bolts isn't valid."),
        ("createdAt", None, "The device's date is missing."),
        ("id", "17", UNREADABLE_MESSAGE),
        ("id", "\ud800", UNREADABLE_MESSAGE),
        ("type", "\ud800", UNREADABLE_MESSAGE),
        ("\ud800", 1, UNREADABLE_MESSAGE),
    ],
)
def test_explains_an_invalid_field_in_plain_words(engineer, light, field, value, expected_message):
    body = json.dumps(build_torque(light, **{field: value}))

    response = engineer.post("/actions", content=body, headers={"Content-Type": "application/json"})

    assert get_refusal(response) == (422, "invalid_request")
    assert response.json()["message"] == expected_message


@pytest.mark.parametrize(
    "created_at", [5, "1709258400", "2024-03-01T02:00:00", "0001-01-01T00:00+14:00", "9999-12-31T23:59-12:00"]
)
def test_refuses_a_numeric_zoneless_or_extreme_timestamp(engineer, light, created_at):
    assert get_refusal(post_torque(engineer, light, createdAt=created_at)) == (422, "invalid_request")


def test_refuses_a_field_that_it_would_not_store(engineer, light):
    response = post_torque(engineer, light, washerCount=6)

    assert get_refusal(response) == (422, "invalid_request")
    assert response.json()["detail"] == "washerCount=6: Extra inputs are not permitted"


def test_accepts_an_unknown_field_that_is_null(engineer, light):
    assert post_torque(engineer, light, washerCount=None).status_code == 201
