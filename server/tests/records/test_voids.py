from datetime import UTC, datetime
from uuid import uuid4

import pytest

from flarepath.history.schemas import AirportHistoryPage
from tests.support.faults import create_fault, fetch_fault_page, post_event
from tests.support.live_server import run_simultaneously
from tests.support.records import (
    build_inspection,
    build_record,
    build_replace,
    build_torque,
    fetch_history,
    fetch_light,
    fetch_light_page,
    format_hour,
    get_refusal,
    post_torque,
)

parametrize_voidable_records = pytest.mark.parametrize(
    ("kind", "build_body"),
    [("action", build_torque), ("action", build_replace), ("inspection", build_inspection)],
)


@pytest.fixture
def light(factory, airport):
    torqued_at = datetime(2024, 1, 1, tzinfo=UTC)
    return factory.create_light(
        airport, register_serial="SN-1", register_last_torque_at=torqued_at, register_last_torque_nm=38
    )


@pytest.fixture
def torque_id(engineer, light):
    return post_torque(engineer, light, torqueNm=41).json()["id"]


def post_void(client, record_id, kind="action", **fields):
    body = build_record(recordKind=kind, recordId=record_id, reason="Wrong light", createdAt=format_hour(9))
    return client.post("/record-voids", json=body | fields)


def fetch_state(client, light):
    return fetch_light(client, light) | {"updatedAt": None}


@parametrize_voidable_records
def test_void_restores_the_state_before_the_record(supervisor, light, kind, build_body):
    state_before = fetch_state(supervisor, light)
    record_id = supervisor.post(f"/{kind}s", json=build_body(light)).json()["id"]

    post_void(supervisor, record_id, kind).raise_for_status()

    assert fetch_state(supervisor, light) == state_before


@parametrize_voidable_records
def test_void_works_after_an_export_with_the_record_was_imported(
    supervisor, light, run_command, tmp_path, kind, build_body
):
    state_before = fetch_state(supervisor, light)
    record_id = supervisor.post(
        f"/{kind}s", json=build_body(light, createdAt="2024-03-01T02:00:07.654Z")
    ).json()["id"]
    run_command("lights", "export", "--icao", "EGXX", "--output", tmp_path / "lights.csv")
    assert run_command("lights", "import", tmp_path / "lights.csv", "--icao", "EGXX").exit_code == 0

    post_void(supervisor, record_id, kind)

    assert fetch_state(supervisor, light) == state_before


def test_voiding_a_retorque_brings_back_the_earlier_warning(supervisor, light, torque_id):
    post_torque(supervisor, light, torqueNm=50, createdAt=format_hour(3))
    retorque_id = post_torque(
        supervisor, light, type="retorque", torqueNm=40, createdAt=format_hour(4)
    ).json()["id"]

    state = post_void(supervisor, retorque_id).json()["light"]

    assert (state["lastTorqueNm"], state["torqueWarning"]) == (41, "out_of_range")


def test_light_feed_carries_the_correction(supervisor, airport, torque_id):
    cursor = fetch_light_page(supervisor, airport.id)["cursor"]

    post_void(supervisor, torque_id)

    assert [
        item["lastTorqueNm"] for item in fetch_light_page(supervisor, airport.id, since=cursor)["items"]
    ] == [38]


def test_history_keeps_the_original_and_marks_only_it(supervisor, light, torque_id):
    post_torque(supervisor, light, createdAt=format_hour(1))
    void_id = post_void(supervisor, torque_id).json()["id"]

    void, original, other = (item["record"] for item in fetch_history(supervisor, light))

    assert original["void"] == {
        "id": void_id,
        "reason": "Wrong light",
        "userName": "Demo Supervisor",
        "occurredAt": "2024-03-01T09:00:00.000Z",
    }
    assert (void["voidedRecord"], other["void"]) == (original, None)


@pytest.mark.parametrize("category", ["torques", "faults", "inspections"])
def test_void_is_listed_in_the_category_of_its_record(supervisor, airport, light, category):
    for kind, build_body in [
        ("action", build_torque),
        ("action", build_replace),
        ("inspection", build_inspection),
    ]:
        post_void(supervisor, supervisor.post(f"/{kind}s", json=build_body(light)).json()["id"], kind)

    page = supervisor.get(f"/airports/{airport.id}/history", params={"category": category}).json()

    void, original = page["items"]
    assert (void["kind"], void["record"]["voidedRecord"]) == ("record_void", original["record"])
    assert AirportHistoryPage.model_validate(page).model_dump(mode="json", by_alias=True) == page


def test_void_marks_the_faults_event_without_changing_its_status(supervisor, airport, light):
    action_id = post_event(supervisor, light, create_fault(supervisor, light), "resolved").json()["id"]
    cursor = fetch_fault_page(supervisor, airport.id)["cursor"]

    fault = post_void(supervisor, action_id).json()["fault"]

    assert (fault["status"], fault["events"][1]["action"]["void"]["reason"]) == ("resolved", "Wrong light")
    assert fetch_fault_page(supervisor, airport.id, since=cursor)["items"] == [fault]


def test_repeated_upload_of_the_original_does_not_revive_it(engineer, supervisor, light, torque_id):
    post_void(supervisor, torque_id)

    response = post_torque(engineer, light, id=torque_id, torqueNm=41)

    assert (response.status_code, response.json()["light"]["lastTorqueNm"]) == (200, 38)


def test_repeated_void_is_recognized(supervisor, torque_id):
    void_id = str(uuid4())

    assert [post_void(supervisor, torque_id, id=void_id).status_code for _ in range(2)] == [201, 200]


def test_only_one_of_two_simultaneous_voids_is_stored(supervisor, torque_id):
    responses = run_simultaneously(lambda record_id: post_void(supervisor, record_id), [torque_id] * 2)

    assert {response.json().get("code") for response in responses} == {None, "already_voided"}


def test_requires_a_reason(supervisor, torque_id):
    assert get_refusal(post_void(supervisor, torque_id, reason=" ")) == (422, "reason_required")


def test_engineer_cannot_void_even_their_own_record(engineer, torque_id):
    assert get_refusal(post_void(engineer, torque_id)) == (403, "supervisor_required")


def test_refuses_an_id_of_another_kind(supervisor, torque_id):
    assert get_refusal(post_void(supervisor, torque_id, "inspection")) == (404, "record_not_found")


def test_refuses_another_organizations_record(outsider, torque_id):
    assert get_refusal(post_void(outsider, torque_id)) == (404, "record_not_found")
