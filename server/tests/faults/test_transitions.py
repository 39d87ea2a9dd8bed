from uuid import uuid4

import pytest
from sqlalchemy import update

from flarepath.organizations.models import User
from tests.support.contract import parametrize_contract_cases
from tests.support.faults import create_fault, fetch_only_fault, post_event
from tests.support.live_server import run_simultaneously
from tests.support.records import build_repair, format_hour, get_refusal, post_batch, post_torque


def get_event_types(fault):
    return [event["type"] for event in fault["events"]]


@parametrize_contract_cases("fault-transitions.json")
def test_adds_an_event_only_for_an_allowed_transition(supervisor, light, case):
    fault_id = create_fault(supervisor, light, case["status"])

    post_event(supervisor, light, fault_id, case["eventType"], createdAt=format_hour(9))

    history = supervisor.get(f"/airports/{light.airport_id}/history", params={"from": format_hour(9)}).json()
    new_statuses = [item["record"]["status"] for item in history["items"] if item["kind"] == "fault_event"]
    assert new_statuses == ([case["expected"]] if case["expected"] else [])


def test_report_author_and_photos_survive_the_whole_life_cycle(engineer, supervisor, light):
    photo_key = str(uuid4())
    fault_id = create_fault(engineer, light, photoKeys=[photo_key])
    event_types = ["progressed", "resolved", "reopened", "resolved", "closed"]

    for hour, event_type in enumerate(event_types, start=3):
        fault = post_event(supervisor, light, fault_id, event_type, createdAt=format_hour(hour)).json()[
            "fault"
        ]

    assert get_event_types(fault) == ["reported", *event_types]
    assert (fault["description"], fault["reportedByName"], fault["photoKeys"]) == (
        "No output",
        "Demo Engineer",
        [photo_key],
    )
    assert (fault["resolvedAt"], fault["closedBy"]) == ("2024-03-01T06:00:00.000Z", str(supervisor.user.id))


def test_incomplete_action_only_progresses_the_fault(engineer, light):
    fault_id = create_fault(engineer, light)

    reply = post_torque(engineer, light, torqueNm=50, faultId=fault_id, resolvesFault=True).json()

    assert (reply["fault"]["status"], reply["light"]["faultState"]) == ("in_progress", "in_progress")


def test_event_summarizes_its_own_action(engineer, light):
    fault_id = create_fault(engineer, light)
    action_id = post_torque(engineer, light, faultId=fault_id, note="Tightened").json()["id"]

    event = post_event(engineer, light, fault_id, "resolved").json()["fault"]["events"][1]

    assert event["actionId"] == action_id
    assert event["action"] == {
        "type": "torque",
        "torqueNm": 41,
        "newSerial": None,
        "note": "Tightened",
        "complete": True,
        "void": None,
    }


@pytest.mark.parametrize("status", ["resolved", "closed"])
def test_action_on_a_finished_fault_is_stored_without_effect(supervisor, light, status):
    response = post_event(supervisor, light, create_fault(supervisor, light, status), "progressed")

    assert (response.status_code, response.json()["fault"]["status"]) == (201, status)


@pytest.mark.parametrize(("hour", "expected_status"), [(4, "open"), (5, "resolved")])
def test_action_dated_before_the_latest_reopen_changes_no_status(engineer, light, hour, expected_status):
    fault_id = create_fault(engineer, light, "resolved")
    post_event(engineer, light, fault_id, "reopened", createdAt=format_hour(5))

    response = post_event(engineer, light, fault_id, "resolved", createdAt=format_hour(hour))

    assert (response.status_code, response.json()["fault"]["status"]) == (201, expected_status)


def test_batch_applies_linked_actions_in_order(engineer, light):
    fault_id = create_fault(engineer, light)

    post_batch(
        engineer, [build_repair(light, faultId=fault_id, resolvesFault=flag) for flag in (False, True, False)]
    )

    assert get_event_types(fetch_only_fault(engineer, light)) == ["reported", "progressed", "resolved"]


def test_ten_simultaneous_uploads_of_one_action_cause_one_transition(engineer, light):
    body = build_repair(light, faultId=create_fault(engineer, light))

    responses = run_simultaneously(lambda item: engineer.post("/actions", json=item), [body] * 10)

    assert sorted(response.status_code for response in responses) == [200] * 9 + [201]
    assert get_event_types(fetch_only_fault(engineer, light)) == ["reported", "progressed"]


def test_refuses_a_link_to_an_unknown_fault(engineer, light):
    assert get_refusal(post_event(engineer, light, str(uuid4()), "resolved")) == (404, "fault_not_found")


def test_refuses_a_link_to_another_lights_fault(engineer, factory, airport, light):
    fault_id = create_fault(engineer, factory.create_light(airport, "RCL-002"))

    assert get_refusal(post_event(engineer, light, fault_id, "resolved")) == (422, "fault_on_other_light")


def test_engineer_cannot_close(engineer, light):
    fault_id = create_fault(engineer, light, "resolved")

    assert get_refusal(engineer.post(f"/faults/{fault_id}/close")) == (403, "supervisor_required")


def test_body_cannot_turn_a_reopen_into_a_close(engineer, light):
    fault_id = create_fault(engineer, light, "resolved")

    assert post_event(engineer, light, fault_id, "reopened", type="closed").json()["status"] == "open"


def test_close_needs_no_body(supervisor, light):
    response = supervisor.post(f"/faults/{create_fault(supervisor, light, 'resolved')}/close")

    assert (response.status_code, response.json()["fault"]["status"]) == (201, "closed")


def test_repeated_close_succeeds_after_its_author_lost_the_supervisor_flag(
    supervisor, light, session_factory
):
    path, body = f"/faults/{create_fault(supervisor, light, 'resolved')}/close", {"id": str(uuid4())}
    supervisor.post(path, json=body)
    with session_factory.begin() as session:
        session.execute(update(User).values(is_supervisor=False))

    response = supervisor.post(path, json=body)

    assert (response.status_code, response.json()["id"]) == (200, body["id"])


def test_reopen_clears_the_resolution_and_marks_the_light(engineer, light):
    reply = post_event(engineer, light, create_fault(engineer, light, "resolved"), "reopened").json()

    assert (reply["fault"]["resolvedAt"], reply["light"]["faultState"]) == (None, "open")


def test_refused_transition_gives_the_current_status(engineer, light):
    response = post_event(engineer, light, create_fault(engineer, light, "in_progress"), "reopened")

    assert (response.status_code, response.json()["status"]) == (409, "in_progress")
    assert response.json()["message"] == "This fault is in progress. Only a resolved fault can be reopened."


@pytest.mark.parametrize("event_type", ["closed", "reopened"])
def test_refuses_a_transition_dated_before_the_latest_resolution(supervisor, light, event_type):
    fault_id = create_fault(supervisor, light)
    post_event(supervisor, light, fault_id, "resolved", createdAt=format_hour(5))

    response = post_event(supervisor, light, fault_id, event_type, createdAt=format_hour(4))

    assert get_refusal(response) == (409, "invalid_transition")


def test_only_one_of_a_simultaneous_close_and_reopen_succeeds(supervisor, light):
    fault_id = create_fault(supervisor, light, "resolved")

    responses = run_simultaneously(
        lambda name: post_event(supervisor, light, fault_id, name), ["closed", "reopened"]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("event_type", ["closed", "reopened"])
def test_refuses_another_organizations_fault(engineer, outsider, light, event_type):
    response = post_event(outsider, light, create_fault(engineer, light, "resolved"), event_type)

    assert get_refusal(response) == (404, "fault_not_found")
