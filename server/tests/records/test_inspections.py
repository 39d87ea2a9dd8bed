import json

import pytest

from tests.support.records import build_inspection, fetch_light, format_hour, get_refusal


def test_keeps_the_checklist_in_its_order(engineer, light):
    items = {"lensClean": "pass", "noDamage": "na", "lampLit": "fail", "fixingSecure": "pass"}

    reply = engineer.post("/inspections", json=build_inspection(light, items=items)).json()

    assert list(reply["items"].items()) == list(items.items())


def test_failed_item_does_not_open_a_fault(engineer, light):
    reply = engineer.post("/inspections", json=build_inspection(light, items={"lampLit": "fail"})).json()

    assert (reply["fault"], reply["light"]["faultState"]) == (None, "none")


@pytest.mark.parametrize("hours", [(3, 5), (5, 3)])
def test_newest_inspection_dates_the_light_in_any_upload_order(engineer, light, hours):
    for hour in hours:
        engineer.post("/inspections", json=build_inspection(light, createdAt=format_hour(hour)))

    assert fetch_light(engineer, light)["lastInspectedAt"] == "2024-03-01T05:00:00.000Z"


@pytest.mark.parametrize("items", [{}, {"lampLit": "maybe"}, {"\0": "pass"}, {"\ud800": "pass"}])
def test_refuses_an_invalid_checklist(engineer, light, items):
    body = json.dumps(build_inspection(light, items=items))

    response = engineer.post("/inspections", content=body, headers={"Content-Type": "application/json"})

    assert get_refusal(response) == (422, "invalid_request")
