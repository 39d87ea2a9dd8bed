from datetime import UTC, datetime

import pytest

from tests.support.contract import parametrize_contract_cases
from tests.support.records import (
    build_repair,
    build_replace,
    build_torque,
    fetch_history,
    fetch_light,
    format_hour,
    get_refusal,
    post_batch,
)


@pytest.fixture
def light(factory, airport):
    return factory.create_light(airport, register_serial="SN-1")


def post_replace(client, light, **fields):
    return client.post("/actions", json=build_replace(light, **fields))


def test_replace_sets_the_trimmed_serial(engineer, light):
    reply = post_replace(engineer, light, newSerial=" SN-2 ", createdAt=format_hour(3)).json()

    assert (reply["light"]["serial"], reply["light"]["lastReplacedAt"]) == (
        "SN-2",
        "2024-03-01T03:00:00.000Z",
    )


@parametrize_contract_cases("serial.json")
def test_refuses_only_an_unchanged_serial(engineer, factory, airport, case):
    light = factory.create_light(airport, register_serial=case["previousSerial"])

    reply = post_replace(engineer, light, newSerial=case["newSerial"]).json()

    assert reply.get("code") == ("serial_unchanged" if case["expected"] else None)


@pytest.mark.parametrize(("new_serial", "expected_status"), [("SN-1", 201), ("sn-0", 422)])
def test_compares_with_the_serial_that_the_device_showed(engineer, light, new_serial, expected_status):
    assert (
        post_replace(engineer, light, newSerial=new_serial, previousSerial="SN-0").status_code
        == expected_status
    )


def test_compares_with_a_replace_earlier_in_the_batch(engineer, light):
    results = post_batch(
        engineer, [build_replace(light, newSerial=serial) for serial in ("SN-2", "SN-2", "SN-1")]
    )

    assert [result["status"] for result in results] == [201, 422, 201]


@pytest.mark.parametrize("new_serial", [None, " "])
def test_replace_requires_a_serial(engineer, light, new_serial):
    assert get_refusal(post_replace(engineer, light, newSerial=new_serial)) == (422, "serial_required")


def test_retry_after_a_lost_reply_succeeds_although_the_serial_now_matches(engineer, light):
    body = build_replace(light)
    engineer.post("/actions", json=body)

    assert engineer.post("/actions", json=body).status_code == 200
    assert len(fetch_history(engineer, light)) == 1


def test_late_replace_does_not_undo_a_newer_one(engineer, light):
    post_replace(engineer, light, newSerial="SN-3", createdAt=format_hour(5))

    assert (
        post_replace(engineer, light, newSerial="SN-2", createdAt=format_hour(4)).json()["light"]["serial"]
        == "SN-3"
    )


@pytest.mark.parametrize(("torque_hours", "expected"), [([], None), ([3], "unit_replaced"), ([3, 5], None)])
def test_warns_while_the_latest_torque_precedes_a_replace(engineer, light, torque_hours, expected):
    post_replace(engineer, light, createdAt=format_hour(4))
    post_batch(engineer, [build_torque(light, createdAt=format_hour(hour)) for hour in torque_hours])

    assert fetch_light(engineer, light)["torqueWarning"] == expected


def test_replace_warns_about_an_imported_torque_but_keeps_it(engineer, factory, airport):
    torqued_at = datetime(2024, 1, 1, tzinfo=UTC)
    light = factory.create_light(airport, register_last_torque_at=torqued_at, register_last_torque_nm=38)

    state = post_replace(engineer, light).json()["light"]

    assert (state["torqueWarning"], state["lastTorqueNm"]) == ("unit_replaced", 38)


def test_repair_is_complete_and_is_not_a_torque(engineer, light):
    reply = engineer.post("/actions", json=build_repair(light)).json()

    assert (reply["complete"], reply["light"]["lastTorqueAttemptAt"]) == (True, None)


@pytest.mark.parametrize("note", [None, " \n"])
def test_repair_requires_a_note(engineer, light, note):
    assert get_refusal(engineer.post("/actions", json=build_repair(light, note=note))) == (
        422,
        "note_required",
    )


@pytest.mark.parametrize("fields", [{"torqueNm": 40}, {"newSerial": "SN-2"}, {"wrenchId": "TW-07"}])
def test_refuses_a_field_of_another_action_type(engineer, light, fields):
    assert get_refusal(engineer.post("/actions", json=build_repair(light, **fields))) == (
        422,
        "invalid_request",
    )
