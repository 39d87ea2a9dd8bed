from datetime import UTC, datetime

import pytest

from tests.support.contract import parametrize_contract_cases
from tests.support.records import (
    build_torque,
    fetch_history,
    fetch_light,
    get_refusal,
    post_batch,
    post_torque,
)

EARLIER = "2024-03-01T01:00:00.000Z"
LATER = "2024-03-01T03:00:00.000Z"


def get_torque_state(light):
    return light["lastTorqueAt"], light["lastTorqueNm"], light["lastTorqueAttemptAt"], light["torqueWarning"]


@parametrize_contract_cases("torque-range.json")
def test_action_is_complete_within_the_range(engineer, factory, airport, case):
    light = factory.create_light(airport, required_torque_nm=case["requiredTorqueNm"])

    assert post_torque(engineer, light, torqueNm=case["torqueNm"]).json()["complete"] is case["expected"]


@parametrize_contract_cases("torque-value.json")
def test_accepts_only_recordable_values(engineer, light, case):
    response = post_torque(engineer, light, torqueNm=case["torqueNm"])

    assert response.status_code == (201 if case["expected"] else 422)


@parametrize_contract_cases("torque-warning.json")
def test_derives_the_warning_from_the_latest_attempt(engineer, factory, airport, case):
    light = factory.create_light(
        airport, required_torque_nm=case["requiredTorqueNm"], bolt_count=case["boltCount"]
    )

    response = post_torque(engineer, light, torqueNm=case["torqueNm"], boltsChecked=case["boltsChecked"])

    assert response.json()["light"]["torqueWarning"] == case["expected"]


@pytest.mark.parametrize("action_type", ["torque", "retorque"])
def test_complete_torque_updates_the_light(engineer, light, action_type):
    post_torque(engineer, light, type=action_type, torqueNm=40.5, createdAt=EARLIER)

    assert get_torque_state(fetch_light(engineer, light)) == (EARLIER, 40.5, EARLIER, None)


def test_incomplete_torque_keeps_the_last_complete_one(engineer, light):
    post_torque(engineer, light, torqueNm=41, createdAt=EARLIER)
    post_torque(engineer, light, torqueNm=50, createdAt=LATER)

    assert get_torque_state(fetch_light(engineer, light)) == (EARLIER, 41, LATER, "out_of_range")


def test_complete_retorque_clears_the_warning(engineer, light):
    post_torque(engineer, light, torqueNm=50, createdAt=EARLIER)
    post_torque(engineer, light, type="retorque", torqueNm=40, createdAt=LATER)

    assert get_torque_state(fetch_light(engineer, light)) == (LATER, 40, LATER, None)


@pytest.mark.parametrize("late_torque_nm", [39, 50])
def test_late_upload_is_kept_without_replacing_newer_work(engineer, light, late_torque_nm):
    post_torque(engineer, light, torqueNm=42, createdAt=LATER)
    post_torque(engineer, light, torqueNm=late_torque_nm, createdAt=EARLIER)

    assert get_torque_state(fetch_light(engineer, light)) == (LATER, 42, LATER, None)
    assert len(fetch_history(engineer, light)) == 2


def test_insertion_order_breaks_ties(engineer, light):
    post_batch(engineer, [build_torque(light, torqueNm=value, createdAt=EARLIER) for value in (42, 38, 39)])

    assert fetch_light(engineer, light)["lastTorqueNm"] == 39


@pytest.mark.parametrize(("created_at", "expected_torque_nm"), [(EARLIER, 38), (LATER, 41)])
def test_newer_of_register_and_record_sets_the_torque(
    engineer, factory, airport, created_at, expected_torque_nm
):
    imported_at = datetime(2024, 3, 1, 2, tzinfo=UTC)
    light = factory.create_light(airport, register_last_torque_at=imported_at, register_last_torque_nm=38)

    post_torque(engineer, light, torqueNm=41, createdAt=created_at)

    assert fetch_light(engineer, light)["lastTorqueNm"] == expected_torque_nm


def test_torque_does_not_lift_an_exemption(engineer, factory, airport):
    light = factory.create_light(airport, register_torque_never=True)

    assert post_torque(engineer, light).json()["light"]["torqueNever"] is True


@pytest.mark.parametrize("torque_nm", [501, None])
def test_invalid_torque_names_the_limits_and_changes_nothing(engineer, light, torque_nm):
    light_before = fetch_light(engineer, light)

    response = post_torque(engineer, light, torqueNm=torque_nm)

    assert get_refusal(response) == (422, "invalid_torque")
    assert response.json()["message"] == "The torque must be greater than 0 and no more than 500 N·m."
    assert (fetch_light(engineer, light), fetch_history(engineer, light)) == (light_before, [])


def test_records_an_expired_wrench_without_changing_the_result(engineer, light):
    reply = post_torque(engineer, light, wrenchId=" TW-07 ", wrenchCalibrationDueDate="2024-02-29").json()

    assert (reply["wrenchId"], reply["wrenchCalibrationDueDate"], reply["complete"]) == (
        "TW-07",
        "2024-02-29",
        True,
    )


def test_recognizes_a_repeated_torque_with_a_wrench(engineer, light):
    body = build_torque(light, wrenchId="TW-07", wrenchCalibrationDueDate="2024-06-30")

    assert [engineer.post("/actions", json=body).status_code for _ in range(2)] == [201, 200]


@pytest.mark.parametrize("due_date", ["2023-02-29", "30/06/2024", "0001-01-01", 0])
def test_refuses_an_invalid_calibration_due_date(engineer, light, due_date):
    reply = post_torque(engineer, light, wrenchCalibrationDueDate=due_date).json()

    assert reply["message"] == "The calibration due date isn't valid."
