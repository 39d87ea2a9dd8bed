from uuid import uuid4

import pytest

from tests.support.faults import create_fault, post_event
from tests.support.records import build_fault, build_inspection, get_refusal

parametrize_record_kinds = pytest.mark.parametrize(
    ("path", "build_body"), [("/inspections", build_inspection), ("/faults", build_fault)]
)


@parametrize_record_kinds
def test_repeated_upload_returns_the_stored_record(engineer, light, path, build_body):
    body = build_body(light, photoKeys=[str(uuid4()), str(uuid4())])
    first_reply = engineer.post(path, json=body).json()

    response = engineer.post(path, json=body)

    assert (response.status_code, response.json()) == (200, first_reply)


@parametrize_record_kinds
def test_edit_after_a_lost_reply_gets_the_stored_version(engineer, light, path, build_body):
    body = build_body(light, photoKeys=[str(uuid4())])
    engineer.post(path, json=body)

    response = engineer.post(path, json=body | {"photoKeys": []})

    assert get_refusal(response) == (409, "record_conflict")
    assert response.json()["record"]["photoKeys"] == body["photoKeys"]


@parametrize_record_kinds
@pytest.mark.parametrize(("photo_count", "expected_status"), [(5, 201), (6, 422)])
def test_allows_at_most_five_photos(engineer, light, path, build_body, photo_count, expected_status):
    body = build_body(light, photoKeys=[str(uuid4()) for _ in range(photo_count)])

    assert engineer.post(path, json=body).status_code == expected_status


@parametrize_record_kinds
def test_refuses_another_organizations_light(outsider, light, path, build_body):
    assert get_refusal(outsider.post(path, json=build_body(light))) == (404, "light_not_found")


def test_fault_that_reuses_the_id_of_a_reopen_is_a_conflict(engineer, light):
    event_id = post_event(engineer, light, create_fault(engineer, light, "resolved"), "reopened").json()["id"]

    assert get_refusal(engineer.post("/faults", json=build_fault(light, id=event_id))) == (
        409,
        "record_conflict",
    )
